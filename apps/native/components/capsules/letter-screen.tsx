import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FirstSyncGate } from "@/components/sync/first-sync-gate";
import { IconButton } from "@/components/ui/icon-button";
import { navigateBack } from "@/components/ui/navigate-back";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { EmptyView } from "@/components/ui/state-views";
import { useAccountState } from "@/contexts/account-context";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { listUndeleted } from "@/domain/rows";

import { DeleteCapsuleSheet } from "./delete-capsule-sheet";
import { WriteLetterButton } from "./draft-controls";
import { LetterCard, SealedPeriodSummary } from "./letter-view";

export function LetterScreen(): ReactNode {
  const { t } = useTranslation("capsules");
  const { id } = useLocalSearchParams<{ id: string }>();
  const openOverlay = useOpenOverlay();
  const capsule = useAccountState((state) =>
    listUndeleted(state.timeCapsules).find((row) => row.id === id && row.opened),
  );

  const deleteButton = capsule && (
    <IconButton
      icon="trash-outline"
      label={t("delete.action")}
      onPress={() => openOverlay(<DeleteCapsuleSheet capsule={capsule} onDeleted={navigateBack} />)}
    />
  );
  return (
    <Screen hasBackButton title={t("letter.title")} overline={t("title")} actions={deleteButton}>
      <FirstSyncGate>
        {capsule ? (
          <ScrollBody footer={<WriteLetterButton label={t("letter.writeBack")} />}>
            <LetterCard capsule={capsule} />
            <SealedPeriodSummary capsule={capsule} />
          </ScrollBody>
        ) : (
          <ScrollBody>
            <EmptyView
              icon="mail"
              title={t("letter.missingTitle")}
              message={t("letter.missingMessage")}
              action={{ label: t("letter.showAll"), onPress: () => router.dismissTo("/capsules") }}
            />
          </ScrollBody>
        )}
      </FirstSyncGate>
    </Screen>
  );
}
