import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { DayTiles } from "@/components/ui/day-tiles";
import { FigureCard } from "@/components/ui/figures";
import { ProgressBar } from "@/components/ui/progress";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import type { RoutineDay } from "@/domain/habits/routine-days";
import { getNextStreakMilestone } from "@/domain/progress/milestones";
import type { Routine } from "@/domain/rows";

export type RoutineStreak = { routine: Routine; current: number; best: number; days: RoutineDay[] };

export function StreakSheet({ routine, current, best, days }: RoutineStreak): ReactNode {
  const { t } = useTranslation(["progress", "common"]);
  const milestone = getNextStreakMilestone(current);
  const milestoneText = t("streaks.nextMilestone", { count: milestone - current, milestone });
  return (
    <Sheet title={routine.name}>
      <View className="flex-row gap-3.5">
        <FigureCard
          icon="flame"
          iconColor="streak"
          label={t("streaks.currentTitle")}
          value={t("common:duration.day", { count: current })}
          className="flex-1"
        />
        <FigureCard
          icon="trophy"
          label={t("streaks.bestTitle")}
          value={t("common:duration.day", { count: best })}
          className="flex-1"
        />
      </View>
      <Card className="gap-4">
        <DayTiles days={days} color={routine.kind} />
        <View className="gap-2">
          <Text weight="bold">{milestoneText}</Text>
          <ProgressBar color={routine.kind} label={milestoneText} fraction={current / milestone} />
        </View>
      </Card>
      <Text variant="caption" color="muted" className="px-1">
        {t("streaks.explanation")}
      </Text>
    </Sheet>
  );
}
