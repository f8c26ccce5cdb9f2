import type { Row, WritableTableName } from "@/domain/rows";
import { formatTimestamp } from "@/domain/time/dates";
import type { RowTables, TableRow } from "@/storage/row-tables";
import type { QueuedOperation } from "@/storage/sync-queue";

export type RowFields<Table extends WritableTableName> = Omit<
  Row<Table>,
  "updatedAt" | "deletedAt"
>;

/** A new row takes all of `values`; an existing one takes only `changedFields`. */
export type RowWrite = {
  table: WritableTableName;
  values: { id: string } & Record<string, unknown>;
  changedFields: string[];
};

/** Creates the row, or restores it and writes every field that is not null. */
export function buildUpsert<Table extends WritableTableName>(
  table: Table,
  fields: RowFields<Table> & { id: string },
): RowWrite {
  const setFields = Object.entries(fields).filter(
    ([name, value]) => name !== "id" && value !== null,
  );
  return {
    table,
    values: { ...fields, deletedAt: null },
    changedFields: [...setFields.map(([name]) => name), "deletedAt"],
  };
}

/** Creates the row only if neither this device nor the server has it. */
export function buildInsert<Table extends WritableTableName>(
  table: Table,
  fields: RowFields<Table> & { id: string },
): RowWrite {
  return { table, values: { ...fields, deletedAt: null }, changedFields: [] };
}

/**
 * Writes those `changes` that differ from `row`. An editor passes the row as it was when the editor
 * opened, so that saving does not revert a field that has synced since.
 */
export function buildUpdate<Table extends WritableTableName>(
  table: Table,
  row: Row<Table>,
  changes: Partial<Row<Table>>,
): RowWrite {
  const previous: Record<string, unknown> = row;
  const changedFields = Object.entries(changes)
    .filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(previous[name]))
    .map(([name]) => name);
  return { table, values: { ...row, ...changes }, changedFields };
}

export function buildDeletion<Table extends WritableTableName>(
  table: Table,
  row: Row<Table>,
  now: number,
): RowWrite {
  return {
    table,
    values: { ...row, deletedAt: formatTimestamp(now) },
    changedFields: ["deletedAt"],
  };
}

/** Applies each write to the latest version of its row, and omits those that write nothing. */
export function createOperations(
  writes: readonly RowWrite[],
  tables: RowTables,
  now: number,
  generateId: () => string,
): QueuedOperation[] {
  const writtenRows = new Map<string, Row>();
  return writes.flatMap(({ table, values, changedFields }): QueuedOperation[] => {
    const key = `${table}/${values.id}`;
    const stored = writtenRows.get(key) ?? tables.findStoredRow({ table, row: values } as TableRow);
    if (stored && changedFields.length === 0) return [];

    const changes = Object.fromEntries(changedFields.map((name) => [name, values[name]]));
    // An edit must win over the version that it was made on, even if this clock is behind.
    const updatedAt = stored ? Math.max(now, Date.parse(stored.updatedAt) + 1) : now;
    const payload = {
      ...(stored ?? values),
      ...changes,
      updatedAt: formatTimestamp(updatedAt),
    } as Row;
    writtenRows.set(key, payload);
    const op = payload.deletedAt === null ? "upsert" : "delete";
    return [{ id: generateId(), table, rowId: payload.id, op, payload, changedFields, tries: 0 }];
  });
}
