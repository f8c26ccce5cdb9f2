import type { ReactNode } from "react";

import { useAccountState } from "@/contexts/account-context";
import {
  listExperimentLogs,
  listUnfinishedExperiments,
  type Experiment,
} from "@/domain/experiments";
import { listActiveRoutineDays } from "@/domain/habits/day-plan";
import type { IsoDate } from "@/domain/time/dates";
import { useDeviceValue } from "@/hooks/use-device-value";
import type { AccountState } from "@/stores/account-state";
import type { DeviceValue } from "@/stores/device-values";

import { ExperimentNotice } from "./experiment-notice";

const DISMISSAL_DATE_BY_ID: DeviceValue<Record<string, IsoDate>> = {
  key: "dismissedExperiments",
  initialValue: {},
};

function isLogDue(state: AccountState, experiment: Experiment): boolean {
  const logs = listExperimentLogs(state.experimentLogs, experiment);
  if (logs.some((log) => log.date === state.today)) return false;
  return listActiveRoutineDays(state, state.today)
    .flatMap((day) => [...day.doneTasks, ...(day.outcome === "paused" ? [] : day.undoneTasks)])
    .some((task) => task.id === experiment.taskId);
}

/** Prompts for today's log of a running experiment whose task is due today. */
export function useExperimentNotice(): ReactNode {
  const [dismissalDates, setDismissalDates] = useDeviceValue(DISMISSAL_DATE_BY_ID);
  const today = useAccountState((state) => state.today);
  const experiments = useAccountState((state) =>
    state.isPro ? listUnfinishedExperiments(state).filter((row) => isLogDue(state, row)) : [],
  );
  const experiment = experiments.find(({ id }) => dismissalDates[id] !== today);
  if (!experiment) return null;
  return (
    <ExperimentNotice
      key={experiment.id}
      experiment={experiment}
      onDismiss={() => setDismissalDates({ ...dismissalDates, [experiment.id]: today })}
    />
  );
}
