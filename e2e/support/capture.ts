import type { Page } from "@playwright/test";

export const SMALL_VIEWPORT = { width: 320, height: 568 };

export const PRINTED_PAGE_VIEWPORT = { width: 816, height: 1056 };
export const LONGEST_NAME = "Maximiliana Wolfeschlegelstein-Hausenber";
export const LONGEST_TITLE =
  "Walk the long way round the reservoir before breakfast, whatever the weather is.";

const TRANSITION_MS = 450;

/** Reserves the status bar and the home bar, as a phone of the page's size does. */
async function emulateSafeArea(page: Page): Promise<void> {
  const isSmall = page.viewportSize()?.width === SMALL_VIEWPORT.width;
  const insets = isSmall ? { top: 20, bottom: 0 } : { top: 47, bottom: 26 };
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
}

/** Saves `screenshots/<name>.light.png` and `screenshots/<name>.dark.png`. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await emulateSafeArea(page);
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(TRANSITION_MS);
    await page.screenshot({
      path: `screenshots/${name}.${colorScheme}.png`,
      style: '[aria-label="Dev panel"] { display: none }',
    });
  }
}
