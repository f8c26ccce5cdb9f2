import type { Profile, Routine, RoutineKind, RowsByKey, Task } from "@/domain/rows";
import {
  addDays,
  getLocalDate,
  getWeekStart,
  type IsoDate,
  type IsoTime,
} from "@/domain/time/dates";

import { findCompletion } from "./completions";
import { getRoutineGroup, listActiveRoutines, listHistoricalTasks } from "./habits";
import { getRoutineDay, listRoutineDays, type HabitHistory, type RoutineDay } from "./routine-days";
import { findPauseOn, isRoutineScheduledOn, isTaskInRoutineOn } from "./schedule";

export type TimedHistory = HabitHistory & {
  localTime: IsoTime;
  profile: Pick<Profile, "timezone">;
};

const LAST_NIGHT_END_TIME = "04:00";
const NOON = "12:00";
const EVENING_START_TIME = "18:00";

export function isStillLastNight(localTime: IsoTime): boolean {
  return localTime < LAST_NIGHT_END_TIME;
}

export function getCurrentGroup(localTime: IsoTime): Exclude<RoutineKind, "weekly"> {
  if (isStillLastNight(localTime) || localTime >= EVENING_START_TIME) return "night";
  return localTime < NOON ? "morning" : "daily";
}

export function isPlannedOn(routine: Routine, date: IsoDate): boolean {
  return isRoutineScheduledOn(routine, date) && !findPauseOn(routine, date);
}

/** Returns the routine's tasks on `date`, and for today also those that start in it tomorrow. */
export function listVisibleTasks(
  tasks: RowsByKey<Task>,
  routineId: string,
  date: IsoDate,
  today: IsoDate,
): Task[] {
  return listHistoricalTasks(tasks, routineId).filter(
    (task) =>
      task.deletedAt === null &&
      (isTaskInRoutineOn(task, routineId, date) ||
        (date === today && task.routineId === routineId)),
  );
}

export function listActiveRoutineDays(history: HabitHistory, date: IsoDate): RoutineDay[] {
  return listActiveRoutines(history.routines).map((routine) =>
    getRoutineDay(history, routine, date),
  );
}

export function listSkippableTasks(history: HabitHistory, date: IsoDate): Task[] {
  return listActiveRoutineDays(history, date)
    .filter((day) => day.outcome !== "paused")
    .flatMap((day) => day.undoneTasks);
}

/** Returns null unless the routine is kept a number of times a week. */
export function getWeekProgress(
  history: HabitHistory,
  routine: Routine,
  date: IsoDate,
): { doneCount: number; targetCount: number } | null {
  if (routine.restDaysPerWeek === 0) return null;
  const days = listRoutineDays(history, routine, getWeekStart(date), date);
  return {
    doneCount: days.filter((day) => day.outcome === "complete").length,
    targetCount: routine.weekdays.length - routine.restDaysPerWeek,
  };
}

/** Returns the night routines that were unfinished at midnight, until 04:00. */
export function listLastNightRoutines(history: TimedHistory): Routine[] {
  if (!isStillLastNight(history.localTime)) return [];
  const yesterday = addDays(history.today, -1);
  const isDoneAfterMidnight = (task: Task): boolean => {
    const completedAt = findCompletion(history.completions, task.id, yesterday)?.completedAt;
    return !!completedAt && getLocalDate(completedAt, history.profile.timezone) === history.today;
  };
  return listActiveRoutines(history.routines).filter((routine) => {
    if (getRoutineGroup(routine) !== "night" || !isPlannedOn(routine, yesterday)) return false;
    const day = getRoutineDay(history, routine, yesterday);
    return day.undoneTasks.length > 0 || day.doneTasks.some(isDoneAfterMidnight);
  });
}

/** Returns the tasks missed yesterday, until noon, except those that show as last night's. */
export function listMissedTasksOfYesterday(history: TimedHistory): Task[] {
  if (history.localTime >= NOON) return [];
  const lastNightRoutines = listLastNightRoutines(history);
  return listActiveRoutines(history.routines)
    .filter((routine) => !lastNightRoutines.includes(routine))
    .map((routine) => getRoutineDay(history, routine, addDays(history.today, -1)))
    .filter((day) => day.outcome === "missed")
    .flatMap((day) => day.undoneTasks)
    .filter((task) => task.deletedAt === null);
}

/** Returns the unfinished routine for this time of day, or else the first unfinished one. */
export function findCurrentRoutine(history: TimedHistory): Routine | undefined {
  if (isStillLastNight(history.localTime)) return undefined;
  const unfinished = listActiveRoutines(history.routines).filter(
    (routine) => getRoutineDay(history, routine, history.today).outcome === "open",
  );
  const group = getCurrentGroup(history.localTime);
  return unfinished.find((routine) => getRoutineGroup(routine) === group) ?? unfinished[0];
}
