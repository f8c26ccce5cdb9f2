// The server implements the same rules; `test-vectors/` holds both to them.
import { addDays, getEarlierDate, getWeekday, type IsoDate } from "./dates";
import { listHistoricalTasks } from "./habits";
import { listRoutineDays, type HabitHistory, type RoutineDay } from "./routine-days";
import type { Routine, Task } from "./rows";
import { closeRoutineHistory, closeScheduleHistory } from "./schedule";

export type Streak = { current: number; best: number; lastDate: IsoDate | null };

/** The streak at the end of `date`, valid while the schedule has the same `scheduleKey`. */
export type StreakCheckpoint = { date: IsoDate; scheduleKey: string; streak: Streak };

const EMPTY_STREAK: Streak = { current: 0, best: 0, lastDate: null };
// Older than any backdated pause, so that ordinary edits leave a checkpoint valid.
const MIN_CHECKPOINT_AGE_DAYS = 15;

/**
 * Walks from `stored` if its schedule still holds, else from the first task's start.
 * Whoever changes a completion up to a checkpoint's date must discard that checkpoint.
 */
export function calculateStreak(
  history: HabitHistory,
  routine: Routine,
  stored?: StreakCheckpoint,
): { streak: Streak; checkpoint: StreakCheckpoint } {
  const checkpoint = advanceCheckpoint(history, routine, stored);
  const recentDays = listRoutineDays(history, routine, addDays(checkpoint.date, 1), history.today);
  return { streak: recentDays.reduce(advanceStreak, checkpoint.streak), checkpoint };
}

function advanceStreak(streak: Streak, day: RoutineDay): Streak {
  if (day.outcome === "missed") return { ...streak, current: 0 };
  if (day.outcome !== "complete") return streak;
  const current = streak.current + 1;
  return { current, best: Math.max(streak.best, current), lastDate: day.date };
}

function advanceCheckpoint(
  history: HabitHistory,
  routine: Routine,
  stored: StreakCheckpoint | undefined,
): StreakCheckpoint {
  const tasks = listHistoricalTasks(history.tasks, routine.id);
  const date = getCheckpointDate(history.today);
  const isValid =
    stored !== undefined &&
    stored.date <= date &&
    stored.scheduleKey === serializeSchedule(routine, tasks, stored.date);
  if (isValid && stored.date === date) return stored;

  const startDate = isValid
    ? addDays(stored.date, 1)
    : tasks.map((task) => task.startDate).reduce(getEarlierDate, date);
  const days = listRoutineDays(history, routine, startDate, date);
  return {
    date,
    scheduleKey: serializeSchedule(routine, tasks, date),
    streak: days.reduce(advanceStreak, isValid ? stored.streak : EMPTY_STREAK),
  };
}

/** Returns a Sunday, so that no used rest days carry past the checkpoint. */
export function getCheckpointDate(today: IsoDate): IsoDate {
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
