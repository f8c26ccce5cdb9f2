import type { components } from "@/api/schema";

export type Schemas = components["schemas"];
export type Changes = Schemas["Changes"];
export type TableName = keyof Changes;
export type Row<Table extends TableName = TableName> = Changes[Table][number];
export type Operation = Schemas["PushRequest"]["operations"][number];
export type WritableTableName = Operation["table"];

export type Profile = Row<"profiles">;
export type Routine = Row<"routines">;
export type Goal = Row<"goals">;
export type Task = Row<"tasks">;
export type Subtask = Row<"subtasks">;
export type Completion = Row<"completions">;
export type RoutineKind = Routine["kind"];

/** Rows by id, or completions by `getCompletionKey`. Deleted rows are included. */
export type RowsByKey<Value> = Readonly<Record<string, Value>>;

/** A table that grows daily. Each month (`YYYY-MM`) is read from storage on first use. */
export type MonthlyRows<Value> = {
  listMonths: () => string[];
  readMonth: (month: string) => RowsByKey<Value>;
};

export function listUndeleted<Value extends Row>(rows: RowsByKey<Value>): Value[] {
  return Object.values(rows).filter((row) => row.deletedAt === null);
}

export function findUndeleted<Value extends Row>(
  rows: RowsByKey<Value>,
  id: string,
): Value | undefined {
  return listUndeleted(rows).find((row) => row.id === id);
}

type OrderedRow = { id: string; sortOrder: number };

/** Ties are ordered by id, so that every device shows the same order. */
export function sortRows<Value extends OrderedRow>(rows: readonly Value[]): Value[] {
  return [...rows].sort((a, b) => a.sortOrder - b.sortOrder || (a.id < b.id ? -1 : 1));
}

export function getNextSortOrder(rows: readonly OrderedRow[]): number {
  return Math.max(-1, ...rows.map((row) => row.sortOrder)) + 1;
}

export function requireRow<Value>(rows: RowsByKey<Value>, id: string): Value {
  const row = rows[id];
  if (!row) throw new Error(`No local row has the id ${id}.`);
  return row;
}
