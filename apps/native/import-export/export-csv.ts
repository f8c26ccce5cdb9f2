import Papa from "papaparse";

import { getRoutineIdOn } from "@/domain/habits/schedule";
import { listUndeleted } from "@/domain/rows";
import { formatTimestamp } from "@/domain/time/dates";
import type { AccountState } from "@/stores/account-state";

import type { Backup } from "./backup";
import { forEachBatch } from "./batches";
import type { TextFile } from "./text-file";

type CellValue = string | number | boolean | null | undefined;
/** The cell getters of a file, by column heading. */
type Columns<Item> = Record<string, (item: Item) => CellValue>;

// Excel reads a CSV as UTF-8 only if it starts with this.
const BYTE_ORDER_MARK = "\uFEFF";
// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
const WEEKDAY_NAMES = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];

/** `state` resolves the ids in `backup` to names. */
export async function createCsvFiles(backup: Backup, state: AccountState): Promise<TextFile[]> {
  const { routines, tasks, goals, experiments, streaks } = state;
  return [
    await createCsvFile("completions.csv", backup.completions, {
      Date: (row) => row.date,
      Routine: ({ taskId, date }) =>
        tasks[taskId] && routines[getRoutineIdOn(tasks[taskId], date)]?.name,
      Task: (row) => tasks[row.taskId]?.title,
      Status: (row) => row.status,
      XP: (row) => row.xp,
      Note: (row) => row.note,
      Source: (row) => row.source,
      "Recorded (UTC)": (row) => formatUtcTime(row.completedAt),
    }),
    await createCsvFile("routines.csv", backup.routines, {
      Routine: (row) => row.name,
      Kind: (row) => row.kind,
      Weekdays: (row) => row.weekdays.map((weekday) => WEEKDAY_NAMES[weekday - 1]).join(" "),
      "Rest days a week": (row) => row.restDaysPerWeek,
      "Current streak": (row) => streaks[row.id]?.current,
      "Best streak": (row) => streaks[row.id]?.best,
      "End date": (row) => row.endDate,
    }),
    await createCsvFile("tasks.csv", backup.tasks, {
      Task: (row) => row.title,
      Routine: (row) => routines[row.routineId]?.name,
      Goal: (row) => row.goalId && goals[row.goalId]?.title,
      Reminder: (row) => row.reminderTime,
      "Start date": (row) => row.startDate,
      "End date": (row) => row.endDate ?? routines[row.routineId]?.endDate,
    }),
    await createCsvFile("subtasks.csv", backup.subtasks, {
      Subtask: (row) => row.title,
      Task: (row) => tasks[row.taskId]?.title,
    }),
    await createCsvFile("goals.csv", listUndeleted(goals), {
      Goal: (row) => row.title,
      "Target date": (row) => row.targetDate,
      Archived: (row) => row.archived,
    }),
    await createCsvFile("focus-sessions.csv", backup.focusSessions, {
      "Started (UTC)": (row) => formatUtcTime(row.startedAt),
      "Ended (UTC)": (row) => row.endedAt && formatUtcTime(row.endedAt),
      "Work minutes": (row) => row.workMin,
      "Break minutes": (row) => row.breakMin,
      Cycles: (row) => row.completedCycles,
      Sound: (row) => row.sound,
    }),
    await createCsvFile("experiment-logs.csv", backup.experimentLogs, {
      Date: (row) => row.date,
      "Variant A": (row) => experiments[row.experimentId]?.variantA,
      "Variant B": (row) => experiments[row.experimentId]?.variantB,
      "Variant used": (row) => row.variant,
      Score: (row) => row.score,
    }),
  ];
}

async function createCsvFile<Item>(
  name: string,
  items: readonly Item[],
  columns: Columns<Item>,
): Promise<TextFile> {
  const cellGetters = Object.values(columns);
  const parts = [BYTE_ORDER_MARK, formatRecords([Object.keys(columns)])];
  await forEachBatch(items, (batch) => {
    parts.push(formatRecords(batch.map((item) => cellGetters.map((getCell) => getCell(item)))));
  });
  return { name, text: parts.join("") };
}

function formatRecords(records: CellValue[][]): string {
  return `${Papa.unparse(records, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Spreadsheets read `YYYY-MM-DD HH:MM:SS` as a time, but RFC 3339 as text. */
function formatUtcTime(timestamp: string): string {
  return formatTimestamp(Date.parse(timestamp)).slice(0, 19).replace("T", " ");
}
