import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { readResponseData } from "@/api/client";
import { CoachReportCard } from "@/components/coach/coach-report-card";
import { useCoachReportRequest } from "@/components/coach/use-coach-report-request";
import { useAccount } from "@/contexts/account-context";
import { listScores, serializeLogs, VARIANTS, type Experiment } from "@/domain/experiments";

import { useExperimentProgress } from "./use-experiment-progress";

export function ExperimentInsight({ experiment }: { experiment: Experiment }): ReactNode {
  const { t } = useTranslation("experiments", { keyPrefix: "insight" });
  const { api } = useAccount();
  const { status, logs, result } = useExperimentProgress(experiment);
  const isDone = status === "done";
  const insight = result && experiment.insight;
  const request = useCoachReportRequest({
    feature: "experiments",
    // A log that changes during a request needs a request of its own.
    reportId: `${experiment.id}:${serializeLogs(logs)}`,
    isAutomatic: isDone && insight === null,
    async fetchRows() {
      const body = { experimentId: experiment.id };
      return { experiments: [await readResponseData(api.POST("/ai/insight", { body }))] };
    },
  });

  const hasBothVariants = VARIANTS.every((variant) => listScores(logs, variant).length > 0);
  if (!isDone && !hasBothVariants) return null;

  const prompt = { message: t("early", { days: experiment.days }), actionLabel: t("request") };
  return (
    <CoachReportCard
      title={t("title")}
      markdown={insight}
      request={request}
      prompt={isDone ? undefined : prompt}
    />
  );
}
