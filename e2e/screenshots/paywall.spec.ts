import type { Page } from "@playwright/test";

import { getButton, getRadio, openDrawerItem, signIn } from "../support/actions";
import { captureScreen, SMALL_VIEWPORT } from "../support/capture";
import { pressDevControl } from "../support/dev-panel";
import { test } from "../support/fixtures";

async function waitForToastExit(page: Page, text: string) {
  await page.getByText(text).waitFor();
  await page.getByText(text).waitFor({ state: "hidden" });
}

test.beforeEach(async ({ page, server, createAccount }) => {
  await server.setClock("2027-01-22T09:00:00Z");
  await signIn(page, (await createAccount()).name);
});

test("the Paywall", async ({ page }) => {
  await pressDevControl(page, "Hangs");
  await openDrawerItem(page, "Focus");
  await captureScreen(page, "paywall/loading");
  await pressDevControl(page, "Is cancelled");
  await captureScreen(page, "paywall/plans");
  await getRadio(page, /^Monthly/).click();
  await getButton(page, "Continue").click();
  await captureScreen(page, "paywall/cancelled");
  await getButton(page, "Restore").click();
  await captureScreen(page, "paywall/nothing-to-restore");
  await pressDevControl(page, "Hangs");
  await getButton(page, "Continue").click();
  await captureScreen(page, "paywall/purchasing");
  await pressDevControl(page, "Fails");
  await captureScreen(page, "paywall/failure");

  await getButton(page, "Close").click();
  await pressDevControl(page, "Is unavailable");
  await openDrawerItem(page, "Reviews");
  await captureScreen(page, "paywall/unavailable");
  await pressDevControl(page, "Succeeds");
  await page.context().setOffline(true);
  await getButton(page, "Try again").waitFor();
  await captureScreen(page, "paywall/offline");
  await page.context().setOffline(false);
  await page.route("**/billing/purchases", (route) => route.abort());
  await getButton(page, "Continue").click();
  await captureScreen(page, "paywall/receipt-pending");
});

test("Subscription", async ({ page }) => {
  await page.goto("/settings/subscription");
  await getButton(page, "See Pro plans").waitFor();
  await captureScreen(page, "paywall/subscription-free");
  await getButton(page, "See Pro plans").click();
  await getButton(page, "Continue").click();
  await waitForToastExit(page, "Welcome to Pro");
  await captureScreen(page, "paywall/subscription-pro");
  await pressDevControl(page, "Lapse Pro");
  await waitForToastExit(page, "dev:lapsed");
  await captureScreen(page, "paywall/subscription-lapsed");
  await getButton(page, "Renew Pro").click();
  await captureScreen(page, "paywall/lapsed");
});

test("a small phone", async ({ page }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  await page.goto("/settings/subscription");
  await getButton(page, "See Pro plans").waitFor();
  await captureScreen(page, "paywall/small-subscription");
  await getButton(page, "See Pro plans").click();
  await captureScreen(page, "paywall/small");
});
