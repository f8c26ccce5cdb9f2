import type { Page } from "@playwright/test";

import { seedRoutine } from "@/dev/seed-habits";
import { updateProfile } from "@/stores/profile-writes";

import {
  chooseTestAccount,
  getButton,
  getCheckbox,
  getHeading,
  getRadio,
  getTextbox,
  openTab,
  signIn,
} from "../support/actions";
import { expect, test } from "../support/fixtures";
import {
  createChallenge,
  createFriendship,
  getFriendCode,
  submitFriendCode,
} from "../support/social";

async function expectFriendListed(page: Page, name: string) {
  await expect(getButton(page, new RegExp(`^${name} Level`))).toBeVisible();
  await openTab(page, "Leaderboards");
  await getRadio(page, "Friends").click();
  await expect(getButton(page, `Rank 1, ${name}, 0 XP`)).toBeVisible();
}

test.beforeEach(({ server }) => server.setClock("2027-01-22T13:00:00Z"));

test("acceptance 7: after one enters the other's code, both are friends and share a leaderboard", async ({
  page,
  openDevice,
  createAccount,
}) => {
  const ada = await createAccount({ displayName: "Ada" });
  const ben = await createAccount({ displayName: "Ben" });
  const benPage = await openDevice();
  await signIn(benPage, ben.name);
  await signIn(page, ada.name);

  await openTab(page, "Social");
  await submitFriendCode(page, getFriendCode(ben).toLowerCase());

  await expectFriendListed(page, "Ben");
  await openTab(benPage, "Social");
  await expectFriendListed(benPage, "Ada");
});

test("acceptance 8: the user's own code shows an error and makes no friendship", async ({
  page,
  createAccount,
}) => {
  const account = await createAccount();
  await signIn(page, account.name);

  await openTab(page, "Social");
  await submitFriendCode(page, getFriendCode(account));

  await expect(page.getByText("That’s your own code. Ask a friend for theirs.")).toBeVisible();
  expect((await account.api.GET("/friends")).data).toEqual({ friends: [] });
});

test("acceptance 9: Create challenge opens the Paywall for a free user", async ({
  page,
  createAccount,
}) => {
  await signIn(page, (await createAccount()).name);
  await openTab(page, "Social");
  await openTab(page, "Challenges");

  await getButton(page, "Create challenge").click();

  await expect(getHeading(page, "Emberday Pro")).toBeVisible();
});

test("a Pro user creates a challenge", async ({ page, createAccount }) => {
  await signIn(page, (await createAccount({ isPro: true })).name);
  await openTab(page, "Social");
  await openTab(page, "Challenges");

  await getButton(page, "Create challenge").click();
  await getTextbox(page, "Title").fill("Spring clean");
  await getButton(page.getByRole("dialog"), "Create challenge").click();

  await expect(getHeading(page, "Spring clean")).toBeVisible();
  await expect(getButton(page, /^Invite with code [A-Z2-9]{6}$/)).toBeVisible();
});

test("a challenge joined by link counts only the picked task", async ({ page, createAccount }) => {
  const owner = await createAccount({ isPro: true });
  const { inviteCode } = await createChallenge(owner, { scope: "selected" });
  const member = await createAccount();
  seedRoutine(member.store, { tasks: ["Gym", "Drink water", "Stretch"] });
  await member.syncRows();
  await signIn(page, member.name);

  await page.goto(`/social?section=challenges&code=${inviteCode}`);
  await getButton(page, "Find").click();
  await getCheckbox(page, "Gym").click();
  await getButton(page, "Join challenge").click();
  await getButton(page, "Back").click();
  await openTab(page, "Today");
  await getCheckbox(page, "Drink water").click();
  await getCheckbox(page, "Gym").click();
  await openTab(page, "Social");

  await expect(page.getByText("1 of 12 tasks")).toBeVisible();
});

test("a friend link opened while signed out continues after sign-in", async ({
  page,
  createAccount,
}) => {
  const account = await createAccount();
  await page.goto("/social?section=friends&code=ABC234");

  await chooseTestAccount(page, account.name);

  await expect(getTextbox(page, "Add a friend by code")).toHaveValue("ABC234");
});

test("a schedule disappears once its owner stops sharing it", async ({ page, createAccount }) => {
  const viewer = await createAccount({ isPro: true });
  const friend = await createAccount({ displayName: "Ben", shareSchedule: true });
  seedRoutine(friend.store, { tasks: ["Meditate"] });
  await friend.syncRows();
  await createFriendship(viewer, friend);
  await signIn(page, viewer.name);
  await openTab(page, "Social");
  await getButton(page, /^Ben/).click();
  await expect(page.getByText("Meditate")).toBeVisible();
  await getButton(page, "Back").click();

  updateProfile(friend.store, { shareSchedule: false });
  await friend.syncRows();
  await getButton(page, /^Ben/).click();

  await expect(page.getByText("This schedule is private")).toBeVisible();
  await expect(page.getByText("Meditate")).toBeHidden();
});
