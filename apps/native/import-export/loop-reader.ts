import { ALL_WEEKDAYS } from "@/domain/time/dates";

import { forEachInBatches } from "./batches";
import { readCsvRows, requireCell, type CsvRow } from "./csv-reader";
import { parseNameCell, type ExternalEntry, type ExternalHabit } from "./external-habits";
import { ImportError } from "./import-error";
import { parseNumberCell, parseUnambiguousNumberCell } from "./number-cells";
import type { TextFile } from "./text-file";
import type { ZipReader } from "./zip";

const HABITS_LAYOUT = {
  requiredColumns: ["Position", "Name"],
  optionalColumns: [
    "Description",
    "Question",
    "FrequencyNumerator",
    "FrequencyDenominator",
    "NumRepetitions",
    "Interval",
    "Type",
    "Unit",
    "Target Type",
    "Target Value",
    "Archived?",
  ],
} as const;

const CHECKMARKS_LAYOUT = {
  requiredColumns: ["Date", "Value"],
  optionalColumns: ["Notes"],
  isHeaderOptional: true,
} as const;

type HabitRow = CsvRow<(typeof HABITS_LAYOUT)[keyof typeof HABITS_LAYOUT][number]>;
type CheckmarkRow = CsvRow<"Date" | "Value" | "Notes">;
/** The amounts with which a day counts as done. */
type Target = { minAmount: number; maxAmount: number };
type LoopHabit = ExternalHabit & { unit: string; target: Target };

const CHECKMARKS_PATH_PATTERN = /[/\\]Checkmarks\.csv$/i;
// Only the position identifies a directory, because its name drops non-ASCII characters.
const POSITION_PATTERN = /(?:^|[/\\])(\d{3})(?: [^/\\]*)?[/\\][^/\\]+$/;

const CHECKMARK_VALUES = { UNKNOWN: -1, NO: 0, YES_AUTO: 1, YES_MANUAL: 2, SKIP: 3 };
const VALUE_BY_KEYWORD = new Map(Object.entries(CHECKMARK_VALUES));
const VALUES_PER_UNIT = 1_000;
const ANY_POSITIVE_AMOUNT = { minAmount: 1 / VALUES_PER_UNIT, maxAmount: Infinity };

export async function readLoopHabits(
  habitsFile: TextFile,
  zip: ZipReader,
): Promise<ExternalHabit[]> {
  const habitByPosition = new Map<number, LoopHabit>();
  await forEachInBatches(await readCsvRows(habitsFile, HABITS_LAYOUT), (row) => {
    const position = parseNumberCell(row, "Position");
    if (habitByPosition.has(position)) throw new ImportError("duplicatePosition", row.location);
    habitByPosition.set(position, parseHabit(row));
  });

  // The file beside Habits.csv has a column for each habit, and is unreliable.
  const combinedPath = habitsFile.name.replace(/Habits\.csv$/i, "Checkmarks.csv");
  for (const { path, readText } of zip.listEntries(CHECKMARKS_PATH_PATTERN)) {
    if (path === combinedPath) continue;
    const habit = habitByPosition.get(Number(POSITION_PATTERN.exec(path)?.[1]));
    if (!habit) throw new ImportError("unmatchedHistory", { fileName: path });
    habit.hasHistoryFile = true;
    const rows = await readCsvRows(await readText(), CHECKMARKS_LAYOUT);
    await forEachInBatches(rows, (row) => habit.entries.push(parseCheckmark(row, habit)));
  }
  return [...habitByPosition.values()];
}

function parseHabit(row: HabitRow): LoopHabit {
  const { cells } = row;
  const { repetitionCount, dayCount } = parseFrequency(row);
  return {
    name: parseNameCell(row, "Name"),
    timesPerWeek: (ALL_WEEKDAYS.length * repetitionCount) / Math.max(1, dayCount),
    isArchived: /^(true|1)$/i.test(cells["Archived?"]),
    hasDescription: cells.Description !== "" || cells.Question !== "",
    unit: cells.Unit,
    target: parseTarget(row, dayCount),
    hasHistoryFile: false,
    entries: [],
  };
}

function parseFrequency(row: HabitRow): { repetitionCount: number; dayCount: number } {
  const [numerator, denominator] = row.cells.FrequencyNumerator
    ? (["FrequencyNumerator", "FrequencyDenominator"] as const)
    : (["NumRepetitions", "Interval"] as const);
  if (row.cells[numerator] === "") return { repetitionCount: 1, dayCount: 1 };
  return {
    repetitionCount: parseNumberCell(row, numerator),
    dayCount: parseNumberCell(row, denominator),
  };
}

function parseTarget(row: HabitRow, dayCount: number): Target {
  if (row.cells["Target Value"] === "" || row.cells.Type.toUpperCase() === "YES_NO")
    return ANY_POSITIVE_AMOUNT;
  const amount = parseUnambiguousNumberCell(row, "Target Value");
  if (row.cells["Target Type"].toUpperCase() === "AT_MOST")
    return { minAmount: 0, maxAmount: amount };
  // A target for a week or a month is a sum, to which any amount contributes.
  return dayCount > 1 || amount === 0
    ? ANY_POSITIVE_AMOUNT
    : { minAmount: amount, maxAmount: Infinity };
}

function parseCheckmark(row: CheckmarkRow, { unit, target }: LoopHabit): ExternalEntry {
  const { cells, location } = row;
  const entry = { dateText: requireCell(row, "Date"), location, amount: "", comment: cells.Notes };
  const value =
    VALUE_BY_KEYWORD.get(cells.Value.toUpperCase()) ?? parseUnambiguousNumberCell(row, "Value");
  if (value === CHECKMARK_VALUES.YES_MANUAL) return { ...entry, status: "done" };
  // YES_AUTO marks a day that the frequency did not require. As a skip, it keeps the streak.
  if (value === CHECKMARK_VALUES.YES_AUTO || value === CHECKMARK_VALUES.SKIP)
    return { ...entry, status: "skipped" };

  const amount = value / VALUES_PER_UNIT;
  if (amount >= target.minAmount && amount <= target.maxAmount)
    return { ...entry, status: "done", amount: `${amount} ${unit}`.trim() };
  return { ...entry, status: amount > 0 ? "missedTarget" : "none" };
}
