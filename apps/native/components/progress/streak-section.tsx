import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RoutineEditor } from "@/components/routines/routine-editor";
import { StreakBadge } from "@/components/ui/badge";
import { IconTile } from "@/components/ui/icon";
import { joinDetails } from "@/components/ui/join-details";
import { ListCard, ListRow } from "@/components/ui/list";
import { getRoutineIcon } from "@/components/ui/routine-icon";
import { TitledSection } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useAccountState } from "@/contexts/account-context";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { listActiveRoutines } from "@/domain/habits/habits";
import { listLastSevenDays } from "@/domain/progress/milestones";
import { useHabitHistory } from "@/hooks/use-habit-history";

import { DayBarLegend, DayBars, listLegendOutcomes } from "./day-bars";
import { StreakSheet, type RoutineStreak } from "./streak-sheet";

export function StreakSection(): ReactNode {
  const { t } = useTranslation("progress", { keyPrefix: "streaks" });
  const openOverlay = useOpenOverlay();
  const history = useHabitHistory();
  const streaks = useAccountState((state) => state.streaks);
  const rows = listActiveRoutines(history.routines).map((routine) => ({
    routine,
    current: streaks[routine.id]?.current ?? 0,
    best: streaks[routine.id]?.best ?? 0,
    days: listLastSevenDays(history, routine, history.today),
  }));
  const legendOutcomes = listLegendOutcomes(rows.flatMap((row) => row.days));

  return (
    <TitledSection title={t("title")}>
      <ListCard>
        {rows.map((row) => (
          <StreakRow key={row.routine.id} {...row} />
        ))}
        {legendOutcomes.length > 0 && <DayBarLegend outcomes={legendOutcomes} />}
        {rows.length === 0 && (
          <ListRow
            icon="flame"
            iconColor="streak"
            title={t("emptyTitle")}
            subtitle={t("emptyMessage")}
            onPress={() => openOverlay(<RoutineEditor />)}
          />
        )}
      </ListCard>
    </TitledSection>
  );
}

function StreakRow(props: RoutineStreak): ReactNode {
  const { t } = useTranslation("progress", { keyPrefix: "streaks" });
  const openOverlay = useOpenOverlay();
  const { routine, current, best, days } = props;
  const { icon, iconColor } = getRoutineIcon(routine.kind);
  const isPaused = days.at(-1)?.outcome === "paused";
  return (
    <Touchable
      aria-label={t("rowLabel", { name: routine.name, current, best })}
      onPress={() => openOverlay(<StreakSheet {...props} />)}
      className="min-h-16 flex-row items-center py-2.5"
    >
      <IconTile name={icon} color={iconColor} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1 pr-1 pl-3">
        <View className="grow basis-24">
          <Text variant="row" numberOfLines={2}>
            {routine.name}
          </Text>
          <Text variant="caption" color="muted">
            {joinDetails([t("best", { count: best }), isPaused && t("paused")])}
          </Text>
        </View>
        <DayBars days={days} color={iconColor} />
      </View>
      <View className="min-w-[62px] items-end">
        <StreakBadge count={current} />
      </View>
    </Touchable>
  );
}
