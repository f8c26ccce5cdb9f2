// The server implements the same rules; `test-vectors/` tests both.

import type { Routine, Task } from "@/domain/rows";
import { getWeekday, getWeekStart, listDates, type IsoDate } from "@/domain/time/dates";

import { getTaskState } from "./completions";
import { listHistoricalTasks, type Habits } from "./habits";
import { findPauseOn, getScheduleOn, listScheduledTasks } from "./schedule";

export type DayOutcome = "notDue" | "complete" | "paused" | "open" | "rest" | "missed";

export type RoutineDay = {
  date: IsoDate;
  outcome: DayOutcome;
  doneTasks: Task[];
  undoneTasks: Task[];
};

export type HabitHistory = Habits & { today: IsoDate };

export function listRoutineDays(
  history: HabitHistory,
  routine: Routine,
  startDate: IsoDate,
  endDate: IsoDate,
): RoutineDay[] {
  const tasks = listHistoricalTasks(history.tasks, routine.id);
  const days: RoutineDay[] = [];
  let usedRestDayCount = 0;

  // Rest days are counted per ISO week, so the walk starts on a Monday.
  for (const date of listDates(getWeekStart(startDate), endDate)) {
    if (getWeekday(date) === 1) usedRestDayCount = 0;
    const doneTasks: Task[] = [];
    const undoneTasks: Task[] = [];
    for (const task of listScheduledTasks(routine, tasks, date)) {
      const state = getTaskState(history.completions, task.id, date);
      if (state === "done") doneTasks.push(task);
      if (state === "open") undoneTasks.push(task);
    }

    let outcome: DayOutcome = "missed";
    if (undoneTasks.length === 0) {
      outcome = doneTasks.length > 0 ? "complete" : "notDue";
    } else if (findPauseOn(routine, date)) {
      outcome = "paused";
    } else if (date >= history.today) {
      outcome = "open";
    } else if (usedRestDayCount < getScheduleOn(routine, date).restDaysPerWeek) {
      outcome = "rest";
      usedRestDayCount += 1;
    }

    if (date >= startDate) days.push({ date, outcome, doneTasks, undoneTasks });
  }
  return days;
}

export function getRoutineDay(history: HabitHistory, routine: Routine, date: IsoDate): RoutineDay {
  const [day] = listRoutineDays(history, routine, date, date);
  if (!day) throw new Error(`date ${date} is not a YYYY-MM-DD date.`);
  return day;
}

export function isCompleteToday(history: HabitHistory, routine: Routine): boolean {
  return getRoutineDay(history, routine, history.today).outcome === "complete";
}

/** Returns the denominator of a completion rate, which omits what a pause or a rest day excuses. */
function listCountedTasks(day: RoutineDay): Task[] {
  const isExcused = day.outcome === "paused" || day.outcome === "rest";
  return isExcused ? day.doneTasks : [...day.doneTasks, ...day.undoneTasks];
}

export type TaskCounts = { doneCount: number; dueCount: number };

export function countTasks(days: readonly RoutineDay[]): TaskCounts {
  return {
    doneCount: days.flatMap((day) => day.doneTasks).length,
    dueCount: days.flatMap(listCountedTasks).length,
  };
}
