import { seedRoutine } from "@/dev/seed-habits";

import { getButton, getTextbox, openDrawerItem, signIn } from "../support/actions";
import { expect, test } from "../support/fixtures";

test("a new goal and its linked task reach a second device", async ({
  page,
  server,
  createAccount,
}) => {
  await server.setClock("2027-01-22T13:00:00Z");
  const account = await createAccount();
  seedRoutine(account.store);
  await account.syncRows();
  await signIn(page, account.name);

  await openDrawerItem(page, "Goals");
  await getButton(page, "New goal").click();
  await getTextbox(page, "Goal title").fill("Touch my toes");
  await page.getByRole("switch", { name: "Target date" }).click();
  await page.getByLabel("Reach it by").fill("2027-06-01");
  await getButton(page, "Save").click();
  await getButton(page, "Link tasks").click();
  await page.getByRole("checkbox", { name: "Stretch" }).click();

  await expect
    .poll(async () => {
      await account.syncRows();
      const { goals, tasks } = account.store.getState();
      return Object.values(tasks).map((task) => task.goalId && goals[task.goalId]);
    })
    .toMatchObject([{ title: "Touch my toes", targetDate: "2027-06-01" }]);
});
