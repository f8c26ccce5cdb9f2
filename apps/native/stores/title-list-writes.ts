import { z } from "zod";

import { createOptionalTextSchema, TEXT_LIMITS } from "@/domain/text-limits";

import type { RowWrite } from "./row-writes";

export const titledItemSchema = z.object({
  id: z.string(),
  title: createOptionalTextSchema(TEXT_LIMITS.title),
});

export type TitledItem = z.infer<typeof titledItemSchema>;
type OrderedItem = TitledItem & { sortOrder: number };

/** Builds the writes that turn `previousRows` into the edited list `items`. Blank items are dropped. */
export function buildTitleListWrites<Value extends TitledItem>(
  previousRows: readonly Value[],
  items: readonly TitledItem[],
  builders: {
    buildCreation: (item: OrderedItem) => RowWrite;
    buildChange: (row: Value, item: OrderedItem) => RowWrite;
    buildRemoval: (row: Value) => RowWrite[];
  },
): RowWrite[] {
  const keptItems = items
    .filter((item) => item.title.trim() !== "")
    .map((item, sortOrder) => ({ id: item.id, title: item.title.trim(), sortOrder }));
  const removedRows = previousRows.filter((row) => !keptItems.some((item) => item.id === row.id));
  return [
    ...keptItems.map((item) => {
      const row = previousRows.find(({ id }) => id === item.id);
      return row ? builders.buildChange(row, item) : builders.buildCreation(item);
    }),
    ...removedRows.flatMap(builders.buildRemoval),
  ];
}
