// Runs the cases that the server's tests also run.

import { calculateStreak } from "@/domain/progress/streak";
import { calculateCompletionXp, calculateLevelProgress } from "@/domain/progress/xp";
import { getLocalDate } from "@/domain/time/dates";
import { createHistory } from "@/tests/habit-fixtures";

import levelCases from "../../../test-vectors/levels.json";
import localDateCases from "../../../test-vectors/local-dates.json";
import streakCases from "../../../test-vectors/streaks.json";
import xpCases from "../../../test-vectors/xp.json";

test.each(streakCases)("streak: $name", ({ today, routine: fields, tasks, expected }) => {
  const { history, routine } = createHistory(today, fields, tasks);

  expect(calculateStreak(history, routine).streak).toEqual(expected);
});

test.each(xpCases)("XP: $name", ({ expected, ...completion }) => {
  expect(calculateCompletionXp(completion)).toBe(expected);
});

test.each(levelCases)("$totalXp XP is level $expected", ({ totalXp, expected }) => {
  expect(calculateLevelProgress(totalXp).level).toBe(expected);
});

test.each(localDateCases)(
  "$timestamp is $expected in $timezone",
  ({ timestamp, timezone, expected }) => {
    expect(getLocalDate(timestamp, timezone)).toBe(expected);
  },
);
