import { getMonth } from "@/domain/time/months";

/** Partitions `rows` by the month of `getTimestamp`. `readMonth` is a mock that records its calls. */
export function createMonthlyTable<Value extends { id: string }>(
  rows: Value[],
  getTimestamp: (row: Value) => string,
) {
  const getRowMonth = (row: Value) => getMonth(getTimestamp(row));

  return {
    listMonths: () => [...new Set(rows.map(getRowMonth))].sort(),
    readMonth: jest.fn((month: string) =>
      Object.fromEntries(
        rows.filter((row) => getRowMonth(row) === month).map((row) => [row.id, row]),
      ),
    ),
  };
}
