import type { ReactNode } from "react";
import { View } from "react-native";

import type { CompletionRate } from "@/domain/progress/completion-rate";
import { useRateFormatters } from "@/hooks/use-rate-formatters";

import { HeroCard } from "./hero-card";
import { ProgressRing } from "./progress";
import { Text } from "./text";

export function RecentRateHero({ rate, hint }: { rate: CompletionRate; hint: string }): ReactNode {
  const { recentPeriodLabel, formatRate, formatCounts } = useRateFormatters();
  return (
    <HeroCard accessible className="flex-row items-center gap-4">
      <ProgressRing size={88} fraction={(rate.percent ?? 0) / 100}>
        <Text variant="section" weight="extrabold" color="white" maxFontSizeMultiplier={1.1}>
          {formatRate(rate)}
        </Text>
      </ProgressRing>
      <View className="flex-1 gap-0.5">
        <Text variant="overline" color="white">
          {recentPeriodLabel}
        </Text>
        <Text variant="section" color="white">
          {formatCounts(rate)}
        </Text>
        <Text variant="caption" color="white">
          {hint}
        </Text>
      </View>
    </HeroCard>
  );
}
