import type { Page } from "@playwright/test";

import { listUndeleted } from "@/domain/rows";

import { getButton, getRadio, openDrawerItem, resumeApp, signIn } from "../support/actions";
import { expect, test } from "../support/fixtures";

declare global {
  var lastPlayedAudio: HTMLMediaElement | undefined;
}

/** The player's element is not in the document, so it is recorded as it starts. */
function recordPlayedAudio() {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    globalThis.lastPlayedAudio = this;
    return play.call(this);
  };
}

function readPlayback(page: Page) {
  return page.evaluate(() => ({
    source: globalThis.lastPlayedAudio?.currentSrc,
    isPaused: globalThis.lastPlayedAudio?.paused,
    hasAdvanced: (globalThis.lastPlayedAudio?.currentTime ?? 0) > 0.5,
  }));
}

test("acceptance 11: a 1/1 session plays rain and logs one cycle after two minutes", async ({
  page,
  server,
  createAccount,
}) => {
  await server.setClock("2027-01-22T10:00:00Z");
  const account = await createAccount({ isPro: true });
  await page.addInitScript(recordPlayedAudio);
  await signIn(page, account.name);
  await openDrawerItem(page, "Focus");
  for (const name of [/^Work length/, /^Break length/]) {
    await getButton(page, name).click();
    await page.getByRole("radio", { name: "1 min", exact: true }).click();
    await getButton(page, "Done").click();
  }
  await getRadio(page, "Rain").click();

  await getButton(page, "Start").click();

  await expect
    .poll(() => readPlayback(page))
    .toEqual({ source: expect.stringContaining("rain"), isPaused: false, hasAdvanced: true });

  await server.setClock(new Date(account.store.clock.getNow() + 120_000));
  await resumeApp(page);

  await expect(page.getByText("Cycle 1 done")).toBeVisible();
  await expect.poll(() => readPlayback(page)).toMatchObject({ isPaused: true });
  await expect
    .poll(async () => {
      await account.syncRows();
      return listUndeleted(account.store.getState().focusSessions.readMonth("2027-01"));
    })
    .toMatchObject([{ workMin: 1, breakMin: 1, sound: "rain", completedCycles: 1 }]);
});

test("after a reload during a session, the sound waits for the first tap", async ({
  page,
  createAccount,
}) => {
  const account = await createAccount({ isPro: true });
  await page.addInitScript(recordPlayedAudio);
  await signIn(page, account.name);
  await openDrawerItem(page, "Focus");
  await getRadio(page, "Rain").click();
  await getButton(page, "Start").click();
  await expect.poll(() => readPlayback(page)).toMatchObject({ hasAdvanced: true });

  // Playwright's own calls count as user gestures, so the state before a gesture is stubbed.
  await page.addInitScript(() => {
    Object.defineProperty(navigator, "userActivation", { value: { hasBeenActive: false } });
  });
  await page.reload();
  await page.getByRole("timer").hover();
  expect((await readPlayback(page)).source).toBeUndefined();

  await page.getByRole("timer").click();

  await expect.poll(() => readPlayback(page)).toMatchObject({ isPaused: false, hasAdvanced: true });
});
