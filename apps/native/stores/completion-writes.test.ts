import { seedRoutine } from "@/dev/seed-habits";
import { listSubtasks } from "@/domain/habits/habits";
import { createSignedInDevice, TODAY } from "@/tests/test-device";

import { completeTask, reopenTasks, skipTasks } from "./completion-writes";
import { updateProfile } from "./profile-writes";
import { buildSubtaskWrites } from "./task-writes";

describe("XP", () => {
  test("unchecking after deleting five subtasks leaves none", async () => {
    const { store } = await createSignedInDevice();
    const [task] = seedRoutine(store, {
      tasks: [{ title: "Stretch", subtasks: ["a", "b", "c", "d", "e"] }],
    }).tasks;
    completeTask(store, task.id, TODAY);
    store.writeRows(
      buildSubtaskWrites(store, task.id, listSubtasks(store.getState().subtasks, task.id), []),
    );

    reopenTasks(store, [task.id], TODAY);

    expect(store.getState().totalXp).toBe(0);
  });

  test("checking a past date again restores its award", async () => {
    const { store } = await createSignedInDevice();
    const [task] = seedRoutine(store, { historyDayCount: 5 }).tasks;
    reopenTasks(store, [task.id], "2027-01-18");

    completeTask(store, task.id, "2027-01-18");

    expect(store.getState().totalXp).toBe(50);
  });

  test("completing a date that was skipped on time earns none two days later", async () => {
    const { store, clock } = await createSignedInDevice();
    const [task] = seedRoutine(store).tasks;
    skipTasks(store, [task.id], TODAY);
    clock.setNow("2027-01-24T09:00:00Z");
    store.refreshState();

    completeTask(store, task.id, TODAY);

    expect(store.getState().totalXp).toBe(0);
  });
});

describe("dates", () => {
  test("a completion at 20:25 in Los Angeles has the local date", async () => {
    const device = await createSignedInDevice({
      now: "2027-01-06T20:25:00-08:00",
      profile: { timezone: "America/Los_Angeles" },
    });
    const [task] = seedRoutine(device.store).tasks;

    completeTask(device.store, task.id, device.store.getState().today);
    await device.syncEngine.syncNow();

    expect(device.database.listRows("completions")).toMatchObject([{ date: "2027-01-06" }]);
  });

  test.each(["2027-11-07T01:30:00-05:00", "2027-11-07T23:30:00-05:00"])(
    "New York's 25-hour day counts once at %s",
    async (now) => {
      const { store, clock } = await createSignedInDevice({
        now: "2027-11-07T00:30:00-04:00",
        profile: { timezone: "America/New_York" },
      });
      const { routine, tasks } = seedRoutine(store, { historyDayCount: 5 });
      completeTask(store, tasks[0].id, store.getState().today);

      clock.setNow(now);
      store.refreshState();

      expect(store.getState().streaks[routine.id].current).toBe(6);
    },
  );

  test("flying from Tokyo into the previous date earns nothing twice", async () => {
    const { store, clock } = await createSignedInDevice({
      now: "2027-06-09T00:30:00+09:00",
      profile: { timezone: "Asia/Tokyo" },
    });
    const { routine, tasks } = seedRoutine(store, { historyDayCount: 10 });
    clock.setNow("2027-06-08T18:30:00-07:00");
    updateProfile(store, { timezone: "America/Los_Angeles" });

    completeTask(store, tasks[0].id, store.getState().today);

    expect(store.getState()).toMatchObject({
      today: "2027-06-08",
      totalXp: 100,
      streaks: { [routine.id]: { current: 10 } },
    });
  });
});
