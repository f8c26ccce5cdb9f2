import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { joinDetails } from "@/components/ui/join-details";
import { ListCard, ListRow } from "@/components/ui/list";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/contexts/services-context";
import { sumXp } from "@/domain/habits/completions";
import { listSkippableTasks } from "@/domain/habits/day-plan";
import {
  EDITABLE_DATE_COUNT,
  isEditableDate,
  listDayEntries,
  type CalendarDay,
} from "@/domain/progress/calendar";
import { addDays } from "@/domain/time/dates";
import { getDayOfMonth } from "@/domain/time/months";
import { useDayFormatters } from "@/hooks/use-day-formatters";
import { useHabitHistory } from "@/hooks/use-habit-history";
import { useSkipDay } from "@/hooks/use-skip-day";

import { DayEntryRow } from "./day-entry-row";

export function DayDetails({ day }: { day: CalendarDay }): ReactNode {
  const { t } = useTranslation("calendar");
  const history = useHabitHistory();
  const skipDay = useSkipDay();
  const { today } = history;
  const { date } = day;
  const entries = listDayEntries(history, date);
  const xp = sumXp(entries.flatMap((entry) => entry.completion ?? []));
  const isEditable = isEditableDate(date, today);
  const hasMiss = entries.some((entry) => entry.outcome === "missed");

  return (
    <>
      <DayHeading day={day} xp={xp} />
      <ListCard>
        {entries.map((entry) => (
          <DayEntryRow key={entry.task.id} entry={entry} date={date} today={today} />
        ))}
        {entries.length === 0 && (
          <ListRow
            icon="cafe"
            iconColor="muted"
            title={t("outcomes.notDue")}
            subtitle={t("day.nothingDueHint")}
          />
        )}
      </ListCard>
      {isEditable && listSkippableTasks(history, date).length > 0 && (
        <Button
          variant="secondary"
          icon="play-skip-forward"
          label={t(day.doneCount > 0 ? "day.skipRemaining" : "day.skip")}
          onPress={() => skipDay(date)}
        />
      )}
      {isEditable && hasMiss && date < addDays(today, -1) && (
        <Text variant="caption" color="muted" className="px-4 text-center">
          {t("day.lateHint")}
        </Text>
      )}
      {!isEditable && entries.length > 0 && (
        <Banner
          icon="lock-closed-outline"
          text={t("day.lockedHint", { count: EDITABLE_DATE_COUNT })}
        />
      )}
    </>
  );
}

function DayHeading({ day, xp }: { day: CalendarDay; xp: number }): ReactNode {
  const { t } = useTranslation(["calendar", "common"]);
  const { formatDate } = useFormatters();
  const { findDayName } = useDayFormatters();
  const { date, doneCount, dueCount } = day;
  const summary = joinDetails([
    dueCount > 0 && t("day.progress", { doneCount, dueCount }),
    xp > 0 && t("common:xp", { xp }),
  ]);

  const title =
    findDayName(date) ??
    t("day.title", { weekday: formatDate(date, "weekday"), dayOfMonth: getDayOfMonth(date) });

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 px-1 pt-1">
      <Text role="heading" variant="section">
        {title}
      </Text>
      {summary !== "" && (
        <Badge text={summary} color={day.outcome === "complete" ? "success" : "accent"} />
      )}
    </View>
  );
}
