import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCurrentOverlay } from "@/contexts/overlay-context";

import { Button } from "./button";
import { Sheet } from "./sheet";
import { Text } from "./text";

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
};

/** Asks before an action that cannot be undone. */
export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { closeOverlay } = useCurrentOverlay();

  function handleConfirm(): void {
    closeOverlay();
    onConfirm();
  }

  return (
    <Sheet title={title}>
      <Text color="muted">{message}</Text>
      <View className="gap-2">
        <Button variant="danger" label={confirmLabel} onPress={handleConfirm} />
        <Button
          variant="secondary"
          label={cancelLabel ?? t("actions.cancel")}
          onPress={closeOverlay}
        />
      </View>
    </Sheet>
  );
}
