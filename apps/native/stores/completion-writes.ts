import {
  deriveDatedRowId,
  findCompletion,
  getCompletionState,
  getTaskState,
} from "@/domain/habits/completions";
import { listSubtasks } from "@/domain/habits/habits";
import { closeRoutineHistory, getRoutineIdOn } from "@/domain/habits/schedule";
import { calculateCompletionXp } from "@/domain/progress/xp";
import { requireRow, type Completion, type Task } from "@/domain/rows";
import {
  addDays,
  formatTimestamp,
  getEarlierDate,
  getLocalDate,
  type IsoDate,
} from "@/domain/time/dates";

import type { AccountStore } from "./account-store";
import { buildDeletion, buildUpdate, buildUpsert, type RowWrite } from "./row-writes";

export function completeTask(
  store: AccountStore,
  taskId: string,
  date: IsoDate,
  source: Completion["source"] = "manual",
): void {
  const { tasks, subtasks, completions, profile, today } = store.getState();
  const stored = findCompletion(completions, taskId, date);
  if (getCompletionState(stored) === "done") return;

  // Checking a past date again restores its record, so an accidental uncheck costs no XP.
  const record =
    stored?.status === "done" && date < today
      ? { completedAt: stored.completedAt, source: stored.source }
      : { completedAt: formatTimestamp(store.clock.getNow()), source };
  const xp = calculateCompletionXp({
    subtaskCount: listSubtasks(subtasks, taskId).length,
    dueDate: date,
    completedDate: getLocalDate(record.completedAt, profile.timezone),
    source: record.source,
  });
  store.writeRows([
    ...(date === today ? [buildEarlyStart(requireRow(tasks, taskId), today)] : []),
    buildCompletion({ taskId, date, status: "done", xp, ...record }),
  ]);
}

export function buildSkip(store: AccountStore, taskId: string, date: IsoDate): RowWrite {
  const completedAt = formatTimestamp(store.clock.getNow());
  return buildCompletion({ taskId, date, status: "skipped", xp: 0, completedAt, source: "manual" });
}

export function skipTasks(store: AccountStore, taskIds: readonly string[], date: IsoDate): void {
  store.writeRows(taskIds.map((taskId) => buildSkip(store, taskId, date)));
}

/** Undoes the completion or the skip of each task. */
export function reopenTasks(store: AccountStore, taskIds: readonly string[], date: IsoDate): void {
  const { completions } = store.getState();
  store.writeRows(
    taskIds
      .flatMap((taskId) => findCompletion(completions, taskId, date) ?? [])
      .map((completion) => buildDeletion("completions", completion, store.clock.getNow())),
  );
}

export function toggleTask(store: AccountStore, taskId: string, date: IsoDate): void {
  const isDone = getTaskState(store.getState().completions, taskId, date) === "done";
  if (isDone) reopenTasks(store, [taskId], date);
  else completeTask(store, taskId, date);
}

/** A note belongs to a completion, so an open task is completed first. */
export function saveCompletionNote(
  store: AccountStore,
  taskId: string,
  date: IsoDate,
  note: string,
): void {
  if (getTaskState(store.getState().completions, taskId, date) === "open")
    completeTask(store, taskId, date);
  const completion = findCompletion(store.getState().completions, taskId, date);
  if (completion)
    store.writeRows([buildUpdate("completions", completion, { note: note.trim() || null })]);
}

/** A completed task shows every subtask as done, so unchecking one reopens the task. */
export function toggleSubtask(store: AccountStore, subtaskId: string, date: IsoDate): void {
  const { subtasks, completions } = store.getState();
  const subtask = requireRow(subtasks, subtaskId);
  if (getTaskState(completions, subtask.taskId, date) !== "done") {
    store.writeRows([
      buildUpdate("subtasks", subtask, { doneOn: subtask.doneOn === date ? null : date }),
    ]);
    return;
  }
  store.writeRows(
    listSubtasks(subtasks, subtask.taskId).map((sibling) =>
      buildUpdate("subtasks", sibling, { doneOn: sibling.id === subtaskId ? null : date }),
    ),
  );
  reopenTasks(store, [subtask.taskId], date);
}

function buildCompletion(
  fields: Pick<Completion, "taskId" | "date" | "status" | "xp" | "completedAt" | "source">,
): RowWrite {
  const id = deriveDatedRowId(fields.taskId, fields.date);
  return buildUpsert("completions", { ...fields, id, note: null });
}

/** Starts a task today if it was to start in its routine tomorrow. */
function buildEarlyStart(task: Task, today: IsoDate): RowWrite {
  const isMovePending = getRoutineIdOn(task, today) !== task.routineId;
  return buildUpdate("tasks", task, {
    startDate: getEarlierDate(task.startDate, today),
    routineHistory: isMovePending
      ? closeRoutineHistory(task, addDays(today, -1))
      : task.routineHistory,
  });
}
