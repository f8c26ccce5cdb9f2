import type { Page } from "@playwright/test";

import { seedRoutine } from "@/dev/seed-habits";
import { getWeekday } from "@/domain/time/dates";
import { completeTask } from "@/stores/completion-writes";
import { deleteTask } from "@/stores/task-writes";

import type { TestAccount } from "../support/accounts";
import {
  getButton,
  getHeading,
  getRadio,
  openTab,
  resumeApp,
  signIn,
  suspendPulls,
} from "../support/actions";
import { captureScreen, LONGEST_TITLE, SMALL_VIEWPORT } from "../support/capture";
import { getComposer, openCoach, postMessages, sendMessage } from "../support/coach";
import { expect, test } from "../support/fixtures";

async function seedHistory({ store, syncRows }: TestAccount) {
  const { tasks } = seedRoutine(store, {
    tasks: [{ title: "Stretch", reminderTime: "07:30" }, "Make the bed"],
    historyDayCount: 13,
  });
  seedRoutine(store, {
    name: "Keep moving",
    kind: "daily",
    tasks: ["Walk after lunch"],
    historyDayCount: 20,
    isDone: (date) => ![1, 5].includes(getWeekday(date)),
  });
  seedRoutine(store, { name: "Wind down", kind: "night", tasks: ["Journal"], historyDayCount: 11 });
  await syncRows();
  return tasks;
}

async function requestProposal(page: Page, text: string) {
  await sendMessage(page, text);
  await getButton(page, "Confirm").first().waitFor();
}

test.beforeEach(({ server }) => server.setClock("2027-01-22T09:00:00Z"));

test("a free account's conversation", async ({ page, server, createAccount }) => {
  const account = await createAccount({ displayName: "Maya" });
  const [stretch] = await seedHistory(account);
  await openCoach(page, account);
  await captureScreen(page, "coach/empty");

  await getButton(page, "How am I doing?").click();
  await getButton(page, "Confirm").waitFor();
  await captureScreen(page, "coach/advice");
  await getButton(page, "Confirm").click();
  await requestProposal(page, "Add a task to take vitamins every morning at 8");
  await captureScreen(page, "coach/proposal-create");
  await getButton(page, "Confirm").click();
  await requestProposal(page, "Move stretching to my night routine at 9pm");
  await captureScreen(page, "coach/proposal-update");
  deleteTask(account.store, stretch.id);
  await account.syncRows();
  await resumeApp(page);
  await captureScreen(page, "coach/proposal-task-deleted");
  await requestProposal(page, "Just did my walk and the journal");
  await getButton(page, "Dismiss").first().click();
  await captureScreen(page, "coach/proposal-complete");

  await getButton(page, "Reply options").last().click();
  await captureScreen(page, "coach/reply-menu");
  await getButton(page, "Close").click();
  await getButton(page, /^Coach personality/).click();
  await captureScreen(page, "coach/personality");
  await getRadio(page, "Tough love").click();

  await server.setCoachMode("hang");
  await sendMessage(page, "What’s left today?");
  await captureScreen(page, "coach/typing");
  await getButton(page, "Retry").waitFor();
  await captureScreen(page, "coach/unavailable");
  await server.setCoachMode("default");
  await getButton(page, "Retry").click();

  await sendMessage(page, "Help me with Fridays");
  await getHeading(page, "Emberday Pro").waitFor();
  await captureScreen(page, "paywall/coach-limit");
  await getButton(page, "Close").click();
  await captureScreen(page, "coach/free-limit");
  await page.context().setOffline(true);
  await expect(getComposer(page)).toBeDisabled();
  await captureScreen(page, "coach/offline");
});

test("several months of messages", async ({ page, server, createAccount }) => {
  await server.setClock("2026-12-30T09:00:00Z");
  const account = await createAccount({ isPro: true });
  await seedHistory(account);
  await postMessages(account, ["I feel like giving up"]);
  await server.setClock("2027-01-02T09:00:00Z");
  await postMessages(account, Array(200).fill("What’s left today?"));
  await openCoach(page, account);
  await captureScreen(page, "coach/many-messages");
  await sendMessage(page, "How am I doing?");
  await getButton(page, "Retry").waitFor();
  await captureScreen(page, "coach/pro-limit");

  await page.mouse.move(200, 300);
  await expect(async () => {
    await page.mouse.wheel(0, -100_000);
    await expect(page.getByText("30 December 2026")).toBeInViewport({ timeout: 1_000 });
  }).toPass({ timeout: 30_000 });
  await captureScreen(page, "coach/earlier-month");
});

test("the first sync", async ({ page }) => {
  await suspendPulls(page);
  await signIn(page, "maya");
  await openTab(page, "Coach");
  await captureScreen(page, "coach/loading");
});

test("a milestone on Today", async ({ page, server, createAccount }) => {
  const account = await createAccount({ displayName: "Maya" });
  for (const { id } of await seedHistory(account)) completeTask(account.store, id, "2027-01-22");
  await account.syncRows();
  await server.sendRequest("POST", "/dev/jobs/run");
  await signIn(page, account.name);
  await getHeading(page, "Coach").scrollIntoViewIfNeeded();
  await captureScreen(page, "coach/notice-on-today");
});

test("the longest titles on a small phone", async ({ page, createAccount }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  const account = await createAccount();
  seedRoutine(account.store, { name: LONGEST_TITLE });
  await account.syncRows();
  await openCoach(page, account);
  await captureScreen(page, "coach/small-empty");
  await requestProposal(page, `Rename stretch to "${LONGEST_TITLE}"`);
  await captureScreen(page, "coach/small");
  await getComposer(page).fill(LONGEST_TITLE.repeat(26));
  await captureScreen(page, "coach/small-too-long");
});
