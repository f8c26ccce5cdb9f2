import * as Notifications from "expo-notifications";

import { createNativePush } from "./push";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const push = createNativePush();
const NOW = Date.parse("2027-01-22T09:00:00Z");
const LABELS = {
  channels: { reminders: "Task reminders", general: "General", coach: "Coach" },
  actions: { done: "Done", snooze: "Snooze" },
};
const REMINDER = {
  id: "reminder.task-1.2027-01-22",
  title: "Read",
  body: "Next up in Wind down.",
  timestamp: Date.parse("2027-01-22T18:00:00Z"),
  url: "/",
  occurrence: { taskId: "task-1", date: "2027-01-22" },
};

function getScheduledRequest() {
  return library.scheduleNotificationAsync.mock.calls[0][0];
}

function createResponse(actionIdentifier: string, data?: object) {
  const request = { identifier: "id", content: { data } };
  return { actionIdentifier, notification: { request } } as Notifications.NotificationResponse;
}

function receiveResponse(response: Notifications.NotificationResponse) {
  const listener = jest.fn();
  push.subscribeToResponses(listener);
  library.addNotificationResponseReceivedListener.mock.calls[0][0](response);
  return listener.mock.calls[0][0];
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: NOW });
});

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("reads the status %j as %s", async (status, expected) => {
  library.getPermissionsAsync.mockResolvedValue(
    status as Notifications.NotificationPermissionsStatus,
  );

  expect(await push.getPermission()).toBe(expected);
});

test("creates the channel that the server addresses", async () => {
  await push.configureNotifications(LABELS);

  expect(library.setNotificationChannelAsync).toHaveBeenCalledWith("coach", {
    name: "Coach",
    importance: 6,
  });
});

test("gives a reminder the Done and Snooze actions", async () => {
  await push.configureNotifications(LABELS);
  await push.sendNotification(REMINDER);

  const options = { opensAppToForeground: true };
  expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith(
    getScheduledRequest().content.categoryIdentifier,
    [
      { identifier: "done", buttonTitle: "Done", options },
      { identifier: "snooze", buttonTitle: "Snooze", options },
    ],
  );
});

test("gives other notifications no actions", async () => {
  await push.sendNotification({ ...REMINDER, occurrence: undefined });

  expect(getScheduledRequest().content).not.toHaveProperty("categoryIdentifier");
});

test("schedules with a date trigger", async () => {
  await push.sendNotification(REMINDER);

  expect(getScheduledRequest().trigger).toEqual({
    type: "date",
    date: REMINDER.timestamp,
    channelId: "reminders",
  });
});

test("moves a past timestamp into the future", async () => {
  await push.sendNotification({ ...REMINDER, timestamp: NOW - 1 });

  expect(getScheduledRequest().trigger).toMatchObject({ date: NOW + 2_000 });
});

test("lists a pending notification as it was sent", async () => {
  await push.sendNotification(REMINDER);
  const request = getScheduledRequest() as Notifications.NotificationRequest;
  library.getAllScheduledNotificationsAsync.mockResolvedValue([request]);

  expect(await push.listPendingNotifications()).toEqual([REMINDER]);
});

test("removes pending and delivered notifications together", async () => {
  await push.cancelAllNotifications();

  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test("reports an action with the reminder's task and date", () => {
  const { url, occurrence } = REMINDER;

  expect(receiveResponse(createResponse("done", { url, occurrence }))).toEqual({
    action: "done",
    url,
    occurrence,
  });
});

test.each([undefined, { url: 7 }, { url: "mailto:maya" }, { url: "//localhost" }])(
  "opens Today when the data %j names no route",
  (data) => {
    expect(receiveResponse(createResponse("default", data))).toEqual({ action: "open", url: "/" });
  },
);

test("reports the response that launched the app once", () => {
  library.getLastNotificationResponse.mockReturnValue(createResponse("default", { url: "/coach" }));
  library.clearLastNotificationResponse.mockImplementation(() => {
    library.getLastNotificationResponse.mockReturnValue(null);
  });
  const listener = jest.fn();

  push.subscribeToResponses(listener);
  push.subscribeToResponses(listener);

  expect(listener.mock.calls).toEqual([[{ action: "open", url: "/coach" }]]);
});
