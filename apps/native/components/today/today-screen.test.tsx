import { screen } from "@testing-library/react-native";

import { seedRoutine, type RoutineSeed } from "@/dev/seed-habits";
import { enterText, pressButton, pressControl } from "@/tests/interactions";
import { advanceTimers, renderApp } from "@/tests/render-app";
import { createDevice, createSignedInDevice, TODAY } from "@/tests/test-device";

const STRETCH = { title: "Stretch", subtasks: ["Hamstrings", "Shoulders"] };

async function renderToday(seed: RoutineSeed = {}) {
  const device = await createSignedInDevice();
  seedRoutine(device.store, { tasks: [STRETCH, "Make the bed"], ...seed });
  return { device, ...(await renderApp(device)) };
}

describe("completing", () => {
  test("a task with two subtasks adds 14 XP", async () => {
    await renderToday();

    await pressControl("checkbox", "Stretch");

    expect(screen.getByText("14 / 100 XP")).toBeOnTheScreen();
  });

  test("a task shows its subtasks as done", async () => {
    await renderToday();
    await pressButton("Subtasks of Stretch");

    await pressControl("checkbox", "Stretch");

    expect(screen.getByRole("checkbox", { name: "Shoulders" })).toBeChecked();
  });

  test("is undone by unchecking a subtask", async () => {
    await renderToday();
    await pressButton("Subtasks of Stretch");
    await pressControl("checkbox", "Stretch");

    await pressControl("checkbox", "Shoulders");

    expect(screen.getByRole("checkbox", { name: "Stretch" })).not.toBeChecked();
  });

  test("every task collapses the routine", async () => {
    await renderToday();

    await pressControl("checkbox", "Stretch");
    await pressControl("checkbox", "Make the bed");
    await advanceTimers(1_000);

    expect(screen.getByRole("button", { name: /^Slow start/ })).toBeCollapsed();
  });
});

describe("overnight", () => {
  test("every box is unchecked on resume", async () => {
    const app = await renderToday();
    await pressControl("checkbox", "Stretch");

    await app.resumeAt("2027-01-23T07:00:00Z");
    await pressButton("Subtasks of Stretch");

    expect(screen.queryAllByRole("checkbox", { checked: true })).toHaveLength(0);
  });

  test("a completion has the new date, and yesterday's keeps its XP", async () => {
    const app = await renderToday();
    await pressControl("checkbox", "Stretch");
    await app.resumeAt("2027-01-23T07:00:00Z");

    await pressControl("checkbox", "Make the bed");

    expect(app.device.database.listRows("completions")).toMatchObject([
      { date: TODAY, xp: 14 },
      { date: "2027-01-23", xp: 10 },
    ]);
  });

  test("the date changes at midnight while the app is open", async () => {
    const { device } = await renderToday();

    device.clock.setNow("2027-01-23T00:00:00Z");
    await advanceTimers(60_000);

    expect(screen.getByText(/Saturday,? 23 January/)).toBeOnTheScreen();
  });

  test("last night's routine writes to yesterday before 04:00", async () => {
    const app = await renderToday({ kind: "night" });
    await app.resumeAt("2027-01-23T03:59:00Z");

    await pressControl("checkbox", "Stretch");

    expect(app.device.database.listRows("completions")).toMatchObject([{ date: TODAY }]);
  });

  test.each([
    ["03:59", 5],
    ["04:00", 0],
  ])("an unfinished night's streak at %s is %d", async (time, expected) => {
    const app = await renderToday({ kind: "night", historyDayCount: 5 });
    await app.resumeAt("2027-01-23T00:10:00Z");

    await app.resumeAt(`2027-01-23T${time}:00Z`);

    expect(screen.getByRole("link", { name: `${expected}-day streak` })).toBeOnTheScreen();
  });

  test("last night's routine is gone at 04:00", async () => {
    const app = await renderToday({ kind: "night" });

    await app.resumeAt("2027-01-23T04:00:00Z");

    expect(screen.queryByText("Last night")).toBeNull();
  });
});

describe("menus", () => {
  test("a skipped task is no longer due", async () => {
    await renderToday();
    await pressButton("Options for Stretch");

    await pressButton("Skip");

    expect(screen.getByText("0 of 1 done")).toBeOnTheScreen();
  });

  test("a done task offers no Skip, which would discard its XP", async () => {
    await renderToday();
    await pressControl("checkbox", "Stretch");

    await pressButton("Options for Stretch");

    expect(screen.queryByRole("button", { name: "Skip" })).toBeNull();
  });

  test("skipping the whole day can be undone", async () => {
    await renderToday();
    await pressButton("Options for Slow start");
    await pressButton("Skip the whole day");

    await pressButton("Undo");

    expect(screen.getByText("0 of 2 done")).toBeOnTheScreen();
  });

  test("a note is stored on the completion", async () => {
    const { device } = await renderToday();
    await pressButton("Options for Stretch");
    await pressButton("Complete with a note");

    await enterText("Note", "Felt good");
    await pressButton("Save");

    expect(device.database.listRows("completions")).toMatchObject([
      { status: "done", note: "Felt good" },
    ]);
  });

  test("a paused routine shows when it returns", async () => {
    await renderToday();
    await pressButton("Options for Slow start");
    await pressButton("Pause");

    await pressControl("switch", "Until I resume");
    await pressButton("Pause");

    expect(screen.getByText("Paused until 28 January")).toBeOnTheScreen();
  });
});

describe("sync", () => {
  test("offline shows the number of queued changes", async () => {
    const app = await renderToday();
    await app.setOnline(false);

    await pressControl("checkbox", "Stretch");

    expect(screen.getByText("Offline. 1 change will sync later.")).toBeOnTheScreen();
  });

  test("reconnecting sends the queue", async () => {
    const app = await renderToday();
    await app.setOnline(false);
    await pressControl("checkbox", "Stretch");

    await app.setOnline(true);

    expect(app.device.database.listRows("completions")).toHaveLength(1);
  });

  test("a rejected write is undone with a message", async () => {
    const { device } = await renderToday();
    device.backend.stubRoute("POST /sync/push", ({ body }) => ({
      results: [
        {
          id: body.operations[0].id,
          status: "rejected",
          error: { code: "invalid_operation" },
          row: null,
        },
      ],
      serverTime: `${TODAY}T13:00:00Z`,
    }));

    await pressControl("checkbox", "Stretch");

    expect(screen.getByRole("alert")).toHaveTextContent(
      "A change couldn’t be saved and was undone.",
    );
    expect(screen.getByRole("checkbox", { name: "Stretch" })).not.toBeChecked();
  });

  test("the first sync shows loading", async () => {
    const { backend, clock } = await createSignedInDevice();
    backend.stubRoute("GET /sync/pull", () => new Promise(() => {}));
    await renderApp(createDevice({ backend, clock }));

    await pressButton("Continue with Google");

    expect(await screen.findByLabelText("Loading")).toBeOnTheScreen();
  });
});
