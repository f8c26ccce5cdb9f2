import { v5 as createNameBasedUuid } from "uuid";

import { addDays, sortByDate, type IsoDate } from "@/domain/time/dates";
import { getMonth } from "@/domain/time/months";

import { listUndeleted, type MonthlyRows, type Row, type RowsByKey, type Schemas } from "./rows";

export type Experiment = Row<"experiments">;
export type DailyScore = Schemas["DailyScore"];
export type Variant = DailyScore["variant"];

export const VARIANTS = ["A", "B"] as const;
export const SCORES = [1, 2, 3, 4, 5] as const;
export const MAX_SCORE = 5;
/** Below `minDecisive` days, the permutation test cannot reach p ≤ 0.05. */
export const EXPERIMENT_DAYS = { min: 6, minDecisive: 7, suggested: 14, max: 30 };

/** Returns the undeleted experiments, newest first. */
export function listExperiments(experiments: RowsByKey<Experiment>): Experiment[] {
  return listUndeleted(experiments).sort(
    (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
  );
}

/** Returns the first `days` logs in date order. Offline devices can add more, which do not count. */
export function listExperimentLogs(
  table: MonthlyRows<Row<"experimentLogs">>,
  experiment: Experiment,
): DailyScore[] {
  // The local date of creation can be one day behind the UTC date.
  const startMonth = getMonth(addDays(experiment.createdAt, -1));
  const logs: DailyScore[] = [];
  for (const month of table.listMonths()) {
    if (month < startMonth || logs.length >= experiment.days) continue;
    const monthLogs = listUndeleted(table.readMonth(month));
    logs.push(...monthLogs.filter((log) => log.experimentId === experiment.id));
  }
  return sortByDate(logs).slice(0, experiment.days);
}

/** `status` can lag when two offline devices each add one of the last logs. */
export function isExperimentDone(experiment: Experiment, logs: readonly DailyScore[]): boolean {
  return experiment.status === "done" || logs.length >= experiment.days;
}

/** Reads no logs of finished experiments, whose months may not be loaded. */
export function listUnfinishedExperiments({
  experiments,
  experimentLogs,
}: {
  experiments: RowsByKey<Experiment>;
  experimentLogs: MonthlyRows<Row<"experimentLogs">>;
}): Experiment[] {
  return listExperiments(experiments).filter(
    (row) =>
      row.status === "running" && !isExperimentDone(row, listExperimentLogs(experimentLogs, row)),
  );
}

export function listScores(logs: readonly DailyScore[], variant: Variant): number[] {
  return logs.filter((log) => log.variant === variant).map((log) => log.score);
}

/** Rounds half up to one decimal, as the server does. */
export function calculateMeanScore(scores: readonly number[]): number | null {
  if (scores.length === 0) return null;
  const sum = scores.reduce((total, score) => total + score, 0);
  return Math.round((10 * sum) / scores.length) / 10;
}

/**
 * Draws without replacement from an equal number of A and B days, so the order is random and stays
 * balanced even if a suggestion was ignored. The seed is the id, so every device draws the same.
 */
export function suggestVariant(
  { id, days }: Pick<Experiment, "id" | "days">,
  logs: readonly DailyScore[],
  date: IsoDate,
): Variant {
  const earlierLogs = logs.filter((log) => log.date < date);
  const countRemainingDays = (variant: Variant): number =>
    Math.max(0, Math.ceil(days / 2) - listScores(earlierLogs, variant).length);
  const hash = parseInt(createNameBasedUuid(`draw:${earlierLogs.length}`, id).slice(0, 8), 16);
  const drawnIndex = Math.floor(
    (hash / 2 ** 32) * (countRemainingDays("A") + countRemainingDays("B")),
  );
  return drawnIndex < countRemainingDays("A") ? "A" : "B";
}

export function serializeLogs(logs: readonly DailyScore[]): string {
  return logs.map(({ date, variant, score }) => `${date}${variant}${score}`).join();
}

/** Returns the server's result, unless the logs have changed since it was calculated. */
export function getCurrentResult(
  { result }: Experiment,
  logs: readonly DailyScore[],
): Experiment["result"] {
  return result && serializeLogs(result.dailyScores) === serializeLogs(logs) ? result : null;
}
