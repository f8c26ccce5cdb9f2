import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { RoutineEditor } from "@/components/routines/routine-editor";
import { FirstSyncGate } from "@/components/sync/first-sync-gate";
import { SyncBanner } from "@/components/sync/sync-banner";
import { Button } from "@/components/ui/button";
import { NoticeCard } from "@/components/ui/notice-card";
import { PagerButtons } from "@/components/ui/pager-buttons";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { Text } from "@/components/ui/text";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { useFormatters } from "@/contexts/services-context";
import { getCalendarMonth, getFirstMonth } from "@/domain/progress/calendar";
import { addMonths, getMonth, getMonthEnd, getYear } from "@/domain/time/months";
import { useHabitHistory } from "@/hooks/use-habit-history";

import { DayDetails } from "./day-details";
import { MonthGrid } from "./month-grid";
import { MonthSkeleton } from "./month-skeleton";
import { useSelectedDate } from "./use-selected-date";

// Below this window width, the longest month name does not fit between the header's buttons.
const MIN_FULL_TITLE_WIDTH = 360;

export function MonthScreen(): ReactNode {
  const { t } = useTranslation("calendar");
  const { formatDate } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const { syncEngine } = useAccount();
  const hasSynced = useAccountState((state) => state.hasSynced);
  const history = useHabitHistory();
  const { today } = history;
  const [selectedDate, selectDate] = useSelectedDate(today);
  const month = getMonth(selectedDate);
  const isCurrentMonth = month === getMonth(today);
  const { days, rate } = getCalendarMonth(history, month);
  const selectedDay = days.find((day) => day.date === selectedDate);
  const hasRoutines = Object.keys(history.routines).length > 0;
  const isNarrow = width / fontScale < MIN_FULL_TITLE_WIDTH;

  function getOverline(): string {
    const { percent } = rate;
    if (!hasSynced || percent === null) return getYear(selectedDate);
    if (isCurrentMonth) return t("currentMonthRate", { percent });
    return t("pastMonthRate", { percent, month: formatDate(selectedDate, "shortMonthAndYear") });
  }

  const pagingButtons = (
    <PagerButtons
      previous={{
        label: t("previousMonth"),
        isDisabled: month <= getFirstMonth(history),
        onPress: () => selectDate(getMonthEnd(addMonths(month, -1))),
      }}
      next={{
        label: t("nextMonth"),
        isDisabled: isCurrentMonth,
        onPress: () => selectDate(getMonthEnd(addMonths(month, 1))),
      }}
    />
  );

  return (
    <Screen
      title={formatDate(selectedDate, isNarrow ? "shortMonth" : "month")}
      overline={getOverline()}
      actions={hasSynced && pagingButtons}
    >
      <FirstSyncGate skeleton={<MonthSkeleton />}>
        <ScrollBody hasFloatingButton={!isCurrentMonth} onRefresh={syncEngine.syncNow}>
          <SyncBanner />
          <MonthGrid days={days} today={today} selectedDate={selectedDate} onSelect={selectDate} />
          {!hasRoutines && <NoRoutinesNotice />}
          {hasRoutines && selectedDay && <DayDetails day={selectedDay} />}
        </ScrollBody>
        {!isCurrentMonth && (
          <Button
            size="small"
            icon="today-outline"
            label={t("backToToday")}
            onPress={() => selectDate(today)}
            className="absolute bottom-4 self-center rounded-full shadow-lg"
          />
        )}
      </FirstSyncGate>
    </Screen>
  );
}

function NoRoutinesNotice(): ReactNode {
  const { t } = useTranslation(["calendar", "editors"]);
  const openOverlay = useOpenOverlay();
  return (
    <NoticeCard icon="sparkles" title={t("empty.title")}>
      <Text>{t("empty.message")}</Text>
      <Button
        icon="add"
        label={t("editors:routine.newTitle")}
        onPress={() => openOverlay(<RoutineEditor />)}
        className="mt-1"
      />
    </NoticeCard>
  );
}
