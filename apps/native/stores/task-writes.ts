import { getTaskState } from "@/domain/habits/completions";
import { listLastNightRoutines } from "@/domain/habits/day-plan";
import { listRoutineTasks } from "@/domain/habits/habits";
import { getRoutineDay, isCompleteToday } from "@/domain/habits/routine-days";
import { closeRoutineHistory } from "@/domain/habits/schedule";
import { getNextSortOrder, requireRow, type Subtask, type Task } from "@/domain/rows";
import { addDays, formatTimestamp, type IsoDate } from "@/domain/time/dates";

import type { AccountState } from "./account-state";
import type { AccountStore } from "./account-store";
import { buildSkip } from "./completion-writes";
import { buildDeletion, buildInsert, buildUpdate, type RowWrite } from "./row-writes";
import { buildTitleListWrites, type TitledItem } from "./title-list-writes";

export type TaskValues = Pick<Task, "title" | "routineId" | "goalId" | "reminderTime">;

/** A task joins a routine that is already complete tomorrow, so that today still counts. */
function getJoinDate(state: AccountState, routineId: string): IsoDate {
  const routine = state.routines[routineId];
  return routine && isCompleteToday(state, routine) ? addDays(state.today, 1) : state.today;
}

export function buildTaskCreation(
  state: AccountState,
  id: string,
  values: TaskValues,
  sortOrder = getNextSortOrder(listRoutineTasks(state.tasks, values.routineId)),
): RowWrite {
  const startDate = getJoinDate(state, values.routineId);
  return buildInsert("tasks", {
    ...values,
    id,
    sortOrder,
    routineHistory: [],
    startDate,
    endDate: null,
  });
}

export function buildTaskUpdate(
  state: AccountState,
  task: Task,
  changes: Partial<TaskValues>,
): RowWrite {
  const { routineId = task.routineId } = changes;
  if (routineId === task.routineId) return buildUpdate("tasks", task, changes);

  const lastDate = addDays(getJoinDate(state, routineId), -1);
  return buildUpdate("tasks", task, {
    ...changes,
    routineHistory: closeRoutineHistory(requireRow(state.tasks, task.id), lastDate),
    sortOrder: getNextSortOrder(listRoutineTasks(state.tasks, routineId)),
  });
}

export function buildSubtaskWrites(
  store: AccountStore,
  taskId: string,
  previousSubtasks: readonly Subtask[],
  items: readonly TitledItem[],
): RowWrite[] {
  return buildTitleListWrites(previousSubtasks, items, {
    buildCreation: (item) => buildInsert("subtasks", { ...item, taskId, doneOn: null }),
    buildChange: (subtask, item) => buildUpdate("subtasks", subtask, item),
    buildRemoval: (subtask) => [buildDeletion("subtasks", subtask, store.clock.getNow())],
  });
}

/** A row that is done today ends today, so that deleting it keeps today's streak. */
export function getDeletionFields(
  store: AccountStore,
  row: Pick<Task, "deletedAt" | "endDate">,
  isDoneToday: boolean,
): Pick<Task, "deletedAt" | "endDate"> {
  const { today } = store.getState();
  return {
    deletedAt: row.deletedAt ?? formatTimestamp(store.clock.getNow()),
    endDate: row.endDate ?? (isDoneToday ? today : addDays(today, -1)),
  };
}

export function buildTaskDeletion(store: AccountStore, taskId: string): RowWrite[] {
  const state = store.getState();
  const task = requireRow(state.tasks, taskId);
  const isDoneToday = getTaskState(state.completions, taskId, state.today) === "done";
  const deletion = buildUpdate("tasks", task, getDeletionFields(store, task, isDoneToday));

  // The task stays due yesterday, where it would keep last night's routine unfinished.
  const yesterday = addDays(state.today, -1);
  const isOpenLastNight = listLastNightRoutines(state).some((routine) =>
    getRoutineDay(state, routine, yesterday).undoneTasks.includes(task),
  );
  return isOpenLastNight ? [buildSkip(store, taskId, yesterday), deletion] : [deletion];
}

export function deleteTask(store: AccountStore, taskId: string): void {
  store.writeRows(buildTaskDeletion(store, taskId));
}

export function restoreTask(store: AccountStore, taskId: string): void {
  const task = requireRow(store.getState().tasks, taskId);
  store.writeRows([buildUpdate("tasks", task, { deletedAt: null, endDate: null })]);
}
