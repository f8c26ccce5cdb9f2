import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FirstSyncGate } from "@/components/sync/first-sync-gate";
import { TaskEditor } from "@/components/tasks/task-editor";
import { StreakBadge } from "@/components/ui/badge";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { useAccountState } from "@/contexts/account-context";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { useFormatters } from "@/contexts/services-context";
import { listUndeleted } from "@/domain/rows";
import { getHighestStreak } from "@/stores/account-state";

import { FirstRoutinePrompt } from "./first-routine-prompt";
import { RoutineList } from "./routine-list";

export function TodayScreen(): ReactNode {
  const { t } = useTranslation("today");
  const { formatDate } = useFormatters();
  const openOverlay = useOpenOverlay();
  const today = useAccountState((state) => state.today);
  const hasSynced = useAccountState((state) => state.hasSynced);
  const hasRoutines = useAccountState((state) => listUndeleted(state.routines).length > 0);

  return (
    <Screen
      title={t("title")}
      overline={formatDate(today, "weekdayAndDate")}
      actions={hasSynced && hasRoutines && <HighestStreak />}
    >
      <FirstSyncGate>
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
  return <StreakBadge isLarge count={useAccountState(getHighestStreak)} />;
}
