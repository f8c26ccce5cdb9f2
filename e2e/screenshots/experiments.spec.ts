import { seedRoutine } from "@/dev/seed-habits";

import {
  getButton,
  getRadio,
  getTextbox,
  openDrawerItem,
  resumeApp,
  signIn,
} from "../support/actions";
import { captureScreen, LONGEST_TITLE, SMALL_VIEWPORT } from "../support/capture";
import { seedExperiment } from "../support/experiments";
import { test } from "../support/fixtures";

test("a first experiment", async ({ page, server, createAccount }) => {
  await server.setClock("2027-01-22T08:00:00Z");
  const account = await createAccount();
  seedRoutine(account.store, { tasks: ["Stretch", "Make the bed"], historyDayCount: 3 });
  await account.syncRows();
  await signIn(page, account.name);
  await page.goto("/experiments");
  await getButton(page, "Unlock with Pro").waitFor();
  await captureScreen(page, "experiments/locked");
  await account.redeemReceipt("dev:yearly");
  await resumeApp(page);
  await captureScreen(page, "experiments/empty");

  await getButton(page, "New experiment").click();
  await getTextbox(page, "Variant A").fill("Before coffee");
  await getTextbox(page, "Variant B").fill("After coffee");
  await captureScreen(page, "experiments/editor");
  await getButton(page, "Start experiment").click();
  await captureScreen(page, "experiments/first-day");
  await page.goto("/");
  await getButton(page, "Score it").waitFor();
  await captureScreen(page, "experiments/today-notice");
  await getButton(page, "Score it").click();
  await captureScreen(page, "experiments/today-sheet");
});

test("running and finished experiments", async ({ page, server, createAccount }) => {
  await server.setClock("2026-12-20T08:00:00Z");
  const { store, syncRows, redeemReceipt, name } = await createAccount({ isPro: true });
  const { tasks } = seedRoutine(store, { tasks: [LONGEST_TITLE, "Stretch", "Read 10 pages"] });
  seedExperiment(store, tasks[0]!.id, "A4 B3 B4 A3 A5 B4 ".repeat(5).trim(), {
    variantA: LONGEST_TITLE,
    days: 30,
  });
  seedExperiment(store, tasks[1]!.id, "A4 B3 B2 A5 A4 B3 B3 A4 A4 B3");
  seedExperiment(store, tasks[2]!.id, "B4 A3 A4 B5 A3", {
    variantA: "In bed",
    variantB: "In the armchair",
    days: 14,
  });
  await server.setClock("2027-01-22T08:00:00Z");
  await syncRows();
  await server.setCoachMode("fail");
  await signIn(page, name);
  await openDrawerItem(page, "Experiments");

  await getButton(page, /^Stretch 10 days/).click();
  await getButton(page, "Try again").waitFor();
  await captureScreen(page, "experiments/insight-failed");
  await server.setCoachMode("default");
  await getButton(page, "Try again").click();
  await page.getByText("is the winner").waitFor();
  await captureScreen(page, "experiments/result");
  await getButton(page, "Back").click();
  await captureScreen(page, "experiments/list");
  await getButton(page, /^Read 10 pages 5 of/).click();
  await captureScreen(page, "experiments/running");
  await redeemReceipt("dev:lapsed");
  await resumeApp(page);
  await captureScreen(page, "experiments/paused");
  await getButton(page, "Back").click();
  await captureScreen(page, "experiments/lapsed");

  await redeemReceipt("dev:monthly");
  await resumeApp(page);
  await page.setViewportSize(SMALL_VIEWPORT);
  await getButton(page, /^Read 10 pages 5 of/).click();
  await getRadio(page, "4 out of 5").click();
  await captureScreen(page, "experiments/small-logged");
  await getButton(page, "Back").click();
  await getButton(page, /30 days/).click();
  await captureScreen(page, "experiments/small-result");
  await page.getByRole("heading", { name: "Insight" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "experiments/small-chart");
});
