import { buildMessage } from "@/tests/message-fixtures";
import { createMonthlyTable } from "@/tests/monthly-table";

import {
  findPageStartMonth,
  findRecentCoachNotice,
  hasUnsentMessage,
  listMessages,
  type StoredMessage,
} from "./chat";

function createHistory(messages: StoredMessage[]) {
  return createMonthlyTable(messages, (message) => message.createdAt);
}

function createLongHistory() {
  const months = ["2026-09", "2026-10", "2026-11", "2026-12", "2027-01"];
  return createHistory(
    months.flatMap((month) =>
      Array.from({ length: 20 }, () => buildMessage({ createdAt: `${month}-10T12:00:00Z` })),
    ),
  );
}

describe("findPageStartMonth", () => {
  test.each([
    [undefined, "2026-12"],
    ["2026-12", "2026-10"],
    ["2026-10", null],
  ])("starts the page before %s at %s", (loadedMonth, expected) => {
    expect(findPageStartMonth(createLongHistory(), loadedMonth)).toBe(expected);
  });
});

describe("listMessages", () => {
  test("reads no month before the latest page", () => {
    const history = createLongHistory();

    listMessages(history, [], findPageStartMonth(history));

    expect(new Set(history.readMonth.mock.calls.flat())).toEqual(new Set(["2026-12", "2027-01"]));
  });

  test("orders stored and unsent messages by time, whatever their precision", () => {
    const history = createHistory([
      buildMessage({ id: "third", createdAt: "2027-01-22T12:00:00.002000Z" }),
      buildMessage({ id: "first", createdAt: "2027-01-22T12:00:00Z" }),
    ]);
    const unsent = { id: "second", text: "Hi", createdAt: "2027-01-22T12:00:00.001Z" };

    const messages = listMessages(history, [unsent], null);

    expect(messages.map(({ id }) => id)).toEqual(["first", "second", "third"]);
  });
});

describe("findRecentCoachNotice", () => {
  const buildNotice = (createdAt: string) =>
    buildMessage({ notificationKind: "milestone", createdAt });

  test("returns the latest notice, and no reply", () => {
    const latest = buildNotice("2027-01-22T08:00:00Z");
    const history = createHistory([latest, buildNotice("2027-01-21T08:00:00Z"), buildMessage()]);

    expect(findRecentCoachNotice(history, "2027-01-22", "UTC")).toBe(latest);
  });

  test("ignores a notice from before yesterday", () => {
    const history = createHistory([buildNotice("2027-01-20T23:59:00Z")]);

    expect(findRecentCoachNotice(history, "2027-01-22", "UTC")).toBeUndefined();
  });

  test.each([
    ["Asia/Tokyo", "2027-02-02", "2027-01-31T23:00:00Z"],
    ["America/Los_Angeles", "2027-01-31", "2027-02-01T03:00:00Z"],
  ])("finds a notice stored in another UTC month in %s", (timezone, today, createdAt) => {
    const notice = buildNotice(createdAt);

    expect(findRecentCoachNotice(createHistory([notice]), today, timezone)).toBe(notice);
  });
});

test("hasUnsentMessage ignores a message that the server has stored", () => {
  const message = buildMessage();

  expect(hasUnsentMessage(createHistory([message]), [message])).toBe(false);
});
