import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { getNextStreakMilestone } from "@/domain/milestones";
import type { RoutineDay } from "@/domain/routine-days";
import type { Routine } from "@/domain/rows";
import type { ColorName } from "@/theme/palette";

import { DayTiles } from "./day-tiles";

export type RoutineStreak = { routine: Routine; current: number; best: number; days: RoutineDay[] };

export function StreakSheet({ routine, current, best, days }: RoutineStreak): ReactNode {
  const { t } = useTranslation("progress", { keyPrefix: "streaks" });
  const milestone = getNextStreakMilestone(current);
  const milestoneText = t("nextMilestone", { count: milestone - current, milestone });
  return (
    <Sheet title={routine.name}>
      <View className="flex-row gap-3.5">
        <StreakFigure icon="flame" color="streak" label={t("currentTitle")} dayCount={current} />
        <StreakFigure icon="trophy" color="accent" label={t("bestTitle")} dayCount={best} />
      </View>
      <Card className="gap-4">
        <DayTiles days={days} color={routine.kind} />
        <View className="gap-2">
          <Text weight="bold">{milestoneText}</Text>
          <ProgressBar color={routine.kind} label={milestoneText} fraction={current / milestone} />
        </View>
      </Card>
      <Text variant="caption" color="muted" className="px-1">
        {t("explanation")}
      </Text>
    </Sheet>
  );
}

type FigureProps = { icon: IconName; color: ColorName; label: string; dayCount: number };

function StreakFigure({ icon, color, label, dayCount }: FigureProps): ReactNode {
  const { t } = useTranslation("progress", { keyPrefix: "streaks" });
  return (
    <Card accessible className="flex-1">
      <Icon name={icon} color={color} size={24} />
      <Text variant="section" weight="extrabold" className="pt-2">
        {t("days", { count: dayCount })}
      </Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Card>
  );
}
