import type { Row, TableName, WritableTableName } from "@/domain/rows";

import type { JsonStorage } from "./json-storage";

/** `payload` is the whole local row. The server ignores its read-only fields. */
export type QueuedOperation = {
  id: string;
  table: WritableTableName;
  rowId: string;
  op: "upsert" | "delete";
  payload: Row;
  changedFields: string[];
  tries: number;
};

export type SyncQueue = {
  getLength: () => number;
  /** Returns the oldest operations, at most `limit`. */
  listOperations: (limit?: number) => QueuedOperation[];
  countRowOperations: (table: TableName, rowId: string) => number;
  /** Stores `operations` as one value, so that a crash keeps all of them or none. */
  appendBatch: (operations: QueuedOperation[]) => void;
  removeOldest: (operationCount: number) => void;
  /** Counts a failed push on the oldest batch. */
  recordFailure: () => void;
};

type Batch = { sequence: number; operations: QueuedOperation[] };

const KEY_PREFIX = "queue.";

export function createSyncQueue(storage: JsonStorage): SyncQueue {
  const batches: Batch[] = storage
    .listKeySuffixes(KEY_PREFIX)
    .map((suffix) => ({
      sequence: Number(suffix),
      operations: storage.readValue<QueuedOperation[]>(KEY_PREFIX + suffix) ?? [],
    }))
    .sort((a, b) => a.sequence - b.sequence);
  const operationCountByRow = new Map<string, number>();
  for (const batch of batches) adjustCounts(batch.operations, 1);

  function adjustCounts(operations: QueuedOperation[], difference: number): void {
    for (const { table, rowId } of operations) {
      const key = `${table}/${rowId}`;
      const count = (operationCountByRow.get(key) ?? 0) + difference;
      if (count > 0) operationCountByRow.set(key, count);
      else operationCountByRow.delete(key);
    }
  }

  function saveBatch(batch: Batch): void {
    const key = KEY_PREFIX + batch.sequence;
    if (batch.operations.length > 0) storage.writeValue(key, batch.operations);
    else storage.removeValue(key);
  }

  return {
    getLength: () => batches.reduce((total, batch) => total + batch.operations.length, 0),

    listOperations(limit = Infinity) {
      const operations: QueuedOperation[] = [];
      for (const batch of batches) {
        for (const operation of batch.operations) {
          if (operations.length === limit) return operations;
          operations.push(operation);
        }
      }
      return operations;
    },

    countRowOperations: (table, rowId) => operationCountByRow.get(`${table}/${rowId}`) ?? 0,

    appendBatch(operations) {
      const batch = { sequence: (batches.at(-1)?.sequence ?? 0) + 1, operations: [...operations] };
      saveBatch(batch);
      batches.push(batch);
      adjustCounts(operations, 1);
    },

    removeOldest(operationCount) {
      let remainingCount = operationCount;
      while (remainingCount > 0 && batches[0]) {
        const removed = batches[0].operations.splice(0, remainingCount);
        saveBatch(batches[0]);
        if (batches[0].operations.length === 0) batches.shift();
        adjustCounts(removed, -1);
        remainingCount -= removed.length;
      }
    },

    recordFailure() {
      if (!batches[0]) return;
      for (const operation of batches[0].operations) operation.tries += 1;
      saveBatch(batches[0]);
    },
  };
}
