import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { calculateMeanScore, listScores, VARIANTS, type Experiment } from "@/domain/experiments";

import { VerdictBadge } from "./experiment-badges";
import { useExperimentProgress } from "./use-experiment-progress";
import { VariantMark } from "./variant-mark";

const MAX_COLUMN_TEXT_LENGTH = 50;

export function VariantComparison({ experiment }: { experiment: Experiment }): ReactNode {
  const { t } = useTranslation(["experiments", "common"]);
  const { logs, result } = useExperimentProgress(experiment);
  const isStacked = VARIANTS.some(
    (variant) => experiment[`variant${variant}`].length > MAX_COLUMN_TEXT_LENGTH,
  );
  return (
    <View className={clsx("gap-2", !isStacked && "flex-row")}>
      {VARIANTS.map((variant) => {
        const scores = listScores(logs, variant);
        const mean = calculateMeanScore(scores);
        const isWinner = result?.verdict === "winner" && result.leadingVariant === variant;
        return (
          <View key={variant} className={clsx(!isStacked && "flex-1")}>
            <Card accessible tone={isWinner ? "selected" : "plain"} className="grow pr-3">
              <View className="flex-row flex-wrap items-center justify-between">
                <VariantMark variant={variant} />
                <VerdictBadge result={result} variant={variant} />
              </View>
              <Text
                variant="display"
                color={mean === null ? "muted" : "foreground"}
                className="pt-1"
              >
                {mean === null ? t("noMean") : t("mean", { mean })}
              </Text>
              <Text weight="bold">{experiment[`variant${variant}`]}</Text>
              <Text variant="caption" color="muted">
                {t("common:duration.day", { count: scores.length })}
              </Text>
            </Card>
          </View>
        );
      })}
    </View>
  );
}
