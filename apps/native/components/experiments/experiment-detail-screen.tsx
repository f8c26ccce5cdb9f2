import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ProNotice } from "@/components/paywall/pro-notice";
import { MissingRowScreen } from "@/components/sync/missing-row-screen";
import { Button } from "@/components/ui/button";
import { navigateBack } from "@/components/ui/navigate-back";
import { NoticeCard } from "@/components/ui/notice-card";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { useShowToast } from "@/contexts/toast-context";
import type { Experiment } from "@/domain/experiments";
import { findUndeleted } from "@/domain/rows";
import { deleteExperiment, restoreExperiment } from "@/stores/experiment-writes";

import { DailyLogForm } from "./daily-log-form";
import { ExperimentStatusBadge } from "./experiment-badges";
import { ExperimentInsight } from "./experiment-insight";
import { ScoreChart } from "./score-chart";
import { useExperimentProgress } from "./use-experiment-progress";
import { useOpenExperimentEditor } from "./use-open-experiment-editor";
import { VariantComparison } from "./variant-comparison";

export function ExperimentDetailScreen(): ReactNode {
  const { t } = useTranslation("experiments", { keyPrefix: "detail" });
  const { id } = useLocalSearchParams<{ id: string }>();
  const experiment = useAccountState((state) =>
    state.hasSynced ? findUndeleted(state.experiments, id) : undefined,
  );
  if (experiment) return <ExperimentDetail experiment={experiment} />;
  return (
    <MissingRowScreen
      screenTitle={t("title")}
      icon="flask"
      iconColor="muted"
      title={t("missingTitle")}
      message={t("missingMessage")}
      action={{ label: t("missingAction"), onPress: () => router.dismissTo("/experiments") }}
    />
  );
}

function ExperimentDetail({ experiment }: { experiment: Experiment }): ReactNode {
  const { t } = useTranslation("experiments");
  const { store, syncEngine } = useAccount();
  const showToast = useShowToast();
  const openEditor = useOpenExperimentEditor();
  const { taskTitle, status, logs, todayLog, dayNumber } = useExperimentProgress(experiment);
  const { id, days } = experiment;
  const isDone = status === "done";

  function handleDelete(): void {
    navigateBack();
    deleteExperiment(store, experiment);
    showToast({ message: t("detail.deleted"), onUndo: () => restoreExperiment(store, id) });
  }

  const logCard = (
    <NoticeCard icon="today" title={t("log.title", { number: dayNumber, days })}>
      <DailyLogForm experiment={experiment} />
    </NoticeCard>
  );
  return (
    <Screen
      hasBackButton
      title={taskTitle}
      overline={t("detail.overline", { days })}
      actions={<ExperimentStatusBadge status={status} />}
    >
      <ScrollBody
        onRefresh={syncEngine.syncNow}
        footer={isDone && <Button label={t("another")} onPress={openEditor} />}
      >
        {status === "paused" && <ProNotice feature="experiments" />}
        {!isDone && logCard}
        <VariantComparison experiment={experiment} />
        {logs.length > 0 && <ScoreChart logs={logs} days={days} />}
        <ExperimentInsight experiment={experiment} />
        {isDone && todayLog && logCard}
        <Button
          variant="dangerText"
          size="small"
          icon="trash-outline"
          label={t("detail.delete")}
          onPress={handleDelete}
        />
      </ScrollBody>
    </Screen>
  );
}
