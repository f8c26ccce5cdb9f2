import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { NoticeCard } from "@/components/ui/notice-card";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useCurrentOverlay, useOpenOverlay } from "@/contexts/overlay-context";
import { useShowToast } from "@/contexts/toast-context";
import type { Experiment } from "@/domain/experiments";

import { DailyLogForm } from "./daily-log-form";
import { useExperimentProgress } from "./use-experiment-progress";
import { VariantMark } from "./variant-mark";

type Props = { experiment: Experiment; onDismiss: () => void };

export function ExperimentNotice({ experiment, onDismiss }: Props): ReactNode {
  const { t } = useTranslation("experiments", { keyPrefix: "notice" });
  const openOverlay = useOpenOverlay();
  const { taskTitle, dayNumber, suggestedVariant } = useExperimentProgress(experiment);
  return (
    <NoticeCard
      icon="flask"
      title={t("title", { number: dayNumber, days: experiment.days })}
      onDismiss={onDismiss}
    >
      <View className="flex-row items-center gap-2.5 pt-1.5">
        <VariantMark variant={suggestedVariant} />
        <View className="flex-1">
          <Text variant="row" numberOfLines={1}>
            {taskTitle}
          </Text>
          <Text variant="caption" numberOfLines={3}>
            {t("suggestion", { description: experiment[`variant${suggestedVariant}`] })}
          </Text>
        </View>
        <Button
          size="small"
          label={t("action")}
          onPress={() => openOverlay(<DailyLogSheet experiment={experiment} />)}
        />
      </View>
    </NoticeCard>
  );
}

function DailyLogSheet({ experiment }: { experiment: Experiment }): ReactNode {
  const { t } = useTranslation("experiments");
  const { closeOverlay } = useCurrentOverlay();
  const showToast = useShowToast();
  const { taskTitle, dayNumber } = useExperimentProgress(experiment);
  const position = { number: dayNumber, days: experiment.days };

  function handleLogged(): void {
    closeOverlay();
    if (dayNumber === experiment.days) router.push(`/experiments/${experiment.id}`);
    else showToast({ message: t("notice.logged", position) });
  }

  return (
    <Sheet title={taskTitle} subtitle={t("log.title", position)}>
      <DailyLogForm experiment={experiment} onLogged={handleLogged} />
    </Sheet>
  );
}
