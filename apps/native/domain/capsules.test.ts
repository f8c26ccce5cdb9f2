import { seedRoutine } from "@/dev/seed-habits";
import { createSignedInDevice, TODAY } from "@/tests/test-device";

import {
  calculateElapsedFraction,
  createLetterPreview,
  getSealedPeriod,
  groupCapsules,
  measureLetterAge,
  restoreDraft,
  summarizeSealedPeriod,
  type TimeCapsule,
} from "./capsules";

function buildCapsule(openOn: string, fields: Partial<TimeCapsule> = {}): TimeCapsule {
  const createdAt = "2027-01-01T03:00:00Z";
  const defaults = { body: null, opened: false, createdAt, updatedAt: createdAt, deletedAt: null };
  return { ...defaults, id: openOn, openOn, ...fields };
}

describe("groupCapsules", () => {
  test("makes a capsule ready on openOn and not before", () => {
    const due = buildCapsule(TODAY);
    const tomorrow = buildCapsule("2027-01-23");

    expect(groupCapsules({ due, tomorrow }, TODAY)).toEqual({
      ready: [due],
      sealed: [tomorrow],
      opened: [],
    });
  });

  test("lists the nearest sealed capsule first", () => {
    const april = buildCapsule("2027-04-01");
    const march = buildCapsule("2027-03-01");

    expect(groupCapsules({ april, march }, TODAY).sealed).toEqual([march, april]);
  });

  test("lists the latest opened capsule first", () => {
    const earlier = buildCapsule("2027-01-02", { opened: true });
    const later = buildCapsule("2027-01-09", { opened: true });

    expect(groupCapsules({ earlier, later }, TODAY).opened).toEqual([later, earlier]);
  });
});

test("a draft whose date has arrived keeps its body and gets the default date", () => {
  expect(restoreDraft({ body: "Hello", openOn: TODAY }, TODAY)).toEqual({
    body: "Hello",
    openOn: "2027-02-22",
  });
});

test("the written date is in the profile's time zone", () => {
  expect(getSealedPeriod(buildCapsule(TODAY), "America/New_York").writtenOn).toBe("2026-12-31");
});

test.each([
  ["2027-01-21", "2027-01-25", 0.25],
  [TODAY, TODAY, 0],
])("the elapsed fraction from %s to %s is %d", (writtenOn, openOn, expected) => {
  expect(calculateElapsedFraction({ writtenOn, openOn }, TODAY)).toBe(expected);
});

test("a preview joins the letter's lines", () => {
  expect(createLetterPreview("Dear me,\n\nWell done.\n")).toBe("Dear me, Well done.");
});

test("the summary counts the completions from the written date through openOn", async () => {
  const { store } = await createSignedInDevice();
  seedRoutine(store, { tasks: ["Stretch"], historyDayCount: 40 });
  const period = { writtenOn: "2026-12-30", openOn: "2027-01-02" };

  expect(summarizeSealedPeriod(period, store.getState().completions)).toEqual({
    dayCount: 3,
    completionCount: 4,
    xp: 40,
  });
});

test.each([
  ["2027-01-08", 1, "day"],
  ["2026-12-01", 1, "month"],
  ["2026-11-09", 2, "month"],
  ["2026-01-10", 1, "year"],
])("on 2027-01-08 a letter written on %s has an age of %d %s", (writtenOn, count, unit) => {
  expect(measureLetterAge(writtenOn, "2027-01-08")).toEqual({ unit, count });
});
