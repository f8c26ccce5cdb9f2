import { addDays, type IsoDate, type IsoTime } from "@/domain/time/dates";
import type { DeviceLocale } from "@/services/device";

const DATE_STYLES = {
  weekdayAndDate: { weekday: "long", day: "numeric", month: "long" },
  dayAndMonth: { day: "numeric", month: "long" },
  shortDayAndMonth: { day: "numeric", month: "short" },
  fullDate: { day: "numeric", month: "long", year: "numeric" },
  shortFullDate: { day: "numeric", month: "short", year: "numeric" },
  month: { month: "long" },
  shortMonth: { month: "short" },
  narrowMonth: { month: "narrow" },
  monthAndYear: { month: "long", year: "numeric" },
  shortMonthAndYear: { month: "short", year: "numeric" },
  weekday: { weekday: "long" },
  shortWeekday: { weekday: "short" },
  narrowWeekday: { weekday: "narrow" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export type Formatters = {
  formatDate: (date: IsoDate, style: DateStyle) => string;
  formatWeekday: (weekday: number, style: "weekday" | "shortWeekday" | "narrowWeekday") => string;
  formatWeekdayList: (weekdays: readonly number[]) => string;
  formatTime: (time: IsoTime) => string;
  formatPrice: (price: number, currency: string) => string;
};

const REFERENCE_MONDAY = "2001-01-01";

/** Formats in the device's locale. The values are already local, so no time zone is applied. */
export function createFormatters({ languageTag, uses24HourClock }: DeviceLocale): Formatters {
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  const timeFormat = new Intl.DateTimeFormat(languageTag, {
    hour: "numeric",
    minute: "2-digit",
    timeZone: "UTC",
    ...(uses24HourClock !== null && { hourCycle: uses24HourClock ? "h23" : "h12" }),
  });

  function formatDate(date: IsoDate, style: DateStyle): string {
    dateFormats[style] ??= new Intl.DateTimeFormat(languageTag, {
      ...DATE_STYLES[style],
      timeZone: "UTC",
    });
    return dateFormats[style].format(new Date(date));
  }

  function formatWeekday(weekday: number, style: DateStyle): string {
    return formatDate(addDays(REFERENCE_MONDAY, weekday - 1), style);
  }

  return {
    formatDate,
    formatWeekday,
    formatWeekdayList: (weekdays) =>
      weekdays.map((weekday) => formatWeekday(weekday, "shortWeekday")).join(", "),
    formatTime: (time) => timeFormat.format(new Date(`${REFERENCE_MONDAY}T${time}:00Z`)),
    formatPrice: (price, currency) =>
      price.toLocaleString(languageTag, { style: "currency", currency }),
  };
}
