import type { Experiment } from "@/domain/experiments";
import { addDays } from "@/domain/time/dates";
import type { AccountStore } from "@/stores/account-store";
import { createExperiment, logExperimentDay } from "@/stores/experiment-writes";

/** Creates an experiment with a log a day from today on, for `entries` such as "A4 B3". */
export function seedExperiment(
  store: AccountStore,
  taskId: string,
  entries: string,
  fields: Partial<Pick<Experiment, "variantA" | "variantB" | "days">> = {},
): void {
  const defaults = { variantA: "Before coffee", variantB: "After coffee", days: 10 };
  const id = createExperiment(store, { ...defaults, ...fields, taskId });
  entries.split(" ").forEach(([variant, score], index) =>
    logExperimentDay(store, id, {
      date: addDays(store.getState().today, index),
      variant: variant === "A" ? "A" : "B",
      score: Number(score),
    }),
  );
}
