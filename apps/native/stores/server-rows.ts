// A row from the server replaces the local one unless an operation for it is still queued.

import type { Changes, Row, Schemas, TableName } from "@/domain/rows";
import type { RowChange } from "@/storage/row-tables";
import type { QueuedOperation, SyncQueue } from "@/storage/sync-queue";

export type OperationResult = Schemas["OperationResult"];

export function listPulledChanges(changes: Partial<Changes>, queue: SyncQueue): RowChange[] {
  return (Object.entries(changes) as [TableName, Row[]][]).flatMap(([table, rows]) =>
    rows
      .filter((row) => queue.countRowOperations(table, row.id) === 0)
      .map((row) => ({ table, row }) as RowChange),
  );
}

/** `operations` are the pushed ones, which are still in `queue`. */
export function listPushedChanges(
  operations: readonly QueuedOperation[],
  results: readonly OperationResult[],
  queue: SyncQueue,
): RowChange[] {
  const rowByOperationId = new Map(results.map((result) => [result.id, result.row]));
  const pushedCountByRow = new Map<string, number>();
  return operations.flatMap(({ id, table, rowId, payload }) => {
    const row = rowByOperationId.get(id);
    if (row === undefined) throw new Error(`The push response has no result for operation ${id}.`);

    const pushedCount = (pushedCountByRow.get(`${table}/${rowId}`) ?? 0) + 1;
    pushedCountByRow.set(`${table}/${rowId}`, pushedCount);
    if (pushedCount < queue.countRowOperations(table, rowId)) return [];
    return [{ table, row: row ?? payload, isRemoved: row === null } as RowChange];
  });
}
