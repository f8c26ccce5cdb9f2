import { seedRoutine } from "@/dev/seed-habits";

import {
  getButton,
  getHeading,
  getRadio,
  openDrawerItem,
  resumeApp,
  signIn,
} from "../support/actions";
import { seedExperiment } from "../support/experiments";
import { expect, test } from "../support/fixtures";

test("a lapse pauses an experiment, and a renewal resumes it where it stopped", async ({
  page,
  server,
  createAccount,
}) => {
  await server.setClock("2027-01-04T08:00:00Z");
  const account = await createAccount({ isPro: true });
  const [task] = seedRoutine(account.store).tasks;
  seedExperiment(account.store, task!.id, "A4 B3 B2 A5 A4 B3 B3 A4 A4");
  await server.setClock("2027-02-22T08:00:00Z");
  await account.syncRows();
  await account.redeemReceipt("dev:lapsed");
  await signIn(page, account.name);
  await openDrawerItem(page, "Experiments");
  await getButton(page, /^Stretch 9 of 10 days logged Paused/).click();

  await getRadio(page, "3 out of 5").click();

  await expect(getHeading(page, "Emberday Pro")).toBeVisible();
  await getButton(page, "Close").click();
  await expect(getRadio(page, "3 out of 5")).not.toBeChecked();

  await account.redeemReceipt("dev:monthly");
  await resumeApp(page);
  await expect(getButton(page, "Renew Pro")).toBeHidden();
  await expect(getHeading(page, "Today · Day 10 of 10")).toBeVisible();
  await getRadio(page, "3 out of 5").click();

  await expect(page.getByText("Before coffee is the winner.")).toBeVisible();
});
