import * as Haptics from "expo-haptics";
import { getCalendars, getLocales } from "expo-localization";
import { addNetworkStateListener } from "expo-network";
import { openBrowserAsync } from "expo-web-browser";
import { AppState, Linking } from "react-native";

import { createEmitter, type Subscribe } from "./emitter";

/** `getNow` returns epoch milliseconds. */
export type Clock = { getNow: () => number };

export type DeviceLocale = { languageTag: string; uses24HourClock: boolean | null };

export type Device = {
  getTimezone: () => string;
  getLocale: () => DeviceLocale;
  subscribeToForeground: Subscribe;
  /** A change is only a hint to try a request; the request decides whether the app is online. */
  subscribeToNetworkChange: Subscribe;
  /** Reports the URL that launched the app, then each URL that is opened while it runs. */
  subscribeToLinks: Subscribe<string>;
  playHaptic: (kind: "selection" | "success") => void;
  openWebPage: (url: string) => void;
  openSystemSettings: () => void;
};

export function createNativeDevice(): Device {
  // One listener for the app's life: iOS does not restart its monitor once the last is removed.
  const networkChanges = createEmitter();
  addNetworkStateListener(() => networkChanges.emit());

  return {
    getTimezone: () => getCalendars()[0].timeZone ?? "UTC",
    getLocale: () => ({
      languageTag: getLocales()[0].languageTag,
      uses24HourClock: getCalendars()[0].uses24hourClock,
    }),
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener("change", (state) => {
        if (state === "active") listener();
      });
      return () => subscription.remove();
    },
    subscribeToNetworkChange: networkChanges.subscribe,
    subscribeToLinks(listener) {
      void Linking.getInitialURL().then((url) => url && listener(url));
      const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
      return () => subscription.remove();
    },
    playHaptic(kind) {
      if (kind === "selection") void Haptics.selectionAsync();
      else void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    },
    openWebPage: (url) => void openBrowserAsync(url),
    openSystemSettings: () => void Linking.openSettings(),
  };
}
