import { screen } from "@testing-library/react-native";

import { createHabitBullFile, createPickedFile, createZipFile } from "@/dev/import-export-tools";
import { listDates } from "@/domain/time/dates";
import type { PickedFile } from "@/services/files";
import { pressButton, pressControl } from "@/tests/interactions";
import { advanceTimers, renderApp } from "@/tests/render-app";
import { createSignedInDevice, createUnsyncedDevice } from "@/tests/test-device";

const PATH = "/settings/data";
// Each yield between batches takes one millisecond of fake time.
const BATCH_DURATION_MS = 300;
const RUN_FILE = createHabitBullFile([
  "Run,Outdoors,,2027-01-20,1,",
  "Run,Outdoors,,2027-01-21,1,",
]);

/** JSZip advances on timers, which are fake here. */
async function createZipFileWithTimers(textByPath: Record<string, string>) {
  const file = createZipFile(textByPath);
  await advanceTimers(BATCH_DURATION_MS);
  return file;
}

async function renderScreen() {
  return renderApp(await createSignedInDevice(), { path: PATH });
}

async function pressAndWait(name: string | RegExp) {
  await pressButton(name);
  await advanceTimers(BATCH_DURATION_MS);
}

async function chooseFile(app: Awaited<ReturnType<typeof renderApp>>, file: PickedFile | null) {
  jest.mocked(app.services.files.pickFile).mockResolvedValue(file);
  await pressAndWait("Choose a file to import");
}

test("is unavailable until the first sync is complete", async () => {
  const device = await createUnsyncedDevice();
  device.network.isOnline = false;

  await renderApp(device, { path: PATH });

  expect(screen.getByText("You’re offline")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Export my data" })).toBeNull();
});

describe("export", () => {
  test("hands a dated zip to the share sheet", async () => {
    const app = await renderScreen();

    await pressAndWait("Export my data");

    expect(app.services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: "emberday-2027-01-22.zip", mimeType: "application/zip" }),
    );
  });

  test("shows progress while it runs", async () => {
    const app = await renderScreen();
    jest.mocked(app.services.files.renderPdf).mockReturnValue(new Promise(() => {}));

    await pressAndWait("Export my data");

    expect(screen.getByRole("progressbar", { name: "Packing your data" })).toHaveAccessibilityValue(
      { now: 5 },
    );
  });

  test("shares the finished zip again", async () => {
    const app = await renderScreen();
    await pressAndWait("Export my data");

    await pressButton("Share");

    expect(app.services.sharing.shareFile).toHaveBeenCalledTimes(2);
  });

  test("shows what an offline export omits", async () => {
    const app = await renderScreen();
    await app.setOnline(false);

    await pressAndWait("Export my data");

    expect(screen.getByText(/Friends and challenges are left out/)).toBeOnTheScreen();
  });

  test("reports a zip that could not be written", async () => {
    const app = await renderScreen();
    jest.mocked(app.services.sharing.shareFile).mockRejectedValue(new Error("ENOSPC"));

    await pressAndWait("Export my data");

    expect(screen.getByText(/The export didn’t finish/)).toBeOnTheScreen();
  });
});

describe("import preview", () => {
  test("lists each routine", async () => {
    await chooseFile(await renderScreen(), RUN_FILE);

    expect(screen.getByText("Daily · 2 completions")).toBeOnTheScreen();
  });

  test("lists what is omitted", async () => {
    await chooseFile(await renderScreen(), RUN_FILE);

    expect(screen.getByText("1 habit’s description is left out.")).toBeOnTheScreen();
  });

  test("shows that a Loop habit has no history file", async () => {
    const file = await createZipFileWithTimers({ "Habits.csv": "Position,Name\n001,Run" });

    await chooseFile(await renderScreen(), file);

    expect(screen.getByText(/^1 habit comes without its history/)).toBeOnTheScreen();
  });

  test("writes nothing when it is closed", async () => {
    const app = await renderScreen();
    await chooseFile(app, RUN_FILE);

    await pressAndWait("Close");

    expect(app.getState().routines).toEqual({});
  });

  test("does not open when the picker is cancelled", async () => {
    await chooseFile(await renderScreen(), null);

    expect(screen.getByRole("button", { name: "Choose a file to import" })).toBeEnabled();
  });

  test("sets a routine's kind and frequency", async () => {
    const app = await renderScreen();
    await chooseFile(app, RUN_FILE);

    await pressButton(/Run/);
    await pressControl("radio", "Weekly");
    await pressControl("tab", "Times a week");
    await pressAndWait("Done");
    await pressAndWait("Import");

    expect(Object.values(app.getState().routines)).toMatchObject([
      { kind: "weekly", restDaysPerWeek: 4 },
    ]);
  });

  test("shows a long list in pages", async () => {
    const rows = Array.from({ length: 26 }, (_, index) => `Habit ${index + 1},,,2027-01-21,1,`);
    await chooseFile(await renderScreen(), createHabitBullFile(rows));

    await pressButton("Show more");

    expect(screen.getByText("Habit 26")).toBeOnTheScreen();
  });

  test("asks for the order of ambiguous dates", async () => {
    await chooseFile(await renderScreen(), createHabitBullFile(["Run,,,3/4/2024,1,"]));

    await pressAndWait(/3 April 2024/);

    expect(screen.getByText("April 2024")).toBeOnTheScreen();
  });

  test("shows that a file which was imported holds nothing new", async () => {
    const app = await renderScreen();
    await chooseFile(app, RUN_FILE);
    await pressAndWait("Import");
    await pressButton("Import another file");

    await chooseFile(app, RUN_FILE);

    expect(screen.getByText("Nothing new to import")).toBeOnTheScreen();
  });
});

describe("import", () => {
  test("shows progress while it writes", async () => {
    const rows = listDates("2024-01-01", "2026-12-31").map((date) => `Run,,,${date},1,`);
    await chooseFile(await renderScreen(), createHabitBullFile(rows));

    await pressButton("Import");

    expect(screen.getByRole("progressbar", { name: "Bringing your history in" })).toBeOnTheScreen();
    await advanceTimers(BATCH_DURATION_MS);
    expect(screen.getByText("Added 1 task and 1,096 completions.")).toBeOnTheScreen();
  });

  test("navigates from Settings to Today, which has the new task", async () => {
    const app = await renderApp(await createSignedInDevice(), { path: "/settings" });
    await pressAndWait(/Export and import/);
    await chooseFile(app, RUN_FILE);
    await pressAndWait("Import");

    await pressAndWait("Go to Today");

    expect(screen.getByRole("checkbox", { name: "Run" })).toBeOnTheScreen();
  });

  test("can be retried after a failed write", async () => {
    const app = await renderScreen();
    await chooseFile(app, RUN_FILE);
    jest.spyOn(app.getAccount().store, "writeRows").mockImplementationOnce(() => {
      throw new Error("ENOSPC");
    });
    await pressAndWait("Import");

    await pressAndWait("Try again");

    expect(screen.getByText("Added 1 task and 2 completions.")).toBeOnTheScreen();
  });
});

describe("a rejected file", () => {
  test.each([
    [/In Loop’s settings choose “Export as CSV”/, createPickedFile("loop.db", "SQLite format 3\0")],
    [/files of up to 50 MB/, { ...RUN_FILE, byteCount: 60_000_000 }],
    [/It couldn’t be read/, { ...RUN_FILE, readBytes: () => Promise.reject(new Error("EIO")) }],
    [
      /Row 3 of habitbull.csv has “soon” as its date/,
      createHabitBullFile(["Run,,,2027-01-21,1,", "Run,,,soon,1,"]),
    ],
  ])("gets the message %s and changes nothing", async (message, file) => {
    const app = await renderScreen();

    await chooseFile(app, file);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(app.getState().routines).toEqual({});
  });

  test("can be replaced by another", async () => {
    const app = await renderScreen();
    await chooseFile(app, createPickedFile("empty.csv", ""));
    jest.mocked(app.services.files.pickFile).mockResolvedValue(RUN_FILE);

    await pressAndWait("Choose another file");

    expect(screen.getByText("Ready to import")).toBeOnTheScreen();
  });
});
