import { listHistoricalTasks } from "@/domain/habits/habits";
import type { HabitHistory, RoutineDay } from "@/domain/habits/routine-days";
import { closeRoutineHistory } from "@/domain/habits/schedule";
import type { RowsByKey } from "@/domain/rows";
import { addDays, sortByDate, type IsoDate } from "@/domain/time/dates";

import { advanceCheckpoint, serializeSchedule, type Checkpoint } from "./checkpoints";
import { listAllRoutineDays } from "./completion-rate";

/** A run counts the due dates on which a task was done since it was last missed. */
export type TaskRun = { current: number; best: number; totalDoneCount: number };

/** Holds the runs by task id. */
export type TaskRunCheckpoint = Checkpoint<RowsByKey<TaskRun>>;

const EMPTY_RUN: TaskRun = { current: 0, best: 0, totalDoneCount: 0 };

/** Reads only the dates after `stored`, or the whole history if `stored` is not valid. */
export function calculateTaskRun(
  history: HabitHistory,
  taskId: string,
  stored?: TaskRunCheckpoint,
): TaskRun {
  const checkpoint = advanceTaskRunCheckpoint(history, stored);
  const recentDays = listAllRoutineDays(history, addDays(checkpoint.date, 1), history.today);
  return advanceRuns(checkpoint.value, recentDays)[taskId] ?? EMPTY_RUN;
}

export function advanceTaskRunCheckpoint(
  history: HabitHistory,
  stored: TaskRunCheckpoint | undefined,
): TaskRunCheckpoint {
  return advanceCheckpoint(stored, {
    today: history.today,
    tasks: Object.values(history.tasks),
    initialValue: {},
    getScheduleKey: (lastDate) => serializeSchedules(history, lastDate),
    advanceValue: (runs, startDate, endDate) =>
      advanceRuns(runs, listAllRoutineDays(history, startDate, endDate)),
  });
}

function advanceRuns(initialRuns: RowsByKey<TaskRun>, days: RoutineDay[]): RowsByKey<TaskRun> {
  const runs = { ...initialRuns };
  // A moved task has days in several routines, so they are merged in date order.
  for (const day of sortByDate(days)) {
    for (const { id } of day.doneTasks) runs[id] = extendRun(runs[id] ?? EMPTY_RUN);
    if (day.outcome !== "missed") continue;
    for (const { id } of day.undoneTasks) runs[id] = { ...(runs[id] ?? EMPTY_RUN), current: 0 };
  }
  return runs;
}

function extendRun(run: TaskRun): TaskRun {
  const current = run.current + 1;
  return { current, best: Math.max(run.best, current), totalDoneCount: run.totalDoneCount + 1 };
}

/** Omits routines that had no task by `lastDate`, so that adding one keeps a checkpoint valid. */
function serializeSchedules({ routines, tasks }: HabitHistory, lastDate: IsoDate): string {
  const routineIds = new Set(
    Object.values(tasks)
      .filter((task) => task.startDate <= lastDate)
      .flatMap((task) => closeRoutineHistory(task, lastDate))
      .map((entry) => entry.routineId),
  );
  return Object.values(routines)
    .filter((routine) => routineIds.has(routine.id))
    .map((routine) => serializeSchedule(routine, listHistoricalTasks(tasks, routine.id), lastDate))
    .sort()
    .join();
}
