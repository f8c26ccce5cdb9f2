import { seedRoutine } from "@/dev/seed-habits";

import {
  getButton,
  getHeading,
  getRadio,
  openDrawerItem,
  openTab,
  signIn,
} from "../support/actions";
import { chooseBackgroundPhoto } from "../support/background-photo";
import { captureScreen, LONGEST_NAME, SMALL_VIEWPORT } from "../support/capture";
import { pressDevControl } from "../support/dev-panel";
import { test } from "../support/fixtures";

test.beforeEach(({ server }) => server.setClock("2027-01-22T09:41:00Z"));

test("Settings and its screens", async ({ page, createAccount }) => {
  const account = await createAccount({ displayName: "Maya", timezone: "Europe/London" });
  await signIn(page, account.name);
  await openDrawerItem(page, "Settings");
  await captureScreen(page, "settings/main");
  await pressDevControl(page, "Denied");
  await captureScreen(page, "settings/denied");

  await getButton(page, "Notifications").click();
  await captureScreen(page, "settings/notifications");
  await getButton(page, "Back").click();
  await getButton(page, "Profile and privacy").click();
  await captureScreen(page, "settings/profile");
  await getButton(page, /^Name/).click();
  await captureScreen(page, "settings/name");
  await getButton(page, "Close").click();
  await getButton(page, /^Time zone/).click();
  await captureScreen(page, "settings/timezone");
});

test("signing out and deletion", async ({ page, createAccount }) => {
  await signIn(page, (await createAccount({ isPro: true })).name);
  await openDrawerItem(page, "Settings");
  await captureScreen(page, "settings/pro");
  await page.context().setOffline(true);
  await getRadio(page, "Sky").click();
  await getRadio(page, "Violet").click();
  await page.mouse.wheel(0, 1_000);
  await captureScreen(page, "settings/offline");
  await getButton(page, "Sign out").click();
  await captureScreen(page, "settings/sign-out");
  await getButton(page, "Stay signed in").click();

  await getButton(page, "Delete my data").click();
  await captureScreen(page, "settings/deletion");
  await getButton(page, "Request deletion").click();
  await captureScreen(page, "settings/deletion-confirmation");
  await getButton(page, "Delete everything").click();
  await captureScreen(page, "settings/deletion-offline");
});

test.describe("with a routine", () => {
  test.beforeEach(async ({ page, createAccount }) => {
    const account = await createAccount({ displayName: "Maya" });
    seedRoutine(account.store, { tasks: ["Make the bed", "Stretch"], historyDayCount: 12 });
    await account.syncRows();
    await signIn(page, account.name);
  });

  test("the themes", async ({ page }) => {
    for (const name of ["Ember", "Mint", "Sky", "Rose"]) {
      await openDrawerItem(page, "Settings");
      await page.getByRole("radio", { name }).click();
      await openDrawerItem(page, "Today");
      await captureScreen(page, `settings/theme-${name.toLowerCase()}`);
    }
  });

  test("a photo background", async ({ page }) => {
    await openDrawerItem(page, "Settings");
    await chooseBackgroundPhoto(page);
    await captureScreen(page, "settings/photo");
    await openDrawerItem(page, "Time capsules");
    await captureScreen(page, "settings/photo-capsules");
    await openDrawerItem(page, "Today");
    for (const name of ["Today", "Calendar", "Coach"]) {
      await openTab(page, name);
      await captureScreen(page, `settings/photo-${name.toLowerCase()}`);
    }
  });
});

test("Settings on a small phone", async ({ page, createAccount }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  await signIn(page, (await createAccount({ displayName: LONGEST_NAME })).name);
  await openDrawerItem(page, "Settings");
  await getHeading(page, "Settings").waitFor();
  await pressDevControl(page, "Denied");
  await captureScreen(page, "settings/small");

  const labelByName = {
    profile: "Profile and privacy",
    notifications: "Notifications",
    deletion: "Delete my data",
  };
  for (const [name, label] of Object.entries(labelByName)) {
    await getButton(page, label).click();
    await captureScreen(page, `settings/small-${name}`);
    await getButton(page, "Back").click();
  }
});
