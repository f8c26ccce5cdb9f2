import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FirstSyncGate } from "@/components/sync/first-sync-gate";
import { MissingRowScreen } from "@/components/sync/missing-row-screen";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { navigateBack } from "@/components/ui/navigate-back";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { useShowToast } from "@/contexts/toast-context";
import { findUndeleted, type Goal } from "@/domain/rows";
import { setGoalArchived } from "@/stores/goal-writes";

import { GoalEditor } from "./goal-editor";
import { GoalProgress } from "./goal-progress";

export function GoalDetailScreen(): ReactNode {
  const { t } = useTranslation("goals");
  const { id } = useLocalSearchParams<{ id: string }>();
  const openOverlay = useOpenOverlay();
  const goal = useAccountState((state) => findUndeleted(state.goals, id));

  if (!goal) {
    return (
      <MissingRowScreen
        screenTitle={t("page.title")}
        icon="flag"
        iconColor="muted"
        title={t("page.missingTitle")}
        message={t("page.missingMessage")}
        action={{ label: t("page.missingAction"), onPress: () => router.dismissTo("/goals") }}
      />
    );
  }

  return (
    <Screen
      hasBackButton
      title={goal.title}
      overline={t(goal.archived ? "page.archivedTitle" : "page.title")}
      actions={
        <IconButton
          icon="pencil"
          label={t("editGoal")}
          onPress={() => openOverlay(<GoalEditor goal={goal} />)}
        />
      }
    >
      <FirstSyncGate>
        <GoalBody goal={goal} />
      </FirstSyncGate>
    </Screen>
  );
}

function GoalBody({ goal }: { goal: Goal }): ReactNode {
  const { t } = useTranslation("goals", { keyPrefix: "archive" });
  const { store, syncEngine } = useAccount();
  const showToast = useShowToast();
  const restoreGoal = (): void => setGoalArchived(store, goal.id, false);

  function archiveGoal(): void {
    setGoalArchived(store, goal.id, true);
    navigateBack();
    showToast({ message: t("confirmation"), onUndo: restoreGoal });
  }

  return (
    <ScrollBody
      onRefresh={syncEngine.syncNow}
      footer={
        goal.archived && (
          <Button icon="arrow-undo-outline" label={t("restore")} onPress={restoreGoal} />
        )
      }
    >
      <GoalProgress goal={goal} />
      {!goal.archived && (
        <Button
          variant="text"
          size="small"
          icon="archive-outline"
          label={t("action")}
          onPress={archiveGoal}
          className="mt-auto"
        />
      )}
    </ScrollBody>
  );
}
