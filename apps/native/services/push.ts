import * as Notifications from "expo-notifications";

export type NotificationPermission = "granted" | "undetermined" | "denied";

export type Push = {
  getPermission: () => Promise<NotificationPermission>;
  /** Prompts if the system still allows a prompt. */
  requestPermission: () => Promise<NotificationPermission>;
  cancelAllNotifications: () => Promise<void>;
};

function parsePermission(
  status: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (status.granted) return "granted";
  return status.canAskAgain ? "undetermined" : "denied";
}

export function createNativePush(): Push {
  return {
    getPermission: async () => parsePermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => parsePermission(await Notifications.requestPermissionsAsync()),
    cancelAllNotifications: () => Notifications.cancelAllScheduledNotificationsAsync(),
  };
}
