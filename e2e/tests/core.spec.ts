import { seedRoutine } from "@/dev/seed-habits";

import {
  getButton,
  getCheckbox,
  getHeading,
  getRadio,
  getTextbox,
  resumeApp,
  signIn,
} from "../support/actions";
import { expect, test } from "../support/fixtures";

test.beforeEach(({ server }) => server.setClock("2027-01-22T13:00:00Z"));

test("acceptance 1: a new account's first task appears under Morning", async ({ page }) => {
  await signIn(page, crypto.randomUUID());
  await getTextbox(page, "Your name").fill("Sam");
  for (const name of ["Continue", "Continue", "Continue", "Get started"])
    await getButton(page, name).click();
  await expect(getHeading(page, "Create your first routine")).toBeVisible();

  await getButton(page, "New routine").click();
  await getTextbox(page, "Routine name").fill("Early start");
  await getRadio(page, "Morning").click();
  await getButton(page, "Add task").click();
  await getTextbox(page, "Task 1").pressSequentially("Open the curtains");
  await getButton(page, "Save").click();

  await expect(
    getCheckbox(page.getByRole("group", { name: "Morning" }), "Open the curtains"),
  ).toBeVisible();
});

test("acceptance 2: a task with two done subtasks earns 14 XP", async ({ page, createAccount }) => {
  const account = await createAccount();
  seedRoutine(account.store, {
    tasks: [{ title: "Stretch", subtasks: ["Hamstrings", "Shoulders"] }],
  });
  await account.syncRows();
  await signIn(page, account.name);
  await getButton(page, "Subtasks of Stretch").click();

  for (const name of ["Hamstrings", "Shoulders", "Stretch"]) await getCheckbox(page, name).click();

  await expect(page.getByText("14 / 100 XP")).toBeVisible();
  await expect.poll(() => account.fetchRows("profiles")).toMatchObject([{ xp: 14 }]);
});

test("acceptance 3: completing today raises a streak of 3 to 4", async ({
  page,
  createAccount,
}) => {
  const account = await createAccount();
  seedRoutine(account.store, { kind: "daily", tasks: ["Walk", "Read"], historyDayCount: 3 });
  await account.syncRows();
  await signIn(page, account.name);

  await getCheckbox(page, "Walk").click();
  await getCheckbox(page, "Read").click();

  await expect(page.getByRole("group", { name: "Daily" }).getByLabel("4-day streak")).toBeVisible();
  await expect.poll(() => account.fetchRows("streaks")).toMatchObject([{ current: 4 }]);
});

test("acceptance 4: an offline completion reaches a second device once", async ({
  page,
  openDevice,
  createAccount,
}) => {
  const account = await createAccount();
  seedRoutine(account.store, { tasks: ["Stretch"] });
  await account.syncRows();
  const secondPage = await openDevice();
  await signIn(page, account.name);
  await signIn(secondPage, account.name);

  await page.context().setOffline(true);
  await getCheckbox(page, "Stretch").click();
  await expect(page.getByText("Offline. 1 change will sync later.")).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText("Offline.")).toBeHidden();
  await resumeApp(secondPage);

  await expect(getCheckbox(secondPage, "Stretch")).toBeChecked();
  expect(await account.fetchRows("completions")).toHaveLength(1);
});

test("a completion survives a restart while the server is unreachable", async ({
  page,
  server,
  createAccount,
}) => {
  const account = await createAccount();
  seedRoutine(account.store, { tasks: ["Stretch"] });
  await account.syncRows();
  await signIn(page, account.name);
  await getCheckbox(page, "Stretch").waitFor();
  await page.route(`${server.url}/**`, (route) => route.abort());

  await getCheckbox(page, "Stretch").click();
  await page.reload();

  await expect(getCheckbox(page, "Stretch")).toBeChecked();
});

test("a pause carries a streak over a week away", async ({ page, server, createAccount }) => {
  const account = await createAccount();
  seedRoutine(account.store, { tasks: ["Walk", "Read"], historyDayCount: 4 });
  await account.syncRows();
  await signIn(page, account.name);
  await getButton(page, "Options for Slow start").click();
  await getButton(page, /^Pause/).click();
  await getButton(page, "Pause").click();

  await server.setClock("2027-01-29T13:00:00Z");
  await resumeApp(page);
  await expect(page.getByText("29 January")).toBeVisible();
  await getButton(page, /^Slow start/).click();
  await getButton(page, "Resume").click();
  await getCheckbox(page, "Walk").click();
  await getCheckbox(page, "Read").click();

  await expect
    .poll(() => account.fetchRows("streaks"))
    .toMatchObject([{ current: 5, lastDate: "2027-01-29" }]);
});
