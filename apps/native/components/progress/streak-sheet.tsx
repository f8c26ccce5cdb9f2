import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { openCalendarDate } from "@/components/calendar/use-selected-date";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DayTiles } from "@/components/ui/day-tiles";
import { FigureCard } from "@/components/ui/figures";
import { ProgressBar } from "@/components/ui/progress";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useAccountState } from "@/contexts/account-context";
import { useCurrentOverlay } from "@/contexts/overlay-context";
import { useFormatters } from "@/contexts/services-context";
import type { RoutineDay } from "@/domain/habits/routine-days";
import { getNextStreakMilestone } from "@/domain/progress/milestones";
import type { Routine } from "@/domain/rows";
import type { IsoDate } from "@/domain/time/dates";

export type RoutineStreak = { routine: Routine; current: number; best: number; days: RoutineDay[] };

export function StreakSheet({ routine, current, best, days }: RoutineStreak): ReactNode {
  const { t } = useTranslation("progress");
  const unit = routine.kind === "weekly" ? "times" : "days";
  const lastMissedDay = days.filter((day) => day.outcome === "missed").at(-1);
  const milestone = getNextStreakMilestone(current);
  const milestoneText = t(`streaks.nextMilestone.${unit}`, {
    count: milestone - current,
    milestone,
  });
  return (
    <Sheet title={routine.name}>
      <View className="flex-row gap-3.5">
        <FigureCard
          icon="flame"
          iconColor="streak"
          label={t("streaks.currentTitle")}
          value={t(`streaks.length.${unit}`, { count: current })}
          className="flex-1"
        />
        <FigureCard
          icon="trophy"
          label={t("streaks.bestTitle")}
          value={t(`streaks.length.${unit}`, { count: best })}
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
      {lastMissedDay && <RepairDayButton date={lastMissedDay.date} />}
    </Sheet>
  );
}

function RepairDayButton({ date }: { date: IsoDate }): ReactNode {
  const { t } = useTranslation("progress");
  const { formatDate } = useFormatters();
  const { closeOverlay } = useCurrentOverlay();
  const today = useAccountState((state) => state.today);

  function handlePress(): void {
    closeOverlay();
    openCalendarDate(date, today);
  }

  return (
    <Button
      icon="calendar-outline"
      label={t("streaks.repairDay", { weekday: formatDate(date, "weekday") })}
      onPress={handlePress}
    />
  );
}
