import { useIsFocused } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isConnectionError } from "@/api/errors";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Medal } from "@/components/ui/medal";
import { TitledSection } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useAccountState } from "@/contexts/account-context";
import { mergeAchievements } from "@/domain/progress/achievements";
import { useAchievementCatalogue } from "@/hooks/use-achievement-catalogue";
import { useSyncStatus } from "@/hooks/use-sync-status";

import { AchievementGrid, AchievementGridSkeleton } from "./achievement-grid";

export function AchievementSection(): ReactNode {
  const { t } = useTranslation(["progress", "common"]);
  const { data, error, refetch } = useAchievementCatalogue();
  const unlocks = useAccountState((state) => state.userAchievements);
  const lastSyncedAt = useSyncStatus("lastSyncedAt");
  const isFocused = useIsFocused();

  // The server counts the progress, so any sync may have changed it.
  useEffect(() => {
    if (isFocused && lastSyncedAt !== null) void refetch();
  }, [isFocused, lastSyncedAt, refetch]);

  if (data) {
    const achievements = mergeAchievements(data.achievements, unlocks);
    const unlockedCount = achievements.filter(({ unlockedAt }) => unlockedAt !== null).length;
    const totalCount = achievements.length;
    return (
      <TitledSection title={t("achievements.titleWithCount", { unlockedCount, totalCount })}>
        <AchievementGrid achievements={achievements} />
      </TitledSection>
    );
  }
  return (
    <TitledSection title={t("achievements.title")}>
      {error ? (
        <Card className="items-center gap-3 py-6">
          <Medal gradient="gold" emblem="trophy" size={64} isLocked />
          <Text color="muted" className="text-center">
            {t(isConnectionError(error) ? "achievements.offline" : "achievements.failed")}
          </Text>
          <Button
            variant="secondary"
            size="small"
            icon="refresh"
            label={t("common:actions.retry")}
            onPress={refetch}
          />
        </Card>
      ) : (
        <AchievementGridSkeleton />
      )}
    </TitledSection>
  );
}
