import { createMonthlyTable } from "@/tests/monthly-table";

import { listFocusDays, type FocusSession } from "./focus-sessions";

function buildFocusSession(startedAt: string): FocusSession {
  const fields = { workMin: 25, breakMin: 5, sound: "rain", completedCycles: 2 };
  return {
    ...fields,
    id: startedAt,
    startedAt,
    updatedAt: startedAt,
    endedAt: null,
    deletedAt: null,
  };
}

function createTable(timestamps: string[]) {
  return createMonthlyTable(timestamps.map(buildFocusSession), (session) => session.startedAt);
}

test("sums a local date whose sessions are in two UTC months", () => {
  const table = createTable(["2027-01-31T18:00:00Z", "2027-02-01T03:00:00Z"]);

  expect(listFocusDays(table, "America/Los_Angeles", 1)).toMatchObject([
    { date: "2027-01-31", minuteCount: 100 },
  ]);
});

test("reads no older month once it has dayCount dates", () => {
  const table = createTable([
    "2026-12-01T10:00:00Z",
    "2027-01-21T10:00:00Z",
    "2027-01-22T10:00:00Z",
  ]);

  listFocusDays(table, "UTC", 1);

  expect(table.readMonth.mock.calls).toEqual([["2027-01"]]);
});
