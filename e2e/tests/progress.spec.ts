import type { Page } from "@playwright/test";

import { seedRoutine } from "@/dev/seed-habits";

import { getButton, getCheckbox, getHeading, openTab, resumeApp, signIn } from "../support/actions";
import { expect, test } from "../support/fixtures";
import { createFriendship } from "../support/social";

function getCelebration(page: Page) {
  return page.getByRole("dialog").filter({ has: getButton(page, "Keep going") });
}

test("an achievement earned offline on two devices unlocks once", async ({
  page,
  openDevice,
  createAccount,
  server,
}) => {
  await server.setClock("2027-01-22T10:00:00Z");
  const account = await createAccount();
  const friend = await createAccount();
  seedRoutine(account.store, { tasks: ["Stretch", "Read", "Walk"] });
  await account.syncRows();
  const devices = [
    { page, title: "Stretch" },
    { page: await openDevice(), title: "Read" },
  ];

  await test.step("each device completes its first task offline", async () => {
    for (const { page, title } of devices) {
      await signIn(page, account.name, { keepsCelebrations: true });
      await expect(getCheckbox(page, title)).toBeVisible();
      await page.context().setOffline(true);
      await getCheckbox(page, title).click();
    }
  });

  await test.step("each device celebrates the same unlock after reconnecting", async () => {
    for (const { page } of devices) {
      await page.context().setOffline(false);
      await resumeApp(page);
      await expect(getHeading(page, "First task")).toBeVisible();
      await getButton(page, "Keep going").click();
      await openTab(page, "Progress");
      await expect(getButton(page, "First task, unlocked")).toBeVisible();
    }
    expect(await account.fetchRows("userAchievements")).toMatchObject([{ code: "first_task" }]);
  });

  await test.step("the next celebration, after a restart, does not repeat it", async () => {
    await createFriendship(friend, account);
    for (const { page } of devices) {
      await page.goto("/");
      await expect(getCelebration(page)).toContainText("First friend");
      await expect(getCelebration(page)).not.toContainText("First task");
    }
  });
});

test("Done on a reminder completes its task", async ({ page, createAccount, server }) => {
  await server.setClock("2027-01-22T10:00:00Z");
  const account = await createAccount();
  const { tasks } = seedRoutine(account.store, {
    tasks: [{ title: "Read", reminderTime: "18:00" }],
  });
  await account.syncRows();
  await signIn(page, account.name);

  await getButton(page, "Dev panel").click();
  await getButton(page, "Done").first().click();

  await expect
    .poll(() => account.fetchRows("completions"))
    .toMatchObject([{ taskId: tasks[0].id, date: "2027-01-22", status: "done" }]);
});
