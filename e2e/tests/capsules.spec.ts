import type { Page } from "@playwright/test";

import {
  getButton,
  getHeading,
  getTextbox,
  openDrawerItem,
  resumeApp,
  signIn,
} from "../support/actions";
import { expect, test } from "../support/fixtures";

const BODY = "The spare key is under the blue flowerpot.";

/** Returns a list that receives the body of each response before the app does. */
async function recordResponses(page: Page, serverUrl: string) {
  const bodies: string[] = [];
  await page.route(`${serverUrl}/**`, async (route) => {
    const response = await route.fetch();
    bodies.push(await response.text());
    await route.fulfill({ response });
  });
  return bodies;
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: "ignoreErrors" }));

test("acceptance 10: a capsule for tomorrow is sealed today and readable tomorrow", async ({
  page,
  server,
  createAccount,
}) => {
  await server.setClock("2027-01-22T13:00:00Z");
  const account = await createAccount();
  const responseBodies = await recordResponses(page, server.url);
  await signIn(page, account.name);

  await openDrawerItem(page, "Time capsules");
  await getButton(page, "Write a letter").click();
  await getTextbox(page, "Your letter").fill(BODY);
  await page.getByLabel("Opens on").fill("2027-01-23");
  await getButton(page, "Seal letter").click();
  await getButton(page, "Seal it").click();

  await test.step("today it shows as sealed", async () => {
    await getButton(page, /1 day to go/).click();
    await expect(getHeading(page, /^Sealed until/)).toBeVisible();
    await expect(page.getByText(BODY)).toHaveCount(0);
    await getButton(page, "Close").click();
  });

  await test.step("no response and no local storage holds the sealed body", async () => {
    await expect.poll(() => account.fetchRows("timeCapsules")).toMatchObject([{ body: null }]);
    await resumeApp(page);
    expect(responseBodies.join()).toContain("2027-01-23");
    expect(responseBodies.join()).not.toContain(BODY);
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(BODY);
  });

  await test.step("tomorrow the body shows", async () => {
    await server.setClock("2027-01-23T08:00:00Z");
    await resumeApp(page);
    await getButton(page, "Open letter").click();
    await getButton(page, "Break the seal").click();
    await expect(page.getByRole("dialog").getByText(BODY)).toBeVisible();
  });
});

test("a draft survives closing the app", async ({ page, createAccount }) => {
  await signIn(page, (await createAccount()).name);
  await openDrawerItem(page, "Time capsules");
  await getButton(page, "Write a letter").click();
  await getTextbox(page, "Your letter").fill(BODY);

  await page.reload();
  await getButton(page, "Continue your letter").click();

  await expect(getTextbox(page, "Your letter")).toHaveValue(BODY);
});
