import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { HeroCard } from "@/components/ui/hero-card";
import { Medal } from "@/components/ui/medal";
import { ProgressBar } from "@/components/ui/progress";
import { Text } from "@/components/ui/text";
import { calculateLevelProgress } from "@/domain/progress/xp";

export function LevelHero({ totalXp }: { totalXp: number }): ReactNode {
  const { t } = useTranslation(["progress", "common"]);
  const { level, earnedXp, requiredXp } = calculateLevelProgress(totalXp);
  const nextLevelText = t("nextLevel", { xp: requiredXp - earnedXp, level: level + 1 });
  return (
    <HeroCard className="flex-row items-center gap-4">
      <Medal gradient="ember" emblem={level} size={84} />
      <View className="flex-1 gap-2.5">
        <View>
          <Text role="heading" variant="section" color="white">
            {t("common:level", { level })}
          </Text>
          <Text variant="caption" weight="bold" color="white">
            {nextLevelText}
          </Text>
        </View>
        <ProgressBar color="white" label={nextLevelText} fraction={earnedXp / requiredXp} />
      </View>
    </HeroCard>
  );
}
