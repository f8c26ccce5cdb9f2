import { seedRoutine } from "@/dev/seed-habits";
import { ROUTINE_KINDS } from "@/domain/habits/habits";

import type { TestAccount } from "../support/accounts";
import { getButton, getCheckbox, resumeApp, signIn, suspendPulls } from "../support/actions";
import { captureScreen, LONGEST_NAME, LONGEST_TITLE, SMALL_VIEWPORT } from "../support/capture";
import { test } from "../support/fixtures";

async function seedDay({ store, syncRows }: TestAccount) {
  const stretch = {
    title: "Stretch",
    reminderTime: "07:30",
    subtasks: ["Hamstrings", "Shoulders"],
  };
  seedRoutine(store, {
    tasks: ["Drink a glass of water", "Make the bed", stretch],
    historyDayCount: 23,
  });
  seedRoutine(store, {
    name: "Keep moving",
    kind: "daily",
    tasks: ["Walk after lunch", "Practise Spanish"],
    historyDayCount: 5,
  });
  seedRoutine(store, {
    name: "Wind down",
    kind: "night",
    tasks: ["Read 10 pages", "Journal"],
    historyDayCount: 11,
  });
  seedRoutine(store, {
    name: "Gym",
    kind: "weekly",
    restDaysPerWeek: 4,
    tasks: ["Gym"],
    historyDayCount: 1,
  });
  seedRoutine(store, {
    name: "Sunday reset",
    kind: "weekly",
    weekdays: [7],
    tasks: ["Plan the week"],
  });
  await syncRows();
}

test.beforeEach(({ server }) => server.setClock("2027-01-22T07:40:00Z"));

test("Today and its sheets", async ({ page, createAccount }) => {
  const account = await createAccount({ displayName: "Maya" });
  await seedDay(account);
  await signIn(page, account.name);
  await getCheckbox(page, "Drink a glass of water").click();
  await getCheckbox(page, "Make the bed").click();
  await getButton(page, "Subtasks of Stretch").click();
  await getCheckbox(page, "Hamstrings").click();
  await captureScreen(page, "today/morning");

  await getButton(page, "Options for Stretch").click();
  await captureScreen(page, "today/task-menu");
  await getButton(page, "Edit task").click();
  await captureScreen(page, "today/task-editor");
  await getButton(page, "Close").click();
  await getButton(page, "Options for Make the bed").click();
  await getButton(page, "Add a note").click();
  await captureScreen(page, "today/note");
  await getButton(page, "Close").click();
  await getButton(page, "Options for Slow start").click();
  await captureScreen(page, "today/routine-menu");
  await getButton(page, /^Pause/).click();
  await captureScreen(page, "today/pause");
  await getButton(page, "Close").click();

  await page.context().setOffline(true);
  await getCheckbox(page, "Stretch").click();
  await getButton(page, "Options for Practise Spanish").click();
  await getButton(page, "Edit task").click();
  await getButton(page, "Delete task").click();
  await captureScreen(page, "today/offline-with-undo");
  await getButton(page, "Undo").click();
  await getButton(page, "Open menu").click();
  await captureScreen(page, "today/drawer");
});

test("Today's notices", async ({ page, server, createAccount }) => {
  const account = await createAccount({ displayName: "Maya", timezone: "Europe/Paris" });
  await seedDay(account);
  await signIn(page, account.name);
  await captureScreen(page, "today/notice-timezone");
  await getButton(page, "Switch to UTC").click();

  const timestamps = {
    "last-night": "2027-01-23T00:40:00Z",
    "notice-yesterday": "2027-01-23T08:00:00Z",
    "notice-away": "2027-01-26T08:00:00Z",
  };
  for (const [name, timestamp] of Object.entries(timestamps)) {
    await server.setClock(timestamp);
    await resumeApp(page);
    await captureScreen(page, `today/${name}`);
  }

  await getButton(page, "Dismiss").click();
  await getButton(page, "Options for Slow start").click();
  await getButton(page, /^Pause/).click();
  await page.getByRole("radio", { name: "All routines" }).click();
  await getButton(page, "Pause").click();
  await captureScreen(page, "today/notice-paused");
});

test("the first sync", async ({ page }) => {
  await suspendPulls(page);
  await signIn(page, "maya");
  await captureScreen(page, "today/loading");
  await page.route("**/sync/pull*", (route) => route.abort());
  await page.reload();
  await getButton(page, "Try again").waitFor();
  await captureScreen(page, "today/first-sync-offline");
});

test("12 routines at 22:00", async ({ page, server, createAccount }) => {
  await server.setClock("2027-01-22T22:00:00Z");
  const account = await createAccount();
  for (let index = 0; index < 12; index += 1) {
    const tasks = index % 3 === 0 ? ["Take vitamins"] : ["Tidy the desk", "Water the plants"];
    seedRoutine(account.store, {
      name: `Routine ${index + 1}`,
      kind: ROUTINE_KINDS[index % 4],
      tasks,
      historyDayCount: index,
    });
  }
  await account.syncRows();
  await signIn(page, account.name);
  await captureScreen(page, "today/twelve-routines");
});

test("the longest titles on a small phone", async ({ page, createAccount }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  const account = await createAccount({ displayName: LONGEST_NAME });
  const task = { title: LONGEST_TITLE, reminderTime: "07:30", subtasks: [LONGEST_TITLE] };
  seedRoutine(account.store, {
    name: LONGEST_TITLE,
    tasks: [task, "Stretch"],
    historyDayCount: 120,
  });
  await account.syncRows();
  await signIn(page, account.name);
  await captureScreen(page, "today/small");
  await getButton(page, `Options for ${LONGEST_TITLE}`).last().click();
  await captureScreen(page, "today/small-task-menu");
  await getButton(page, "Edit task").click();
  await captureScreen(page, "today/small-task-editor");
});
