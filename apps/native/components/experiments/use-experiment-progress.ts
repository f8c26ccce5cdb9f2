import { useAccountState } from "@/contexts/account-context";
import {
  getCurrentResult,
  isExperimentDone,
  listExperimentLogs,
  suggestVariant,
  type DailyScore,
  type Experiment,
  type Variant,
} from "@/domain/experiments";

export type ExperimentStatus = "running" | "paused" | "done";

type ExperimentProgress = {
  taskTitle: string;
  status: ExperimentStatus;
  logs: DailyScore[];
  todayLog: DailyScore | undefined;
  /** The position of today's log among the planned ones, from 1. */
  dayNumber: number;
  suggestedVariant: Variant;
  result: Experiment["result"];
};

export function useExperimentProgress(experiment: Experiment): ExperimentProgress {
  const isPro = useAccountState((state) => state.isPro);
  const today = useAccountState((state) => state.today);
  const taskTitle = useAccountState((state) => state.tasks[experiment.taskId]?.title ?? "");
  const logTable = useAccountState((state) => state.experimentLogs);
  const logs = listExperimentLogs(logTable, experiment);
  const unfinishedStatus = isPro ? "running" : "paused";
  return {
    taskTitle,
    status: isExperimentDone(experiment, logs) ? "done" : unfinishedStatus,
    logs,
    todayLog: logs.find((log) => log.date === today),
    dayNumber: logs.filter((log) => log.date !== today).length + 1,
    suggestedVariant: suggestVariant(experiment, logs, today),
    result: getCurrentResult(experiment, logs),
  };
}
