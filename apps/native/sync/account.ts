import { createApiClient, type ApiClient } from "@/api/client";
import type { Profile } from "@/domain/rows";
import type { CoreServices } from "@/services/services";
import { openJsonStorage, type JsonStorage } from "@/storage/json-storage";
import { createAccountStore, type AccountStore } from "@/stores/account-store";
import { createDeviceValueStore, type DeviceValueStore } from "@/stores/device-values";
import type { ServerClock } from "@/stores/server-clock";

import { createSyncEngine, type SyncEngine } from "./sync-engine";

/** Everything that belongs to the signed-in account on this device. */
export type Account = {
  userId: string;
  storage: JsonStorage;
  store: AccountStore;
  deviceValues: DeviceValueStore;
  syncEngine: SyncEngine;
  api: ApiClient;
  getToken: () => Promise<string>;
  eraseLocalData: () => void;
};

type AccountOptions = {
  userId: string;
  profile?: Profile;
  clock: ServerClock;
  readToken: () => Promise<string>;
  onUnauthorized: () => void;
};

export function openAccount(services: CoreServices, options: AccountOptions): Account {
  const { userId, profile, clock, readToken, onUnauthorized } = options;
  let token: string | undefined;
  const getToken = async (): Promise<string> => (token ??= await readToken());

  const keyValueStorage = services.openStorage(`account.${userId}`);
  const storage = openJsonStorage(keyValueStorage);
  const store = createAccountStore({ storage, clock, generateId: services.generateId, profile });
  const api = createApiClient(services.transport, { getToken, onUnauthorized });
  return {
    userId,
    storage,
    store,
    deviceValues: createDeviceValueStore(storage),
    syncEngine: createSyncEngine({ store, api }),
    api,
    getToken,
    eraseLocalData: () => keyValueStorage.clearAll(),
  };
}

export async function flushPendingWrites({ store, syncEngine }: Account): Promise<void> {
  if (store.getState().pendingOperationCount > 0) await syncEngine.syncNow();
}
