import { listUndeleted, type MonthlyRows, type Row } from "@/domain/rows";
import { addDays, getLocalDate, type IsoDate } from "@/domain/time/dates";
import { getMonth } from "@/domain/time/months";

export type StoredMessage = Row<"chatMessages">;
/** A user's message that the server has not answered. It exists on one device only. */
export type UnsentMessage = Pick<StoredMessage, "id" | "text" | "createdAt">;

export type ListedMessage = StoredMessage | UnsentMessage;

type ChatHistory = MonthlyRows<StoredMessage>;

const MIN_PAGE_MESSAGE_COUNT = 30;

export function isStoredMessage(message: ListedMessage): message is StoredMessage {
  return "role" in message;
}

function sortByCreation<Value extends { createdAt: string }>(messages: Value[]): Value[] {
  return [...messages].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

/**
 * Returns the first month of the latest page, or of the page that precedes `loadedMonth`.
 * Null means that the page reaches the start of the history.
 */
export function findPageStartMonth(history: ChatHistory, loadedMonth?: string): string | null {
  const months = history.listMonths().filter((month) => !loadedMonth || month < loadedMonth);
  let messageCount = 0;
  for (const month of months.slice(1).reverse()) {
    messageCount += listUndeleted(history.readMonth(month)).length;
    if (messageCount >= MIN_PAGE_MESSAGE_COUNT) return month;
  }
  return null;
}

/** Returns the messages from `startMonth` on, oldest first. A stored one replaces its unsent copy. */
export function listMessages(
  history: ChatHistory,
  unsentMessages: readonly UnsentMessage[],
  startMonth: string | null,
): ListedMessage[] {
  const isLoaded = (month: string): boolean => startMonth === null || month >= startMonth;
  const storedMessages = history
    .listMonths()
    .filter(isLoaded)
    .flatMap((month) => listUndeleted(history.readMonth(month)));
  const storedIds = new Set(storedMessages.map(({ id }) => id));
  return sortByCreation([
    ...storedMessages,
    ...unsentMessages.filter(
      ({ id, createdAt }) => !storedIds.has(id) && isLoaded(getMonth(createdAt)),
    ),
  ]);
}

/** Ignores an entry of `unsentMessages` that the server has since stored. */
export function hasUnsentMessage(
  history: ChatHistory,
  unsentMessages: readonly UnsentMessage[],
): boolean {
  return (
    unsentMessages.length > 0 && !listMessages(history, unsentMessages, null).every(isStoredMessage)
  );
}

/** Returns the latest message that the coach sent unprompted today or yesterday. */
export function findRecentCoachNotice(
  history: ChatHistory,
  today: IsoDate,
  timezone: string,
): StoredMessage | undefined {
  const yesterday = addDays(today, -1);
  // Messages are stored by UTC month, and a UTC date is within a day of the local one.
  const months = new Set([getMonth(addDays(yesterday, -1)), getMonth(addDays(today, 1))]);
  const notices = [...months]
    .flatMap((month) => listUndeleted(history.readMonth(month)))
    .filter(
      ({ notificationKind, createdAt }) =>
        notificationKind !== null && getLocalDate(createdAt, timezone) >= yesterday,
    );
  return sortByCreation(notices).at(-1);
}
