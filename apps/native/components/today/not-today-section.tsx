import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RoutineMenu } from "@/components/routines/routine-menu";
import { Icon } from "@/components/ui/icon";
import { ListCard, ListRow } from "@/components/ui/list";
import { getRoutineIcon } from "@/components/ui/routine-icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { useFormatters } from "@/contexts/services-context";
import { findPauseOn } from "@/domain/habits/schedule";
import type { Routine } from "@/domain/rows";
import type { IsoDate } from "@/domain/time/dates";

type Props = { routines: Routine[]; today: IsoDate; isInitiallyExpanded: boolean };

/** The routines that are paused or not scheduled today. */
export function NotTodaySection({ routines, today, isInitiallyExpanded }: Props): ReactNode {
  const { t } = useTranslation("today");
  const { formatDate, formatWeekdayList } = useFormatters();
  const openOverlay = useOpenOverlay();
  const [userChoice, setUserChoice] = useState<boolean>();
  const isExpanded = userChoice ?? isInitiallyExpanded;

  function describeRoutine(routine: Routine): string {
    const pause = findPauseOn(routine, today);
    if (!pause) return formatWeekdayList(routine.weekdays);
    return pause.endDate
      ? t("routine.pausedUntil", { date: formatDate(pause.endDate, "dayAndMonth") })
      : t("routine.paused");
  }

  if (routines.length === 0) return null;
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setUserChoice(!isExpanded)}
        className="min-h-11 flex-row items-center justify-between px-1"
      >
        <Text variant="overline" color="muted">
          {t("notToday", { count: routines.length })}
        </Text>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} color="muted" size={18} />
      </Touchable>
      {isExpanded && (
        <ListCard>
          {routines.map((routine) => (
            <ListRow
              key={routine.id}
              {...getRoutineIcon(routine.kind)}
              title={routine.name}
              subtitle={describeRoutine(routine)}
              onPress={() => openOverlay(<RoutineMenu routine={routine} date={today} />)}
            />
          ))}
        </ListCard>
      )}
    </View>
  );
}
