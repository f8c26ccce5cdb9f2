import { screen } from "@testing-library/react-native";

import { seedRoutine, type RoutineSeed } from "@/dev/seed-habits";
import { completeTask } from "@/stores/completion-writes";
import { deleteRoutine, pauseRoutines } from "@/stores/routine-writes";
import { buildMissedTuesdaySeed, TUESDAY } from "@/tests/habit-fixtures";
import { pressButton, pressControl } from "@/tests/interactions";
import { renderApp } from "@/tests/render-app";
import { createSignedInDevice, createUnsyncedDevice, TODAY } from "@/tests/test-device";

const MISSED_TUESDAY = buildMissedTuesdaySeed(10);

async function openCalendar(seed: RoutineSeed) {
  const device = await createSignedInDevice();
  const { routine } = seedRoutine(device.store, seed);
  const app = await renderApp(device, { path: "/calendar" });
  return { ...app, getStreak: () => app.getState().streaks[routine.id].current };
}

function getDateCell(date: string) {
  return screen.getByRole("radio", { name: new RegExp(` ${date},`) });
}

async function selectDate(date: string) {
  await pressControl("radio", new RegExp(` ${date},`));
}

describe("the month", () => {
  test("prompts an account without routines to create one", async () => {
    await renderApp(await createSignedInDevice(), { path: "/calendar" });

    await pressButton("New routine");

    expect(screen.getByRole("heading", { name: "New routine" })).toBeOnTheScreen();
  });

  test("shows its rate without counting today's open tasks", async () => {
    await openCalendar(MISSED_TUESDAY);

    expect(screen.getByText("90% this month")).toBeOnTheScreen();
  });

  test("shows how many of a date's tasks were done", async () => {
    await openCalendar({
      tasks: ["Stretch", "Walk", "Read"],
      historyDayCount: 3,
      isDone: (_, title) => title !== "Walk",
    });

    expect(getDateCell("19 January")).toHaveAccessibleName(/2 of 3 done$/);
  });

  test("selects today again once the date has changed", async () => {
    const app = await openCalendar(MISSED_TUESDAY);
    await selectDate("19 January");

    await app.resumeAt("2027-02-02T13:00:00Z");

    expect(getDateCell("2 February")).toBeChecked();
  });

  test("selects today for a link with an invalid date", async () => {
    const path = `/calendar?date=2026-02-31&selectedOn=${TODAY}`;

    await renderApp(await createSignedInDevice(), { path });

    expect(getDateCell("22 January")).toBeChecked();
  });

  test("marks a missed day", async () => {
    await openCalendar(MISSED_TUESDAY);

    expect(getDateCell("19 January")).toHaveAccessibleName(/Missed$/);
  });

  test("marks a rest day", async () => {
    await openCalendar({ ...MISSED_TUESDAY, kind: "weekly", restDaysPerWeek: 1 });

    expect(getDateCell("19 January")).toHaveAccessibleName(/Rest day$/);
  });

  test("marks a paused day", async () => {
    const device = await createSignedInDevice();
    const { routine } = seedRoutine(device.store, MISSED_TUESDAY);
    pauseRoutines(device.store, [routine.id], { startDate: TUESDAY, endDate: TUESDAY });

    await renderApp(device, { path: "/calendar" });

    expect(getDateCell("19 January")).toHaveAccessibleName(/Paused$/);
  });

  test("keeps the past of a deleted routine", async () => {
    const device = await createSignedInDevice();
    deleteRoutine(device.store, seedRoutine(device.store, { historyDayCount: 3 }).routine.id);

    await renderApp(device, { path: "/calendar" });

    expect(getDateCell("19 January")).toHaveAccessibleName(/1 of 1 done$/);
  });

  test("pages back as far as the first task", async () => {
    await openCalendar({ historyDayCount: 30 });

    await pressButton("Previous month");

    expect(screen.getByText("100% in Dec 2026")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Previous month" })).toBeDisabled();
  });

  test.each(["Next month", "Back to today"])("returns to today with %s", async (buttonName) => {
    await openCalendar({ historyDayCount: 30 });
    await pressButton("Previous month");

    await pressButton(buttonName);

    expect(getDateCell("22 January")).toBeChecked();
  });

  test("follows today into a new month", async () => {
    const app = await openCalendar({});

    await app.resumeAt("2027-02-01T07:00:00Z");

    expect(getDateCell("1 February")).toBeChecked();
  });
});

describe("the selected day", () => {
  test("shows its completions and XP", async () => {
    await openCalendar({ tasks: ["Stretch", "Walk"], historyDayCount: 3 });

    await selectDate("20 January");

    expect(screen.getByText("2 of 2 · 20 XP")).toBeOnTheScreen();
  });

  test("shows a completion's time in the profile's time zone", async () => {
    const device = await createSignedInDevice({ profile: { timezone: "America/New_York" } });
    seedRoutine(device.store, { historyDayCount: 3 });
    await renderApp(device, { path: "/calendar" });

    await selectDate("20 January");

    expect(screen.getByText(/^0?7:00$/)).toBeOnTheScreen();
  });

  test("shows a message when nothing was due", async () => {
    await openCalendar({ kind: "weekly", weekdays: [1] });

    expect(screen.getByText("No task was planned for this day.")).toBeOnTheScreen();
  });

  test("lists a task that was done although it was not due", async () => {
    const device = await createSignedInDevice();
    const { tasks } = seedRoutine(device.store, { kind: "weekly", weekdays: [1] });
    completeTask(device.store, tasks[0].id, TODAY);

    await renderApp(device, { path: "/calendar" });

    expect(screen.getByRole("checkbox", { name: "Stretch" })).toBeChecked();
  });

  test("repairs the streak at once, even offline", async () => {
    const app = await openCalendar(buildMissedTuesdaySeed(6));
    await app.setOnline(false);
    await selectDate("19 January");

    await pressControl("checkbox", "Stretch");

    expect(screen.getByText("Slow start is on a 6-day streak.")).toBeOnTheScreen();
  });

  test("ends the streak when a task is unchecked", async () => {
    const app = await openCalendar({ historyDayCount: 6 });
    await selectDate("19 January");

    await pressControl("checkbox", "Stretch");

    expect(app.getStreak()).toBe(2);
  });

  test("repairs the streak when the missed task is skipped", async () => {
    const app = await openCalendar(MISSED_TUESDAY);
    await selectDate("19 January");

    await pressButton("Options for Stretch");
    await pressButton(/^Skip/);

    expect(app.getStreak()).toBe(9);
  });

  test("can be skipped as a whole", async () => {
    await openCalendar({ ...MISSED_TUESDAY, historyDayCount: 4, tasks: ["Stretch", "Walk"] });
    await selectDate("19 January");

    await pressButton("Skip the whole day");

    expect(getDateCell("19 January")).toHaveAccessibleName(/Skipped$/);
  });

  test("is editable six days back", async () => {
    await openCalendar({ historyDayCount: 10 });

    await selectDate("16 January");

    expect(screen.getByRole("checkbox", { name: "Stretch" })).toBeEnabled();
  });

  test("is read-only seven days back", async () => {
    await openCalendar({ historyDayCount: 10, isDone: () => false });

    await selectDate("15 January");

    expect(screen.getByText("Only the last 7 days can be changed.")).toBeOnTheScreen();
    expect(screen.queryByRole("checkbox")).toBeNull();
    expect(screen.queryByRole("button", { name: /^(Skip|Options)/ })).toBeNull();
  });

  test("opens a task's page from a read-only row", async () => {
    await openCalendar({ historyDayCount: 10 });
    await selectDate("15 January");

    await pressButton("Stretch");

    expect(await screen.findByLabelText("Best run: 10")).toBeOnTheScreen();
  });
});

test("Calendar waits for the first sync", async () => {
  const device = await createUnsyncedDevice();

  await renderApp(device, { path: "/calendar" });

  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});
