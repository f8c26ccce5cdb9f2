import {
  assignsRoutine,
  findTargetRoutine,
  type Proposal,
  type TaskAction,
} from "@/domain/coach/proposals";
import { requireRow } from "@/domain/rows";

import type { AccountStore } from "./account-store";
import { completeTask } from "./completion-writes";
import { buildRoutineCreation } from "./routine-writes";
import { buildUpdate, type RowWrite } from "./row-writes";
import { buildTaskCreation, buildTaskUpdate } from "./task-writes";

/** The action carries the ids of its new rows, so confirming on two devices writes the same rows. */
export function confirmProposal(store: AccountStore, proposal: Proposal): void {
  const { action } = proposal;
  const stateWrite = buildUpdate("chatMessages", proposal, { actionState: "applied" });
  if (action.type === "complete_task") {
    completeTask(store, action.taskId, action.date, "coach");
    store.writeRows([stateWrite]);
  } else {
    store.writeRows([...buildTaskWrites(store, action), stateWrite]);
  }
}

export function dismissProposal(store: AccountStore, proposal: Proposal): void {
  store.writeRows([buildUpdate("chatMessages", proposal, { actionState: "dismissed" })]);
}

function buildTaskWrites(store: AccountStore, action: TaskAction): RowWrite[] {
  const state = store.getState();
  const { taskId, title, reminderTime, newRoutine } = action;
  const routine = findTargetRoutine(state.routines, action);
  const values = { title, reminderTime, routineId: routine?.id ?? action.routineId };
  const routineWrites =
    newRoutine && !routine && assignsRoutine(action)
      ? [buildRoutineCreation(store, action.routineId, newRoutine)]
      : [];

  if (action.type === "create_task")
    return [...routineWrites, buildTaskCreation(state, taskId, { ...values, goalId: null })];

  const changes = Object.fromEntries(action.changedFields.map((name) => [name, values[name]]));
  return [...routineWrites, buildTaskUpdate(state, requireRow(state.tasks, taskId), changes)];
}
