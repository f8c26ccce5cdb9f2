import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmationFrame } from "@/components/ui/confirmation-sheet";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/contexts/account-context";
import { useCurrentOverlay } from "@/contexts/overlay-context";
import { useFormatters, useServices } from "@/contexts/services-context";
import { useShowToast } from "@/contexts/toast-context";
import type { CapsuleDraft } from "@/domain/capsules";
import { useNotificationPermission } from "@/hooks/use-notification-permission";
import { CAPSULE_DRAFT, sealCapsule } from "@/stores/capsule-writes";

import { Envelope } from "./envelope";

type Props = { draft: CapsuleDraft; onSealed: () => void };

export function SealConfirmationSheet({ draft, onSealed }: Props): ReactNode {
  const { t } = useTranslation("capsules");
  const { device } = useServices();
  const { store, deviceValues } = useAccount();
  const { closeOverlay } = useCurrentOverlay();
  const { permission, requestPermission } = useNotificationPermission();
  const showToast = useShowToast();
  const date = useFormatters().formatDate(draft.openOn, "fullDate");

  function handleSeal(): void {
    closeOverlay();
    // The date may have arrived while this sheet was open.
    if (draft.openOn <= store.getState().today)
      return showToast({ message: t("editor.dateTooEarly") });

    sealCapsule(store, draft);
    deviceValues.setValue(CAPSULE_DRAFT, null);
    onSealed();
    device.playHaptic("success");
    showToast({ message: t("editor.sealedToast", { date }) });
    if (permission === "undetermined") void requestPermission();
  }

  return (
    <ConfirmationFrame
      title={t("confirmSeal.title")}
      cancelLabel={t("confirmSeal.cancel")}
      confirmButton={
        <Button icon="lock-closed" label={t("confirmSeal.confirm")} onPress={handleSeal} />
      }
    >
      <Card className="gap-4 pt-6">
        <Envelope width={168} />
        <Text color="muted" className="text-center">
          {t("confirmSeal.message", { date })}
        </Text>
      </Card>
    </ConfirmationFrame>
  );
}
