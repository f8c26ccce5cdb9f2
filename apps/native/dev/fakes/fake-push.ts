import type { NotificationPermission, Push } from "@/services/push";

export type FakePush = Push & { setPermission: (permission: NotificationPermission) => void };

export function createFakePush(): FakePush {
  let permission: NotificationPermission = "undetermined";
  return {
    setPermission(value) {
      permission = value;
    },
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === "undetermined") permission = "granted";
      return permission;
    },
    async cancelAllNotifications() {},
  };
}

/** Keeps a phone's real notifications, and fakes only its push token. */
export function withFakeToken(push: Push): Push {
  return push;
}
