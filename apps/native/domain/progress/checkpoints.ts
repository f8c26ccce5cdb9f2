import { getFirstStartDate } from "@/domain/habits/habits";
import { closeRoutineHistory, closeScheduleHistory } from "@/domain/habits/schedule";
import type { Routine, Task } from "@/domain/rows";
import { addDays, getEarlierDate, getWeekday, type IsoDate } from "@/domain/time/dates";

/**
 * The result of a walk at the end of `date`, valid while the schedule has the same `scheduleKey`.
 * A caller that changes a completion up to `date` must discard the checkpoint.
 */
export type Checkpoint<Value> = { date: IsoDate; scheduleKey: string; value: Value };

type HistoryWalk<Value> = {
  today: IsoDate;
  /** A full walk starts on the earliest `startDate` of these. */
  tasks: readonly Task[];
  initialValue: Value;
  getScheduleKey: (lastDate: IsoDate) => string;
  advanceValue: (value: Value, startDate: IsoDate, endDate: IsoDate) => Value;
};

// Older than any backdated pause, so that ordinary edits leave a checkpoint valid.
const MIN_CHECKPOINT_AGE_DAYS = 15;

/** Continues from `stored` if it is valid, and returns the same object if it is also current. */
export function advanceCheckpoint<Value>(
  stored: Checkpoint<Value> | undefined,
  { today, tasks, initialValue, getScheduleKey, advanceValue }: HistoryWalk<Value>,
): Checkpoint<Value> {
  const date = getCheckpointDate(today);
  const isValid =
    stored !== undefined &&
    stored.date <= date &&
    stored.scheduleKey === getScheduleKey(stored.date);
  if (isValid && stored.date === date) return stored;

  const value = isValid
    ? advanceValue(stored.value, addDays(stored.date, 1), date)
    : advanceValue(initialValue, getFirstStartDate(tasks, date), date);
  return { date, scheduleKey: getScheduleKey(date), value };
}

/** Returns a Sunday, so that no used rest days carry past the checkpoint. */
function getCheckpointDate(today: IsoDate): IsoDate {
  const latestDate = addDays(today, -MIN_CHECKPOINT_AGE_DAYS);
  return addDays(latestDate, -(getWeekday(latestDate) % 7));
}

/** Serializes all that decides what was due up to `lastDate`, and nothing that applies after it. */
export function serializeSchedule(routine: Routine, tasks: Task[], lastDate: IsoDate): string {
  const clipEndDate = (endDate: IsoDate | null): IsoDate =>
    getEarlierDate(endDate ?? lastDate, lastDate);
  const pauses = routine.pauseRanges
    .filter((pause) => pause.startDate <= lastDate)
    .map((pause) => [pause.startDate, clipEndDate(pause.endDate)]);
  const taskSchedules = tasks
    .filter((task) => task.startDate <= lastDate)
    .map((task) => ({
      id: task.id,
      dates: [task.startDate, clipEndDate(task.endDate)],
      routineHistory: closeRoutineHistory(task, lastDate),
    }))
    .filter((task) => task.routineHistory.some((entry) => entry.routineId === routine.id))
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  const scheduleHistory = closeScheduleHistory(routine, lastDate);
  return JSON.stringify([clipEndDate(routine.endDate), scheduleHistory, pauses, taskSchedules]);
}
