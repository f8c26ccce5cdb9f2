import type { ReactNode } from "react";

import type { ApiClient } from "@/api/client";
import { ConfirmationFrame } from "@/components/ui/confirmation-sheet";
import { Text } from "@/components/ui/text";
import { useCurrentOverlay } from "@/contexts/overlay-context";
import { useShowToast } from "@/contexts/toast-context";
import { useSocialMutation } from "@/hooks/use-social-data";

import { SubmitButton } from "./submit-button";

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: "danger" | "primary";
  successMessage: string;
  sendRequest: (api: ApiClient) => Promise<unknown>;
  /** Not called if the user has dismissed the sheet in the meantime. */
  onSuccess?: () => void;
};

/** Asks before a request, and stays open with the error if that fails. */
export function RequestConfirmation({
  title,
  message,
  confirmLabel,
  confirmVariant = "danger",
  successMessage,
  sendRequest,
  onSuccess,
}: Props): ReactNode {
  const { closeOverlay } = useCurrentOverlay();
  const showToast = useShowToast();
  const mutation = useSocialMutation(sendRequest, () => {
    closeOverlay();
    showToast({ message: successMessage });
  });

  return (
    <ConfirmationFrame
      title={title}
      isCancelDisabled={mutation.isPending}
      confirmButton={
        <SubmitButton
          variant={confirmVariant}
          label={confirmLabel}
          mutation={mutation}
          onPress={() => mutation.mutate(undefined, { onSuccess })}
        />
      }
    >
      <Text color="muted">{message}</Text>
    </ConfirmationFrame>
  );
}
