import { deriveDatedRowId } from "@/domain/habits/completions";
import type { Operation, Row, Schemas, TableName } from "@/domain/rows";
import { formatTimestamp } from "@/domain/time/dates";

type StoredRow = {
  table: TableName;
  row: Row;
  version: number;
  fieldUpdatedAt: Record<string, number>;
};

export type RowDatabase = {
  /** Stores a row as the server's own write. */
  putRow: <Table extends TableName>(table: Table, row: Row<Table>) => void;
  listRows: <Table extends TableName>(table: Table) => Row<Table>[];
  applyOperation: (operation: Operation, now: number) => Schemas["OperationResult"];
  readChanges: (since: string) => { changes: Partial<Record<TableName, Row[]>>; cursor: string };
};

/** One user's rows, with last write wins for each field. It computes no XP or streaks. */
export function createRowDatabase(): RowDatabase {
  const rows = new Map<string, StoredRow>();
  let version = 0;

  function storeRow(
    table: TableName,
    row: Row,
    fieldUpdatedAt: StoredRow["fieldUpdatedAt"] = {},
  ): void {
    version += 1;
    rows.set(`${table}/${row.id}`, { table, row, version, fieldUpdatedAt });
  }

  return {
    putRow: (table, row) => storeRow(table, row),

    listRows: (table) =>
      [...rows.values()].filter((stored) => stored.table === table).map(({ row }) => row),

    applyOperation({ id, table, rowId, op, payload, changedFields }, now) {
      const stored = rows.get(`${table}/${rowId}`);
      if (table === "completions" && rowId !== deriveDatedRowId(payload.taskId, payload.date)) {
        const error = {
          code: "invalid_operation",
          message: "rowId must be uuid5(taskId, date).",
        } as const;
        return { id, status: "rejected", error, row: stored?.row ?? null };
      }

      const storedUpdatedAt = stored ? Date.parse(stored.row.updatedAt) : 0;
      const updatedAt = Math.min(Date.parse(payload.updatedAt), Math.max(now, storedUpdatedAt));
      const values = { ...payload, deletedAt: op === "delete" ? formatTimestamp(updatedAt) : null };
      const entries = Object.entries(values).filter(
        ([name]) =>
          name !== "updatedAt" &&
          (!stored ||
            ((changedFields?.includes(name) ?? true) &&
              (stored.fieldUpdatedAt[name] ?? 0) <= updatedAt)),
      );
      if (stored && entries.length === 0)
        return { id, status: "stale", error: null, row: stored.row };

      const rowUpdatedAt = formatTimestamp(Math.max(updatedAt, storedUpdatedAt));
      const row = {
        ...stored?.row,
        ...Object.fromEntries(entries),
        id: rowId,
        updatedAt: rowUpdatedAt,
      } as Row;
      storeRow(table, row, {
        ...stored?.fieldUpdatedAt,
        ...Object.fromEntries(entries.map(([name]) => [name, updatedAt])),
      });
      return { id, status: "applied", error: null, row };
    },

    readChanges(since) {
      const changes: Partial<Record<TableName, Row[]>> = {};
      for (const stored of rows.values()) {
        if (stored.version > Number(since)) (changes[stored.table] ??= []).push(stored.row);
      }
      return { changes, cursor: String(version) };
    },
  };
}
