import { MINUTE_MS } from "./dates";
import { addInterval, measureInterval, roundDuration } from "./durations";

test.each([
  [0.5, 1, "minute"],
  [59, 59, "minute"],
  [60, 1, "hour"],
  [1_439, 23, "hour"],
  [1_440, 1, "day"],
])("%d minutes round to %d of the unit %s", (minuteCount, count, unit) => {
  expect(roundDuration(minuteCount * MINUTE_MS)).toEqual({ count, unit });
});

test.each([
  ["2027-12-28", 1, "week", "2028-01-04"],
  ["2027-01-22", 6, "month", "2027-07-22"],
  ["2027-01-31", 1, "month", "2027-02-28"],
  ["2028-02-29", 1, "year", "2029-02-28"],
] as const)("%s plus %d %s is %s", (date, count, unit, expected) => {
  expect(addInterval(date, { unit, count })).toBe(expected);
});

test.each([
  ["2027-01-22", 1, "day"],
  ["2027-01-16", 6, "day"],
  ["2027-01-15", 1, "week"],
  ["2026-12-23", 4, "week"],
  ["2026-12-22", 1, "month"],
  ["2026-01-23", 11, "month"],
  ["2022-01-22", 5, "year"],
])("the interval from %s to 2027-01-22 is %d %s", (startDate, count, unit) => {
  expect(measureInterval(startDate, "2027-01-22")).toEqual({ unit, count });
});
