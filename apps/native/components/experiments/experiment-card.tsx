import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { joinDetails } from "@/components/ui/join-details";
import { ProgressBar } from "@/components/ui/progress";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { calculateMeanScore, listScores, VARIANTS, type Experiment } from "@/domain/experiments";

import { ExperimentStatusBadge, VerdictBadge } from "./experiment-badges";
import { useExperimentProgress } from "./use-experiment-progress";
import { VariantMark } from "./variant-mark";

export function ExperimentCard({ experiment }: { experiment: Experiment }): ReactNode {
  const { t } = useTranslation(["experiments", "common"]);
  const { taskTitle, status, logs, todayLog, result } = useExperimentProgress(experiment);
  const { id, days } = experiment;
  const caption =
    status === "done"
      ? joinDetails([
          t("common:duration.day", { count: logs.length }),
          result?.verdict === "too_close" && t("verdicts.too_close"),
        ])
      : t("progress", { logCount: logs.length, days });

  return (
    <Touchable onPress={() => router.push(`/experiments/${id}`)}>
      <Card className="gap-3">
        <View className="flex-row items-start gap-3">
          <View className="flex-1">
            <Text variant="section" numberOfLines={2}>
              {taskTitle}
            </Text>
            <Text variant="caption" color="muted">
              {caption}
            </Text>
          </View>
          {status === "running" && !todayLog ? (
            <Badge color="streak" icon="create" text={t("logDue")} />
          ) : (
            <ExperimentStatusBadge status={status} />
          )}
        </View>
        {status !== "done" && (
          <ProgressBar
            label={caption}
            color={status === "paused" ? "muted" : "accent"}
            fraction={logs.length / days}
          />
        )}
        <View className="gap-2">
          {VARIANTS.map((variant) => {
            const mean = calculateMeanScore(listScores(logs, variant));
            return (
              <View key={variant} className="flex-row items-center gap-2.5">
                <VariantMark variant={variant} />
                <Text weight="semibold" numberOfLines={1} className="flex-1">
                  {experiment[`variant${variant}`]}
                </Text>
                <VerdictBadge result={result} variant={variant} />
                {mean !== null && <Text variant="row">{t("mean", { mean })}</Text>}
              </View>
            );
          })}
        </View>
      </Card>
    </Touchable>
  );
}
