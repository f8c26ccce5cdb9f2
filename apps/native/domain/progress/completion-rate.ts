import {
  listRoutineDays,
  type HabitHistory,
  type RoutineDay,
  type TaskCounts,
} from "@/domain/habits/routine-days";
import type { Task } from "@/domain/rows";
import { addDays, type IsoDate } from "@/domain/time/dates";

export const RECENT_DAY_COUNT = 30;

/** `percent` is null when nothing was due. */
export type CompletionRate = TaskCounts & { percent: number | null };

/** Includes deleted routines, because deleting one does not rewrite the past. */
export function listAllRoutineDays(
  history: HabitHistory,
  startDate: IsoDate,
  endDate: IsoDate,
): RoutineDay[] {
  return Object.values(history.routines).flatMap((routine) =>
    listRoutineDays(history, routine, startDate, endDate),
  );
}

export function listRecentRoutineDays(history: HabitHistory): RoutineDay[] {
  return listAllRoutineDays(history, addDays(history.today, 1 - RECENT_DAY_COUNT), history.today);
}

/**
 * Rates `tasks`, or every task if omitted. An undone task counts only once it is missed, so a
 * skip, a pause, a rest day and the rest of today do not lower the rate.
 */
export function calculateCompletionRate(
  days: readonly RoutineDay[],
  tasks?: readonly Task[],
): CompletionRate {
  const isRated = (task: Task): boolean => tasks?.some(({ id }) => id === task.id) ?? true;
  const doneCount = days.flatMap((day) => day.doneTasks).filter(isRated).length;
  const missedCount = days
    .filter((day) => day.outcome === "missed")
    .flatMap((day) => day.undoneTasks)
    .filter(isRated).length;
  const dueCount = doneCount + missedCount;
  const percent = dueCount === 0 ? null : Math.round((100 * doneCount) / dueCount);
  return { doneCount, dueCount, percent };
}
