import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FirstSyncGate } from "@/components/sync/first-sync-gate";
import { SyncBanner } from "@/components/sync/sync-banner";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { useAccount, useAccountState } from "@/contexts/account-context";

import { AchievementSection } from "./achievement-section";
import { LevelHero } from "./level-hero";
import { StreakSection } from "./streak-section";

export function ProgressScreen(): ReactNode {
  const { t } = useTranslation("progress");
  const { syncEngine } = useAccount();
  const hasSynced = useAccountState((state) => state.hasSynced);
  const totalXp = useAccountState((state) => state.totalXp);
  return (
    <Screen title={t("title")} overline={hasSynced ? t("totalXp", { xp: totalXp }) : undefined}>
      <FirstSyncGate>
        <ScrollBody onRefresh={syncEngine.syncNow}>
          <SyncBanner />
          <LevelHero totalXp={totalXp} />
          <StreakSection />
          <AchievementSection />
        </ScrollBody>
      </FirstSyncGate>
    </Screen>
  );
}
