import { createStore, type StoreApi } from "zustand/vanilla";

import { readResponseData, type ApiClient } from "@/api/client";
import { ApiError, type ErrorCode } from "@/api/errors";
import type { Changes, Operation } from "@/domain/rows";
import { createEmitter, type Subscribe } from "@/services/emitter";
import type { AccountStore } from "@/stores/account-store";

import { calculateRetryDelay, classifyFailure, type SyncFailure } from "./backoff";

export type SyncStatus = {
  isSyncing: boolean;
  failure: SyncFailure | null;
  lastSyncedAt: number | null;
};

export type SyncEngine = {
  status: Omit<StoreApi<SyncStatus>, "setState">;
  /** Pushes until the queue is empty, then pulls. Resolves with whether that succeeded. */
  syncNow: () => Promise<boolean>;
  /** Stores rows that another route returned, and pulls whatever else that route changed. */
  receiveRows: (changes: Partial<Changes>) => void;
  /** Reports the reason for each write that a push had rejected. */
  subscribeToRejections: Subscribe<ErrorCode[]>;
  /** Syncs now, after each write and after each failure, until the returned function is called. */
  startAutoSync: () => () => void;
};

const MAX_PUSH_SIZE = 500;

export function createSyncEngine({
  store,
  api,
}: {
  store: AccountStore;
  api: ApiClient;
}): SyncEngine {
  const status = createStore<SyncStatus>(() => ({
    isSyncing: false,
    failure: null,
    lastSyncedAt: null,
  }));
  const rejections = createEmitter<ErrorCode[]>();
  let runningSync: Promise<boolean> | null = null;
  let needsPull = false;
  let pushSize = MAX_PUSH_SIZE;

  async function pushOperations(): Promise<void> {
    const operations = store.queue.listOperations(pushSize);
    try {
      const body = { operations: operations as Operation[] };
      const { results } = await store.clock.calibrateWith(() =>
        readResponseData(api.POST("/sync/push", { body })),
      );
      store.storePushResults(operations, results);
      const codes = results.flatMap((result) => result.error?.code ?? []);
      if (codes.length > 0) rejections.emit(codes);
    } catch (error) {
      if (error instanceof ApiError && error.status === 413 && operations.length > 1) {
        pushSize = Math.ceil(operations.length / 2);
        return;
      }
      store.queue.recordFailure();
      throw error;
    }
  }

  async function pullPage(): Promise<void> {
    needsPull = false;
    const params = { query: { since: store.getCursor() } };
    const page = await store.clock.calibrateWith(() =>
      readResponseData(api.GET("/sync/pull", { params })),
    );
    store.storePullPage(page);
    needsPull ||= page.hasMore;
  }

  // One request runs at a time, so that no response can overwrite a newer one.
  async function runSync(): Promise<boolean> {
    let outcome: Partial<SyncStatus>;
    try {
      while (needsPull) {
        await (store.getState().pendingOperationCount > 0 ? pushOperations() : pullPage());
      }
      outcome = { failure: null, lastSyncedAt: store.clock.getNow() };
    } catch (error) {
      outcome = { failure: classifyFailure(error) };
    }
    runningSync = null;
    status.setState({ ...outcome, isSyncing: false });
    return outcome.failure === null;
  }

  function syncNow(): Promise<boolean> {
    needsPull = true;
    runningSync ??= runSync();
    status.setState({ isSyncing: true });
    return runningSync;
  }

  function startAutoSync(): () => void {
    let failureCount = 0;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribeFromStatus = status.subscribe(({ isSyncing, failure }, previous) => {
      if (isSyncing || !previous.isSyncing) return;
      clearTimeout(retryTimer);
      failureCount = failure ? failureCount + 1 : 0;
      if (failure) retryTimer = setTimeout(syncNow, calculateRetryDelay(failureCount));
    });
    const unsubscribeFromStore = store.subscribe((state, previous) => {
      if (state.pendingOperationCount > previous.pendingOperationCount) void syncNow();
    });
    void syncNow();
    return () => {
      unsubscribeFromStatus();
      unsubscribeFromStore();
      clearTimeout(retryTimer);
    };
  }

  return {
    status,
    syncNow,
    startAutoSync,
    subscribeToRejections: rejections.subscribe,
    receiveRows(changes) {
      store.storeServerRows(changes);
      void syncNow();
    },
  };
}
