import { screen } from "@testing-library/react-native";

import { seedRoutine, type RoutineSeed } from "@/dev/seed-habits";
import { addDays, listDates } from "@/domain/time/dates";
import { reopenTasks, saveCompletionNote, skipTasks } from "@/stores/completion-writes";
import { pauseRoutines } from "@/stores/routine-writes";
import { deleteTask } from "@/stores/task-writes";
import { buildMissedTuesdaySeed, TUESDAY } from "@/tests/habit-fixtures";
import { enterText, pressButton } from "@/tests/interactions";
import { renderApp } from "@/tests/render-app";
import { createSignedInDevice, createUnsyncedDevice, TODAY } from "@/tests/test-device";

const MISSED_TUESDAY = buildMissedTuesdaySeed(14);

async function seedTask(seed: RoutineSeed = { historyDayCount: 14 }) {
  const device = await createSignedInDevice();
  const { routine, tasks } = seedRoutine(device.store, seed);
  const taskId = tasks[0].id;
  const openPage = () => renderApp(device, { path: `/tasks/${taskId}` });
  return { store: device.store, routineId: routine.id, taskId, openPage };
}

describe("a task's page", () => {
  test("shows the current and the best run", async () => {
    const { openPage } = await seedTask(MISSED_TUESDAY);

    await openPage();

    expect(screen.getByLabelText("Current run: 2")).toBeOnTheScreen();
    expect(screen.getByLabelText("Best run: 11")).toBeOnTheScreen();
  });

  test("rates the last 30 days, without today's open task", async () => {
    const { openPage } = await seedTask(buildMissedTuesdaySeed(60));

    await openPage();

    expect(screen.getByText("28 of 29 done")).toBeOnTheScreen();
  });

  test("leaves paused and skipped dates out of the rate", async () => {
    const { store, routineId, taskId, openPage } = await seedTask(MISSED_TUESDAY);
    pauseRoutines(store, [routineId], { startDate: TUESDAY, endDate: TUESDAY });
    skipTasks(store, [taskId], "2027-01-20");

    await openPage();

    expect(screen.getByText("12 of 12 done")).toBeOnTheScreen();
  });

  test("has no rate for a new task", async () => {
    const { openPage } = await seedTask({});

    await openPage();

    expect(screen.getAllByText("Nothing to count yet")).toHaveLength(2);
  });

  test("has no weekday chart for a new task", async () => {
    const { openPage } = await seedTask({});

    await openPage();

    expect(screen.queryByText("By weekday")).toBeNull();
  });

  test("starts the heatmap at the task's start month", async () => {
    const { openPage } = await seedTask({ historyDayCount: 30 });

    await openPage();

    expect(screen.getByRole("img", { name: /^Days by month/ })).toHaveTextContent(/^DecJan1/);
  });

  test("rates each weekday", async () => {
    const { openPage } = await seedTask({ ...MISSED_TUESDAY, kind: "weekly", weekdays: [1, 2] });

    await openPage();

    expect(screen.getByLabelText("Monday: 100%")).toBeOnTheScreen();
    expect(screen.getByLabelText("Tuesday: 50%")).toBeOnTheScreen();
    expect(screen.getByLabelText("Wednesday: Nothing due")).toBeOnTheScreen();
  });

  test("charts the last 12 months", async () => {
    const { openPage } = await seedTask(buildMissedTuesdaySeed(365));

    await openPage();

    expect(screen.getByLabelText("Days by month: 354 done, 1 missed")).toBeOnTheScreen();
  });

  test("pages back to the previous 12 months", async () => {
    const { openPage } = await seedTask({ historyDayCount: 365 });
    await openPage();

    await pressButton("Previous 12 months");

    expect(screen.getByLabelText("Days by month: 10 done, 0 missed")).toBeOnTheScreen();
  });

  test("opens the task editor", async () => {
    const { openPage } = await seedTask();
    await openPage();

    await pressButton("Edit task");

    expect(screen.getByDisplayValue("Stretch")).toBeOnTheScreen();
  });

  test("is read-only for a deleted task", async () => {
    const { store, taskId, openPage } = await seedTask();
    deleteTask(store, taskId);

    await openPage();

    expect(screen.getByText("This task was deleted. Its history stays.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Edit task" })).toBeNull();
  });

  test("shows a message and a back button when no task has the id", async () => {
    await renderApp(await createSignedInDevice(), { path: "/tasks/unknown" });

    expect(screen.getByText("This task isn’t here")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Back" })).toBeOnTheScreen();
  });
});

describe("a task's notes", () => {
  test("are listed newest first", async () => {
    const { store, taskId, openPage } = await seedTask();
    saveCompletionNote(store, taskId, "2027-01-10", "Felt stiff");
    saveCompletionNote(store, taskId, "2027-01-20", "Felt loose");

    await openPage();

    const notes = screen.getAllByText(/^Felt/).map((text) => text.props.children);
    expect(notes).toEqual(["Felt loose", "Felt stiff"]);
  });

  test("omit the note of an unchecked completion", async () => {
    const { store, taskId, openPage } = await seedTask();
    saveCompletionNote(store, taskId, TUESDAY, "Felt stiff");
    reopenTasks(store, [taskId], TUESDAY);

    await openPage();

    expect(screen.getByText("No notes in these months")).toBeOnTheScreen();
  });

  test("are shown ten at a time", async () => {
    const { store, taskId, openPage } = await seedTask();
    for (const date of listDates(addDays(TODAY, -11), TODAY))
      saveCompletionNote(store, taskId, date, "Felt fine");
    await openPage();
    expect(screen.getAllByText("Felt fine")).toHaveLength(10);

    await pressButton("Show more notes");

    expect(screen.getAllByText("Felt fine")).toHaveLength(12);
  });

  test("can be edited", async () => {
    const { store, taskId, openPage } = await seedTask();
    saveCompletionNote(store, taskId, TUESDAY, "Felt stiff");
    await openPage();

    await pressButton(/Felt stiff/);
    await enterText("Note", "Felt loose");
    await pressButton("Save");

    expect(await screen.findByText("Felt loose")).toBeOnTheScreen();
  });
});

test("a link to a task waits for the first sync", async () => {
  const device = await createUnsyncedDevice();

  await renderApp(device, { path: "/tasks/unsynced" });

  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});
