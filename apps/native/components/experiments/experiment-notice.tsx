import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NoticeCard } from "@/components/ui/notice-card";
import { Text } from "@/components/ui/text";
import { useShowToast } from "@/contexts/toast-context";
import type { Experiment } from "@/domain/experiments";

import { DailyLogForm } from "./daily-log-form";
import { useExperimentProgress } from "./use-experiment-progress";

type Props = { experiment: Experiment; onDismiss: () => void };

export function ExperimentNotice({ experiment, onDismiss }: Props): ReactNode {
  const { t } = useTranslation("experiments", { keyPrefix: "notice" });
  const showToast = useShowToast();
  const { taskTitle, dayNumber } = useExperimentProgress(experiment);
  const position = { number: dayNumber, days: experiment.days };

  function handleLogged(): void {
    if (dayNumber === experiment.days) router.push(`/experiments/${experiment.id}`);
    else showToast({ message: t("logged", position) });
  }

  return (
    <NoticeCard icon="flask" title={t("title", position)} onDismiss={onDismiss}>
      <Text variant="row">{taskTitle}</Text>
      <DailyLogForm experiment={experiment} onLogged={handleLogged} />
    </NoticeCard>
  );
}
