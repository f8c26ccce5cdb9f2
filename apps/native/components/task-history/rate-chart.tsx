import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { CompletionRate } from "@/domain/completion-rate";
import type { ColorName } from "@/theme/palette";

import { useRateText } from "./use-rate-text";

type Bar = { label: string; shortLabel: string; rate: CompletionRate };

export function RateChart({ bars }: { bars: Bar[] }): ReactNode {
  const { t } = useTranslation("calendar");
  const { formatPercent } = useRateText();
  return (
    <Card className="flex-row px-3">
      {bars.map(({ label, shortLabel, rate }) => (
        <View
          key={label}
          accessible
          role="img"
          aria-label={t("rate.bar", {
            label,
            value: rate.percent === null ? t("outcomes.notDue") : formatPercent(rate),
          })}
          className="flex-1 items-center gap-1.5"
        >
          <ChartLabel color="foreground">{formatPercent(rate)}</ChartLabel>
          <View className="h-24 w-6 justify-end overflow-hidden rounded-[9px] bg-default">
            <View className="rounded-[9px] bg-accent" style={{ height: `${rate.percent ?? 0}%` }} />
          </View>
          <ChartLabel color="muted">{shortLabel}</ChartLabel>
        </View>
      ))}
    </Card>
  );
}

export function ChartLabel({ color, children }: { color: ColorName; children: string }): ReactNode {
  return (
    <Text
      weight="bold"
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={1.15}
      className="text-[11px] leading-[14px]"
    >
      {children}
    </Text>
  );
}
