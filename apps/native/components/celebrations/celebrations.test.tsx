import { act, screen } from "@testing-library/react-native";

import { seedRoutine } from "@/dev/seed-habits";
import { listDates } from "@/domain/time/dates";
import { CELEBRATION_RECORD } from "@/stores/celebration-record";
import { completeTask } from "@/stores/completion-writes";
import { stubAchievements, unlockAchievement } from "@/tests/achievement-fixtures";
import { pressButton, pressControl } from "@/tests/interactions";
import { advanceTimers, renderApp } from "@/tests/render-app";
import { createDevice, createSignedInDevice, TODAY } from "@/tests/test-device";

const IDLE_WAIT_MS = 800;

/** Opens Today with one task, "Stretch", done on each of the previous `streakDayCount` days. */
async function renderStreak(streakDayCount: number, seed = {}) {
  const device = await createSignedInDevice();
  stubAchievements(device.backend);
  const { tasks } = seedRoutine(device.store, { historyDayCount: streakDayCount, ...seed });
  await device.syncEngine.syncNow();
  const app = await renderApp(device);
  act(() => app.getAccount().deviceValues.setValue(CELEBRATION_RECORD, null));
  return { device, app, task: tasks[0], ...app.getAccount() };
}

async function toggleTask() {
  await pressControl("checkbox", "Stretch");
}

/** Waits past the idle delay, and returns the title of the celebration on screen, if any. */
async function findCelebrationTitle() {
  await advanceTimers(IDLE_WAIT_MS);
  const isOpen = screen.queryByRole("button", { name: "Keep going" }) !== null;
  return isOpen ? screen.getByRole("heading").props.children : null;
}

async function dismissCelebration() {
  await advanceTimers(IDLE_WAIT_MS);
  await pressButton("Keep going");
}

describe("a level", () => {
  test("is celebrated when a completion reaches it", async () => {
    await renderStreak(9);

    await toggleTask();

    expect(await findCelebrationTitle()).toBe("Level 1");
  });

  test("is celebrated while the server hangs", async () => {
    const { device } = await renderStreak(9);
    device.backend.stubRoute("POST /sync/push", () => new Promise(() => {}));

    await toggleTask();
    await advanceTimers(4_000);

    expect(await findCelebrationTitle()).toBe("Level 1");
  });

  test("shares its celebration with an achievement from the same completion", async () => {
    const { device } = await renderStreak(9);
    unlockAchievement(device.database, "tasks_50");

    await toggleTask();

    expect(await findCelebrationTitle()).toBe("Level 1");
    expect(screen.getByText("50 tasks")).toBeOnTheScreen();
  });
});

describe("a streak", () => {
  test.each([7, 50, 200])("of %i days is celebrated", async (dayCount) => {
    await renderStreak(dayCount - 1);

    await toggleTask();

    expect(await findCelebrationTitle()).toBe(`${dayCount}-day streak`);
  });

  test("between milestones is not celebrated", async () => {
    await renderStreak(7);

    await toggleTask();

    expect(await findCelebrationTitle()).toBeNull();
  });

  test("and its achievement are shown as one", async () => {
    const { device } = await renderStreak(6);
    unlockAchievement(device.database, "streak_7");

    await toggleTask();
    await findCelebrationTitle();

    expect(screen.getByText("Achievement unlocked")).toBeOnTheScreen();
    expect(screen.getAllByText("7-day streak")).toHaveLength(1);
  });
});

describe("nothing is celebrated twice", () => {
  test.each([
    ["streak", 6],
    ["level", 9],
  ])("when a %s is lost and regained by unchecking", async (_, streakDayCount) => {
    await renderStreak(streakDayCount);
    await toggleTask();
    await dismissCelebration();

    await toggleTask();
    await advanceTimers(IDLE_WAIT_MS);
    await toggleTask();

    expect(await findCelebrationTitle()).toBeNull();
  });

  test.each([
    ["streak_7", 6],
    ["level_5", 149],
  ] as const)("when %s syncs after an offline celebration", async (code, streakDayCount) => {
    const { device, app } = await renderStreak(streakDayCount);
    await app.setOnline(false);
    await toggleTask();
    await dismissCelebration();

    unlockAchievement(device.database, code);
    await app.setOnline(true);

    expect(await findCelebrationTitle()).toBeNull();
  });

  test("when an achievement's row is pulled again", async () => {
    const { device, syncEngine } = await renderStreak(0);
    unlockAchievement(device.database, "first_friend");
    await act(syncEngine.syncNow);
    await dismissCelebration();

    unlockAchievement(device.database, "first_friend");
    await act(syncEngine.syncNow);

    expect(await findCelebrationTitle()).toBeNull();
  });
});

test("a first sync celebrates nothing", async () => {
  const device = await createSignedInDevice();
  stubAchievements(device.backend);
  const { tasks } = seedRoutine(device.store, { historyDayCount: 13 });
  completeTask(device.store, tasks[0].id, TODAY);
  unlockAchievement(device.database, "first_task");
  await device.syncEngine.syncNow();
  await renderApp(createDevice(device));

  await pressButton("Continue with Google");
  await screen.findByRole("checkbox", { name: "Stretch" });

  expect(await findCelebrationTitle()).toBeNull();
});

test("a celebration waits until the open editor closes", async () => {
  const { device, syncEngine } = await renderStreak(0);
  await pressButton("Add task");
  unlockAchievement(device.database, "first_friend");
  await act(syncEngine.syncNow);
  expect(await findCelebrationTitle()).toBeNull();

  await pressButton("Close");

  expect(await findCelebrationTitle()).toBe("First friend");
});

describe("an import", () => {
  test("gets one celebration for achievements that arrive over several syncs", async () => {
    const { device, store, task } = await renderStreak(6, { isDone: () => false });
    async function importBatch(date: string, code: "first_task" | "tasks_50") {
      unlockAchievement(device.database, code);
      completeTask(store, task.id, date, "import");
      await new Promise((resolve) => setTimeout(resolve, 5_000));
    }

    act(() => {
      void store.suspendStreaksDuring(async () => {
        await importBatch("2027-01-16", "first_task");
        await importBatch("2027-01-17", "tasks_50");
      });
    });
    await advanceTimers(10_000);

    expect(await findCelebrationTitle()).toBe("50 tasks");
    expect(screen.getByText("First task")).toBeOnTheScreen();
  });

  test("made offline is celebrated only once it has synced", async () => {
    const { device, app, store, task } = await renderStreak(6, { isDone: () => false });
    await app.setOnline(false);
    act(() => {
      void store.suspendStreaksDuring(async () => {
        for (const date of listDates("2027-01-16", TODAY))
          completeTask(store, task.id, date, "import");
      });
    });
    await advanceTimers(10);
    expect(await findCelebrationTitle()).toBeNull();

    unlockAchievement(device.database, "streak_7");
    await app.setOnline(true);

    expect(await findCelebrationTitle()).toBe("7-day streak");
  });
});
