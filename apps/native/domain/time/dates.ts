import { fromZonedTime } from "date-fns-tz";
import { formatInTimeZone } from "date-fns-tz/formatInTimeZone";

import { resolveTimezone } from "./timezones";

/** A calendar date as `YYYY-MM-DD`. Such strings compare in date order. */
export type IsoDate = string;
/** A time of day as `HH:MM`. */
export type IsoTime = string;

// The range of dates that the server accepts.
export const MIN_DATE = "2000-01-01";
export const MAX_DATE = "2100-12-31";

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function getLocalDate(timestamp: number | string, timezone: string): IsoDate {
  return formatInTimeZone(new Date(timestamp), resolveTimezone(timezone), "yyyy-MM-dd");
}

export function getLocalTime(timestamp: number | string, timezone: string): IsoTime {
  return formatInTimeZone(new Date(timestamp), resolveTimezone(timezone), "HH:mm");
}

/** A `time` that a clock change skips resolves to the first minute after the gap. */
export function resolveLocalTime(date: IsoDate, time: IsoTime, timezone: string): number {
  const dateTime = `${date}T${time}`;
  let timestamp = fromZonedTime(dateTime, resolveTimezone(timezone)).getTime();
  while (`${getLocalDate(timestamp, timezone)}T${getLocalTime(timestamp, timezone)}` < dateTime) {
    timestamp += MINUTE_MS;
  }
  return timestamp;
}

export function formatTimestamp(timestamp: number): string {
  return new Date(timestamp).toISOString();
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return formatTimestamp(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);
}

export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Both ends are inclusive. */
export function listDates(startDate: IsoDate, endDate: IsoDate): IsoDate[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => addDays(startDate, index));
}

/** Returns the ISO weekday: Monday is 1 and Sunday is 7. */
export function getWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function getWeekStart(date: IsoDate): IsoDate {
  return addDays(date, 1 - getWeekday(date));
}

export function getEarlierDate(a: IsoDate, b: IsoDate): IsoDate {
  return a < b ? a : b;
}

export function sortByDate<Item extends { date: IsoDate }>(items: readonly Item[]): Item[] {
  return [...items].sort((a, b) => (a.date < b.date ? -1 : 1));
}
