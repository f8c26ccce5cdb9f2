import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FirstSyncGate } from "@/components/sync/first-sync-gate";
import { SyncBanner } from "@/components/sync/sync-banner";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { TitledSection } from "@/components/ui/section";
import { CenteredMessage } from "@/components/ui/state-views";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { groupCapsules } from "@/domain/capsules";

import {
  OpenedCapsuleCard,
  ReadyCapsuleCard,
  ReadyCapsuleHero,
  SealedCapsuleCard,
} from "./capsule-cards";
import { DraftSection, WriteLetterButton } from "./draft-controls";
import { Envelope } from "./envelope";

export function CapsuleListScreen(): ReactNode {
  const { t } = useTranslation("capsules");
  const { syncEngine } = useAccount();
  const timeCapsules = useAccountState((state) => state.timeCapsules);
  const today = useAccountState((state) => state.today);
  const { ready, sealed, opened } = groupCapsules(timeCapsules, today);
  const [firstReady, ...otherReady] = ready;
  const sections = [
    { title: t("sections.alsoReady"), capsules: otherReady, CapsuleCard: ReadyCapsuleCard },
    { title: t("sections.sealed"), capsules: sealed, CapsuleCard: SealedCapsuleCard },
    { title: t("sections.opened"), capsules: opened, CapsuleCard: OpenedCapsuleCard },
  ].filter((section) => section.capsules.length > 0);

  return (
    <Screen title={t("title")} overline={t("overline")}>
      <FirstSyncGate>
        <ScrollBody
          footer={<WriteLetterButton label={t("write")} />}
          onRefresh={syncEngine.syncNow}
        >
          <SyncBanner />
          {firstReady && <ReadyCapsuleHero capsule={firstReady} />}
          <DraftSection />
          {!firstReady && sections.length === 0 && <CapsuleIntroduction />}
          {sections.map(({ title, capsules, CapsuleCard }) => (
            <TitledSection key={title} title={title}>
              <View className="gap-3.5">
                {capsules.map((capsule) => (
                  <CapsuleCard key={capsule.id} capsule={capsule} />
                ))}
              </View>
            </TitledSection>
          ))}
        </ScrollBody>
      </FirstSyncGate>
    </Screen>
  );
}

function CapsuleIntroduction(): ReactNode {
  const { t } = useTranslation("capsules", { keyPrefix: "empty" });
  return (
    <View className="grow justify-center gap-2 py-6">
      <View className="mb-7 -rotate-6">
        <Envelope width={204} />
      </View>
      <CenteredMessage title={t("title")} message={t("message")} />
    </View>
  );
}
