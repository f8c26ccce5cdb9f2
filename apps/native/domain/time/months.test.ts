import { addMonths, getMonthEnd } from "./months";

test.each([
  ["2027-01", -1, "2026-12"],
  ["2027-12", 1, "2028-01"],
  ["2027-03", -24, "2025-03"],
])("%s plus %i months is %s", (month, monthCount, expected) => {
  expect(addMonths(month, monthCount)).toBe(expected);
});

test.each([
  ["2027-02", "2027-02-28"],
  ["2028-02", "2028-02-29"],
  ["2027-12", "2027-12-31"],
])("%s ends on %s", (month, expected) => {
  expect(getMonthEnd(month)).toBe(expected);
});
