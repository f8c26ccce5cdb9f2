import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MissingRowScreen } from "@/components/sync/missing-row-screen";
import { IconButton } from "@/components/ui/icon-button";
import { navigateBack } from "@/components/ui/navigate-back";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { useAccountState } from "@/contexts/account-context";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { findUndeleted } from "@/domain/rows";

import { DeleteCapsuleSheet } from "./delete-capsule-sheet";
import { WriteLetterButton } from "./draft-controls";
import { LetterCard, SealedPeriodSummary } from "./letter-view";

export function LetterScreen(): ReactNode {
  const { t } = useTranslation("capsules");
  const { id } = useLocalSearchParams<{ id: string }>();
  const openOverlay = useOpenOverlay();
  const capsule = useAccountState((state) =>
    state.hasSynced ? findUndeleted(state.timeCapsules, id) : undefined,
  );

  if (!capsule?.opened) {
    return (
      <MissingRowScreen
        screenTitle={t("letter.title")}
        overline={t("title")}
        icon="mail"
        title={t("letter.missingTitle")}
        message={t("letter.missingMessage")}
        action={{ label: t("letter.showAll"), onPress: () => router.dismissTo("/capsules") }}
      />
    );
  }

  const deleteButton = (
    <IconButton
      icon="trash-outline"
      label={t("delete.action")}
      onPress={() => openOverlay(<DeleteCapsuleSheet capsule={capsule} onDeleted={navigateBack} />)}
    />
  );
  return (
    <Screen hasBackButton title={t("letter.title")} overline={t("title")} actions={deleteButton}>
      <ScrollBody footer={<WriteLetterButton label={t("letter.writeBack")} />}>
        <LetterCard capsule={capsule} />
        <SealedPeriodSummary capsule={capsule} />
      </ScrollBody>
    </Screen>
  );
}
