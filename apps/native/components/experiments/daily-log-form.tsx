import { clsx } from "clsx";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useProGate } from "@/components/paywall/use-pro-gate";
import { Badge } from "@/components/ui/badge";
import { OptionCard } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { useServices } from "@/contexts/services-context";
import {
  MAX_SCORE,
  SCORES,
  VARIANTS,
  type DailyScore,
  type Experiment,
  type Variant,
} from "@/domain/experiments";
import { logExperimentDay } from "@/stores/experiment-writes";

import { useExperimentProgress } from "./use-experiment-progress";
import { VariantMark } from "./variant-mark";

type Props = { experiment: Experiment; onLogged?: () => void };

/** Logs today as soon as a score is chosen. The suggested variant is preselected. */
export function DailyLogForm({ experiment, onLogged }: Props): ReactNode {
  const { t } = useTranslation("experiments");
  const { store } = useAccount();
  const { device } = useServices();
  const { requirePro } = useProGate();
  const date = useAccountState((state) => state.today);
  const { todayLog, suggestedVariant } = useExperimentProgress(experiment);
  const [choice, setChoice] = useState<Omit<DailyScore, "score"> | null>(null);
  const selectedVariant =
    todayLog?.variant ?? (choice?.date === date ? choice.variant : suggestedVariant);

  function saveLog(variant: Variant, score: number): void {
    requirePro("experiments", () => {
      logExperimentDay(store, experiment.id, { date, variant, score });
      device.playHaptic("success");
      onLogged?.();
    });
  }

  function selectVariant(variant: Variant): void {
    if (todayLog) saveLog(variant, todayLog.score);
    else setChoice({ date, variant });
  }

  return (
    <View className="gap-2.5 pt-1">
      <View role="radiogroup" aria-label={t("log.variantGroup")} className="gap-2">
        {VARIANTS.map((variant) => {
          const description = experiment[`variant${variant}`];
          const isSuggested = variant === suggestedVariant;
          const isSelected = variant === selectedVariant;
          return (
            <OptionCard
              key={variant}
              label={t(isSuggested ? "log.suggestedOption" : "log.option", {
                variant,
                description,
              })}
              isSelected={isSelected}
              onSelect={() => selectVariant(variant)}
              className={clsx("flex-row items-center gap-2.5", isSelected ? "p-[7px]" : "p-2")}
            >
              <VariantMark variant={variant} />
              <Text weight="semibold" numberOfLines={isSelected ? undefined : 2} className="flex-1">
                {description}
              </Text>
              {isSuggested && <Badge text={t("log.suggested")} />}
            </OptionCard>
          );
        })}
      </View>
      <ScorePicker value={todayLog?.score} onChange={(score) => saveLog(selectedVariant, score)} />
    </View>
  );
}

type ScorePickerProps = { value: number | undefined; onChange: (score: number) => void };

function ScorePicker({ value, onChange }: ScorePickerProps): ReactNode {
  const { t } = useTranslation("experiments", { keyPrefix: "log" });
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text weight="bold">{t("question")}</Text>
        <Text aria-live="polite" variant="caption" color="muted">
          {t(value === undefined ? "scale" : "saved")}
        </Text>
      </View>
      <View role="radiogroup" aria-label={t("question")} className="flex-row gap-[5px]">
        {SCORES.map((score) => (
          <Touchable
            key={score}
            role="radio"
            aria-label={t("score", { score, max: MAX_SCORE })}
            aria-checked={score === value}
            onPress={() => onChange(score)}
            className={clsx(
              "min-h-11 flex-1 items-center justify-center rounded-2xl border",
              score === value ? "border-accent bg-accent" : "border-border bg-surface",
            )}
          >
            <Text variant="row" color={score === value ? "onAccent" : "foreground"}>
              {score}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
