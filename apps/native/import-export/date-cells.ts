import { z } from "zod";

import { addDays, type IsoDate } from "@/domain/time/dates";

import { forEachInBatches } from "./batches";
import type { AmbiguousDate, DateOrder } from "./import-data";
import { ImportError, type RowLocation } from "./import-error";

export type DateCell = { dateText: string; location: RowLocation };

type DateParser = {
  parseDateCell: (cell: DateCell) => IsoDate;
  ambiguousDate: AmbiguousDate | null;
};
type DateCandidates = { text: string } & Record<DateOrder, IsoDate | null>;

const MONTH_NAMES = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const SPREADSHEET_EPOCH = "1899-12-30";
const TIME_SUFFIX_PATTERN = /[ T]\d{1,2}:\d{2}.*$/;
// Some locales put the year of such a date first, and others last.
const UNKNOWN_YEAR_PATTERN = /^\d\d-\d\d-\d\d$/;
const isoDateSchema = z.iso.date();

/**
 * Infers one order of day and month from all of a file's `cells`. Where they fit both orders,
 * `dateOrder` applies, or else month first together with an `ambiguousDate` to ask about.
 */
export async function createDateParser(
  cells: readonly DateCell[],
  dateOrder?: DateOrder,
): Promise<DateParser> {
  const candidatesByText = new Map<string, DateCandidates>();
  await forEachInBatches(cells, ({ dateText: text }) => {
    if (candidatesByText.has(text)) return;
    candidatesByText.set(text, {
      text,
      monthFirst: parseDate(text, "monthFirst"),
      dayFirst: parseDate(text, "dayFirst"),
    });
  });

  const candidates = [...candidatesByText.values()];
  const knownOrder = inferDateOrder(candidates) ?? dateOrder;
  return {
    ambiguousDate: knownOrder ? null : (candidates.find(isAmbiguous) ?? null),
    parseDateCell({ dateText, location }) {
      const date = candidatesByText.get(dateText)?.[knownOrder ?? "monthFirst"];
      if (!date) throw new ImportError("invalidDate", { ...location, value: dateText });
      return date;
    },
  };
}

function inferDateOrder(candidates: readonly DateCandidates[]): DateOrder | undefined {
  for (const { monthFirst, dayFirst } of candidates) {
    if (monthFirst && !dayFirst) return "monthFirst";
    if (dayFirst && !monthFirst) return "dayFirst";
  }
  return undefined;
}

function isAmbiguous(date: DateCandidates): date is AmbiguousDate {
  return date.monthFirst !== null && date.dayFirst !== null && date.monthFirst !== date.dayFirst;
}

function parseDate(cellText: string, order: DateOrder): IsoDate | null {
  const text = cellText.replace(TIME_SUFFIX_PATTERN, "");
  if (/^\d{5}$/.test(text)) return addDays(SPREADSHEET_EPOCH, Number(text));

  const [first, second, third, extra] = text.split(/[\s,./-]+/);
  if (!first || !second || !third || extra || UNKNOWN_YEAR_PATTERN.test(text)) return null;
  if (/^\d{4}$/.test(first)) return buildDate(first, second, third);
  const isDayFirst = isMonthName(second) || (order === "dayFirst" && !isMonthName(first));
  return isDayFirst ? buildDate(third, second, first) : buildDate(third, first, second);
}

function findMonthIndex(name: string): number {
  return MONTH_NAMES.indexOf(name.slice(0, 3).toLowerCase());
}

function isMonthName(text: string): boolean {
  return findMonthIndex(text) >= 0;
}

function buildDate(year: string, month: string, day: string): IsoDate | null {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const monthNumber = isMonthName(month) ? String(findMonthIndex(month) + 1) : month;
  const date = `${fullYear}-${monthNumber.padStart(2, "0")}-${day.padStart(2, "0")}`;
  return isoDateSchema.safeParse(date).success ? date : null;
}
