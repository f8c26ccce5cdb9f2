import { listExperimentLogs, type DailyScore, type Experiment } from "@/domain/experiments";
import { deriveDatedRowId } from "@/domain/habits/completions";
import { requireRow } from "@/domain/rows";
import { formatTimestamp } from "@/domain/time/dates";

import type { AccountStore } from "./account-store";
import { buildDeletion, buildInsert, buildUpdate, buildUpsert } from "./row-writes";

type ExperimentValues = Pick<Experiment, "taskId" | "variantA" | "variantB" | "days">;

/** Returns the id of the new experiment. */
export function createExperiment(store: AccountStore, values: ExperimentValues): string {
  const id = store.generateId();
  store.writeRows([
    buildInsert("experiments", {
      ...values,
      id,
      status: "running",
      insight: null,
      result: null,
      createdAt: formatTimestamp(store.clock.getNow()),
    }),
  ]);
  return id;
}

/** Adds or replaces the log of `entry.date`. The last of the planned logs ends the experiment. */
export function logExperimentDay(
  store: AccountStore,
  experimentId: string,
  entry: DailyScore,
): void {
  const { experiments, experimentLogs } = store.getState();
  const experiment = requireRow(experiments, experimentId);
  const logs = [...listExperimentLogs(experimentLogs, experiment), entry];
  const isDone = new Set(logs.map((log) => log.date)).size >= experiment.days;
  const id = deriveDatedRowId(experimentId, entry.date);
  store.writeRows([
    buildUpsert("experimentLogs", { ...entry, id, experimentId }),
    ...(isDone ? [buildUpdate("experiments", experiment, { status: "done" })] : []),
  ]);
}

export function deleteExperiment(store: AccountStore, experiment: Experiment): void {
  store.writeRows([buildDeletion("experiments", experiment, store.clock.getNow())]);
}

export function restoreExperiment(store: AccountStore, experimentId: string): void {
  const experiment = requireRow(store.getState().experiments, experimentId);
  store.writeRows([buildUpdate("experiments", experiment, { deletedAt: null })]);
}
