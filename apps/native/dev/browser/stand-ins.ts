import type { SecretStorage } from "@/services/secret-storage";
import type { Services } from "@/services/services";

import { createBrowserAmbientPlayer } from "./browser-ambient-player";
import { BrowserDateTimeInput } from "./browser-date-time-input";
import { createBrowserFiles, createBrowserSharing } from "./browser-files";
import { createBrowserPhotos } from "./browser-photos";

function createBrowserSecretStorage(): SecretStorage {
  return {
    readSecret: async (key) => localStorage.getItem(key),
    writeSecret: async (key, value) => localStorage.setItem(key, value),
    deleteSecret: async (key) => localStorage.removeItem(key),
  };
}

/** Replaces the native adapters that do not work as they are in a browser. */
export function createBrowserStandIns(native: Services): Partial<Services> {
  return {
    secretStorage: createBrowserSecretStorage(),
    DateTimeInput: BrowserDateTimeInput,
    files: createBrowserFiles(),
    sharing: createBrowserSharing(native.sharing),
    ambientPlayer: createBrowserAmbientPlayer(native.ambientPlayer),
    photos: createBrowserPhotos(),
  };
}
