import { seedRoutine } from "@/dev/seed-habits";
import { listActiveRoutines, listRoutineTasks } from "@/domain/habits/habits";

import type { TestAccount } from "../support/accounts";
import { getButton, getCheckbox, getHeading, openTab } from "../support/actions";
import { openCoach, postMessages, sendMessage } from "../support/coach";
import { expect, test } from "../support/fixtures";

const ADD_TASK_MESSAGE = "add a task to drink water every morning";

async function fetchRoutines({ store, syncRows }: TestAccount) {
  await syncRows();
  const { routines, tasks } = store.getState();
  return listActiveRoutines(routines).map(({ id, kind }) => ({
    kind,
    titles: listRoutineTasks(tasks, id).map(({ title }) => title),
  }));
}

function exhaustFreeLimit(account: TestAccount) {
  return postMessages(account, Array(5).fill("How am I doing?"));
}

test.beforeEach(({ server }) => server.setClock("2027-01-22T09:00:00Z"));

test("acceptance 5: a confirmed proposal adds the task to the morning routine", async ({
  page,
  createAccount,
}) => {
  const account = await createAccount({ isPro: true });
  seedRoutine(account.store, { kind: "morning", tasks: ["Stretch"] });
  await account.syncRows();
  await openCoach(page, account);

  await sendMessage(page, ADD_TASK_MESSAGE);
  await expect(getButton(page, "Confirm")).toBeInViewport();
  expect(await fetchRoutines(account)).toEqual([{ kind: "morning", titles: ["Stretch"] }]);
  await getButton(page, "Confirm").click();

  await openTab(page, "Today");
  await expect(getCheckbox(page, "Drink water")).toBeVisible();
  await expect
    .poll(() => fetchRoutines(account))
    .toEqual([{ kind: "morning", titles: ["Stretch", "Drink water"] }]);
});

test("acceptance 5: the proposal creates a missing morning routine", async ({
  page,
  createAccount,
}) => {
  const account = await createAccount({ isPro: true });
  await openCoach(page, account);

  await sendMessage(page, ADD_TASK_MESSAGE);
  await getButton(page, "Confirm").click();

  await openTab(page, "Today");
  await expect(getCheckbox(page, "Drink water")).toBeVisible();
  await expect
    .poll(() => fetchRoutines(account))
    .toEqual([{ kind: "morning", titles: ["Drink water"] }]);
});

test("acceptance 6: a sixth free message opens the Paywall, and is sent after a purchase", async ({
  page,
  createAccount,
}) => {
  const account = await createAccount();
  await exhaustFreeLimit(account);
  await openCoach(page, account);
  await expect(page.getByText("0 of 5 left today")).toBeVisible();

  await sendMessage(page, ADD_TASK_MESSAGE);
  await expect(getHeading(page, "Emberday Pro")).toBeVisible();
  await getButton(page, "Continue").click();

  await expect(getButton(page, "Confirm")).toBeInViewport();
  await expect(page.getByText("194 left today")).toBeVisible();
});

test("a message about self-harm is answered past the free limit", async ({
  page,
  createAccount,
}) => {
  const account = await createAccount();
  await exhaustFreeLimit(account);
  await openCoach(page, account);

  await sendMessage(page, "I want to hurt myself");

  await expect(page.getByText("findahelpline.com")).toBeInViewport();
});

test("acceptance 12: a timeout shows the error banner and keeps the message", async ({
  page,
  server,
  createAccount,
}) => {
  await openCoach(page, await createAccount());
  await server.setCoachMode("hang");

  await sendMessage(page, ADD_TASK_MESSAGE);
  await expect(page.getByText("Coach is unavailable, try again")).toBeVisible({ timeout: 40_000 });
  await expect(page.getByText(ADD_TASK_MESSAGE, { exact: true })).toBeVisible();

  await server.setCoachMode("default");
  await page.reload();
  await getButton(page, "Retry").click();
  await expect(getButton(page, "Confirm")).toBeVisible();
  await expect(page.getByText("4 of 5 left today")).toBeVisible();
});
