import { createStore, type StoreApi } from "zustand/vanilla";

import type { LocalNotification } from "@/domain/notifications/notifications";
import type { NotificationPermission, NotificationResponse, Push } from "@/services/push";

type FakePushState = {
  permission: NotificationPermission;
  /** In order of delivery time. */
  pendingNotifications: LocalNotification[];
};

export type FakePush = Push & {
  state: StoreApi<FakePushState>;
  setPermission: (permission: NotificationPermission) => void;
  /** Delivers the pending notification `id`, and responds to it with `action`. */
  fireNotification: (id: string, action?: NotificationResponse["action"]) => void;
  /** Responds to a notification that the app did not schedule, such as one from the coach. */
  emitResponse: (response: NotificationResponse) => void;
};

/** The server gives a token to one session only, so each device needs its own. */
function generateFakeToken(): string {
  return `ExponentPushToken[dev-${Math.random().toString(36).slice(2)}]`;
}

/** Records notifications, and delivers one only when told to. */
export function createFakePush(): FakePush {
  const state = createStore<FakePushState>(() => ({
    permission: "undetermined",
    pendingNotifications: [],
  }));
  const token = generateFakeToken();
  let responseListener: ((response: NotificationResponse) => void) | null = null;
  let unhandledResponse: NotificationResponse | null = null;

  function listOtherNotifications(id: string): LocalNotification[] {
    return state.getState().pendingNotifications.filter((pending) => pending.id !== id);
  }

  function emitResponse(response: NotificationResponse): void {
    unhandledResponse = responseListener ? null : response;
    responseListener?.(response);
  }

  return {
    state,
    emitResponse,
    setPermission: (permission) => state.setState({ permission }),
    fireNotification(id, action = "open") {
      const notification = state.getState().pendingNotifications.find((item) => item.id === id);
      if (!notification) throw new Error(`No pending notification has the id ${id}.`);
      state.setState({ pendingNotifications: listOtherNotifications(id) });
      emitResponse({ action, url: notification.url, occurrence: notification.occurrence });
    },

    configureNotifications: async () => {},
    getPermission: async () => state.getState().permission,
    async requestPermission() {
      if (state.getState().permission === "undetermined") state.setState({ permission: "granted" });
      return state.getState().permission;
    },
    registerToken: async () => token,
    async sendNotification(notification) {
      const pending = [...listOtherNotifications(notification.id), notification];
      state.setState({ pendingNotifications: pending.sort((a, b) => a.timestamp - b.timestamp) });
    },
    listPendingNotifications: async () => state.getState().pendingNotifications,
    cancelNotification: async (id) =>
      state.setState({ pendingNotifications: listOtherNotifications(id) }),
    cancelAllNotifications: async () => state.setState({ pendingNotifications: [] }),
    subscribeToResponses(listener) {
      responseListener = listener;
      if (unhandledResponse) emitResponse(unhandledResponse);
      return () => {
        responseListener = null;
      };
    },
  };
}

/** Keeps a phone's real notifications, and fakes only its push token. */
export function withFakeToken(push: Push): Push {
  const token = generateFakeToken();
  return { ...push, registerToken: async () => token };
}
