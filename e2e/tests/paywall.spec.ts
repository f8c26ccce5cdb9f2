import { getButton, getHeading, openDrawerItem, signIn } from "../support/actions";
import { pressDevControl } from "../support/dev-panel";
import { expect, test } from "../support/fixtures";

test.beforeEach(({ server }) => server.setClock("2027-01-22T09:00:00Z"));

test("a purchase opens the feature that was tapped", async ({ page, createAccount }) => {
  await signIn(page, (await createAccount()).name);
  await openDrawerItem(page, "Focus");

  await getButton(page, "Continue").click();

  await expect(getHeading(page, "Focus")).toBeVisible();
});

test("Restore activates an earlier purchase", async ({ page, createAccount }) => {
  await signIn(page, (await createAccount()).name);
  await page.goto("/settings/subscription");
  await pressDevControl(page, "Add a purchase to restore");

  await getButton(page, /^Restore purchases/).click();

  await expect(page.getByText("Yearly · Renews on 22 January 2028")).toBeVisible();
});

test("a receipt that did not reach the server is sent after a restart", async ({
  page,
  createAccount,
}) => {
  await signIn(page, (await createAccount()).name);
  await page.route("**/billing/purchases", (route) => route.abort());
  await openDrawerItem(page, "Focus");
  await getButton(page, "Continue").click();
  await expect(getButton(page, "Activate Pro")).toBeVisible();

  await page.goto("about:blank");
  await page.unrouteAll();
  await page.goto("/settings/subscription");

  await expect(page.getByText("Active until 22 January 2028")).toBeVisible();
});
