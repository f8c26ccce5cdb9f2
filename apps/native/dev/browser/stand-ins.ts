import type { SecretStorage } from "@/services/secret-storage";
import type { Services } from "@/services/services";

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

/** Replaces the native adapters that have no web implementation. */
export function createBrowserStandIns(native: Services): Partial<Services> {
  return {
    secretStorage: createBrowserSecretStorage(),
    DateTimeInput: BrowserDateTimeInput,
    files: createBrowserFiles(),
    sharing: createBrowserSharing(native.sharing),
    photos: createBrowserPhotos(),
  };
}
