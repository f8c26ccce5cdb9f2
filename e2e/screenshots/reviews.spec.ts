import { readFile } from "node:fs/promises";

import { seedRoutine } from "@/dev/seed-habits";
import { getWeekday } from "@/domain/time/dates";
import { createGoal } from "@/stores/goal-writes";

import type { TestAccount } from "../support/accounts";
import { getButton, openTab, resumeApp, signIn } from "../support/actions";
import {
  captureScreen,
  LONGEST_TITLE,
  PRINTED_PAGE_VIEWPORT,
  SMALL_VIEWPORT,
} from "../support/capture";
import { test } from "../support/fixtures";

async function seedHistory({ store, syncRows }: TestAccount) {
  const goalId = createGoal(store, { title: LONGEST_TITLE, targetDate: null });
  seedRoutine(store, { tasks: ["Stretch", "Make the bed"], historyDayCount: 200 });
  seedRoutine(store, {
    name: "Keep moving",
    kind: "daily",
    tasks: [{ title: "Walk after lunch", goalId }],
    historyDayCount: 200,
    isDone: (date) => getWeekday(date) < 5 && date > "2026-09",
  });
  seedRoutine(store, {
    name: "Wind down",
    kind: "night",
    tasks: ["Read 10 pages"],
    historyDayCount: 200,
    isDone: (date) => date > "2027-01-10" || Number(date.slice(-1)) % 3 > 0,
  });
  await syncRows();
}

test("Reviews", async ({ page, server, createAccount }) => {
  await server.setClock("2027-01-22T08:00:00Z");
  const account = await createAccount();

  async function captureReview(name: string) {
    await getButton(page, "Refresh review").and(page.locator(":enabled")).waitFor();
    await captureScreen(page, `reviews/${name}`);
  }

  await signIn(page, account.name, { keepsCelebrations: true });
  await page.goto("/reviews");
  await getButton(page, "Unlock with Pro").waitFor();
  await captureScreen(page, "reviews/locked");
  await account.redeemReceipt("dev:yearly");
  await resumeApp(page);
  await getButton(page, "Go to Today").waitFor();
  await captureScreen(page, "reviews/empty");

  await seedHistory(account);
  await resumeApp(page);
  await getButton(page, "Keep going").click();
  await captureReview("running-week");
  await getButton(page, "Earlier week").click();
  await captureReview("week");
  await getButton(page, "Refresh review").scrollIntoViewIfNeeded();
  await captureReview("week-breakdown");
  const download = page.waitForEvent("download");
  await getButton(page, "Share as PDF").click();
  const pdfMarkup = await readFile(await (await download).path(), "utf8");
  await openTab(page, "Year");
  await getButton(page, "Earlier year").click();
  await captureReview("year");
  await server.setCoachMode("fail");
  await openTab(page, "Month");
  await captureReview("month-summary-failed");

  await page.route("**/ai/review", () => {});
  await getButton(page, "Earlier month").click();
  await captureScreen(page, "reviews/loading");
  await page.context().setOffline(true);
  await getButton(page, "Earlier month").click();
  await captureScreen(page, "reviews/offline");
  await page.context().setOffline(false);
  await openTab(page, "Week");
  await account.redeemReceipt("dev:lapsed");
  await resumeApp(page);
  await captureReview("lapsed");

  await account.redeemReceipt("dev:monthly");
  await resumeApp(page);
  await page.setViewportSize(SMALL_VIEWPORT);
  await captureReview("small");
  await getButton(page, "Refresh review").scrollIntoViewIfNeeded();
  await captureReview("small-breakdown");

  const pdfPage = await page.context().newPage();
  await pdfPage.setViewportSize(PRINTED_PAGE_VIEWPORT);
  await pdfPage.setContent(pdfMarkup);
  await pdfPage.addStyleTag({ content: "body { padding: 36pt }" });
  await captureScreen(pdfPage, "reviews/pdf");
});
