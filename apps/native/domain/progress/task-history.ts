import { findCompletion, getTaskState, type Completions } from "@/domain/habits/completions";
import {
  listRoutineDays,
  type DayOutcome,
  type HabitHistory,
  type RoutineDay,
} from "@/domain/habits/routine-days";
import { getRoutineIdOn } from "@/domain/habits/schedule";
import type { Task } from "@/domain/rows";
import {
  ALL_WEEKDAYS,
  getEarlierDate,
  getWeekday,
  sortByDate,
  type IsoDate,
} from "@/domain/time/dates";
import {
  addMonths,
  getMonth,
  getMonthEnd,
  getMonthStart,
  MONTHS_PER_YEAR,
  type IsoMonth,
} from "@/domain/time/months";

import { calculateCompletionRate, type CompletionRate } from "./completion-rate";

export type TaskOutcome = DayOutcome | "skipped";
export type TaskDay = { date: IsoDate; outcome: TaskOutcome; note: string | null };

/** Up to twelve months of one task, none before its start month. `days` stops at today. */
export type TaskYear = {
  startDate: IsoDate;
  endDate: IsoDate;
  months: IsoMonth[];
  days: TaskDay[];
  rate: CompletionRate;
  weekdayRates: { weekday: number; rate: CompletionRate }[];
};

/** `day` belongs to the routine that `task` was in on that date. */
export function getTaskOutcome(completions: Completions, task: Task, day: RoutineDay): TaskOutcome {
  const state = getTaskState(completions, task.id, day.date);
  if (state === "done") return "complete";
  if (state === "skipped") return "skipped";
  return day.undoneTasks.some(({ id }) => id === task.id) ? day.outcome : "notDue";
}

export function getTaskYear(history: HabitHistory, task: Task, lastMonth: IsoMonth): TaskYear {
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) => addMonths(lastMonth, -index))
    .filter((month) => month >= getMonth(task.startDate) || month === lastMonth)
    .reverse();
  const startDate = getMonthStart(addMonths(lastMonth, 1 - months.length));
  const endDate = getEarlierDate(getMonthEnd(lastMonth), history.today);
  const days = listRoutineDaysOfTask(history, task, startDate, endDate);
  const weekdays = days.map((day) => getWeekday(day.date));
  return {
    startDate,
    endDate,
    months,
    days: days.map((day) => getTaskDay(history.completions, task, day)),
    rate: calculateCompletionRate(days, [task]),
    weekdayRates: ALL_WEEKDAYS.map((weekday) => {
      const weekdayDays = days.filter((_, index) => weekdays[index] === weekday);
      return { weekday, rate: calculateCompletionRate(weekdayDays, [task]) };
    }),
  };
}

function getTaskDay(completions: Completions, task: Task, day: RoutineDay): TaskDay {
  const completion = findCompletion(completions, task.id, day.date);
  return {
    date: day.date,
    outcome: getTaskOutcome(completions, task, day),
    note: completion?.deletedAt === null ? completion.note : null,
  };
}

/** Follows the task from routine to routine, and returns one day for each date, in order. */
function listRoutineDaysOfTask(
  history: HabitHistory,
  task: Task,
  startDate: IsoDate,
  endDate: IsoDate,
): RoutineDay[] {
  const routineIds = [task, ...task.routineHistory].map((entry) => entry.routineId);
  const days = Object.values(history.routines)
    .filter((routine) => routineIds.includes(routine.id))
    .flatMap((routine) =>
      listRoutineDays(history, routine, startDate, endDate).filter(
        (day) => getRoutineIdOn(task, day.date) === routine.id,
      ),
    );
  return sortByDate(days);
}
