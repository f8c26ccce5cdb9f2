import { listAllRoutineDays } from "./completion-rate";
import { addDays, getEarlierDate, type IsoDate } from "./dates";
import { listHistoricalTasks } from "./habits";
import type { HabitHistory, RoutineDay } from "./routine-days";
import type { RowsByKey } from "./rows";
import { closeRoutineHistory } from "./schedule";
import { getCheckpointDate, serializeSchedule } from "./streak";

/** A run counts the due dates on which a task was done since it was last missed. */
export type TaskRun = { current: number; best: number; totalDoneCount: number };

/** The runs by task id at the end of `date`, valid while the schedules have the same key. */
export type TaskRunCheckpoint = { date: IsoDate; scheduleKey: string; runs: RowsByKey<TaskRun> };

const EMPTY_RUN: TaskRun = { current: 0, best: 0, totalDoneCount: 0 };

/** Reads only the dates after `stored`, or the whole history if `stored` is not valid. */
export function calculateTaskRun(
  history: HabitHistory,
  taskId: string,
  stored?: TaskRunCheckpoint,
): TaskRun {
  const checkpoint = advanceTaskRunCheckpoint(history, stored);
  const recentDays = listAllRoutineDays(history, addDays(checkpoint.date, 1), history.today);
  return advanceRuns(checkpoint.runs, recentDays)[taskId] ?? EMPTY_RUN;
}

/** Whoever changes a completion up to a checkpoint's date must discard that checkpoint. */
export function advanceTaskRunCheckpoint(
  history: HabitHistory,
  stored: TaskRunCheckpoint | undefined,
): TaskRunCheckpoint {
  const date = getCheckpointDate(history.today);
  const isValid =
    stored !== undefined &&
    stored.date <= date &&
    stored.scheduleKey === serializeSchedules(history, stored.date);
  if (isValid && stored.date === date) return stored;

  const startDate = isValid
    ? addDays(stored.date, 1)
    : Object.values(history.tasks)
        .map((task) => task.startDate)
        .reduce(getEarlierDate, date);
  return {
    date,
    scheduleKey: serializeSchedules(history, date),
    runs: advanceRuns(isValid ? stored.runs : {}, listAllRoutineDays(history, startDate, date)),
  };
}

function advanceRuns(initialRuns: RowsByKey<TaskRun>, days: RoutineDay[]): RowsByKey<TaskRun> {
  const runs = { ...initialRuns };
  // A moved task has days in several routines, so they are merged in date order.
  for (const day of [...days].sort((a, b) => (a.date < b.date ? -1 : 1))) {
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
