import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { FirstSyncGate } from "@/components/sync/first-sync-gate";
import { SyncBanner } from "@/components/sync/sync-banner";
import { TaskEditor } from "@/components/tasks/task-editor";
import { StreakBadge } from "@/components/ui/badge";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { Touchable } from "@/components/ui/touchable";
import { useAccountState } from "@/contexts/account-context";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { useFormatters } from "@/contexts/services-context";
import { listUndeleted } from "@/domain/rows";
import { getHighestStreak } from "@/stores/account-state";

import { FirstRoutinePrompt } from "./first-routine-prompt";
import { RoutineList } from "./routine-list";

const MIN_LONG_DATE_WIDTH = 375;

export function TodayScreen(): ReactNode {
  const { t } = useTranslation("today");
  const { formatDate } = useFormatters();
  const { width } = useWindowDimensions();
  const openOverlay = useOpenOverlay();
  const today = useAccountState((state) => state.today);
  const hasSynced = useAccountState((state) => state.hasSynced);
  const hasRoutines = useAccountState((state) => listUndeleted(state.routines).length > 0);

  return (
    <Screen
      title={t("title")}
      overline={formatDate(today, width < MIN_LONG_DATE_WIDTH ? "dayAndMonth" : "weekdayAndDate")}
      actions={hasSynced && hasRoutines && <HighestStreak />}
    >
      <FirstSyncGate>
        <SyncBanner className="mx-5 mb-3" />
        {hasRoutines ? <RoutineList key={today} today={today} /> : <FirstRoutinePrompt />}
        <IconButton
          variant="floating"
          icon="add"
          label={t("addTask")}
          onPress={() => openOverlay(<TaskEditor />)}
        />
      </FirstSyncGate>
    </Screen>
  );
}

function HighestStreak(): ReactNode {
  const count = useAccountState(getHighestStreak);
  return (
    <Touchable role="link" onPress={() => router.navigate("/progress")}>
      <StreakBadge isLarge count={count} />
    </Touchable>
  );
}
