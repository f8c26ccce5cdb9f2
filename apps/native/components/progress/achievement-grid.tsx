import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { getMedalDesign, Medal } from "@/components/ui/medal";
import { ProgressBar } from "@/components/ui/progress";
import { SkeletonBlock } from "@/components/ui/skeleton-block";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { getAchievementFraction, type Achievement } from "@/domain/progress/achievements";

import { AchievementSheet } from "./achievement-sheet";

const GRID_CLASS_NAME = "flex-row flex-wrap gap-y-4 px-2";
const CELL_CLASS_NAME = "w-[33.3%] items-center gap-1.5 px-0.5";
const SKELETON_CELL_COUNT = 6;

export function AchievementGrid({ achievements }: { achievements: Achievement[] }): ReactNode {
  return (
    <Card className={GRID_CLASS_NAME}>
      {achievements.map((achievement) => (
        <AchievementCell key={achievement.code} achievement={achievement} />
      ))}
    </Card>
  );
}

export function AchievementGridSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card accessible aria-busy aria-label={t("loading")} className={GRID_CLASS_NAME}>
      {Array.from({ length: SKELETON_CELL_COUNT }, (_, index) => (
        <View key={index} className={CELL_CLASS_NAME}>
          <SkeletonBlock className="size-16 rounded-full" />
          <SkeletonBlock className="my-1 h-2.5 w-16 rounded-full" />
        </View>
      ))}
    </Card>
  );
}

function AchievementCell({ achievement }: { achievement: Achievement }): ReactNode {
  const { t } = useTranslation("progress", { keyPrefix: "achievements" });
  const openOverlay = useOpenOverlay();
  const { title, progress, target } = achievement;
  const isLocked = achievement.unlockedAt === null;
  return (
    <Touchable
      aria-label={t(isLocked ? "lockedLabel" : "unlockedLabel", { title, progress, target })}
      onPress={() => openOverlay(<AchievementSheet achievement={achievement} />)}
      className={CELL_CLASS_NAME}
    >
      <Medal {...getMedalDesign(achievement)} size={64} isLocked={isLocked} />
      <Text
        variant="caption"
        weight="bold"
        color={isLocked ? "muted" : "foreground"}
        maxFontSizeMultiplier={1.4}
        className="text-center"
      >
        {title}
      </Text>
      {isLocked && progress > 0 && (
        <View aria-hidden className="w-16">
          <ProgressBar label={title} fraction={getAchievementFraction(achievement)} />
        </View>
      )}
    </Touchable>
  );
}
