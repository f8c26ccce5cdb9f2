import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FirstSyncGate } from "@/components/sync/first-sync-gate";
import { SyncBanner } from "@/components/sync/sync-banner";
import { Button } from "@/components/ui/button";
import { ListCard } from "@/components/ui/list";
import { RecentRateHero } from "@/components/ui/recent-rate-hero";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { TitledSection } from "@/components/ui/section";
import { EmptyView } from "@/components/ui/state-views";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { calculateCompletionRate, listRecentRoutineDays } from "@/domain/progress/completion-rate";
import { listGoals, listGoalTasks } from "@/domain/progress/goals";
import type { Goal } from "@/domain/rows";
import { useHabitHistory } from "@/hooks/use-habit-history";

import { ArchivedGoalRow } from "./archived-goal-row";
import { GoalCard } from "./goal-card";
import { GoalEditor } from "./goal-editor";

export function GoalListScreen(): ReactNode {
  const { t } = useTranslation("goals");
  const { syncEngine } = useAccount();
  const openOverlay = useOpenOverlay();
  const goals = useAccountState((state) => listGoals(state.goals));
  const activeGoals = goals.filter((goal) => !goal.archived);
  const archivedGoals = goals.filter((goal) => goal.archived);
  const hasActiveGoals = activeGoals.length > 0;

  function openEditor(): void {
    openOverlay(<GoalEditor onCreated={(goalId) => router.push(`/goals/${goalId}`)} />);
  }

  return (
    <Screen
      title={t("title")}
      overline={hasActiveGoals ? t("activeCount", { count: activeGoals.length }) : t("overline")}
    >
      <FirstSyncGate>
        <ScrollBody
          onRefresh={syncEngine.syncNow}
          footer={<Button icon="add" label={t("newGoal")} onPress={openEditor} />}
        >
          <SyncBanner />
          {hasActiveGoals ? (
            <ActiveGoals goals={activeGoals} />
          ) : (
            <EmptyView
              isCentered
              icon="flag"
              iconColor="success"
              sideIcons={["trophy", "footsteps"]}
              title={t(archivedGoals.length > 0 ? "empty.allArchivedTitle" : "empty.title")}
              message={t("empty.message")}
            />
          )}
          {archivedGoals.length > 0 && <ArchivedGoals goals={archivedGoals} />}
        </ScrollBody>
      </FirstSyncGate>
    </Screen>
  );
}

function ActiveGoals({ goals }: { goals: Goal[] }): ReactNode {
  const { t } = useTranslation("goals");
  const history = useHabitHistory();
  const recentDays = listRecentRoutineDays(history);
  const entries = goals.map((goal) => ({ goal, tasks: listGoalTasks(history, goal.id) }));
  const linkedTasks = entries.flatMap((entry) => entry.tasks);
  return (
    <>
      <RecentRateHero
        rate={calculateCompletionRate(recentDays, linkedTasks)}
        hint={t("overallHint")}
      />
      {entries.map(({ goal, tasks }) => (
        <GoalCard key={goal.id} goal={goal} tasks={tasks} recentDays={recentDays} />
      ))}
    </>
  );
}

function ArchivedGoals({ goals }: { goals: Goal[] }): ReactNode {
  const { t } = useTranslation("goals");
  const history = useHabitHistory();
  return (
    <TitledSection title={t("archivedSection", { count: goals.length })}>
      <ListCard>
        {goals.map((goal) => (
          <ArchivedGoalRow
            key={goal.id}
            goal={goal}
            taskCount={listGoalTasks(history, goal.id).length}
          />
        ))}
      </ListCard>
    </TitledSection>
  );
}
