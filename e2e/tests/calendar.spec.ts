import { seedRoutine } from "@/dev/seed-habits";

import { getCheckbox, getRadio, openTab, signIn } from "../support/actions";
import { expect, test } from "../support/fixtures";

test("completing a forgotten task in Calendar repairs the streak", async ({
  page,
  server,
  createAccount,
}) => {
  await server.setClock("2027-01-22T13:00:00Z");
  const account = await createAccount();
  seedRoutine(account.store, {
    historyDayCount: 10,
    isDone: (date) => date !== "2027-01-19",
  });
  await account.syncRows();
  await signIn(page, account.name);
  await expect(page.getByLabel("2-day streak", { exact: true }).first()).toBeVisible();

  await openTab(page, "Calendar");
  await getRadio(page, /19 January, Missed$/).click();
  await getCheckbox(page, "Stretch").click();

  await expect(getRadio(page, /19 January, 1 of 1 done$/)).toBeVisible();
  await openTab(page, "Today");
  await expect(page.getByLabel("10-day streak", { exact: true }).first()).toBeVisible();
  await expect.poll(() => account.fetchRows("streaks")).toMatchObject([{ current: 10 }]);
});
