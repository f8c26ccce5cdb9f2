import type { Page } from "@playwright/test";

import { seedRoutine } from "@/dev/seed-habits";

import { getButton, getCheckbox, getRadio, getTextbox, openTab, signIn } from "../support/actions";
import { captureScreen, LONGEST_NAME, LONGEST_TITLE, SMALL_VIEWPORT } from "../support/capture";
import { test } from "../support/fixtures";
import {
  createChallenge,
  createFriendship,
  getFriendCode,
  submitFriendCode,
} from "../support/social";

/** Opens the screen behind the button `buttonName`, captures it and goes back. */
async function capturePushedScreen(page: Page, buttonName: RegExp, name: string) {
  await getButton(page, buttonName).click();
  await captureLoadedScreen(page, name);
  await getButton(page, "Back").click();
}

async function captureLoadedScreen(page: Page, name: string) {
  await page.getByLabel("Loading").last().waitFor({ state: "hidden" });
  await captureScreen(page, `social/${name}`);
}

async function submitInviteCode(page: Page, code: string) {
  await getTextbox(page, "Join with an invite code").fill(code);
  await getButton(page, "Find").click();
  await getButton(page, "Join challenge").waitFor();
}

test("a free account", async ({ page }) => {
  await signIn(page, "maya");
  await openTab(page, "Social");
  await captureLoadedScreen(page, "friends");
  await capturePushedScreen(page, /^Tomás/, "friend-locked");
  await openTab(page, "Leaderboards");
  await getRadio(page, "Friends").click();
  await captureLoadedScreen(page, "leaderboard");
  await openTab(page, "Challenges");
  await captureLoadedScreen(page, "challenges");
  await capturePushedScreen(page, /^The 200 club/, "challenge");
  await capturePushedScreen(page, /^Lunch walks/, "challenge-picked-tasks");
  await capturePushedScreen(page, /^Fresh start/, "challenge-upcoming");
  await capturePushedScreen(page, /^XP sprint/, "challenge-results");

  await page.context().setOffline(true);
  await openTab(page, "Leaderboards");
  await getRadio(page, "Friends").click();
  await captureLoadedScreen(page, "offline");
});

test("a Pro account", async ({ page }) => {
  await signIn(page, "imani");
  await openTab(page, "Social");
  await capturePushedScreen(page, /^Oskar/, "friend-private");
  await getButton(page, /^Tomás/).click();
  await captureLoadedScreen(page, "friend-schedule");
  await getButton(page, "Options for Tomás").click();
  await captureLoadedScreen(page, "friend-menu");
  await getButton(page, "Report").click();
  await captureLoadedScreen(page, "report");
  await getButton(page, "Close").click();
  await getButton(page, "Back").click();

  await openTab(page, "Challenges");
  await getButton(page, "Create challenge").click();
  await captureLoadedScreen(page, "challenge-editor");
  await getTextbox(page, "Tasks per person").fill("0");
  await getTextbox(page, "Starts").fill("2099-01-01");
  await getButton(page, "Create challenge").click();
  await captureLoadedScreen(page, "challenge-editor-errors");
  await getButton(page, "Close").click();
  await getButton(page, "Discard").click();
  await getButton(page, /^The 200 club/).click();
  await getButton(page, "Challenge options").click();
  await captureLoadedScreen(page, "challenge-menu");
  await getButton(page, "Edit challenge").click();
  await captureLoadedScreen(page, "challenge-editor-started");
});

test("a new account", async ({ page, server, createAccount }) => {
  const owner = await createAccount({ displayName: "Imani", isPro: true });
  const allTasksChallenge = await createChallenge(owner);
  const pickedTasksChallenge = await createChallenge(owner, { scope: "selected" });
  const account = await createAccount();
  seedRoutine(account.store, { name: "Keep moving", tasks: ["Gym", "Drink water"] });
  await account.syncRows();
  await signIn(page, account.name, { keepsCelebrations: true });
  await openTab(page, "Social");
  await submitFriendCode(page, getFriendCode(account));
  await captureLoadedScreen(page, "friends-empty-own-code");
  await page.route(`${server.url}/leaderboards/global`, () => {});
  await openTab(page, "Leaderboards");
  await captureScreen(page, "social/loading");
  await getRadio(page, "Friends").click();
  await captureLoadedScreen(page, "leaderboard-empty");
  await openTab(page, "Challenges");
  await captureLoadedScreen(page, "challenges-empty");

  await submitInviteCode(page, allTasksChallenge.inviteCode);
  await captureLoadedScreen(page, "join");
  await getButton(page, "Close").click();
  await submitInviteCode(page, pickedTasksChallenge.inviteCode);
  await getCheckbox(page, "Gym").click();
  await captureLoadedScreen(page, "join-picked-tasks");
  await getCheckbox(page, "Gym").click();
  await getButton(page, "Join challenge").click();
  await getButton(page, "Keep going").click();
  await captureLoadedScreen(page, "challenge-no-tasks");
  await getButton(page, "Pick tasks").click();
  await captureLoadedScreen(page, "task-picker");

  await page.route(`${server.url}/blocks`, (route) => route.abort());
  await page.goto("/settings/blocked");
  await getButton(page, "Try again").waitFor();
  await captureLoadedScreen(page, "offline-without-data");
  await page.unroute(`${server.url}/blocks`);
  await getButton(page, "Try again").click();
  await page.getByText("Nobody is blocked").waitFor();
  await captureLoadedScreen(page, "blocked-empty");
});

test("the longest text and many rows on a small phone", async ({ page, server, createAccount }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  const account = await createAccount({ isPro: true });
  const friend = await createAccount({
    displayName: LONGEST_NAME,
    isPro: true,
    shareSchedule: true,
  });
  seedRoutine(friend.store, { name: LONGEST_TITLE, tasks: [LONGEST_TITLE], historyDayCount: 3 });
  await friend.syncRows();
  await createFriendship(account, friend);
  const { inviteCode } = await createChallenge(friend, {
    title: LONGEST_TITLE,
    metric: "xp",
    target: 1_000_000,
  });
  await account.api.POST("/challenges/join", { body: { inviteCode } });
  const entries = Array.from({ length: 100 }, (_, index) => ({
    userId: String(index),
    displayName: LONGEST_NAME,
    level: 12,
    weeklyXp: 12_000 - index * 100,
    rank: index + 1,
  }));
  await page.route(`${server.url}/leaderboards/global`, async (route) => {
    const response = await route.fetch();
    const { ownEntry, resetsAt } = await response.json();
    const json = { entries, resetsAt, ownEntry: { ...ownEntry, rank: 48_213, weeklyXp: 40 } };
    await route.fulfill({ response, json });
  });

  await signIn(page, account.name);
  await openTab(page, "Social");
  await captureLoadedScreen(page, "small-friends");
  await openTab(page, "Leaderboards");
  await captureLoadedScreen(page, "small-leaderboard");
  await getButton(page, /^Rank 100,/).scrollIntoViewIfNeeded();
  await captureLoadedScreen(page, "small-leaderboard-end");
  await openTab(page, "Challenges");
  await captureLoadedScreen(page, "small-challenges");
  await capturePushedScreen(page, /^Walk the long way/, "small-challenge");
  await getButton(page, "Create challenge").click();
  await getRadio(page, "Picked tasks").hover();
  await captureLoadedScreen(page, "small-challenge-editor");
  await getButton(page, "Close").click();
  await openTab(page, "Friends");
  await getButton(page, /^Maximiliana/).click();
  await captureLoadedScreen(page, "small-friend");
  await getButton(page, /^Options for Maximiliana/).click();
  await getButton(page, "Block").click();
  await captureLoadedScreen(page, "small-block");
  await getButton(page, "Block").click();
  await page.getByText("Add your first friend").waitFor();
  await page.goto("/settings/blocked");
  await getButton(page, "Unblock").waitFor();
  await captureLoadedScreen(page, "small-blocked");
});
