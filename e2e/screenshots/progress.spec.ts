import type { Page } from "@playwright/test";

import { seedRoutine } from "@/dev/seed-habits";
import { getWeekday } from "@/domain/time/dates";
import { pauseRoutines } from "@/stores/routine-writes";

import type { TestAccount } from "../support/accounts";
import { getButton, getCheckbox, openTab, resumeApp, signIn } from "../support/actions";
import { captureScreen, LONGEST_TITLE, SMALL_VIEWPORT } from "../support/capture";
import { test } from "../support/fixtures";
import { createFriendship } from "../support/social";

const CONFETTI_MS = 2_000;

async function seedStreaks({ store, syncRows }: TestAccount) {
  seedRoutine(store, { tasks: ["Water", "Make the bed", "Stretch", "Plan"], historyDayCount: 23 });
  seedRoutine(store, {
    name: "Keep moving",
    kind: "daily",
    tasks: [{ title: "Walk", reminderTime: "13:00" }, "Stairs", "Fruit"],
    historyDayCount: 20,
    isDone: (date) => date !== "2027-01-17",
  });
  const { routine } = seedRoutine(store, {
    name: "Wind down",
    kind: "night",
    tasks: ["Read"],
    historyDayCount: 13,
    isDone: (date) => date < "2027-01-21",
  });
  pauseRoutines(store, [routine.id], { startDate: "2027-01-21", endDate: null });
  seedRoutine(store, {
    name: "Gym",
    kind: "weekly",
    restDaysPerWeek: 4,
    tasks: ["Gym"],
    historyDayCount: 18,
    isDone: (date) => [1, 3, 6].includes(getWeekday(date)),
  });
  await syncRows();
}

async function captureOverlay(page: Page, buttonName: RegExp, name: string) {
  await getButton(page, buttonName).click();
  await captureScreen(page, `progress/${name}`);
  await getButton(page, "Close").click();
}

async function captureCelebration(page: Page, name: string) {
  await getButton(page, "Keep going").waitFor();
  await page.waitForTimeout(CONFETTI_MS);
  await captureScreen(page, `progress/celebration-${name}`);
  await getButton(page, "Keep going").click();
}

test.beforeEach(({ server }) => server.setClock("2027-01-22T12:40:00Z"));

test("Progress and its sheets", async ({ page, createAccount }) => {
  const account = await createAccount();
  await page.route("**/achievements", () => {});
  await signIn(page, account.name, { keepsCelebrations: true });
  await openTab(page, "Progress");
  await captureScreen(page, "progress/loading");

  await page.route("**/achievements", (route) => route.abort());
  await page.reload();
  await getButton(page, "Try again").waitFor();
  await captureScreen(page, "progress/error");
  await page.unroute("**/achievements");
  await getButton(page, "Try again").click();
  await captureScreen(page, "progress/empty");

  await seedStreaks(account);
  await resumeApp(page);
  await captureCelebration(page, "several");
  await captureScreen(page, "progress/overview");
  await captureOverlay(page, /^Keep moving/, "streak");
  await captureOverlay(page, /^7-day streak/, "achievement-unlocked");
  await captureOverlay(page, /^30-day streak/, "achievement-locked");
  await getButton(page, /^Level 20/).scrollIntoViewIfNeeded();
  await captureScreen(page, "progress/achievements");

  seedRoutine(account.store, { name: LONGEST_TITLE, historyDayCount: 2 });
  await account.syncRows();
  await resumeApp(page);
  await page.context().setOffline(true);
  await page.getByRole("status").scrollIntoViewIfNeeded();
  await captureScreen(page, "progress/offline");
  await page.setViewportSize(SMALL_VIEWPORT);
  await captureScreen(page, "progress/small");
  await getButton(page, /^Level 10/).scrollIntoViewIfNeeded();
  await captureScreen(page, "progress/small-achievements");
});

test("Celebrations", async ({ page, createAccount }) => {
  const account = await createAccount();
  const friend = await createAccount();
  seedRoutine(account.store, { name: "Keep moving", tasks: ["Walk"], historyDayCount: 6 });
  seedRoutine(account.store, { name: LONGEST_TITLE, tasks: ["Read"], historyDayCount: 6 });
  seedRoutine(account.store, {
    tasks: ["Water", "Stretch", "Plan", "Journal"],
    historyDayCount: 4,
  });
  await account.syncRows();
  await signIn(page, account.name, { keepsCelebrations: true });

  await getCheckbox(page, "Walk").click();
  await captureCelebration(page, "streak");
  await getCheckbox(page, "Water").click();
  await captureCelebration(page, "level");

  await createFriendship(friend, account);
  await resumeApp(page);
  await captureCelebration(page, "achievement");

  await page.setViewportSize(SMALL_VIEWPORT);
  await getCheckbox(page, "Read").click();
  await captureCelebration(page, "small");
});
