import {
  listUndeleted,
  sortRows,
  type Routine,
  type RoutineKind,
  type RowsByKey,
  type Subtask,
  type Task,
} from "@/domain/rows";
import { getEarlierDate, type IsoDate } from "@/domain/time/dates";

import type { Completions } from "./completions";

export type Habits = {
  routines: RowsByKey<Routine>;
  tasks: RowsByKey<Task>;
  completions: Completions;
};

/** In the order of their groups on Today. */
export const ROUTINE_KINDS = ["morning", "daily", "night", "weekly"] as const;

export function getRoutineGroup(routine: Pick<Routine, "kind" | "displayGroup">): RoutineKind {
  return routine.kind === "weekly" ? (routine.displayGroup ?? "weekly") : routine.kind;
}

/** Returns the groups that have a routine, each in its sort order. */
export function groupRoutines(
  routines: readonly Routine[],
): { group: RoutineKind; routines: Routine[] }[] {
  return ROUTINE_KINDS.map((group) => ({
    group,
    routines: sortRows(routines.filter((routine) => getRoutineGroup(routine) === group)),
  })).filter((entry) => entry.routines.length > 0);
}

/** Returns the undeleted routines in the order in which Today shows them. */
export function listActiveRoutines(routines: RowsByKey<Routine>): Routine[] {
  return groupRoutines(listUndeleted(routines)).flatMap((entry) => entry.routines);
}

export function listRoutineTasks(tasks: RowsByKey<Task>, routineId: string): Task[] {
  return sortRows(listUndeleted(tasks).filter((task) => task.routineId === routineId));
}

/** Returns the undeleted tasks of undeleted routines. */
export function listActiveTasks({ routines, tasks }: Pick<Habits, "routines" | "tasks">): Task[] {
  return listActiveRoutines(routines).flatMap((routine) => listRoutineTasks(tasks, routine.id));
}

/** Returns every task that is or was in the routine, deleted ones included. */
export function listHistoricalTasks(tasks: RowsByKey<Task>, routineId: string): Task[] {
  return sortRows(
    Object.values(tasks).filter((task) =>
      [task, ...task.routineHistory].some((entry) => entry.routineId === routineId),
    ),
  );
}

export function listSubtasks(subtasks: RowsByKey<Subtask>, taskId: string): Subtask[] {
  return sortRows(listUndeleted(subtasks).filter((subtask) => subtask.taskId === taskId));
}

/** Returns the earliest `startDate` of `tasks`, and at most `maxDate`. */
export function getFirstStartDate(tasks: readonly Task[], maxDate: IsoDate): IsoDate {
  return tasks.map((task) => task.startDate).reduce(getEarlierDate, maxDate);
}
