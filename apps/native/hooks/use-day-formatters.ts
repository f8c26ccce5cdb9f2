import { useTranslation } from "react-i18next";

import { useAccountState } from "@/contexts/account-context";
import { useFormatters } from "@/contexts/services-context";
import { addDays, type IsoDate } from "@/domain/time/dates";
import { getYear } from "@/domain/time/months";

const STYLE_WITH_YEAR = {
  weekdayAndDate: "fullDate",
  dayAndMonth: "fullDate",
  shortDayAndMonth: "shortFullDate",
} as const;

type DayFormatters = {
  /** Adds the year to `style` unless `date` is in the current one. */
  formatDay: (date: IsoDate, style: keyof typeof STYLE_WITH_YEAR) => string;
  /** Returns null for any `date` but today and yesterday. */
  findDayName: (date: IsoDate) => string | null;
  formatDayRange: (startText: string, endText: string) => string;
};

export function useDayFormatters(): DayFormatters {
  const { t } = useTranslation("common", { keyPrefix: "days" });
  const { formatDate } = useFormatters();
  const today = useAccountState((state) => state.today);

  function findDayName(date: IsoDate): string | null {
    if (date === today) return t("today");
    return date === addDays(today, -1) ? t("yesterday") : null;
  }

  return {
    formatDay: (date, style) =>
      formatDate(date, getYear(date) === getYear(today) ? style : STYLE_WITH_YEAR[style]),
    findDayName,
    formatDayRange: (start, end) => t("range", { start, end }),
  };
}
