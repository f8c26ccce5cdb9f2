import * as Notifications from "expo-notifications";
import { z } from "zod";

import type { LocalNotification, TaskOccurrence } from "@/domain/notifications/notifications";

import type { Subscribe } from "./emitter";

export type NotificationPermission = "granted" | "undetermined" | "denied";

/** A tap on a notification, local or remote, or on one of a task reminder's actions. */
export type NotificationResponse = {
  action: "open" | (typeof REMINDER_ACTIONS)[number];
  url: string;
  occurrence?: TaskOccurrence;
};

/** The text that the system shows for each Android channel and each reminder action. */
type NotificationLabels = {
  channels: Record<(typeof CHANNEL_IDS)[number], string>;
  actions: Record<(typeof REMINDER_ACTIONS)[number], string>;
};

export type Push = {
  /** Android shows no permission prompt until this has created the channels. */
  configureNotifications: (labels: NotificationLabels) => Promise<void>;
  getPermission: () => Promise<NotificationPermission>;
  /** Prompts if the system still allows a prompt. */
  requestPermission: () => Promise<NotificationPermission>;
  /** Returns this device's push token. It rejects offline, and has no timeout. */
  registerToken: () => Promise<string>;
  /** Schedules `notification`, replacing a pending one with the same id. */
  sendNotification: (notification: LocalNotification) => Promise<void>;
  listPendingNotifications: () => Promise<LocalNotification[]>;
  cancelNotification: (id: string) => Promise<void>;
  /** Also removes the notifications that have been delivered. */
  cancelAllNotifications: () => Promise<void>;
  /** Reports each response once, starting with one that arrived while nobody was subscribed. */
  subscribeToResponses: Subscribe<NotificationResponse>;
};

// The server addresses its notifications to "coach".
const CHANNEL_IDS = ["reminders", "general", "coach"] as const;
const REMINDER_ACTIONS = ["done", "snooze"] as const;
const REMINDER_CATEGORY_ID = "reminder";
// iOS truncates a trigger's date to whole seconds, and rejects one that is not in the future.
const MIN_TRIGGER_DELAY_MS = 2_000;

/** iOS does not return a trigger's date, so `timestamp` is stored in the data as well. */
const dataSchema = z.object({
  url: z
    .string()
    .regex(/^\/(?!\/)/)
    .catch("/"),
  timestamp: z.number().catch(0),
  occurrence: z.object({ taskId: z.string(), date: z.iso.date() }).optional().catch(undefined),
});

function parseData(request: Notifications.NotificationRequest): z.infer<typeof dataSchema> {
  return dataSchema.parse(request.content.data ?? {});
}

function parsePermission(
  status: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (status.granted) return "granted";
  return status.canAskAgain ? "undetermined" : "denied";
}

async function configureNotifications({ channels, actions }: NotificationLabels): Promise<void> {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const importance = Notifications.AndroidImportance.HIGH;
  await Promise.all([
    ...CHANNEL_IDS.map((id) =>
      Notifications.setNotificationChannelAsync(id, { name: channels[id], importance }),
    ),
    Notifications.setNotificationCategoryAsync(
      REMINDER_CATEGORY_ID,
      REMINDER_ACTIONS.map((identifier) => ({
        identifier,
        buttonTitle: actions[identifier],
        // A background action is lost when the app is not running.
        options: { opensAppToForeground: true },
      })),
    ),
  ]);
}

async function sendNotification({ id, title, body, ...data }: LocalNotification): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data,
      sound: true,
      ...(data.occurrence && { categoryIdentifier: REMINDER_CATEGORY_ID }),
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: Math.max(data.timestamp, Date.now() + MIN_TRIGGER_DELAY_MS),
      channelId: data.occurrence ? "reminders" : "general",
    },
  });
}

async function listPendingNotifications(): Promise<LocalNotification[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map((request) => ({
    id: request.identifier,
    title: request.content.title ?? "",
    body: request.content.body ?? "",
    ...parseData(request),
  }));
}

function subscribeToResponses(listener: (response: NotificationResponse) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    const { request } = response.notification;
    const { url, occurrence } = parseData(request);
    const action = REMINDER_ACTIONS.find((name) => name === response.actionIdentifier) ?? "open";
    Notifications.clearLastNotificationResponse();
    // Android keeps a notification in the tray after one of its actions.
    void Notifications.dismissNotificationAsync(request.identifier);
    listener({ action, url, occurrence });
  }

  const lastResponse = Notifications.getLastNotificationResponse();
  if (lastResponse) handleResponse(lastResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNativePush(): Push {
  return {
    configureNotifications,
    getPermission: async () => parsePermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => parsePermission(await Notifications.requestPermissionsAsync()),
    registerToken: async () => (await Notifications.getExpoPushTokenAsync()).data,
    sendNotification,
    listPendingNotifications,
    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async cancelAllNotifications() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    subscribeToResponses,
  };
}
