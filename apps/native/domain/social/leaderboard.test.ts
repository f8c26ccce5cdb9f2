import { buildLeaderboard } from "@/tests/social-fixtures";

import { getOwnStanding } from "./leaderboard";

test.each([
  [
    { Imani: 90, Jun: 50, Maya: 35 },
    { kind: "behind", name: "Jun", xp: 15 },
  ],
  [
    { Imani: 90, Jun: 50, Maya: 50 },
    { kind: "behind", name: "Imani", xp: 40 },
  ],
  [{ Imani: 90, Maya: 90, Jun: 50 }, { kind: "tied" }],
  [{ Maya: 90, Imani: 50, Jun: 50 }, { kind: "leading" }],
  [{ Imani: 0, Jun: 0, Maya: 0 }, { kind: "noXp" }],
])("Maya's standing in %j is %j", (xpByName, expected) => {
  expect(getOwnStanding(buildLeaderboard("maya", xpByName))).toEqual(expected);
});
