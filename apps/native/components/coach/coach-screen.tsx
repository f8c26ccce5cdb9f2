import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAvoidingView, useKeyboardState } from "react-native-keyboard-controller";

import { FirstSyncGate } from "@/components/sync/first-sync-gate";
import { Screen } from "@/components/ui/screen";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { findPageStartMonth, isStoredMessage, listMessages } from "@/domain/coach/chat";
import { useDeviceValue } from "@/hooks/use-device-value";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { UNSENT_MESSAGES } from "@/stores/unsent-messages";

import { FailureBanner } from "./failure-banner";
import { MessageComposer } from "./message-composer";
import { MessageList } from "./message-list";
import { PersonalitySwitch } from "./personality-switch";
import { CoachWelcome, PromptChips } from "./suggested-prompts";
import { ThreadSkeleton } from "./thread-skeleton";
import { useAllowance } from "./use-allowance";
import { useMessageSender } from "./use-message-sender";

export function CoachScreen(): ReactNode {
  const { t } = useTranslation("coach");
  const allowance = useAllowance();
  const isPro = useAccountState((state) => state.isPro);
  return (
    <Screen
      title={t("title")}
      overline={allowance && t(isPro ? "remainingPro" : "remainingFree", allowance)}
      actions={<PersonalitySwitch />}
    >
      <FirstSyncGate skeleton={<ThreadSkeleton />}>
        {/* A direct child of the screen, so its frame ends at the tab bar and needs no offset. */}
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <CoachThread />
        </KeyboardAvoidingView>
      </FirstSyncGate>
    </Screen>
  );
}

function CoachThread(): ReactNode {
  const { store } = useAccount();
  const sender = useMessageSender();
  const isOffline = useSyncStatus("failure") === "offline";
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const history = useAccountState((state) => state.chatMessages);
  const [unsentMessages] = useDeviceValue(UNSENT_MESSAGES);
  const [startMonth, setStartMonth] = useState(() => findPageStartMonth(history));

  const messages = listMessages(history, unsentMessages, startMonth);
  const isDisabled = isOffline || sender.reply !== null;
  // A failed message can be deleted, or replaced by an exchange that the server did store.
  const hasFailedMessage = messages.some(
    (message) => message.id === sender.failure?.messageId && !isStoredMessage(message),
  );

  function sendText(text: string): void {
    sender.sendMessage({ id: store.generateId(), text });
  }

  function loadEarlierPage(): void {
    if (startMonth !== null) setStartMonth(findPageStartMonth(history, startMonth));
  }

  return (
    <>
      {messages.length > 0 ? (
        <MessageList messages={messages} sender={sender} onStartReached={loadEarlierPage} />
      ) : (
        <CoachWelcome isDisabled={isDisabled} onSelect={sendText} />
      )}
      <View className="gap-2 px-5 pt-1.5 pb-3">
        {sender.failure && hasFailedMessage && <FailureBanner error={sender.failure.error} />}
        {messages.length > 0 && !hasFailedMessage && !isOffline && !isKeyboardVisible && (
          <PromptChips isDisabled={isDisabled} onSelect={sendText} />
        )}
        <MessageComposer isOffline={isOffline} isDisabled={isDisabled} onSend={sendText} />
      </View>
    </>
  );
}
