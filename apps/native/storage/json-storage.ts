import type { KeyValueStorage } from "@/services/key-value-storage";

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = "formatVersion";

export type JsonStorage = {
  readValue: <Value>(key: string) => Value | undefined;
  writeValue: (key: string, value: unknown) => void;
  removeValue: (key: string) => void;
  /** Returns what follows `prefix` in each key that starts with it, in ascending order. */
  listKeySuffixes: (prefix: string) => string[];
  /** Ignores later writes, such as those of a response that arrives after sign-out. */
  close: () => void;
};

export function openJsonStorage(storage: KeyValueStorage): JsonStorage {
  let isOpen = true;
  const jsonStorage: JsonStorage = {
    readValue(key) {
      const json = storage.getString(key);
      return json === undefined ? undefined : JSON.parse(json);
    },
    writeValue(key, value) {
      if (isOpen) storage.set(key, JSON.stringify(value));
    },
    removeValue(key) {
      if (isOpen) storage.remove(key);
    },
    listKeySuffixes: (prefix) =>
      storage
        .getAllKeys()
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length))
        .sort(),
    close() {
      isOpen = false;
    },
  };

  const version = jsonStorage.readValue<number>(FORMAT_VERSION_KEY);
  if (version === undefined) {
    jsonStorage.writeValue(FORMAT_VERSION_KEY, FORMAT_VERSION);
  } else if (version !== FORMAT_VERSION) {
    throw new Error(`Stored formatVersion is ${version}; this build reads ${FORMAT_VERSION}.`);
  }
  return jsonStorage;
}
