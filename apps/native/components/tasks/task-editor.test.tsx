import { screen } from "@testing-library/react-native";

import { seedRoutine } from "@/dev/seed-habits";
import { buildInsert } from "@/stores/row-writes";
import { enterText, pressButton, pressControl } from "@/tests/interactions";
import { renderApp } from "@/tests/render-app";
import { createSignedInDevice } from "@/tests/test-device";

async function openEditor() {
  const device = await createSignedInDevice();
  const [task] = seedRoutine(device.store).tasks;
  const otherRoutine = seedRoutine(device.store, {
    name: "Wind down",
    kind: "night",
    tasks: [],
  }).routine;
  device.store.writeRows([
    buildInsert("goals", { id: "goal", title: "Run a 10K", targetDate: null, archived: false }),
  ]);
  const app = await renderApp(device);
  await pressButton("Options for Stretch");
  await pressButton("Edit task");
  return { ...app, device, otherRoutine, getTask: () => app.getState().tasks[task.id] };
}

test("the first task of an account creates its routine", async () => {
  const app = await renderApp(await createSignedInDevice());
  await pressButton("Add task");

  await enterText("Task title", "Floss");
  await pressControl("radio", "Night routine");
  await pressButton("Save");

  expect(Object.values(app.getState().routines)).toMatchObject([
    { name: "Night routine", kind: "night" },
  ]);
});

test("a task added to a complete routine shows that it starts tomorrow", async () => {
  const device = await createSignedInDevice();
  seedRoutine(device.store);
  await renderApp(device);
  await pressControl("checkbox", "Stretch");
  await pressButton("Add task");

  await enterText("Task title", "Floss");
  await pressButton("Save");

  expect(await screen.findByText("Starts tomorrow")).toBeOnTheScreen();
});

test.each([
  ["", "This can’t be empty."],
  ["x".repeat(81), "Keep it to 80 characters."],
])("an invalid title is refused with a message", async (title, expected) => {
  await openEditor();

  await enterText("Task title", title);
  await pressButton("Save");

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("a subtask raises the XP value", async () => {
  await openEditor();

  await pressButton("Add subtask");
  await enterText("Subtask 1", "Hamstrings");

  expect(screen.getByText("12 XP")).toBeOnTheScreen();
});

test("a task moves to the chosen routine", async () => {
  const { getTask, otherRoutine } = await openEditor();

  await pressControl("radio", "Wind down");
  await pressButton("Save");

  expect(getTask().routineId).toBe(otherRoutine.id);
});

test("a task links to the chosen goal", async () => {
  const { getTask } = await openEditor();

  await pressButton("Goal");
  await pressButton("Run a 10K");
  await pressButton("Save");

  expect(getTask().goalId).toBe("goal");
});

test("a reminder stores its time", async () => {
  const { getTask } = await openEditor();

  await pressControl("switch", "Reminder");
  await enterText("Remind me at", "07:30");
  await pressButton("Save");

  expect(getTask().reminderTime).toBe("07:30");
});

test("the first reminder asks for permission", async () => {
  const { services } = await openEditor();

  await pressControl("switch", "Reminder");

  expect(await services.push.getPermission()).toBe("granted");
});

test("saving keeps a field that synced while the editor was open", async () => {
  const { device, getTask, setOnline } = await openEditor();
  device.database.putRow("tasks", { ...getTask(), reminderTime: "09:00" });
  await setOnline(true);

  await enterText("Task title", "Yoga");
  await pressButton("Save");

  expect(getTask()).toMatchObject({ title: "Yoga", reminderTime: "09:00" });
});

test("a task can move to a new routine of a kind that the account lacks", async () => {
  const { getTask, getState } = await openEditor();

  await pressControl("radio", "Daily routine");
  await pressButton("Save");

  expect(getState().routines[getTask().routineId].kind).toBe("daily");
});
