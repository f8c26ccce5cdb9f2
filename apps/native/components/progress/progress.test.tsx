import { act, screen } from "@testing-library/react-native";

import { seedRoutine } from "@/dev/seed-habits";
import { pauseRoutines } from "@/stores/routine-writes";
import { stubAchievements, unlockAchievement } from "@/tests/achievement-fixtures";
import { pressButton } from "@/tests/interactions";
import { advanceTimers, renderApp } from "@/tests/render-app";
import { createSignedInDevice, type TestDevice } from "@/tests/test-device";

async function createProgressDevice(timezone = "UTC") {
  const device = await createSignedInDevice({ profile: { timezone } });
  stubAchievements(device.backend, { tasks_50: 12, streak_7: 5 });
  unlockAchievement(device.database, "first_task", "2027-01-11T02:00:00Z");
  await device.syncEngine.syncNow();
  return device;
}

function renderProgress(device: TestDevice) {
  return renderApp(device, { path: "/progress" });
}

describe("level", () => {
  test("shows the total XP", async () => {
    const device = await createProgressDevice();
    seedRoutine(device.store, { historyDayCount: 12 });

    await renderProgress(device);

    expect(screen.getByText("120 XP in total")).toBeOnTheScreen();
  });

  test("shows the progress to the next level", async () => {
    const device = await createProgressDevice();
    seedRoutine(device.store, { historyDayCount: 12 });

    await renderProgress(device);

    expect(screen.getByRole("heading", { name: "Level 1" })).toBeOnTheScreen();
    expect(screen.getByRole("progressbar", { name: "180 XP to level 2" })).toHaveAccessibilityValue(
      { now: 10 },
    );
  });
});

describe("streaks", () => {
  test("shows each routine's current and best streak", async () => {
    const device = await createProgressDevice();
    seedRoutine(device.store, { historyDayCount: 12, isDone: (date) => date !== "2027-01-19" });

    await renderProgress(device);

    expect(
      screen.getByRole("button", { name: "Slow start: 2-day streak, best 9" }),
    ).toBeOnTheScreen();
  });

  test("opens Calendar on the last missed date", async () => {
    const device = await createProgressDevice();
    seedRoutine(device.store, { historyDayCount: 12, isDone: (date) => date > "2027-01-19" });
    await renderProgress(device);
    await pressButton(/^Slow start/);

    await pressButton("Fix Tuesday in Calendar");

    expect(screen.getByRole("radio", { name: / 19 January,/ })).toBeChecked();
  });

  test("offers no repair without a missed date", async () => {
    const device = await createProgressDevice();
    seedRoutine(device.store, { historyDayCount: 12 });
    await renderProgress(device);

    await pressButton(/^Slow start/);

    expect(screen.queryByRole("button", { name: /in Calendar$/ })).toBeNull();
  });

  test("counts a weekly routine's streak in times", async () => {
    const device = await createProgressDevice();
    seedRoutine(device.store, { kind: "weekly", weekdays: [7], historyDayCount: 28 });
    await renderProgress(device);

    await pressButton(/best 4$/);

    expect(screen.getByText("3 more times to reach 7 in a row")).toBeOnTheScreen();
  });

  test("labels the outcome of each of the last seven days", async () => {
    const device = await createProgressDevice();
    const { routine } = seedRoutine(device.store, {
      kind: "weekly",
      weekdays: [1, 2, 3, 4, 5, 6],
      restDaysPerWeek: 1,
      historyDayCount: 6,
      isDone: (date) => date <= "2027-01-18",
    });
    pauseRoutines(device.store, [routine.id], { startDate: "2027-01-21", endDate: "2027-01-21" });
    await renderProgress(device);

    await pressButton(/^Slow start/);

    expect(screen.getAllByRole("img").map((tile) => tile.props["aria-label"])).toEqual([
      "Saturday: Done",
      "Sunday: Not due",
      "Monday: Done",
      "Tuesday: Rest",
      "Wednesday: Missed",
      "Thursday: Paused",
      "Friday: To do",
    ]);
  });

  test("counts down to the next milestone", async () => {
    const device = await createProgressDevice();
    seedRoutine(device.store, { historyDayCount: 13 });
    await renderProgress(device);

    await pressButton(/^Slow start/);

    expect(screen.getByText("1 more day to a 14-day streak")).toBeOnTheScreen();
  });

  test("navigates an account without routines to the editor", async () => {
    await renderProgress(await createProgressDevice());

    await pressButton(/Start your first streak/);

    expect(screen.getByRole("heading", { name: "New routine" })).toBeOnTheScreen();
  });
});

describe("achievements", () => {
  test("lists unlocked ones first, then the nearest to unlocking", async () => {
    await renderProgress(await createProgressDevice());

    const cells = await screen.findAllByRole("button", { name: /locked/ });

    expect(cells.map((cell) => cell.props.accessibilityLabel)).toEqual([
      "First task, unlocked",
      "7-day streak, locked, 5 of 7",
      "50 tasks, locked, 12 of 50",
      "First friend, locked, 0 of 1",
      "Level 5, locked, 0 of 5",
    ]);
  });

  test("dates an unlock in the profile's time zone", async () => {
    await renderProgress(await createProgressDevice("America/Los_Angeles"));

    await pressButton(/^First task/);

    expect(screen.getByText("Unlocked on 10 January 2027")).toBeOnTheScreen();
  });

  test("shows a locked one's rule and progress", async () => {
    await renderProgress(await createProgressDevice());

    await pressButton(/^50 tasks/);

    expect(screen.getByText("Complete 50 tasks.")).toBeOnTheScreen();
    expect(screen.getByText("12 of 50")).toBeOnTheScreen();
  });

  test("updates the progress after a sync", async () => {
    const device = await createProgressDevice();
    const app = await renderProgress(device);
    stubAchievements(device.backend, { tasks_50: 13 });
    device.clock.setNow("2027-01-22T13:00:30Z");

    await act(app.getAccount().syncEngine.syncNow);

    expect(
      await screen.findByRole("button", { name: "50 tasks, locked, 13 of 50" }),
    ).toBeOnTheScreen();
  });

  test("opens offline after a launch that never showed the tab", async () => {
    const device = await createProgressDevice();
    await renderApp(device);
    await advanceTimers(2_000);
    screen.unmount();
    device.network.isOnline = false;

    await renderProgress(device);

    expect(await screen.findByText("Achievements · 1 of 5")).toBeOnTheScreen();
  });

  test("shows a skeleton while the catalogue loads", async () => {
    const device = await createProgressDevice();
    device.backend.stubRoute("GET /achievements", () => new Promise(() => {}));

    await renderProgress(device);

    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  });

  test("shows a message when offline with no cached catalogue", async () => {
    const device = await createProgressDevice();
    device.network.isOnline = false;

    await renderProgress(device);

    expect(
      await screen.findByText("Achievements will appear once you’re online."),
    ).toBeOnTheScreen();
  });

  test("loads on retry after a server error", async () => {
    const device = await createProgressDevice();
    device.backend.restoreRoute("GET /achievements");
    await renderProgress(device);
    await screen.findByText("Achievements didn’t load.");
    stubAchievements(device.backend);

    await pressButton("Try again");

    expect(await screen.findByText("Achievements · 1 of 5")).toBeOnTheScreen();
  });
});
