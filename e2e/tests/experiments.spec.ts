import { seedRoutine } from "@/dev/seed-habits";

import { getButton, getHeading, openDrawerItem, resumeApp, signIn } from "../support/actions";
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
  await account.sync();
  await server.setClock("2027-02-22T08:00:00Z");
  await account.api.POST("/billing/purchases", { body: { receipt: "dev:lapsed" } });
  await signIn(page, account.name);
  await openDrawerItem(page, "Experiments");
  await getButton(page, /^Stretch 9 of 10 days logged Paused/).click();

  await page.getByRole("radio", { name: "3 out of 5" }).click();

  await expect(getHeading(page, "Emberday Pro")).toBeVisible();
  await getButton(page, "Close").click();
  await expect(page.getByRole("radio", { name: "3 out of 5" })).not.toBeChecked();

  await account.api.POST("/billing/purchases", { body: { receipt: "dev:monthly" } });
  await resumeApp(page);
  await expect(getButton(page, "Renew Pro")).toBeHidden();
  await expect(getHeading(page, "Today · Day 10 of 10")).toBeVisible();
  await page.getByRole("radio", { name: "3 out of 5" }).click();

  await expect(page.getByText("Before coffee is the winner.")).toBeVisible();
});
