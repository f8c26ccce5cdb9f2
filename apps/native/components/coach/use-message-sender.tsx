import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { getErrorCode } from "@/api/errors";
import { PaywallModal } from "@/components/paywall/paywall-modal";
import { useAccount } from "@/contexts/account-context";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { useServices } from "@/contexts/services-context";
import { useRefetchQueries } from "@/hooks/use-refetch-queries";
import { sendCoachMessage, type CoachRequest } from "@/sync/coach-messages";

import { ALLOWANCE_QUERY_KEY } from "./use-allowance";

export type MessageSender = {
  /** The reply that is streaming, with the id of the message that it answers. */
  reply: { messageId: string; text: string } | null;
  failure: { messageId: string; error: Error } | null;
  /** A retry repeats the id, so that the server answers and counts a message once. */
  sendMessage: (request: CoachRequest) => void;
};

export function useMessageSender(): MessageSender {
  const { t } = useTranslation("coach");
  const account = useAccount();
  const services = useServices();
  const refetchAllowance = useRefetchQueries(ALLOWANCE_QUERY_KEY);
  const openOverlay = useOpenOverlay();
  const [replyText, setReplyText] = useState("");
  const mutation = useMutation({
    mutationFn: (request: CoachRequest) =>
      sendCoachMessage({
        account,
        services,
        request,
        onDelta: (delta) => setReplyText((text) => text + delta),
      }),
    onSuccess: () => AccessibilityInfo.announceForAccessibility(t("reply.arrived")),
    onSettled: () => void refetchAllowance(),
  });

  // Only the server applies the limit, because it exempts messages about self-harm.
  function sendMessage(request: CoachRequest): void {
    setReplyText("");
    mutation.mutate(request, {
      onError(error) {
        if (getErrorCode(error) !== "free_limit_reached") return;
        openOverlay(<PaywallModal feature="coach" onPurchased={() => mutation.mutate(request)} />);
      },
    });
  }

  return {
    reply: mutation.isPending ? { messageId: mutation.variables.id, text: replyText } : null,
    failure: mutation.isError ? { messageId: mutation.variables.id, error: mutation.error } : null,
    sendMessage,
  };
}
