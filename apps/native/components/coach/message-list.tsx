import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactNode } from "react";
import { View } from "react-native";

import { GUTTER } from "@/components/ui/scroll-body";
import { Text } from "@/components/ui/text";
import { useAccountState } from "@/contexts/account-context";
import { isStoredMessage, type ListedMessage } from "@/domain/coach/chat";
import { getLocalDate } from "@/domain/time/dates";
import { useDayFormatters } from "@/hooks/use-day-formatters";

import { StoredMessageRow } from "./stored-message-row";
import { UnsentMessageRow } from "./unsent-message-row";
import type { MessageSender } from "./use-message-sender";

const SCROLL_ANCHOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

type Props = {
  messages: ListedMessage[];
  sender: MessageSender;
  onStartReached: () => void;
};

export function MessageList({ messages, sender, onStartReached }: Props): ReactNode {
  const listRef = useRef<FlashListRef<ListedMessage>>(null);
  const replyText = sender.reply?.text;

  // Keeps a sent message and its growing reply in view, from any scroll position.
  useEffect(() => {
    if (replyText !== undefined) listRef.current?.scrollToEnd({ animated: false });
  }, [replyText]);

  return (
    <FlashList
      ref={listRef}
      data={messages}
      keyExtractor={(message) => message.id}
      getItemType={(message) => (isStoredMessage(message) ? message.role : "unsent")}
      renderItem={({ item, index }) => (
        <View className="gap-2.5 pb-2.5">
          <DayDivider
            createdAt={item.createdAt}
            previousCreatedAt={messages[index - 1]?.createdAt}
          />
          {isStoredMessage(item) ? (
            <StoredMessageRow message={item} />
          ) : (
            <UnsentMessageRow message={item} sender={sender} />
          )}
        </View>
      )}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      onStartReached={onStartReached}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: GUTTER }}
    />
  );
}

type DividerProps = { createdAt: string; previousCreatedAt: string | undefined };

function DayDivider({ createdAt, previousCreatedAt }: DividerProps): ReactNode {
  const { findDayName, formatDay } = useDayFormatters();
  const timezone = useAccountState((state) => state.profile.timezone);
  const date = getLocalDate(createdAt, timezone);
  if (previousCreatedAt && getLocalDate(previousCreatedAt, timezone) === date) return null;
  return (
    <Text variant="overline" color="muted" className="pt-2 text-center">
      {findDayName(date) ?? formatDay(date, "weekdayAndDate")}
    </Text>
  );
}
