import { fireEvent, screen } from "@testing-library/react-native";

import { seedRoutine } from "@/dev/seed-habits";
import { listActiveRoutines, listActiveTasks } from "@/domain/habits/habits";
import { enterText, pressButton, pressControl } from "@/tests/interactions";
import { advanceTimers, renderApp } from "@/tests/render-app";
import { createSignedInDevice } from "@/tests/test-device";

async function moveItemUp(label: string) {
  fireEvent(screen.getByLabelText(`Reorder ${label}`), "accessibilityAction", {
    nativeEvent: { actionName: "moveUp" },
  });
  await advanceTimers();
}

describe("a new routine", () => {
  async function openWeeklyEditor() {
    const app = await renderApp(await createSignedInDevice());
    await pressButton("New routine");
    await enterText("Routine name", "Gym");
    await pressControl("radio", "Weekly");
    return app;
  }

  test("takes two taps from a template", async () => {
    const app = await renderApp(await createSignedInDevice());

    await pressButton("Wind down");
    await pressButton("Save");

    expect(listActiveTasks(app.getState()).map((task) => task.title)).toEqual([
      "Read 10 pages",
      "Journal",
    ]);
  });

  test("stores three times a week as four rest days", async () => {
    const app = await openWeeklyEditor();

    await pressControl("tab", "Times a week");
    await pressButton("Save");

    expect(listActiveRoutines(app.getState().routines)).toMatchObject([
      { weekdays: [1, 2, 3, 4, 5, 6, 7], restDaysPerWeek: 4 },
    ]);
  });

  test("stores the chosen weekdays", async () => {
    const app = await openWeeklyEditor();

    await pressControl("checkbox", "Saturday");
    await pressControl("checkbox", "Sunday");
    await pressButton("Save");

    expect(listActiveRoutines(app.getState().routines)).toMatchObject([
      { weekdays: [1, 2, 3, 4, 5] },
    ]);
  });

  test("is not saved without a weekday", async () => {
    await renderApp(await createSignedInDevice());
    await pressButton("Sunday reset");

    await pressControl("checkbox", "Sunday");
    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(/Choose at least one day/);
  });

  test("is saved once a task title that was too long is corrected", async () => {
    const app = await openWeeklyEditor();
    await pressButton("Add task");
    await enterText("Task 1", "x".repeat(81));
    await pressButton("Save");

    await enterText("Task 1", "Squats");
    await pressButton("Save");

    expect(listActiveTasks(app.getState())).toMatchObject([{ title: "Squats" }]);
  });

  test("keeps what was typed when closing is cancelled", async () => {
    await openWeeklyEditor();

    await pressButton("Close");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Routine name")).toHaveDisplayValue("Gym");
  });
});

describe("an existing routine", () => {
  async function openEditor() {
    const device = await createSignedInDevice();
    seedRoutine(device.store, { tasks: ["Stretch", "Make the bed"] });
    seedRoutine(device.store, { name: "Breakfast", tasks: [] });
    const app = await renderApp(device);
    await pressButton("Options for Slow start");
    await pressButton("Edit routine");
    return app;
  }

  test("saves a new order of its tasks", async () => {
    const app = await openEditor();

    await moveItemUp("Make the bed");
    await pressButton("Save");

    expect(listActiveTasks(app.getState()).map((task) => task.title)).toEqual([
      "Make the bed",
      "Stretch",
    ]);
  });

  test("can be moved within its group", async () => {
    const app = await openEditor();
    await pressButton("Order on Today");

    await moveItemUp("Breakfast");

    expect(listActiveRoutines(app.getState().routines).map((routine) => routine.name)).toEqual([
      "Breakfast",
      "Slow start",
    ]);
  });

  test("leaves Today when deleted", async () => {
    await openEditor();

    await pressButton("Delete routine");

    expect(screen.queryByRole("checkbox", { name: "Stretch" })).toBeNull();
  });

  test("returns with its tasks after Undo", async () => {
    await openEditor();
    await pressButton("Delete routine");

    await pressButton("Undo");

    expect(screen.getByText("0 of 2 done")).toBeOnTheScreen();
  });
});
