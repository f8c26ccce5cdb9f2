import type { Completion, Row } from "@/domain/rows";
import { addDays, MIN_DATE, type IsoDate } from "@/domain/time/dates";

export const MAX_IMPORT_MEGABYTES = 50;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_HABIT_COUNT = 500;

/** Each table references only those before it. */
export const DEFINITION_TABLES = ["goals", "routines", "tasks", "subtasks"] as const;
type DefinitionTable = (typeof DEFINITION_TABLES)[number];
export type ImportedRow<Table extends DefinitionTable> = Omit<Row<Table>, "updatedAt">;

/** It has no id yet, because deriving one costs a SHA-1 hash that a preview does not need. */
export type ImportedCompletion = Pick<
  Completion,
  "taskId" | "date" | "status" | "completedAt" | "note"
>;

type ImportedRows = { [Table in DefinitionTable]: ImportedRow<Table>[] } & {
  completions: ImportedCompletion[];
};

/** The ways in which an import shortens or omits something, in the order of the preview. */
export const ADJUSTMENTS = [
  "missingHistory",
  "existingCompletion",
  "duplicateRow",
  "dateOutOfRange",
  "missedTarget",
  "noteWithoutCompletion",
  "truncatedName",
  "truncatedNote",
  "roundedFrequency",
  "omittedDescription",
] as const;
type Adjustment = (typeof ADJUSTMENTS)[number];
export type AdjustmentCounts = Partial<Record<Adjustment, number>>;

export const DATE_ORDERS = ["monthFirst", "dayFirst"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];
/** A date as the file spells it, and its value in each order. */
export type AmbiguousDate = { text: string } & Record<DateOrder, IsoDate>;

export type ImportFormat = "emberday" | "loop" | "habitBull";

export type ImportData = ImportedRows & {
  format: ImportFormat;
  adjustmentCounts: AdjustmentCounts;
  /** Set if the file's dates are valid in both orders and `ReadOptions` chose neither. */
  ambiguousDate: AmbiguousDate | null;
};

export type ReadOptions = { today: IsoDate; dateOrder?: DateOrder };

export function countAdjustment(counts: AdjustmentCounts, adjustment: Adjustment): void {
  counts[adjustment] = (counts[adjustment] ?? 0) + 1;
}

/** Returns a test for the completion dates that the server accepts. */
export function createDateRangeCheck(today: IsoDate): (date: IsoDate) => boolean {
  const maxDate = addDays(today, 1);
  return (date) => date >= MIN_DATE && date <= maxDate;
}
