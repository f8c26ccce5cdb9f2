import { v5 as createNameBasedUuid } from "uuid";

import type { Completion, MonthlyRows } from "@/domain/rows";
import type { IsoDate } from "@/domain/time/dates";
import { getMonth } from "@/domain/time/months";

export type Completions = MonthlyRows<Completion>;
export type CompletionState = Completion["status"] | "open";

/** Derives the id of a completion or an experiment log, so that two devices write the same row. */
export function deriveDatedRowId(parentId: string, date: IsoDate): string {
  return createNameBasedUuid(date, parentId);
}

/** Completions are stored under this key, because deriving the id costs a SHA-1 hash. */
export function getCompletionKey(taskId: string, date: IsoDate): string {
  return `${date}/${taskId}`;
}

/** The result may be a deleted row. */
export function findCompletion(
  completions: Completions,
  taskId: string,
  date: IsoDate,
): Completion | undefined {
  return completions.readMonth(getMonth(date))[getCompletionKey(taskId, date)];
}

export function getCompletionState(completion: Completion | undefined): CompletionState {
  return completion && completion.deletedAt === null ? completion.status : "open";
}

export function getTaskState(
  completions: Completions,
  taskId: string,
  date: IsoDate,
): CompletionState {
  return getCompletionState(findCompletion(completions, taskId, date));
}

export function sumXp(completions: readonly Completion[]): number {
  return completions
    .filter((completion) => getCompletionState(completion) === "done")
    .reduce((total, completion) => total + completion.xp, 0);
}
