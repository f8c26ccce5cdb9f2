import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { joinDetails } from "@/components/ui/join-details";
import { PagerButtons } from "@/components/ui/pager-buttons";
import { RateChart } from "@/components/ui/rate-chart";
import { TitledSection } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/contexts/services-context";
import { getTaskYear } from "@/domain/progress/task-history";
import type { Task } from "@/domain/rows";
import { addMonths, getMonth, MONTHS_PER_YEAR } from "@/domain/time/months";
import { useDayFormatters } from "@/hooks/use-day-formatters";
import { useHabitHistory } from "@/hooks/use-habit-history";
import { useRateFormatters } from "@/hooks/use-rate-formatters";

import { NoteList } from "./note-list";
import { YearGrid } from "./year-grid";

/** Shows twelve months at a time, so that earlier months stay unread until the user pages back. */
export function TaskYearSection({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation("calendar", { keyPrefix: "task" });
  const { formatDate, formatWeekday } = useFormatters();
  const { formatRate, formatCounts } = useRateFormatters();
  const { formatDayRange } = useDayFormatters();
  const history = useHabitHistory();
  const [yearOffset, setYearOffset] = useState(0);
  const lastMonth = addMonths(getMonth(history.today), yearOffset * MONTHS_PER_YEAR);
  const year = getTaskYear(history, task, lastMonth);
  const hasEarlierYear = task.startDate < year.startDate;
  const hasLaterYear = yearOffset < 0;

  function getTitle(): string {
    const month = formatDate(year.startDate, "shortMonthAndYear");
    if (hasLaterYear) return formatDayRange(month, formatDate(year.endDate, "shortMonthAndYear"));
    return hasEarlierYear ? t("currentYear") : t("sinceStart", { month });
  }

  return (
    <>
      <View className="flex-row items-center gap-2 pt-1 pl-1">
        <View className="flex-1">
          <Text role="heading" variant="section">
            {getTitle()}
          </Text>
          <Text variant="caption" color="muted">
            {joinDetails([
              year.rate.percent !== null && formatRate(year.rate),
              formatCounts(year.rate),
            ])}
          </Text>
        </View>
        {(hasEarlierYear || hasLaterYear) && (
          <PagerButtons
            previous={{
              label: t("previousYear"),
              isDisabled: !hasEarlierYear,
              onPress: () => setYearOffset(yearOffset - 1),
            }}
            next={{
              label: t("nextYear"),
              isDisabled: !hasLaterYear,
              onPress: () => setYearOffset(yearOffset + 1),
            }}
          />
        )}
      </View>
      <YearGrid year={year} />
      {year.rate.dueCount > 0 && (
        <TitledSection title={t("weekdays")}>
          <RateChart
            bars={year.weekdayRates.map(({ weekday, rate }) => ({
              label: formatWeekday(weekday, "weekday"),
              shortLabel: formatWeekday(weekday, "shortWeekday"),
              rate,
            }))}
          />
        </TitledSection>
      )}
      <TitledSection title={t("notes")}>
        <NoteList key={lastMonth} task={task} days={year.days} />
      </TitledSection>
    </>
  );
}
