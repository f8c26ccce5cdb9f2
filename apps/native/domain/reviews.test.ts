import { listPeriodStarts } from "./reviews";

test.each([
  ["week", ["2027-01-11", "2027-01-04", "2026-12-28"]],
  ["month", ["2027-01-01", "2026-12-01"]],
  ["year", ["2027-01-01", "2026-01-01"]],
] as const)("lists each %s back to the first date", (period, expectedDates) => {
  expect(listPeriodStarts(period, "2026-12-30", "2027-01-17")).toEqual(expectedDates);
});
