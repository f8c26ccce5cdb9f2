import { createHash } from "node:crypto";

export type Random = {
  /** Returns an integer from 0 to `limit` - 1. */
  drawInteger: (limit: number) => number;
  drawBoolean: (probability: number) => boolean;
  drawItem: <Item>(items: readonly Item[]) => Item;
};

export function createRandom(seed: number): Random {
  let drawCount = 0;
  function drawFraction(): number {
    drawCount += 1;
    return createHash("sha256").update(`${seed}/${drawCount}`).digest().readUInt32BE() / 2 ** 32;
  }
  const drawInteger = (limit: number): number => Math.floor(drawFraction() * limit);
  return {
    drawInteger,
    drawBoolean: (probability) => drawFraction() < probability,
    drawItem: (items) => items[drawInteger(items.length)]!,
  };
}
