import { getTaskState } from "@/domain/habits/completions";
import type { HabitHistory } from "@/domain/habits/routine-days";
import { isEditableDate } from "@/domain/progress/calendar";
import { listUndeleted, type Routine, type RowsByKey, type Schemas } from "@/domain/rows";

import type { StoredMessage } from "./chat";

export type CoachAction = NonNullable<StoredMessage["action"]>;
export type TaskAction = Schemas["CreateTaskAction" | "UpdateTaskAction"];
export type Proposal = StoredMessage & { action: CoachAction };

/** Why an action cannot be confirmed. */
export type ActionConflict =
  | "notSynced"
  | "taskDeleted"
  | "routineDeleted"
  | "alreadyDone"
  | "expired";

export function isProposal(message: StoredMessage): message is Proposal {
  return message.action !== null;
}

/** A task that exists was confirmed, even if another device has since dismissed its proposal. */
export function getProposalState(
  { tasks }: HabitHistory,
  { action, actionState }: Proposal,
): NonNullable<Proposal["actionState"]> {
  if (action.type === "create_task" && tasks[action.taskId]) return "applied";
  return actionState ?? "proposed";
}

export function assignsRoutine(action: TaskAction): boolean {
  return action.type === "create_task" || action.changedFields.includes("routineId");
}

/** Several open proposals can each include the same new routine, which is then created once. */
export function findTargetRoutine(
  routines: RowsByKey<Routine>,
  { routineId, newRoutine }: TaskAction,
): Routine | undefined {
  if (routines[routineId] || !newRoutine) return routines[routineId];
  return listUndeleted(routines).find(
    (routine) =>
      routine.name === newRoutine.name &&
      routine.kind === newRoutine.kind &&
      routine.displayGroup === newRoutine.displayGroup &&
      routine.restDaysPerWeek === newRoutine.restDaysPerWeek &&
      routine.weekdays.join() === newRoutine.weekdays.join(),
  );
}

export function findActionConflict(
  history: HabitHistory,
  action: CoachAction,
): ActionConflict | null {
  switch (action.type) {
    case "create_task":
      return findRoutineConflict(history, action);
    case "update_task":
      return findTaskConflict(history, action.taskId) ?? findRoutineConflict(history, action);
    case "complete_task":
      return findTaskConflict(history, action.taskId) ?? findCompletionConflict(history, action);
  }
}

function findTaskConflict(
  { routines, tasks }: HabitHistory,
  taskId: string,
): ActionConflict | null {
  const task = tasks[taskId];
  if (!task) return "notSynced";
  return task.deletedAt || routines[task.routineId]?.deletedAt ? "taskDeleted" : null;
}

function findRoutineConflict(
  { routines }: HabitHistory,
  action: TaskAction,
): ActionConflict | null {
  if (!assignsRoutine(action)) return null;
  const routine = findTargetRoutine(routines, action);
  if (!routine && !action.newRoutine) return "notSynced";
  return routine?.deletedAt ? "routineDeleted" : null;
}

function findCompletionConflict(
  { completions, today }: HabitHistory,
  { taskId, date }: Schemas["CompleteTaskAction"],
): ActionConflict | null {
  if (getTaskState(completions, taskId, date) === "done") return "alreadyDone";
  return isEditableDate(date, today) ? null : "expired";
}
