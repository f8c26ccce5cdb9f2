import { deriveDatedRowId, findCompletion } from "@/domain/habits/completions";
import { getNextSortOrder, listUndeleted, sortRows } from "@/domain/rows";
import { getMonth } from "@/domain/time/months";
import type { AccountState } from "@/stores/account-state";
import type { AccountStore } from "@/stores/account-store";
import { buildInsert, type RowWrite } from "@/stores/row-writes";

import { forEachBatch, forEachInBatches, type ProgressListener } from "./batches";
import {
  countAdjustment,
  DEFINITION_TABLES,
  type ImportData,
  type ImportedCompletion,
} from "./import-data";

/** The rows of a file that the account does not have yet, with completions ordered by month. */
export type ImportPlan = ImportData & {
  doneCount: number;
  doneCountByTaskId: ReadonlyMap<string, number>;
};

export async function planImport(state: AccountState, data: ImportData): Promise<ImportPlan> {
  const adjustmentCounts = { ...data.adjustmentCounts };
  const completions: ImportedCompletion[] = [];
  const doneCountByTaskId = new Map<string, number>();
  await forEachInBatches(await sortByMonth(data.completions), (completion) => {
    const { taskId, date, status } = completion;
    const isNew = !findCompletion(state.completions, taskId, date);
    if (isNew) completions.push(completion);
    if (status !== "done") return;
    if (isNew) doneCountByTaskId.set(taskId, (doneCountByTaskId.get(taskId) ?? 0) + 1);
    else countAdjustment(adjustmentCounts, "existingCompletion");
  });

  const firstSortOrder = getNextSortOrder(listUndeleted(state.routines));
  return {
    ...data,
    goals: data.goals.filter(({ id }) => !state.goals[id]),
    routines: sortRows(data.routines)
      .filter(({ id }) => !state.routines[id])
      .map((routine, index) => ({ ...routine, sortOrder: firstSortOrder + index })),
    tasks: data.tasks.filter(({ id }) => !state.tasks[id]),
    subtasks: data.subtasks.filter(({ id }) => !state.subtasks[id]),
    completions,
    adjustmentCounts,
    doneCount: [...doneCountByTaskId.values()].reduce((total, count) => total + count, 0),
    doneCountByTaskId,
  };
}

export function isPlanEmpty(plan: ImportPlan): boolean {
  return (
    plan.completions.length === 0 && DEFINITION_TABLES.every((table) => plan[table].length === 0)
  );
}

/** Counts the done completions of a new routine's tasks. */
export function countRoutineCompletions(plan: ImportPlan, routineId: string): number {
  return plan.tasks
    .filter((task) => task.routineId === routineId)
    .reduce((total, task) => total + (plan.doneCountByTaskId.get(task.id) ?? 0), 0);
}

/** Every write is create-only, so importing the file again completes an interrupted import. */
export async function applyImportPlan(
  store: AccountStore,
  plan: ImportPlan,
  onProgress: ProgressListener,
): Promise<void> {
  // Unlike `buildInsert`, this keeps `deletedAt`, so that an ended routine stays off Today.
  const definitionWrites = DEFINITION_TABLES.flatMap((table) =>
    plan[table].map((values): RowWrite => ({ table, values, changedFields: [] })),
  );
  await store.suspendStreaksDuring(async () => {
    await forEachBatch(definitionWrites, (writes) => store.writeRows(writes));
    await forEachBatch(plan.completions, (completions, startIndex) => {
      store.writeRows(completions.map(buildCompletionInsert));
      onProgress((startIndex + completions.length) / plan.completions.length);
    });
  });
}

function buildCompletionInsert(completion: ImportedCompletion): RowWrite {
  const id = deriveDatedRowId(completion.taskId, completion.date);
  return buildInsert("completions", { ...completion, id, source: "import", xp: 0 });
}

/** Completions are stored per month, so in this order a batch reads and writes few stored values. */
async function sortByMonth(
  completions: readonly ImportedCompletion[],
): Promise<ImportedCompletion[]> {
  const completionsByMonth: Record<string, ImportedCompletion[]> = {};
  await forEachInBatches(completions, (completion) => {
    (completionsByMonth[getMonth(completion.date)] ??= []).push(completion);
  });
  return Object.keys(completionsByMonth)
    .sort()
    .flatMap((month) => completionsByMonth[month] ?? []);
}
