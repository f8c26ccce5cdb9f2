import { ALL_WEEKDAYS } from "@/domain/time/dates";

import { forEachInBatches } from "./batches";
import { hasCsvHeader, readCsvRows, requireCell } from "./csv-reader";
import { parseNameCell, type ExternalHabit } from "./external-habits";
import { parseNumberCell } from "./number-cells";
import type { TextFile } from "./text-file";

const LAYOUT = {
  requiredColumns: ["HabitName", "CalendarDate", "Value"],
  optionalColumns: ["HabitDescription", "CommentText"],
} as const;

export function isHabitBullFile(file: TextFile): boolean {
  return hasCsvHeader(file, LAYOUT);
}

export async function readHabitBullHabits(file: TextFile): Promise<ExternalHabit[]> {
  const habitByName = new Map<string, ExternalHabit>();
  await forEachInBatches(await readCsvRows(file, LAYOUT), (row) => {
    const { cells, location } = row;
    const name = parseNameCell(row, "HabitName");
    const habit: ExternalHabit = habitByName.get(name) ?? {
      name,
      timesPerWeek: ALL_WEEKDAYS.length,
      isArchived: false,
      hasDescription: cells.HabitDescription !== "",
      hasHistoryFile: true,
      entries: [],
    };
    // HabitBull writes 1 for a tick, and a large negative number for a day without a value.
    const value = cells.Value === "" ? 0 : parseNumberCell(row, "Value");
    habit.entries.push({
      dateText: requireCell(row, "CalendarDate"),
      location,
      status: value > 0 ? "done" : "none",
      amount: value === 1 ? "" : cells.Value,
      comment: cells.CommentText,
    });
    habitByName.set(name, habit);
  });
  return [...habitByName.values()];
}
