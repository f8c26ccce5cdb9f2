import { getCompletionKey } from "@/domain/habits/completions";
import type { MonthlyRows, Row, RowsByKey, TableName } from "@/domain/rows";
import { getMonth } from "@/domain/time/months";

import type { JsonStorage } from "./json-storage";

/** A row together with the name of its table. */
export type TableRow<Table extends TableName = TableName> = {
  [Name in Table]: { table: Name; row: Row<Name> };
}[Table];

export type RowChange = TableRow & { isRemoved?: boolean };

export type RowTables = {
  readTable: <Table extends TableName>(table: Table) => RowsByKey<Row<Table>>;
  /** The result keeps its identity until the table changes, so React can compare it. */
  readMonthlyTable: <Table extends TableName>(table: Table) => MonthlyRows<Row<Table>>;
  findStoredRow: (target: TableRow) => Row | undefined;
  /** Writes each affected partition once. */
  applyChanges: (changes: readonly RowChange[]) => void;
};

const WHOLE_TABLE = "all";

/** Tables that grow daily are stored per month, so a write costs the same in any year. */
function getPartition({ table, row }: TableRow): string {
  switch (table) {
    case "completions":
    case "experimentLogs":
      return getMonth(row.date);
    case "chatMessages":
      return getMonth(row.createdAt);
    case "focusSessions":
      return getMonth(row.startedAt);
    case "reviews":
      return getMonth(row.startDate);
    default:
      return WHOLE_TABLE;
  }
}

function getRowKey({ table, row }: TableRow): string {
  return table === "completions" ? getCompletionKey(row.taskId, row.date) : row.id;
}

function getStorageKey(table: TableName, partition: string): string {
  return `table.${table}.${partition}`;
}

export function createRowTables(storage: JsonStorage): RowTables {
  const partitions = new Map<string, RowsByKey<Row>>();
  const monthlyTables = new Map<TableName, MonthlyRows<Row>>();

  function readPartition(storageKey: string): RowsByKey<Row> {
    let rows = partitions.get(storageKey);
    if (!rows) {
      rows = storage.readValue<RowsByKey<Row>>(storageKey) ?? {};
      partitions.set(storageKey, rows);
    }
    return rows;
  }

  return {
    readTable: (table) => readPartition(getStorageKey(table, WHOLE_TABLE)),

    readMonthlyTable(table) {
      const monthlyTable = monthlyTables.get(table) ?? {
        listMonths: () => storage.listKeySuffixes(getStorageKey(table, "")),
        readMonth: (month) => readPartition(getStorageKey(table, month)),
      };
      monthlyTables.set(table, monthlyTable);
      return monthlyTable;
    },

    findStoredRow: (target) =>
      readPartition(getStorageKey(target.table, getPartition(target)))[getRowKey(target)],

    applyChanges(changes) {
      const drafts = new Map<string, Record<string, Row>>();
      for (const change of changes) {
        const storageKey = getStorageKey(change.table, getPartition(change));
        const draft = drafts.get(storageKey) ?? { ...readPartition(storageKey) };
        if (change.isRemoved) delete draft[getRowKey(change)];
        else draft[getRowKey(change)] = change.row;
        drafts.set(storageKey, draft);
        monthlyTables.delete(change.table);
      }
      for (const [storageKey, rows] of drafts) {
        storage.writeValue(storageKey, rows);
        partitions.set(storageKey, rows);
      }
    },
  };
}
