import { isDeepStrictEqual } from "node:util";

import type { Changes } from "@/domain/rows";
import type { QueuedOperation } from "@/storage/sync-queue";

type FieldWrite = Pick<QueuedOperation, "table" | "rowId"> & {
  field: string;
  updatedAt: number;
  values: unknown[];
};

// A done completion keeps its award, and a second delete keeps the end date.
const FIELDS_WITH_OWN_RULES = ["xp", "completedAt", "source", "endDate"];

function readField(row: object | undefined, field: string): unknown {
  const value = Reflect.get(row ?? {}, field);
  return field === "deletedAt" ? value !== null : value;
}

/** A log of every write, kept apart from the merge code that it checks. */
export function createWriteLog() {
  const queuedIds = new Set<string>();
  const deliveredIds = new Set<string>();
  const latestWrites = new Map<string, FieldWrite>();

  return {
    recordQueued(operations: QueuedOperation[]) {
      for (const { id } of operations) queuedIds.add(id);
    },

    recordDelivered(
      { id, table, rowId, payload, changedFields }: QueuedOperation,
      status: string,
      serverTime: string,
    ) {
      deliveredIds.add(id);
      if (status === "rejected") return;
      const updatedAt = Math.min(Date.parse(payload.updatedAt), Date.parse(serverTime));
      for (const field of changedFields.filter((name) => !FIELDS_WITH_OWN_RULES.includes(name))) {
        const key = `${table}/${rowId}/${field}`;
        const latest = latestWrites.get(key);
        if (latest && latest.updatedAt > updatedAt) continue;
        // Either of two writes within one millisecond may win.
        const tiedValues = latest?.updatedAt === updatedAt ? latest.values : [];
        latestWrites.set(key, {
          table,
          rowId,
          field,
          updatedAt,
          values: [...tiedValues, readField(payload, field)],
        });
      }
    },

    listUndeliveredIds: () => [...queuedIds].filter((id) => !deliveredIds.has(id)),

    /** Returns each latest write that the server's `rows` do not hold. */
    listLostWrites: (rows: Changes) =>
      [...latestWrites.values()].filter(({ table, rowId, field, values }) => {
        const stored = readField(
          rows[table].find((row) => row.id === rowId),
          field,
        );
        return !values.some((value) => isDeepStrictEqual(value, stored));
      }),
  };
}

export type WriteLog = ReturnType<typeof createWriteLog>;
