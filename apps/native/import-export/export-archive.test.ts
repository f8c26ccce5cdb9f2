import JSZip from "jszip";
import Papa from "papaparse";

import { exportAccount, importFile } from "@/dev/import-export-tools";
import { seedRoutine } from "@/dev/seed-habits";
import { getTaskState } from "@/domain/habits/completions";
import type { PickedFile } from "@/services/files";
import { reopenTasks, saveCompletionNote, skipTasks } from "@/stores/completion-writes";
import { deleteRoutine, pauseRoutines } from "@/stores/routine-writes";
import { buildInsert, buildUpdate } from "@/stores/row-writes";
import { createSignedInDevice, TODAY } from "@/tests/test-device";

type Device = Awaited<ReturnType<typeof createSignedInDevice>>;

async function readEntry(archive: PickedFile, path: string) {
  const zip = await JSZip.loadAsync(await archive.readBytes(), { checkCRC32: true });
  return zip.file(path)!.async("string");
}

async function readColumn(archive: PickedFile, path: string, column: string) {
  const { data } = Papa.parse<Record<string, string>>(await readEntry(archive, path), {
    header: true,
    skipEmptyLines: true,
  });
  return data.map((row) => row[column]);
}

async function exportJson(device: Device) {
  return JSON.parse(await readEntry(await exportAccount(device), "emberday.json"));
}

async function listSyncedCompletions({ syncEngine, database }: Device) {
  await syncEngine.syncNow();
  return database
    .listRows("completions")
    .map(({ id, taskId, date, status, completedAt, note }) => ({
      id,
      taskId,
      date,
      status,
      completedAt,
      note,
    }))
    .sort((a, b) => (a.id < b.id ? -1 : 1));
}

describe("two years of data with special characters in titles", () => {
  const titles = ["Tea, then toast", 'Say "thanks"', "Run 🏃‍♀️", "=1+1", "<b>"];
  let source: Device;
  let target: Device;
  let archive: PickedFile;

  beforeAll(async () => {
    source = await createSignedInDevice();
    const { store } = source;
    const { routine, tasks } = seedRoutine(store, {
      tasks: titles,
      historyDayCount: 730,
      isDone: (date) => !["2026-06-01", "2027-01-10", "2027-01-20"].includes(date),
    });
    pauseRoutines(store, [routine.id], { startDate: "2027-01-10", endDate: "2027-01-10" });
    skipTasks(
      store,
      tasks.map((task) => task.id),
      "2027-01-20",
    );
    saveCompletionNote(store, tasks[0].id, TODAY, "=SUM(A1)\nsecond line");
    archive = await exportAccount(source);
    target = await createSignedInDevice();
    await importFile(target.store, archive);
  });

  test.each(["tasks.csv", "completions.csv"])("every title stays text in %s", async (path) => {
    const cells = await readColumn(archive, path, "Task");

    expect(new Set(cells)).toEqual(
      new Set(["Tea, then toast", 'Say "thanks"', "Run 🏃‍♀️", "'=1+1", "<b>"]),
    );
  });

  test("a formula of several lines stays text", async () => {
    expect(await readColumn(archive, "completions.csv", "Note")).toContain(
      "'=SUM(A1)\nsecond line",
    );
  });

  test("a CSV starts with a byte order mark", async () => {
    expect(await readEntry(archive, "tasks.csv")).toMatch(/^\uFEFFTask,/);
  });

  test("completions are in date order", async () => {
    const dates = await readColumn(archive, "completions.csv", "Date");

    expect(dates).toEqual([...dates].sort());
  });

  test.each(["Tea, then toast", "Say &#34;thanks&#34;", "Run 🏃‍♀️", "=1+1", "&#60;b&#62;"])(
    "the PDF has the title %s as text",
    async (markup) => {
      expect(await readEntry(archive, "summary.pdf")).toContain(`<td>${markup}</td>`);
    },
  );

  test("importing restores equal completions", async () => {
    const completions = await listSyncedCompletions(target);

    expect(completions).toHaveLength(728 * titles.length + 1);
    expect(completions).toEqual(await listSyncedCompletions(source));
  });

  test("importing restores equal streaks", () => {
    const { streaks } = target.store.getState();

    expect(Object.values(streaks)).toMatchObject([{ current: 232, best: 495 }]);
    expect(streaks).toEqual(source.store.getState().streaks);
  });

  test("imported completions earn no XP", () => {
    expect(target.store.getState().totalXp).toBe(0);
  });

  test("a second import adds nothing", async () => {
    await target.syncEngine.syncNow();

    await importFile(target.store, archive);

    expect(target.store.getState().pendingOperationCount).toBe(0);
  });
});

describe("importing an export", () => {
  test("keeps what was changed after the export", async () => {
    const device = await createSignedInDevice();
    const { store } = device;
    const [task] = seedRoutine(store, { historyDayCount: 1 }).tasks;
    const archive = await exportAccount(device);
    store.writeRows([buildUpdate("tasks", task, { title: "Renamed" })]);
    reopenTasks(store, [task.id], "2027-01-21");

    await importFile(store, archive);

    expect(store.getState().tasks[task.id].title).toBe("Renamed");
    expect(getTaskState(store.getState().completions, task.id, "2027-01-21")).toBe("open");
  });

  test("restores the history of a deleted routine, which stays deleted", async () => {
    const [source, target] = [await createSignedInDevice(), await createSignedInDevice()];
    const { routine } = seedRoutine(source.store, { historyDayCount: 3 });
    deleteRoutine(source.store, routine.id);

    await importFile(target.store, await exportAccount(source));

    expect(await listSyncedCompletions(target)).toHaveLength(3);
    expect(target.store.getState().routines[routine.id].deletedAt).not.toBeNull();
  });
});

describe("time capsules", () => {
  const capsule = {
    id: "capsule",
    body: "Dear me",
    openOn: "2028-01-01",
    createdAt: `${TODAY}T09:00:00Z`,
  };

  test("a sealed body is omitted while it is still queued", async () => {
    const device = await createSignedInDevice();
    device.store.writeRows([buildInsert("timeCapsules", { ...capsule, opened: false })]);

    const { timeCapsules } = await exportJson(device);

    expect(timeCapsules).toMatchObject([{ openOn: "2028-01-01", body: null }]);
  });

  test("an opened body is included", async () => {
    const device = await createSignedInDevice();
    device.store.storeServerRows({
      timeCapsules: [{ ...capsule, opened: true, updatedAt: capsule.createdAt, deletedAt: null }],
    });

    const { timeCapsules } = await exportJson(device);

    expect(timeCapsules).toMatchObject([{ body: "Dear me" }]);
  });
});

describe("social data", () => {
  test("is included without other people's progress", async () => {
    const device = await createSignedInDevice();
    const friend = { userId: "jonas", displayName: "Jonas", addedAt: `${TODAY}T09:00:00Z` };
    const blockedUsers = [{ userId: "kim", displayName: "Kim" }];
    const challenge = { title: "January", ownMember: { progress: 4 } };
    device.backend.stubRoute("GET /friends", () => ({ friends: [{ ...friend, weeklyXp: 90 }] }));
    device.backend.stubRoute("GET /blocks", () => ({ blockedUsers }));
    device.backend.stubRoute("GET /challenges", () => ({
      challenges: [{ ...challenge, members: [{ progress: 9 }] }],
    }));

    const { social } = await exportJson(device);

    expect(social).toEqual({ friends: [friend], blockedUsers, challenges: [challenge] });
  });

  test("is null when the server is unreachable", async () => {
    const device = await createSignedInDevice();
    device.network.isOnline = false;

    expect(await exportJson(device)).toMatchObject({
      version: 1,
      profile: { displayName: "Maya" },
      social: null,
    });
  });
});
