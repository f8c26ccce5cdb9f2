import type { Page } from "@playwright/test";
import JSZip from "jszip";

import {
  createHabitBullFile,
  createPickedFile,
  createZipFile,
  exportAccount,
  LOOP_HEADER,
} from "@/dev/import-export-tools";
import { seedRoutine } from "@/dev/seed-habits";
import { listDates } from "@/domain/time/dates";

import type { TestAccount } from "../support/accounts";
import { getButton, getHeading, signIn } from "../support/actions";
import {
  captureScreen,
  LONGEST_TITLE,
  PRINTED_PAGE_VIEWPORT,
  SMALL_VIEWPORT,
} from "../support/capture";
import { expect, test } from "../support/fixtures";
import { chooseImportFile } from "../support/import-files";

function createLoopFile() {
  const listCheckmarks = (startDate: string, value: string) =>
    listDates(startDate, "2027-01-19")
      .map((date) => `${date},${value}`)
      .join("\n");
  const habits = [
    "001,Meditate,YES_NO,Did you sit today?,,1,1,,,,,false",
    "002,Run,YES_NO,,,3,7,,,,,false",
    "003,Read,NUMERICAL,,,1,1,,pages,AT_LEAST,10.0,false",
    `004,"${LONGEST_TITLE} Really.",YES_NO,,,2,3,,,,,false`,
    "005,Cold shower,YES_NO,,,1,1,,,,,true",
  ];
  return createZipFile(
    {
      "Habits.csv": [LOOP_HEADER, ...habits].join("\n"),
      "001 Meditate/Checkmarks.csv": listCheckmarks("2024-03-04", "2"),
      "002 Run/Checkmarks.csv": listCheckmarks("2026-08-01", "2"),
      "003 Read/Checkmarks.csv": listCheckmarks("2026-01-01", "12000"),
      "005 Cold shower/Checkmarks.csv": listCheckmarks("2027-01-01", "2"),
    },
    "Loop Habits CSV 2027-01-22.zip",
  );
}

async function openDataScreen(page: Page, account: TestAccount) {
  await signIn(page, account.name);
  await page.goto("/settings/data");
  await expect(getButton(page, "Export my data")).toBeVisible();
}

async function captureState(page: Page, heading: string, state: string) {
  await expect(getHeading(page, heading)).toBeVisible();
  await captureScreen(page, `import-export/${state}`);
}

async function closeCelebration(page: Page) {
  const button = getButton(page, "Keep going");
  await button.click();
  await button.waitFor({ state: "detached" });
}

/** Delays each zero timeout, so that work in batches lasts long enough to be captured. */
async function setYieldDelay(page: Page, delay: number) {
  await page.evaluate(`
    globalThis.nativeSetTimeout ??= setTimeout;
    globalThis.setTimeout = (callback, timeout, ...values) =>
      nativeSetTimeout(callback, timeout === 0 ? ${delay} : timeout, ...values);
    undefined;
  `);
}

test.beforeEach(({ server }) => server.setClock("2027-01-22T09:00:00Z"));

test("Export", async ({ page, createAccount }) => {
  await openDataScreen(page, await createAccount());
  await captureScreen(page, "import-export/start");

  await page.route("**/blocks", (route) => route.abort());
  await setYieldDelay(page, 500);
  await getButton(page, "Export my data").click();
  await expect(page.getByText(/ \d\d%$/)).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, "import-export/export-progress");
  await setYieldDelay(page, 0);
  await expect(getButton(page, "Share")).toBeVisible();
  await captureScreen(page, "import-export/export-offline");

  await page.evaluate("URL.createObjectURL = undefined");
  await page.unroute("**/blocks");
  await getButton(page, "Export my data").click();
  await expect(page.getByText(/The export didn’t finish/)).toBeVisible();
  await captureScreen(page, "import-export/export-error");
  await page.setViewportSize(SMALL_VIEWPORT);
  await captureScreen(page, "import-export/start-small");
});

test("Import", async ({ page, createAccount, viewport }) => {
  await openDataScreen(page, await createAccount());
  const rejectedFiles = [
    {
      state: "error-backup",
      heading: "That’s a full backup",
      file: createPickedFile("Loop Habits Backup.db", "SQLite format 3"),
    },
    {
      state: "error-date",
      heading: "A date can’t be read",
      file: createHabitBullFile(["Run,,,31/02/2026,1,"]),
    },
    {
      state: "date-order",
      heading: "Which date is 3/4/2026?",
      file: createHabitBullFile(["Run,,,3/4/2026,1,"]),
    },
  ];
  for (const { state, heading, file } of rejectedFiles) {
    await chooseImportFile(page, file);
    await captureState(page, heading, state);
    await getButton(page, "Close").click();
  }

  await chooseImportFile(page, await createLoopFile());
  await captureState(page, "Ready to import", "preview");
  await getButton(page, /^Run/).click();
  await captureState(page, "Run", "schedule");
  await getButton(page, "Done").click();
  await page.setViewportSize(SMALL_VIEWPORT);
  await captureScreen(page, "import-export/preview-small");
  await page.getByText("Cold shower").scrollIntoViewIfNeeded();
  await captureScreen(page, "import-export/preview-routines-small");
  await page.setViewportSize(viewport!);

  await page.removeLocatorHandler(getButton(page, "Keep going"));
  await setYieldDelay(page, 900);
  await getButton(page, "Import").click();
  await expect(page.getByText(/^[3-9]\d%$/)).toBeVisible();
  await captureScreen(page, "import-export/import-progress");
  await setYieldDelay(page, 0);
  await closeCelebration(page);
  await captureState(page, "Your history is here", "import-done");

  await getButton(page, "Import another file").click();
  await chooseImportFile(page, await createLoopFile());
  await captureState(page, "Nothing new to import", "nothing-new");
});

test("The PDF summary", async ({ page, createAccount }) => {
  const account = await createAccount({ displayName: "Maya" });
  seedRoutine(account.store, {
    tasks: ["Drink a glass of water", "Stretch"],
    historyDayCount: 420,
  });
  seedRoutine(account.store, {
    name: "Wind down",
    kind: "night",
    tasks: ["Read 10 pages", LONGEST_TITLE],
    historyDayCount: 90,
    isDone: (date) => !/[05]$/.test(date),
  });
  const zip = await JSZip.loadAsync(await (await exportAccount(account)).readBytes());

  await page.setViewportSize(PRINTED_PAGE_VIEWPORT);
  await page.setContent(await zip.file("summary.pdf")!.async("string"));
  await page.screenshot({
    path: "screenshots/import-export/summary-pdf.png",
    style: "body { padding: 36pt }",
  });
});
