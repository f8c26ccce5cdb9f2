import type { KeyValueStorage } from "@/services/key-value-storage";
import type { CoreServices } from "@/services/services";

function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getString: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: (key) => void values.delete(key),
    getAllKeys: () => [...values.keys()],
    clearAll: () => values.clear(),
  };
}

/** The storage of one device. It outlives a session, so a new session on it is a restart. */
export function createMemoryStorageServices(): Pick<CoreServices, "openStorage" | "secretStorage"> {
  const storages = new Map<string, KeyValueStorage>();
  const secrets = new Map<string, string>();
  return {
    openStorage(id) {
      const storage = storages.get(id) ?? createMemoryStorage();
      storages.set(id, storage);
      return storage;
    },
    secretStorage: {
      readSecret: async (key) => secrets.get(key) ?? null,
      writeSecret: async (key, value) => void secrets.set(key, value),
      deleteSecret: async (key) => void secrets.delete(key),
    },
  };
}
