import { v5 as createNameBasedUuid } from "uuid";

import { DAILY_SCHEDULE } from "@/domain/habits/schedule";
import type { Completion } from "@/domain/rows";
import { countCodePoints, isValidCharacter, TEXT_LIMITS } from "@/domain/text-limits";
import { addDays, ALL_WEEKDAYS, getEarlierDate, type IsoDate } from "@/domain/time/dates";

import { forEachInBatches, mapInBatches } from "./batches";
import type { CsvRow } from "./csv-reader";
import { createDateParser, type DateCell } from "./date-cells";
import {
  countAdjustment,
  createDateRangeCheck,
  MAX_HABIT_COUNT,
  type AdjustmentCounts,
  type ImportData,
  type ImportedCompletion,
  type ImportedRow,
  type ImportFormat,
  type ReadOptions,
} from "./import-data";
import { ImportError } from "./import-error";

export type ExternalEntry = DateCell & {
  status: Completion["status"] | "missedTarget" | "none";
  /** The measured amount with its unit, or empty. */
  amount: string;
  comment: string;
};

/** A habit of another app. */
export type ExternalHabit = {
  name: string;
  /** May be fractional: twice in three days is 4.67. */
  timesPerWeek: number;
  isArchived: boolean;
  hasDescription: boolean;
  /** False if the export lacks the file that holds `entries`. */
  hasHistoryFile: boolean;
  entries: ExternalEntry[];
};

type Conversion = {
  today: IsoDate;
  parseDateCell: (cell: DateCell) => IsoDate;
  adjustmentCounts: AdjustmentCounts;
};

type HabitRows = {
  routine: ImportedRow<"routines">;
  task: ImportedRow<"tasks">;
  completions: ImportedCompletion[];
};
type MergedEntry = { date: IsoDate; status: Completion["status"]; noteLines: Set<string> };

// Changing this would make a repeated import duplicate every habit.
const ID_NAMESPACE = "5d1f0c0e-7a54-4f6b-9b52-3e8c41d7a960";
const TASK_DEFAULTS = {
  routineHistory: [],
  goalId: null,
  reminderTime: null,
  sortOrder: 0,
  endDate: null,
  deletedAt: null,
};

/** Returns one line in a canonical form, so that a name that was saved again keeps its id. */
export function parseNameCell<Column extends string>(row: CsvRow<Column>, column: Column): string {
  const name = row.cells[column]
    .normalize("NFC")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
  if (name === "") throw new ImportError("emptyCell", { ...row.location, field: column });
  return name;
}

/** Makes each habit a routine with one task, so that it keeps a streak of its own. */
export async function convertExternalHabits(
  format: ImportFormat,
  habits: readonly ExternalHabit[],
  { today, dateOrder }: ReadOptions,
): Promise<ImportData> {
  if (habits.length > MAX_HABIT_COUNT) throw new ImportError("tooManyHabits");
  const entries = habits.flatMap((habit) => habit.entries);
  const { parseDateCell, ambiguousDate } = await createDateParser(entries, dateOrder);
  const conversion = { today, parseDateCell, adjustmentCounts: {} };

  const habitRows: HabitRows[] = [];
  for (const [index, habit] of habits.entries()) {
    const sameNameCount = habits.slice(0, index).filter(({ name }) => name === habit.name).length;
    const taskId = createNameBasedUuid(`${format}/${sameNameCount}/${habit.name}`, ID_NAMESPACE);
    habitRows.push(await convertHabit(habit, taskId, index, conversion));
  }
  return {
    format,
    goals: [],
    routines: habitRows.map((rows) => rows.routine),
    tasks: habitRows.map((rows) => rows.task),
    subtasks: [],
    completions: habitRows.flatMap((rows) => rows.completions),
    adjustmentCounts: conversion.adjustmentCounts,
    ambiguousDate,
  };
}

async function convertHabit(
  habit: ExternalHabit,
  taskId: string,
  sortOrder: number,
  conversion: Conversion,
): Promise<HabitRows> {
  const { today, adjustmentCounts } = conversion;
  const name = truncateText(habit.name, TEXT_LIMITS.title);
  // Rounding down keeps a streak that the original frequency allowed.
  const timesPerWeek = Math.min(ALL_WEEKDAYS.length, Math.max(1, Math.floor(habit.timesPerWeek)));
  const restDaysPerWeek = ALL_WEEKDAYS.length - timesPerWeek;
  if (name !== habit.name) countAdjustment(adjustmentCounts, "truncatedName");
  if (timesPerWeek !== habit.timesPerWeek) countAdjustment(adjustmentCounts, "roundedFrequency");
  if (!habit.hasHistoryFile) countAdjustment(adjustmentCounts, "missingHistory");
  if (habit.hasDescription) countAdjustment(adjustmentCounts, "omittedDescription");

  const completions = await mapInBatches(await mergeEntries(habit.entries, conversion), (entry) =>
    convertEntry(entry, taskId, adjustmentCounts),
  );
  const dates = completions.map((completion) => completion.date).sort();
  const startDate = getEarlierDate(dates[0] ?? today, today);
  const routineId = createNameBasedUuid("routine", taskId);
  return {
    routine: {
      ...DAILY_SCHEDULE,
      id: routineId,
      name,
      kind: restDaysPerWeek > 0 ? "weekly" : "daily",
      restDaysPerWeek,
      scheduleHistory: [],
      pauseRanges: [],
      sortOrder,
      createdAt: getNoonTimestamp(startDate),
      endDate: habit.isArchived ? (dates.at(-1) ?? addDays(today, -1)) : null,
      deletedAt: habit.isArchived ? getNoonTimestamp(today) : null,
    },
    task: { ...TASK_DEFAULTS, id: taskId, routineId, title: name, startDate },
    completions,
  };
}

/** Returns one entry for each date that was done or skipped. Of the two, done wins. */
async function mergeEntries(
  entries: readonly ExternalEntry[],
  { today, parseDateCell, adjustmentCounts }: Conversion,
): Promise<MergedEntry[]> {
  const isInRange = createDateRangeCheck(today);
  const entryByDate = new Map<IsoDate, MergedEntry>();
  await forEachInBatches(entries, (entry) => {
    const { status, amount, comment } = entry;
    const date = parseDateCell(entry);
    if (status === "none" || status === "missedTarget") {
      if (status === "missedTarget") countAdjustment(adjustmentCounts, "missedTarget");
      if (comment) countAdjustment(adjustmentCounts, "noteWithoutCompletion");
      return;
    }
    if (!isInRange(date)) {
      // Loop marks future days as not required, so omitting one is not reported.
      if (status === "done") countAdjustment(adjustmentCounts, "dateOutOfRange");
      return;
    }

    if (entryByDate.has(date)) countAdjustment(adjustmentCounts, "duplicateRow");
    const merged = entryByDate.get(date) ?? { date, status, noteLines: new Set<string>() };
    if (status === "done") merged.status = status;
    merged.noteLines.add(amount).add(comment);
    entryByDate.set(date, merged);
  });
  return [...entryByDate.values()];
}

function convertEntry(
  { date, status, noteLines }: MergedEntry,
  taskId: string,
  adjustmentCounts: AdjustmentCounts,
): ImportedCompletion {
  const text = [...noteLines].filter(Boolean).join("\n");
  if (countCodePoints(text) > TEXT_LIMITS.note) countAdjustment(adjustmentCounts, "truncatedNote");
  const note = truncateText(text, TEXT_LIMITS.note) || null;
  return { taskId, date, status, note, completedAt: getNoonTimestamp(date) };
}

/** Also removes the characters that the server rejects. */
function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(text).filter(isValidCharacter);
  return characters.length > maxLength
    ? `${characters.slice(0, maxLength - 1).join("")}…`
    : characters.join("");
}

/** Neither app exports a time of day. */
function getNoonTimestamp(date: IsoDate): string {
  return `${date}T12:00:00.000Z`;
}
