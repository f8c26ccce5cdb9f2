import { screen } from "@testing-library/react-native";

import { createErrorResponse } from "@/dev/backend/memory-backend";
import type { RowDatabase } from "@/dev/backend/row-database";
import { seedRoutine } from "@/dev/seed-habits";
import type { Schemas } from "@/domain/rows";
import { addDays } from "@/domain/time/dates";
import { createExperiment, logExperimentDay } from "@/stores/experiment-writes";
import { deleteTask } from "@/stores/task-writes";
import { enterText, pressButton, pressControl } from "@/tests/interactions";
import { renderApp } from "@/tests/render-app";
import { createSignedInDevice, LAPSED_PROFILE, TODAY } from "@/tests/test-device";

/** An 8-day experiment from 10 January, whose logs alternate between A with 5 and B with 2. */
async function createExperimentDevice(logCount: number, profile = {}) {
  const device = await createSignedInDevice({ isPro: true, profile });
  const [task] = seedRoutine(device.store).tasks;
  device.clock.setNow("2027-01-10T08:00:00Z");
  const variants = { variantA: "Before coffee", variantB: "After coffee" };
  const id = createExperiment(device.store, { ...variants, taskId: task.id, days: 8 });
  for (let index = 0; index < logCount; index += 1) {
    const entry =
      index % 2 ? ({ variant: "B", score: 2 } as const) : ({ variant: "A", score: 5 } as const);
    logExperimentDay(device.store, id, { ...entry, date: addDays("2027-01-10", index) });
  }
  device.clock.setNow(`${TODAY}T13:00:00Z`);
  device.backend.stubRoute("POST /ai/insight", ({ database }) => storeResult(database, "A wins."));
  const listTodayLogs = () =>
    device.database.listRows("experimentLogs").filter((log) => log.date === TODAY);
  return { ...device, task, path: `/experiments/${id}`, listTodayLogs };
}

/** Analyses only the logs that have reached the server. */
function storeResult(database: RowDatabase, insight: string | null) {
  const [experiment] = database.listRows("experiments");
  const result = {
    verdict: experiment.status === "done" ? "winner" : "leaning",
    leadingVariant: "A",
    dailyScores: database.listRows("experimentLogs"),
  } as Schemas["ExperimentResult"];
  const row = { ...experiment, result, insight };
  database.putRow("experiments", row);
  return row;
}

async function renderExperiment(logCount: number, profile = {}) {
  const device = await createExperimentDevice(logCount, profile);
  return { ...(await renderApp(device, { path: device.path })), device };
}

describe("the list", () => {
  test("offers Pro to a free account", async () => {
    await renderApp(await createSignedInDevice(), { path: "/experiments" });

    await pressButton("Unlock with Pro");

    expect(screen.getByRole("heading", { name: "Emberday Pro" })).toBeOnTheScreen();
  });

  test("asks for a task before the first experiment", async () => {
    await renderApp(await createSignedInDevice({ isPro: true }), { path: "/experiments" });

    await pressButton("New experiment");

    expect(screen.getByText("Add a task first")).toBeOnTheScreen();
  });

  async function deleteFromDetailScreen() {
    await renderApp(await createExperimentDevice(3), { path: "/experiments" });
    await pressButton(/3 of 8 days logged/);
    await pressButton("Delete experiment");
  }

  test("omits a deleted experiment", async () => {
    await deleteFromDetailScreen();

    expect(screen.getByText("Test a habit two ways")).toBeOnTheScreen();
  });

  test("restores a deleted experiment on Undo", async () => {
    await deleteFromDetailScreen();

    await pressButton("Undo");

    expect(screen.getByText("3 of 8 days logged")).toBeOnTheScreen();
  });

  test("explains a link to an unknown experiment", async () => {
    await renderApp(await createSignedInDevice(), { path: "/experiments/unknown" });

    expect(screen.getByText("This experiment is gone")).toBeOnTheScreen();
  });
});

describe("the editor", () => {
  async function fillEditor(variantA: string, variantB: string) {
    const device = await createSignedInDevice({ isPro: true });
    const { tasks } = seedRoutine(device.store, { tasks: ["Stretch", "Read"] });
    await renderApp(device, { path: "/experiments" });
    await pressButton("New experiment");
    await enterText("Variant A", variantA);
    await enterText("Variant B", variantB);
    return { database: device.database, tasks };
  }

  test("creates a 14-day experiment for the chosen task", async () => {
    const { database, tasks } = await fillEditor(" In bed ", "On the sofa");
    await pressButton(/Stretch/);
    await pressButton(/Read/);

    await pressButton("Start experiment");

    expect(database.listRows("experiments")).toMatchObject([
      { taskId: tasks[1].id, variantA: "In bed", variantB: "On the sofa", days: 14 },
    ]);
  });

  test.each([
    ["This can’t be empty.", " "],
    ["Describe something different from variant A.", "in bed"],
    ["Keep it to 500 characters.", "x".repeat(501)],
  ])("refuses a variant with: %s", async (message, variantB) => {
    await fillEditor("In bed", variantB);

    await pressButton("Start experiment");

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test("warns that six days cannot name a winner", async () => {
    await fillEditor("In bed", "On the sofa");

    for (let days = 14; days > 6; days -= 1) await pressButton("Decrease Days");

    expect(screen.getByText(/too few to ever name a winner/)).toBeOnTheScreen();
  });
});

describe("logging", () => {
  test("keeps the latest variant and score of the day", async () => {
    const { device } = await renderExperiment(2);
    await pressControl("radio", /^A: Before coffee/);
    await pressControl("radio", "4 out of 5");

    await pressControl("radio", /^B: After coffee/);

    expect(device.listTodayLogs()).toMatchObject([{ variant: "B", score: 4 }]);
  });

  test("is paused by a lapse", async () => {
    const { device } = await renderExperiment(3, LAPSED_PROFILE);
    expect(screen.getByText("Paused")).toBeOnTheScreen();

    await pressControl("radio", "4 out of 5");

    expect(device.listTodayLogs()).toEqual([]);
  });

  test("resumes at the same day after a renewal", async () => {
    const { device, resumeAt } = await renderExperiment(3, LAPSED_PROFILE);
    const [profile] = device.database.listRows("profiles");

    device.database.putRow("profiles", { ...profile, proUntil: "2027-04-01T00:00:00Z" });
    await resumeAt("2027-03-01T09:00:00Z");

    expect(screen.getByText("Running")).toBeOnTheScreen();
    expect(screen.getByText("Today · Day 4 of 8")).toBeOnTheScreen();
  });
});

describe("results", () => {
  test("show the means after a lapse", async () => {
    await renderExperiment(8, LAPSED_PROFILE);

    expect(screen.getByText("5.0")).toBeOnTheScreen();
  });

  test("show the daily scores after a lapse", async () => {
    await renderExperiment(8, LAPSED_PROFILE);

    expect(screen.getByLabelText("11 January: variant B, scored 2")).toBeOnTheScreen();
  });

  test("name the winner even when the coach fails", async () => {
    const device = await createExperimentDevice(8);
    device.backend.stubRoute("POST /ai/insight", ({ database }) => {
      storeResult(database, null);
      return createErrorResponse(503, "coach_unavailable");
    });

    await renderApp(device, { path: device.path });

    expect(await screen.findByText("Coach is unavailable, try again")).toBeOnTheScreen();
    expect(screen.getByText("Better")).toBeOnTheScreen();
  });

  test("drop an early read once another day is logged", async () => {
    await renderExperiment(4);
    await pressButton("Get an early read");
    expect(screen.getByText("A wins.")).toBeOnTheScreen();

    await pressControl("radio", "1 out of 5");

    expect(screen.queryByText("A wins.")).toBeNull();
  });
});

describe("Today's prompt", () => {
  test("is removed by logging the day", async () => {
    const device = await createExperimentDevice(2);
    await renderApp(device);

    await pressButton("Score it");
    await pressControl("radio", "4 out of 5");

    expect(device.listTodayLogs()).toMatchObject([{ score: 4 }]);
    expect(screen.queryByText("Score it")).toBeNull();
  });

  test("opens the insight after the last log", async () => {
    await renderApp(await createExperimentDevice(7));

    await pressButton("Score it");
    await pressControl("radio", "2 out of 5");

    expect(await screen.findByText("A wins.")).toBeOnTheScreen();
  });

  test("can be dismissed", async () => {
    await renderApp(await createExperimentDevice(2));

    await pressButton("Dismiss");

    expect(screen.queryByText("Score it")).toBeNull();
  });

  test("is absent after a lapse", async () => {
    await renderApp(await createExperimentDevice(2, LAPSED_PROFILE));

    expect(screen.queryByText("Score it")).toBeNull();
  });

  test("is absent when the task is not due", async () => {
    const device = await createExperimentDevice(2);
    deleteTask(device.store, device.task.id);

    await renderApp(device);

    expect(screen.queryByText("Score it")).toBeNull();
  });
});
