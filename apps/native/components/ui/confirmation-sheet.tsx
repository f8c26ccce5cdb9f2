import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCurrentOverlay } from "@/contexts/overlay-context";

import { Button } from "./button";
import { Sheet } from "./sheet";
import { Text } from "./text";

type FrameProps = {
  title: string;
  confirmButton: ReactNode;
  cancelLabel?: string;
  isCancelDisabled?: boolean;
  children: ReactNode;
};

export function ConfirmationFrame({
  title,
  confirmButton,
  cancelLabel,
  isCancelDisabled,
  children,
}: FrameProps): ReactNode {
  const { t } = useTranslation();
  const { closeOverlay } = useCurrentOverlay();

  return (
    <Sheet title={title}>
      {children}
      <View className="gap-2">
        {confirmButton}
        <Button
          variant="secondary"
          label={cancelLabel ?? t("actions.cancel")}
          isDisabled={isCancelDisabled}
          onPress={closeOverlay}
        />
      </View>
    </Sheet>
  );
}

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
  const { closeOverlay } = useCurrentOverlay();

  function handleConfirm(): void {
    closeOverlay();
    onConfirm();
  }

  return (
    <ConfirmationFrame
      title={title}
      cancelLabel={cancelLabel}
      confirmButton={<Button variant="danger" label={confirmLabel} onPress={handleConfirm} />}
    >
      <Text color="muted">{message}</Text>
    </ConfirmationFrame>
  );
}
