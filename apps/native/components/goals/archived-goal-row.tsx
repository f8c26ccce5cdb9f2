import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list";
import { useAccount } from "@/contexts/account-context";
import type { Goal } from "@/domain/rows";
import { setGoalArchived } from "@/stores/goal-writes";

export function ArchivedGoalRow({ goal, taskCount }: { goal: Goal; taskCount: number }): ReactNode {
  const { t } = useTranslation("goals");
  const { store } = useAccount();
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <ListRow
          icon="archive"
          iconColor="muted"
          title={goal.title}
          subtitle={t("taskCount", { count: taskCount })}
          hasChevron={false}
          onPress={() => router.push(`/goals/${goal.id}`)}
        />
      </View>
      <IconButton
        icon="arrow-undo-outline"
        label={t("archive.restoreNamed", { title: goal.title })}
        onPress={() => setGoalArchived(store, goal.id, false)}
      />
    </View>
  );
}
