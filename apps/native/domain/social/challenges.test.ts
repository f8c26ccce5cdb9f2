import { TODAY } from "@/tests/test-device";

import openApi from "../../../server/openapi.json";
import {
  calculateDailyShare,
  createChallengeSchema,
  getNewChallengeValues,
  MAX_CHALLENGE_TARGET,
  type ChallengeValues,
} from "./challenges";

const VALUES = { ...getNewChallengeValues(TODAY), title: "Gym month" };

function listInvalidFields(changes: Partial<ChallengeValues>) {
  const { error } = createChallengeSchema(TODAY).safeParse({ ...VALUES, ...changes });
  return error?.issues.flatMap((issue) => issue.path) ?? [];
}

test("the highest target is the server's", () => {
  const { target } = openApi.components.schemas.CreateChallengeRequest.properties;
  expect(MAX_CHALLENGE_TARGET).toBe(target.maximum);
});

test.each(["1", " 12 ", "1000000"])("the target %j is valid", (target) => {
  expect(listInvalidFields({ target })).toEqual([]);
});

test.each(["", "0", "-1", "1.5", "1e3", "1000001"])("the target %j is invalid", (target) => {
  expect(listInvalidFields({ target })).toEqual(["target"]);
});

test("a challenge can last one day", () => {
  expect(listInvalidFields({ endDate: TODAY })).toEqual([]);
});

test("an end date before the start date is invalid", () => {
  expect(listInvalidFields({ startDate: "2027-02-02", endDate: "2027-02-01" })).toEqual([
    "endDate",
  ]);
});

test("an end date in the past is invalid", () => {
  expect(listInvalidFields({ startDate: "2027-01-01", endDate: "2027-01-21" })).toEqual([
    "endDate",
  ]);
});

test("the daily share counts both the first and the last day", () => {
  expect(calculateDailyShare({ ...VALUES, target: "30", endDate: "2027-01-24" })).toBe(10);
});

test("there is no daily share below one a day", () => {
  expect(calculateDailyShare({ ...VALUES, target: "2", endDate: "2027-01-24" })).toBeNull();
});
