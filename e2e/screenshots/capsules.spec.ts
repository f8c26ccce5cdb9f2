import { seedRoutine } from "@/dev/seed-habits";
import { addDays } from "@/domain/time/dates";
import { buildInsert } from "@/stores/row-writes";

import type { TestAccount } from "../support/accounts";
import { getButton, getTextbox, openDrawerItem, signIn, suspendPulls } from "../support/actions";
import { captureScreen, LONGEST_TITLE, SMALL_VIEWPORT } from "../support/capture";
import { test } from "../support/fixtures";

const LETTER =
  "Dear me,\n\nToday I stretched for five minutes and couldn’t reach my toes. I nearly didn’t " +
  "bother.\n\nIf you’re reading this and still going, thank you. If you stopped, tomorrow " +
  "morning is a fine time to start again.";

async function seedCapsule(account: TestAccount, writtenOn: string, openOn: string, body = LETTER) {
  const id = account.store.generateId();
  const fields = { id, body, openOn, createdAt: `${writtenOn}T09:00:00Z`, opened: false };
  account.store.writeRows([buildInsert("timeCapsules", fields)]);
  await account.syncRows();
  return id;
}

test.beforeEach(({ server }) => server.setClock("2027-01-22T09:41:00Z"));

test("writing a letter", async ({ page, createAccount }) => {
  await signIn(page, (await createAccount()).name);
  await openDrawerItem(page, "Time capsules");
  await captureScreen(page, "capsules/empty");
  await getButton(page, "Write a letter").click();
  await captureScreen(page, "capsules/editor-empty");
  await getTextbox(page, "Your letter").fill(LETTER);
  await captureScreen(page, "capsules/editor");
  await getButton(page, "Close").click();
  await captureScreen(page, "capsules/draft");

  await page.context().setOffline(true);
  await getButton(page, "Continue your letter").click();
  await getButton(page, "Seal letter").click();
  await captureScreen(page, "capsules/seal-confirmation");
  await getButton(page, "Seal it").click();
  await captureScreen(page, "capsules/sealed-offline");
});

test("waiting for a letter and opening it", async ({ page, createAccount }) => {
  const account = await createAccount();
  seedRoutine(account.store, { tasks: ["Stretch", "Make the bed"], historyDayCount: 33 });
  await seedCapsule(account, "2026-12-22", "2027-01-22");
  await seedCapsule(account, "2027-01-01", "2027-04-01");
  await seedCapsule(account, "2027-01-01", "2028-01-01");
  const id = await seedCapsule(account, "2026-12-20", "2027-01-03");
  await account.api.POST("/time-capsules/{id}/open", { params: { path: { id } } });
  await signIn(page, account.name);
  await openDrawerItem(page, "Time capsules");
  await captureScreen(page, "capsules/list");
  await getButton(page, /69 days to go/).click();
  await captureScreen(page, "capsules/sealed");
  await getButton(page, "Close").click();

  await getButton(page, "Open letter").click();
  await captureScreen(page, "capsules/opening");
  await page.context().setOffline(true);
  await getButton(page, "Break the seal").click();
  await captureScreen(page, "capsules/opening-offline");
  await page.context().setOffline(false);
  await getButton(page, "Break the seal").click();
  await getButton(page, "Done").waitFor();
  await captureScreen(page, "capsules/revealed");
  await getButton(page, "Done").click();
  await getButton(page, /Dear me/)
    .first()
    .click();
  await captureScreen(page, "capsules/letter");
});

test("many capsules on a small phone", async ({ page, createAccount }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  const account = await createAccount();
  for (let index = -1; index < 20; index += 1) {
    const openOn = addDays("2027-01-22", index * 100);
    await seedCapsule(account, "2026-02-22", openOn, `${LONGEST_TITLE} `.repeat(60));
  }
  await signIn(page, account.name);
  await openDrawerItem(page, "Time capsules");
  await captureScreen(page, "capsules/small");
  await getButton(page, "Write a letter").click();
  await captureScreen(page, "capsules/small-editor");
  await getButton(page, "Close").click();
  await getButton(page, "Open letter").click();
  await captureScreen(page, "capsules/small-opening");
  await getButton(page, "Break the seal").click();
  await getButton(page, "Done").waitFor();
  await captureScreen(page, "capsules/small-revealed");
});

test("capsules before the first sync", async ({ page, createAccount }) => {
  await suspendPulls(page);
  await signIn(page, (await createAccount()).name);
  await openDrawerItem(page, "Time capsules");
  await captureScreen(page, "capsules/loading");
});
