import { seedRoutine } from "@/dev/seed-habits";

import { getButton, openDrawerItem, signIn } from "../support/actions";
import { expect, test } from "../support/fixtures";

test("a review shows its stats while the coach fails, and its summary after a retry", async ({
  page,
  server,
  createAccount,
}) => {
  await server.setClock("2027-01-22T08:00:00Z");
  await server.setCoachMode("fail");
  const account = await createAccount({ isPro: true });
  seedRoutine(account.store, { historyDayCount: 11 });
  await account.syncRows();
  await signIn(page, account.name);

  await openDrawerItem(page, "Reviews");

  await expect(page.getByText("4 of 4 tasks · 1 still open")).toBeVisible();
  await expect(page.getByText("Coach is unavailable, try again")).toBeVisible();

  await server.setCoachMode("default");
  await getButton(page, "Try again").click();

  await expect(page.getByText("finished 100% of your tasks")).toBeVisible();
});
