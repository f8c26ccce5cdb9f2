import { seedRoutine } from "@/dev/seed-habits";
import { addDays, formatTimestamp } from "@/domain/time/dates";
import type { AccountStore } from "@/stores/account-store";
import { completeTask, skipTasks } from "@/stores/completion-writes";
import { pauseRoutines } from "@/stores/routine-writes";
import { buildDeletion, buildInsert } from "@/stores/row-writes";
import { createSignedInDevice, TODAY } from "@/tests/test-device";

import { planNotifications } from "./notification-plan";

async function createStore({ now = `${TODAY}T09:00:00Z`, timezone = "UTC" } = {}) {
  return (await createSignedInDevice({ now, profile: { timezone } })).store;
}

function seedReminder(store: AccountStore, reminderTime = "18:00", seed = {}) {
  const { routine, tasks } = seedRoutine(store, {
    tasks: [{ title: "Read", reminderTime }],
    ...seed,
  });
  return { routine, task: tasks[0] };
}

function seedCapsule(store: AccountStore, openOn: string) {
  const id = store.generateId();
  const createdAt = `${TODAY}T08:00:00Z`;
  store.writeRows([
    buildInsert("timeCapsules", { id, body: "Hello", openOn, createdAt, opened: false }),
  ]);
  return store.getState().timeCapsules[id];
}

function createPlan(store: AccountStore, overrides = {}) {
  const now = store.clock.getNow();
  return planNotifications({
    ...store.getState(),
    now,
    snoozes: [],
    areRemindersEnabled: true,
    ...overrides,
  });
}

function listPlannedTimes(store: AccountStore, overrides = {}) {
  return createPlan(store, overrides).map(({ timestamp }) =>
    formatTimestamp(timestamp).slice(0, 16),
  );
}

describe("a task reminder", () => {
  test("fires in the profile's time zone", async () => {
    const store = await createStore({ timezone: "America/Los_Angeles" });
    seedReminder(store);

    expect(listPlannedTimes(store)[0]).toBe("2027-01-23T02:00");
  });

  test("starts tomorrow when its time has passed", async () => {
    const store = await createStore();
    seedReminder(store, "09:00");

    expect(listPlannedTimes(store)[0]).toBe("2027-01-23T09:00");
  });

  test("fires only on its routine's weekdays", async () => {
    const store = await createStore();
    seedReminder(store, "18:00", { kind: "weekly", weekdays: [1, 3] });

    expect(listPlannedTimes(store).slice(0, 3)).toEqual([
      "2027-01-25T18:00",
      "2027-01-27T18:00",
      "2027-02-01T18:00",
    ]);
  });

  test("is not scheduled on a skipped date", async () => {
    const store = await createStore();
    skipTasks(store, [seedReminder(store).task.id], TODAY);

    expect(listPlannedTimes(store)[0]).toBe("2027-01-23T18:00");
  });

  test("resumes after a pause ends", async () => {
    const store = await createStore();
    pauseRoutines(store, [seedReminder(store).routine.id], {
      startDate: TODAY,
      endDate: "2027-02-04",
    });

    expect(listPlannedTimes(store)[0]).toBe("2027-02-05T18:00");
  });

  test("is not scheduled throughout an open-ended pause", async () => {
    const store = await createStore();
    pauseRoutines(store, [seedReminder(store).routine.id], { startDate: TODAY, endDate: null });

    expect(listPlannedTimes(store)).toEqual([]);
  });

  test("is not scheduled for the rest of a week whose target is met", async () => {
    const store = await createStore();
    seedReminder(store, "18:00", { kind: "weekly", restDaysPerWeek: 4, historyDayCount: 3 });

    expect(listPlannedTimes(store)[0]).toBe("2027-01-25T18:00");
  });

  test.each([
    ["America/New_York", "2027-03-14", "02:30", "2027-03-14T07:00"],
    ["Europe/Berlin", "2027-03-28", "02:30", "2027-03-28T01:00"],
    ["America/Santiago", "2027-09-05", "00:30", "2027-09-05T04:00"],
  ])("fires once, just after the clock gap in %s", async (timezone, date, time, expected) => {
    const store = await createStore({ now: `${addDays(date, -1)}T12:00:00Z`, timezone });
    seedReminder(store, time);

    expect(listPlannedTimes(store).filter((planned) => planned.startsWith(date))).toEqual([
      expected,
    ]);
  });

  test("fires once when its time occurs twice", async () => {
    const store = await createStore({ now: "2027-11-06T12:00:00Z", timezone: "America/New_York" });
    seedReminder(store, "01:30");

    expect(listPlannedTimes(store).slice(0, 2)).toEqual(["2027-11-07T05:30", "2027-11-08T06:30"]);
  });
});

describe("a snooze", () => {
  const timestamp = Date.parse("2027-01-23T00:10:00Z");

  test("keeps its date past midnight", async () => {
    const store = await createStore({ now: "2027-01-23T00:05:00Z" });
    const { task } = seedReminder(store, "23:55", { historyDayCount: 1, isDone: () => false });

    const [first] = createPlan(store, { snoozes: [{ taskId: task.id, date: TODAY, timestamp }] });

    expect(first).toMatchObject({ kind: "snooze", date: TODAY, timestamp });
  });

  test("is not scheduled once its task is done", async () => {
    const store = await createStore();
    const { task } = seedReminder(store);
    completeTask(store, task.id, TODAY);

    const snoozes = [{ taskId: task.id, date: TODAY, timestamp }];

    expect(listPlannedTimes(store, { snoozes })[0]).toBe("2027-01-23T18:00");
  });
});

describe("a time capsule", () => {
  test("is scheduled at 09:00 local time on its date", async () => {
    const store = await createStore({ timezone: "Asia/Tokyo" });
    seedCapsule(store, "2032-06-01");

    expect(listPlannedTimes(store)).toEqual(["2032-06-01T00:00"]);
  });

  test("is not scheduled once deleted", async () => {
    const store = await createStore();
    const capsule = seedCapsule(store, "2027-06-01");
    store.writeRows([buildDeletion("timeCapsules", capsule, store.clock.getNow())]);

    expect(listPlannedTimes(store)).toEqual([]);
  });

  test("is scheduled while task reminders are switched off", async () => {
    const store = await createStore();
    seedReminder(store);
    seedCapsule(store, "2027-06-01");

    expect(listPlannedTimes(store, { areRemindersEnabled: false })).toEqual(["2027-06-01T09:00"]);
  });

  test("beyond the nearest eight is displaced by earlier reminders", async () => {
    const store = await createStore();
    seedReminder(store);
    for (let index = 0; index < 70; index += 1) seedCapsule(store, addDays("2030-01-01", index));

    expect(createPlan(store).filter(({ kind }) => kind === "capsule")).toHaveLength(8);
  });
});
