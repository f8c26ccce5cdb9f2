import { yieldToEventLoop } from "@/services/event-loop";

/** `fraction` is from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

const BATCH_SIZE = 250;

/** Calls `handleBatch` with consecutive slices of `items`, and yields after each. */
export async function forEachBatch<Item>(
  items: readonly Item[],
  handleBatch: (batch: Item[], startIndex: number) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    handleBatch(items.slice(startIndex, startIndex + BATCH_SIZE), startIndex);
    await yieldToEventLoop();
  }
}

export function forEachInBatches<Item>(
  items: readonly Item[],
  handleItem: (item: Item, index: number) => void,
): Promise<void> {
  return forEachBatch(items, (batch, startIndex) =>
    batch.forEach((item, offset) => handleItem(item, startIndex + offset)),
  );
}

export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  convertItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachInBatches(items, (item, index) => results.push(convertItem(item, index)));
  return results;
}
