import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/contexts/account-context";
import { useShowToast } from "@/contexts/toast-context";
import type { UnsentMessage } from "@/domain/coach/chat";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { removeUnsentMessage, saveUnsentMessage } from "@/stores/unsent-messages";

import { CoachBubble, UserBubble } from "./message-bubbles";
import type { MessageSender } from "./use-message-sender";

type Props = { message: UnsentMessage; sender: MessageSender };

/** A message with its streaming reply, or with the controls to retry or delete it. */
export function UnsentMessageRow({ message, sender }: Props): ReactNode {
  return (
    <>
      <UserBubble text={message.text} />
      {sender.reply?.messageId === message.id ? (
        <CoachBubble text={sender.reply.text} />
      ) : (
        <RetryControls message={message} sender={sender} />
      )}
    </>
  );
}

function RetryControls({ message, sender }: Props): ReactNode {
  const { t } = useTranslation("coach", { keyPrefix: "unsent" });
  const { deviceValues } = useAccount();
  const showToast = useShowToast();
  const isOffline = useSyncStatus("failure") === "offline";

  function deleteMessage(): void {
    removeUnsentMessage(deviceValues, message.id);
    showToast({ message: t("deleted"), onUndo: () => saveUnsentMessage(deviceValues, message) });
  }

  return (
    <View className="-mt-1 flex-row flex-wrap items-center justify-end gap-2">
      <Text variant="caption" weight="semibold" color="danger" className="pr-1">
        {t("status")}
      </Text>
      <IconButton icon="trash-outline" label={t("delete")} onPress={deleteMessage} />
      <Button
        size="small"
        icon="refresh"
        label={t("retry")}
        isDisabled={isOffline || sender.reply !== null}
        onPress={() => sender.sendMessage({ id: message.id, text: message.text })}
        className="rounded-full"
      />
    </View>
  );
}
