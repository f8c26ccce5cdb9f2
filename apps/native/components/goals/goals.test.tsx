import { screen } from "@testing-library/react-native";

import { seedRoutine } from "@/dev/seed-habits";
import { createGoal, setGoalArchived } from "@/stores/goal-writes";
import { deleteRoutine } from "@/stores/routine-writes";
import { enterText, pressButton, pressControl } from "@/tests/interactions";
import { renderApp } from "@/tests/render-app";
import { createSignedInDevice, createUnsyncedDevice } from "@/tests/test-device";

/** In four days, Stretch was done four times and Jog once. Read is not linked. */
async function seedGoal(targetDate: string | null = null) {
  const device = await createSignedInDevice();
  const goalId = createGoal(device.store, { title: "Run a 10K", targetDate });
  const { routine, tasks } = seedRoutine(device.store, {
    tasks: [{ title: "Stretch", goalId }, { title: "Jog", goalId }, "Read"],
    historyDayCount: 4,
    isDone: (date, title) => title === "Stretch" || date === "2027-01-21",
  });
  return {
    store: device.store,
    goalId,
    routine,
    tasks,
    openList: () => renderApp(device, { path: "/goals" }),
    openPage: () => renderApp(device, { path: `/goals/${goalId}` }),
  };
}

async function openNewGoalEditor() {
  const app = await renderApp(await createSignedInDevice(), { path: "/goals" });
  await pressButton("New goal");
  return { ...app, listStoredGoals: () => Object.values(app.getState().goals) };
}

describe("the goal list", () => {
  test("explains goals when there are none", async () => {
    await renderApp(await createSignedInDevice(), { path: "/goals" });

    expect(screen.getByText("What’s it all for?")).toBeOnTheScreen();
  });

  test("shows a goal's task count and target date", async () => {
    const { openList } = await seedGoal("2027-04-18");

    await openList();

    expect(screen.getByText("2 tasks · 18 Apr 2027")).toBeOnTheScreen();
  });

  test("rates a goal by its linked tasks", async () => {
    const { openList } = await seedGoal();

    await openList();

    expect(screen.getByRole("button", { name: /Run a 10K/ })).toHaveTextContent(/63%/);
  });

  test("does not count the tasks of a deleted routine", async () => {
    const { store, routine, openList } = await seedGoal();
    deleteRoutine(store, routine.id);

    await openList();

    expect(screen.getByText("No tasks yet")).toBeOnTheScreen();
  });

  test.each([
    ["2027-02-21", "30 days left"],
    ["2027-01-23", "1 day left"],
    ["2027-01-22", "Due today"],
    ["2027-01-20", "2 days ago"],
  ])("describes the target date %s as %s", async (targetDate, expected) => {
    const { openList } = await seedGoal(targetDate);

    await openList();

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test("puts the nearest target date first", async () => {
    const { store, openList } = await seedGoal();
    createGoal(store, { title: "Run a marathon", targetDate: "2027-10-01" });
    createGoal(store, { title: "Run a mile", targetDate: "2027-02-01" });

    await openList();

    const titles = screen.getAllByText(/^Run a/).map((text) => text.props.children);
    expect(titles).toEqual(["Run a mile", "Run a marathon", "Run a 10K"]);
  });

  test("restores an archived goal", async () => {
    const { store, goalId, openList } = await seedGoal();
    setGoalArchived(store, goalId, true);
    await openList();

    await pressButton("Restore Run a 10K");

    expect(screen.getByText("1 in progress")).toBeOnTheScreen();
  });
});

describe("the goal editor", () => {
  test("creates a goal with a target date, even offline", async () => {
    const app = await openNewGoalEditor();
    await app.setOnline(false);

    await enterText("Goal title", " Run a 10K ");
    await pressControl("switch", "Target date");
    await enterText("Reach it by", "2027-06-01");
    await pressButton("Save");

    expect(app.listStoredGoals()).toMatchObject([{ title: "Run a 10K", targetDate: "2027-06-01" }]);
  });

  test("navigates to the new goal's page", async () => {
    await openNewGoalEditor();

    await enterText("Goal title", "Run a 10K");
    await pressButton("Save");

    expect(await screen.findByText("What gets you there?")).toBeOnTheScreen();
  });

  test.each([
    ["a blank title", " ", "This can’t be empty."],
    ["a title of 81 characters", "a".repeat(81), "Keep it to 80 characters."],
  ])("refuses %s", async (_, title, expectedError) => {
    const app = await openNewGoalEditor();

    await enterText("Goal title", title);
    await pressButton("Save");

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(app.listStoredGoals()).toEqual([]);
  });

  test("asks before discarding an edit", async () => {
    await openNewGoalEditor();
    await enterText("Goal title", "Run");

    await pressButton("Close");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("saves changes to an existing goal", async () => {
    const { goalId, openPage } = await seedGoal("2027-04-18");
    const app = await openPage();
    await pressButton("Edit goal");

    await enterText("Goal title", "Run a 5K");
    await pressControl("switch", "Target date");
    await pressButton("Save");

    expect(app.getState().goals[goalId]).toMatchObject({ title: "Run a 5K", targetDate: null });
  });
});

describe("a goal's page", () => {
  test("lists only the linked tasks, with their rates", async () => {
    const { openPage } = await seedGoal();

    await openPage();

    expect(screen.getByRole("button", { name: /Jog/ })).toHaveTextContent(/25%/);
    expect(screen.queryByText("Read")).toBeNull();
  });

  test("rates each recent week", async () => {
    const { openPage } = await seedGoal();

    await openPage();

    expect(screen.getByLabelText("Week of 18 January: 63%")).toBeOnTheScreen();
  });

  test("opens a task's page", async () => {
    const { openPage } = await seedGoal();
    await openPage();

    await pressButton(/Stretch/);

    expect(await screen.findByLabelText("Current run: 4")).toBeOnTheScreen();
  });

  test("links and unlinks existing tasks", async () => {
    const { goalId, tasks, openPage } = await seedGoal();
    const app = await openPage();
    await pressButton("Link tasks");

    await pressControl("checkbox", "Jog");
    await pressControl("checkbox", "Read");

    expect(tasks.map(({ id }) => app.getState().tasks[id].goalId)).toEqual([goalId, null, goalId]);
  });

  test("starts a new task with the goal selected", async () => {
    const { openPage } = await seedGoal();
    await openPage();

    await pressButton("New task");

    expect(screen.getByRole("button", { name: /Run a 10K/ })).toBeOnTheScreen();
  });

  test("archives the goal and returns to the list", async () => {
    const { openList } = await seedGoal();
    await openList();
    await pressButton(/Run a 10K/);

    await pressButton("Archive goal");

    expect(await screen.findByText("Archived · 1")).toBeOnTheScreen();
  });

  test("offers to undo archiving", async () => {
    const { goalId, openPage } = await seedGoal();
    const app = await openPage();
    await pressButton("Archive goal");

    await pressButton("Undo");

    expect(app.getState().goals[goalId].archived).toBe(false);
  });

  test("restores an archived goal", async () => {
    const { store, goalId, openPage } = await seedGoal();
    setGoalArchived(store, goalId, true);
    const app = await openPage();

    await pressButton("Restore goal");

    expect(app.getState().goals[goalId].archived).toBe(false);
  });

  test("shows a message and a back button when no goal has the id", async () => {
    await renderApp(await createSignedInDevice(), { path: "/goals/unknown" });

    expect(screen.getByText("This goal isn’t here")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Back" })).toBeOnTheScreen();
  });
});

test.each(["/goals", "/goals/unsynced"])("%s waits for the first sync", async (path) => {
  const device = await createUnsyncedDevice();

  await renderApp(device, { path });

  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

test("the editor focuses the title of a new goal", async () => {
  await openNewGoalEditor();

  expect(screen.getByLabelText("Goal title")).toHaveProp("autoFocus", true);
});
