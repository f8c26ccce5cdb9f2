import { seedRoutine } from "@/dev/seed-habits";
import { getDayOfMonth } from "@/domain/time/months";
import { createGoal, setGoalArchived } from "@/stores/goal-writes";

import type { TestAccount } from "../support/accounts";
import { getButton, getTextbox, openDrawerItem, signIn, suspendPulls } from "../support/actions";
import { captureScreen, LONGEST_TITLE, SMALL_VIEWPORT } from "../support/capture";
import { test } from "../support/fixtures";

async function seedGoals({ store, syncRows }: TestAccount) {
  const runId = createGoal(store, { title: "Run a 10K", targetDate: "2027-04-18" });
  const readId = createGoal(store, { title: "Finish Middlemarch", targetDate: "2027-01-28" });
  createGoal(store, { title: "Sleep better", targetDate: null });
  const archivedId = createGoal(store, { title: "Fill a notebook", targetDate: "2026-12-31" });
  setGoalArchived(store, archivedId, true);
  const history = {
    historyDayCount: 60,
    isDone: (date: string, title: string) => getDayOfMonth(date) % ((title.length % 5) + 3) !== 0,
  };
  seedRoutine(store, { ...history, tasks: [{ title: "Stretch", goalId: runId }, "Make the bed"] });
  seedRoutine(store, {
    ...history,
    name: "Training",
    kind: "weekly",
    weekdays: [2, 4, 7],
    tasks: [{ title: "Easy run", goalId: runId }],
  });
  seedRoutine(store, {
    ...history,
    name: "Wind down",
    kind: "night",
    tasks: [
      { title: "Read a chapter", goalId: readId },
      { title: "Journal", goalId: archivedId },
    ],
  });
  await syncRows();
}

test.beforeEach(({ server }) => server.setClock("2027-01-22T13:00:00Z"));

test("Goals and a goal's page", async ({ page, createAccount }) => {
  const account = await createAccount();
  await seedGoals(account);
  await signIn(page, account.name);
  await openDrawerItem(page, "Goals");
  await getButton(page, /Run a 10K/).waitFor();
  await captureScreen(page, "goals/list");
  await getButton(page, /Run a 10K/).click();
  await captureScreen(page, "goals/page");
  await getButton(page, "Link tasks").click();
  await captureScreen(page, "goals/link-tasks");
  await getButton(page, "Close").click();
  await getButton(page, "Edit goal").click();
  await captureScreen(page, "goals/editor");
  await getButton(page, "Close").click();

  await page.context().setOffline(true);
  await getButton(page, "Archive goal").click();
  await captureScreen(page, "goals/archived-offline");
  await getButton(page, /^Fill a notebook/).click();
  await captureScreen(page, "goals/archived-page");
});

test("the first goal", async ({ page, createAccount }) => {
  const account = await createAccount();
  await signIn(page, account.name);
  await openDrawerItem(page, "Goals");
  await captureScreen(page, "goals/empty");
  await getButton(page, "New goal").click();
  await getButton(page, "Save").click();
  await captureScreen(page, "goals/editor-error");

  // Offline, the server cannot unlock an achievement whose celebration would cover the page.
  await page.context().setOffline(true);
  await getTextbox(page, "Goal title").fill("Run a 10K");
  await getButton(page, "Save").click();
  await captureScreen(page, "goals/page-without-tasks");
});

test("a link to an unknown goal", async ({ page, createAccount }) => {
  const account = await createAccount();
  await signIn(page, account.name);
  await page.goto("/goals/unknown");
  await getButton(page, "See all goals").waitFor();
  await captureScreen(page, "goals/missing");
});

test("Goals during the first sync", async ({ page }) => {
  await suspendPulls(page);
  await signIn(page, "maya");
  await openDrawerItem(page, "Goals");
  await captureScreen(page, "goals/loading");
});

test("the longest goal title on a small phone", async ({ page, createAccount }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  const { name, store, syncRows } = await createAccount();
  const goalId = createGoal(store, { title: LONGEST_TITLE, targetDate: "2030-09-28" });
  seedRoutine(store, { tasks: [{ title: LONGEST_TITLE, goalId }], historyDayCount: 45 });
  await syncRows();
  await signIn(page, name);
  await openDrawerItem(page, "Goals");
  await captureScreen(page, "goals/small");
  await getButton(page, /^Walk the long way/).click();
  await captureScreen(page, "goals/small-page");
  await getButton(page, "Archive goal").scrollIntoViewIfNeeded();
  await captureScreen(page, "goals/small-page-end");
});
