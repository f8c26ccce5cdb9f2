// The server implements the same rules; `test-vectors/` tests both.

import type { Routine, Task } from "@/domain/rows";
import { ALL_WEEKDAYS, getWeekday, type IsoDate } from "@/domain/time/dates";

type Schedule = Pick<Routine, "weekdays" | "restDaysPerWeek">;

/** The schedule of every routine whose kind is not weekly. */
export const DAILY_SCHEDULE = { weekdays: ALL_WEEKDAYS, restDaysPerWeek: 0, displayGroup: null };

export function getScheduleOn(routine: Routine, date: IsoDate): Schedule {
  const schedule = routine.scheduleHistory.find((entry) => entry.endDate >= date) ?? routine;
  return { weekdays: schedule.weekdays, restDaysPerWeek: schedule.restDaysPerWeek };
}

export function getRoutineIdOn(task: Task, date: IsoDate): string {
  return (task.routineHistory.find((entry) => entry.endDate >= date) ?? task).routineId;
}

/** Returns the history that keeps the routine's schedule up to `endDate`, and no further. */
export function closeScheduleHistory(
  routine: Routine,
  endDate: IsoDate,
): Routine["scheduleHistory"] {
  const earlierEntries = routine.scheduleHistory.filter((entry) => entry.endDate < endDate);
  return [...earlierEntries, { ...getScheduleOn(routine, endDate), endDate }];
}

/** Returns the history that keeps the task in its routines up to `endDate`, and no further. */
export function closeRoutineHistory(task: Task, endDate: IsoDate): Task["routineHistory"] {
  const earlierEntries = task.routineHistory.filter((entry) => entry.endDate < endDate);
  return [...earlierEntries, { routineId: getRoutineIdOn(task, endDate), endDate }];
}

export function hasEnded(endDate: IsoDate | null, date: IsoDate): boolean {
  return endDate !== null && endDate < date;
}

export function findPauseOn(
  routine: Routine,
  date: IsoDate,
): Routine["pauseRanges"][number] | undefined {
  return routine.pauseRanges.find(
    (pause) => pause.startDate <= date && !hasEnded(pause.endDate, date),
  );
}

export function isRoutineScheduledOn(routine: Routine, date: IsoDate): boolean {
  return (
    !hasEnded(routine.endDate, date) &&
    getScheduleOn(routine, date).weekdays.includes(getWeekday(date))
  );
}

export function isTaskInRoutineOn(task: Task, routineId: string, date: IsoDate): boolean {
  return (
    task.startDate <= date &&
    !hasEnded(task.endDate, date) &&
    getRoutineIdOn(task, date) === routineId
  );
}

/** Returns the tasks that are due in `routine` on `date` unless they are skipped. */
export function listScheduledTasks(
  routine: Routine,
  tasks: readonly Task[],
  date: IsoDate,
): Task[] {
  if (!isRoutineScheduledOn(routine, date)) return [];
  return tasks.filter((task) => isTaskInRoutineOn(task, routine.id, date));
}
