import { addDays, formatTimestamp, type IsoDate } from "./dates";

/** A calendar month as `YYYY-MM`. Such strings compare in date order. */
export type IsoMonth = string;

export const MONTHS_PER_YEAR = 12;

/** `date` may also be a timestamp. */
export function getMonth(date: string): IsoMonth {
  return date.slice(0, 7);
}

export function addMonths(month: IsoMonth, monthCount: number): IsoMonth {
  const start = new Date(getMonthStart(month));
  return getMonth(formatTimestamp(start.setUTCMonth(start.getUTCMonth() + monthCount)));
}

export function getMonthStart(month: IsoMonth): IsoDate {
  return `${month}-01`;
}

export function getMonthEnd(month: IsoMonth): IsoDate {
  return addDays(getMonthStart(addMonths(month, 1)), -1);
}

export function getYear(date: IsoDate): string {
  return date.slice(0, 4);
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}
