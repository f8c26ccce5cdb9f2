import { createStore, type StoreApi } from "zustand/vanilla";

import type { Changes, Profile, Schemas } from "@/domain/rows";
import { getMonthStart } from "@/domain/time/months";
import { yieldToEventLoop } from "@/services/event-loop";
import type { JsonStorage } from "@/storage/json-storage";
import { createRowTables, type RowChange } from "@/storage/row-tables";
import { createSyncQueue, type QueuedOperation, type SyncQueue } from "@/storage/sync-queue";

import { getTimeState, readTableState, type AccountState } from "./account-state";
import { createProgressCache } from "./progress-cache";
import { createOperations, type RowWrite } from "./row-writes";
import type { ServerClock } from "./server-clock";
import { listPulledChanges, listPushedChanges, type OperationResult } from "./server-rows";

export type AccountStore = Omit<StoreApi<AccountState>, "setState"> & {
  clock: ServerClock;
  generateId: () => string;
  queue: Pick<SyncQueue, "listOperations" | "countRowOperations" | "recordFailure">;
  /** Stores a batch in the queue, then in the tables, then in the state. */
  writeRows: (writes: readonly RowWrite[]) => void;
  /** Re-evaluates what depends on the time. */
  refreshState: () => void;
  /** Runs `task`, which writes many batches of history, and walks the streaks once after it. */
  suspendStreaksDuring: (task: () => Promise<void>) => Promise<void>;
  getCursor: () => string;
  storePushResults: (operations: QueuedOperation[], results: OperationResult[]) => void;
  storePullPage: (page: Schemas["PullResponse"]) => void;
  storeServerRows: (changes: Partial<Changes>) => void;
};

type AccountStoreOptions = {
  storage: JsonStorage;
  clock: ServerClock;
  generateId: () => string;
  /** The profile that sign-in returned. It is omitted when a stored session is restored. */
  profile?: Profile;
};

type PullPosition = { cursor: string; hasSynced: boolean };

const PULL_POSITION_KEY = "pullPosition";
const STREAK_INPUTS = [
  "routines",
  "tasks",
  "completions",
  "today",
  "isLastNightOpen",
  "hasSynced",
] as const;

export function createAccountStore({
  storage,
  clock,
  generateId,
  profile,
}: AccountStoreOptions): AccountStore {
  const tables = createRowTables(storage);
  const queue = createSyncQueue(storage);
  const progress = createProgressCache(storage, tables);
  let position = storage.readValue<PullPosition>(PULL_POSITION_KEY) ?? {
    cursor: "",
    hasSynced: false,
  };
  let areStreaksSuspended = false;

  function applyOperations(operations: QueuedOperation[]): void {
    progress.applyChanges(
      operations.map(({ table, payload }) => ({ table, row: payload }) as RowChange),
    );
  }

  function readState(previous?: AccountState): AccountState {
    const tableState = readTableState(tables);
    const state = {
      ...tableState,
      ...getTimeState(tableState.profile, clock.getNow()),
      totalXp: progress.getTotalXp(),
      pendingOperationCount: queue.getLength(),
      hasSynced: position.hasSynced,
      areStreaksSuspended,
    };
    const canReuseStreaks =
      previous &&
      (areStreaksSuspended || STREAK_INPUTS.every((key) => previous[key] === state[key]));
    const streaks =
      state.hasSynced && !canReuseStreaks
        ? progress.calculateStreaks(state)
        : (previous?.streaks ?? {});
    return { ...state, streaks, taskRunCheckpoint: progress.getTaskRunCheckpoint() };
  }

  // The storage has no transactions, so the tables may lack writes that the queue holds.
  applyOperations(queue.listOperations());
  if (profile) progress.applyChanges(listPulledChanges({ profiles: [profile] }, queue));

  const { setState, ...stateApi } = createStore<AccountState>(() => readState());
  const refreshState = (): void => setState(readState);

  /** Walks the history a month at a time, because one walk over years would freeze the screen. */
  async function rebuildCheckpoints(): Promise<void> {
    for (const month of stateApi.getState().completions.listMonths()) {
      progress.calculateStreaks({ ...stateApi.getState(), today: getMonthStart(month) });
      await yieldToEventLoop();
    }
  }

  return {
    ...stateApi,
    clock,
    generateId,
    queue,
    refreshState,

    writeRows(writes) {
      const operations = createOperations(writes, tables, clock.getNow(), generateId);
      if (operations.length === 0) return;
      queue.appendBatch(operations);
      applyOperations(operations);
      refreshState();
    },

    async suspendStreaksDuring(task) {
      areStreaksSuspended = true;
      try {
        await task();
        await rebuildCheckpoints();
      } finally {
        areStreaksSuspended = false;
        setState(readState());
      }
    },

    getCursor: () => position.cursor,

    storePushResults(operations, results) {
      // Rows are stored first, so that a crash in between repeats the push.
      progress.applyChanges(listPushedChanges(operations, results, queue));
      queue.removeOldest(operations.length);
      refreshState();
    },

    storePullPage(page) {
      // Rows are stored first, so that a crash in between repeats the pull.
      progress.applyChanges(listPulledChanges(page.changes, queue));
      position = { cursor: page.cursor, hasSynced: position.hasSynced || !page.hasMore };
      storage.writeValue(PULL_POSITION_KEY, position);
      refreshState();
    },

    storeServerRows(changes) {
      progress.applyChanges(listPulledChanges(changes, queue));
      refreshState();
    },
  };
}
