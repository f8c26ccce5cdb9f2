import { expect, type Locator, type Page } from "@playwright/test";

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole("button", { name, exact: true });
}

export function getCheckbox(scope: Page | Locator, name: string): Locator {
  return scope.getByRole("checkbox", { name, exact: true });
}

export function getHeading(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole("heading", { name, exact: true });
}

/** Unlike the locators above, this and `getRadio` match any part of the name. */
export function getTextbox(page: Page, name: string): Locator {
  return page.getByRole("textbox", { name });
}

export function getRadio(page: Page, name: string | RegExp): Locator {
  return page.getByRole("radio", { name });
}

/** `page` must show Sign-in. */
export async function chooseTestAccount(page: Page, accountName: string): Promise<void> {
  await getButton(page, "Continue with a test account").click();
  await getTextbox(page, "Another account").fill(accountName);
  await getButton(page, "Sign in").click();
}

/** Signs in through the screens. Celebrations are dismissed as they appear, unless kept. */
export async function signIn(
  page: Page,
  accountName: string,
  { keepsCelebrations = false } = {},
): Promise<void> {
  if (!keepsCelebrations)
    await page.addLocatorHandler(getButton(page, "Keep going"), (button) => button.click(), {
      noWaitAfter: true,
    });
  await page.goto("/");
  await chooseTestAccount(page, accountName);
  await expect(getHeading(page, /^(Today|What should we call you\?)$/)).toBeVisible();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name, exact: true }).click();
}

export async function openDrawerItem(page: Page, name: string): Promise<void> {
  await getButton(page, "Open menu").click();
  await page.getByRole("link", { name, exact: true }).click();
}

/** Brings the app to the foreground, which makes it sync and follow the server's clock. */
export async function resumeApp(page: Page): Promise<void> {
  const pull = page.waitForResponse(/\/sync\/pull/);
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await pull;
}

/** Leaves every pull pending, so that screens stay in their loading state. */
export async function suspendPulls(page: Page): Promise<void> {
  await page.route("**/sync/pull*", () => {});
}
