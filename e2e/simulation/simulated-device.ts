import { v4 as createUuid } from "uuid";

import { createMemoryStorageServices } from "@/dev/fakes/memory-storage";
import type { KeyValueStorage } from "@/services/key-value-storage";
import type { CoreServices } from "@/services/services";
import type { QueuedOperation } from "@/storage/sync-queue";
import type { Account } from "@/sync/account";
import { createSession, type Session } from "@/sync/session";

import { applyRandomEdit } from "./edits";
import type { Random } from "./random";
import type { WriteLog } from "./write-log";

const HOUR_MS = 3_600_000;
const CLOCK_SKEWS = [0, 2_000, -HOUR_MS, 5 * HOUR_MS, -72 * HOUR_MS, 365 * 24 * HOUR_MS];

/** The app's real session, store and sync engine on a faulty network, clock and storage. */
export function createSimulatedDevice(
  serverUrl: string,
  accountName: string,
  random: Random,
  log: WriteLog,
) {
  const storages = createMemoryStorageServices();
  const faults = {
    areEnabled: false,
    isOffline: false,
    clockSkew: 0,
    remainingWriteCount: Infinity,
  };
  const isKilled = () => faults.remainingWriteCount < 0;
  const drawFault = (probability: number) => faults.areEnabled && random.drawBoolean(probability);
  let session: Session | undefined;

  function openKillableStorage(id: string): KeyValueStorage {
    const storage = storages.openStorage(id);
    function runWrite(write: () => void) {
      faults.remainingWriteCount -= 1;
      if (isKilled()) throw new Error("The process was killed before a storage write.");
      write();
    }
    return {
      ...storage,
      set: (key, value) => runWrite(() => storage.set(key, value)),
      remove: (key) => runWrite(() => storage.remove(key)),
    };
  }

  async function deliverRequest(
    { url, method, headers }: Request,
    body: string,
  ): Promise<Response> {
    const response = await fetch(url, { method, headers, body: body || undefined });
    const text = await response.text();
    if (response.ok && url.endsWith("/sync/push")) {
      const { results, serverTime } = JSON.parse(text);
      const operations: QueuedOperation[] = JSON.parse(body).operations;
      operations.forEach((operation, index) =>
        log.recordDelivered(operation, results[index].status, serverTime),
      );
    }
    return new Response(text || null, { status: response.status });
  }

  async function fetchUnreliably(request: Request): Promise<Response> {
    if (faults.isOffline) throw new TypeError("The device is offline.");
    const body = await request.text();
    if (drawFault(0.1)) await deliverRequest(request, body);
    const response = await deliverRequest(request, body);
    if (drawFault(0.15)) editRows();
    if (drawFault(0.15)) throw new TypeError("The response was lost.");
    return response;
  }

  const services: CoreServices = {
    secretStorage: storages.secretStorage,
    openStorage: openKillableStorage,
    transport: { baseUrl: serverUrl, fetch: fetchUnreliably },
    clock: { getNow: () => Date.now() + faults.clockSkew },
    generateId: () =>
      createUuid({ random: Uint8Array.from({ length: 16 }, () => random.drawInteger(256)) }),
  };

  async function startAndSignIn(): Promise<Account> {
    session ??= createSession(services);
    if (!session.getState().account) await session.signIn(`dev:${accountName}`);
    return session.getState().account!;
  }

  function editRows() {
    const store = session?.getState().account?.store;
    if (!store) return;
    applyRandomEdit(store, random);
    log.recordQueued(store.queue.listOperations());
  }

  async function runRandomAction() {
    if (drawFault(0.2)) faults.isOffline = random.drawBoolean(0.4);
    if (drawFault(0.05)) faults.clockSkew = random.drawItem(CLOCK_SKEWS);
    if (drawFault(0.15)) faults.remainingWriteCount = random.drawInteger(8);
    const { api, syncEngine } = await startAndSignIn();
    if (drawFault(0.04)) await api.DELETE("/auth/session");
    if (random.drawBoolean(0.65)) editRows();
    else await syncEngine.syncNow();
  }

  return {
    async runStep() {
      faults.areEnabled = true;
      await runRandomAction().catch((error: Error) => {
        if (!/was killed|is offline|was lost|unknown or expired/.test(error.message)) throw error;
      });
      if (isKilled()) {
        session = undefined;
        faults.remainingWriteCount = Infinity;
      }
    },

    async syncWithoutFaults(): Promise<Account> {
      Object.assign(faults, { areEnabled: false, isOffline: false, remainingWriteCount: Infinity });
      // The first attempt fails if the session has expired.
      for (let attempt = 0; attempt < 2; attempt += 1) {
        const account = await startAndSignIn();
        if (await account.syncEngine.syncNow()) return account;
      }
      throw new Error("Sync failed without an injected fault.");
    },
  };
}
