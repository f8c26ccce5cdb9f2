import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ApiClient } from "@/api/client";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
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
  const { t } = useTranslation();
  const { closeOverlay } = useCurrentOverlay();
  const showToast = useShowToast();
  const mutation = useSocialMutation(sendRequest, () => {
    closeOverlay();
    showToast({ message: successMessage });
  });

  return (
    <Sheet title={title}>
      <Text color="muted">{message}</Text>
      <View className="gap-2">
        <SubmitButton
          variant={confirmVariant}
          label={confirmLabel}
          mutation={mutation}
          onPress={() => mutation.mutate(undefined, { onSuccess })}
        />
        <Button
          variant="secondary"
          label={t("actions.cancel")}
          isDisabled={mutation.isPending}
          onPress={closeOverlay}
        />
      </View>
    </Sheet>
  );
}
