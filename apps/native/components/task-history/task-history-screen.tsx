import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FirstSyncGate } from "@/components/sync/first-sync-gate";
import { MissingRowScreen } from "@/components/sync/missing-row-screen";
import { TaskEditor } from "@/components/tasks/task-editor";
import { Banner } from "@/components/ui/banner";
import { IconButton } from "@/components/ui/icon-button";
import { RecentRateHero } from "@/components/ui/recent-rate-hero";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { calculateCompletionRate, listRecentRoutineDays } from "@/domain/progress/completion-rate";
import { calculateTaskRun } from "@/domain/progress/task-runs";
import type { Task } from "@/domain/rows";
import { useHabitHistory } from "@/hooks/use-habit-history";

import { RunFigures } from "./run-figures";
import { TaskYearSection } from "./task-year-section";

export function TaskHistoryScreen(): ReactNode {
  const { t } = useTranslation(["calendar", "editors", "common"]);
  const { id } = useLocalSearchParams<{ id: string }>();
  const { syncEngine } = useAccount();
  const openOverlay = useOpenOverlay();
  const task = useAccountState((state) => Object.values(state.tasks).find((row) => row.id === id));
  const routine = useAccountState((state) => task && state.routines[task.routineId]);
  const isActive = task?.deletedAt === null && routine?.deletedAt === null;

  if (!task) {
    return (
      <MissingRowScreen
        screenTitle={t("task.title")}
        icon="checkbox"
        iconColor="muted"
        title={t("task.missingTitle")}
        message={t("task.missingMessage")}
        action={{ label: t("common:actions.goToToday"), onPress: () => router.dismissTo("/") }}
      />
    );
  }

  return (
    <Screen
      hasBackButton
      title={task.title}
      overline={routine?.name}
      actions={
        isActive && (
          <IconButton
            icon="pencil"
            label={t("editors:task.editTitle")}
            onPress={() => openOverlay(<TaskEditor task={task} />)}
          />
        )
      }
    >
      <FirstSyncGate>
        <ScrollBody onRefresh={syncEngine.syncNow}>
          {!isActive && <Banner icon="trash-outline" text={t("task.deleted")} />}
          <TaskStatistics task={task} />
        </ScrollBody>
      </FirstSyncGate>
    </Screen>
  );
}

function TaskStatistics({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation("calendar");
  const history = useHabitHistory();
  const checkpoint = useAccountState((state) => state.taskRunCheckpoint);
  const recentRate = calculateCompletionRate(listRecentRoutineDays(history), [task]);
  return (
    <>
      <RecentRateHero rate={recentRate} hint={t("task.rateHint")} />
      <RunFigures run={calculateTaskRun(history, task.id, checkpoint)} />
      <TaskYearSection task={task} />
    </>
  );
}
