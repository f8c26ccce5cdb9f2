import { addDays, getEarlierDate, MINUTE_MS, type IsoDate } from "./dates";
import {
  addMonths,
  getDayOfMonth,
  getMonth,
  getMonthEnd,
  getMonthStart,
  MONTHS_PER_YEAR,
} from "./months";

type Duration = { unit: "minute" | "hour" | "day"; count: number };
export type Interval = { unit: "day" | "week" | "month" | "year"; count: number };

/** Rounds `milliseconds` down to its largest whole unit, and to at least one minute. */
export function roundDuration(milliseconds: number): Duration {
  const minuteCount = Math.max(1, Math.floor(milliseconds / MINUTE_MS));
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount === 0) return { unit: "minute", count: minuteCount };
  if (hourCount < 24) return { unit: "hour", count: hourCount };
  return { unit: "day", count: Math.floor(hourCount / 24) };
}

/** A day that the resulting month lacks becomes that month's last day. */
export function addInterval(date: IsoDate, { unit, count }: Interval): IsoDate {
  if (unit === "day") return addDays(date, count);
  if (unit === "week") return addDays(date, 7 * count);
  const month = addMonths(getMonth(date), unit === "year" ? MONTHS_PER_YEAR * count : count);
  return getEarlierDate(addDays(getMonthStart(month), getDayOfMonth(date) - 1), getMonthEnd(month));
}

/** Rounds the time between two dates down to its largest whole unit, and to at least one day. */
export function measureInterval(startDate: IsoDate, endDate: IsoDate): Interval {
  for (const unit of ["year", "month", "week", "day"] as const) {
    let count = 0;
    while (addInterval(startDate, { unit, count: count + 1 }) <= endDate) count += 1;
    if (count > 0) return { unit, count };
  }
  return { unit: "day", count: 1 };
}
