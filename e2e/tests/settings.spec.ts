import { getButton, openDrawerItem, signIn } from "../support/actions";
import { chooseBackgroundPhoto } from "../support/background-photo";
import { expect, test } from "../support/fixtures";

test.beforeEach(({ server }) => server.setClock("2027-01-22T13:00:00Z"));

test("signing in cancels a deletion request", async ({ page, createAccount }) => {
  const account = await createAccount();
  await signIn(page, account.name);
  await openDrawerItem(page, "Settings");
  await getButton(page, "Delete my data").click();
  await getButton(page, "Request deletion").click();
  await getButton(page, "Delete everything").click();
  await expect(page.getByText("Your data will be deleted within 30 days.")).toBeVisible();

  await signIn(page, account.name);

  await expect(page.getByText("Your deletion request is cancelled.")).toBeVisible();
});

test("signing out leaves neither the account's rows nor its photo on the device", async ({
  page,
  createAccount,
}) => {
  const account = await createAccount({ displayName: "Wilhelmina" });
  await signIn(page, account.name);
  await openDrawerItem(page, "Settings");
  await chooseBackgroundPhoto(page);

  await getButton(page, "Sign out").click();

  await expect(getButton(page, "Continue with a test account")).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Wilhelmina|data:image/);
});
