import { findCompletion, getTaskState } from "@/domain/habits/completions";
import { getFirstStartDate, groupRoutines, listHistoricalTasks } from "@/domain/habits/habits";
import {
  countTasks,
  getRoutineDay,
  type HabitHistory,
  type RoutineDay,
  type TaskCounts,
} from "@/domain/habits/routine-days";
import { getRoutineIdOn } from "@/domain/habits/schedule";
import type { Completion, Routine, Task } from "@/domain/rows";
import { countDaysBetween, getEarlierDate, listDates, type IsoDate } from "@/domain/time/dates";
import { getMonth, getMonthEnd, getMonthStart, type IsoMonth } from "@/domain/time/months";

import {
  calculateCompletionRate,
  listAllRoutineDays,
  type CompletionRate,
} from "./completion-rate";
import { getTaskOutcome, type TaskOutcome } from "./task-history";

export const EDITABLE_DATE_COUNT = 7;

// A date on which nothing was done takes the first of these that one of its routines has.
const UNDONE_OUTCOMES = ["missed", "open", "paused", "rest"] as const;

export type CalendarDay = TaskCounts & { date: IsoDate; outcome: TaskOutcome | "partial" };

/** `days` stops at today. */
export type CalendarMonth = { days: CalendarDay[]; rate: CompletionRate };

export type DayEntry = {
  task: Task;
  routine: Routine;
  outcome: Exclude<TaskOutcome, "notDue">;
  /** Present if the task was done or skipped. */
  completion: Completion | undefined;
};

export function isEditableDate(date: IsoDate, today: IsoDate): boolean {
  return date <= today && countDaysBetween(date, today) < EDITABLE_DATE_COUNT;
}

export function getFirstMonth({ tasks, today }: HabitHistory): IsoMonth {
  return getMonth(getFirstStartDate(Object.values(tasks), today));
}

export function getCalendarMonth(history: HabitHistory, month: IsoMonth): CalendarMonth {
  const startDate = getMonthStart(month);
  const endDate = getEarlierDate(getMonthEnd(month), history.today);
  const routineDays = listAllRoutineDays(history, startDate, endDate);
  const days = listDates(startDate, endDate).map((date) => {
    const daysOfDate = routineDays.filter((day) => day.date === date);
    return { date, ...countTasks(daysOfDate), outcome: getDateOutcome(history, date, daysOfDate) };
  });
  return { days, rate: calculateCompletionRate(routineDays) };
}

/** Returns the tasks that were scheduled, done or skipped on `date`, in Today's order. */
export function listDayEntries(history: HabitHistory, date: IsoDate): DayEntry[] {
  return groupRoutines(Object.values(history.routines))
    .flatMap((group) => group.routines)
    .flatMap((routine) => listRoutineEntries(history, routine, date));
}

function listRoutineEntries(history: HabitHistory, routine: Routine, date: IsoDate): DayEntry[] {
  const day = getRoutineDay(history, routine, date);
  return listHistoricalTasks(history.tasks, routine.id)
    .filter((task) => getRoutineIdOn(task, date) === routine.id)
    .flatMap((task) => {
      const outcome = getTaskOutcome(history.completions, task, day);
      const stored = findCompletion(history.completions, task.id, date);
      const completion = stored?.deletedAt === null ? stored : undefined;
      return outcome === "notDue" ? [] : [{ task, routine, outcome, completion }];
    });
}

function getDateOutcome(
  { tasks, completions }: HabitHistory,
  date: IsoDate,
  days: readonly RoutineDay[],
): CalendarDay["outcome"] {
  const { doneCount, dueCount } = countTasks(days);
  if (doneCount > 0) return doneCount === dueCount ? "complete" : "partial";

  const undoneOutcome = UNDONE_OUTCOMES.find((name) => days.some((day) => day.outcome === name));
  if (undoneOutcome) return undoneOutcome;

  const hasSkip = Object.keys(tasks).some(
    (id) => getTaskState(completions, id, date) === "skipped",
  );
  return hasSkip ? "skipped" : "notDue";
}
