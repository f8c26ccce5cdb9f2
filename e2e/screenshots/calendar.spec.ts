import type { Page } from "@playwright/test";

import { seedRoutine } from "@/dev/seed-habits";
import { countDaysBetween, getWeekday } from "@/domain/time/dates";
import { saveCompletionNote, skipTasks } from "@/stores/completion-writes";
import { pauseRoutines } from "@/stores/routine-writes";

import type { TestAccount } from "../support/accounts";
import {
  getButton,
  getCheckbox,
  getHeading,
  getRadio,
  openTab,
  signIn,
  suspendPulls,
} from "../support/actions";
import { captureScreen, LONGEST_TITLE, SMALL_VIEWPORT } from "../support/capture";
import { test } from "../support/fixtures";

const TODAY = "2027-01-22";
const PAUSES = [
  { startDate: "2026-08-08", endDate: "2026-08-21" },
  { startDate: "2026-12-30", endDate: "2027-01-03" },
];
const MISSED_DATE = "2027-01-08";
const SKIPPED_DATE = "2027-01-13";

/** Leaves out the empty dates above, and one date in every `missInterval`. */
function isDoneOn(date: string, missInterval: number) {
  const isPaused = PAUSES.some(({ startDate, endDate }) => startDate <= date && date <= endDate);
  if (isPaused || date === MISSED_DATE || date === SKIPPED_DATE) return false;
  return countDaysBetween(date, TODAY) % missInterval !== 3;
}

async function seedHistory({ store, syncRows }: TestAccount) {
  const { tasks } = seedRoutine(store, {
    tasks: ["Stretch", "Drink a glass of water", "Make the bed"],
    historyDayCount: 420,
    isDone: (date, title) => isDoneOn(date, title === "Stretch" ? 21 : 1),
  });
  seedRoutine(store, {
    name: "Wind down",
    kind: "night",
    tasks: ["Read 10 pages", "Journal"],
    historyDayCount: 60,
    isDone: (date, title) => isDoneOn(date, title === "Journal" ? 4 : 12),
  });
  const { routines, tasks: allTasks } = store.getState();
  for (const pause of PAUSES) pauseRoutines(store, Object.keys(routines), pause);
  skipTasks(store, Object.keys(allTasks), SKIPPED_DATE);
  saveCompletionNote(store, tasks[0].id, SKIPPED_DATE, "In bed with a cold.");
  saveCompletionNote(store, tasks[0].id, "2027-01-21", "Touched my toes at last!");
  await syncRows();
}

async function selectDate(page: Page, date: string) {
  await getRadio(page, ` ${date},`).click();
}

async function openTaskPage(page: Page, title: string) {
  await getButton(page, `Options for ${title}`).click();
  await getButton(page, "History").click();
}

async function scrollToHeading(page: Page, name: string) {
  await getHeading(page, name).evaluate((heading) => heading.scrollIntoView());
}

test.beforeEach(({ server }) => server.setClock(`${TODAY}T13:00:00Z`));

test("Calendar and a task's page", async ({ page, createAccount }) => {
  const account = await createAccount();
  await seedHistory(account);
  await signIn(page, account.name);
  await openTab(page, "Calendar");
  await selectDate(page, "21 January");
  await captureScreen(page, "calendar/month");
  await getButton(page, "Previous month").click();
  await selectDate(page, "29 December");
  await captureScreen(page, "calendar/past-month");
  await getButton(page, "Back to today").click();
  await selectDate(page, "19 January");
  await scrollToHeading(page, "Tuesday 19");
  await captureScreen(page, "calendar/missed-tasks");

  await page.context().setOffline(true);
  await getCheckbox(page, "Stretch").click();
  await page.getByRole("status").filter({ hasText: "Offline" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "calendar/repaired-offline");

  await openTaskPage(page, "Stretch");
  await page.getByText(/-day streak\.$/).waitFor({ state: "hidden" });
  await captureScreen(page, "calendar/task");
  await scrollToHeading(page, "Notes");
  await captureScreen(page, "calendar/task-notes");
  await getButton(page, "Previous 12 months").click();
  await captureScreen(page, "calendar/task-earlier-year");
});

test("a new account", async ({ page, createAccount }) => {
  const account = await createAccount();
  await signIn(page, account.name);
  await openTab(page, "Calendar");
  await captureScreen(page, "calendar/empty");

  await openTab(page, "Today");
  await getButton(page, "Add task").click();
  await page.getByRole("textbox").first().fill("Stretch");
  await getButton(page, "Save").click();
  await openTaskPage(page, "Stretch");
  await captureScreen(page, "calendar/task-new");
  await getButton(page, "Edit task").click();
  await getButton(page, "Delete task").click();
  await captureScreen(page, "calendar/task-deleted");
});

test("Calendar during the first sync", async ({ page }) => {
  await suspendPulls(page);
  await signIn(page, "maya");
  await openTab(page, "Calendar");
  await captureScreen(page, "calendar/loading");
});

test("rest days and the longest titles on a small phone", async ({ page, createAccount }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  const account = await createAccount();
  seedRoutine(account.store, {
    name: LONGEST_TITLE,
    kind: "weekly",
    restDaysPerWeek: 3,
    tasks: [LONGEST_TITLE],
    historyDayCount: 200,
    isDone: (date) => getWeekday(date) % 2 === 1 && date !== MISSED_DATE,
  });
  await account.syncRows();
  await signIn(page, account.name);
  await openTab(page, "Calendar");
  await selectDate(page, "21 January");
  await captureScreen(page, "calendar/small");
  await scrollToHeading(page, "Yesterday");
  await captureScreen(page, "calendar/small-day");
  await openTaskPage(page, LONGEST_TITLE);
  await captureScreen(page, "calendar/small-task");
  await scrollToHeading(page, "Since Jul 2026");
  await captureScreen(page, "calendar/small-task-year");
});
