import { addDays, getWeekStart, type IsoDate } from "@/domain/time/dates";
import { getMonth, getMonthStart, getYear } from "@/domain/time/months";

import { listUndeleted, type MonthlyRows, type Row } from "./rows";

export type Review = Row<"reviews">;
export type ReviewPeriod = Review["period"];
export type ReviewStats = Review["stats"];
export type ReviewKey = Pick<Review, "period" | "startDate">;

export const REVIEW_PERIODS = ["week", "month", "year"] as const;

export function getPeriodStart(period: ReviewPeriod, date: IsoDate): IsoDate {
  if (period === "week") return getWeekStart(date);
  return period === "month" ? getMonthStart(getMonth(date)) : `${getYear(date)}-01-01`;
}

export function getPreviousPeriodStart(period: ReviewPeriod, date: IsoDate): IsoDate {
  return getPeriodStart(period, addDays(getPeriodStart(period, date), -1));
}

/** Returns the start of each period from that of `today` back to that of `firstDate`. */
export function listPeriodStarts(
  period: ReviewPeriod,
  firstDate: IsoDate,
  today: IsoDate,
): IsoDate[] {
  let startDate = getPeriodStart(period, today);
  const startDates = [startDate];
  while (startDate > firstDate) {
    startDate = getPreviousPeriodStart(period, startDate);
    startDates.push(startDate);
  }
  return startDates;
}

/** Returns the start of each period that has a stored review, newest first. */
export function listReviewedStarts(table: MonthlyRows<Review>, period: ReviewPeriod): IsoDate[] {
  return table
    .listMonths()
    .flatMap((month) => listUndeleted(table.readMonth(month)))
    .filter((review) => review.period === period)
    .map((review) => review.startDate)
    .sort()
    .reverse();
}

export function findReview(
  table: MonthlyRows<Review>,
  { period, startDate }: ReviewKey,
): Review | undefined {
  return listUndeleted(table.readMonth(getMonth(startDate))).find(
    (review) => review.period === period && review.startDate === startDate,
  );
}

export function hasActivity(stats: ReviewStats): boolean {
  return stats.dueCount > 0 || stats.openCount > 0 || stats.xp > 0 || stats.focusMinutes > 0;
}
