import { requireRow, type Goal } from "@/domain/rows";

import type { AccountStore } from "./account-store";
import { buildInsert, buildUpdate } from "./row-writes";

type GoalValues = Pick<Goal, "title" | "targetDate">;

/** Returns the id of the new goal. */
export function createGoal(store: AccountStore, values: GoalValues): string {
  const id = store.generateId();
  store.writeRows([buildInsert("goals", { ...values, id, archived: false })]);
  return id;
}

export function updateGoal(store: AccountStore, goal: Goal, values: GoalValues): void {
  store.writeRows([buildUpdate("goals", goal, values)]);
}

/** The goal's tasks keep their link, so restoring the goal brings them back with it. */
export function setGoalArchived(store: AccountStore, goalId: string, archived: boolean): void {
  const goal = requireRow(store.getState().goals, goalId);
  store.writeRows([buildUpdate("goals", goal, { archived })]);
}

export function setTaskGoal(store: AccountStore, taskId: string, goalId: string | null): void {
  const task = requireRow(store.getState().tasks, taskId);
  store.writeRows([buildUpdate("tasks", task, { goalId })]);
}
