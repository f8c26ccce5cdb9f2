import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmationSheet } from "@/components/ui/confirmation-sheet";
import { IconTile } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { TitledSection } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { createLetterPreview } from "@/domain/capsules";
import { useDeviceValue } from "@/hooks/use-device-value";
import { CAPSULE_DRAFT } from "@/stores/capsule-writes";

import { CapsuleEditor } from "./capsule-editor";

/** `label` is shown unless there is a draft to continue. */
export function WriteLetterButton({ label }: { label: string }): ReactNode {
  const { t } = useTranslation("capsules");
  const openOverlay = useOpenOverlay();
  const [draft] = useDeviceValue(CAPSULE_DRAFT);
  return (
    <Button
      icon="create-outline"
      label={draft ? t("continueDraft") : label}
      onPress={() => openOverlay(<CapsuleEditor />)}
    />
  );
}

export function DraftSection(): ReactNode {
  const { t } = useTranslation("capsules");
  const openOverlay = useOpenOverlay();
  const [draft, setDraft] = useDeviceValue(CAPSULE_DRAFT);
  if (!draft) return null;

  const confirmation = (
    <ConfirmationSheet
      title={t("discardDraft.title")}
      message={t("discardDraft.message")}
      confirmLabel={t("discardDraft.confirm")}
      onConfirm={() => setDraft(null)}
    />
  );
  return (
    <TitledSection title={t("sections.draft")}>
      <Card className="flex-row items-center py-3.5 pr-2">
        <Touchable
          onPress={() => openOverlay(<CapsuleEditor />)}
          className="min-h-11 flex-1 flex-row items-center gap-3"
        >
          <IconTile name="pencil" />
          <Text numberOfLines={2} className="flex-1">
            {createLetterPreview(draft.body)}
          </Text>
        </Touchable>
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={t("discardDraft.action")}
          onPress={() => openOverlay(confirmation)}
        />
      </Card>
    </TitledSection>
  );
}
