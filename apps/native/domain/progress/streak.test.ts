import fc from "fast-check";

import { addDays, ALL_WEEKDAYS, listDates } from "@/domain/time/dates";
import { createHistory } from "@/tests/habit-fixtures";

import { calculateStreak } from "./streak";

const DATES = listDates("2027-01-01", "2027-03-11");

/** Each edit as changes to the routine and to its first task. */
function listEdits(date: string) {
  return [
    [{ pauseRanges: [{ startDate: date, endDate: null }] }, {}],
    [
      {
        weekdays: [1, 4],
        scheduleHistory: [{ weekdays: ALL_WEEKDAYS, restDaysPerWeek: 1, endDate: date }],
      },
      {},
    ],
    [{ endDate: date }, {}],
    [{}, { endDate: date }],
    [{}, { routineId: "other", routineHistory: [{ routineId: "routine", endDate: date }] }],
  ];
}

function createEditedHistory(
  today: string,
  missedDates: string[],
  [routineChanges, taskChanges] = [{}, {}],
) {
  const tasks = [
    {
      startDate: DATES[0],
      doneDates: DATES.filter((date) => !missedDates.includes(date)),
      ...taskChanges,
    },
    { startDate: DATES[9], doneDates: DATES },
  ];
  return createHistory(today, { restDaysPerWeek: 1, ...routineChanges }, tasks);
}

test("a walk from a stored checkpoint equals the full walk after any edit", () => {
  const date = fc.constantFrom(...DATES);
  const edit = date.chain((editDate) => fc.constantFrom(...listEdits(editDate)));
  const property = fc.property(
    date,
    date,
    fc.array(date),
    edit,
    (firstToday, today, missedDates, changes) => {
      const first = createEditedHistory(firstToday, missedDates);
      const { checkpoint } = calculateStreak(first.history, first.routine);
      const { history, routine } = createEditedHistory(today, missedDates, changes);

      expect(calculateStreak(history, routine, checkpoint)).toEqual(
        calculateStreak(history, routine),
      );
    },
  );

  fc.assert(property, { seed: 1, numRuns: 200 });
});

test.each(listEdits(addDays("2027-03-01", -14)))(
  "an edit within 14 days keeps the checkpoint: %j %j",
  (...changes) => {
    const first = createEditedHistory("2027-03-01", []);
    const { checkpoint } = calculateStreak(first.history, first.routine);

    const { history, routine } = createEditedHistory("2027-03-01", [], changes);

    expect(calculateStreak(history, routine, checkpoint).checkpoint).toBe(checkpoint);
  },
);
