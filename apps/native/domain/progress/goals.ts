import { listActiveTasks } from "@/domain/habits/habits";
import type { HabitHistory } from "@/domain/habits/routine-days";
import { listUndeleted, type Goal, type RowsByKey, type Task } from "@/domain/rows";
import { addDays, getWeekStart, type IsoDate } from "@/domain/time/dates";

import {
  calculateCompletionRate,
  listAllRoutineDays,
  type CompletionRate,
} from "./completion-rate";

const TREND_WEEK_COUNT = 6;

/** The nearest target date comes first, and goals without one come last, by title. */
export function listGoals(goals: RowsByKey<Goal>): Goal[] {
  return listUndeleted(goals).sort(
    (a, b) => compareTargetDates(a.targetDate, b.targetDate) || a.title.localeCompare(b.title),
  );
}

function compareTargetDates(a: IsoDate | null, b: IsoDate | null): number {
  if (a === b) return 0;
  if (a === null) return 1;
  return b === null || a < b ? -1 : 1;
}

export function listGoalTasks(history: HabitHistory, goalId: string): Task[] {
  return listActiveTasks(history).filter((task) => task.goalId === goalId);
}

/** Returns the rate of `tasks` in each recent ISO week. The current week is last. */
export function listWeeklyRates(
  history: HabitHistory,
  tasks: readonly Task[],
): { startDate: IsoDate; rate: CompletionRate }[] {
  const firstMonday = addDays(getWeekStart(history.today), -7 * (TREND_WEEK_COUNT - 1));
  return Array.from({ length: TREND_WEEK_COUNT }, (_, index) => {
    const startDate = addDays(firstMonday, 7 * index);
    const days = listAllRoutineDays(history, startDate, addDays(startDate, 6));
    return { startDate, rate: calculateCompletionRate(days, tasks) };
  });
}
