import { FlashList } from "@shopify/flash-list";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FirstSyncGate } from "@/components/sync/first-sync-gate";
import { ColumnChart, type ChartColumn } from "@/components/ui/column-chart";
import { HeroFigure } from "@/components/ui/figures";
import { HeroCard } from "@/components/ui/hero-card";
import { Screen } from "@/components/ui/screen";
import { GUTTER, ScrollBody, useBottomInset } from "@/components/ui/scroll-body";
import { EmptyView } from "@/components/ui/state-views";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { useFormatters } from "@/contexts/services-context";
import { getFocusMinutesOn, listFocusDays, type FocusDay } from "@/domain/focus/focus-sessions";
import { addDays, listDates } from "@/domain/time/dates";
import { useDurationFormatters } from "@/hooks/use-duration-formatters";

import { FocusDaySection } from "./focus-day-section";

const PAGE_DAY_COUNT = 30;

export function FocusHistoryScreen(): ReactNode {
  const { t } = useTranslation("focus");
  return (
    <Screen hasBackButton title={t("history.title")} overline={t("title")}>
      <FirstSyncGate>
        <FocusDayList />
      </FirstSyncGate>
    </Screen>
  );
}

function FocusDayList(): ReactNode {
  const { t } = useTranslation("focus", { keyPrefix: "history" });
  const { syncEngine } = useAccount();
  const refresh = useMutation({ mutationFn: syncEngine.syncNow });
  const bottomInset = useBottomInset();
  const [dayCount, setDayCount] = useState(PAGE_DAY_COUNT);
  const sessions = useAccountState((state) => state.focusSessions);
  const timezone = useAccountState((state) => state.profile.timezone);
  const days = listFocusDays(sessions, timezone, dayCount);

  if (days.length === 0) {
    return (
      <ScrollBody onRefresh={syncEngine.syncNow}>
        <EmptyView
          isCentered
          icon="timer"
          sideIcons={["bonfire", "rainy"]}
          title={t("emptyTitle")}
          message={t("emptyMessage")}
          action={{ label: t("emptyAction"), onPress: () => router.dismissTo("/focus") }}
        />
      </ScrollBody>
    );
  }
  return (
    <FlashList
      data={days}
      keyExtractor={(day) => day.date}
      renderItem={({ item }) => <FocusDaySection day={item} />}
      ListHeaderComponent={<WeekHero days={days} />}
      refreshing={refresh.isPending}
      onRefresh={refresh.mutate}
      onEndReached={() => setDayCount(days.length + PAGE_DAY_COUNT)}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: GUTTER + bottomInset }}
    />
  );
}

function WeekHero({ days }: { days: readonly FocusDay[] }): ReactNode {
  const { t } = useTranslation("focus");
  const { formatDate } = useFormatters();
  const { formatMinutes } = useDurationFormatters();
  const today = useAccountState((state) => state.today);
  const totals = listDates(addDays(today, -6), today).map((date) => ({
    date,
    minuteCount: getFocusMinutesOn(days, date),
  }));
  const totalMinuteCount = totals.reduce((sum, total) => sum + total.minuteCount, 0);
  const maxMinuteCount = Math.max(1, ...totals.map((total) => total.minuteCount));
  const columns = totals.map(({ date, minuteCount }): ChartColumn => ({
    key: date,
    accessibilityLabel: `${formatDate(date, "weekday")}: ${formatMinutes(minuteCount)}`,
    fraction: minuteCount / maxMinuteCount,
    color: "white",
    opacity: date === today ? 1 : 0.55,
    axisText: formatDate(date, "narrowWeekday"),
  }));
  return (
    <HeroCard className="gap-4 pb-3.5">
      <HeroFigure isLarge value={formatMinutes(totalMinuteCount)} label={t("history.lastWeek")} />
      <ColumnChart columns={columns} barHeight={84} textColor="white" />
    </HeroCard>
  );
}
