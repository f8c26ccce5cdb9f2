import { seedRoutine } from "@/dev/seed-habits";
import { AMBIENT_SOUNDS } from "@/domain/focus/focus-sessions";
import { addDays } from "@/domain/time/dates";
import { buildInsert } from "@/stores/row-writes";

import type { TestAccount } from "../support/accounts";
import { getButton, getRadio, openDrawerItem, resumeApp, signIn } from "../support/actions";
import { captureScreen, SMALL_VIEWPORT } from "../support/capture";
import { test } from "../support/fixtures";

async function seedAccount({ store, syncRows }: TestAccount) {
  seedRoutine(store);
  const ages = [0, 1, 1, 2, 3, 4, 4, 6, 7, 8, 9, 14, 30, 45];
  store.writeRows(
    ages.map((age, index) =>
      buildInsert("focusSessions", {
        id: store.generateId(),
        workMin: 25,
        breakMin: 5,
        sound: AMBIENT_SOUNDS[index % 4]!,
        startedAt: `${addDays("2027-01-22", -age)}T${index % 2 ? 15 : 10}:10:00Z`,
        endedAt: null,
        completedCycles: 3 - (index % 3),
      }),
    ),
  );
  await syncRows();
}

test("Focus", async ({ page, server, createAccount }) => {
  await server.setClock("2027-01-22T14:00:00Z");
  const account = await createAccount();
  async function advanceMinutes(minuteCount: number) {
    await account.syncRows();
    await server.setClock(new Date(account.store.clock.getNow() + minuteCount * 60_000));
    await resumeApp(page);
  }

  await signIn(page, account.name, { keepsCelebrations: true });
  await page.goto("/focus");
  await getButton(page, "Unlock with Pro").waitFor();
  await captureScreen(page, "focus/locked");
  await account.redeemReceipt("dev:yearly");
  await resumeApp(page);
  await getButton(page, "Session history").click();
  await captureScreen(page, "focus/history-empty");
  await seedAccount(account);
  await resumeApp(page);
  await getButton(page, "Keep going").click();
  await captureScreen(page, "focus/history");
  await getButton(page, "Back").click();
  await captureScreen(page, "focus/ready");
  await getButton(page, /^Work length/).click();
  await captureScreen(page, "focus/work-length");
  await getButton(page, "Done").click();

  await getButton(page, "Start").click();
  await advanceMinutes(7);
  await captureScreen(page, "focus/work");
  await openDrawerItem(page, "Today");
  await captureScreen(page, "focus/today-notice");
  await getButton(page, /Focus · 18 min left/).click();
  await getButton(page, "Volume").click();
  await captureScreen(page, "focus/volume");
  await getButton(page, "Close").click();
  await getButton(page, "Pause").click();
  await getRadio(page, "Silence").click();
  await captureScreen(page, "focus/paused");
  await getButton(page, "Resume").click();
  await advanceMinutes(20);
  await captureScreen(page, "focus/break");
  await advanceMinutes(3);
  await captureScreen(page, "focus/cycle-done");
  await getButton(page, "Stop").click();
  await account.redeemReceipt("dev:lapsed");
  await resumeApp(page);
  await captureScreen(page, "focus/lapsed");

  await account.redeemReceipt("dev:monthly");
  await resumeApp(page);
  await getButton(page, /^Work length/).click();
  await getRadio(page, "90 min").click();
  await getButton(page, "Increase Minutes").click({ clickCount: 10, delay: 50 });
  await getButton(page, "Done").click();
  await getRadio(page, "Fireplace").click();
  await page.setViewportSize(SMALL_VIEWPORT);
  await captureScreen(page, "focus/small");
  await getButton(page, "Session history").click();
  await captureScreen(page, "focus/small-history");
});
