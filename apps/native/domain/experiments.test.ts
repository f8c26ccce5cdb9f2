import fc from "fast-check";

import { addDays } from "@/domain/time/dates";

import { calculateMeanScore, listScores, suggestVariant, type DailyScore } from "./experiments";

const START_DATE = "2027-01-01";
const IDS = fc.sample(fc.noBias(fc.uuid({ version: 4 })), { seed: 6, numRuns: 400 });

function followSuggestions(id: string, days: number, initialLogs: DailyScore[] = []) {
  const logs = [...initialLogs];
  while (logs.length < days) {
    const date = addDays(START_DATE, logs.length);
    logs.push({ date, variant: suggestVariant({ id, days }, logs, date), score: 3 });
  }
  return logs;
}

describe("suggestVariant", () => {
  test("splits the days evenly", () => {
    const property = fc.property(
      fc.uuid({ version: 4 }),
      fc.integer({ min: 6, max: 30 }),
      (id, days) => {
        const logs = followSuggestions(id, days);

        expect(Math.abs(listScores(logs, "A").length - listScores(logs, "B").length)).toBe(
          days % 2,
        );
      },
    );
    fc.assert(property, { seed: 6, numRuns: 50 });
  });

  test("draws each of the 20 balanced orders of six days", () => {
    const orders = IDS.map((id) =>
      followSuggestions(id, 6)
        .map((log) => log.variant)
        .join(""),
    );

    expect(new Set(orders).size).toBe(20);
  });

  test("restores the balance after ignored suggestions", () => {
    const initialLogs = [0, 1, 2].map((index): DailyScore => ({
      date: addDays(START_DATE, index),
      variant: "A",
      score: 3,
    }));

    const logs = followSuggestions(IDS[0], 6, initialLogs);

    expect(logs.map((log) => log.variant).join("")).toBe("AAABBB");
  });

  test("keeps a date's suggestion once that date is logged", () => {
    const logs = followSuggestions(IDS[0], 14);

    const suggestions = logs.map((log) => suggestVariant({ id: IDS[0], days: 14 }, logs, log.date));

    expect(suggestions).toEqual(logs.map((log) => log.variant));
  });
});

test.each([
  [[4, 5, 4, 4, 4], 4.2],
  [[3, 3, 3, 4], 3.3],
  [[], null],
])("the mean of %j is %s", (scores, expectedMean) => {
  expect(calculateMeanScore(scores)).toBe(expectedMean);
});
