import JSZip from "jszip";

import { createPickedFile, createZipFile, HABITBULL_HEADER } from "@/dev/import-export-tools";
import { seedRoutine } from "@/dev/seed-habits";
import type { PickedFile } from "@/services/files";
import { createSignedInDevice, TODAY } from "@/tests/test-device";

import { createBackup } from "./backup";
import { MAX_IMPORT_BYTES } from "./import-data";
import { readImportFile } from "./import-file";

const UNKNOWN_ID = "0b0e7c7e-6a55-4b0c-8d53-6f2f6f0d9a11";

const readFile = (file: PickedFile) => readImportFile(file, { today: TODAY });
const readJson = (json: object) =>
  readFile(createPickedFile("emberday.json", JSON.stringify(json)));

async function createValidBackup() {
  const { store, api } = await createSignedInDevice();
  seedRoutine(store, { tasks: [{ title: "Stretch", subtasks: ["Neck"] }], historyDayCount: 1 });
  return createBackup(store, api);
}

test.each([
  ["empty", "empty.csv", ""],
  ["empty", "header.csv", HABITBULL_HEADER],
  ["database", "loop.db", "SQLite format 3\0"],
  ["unsupported", "budget.csv", "Item,Price\nTea,3"],
  ["unsupported", "package.json", '{"version": 1}'],
  ["unsupported", "photo.jpg", Uint8Array.of(0xff, 0xd8, 0xff)],
  ["invalidEncoding", "latin1.csv", Uint8Array.of(0x43, 0x61, 0x66, 0xe9)],
  ["corruptJson", "emberday.json", '{"format": "emb'],
  ["newerVersion", "emberday.json", '{"format": "emberday", "version": 2}'],
  ["corruptZip", "truncated.zip", "PK\x03\x04truncated"],
])("rejects with %s for %s", async (code, name, content) => {
  await expect(readFile(createPickedFile(name, content))).rejects.toMatchObject({ code });
});

test.each([
  ["workbook", "xl/workbook.xml"],
  ["unsupported", "notes.txt"],
])("rejects with %s for a zip that holds %s", async (code, path) => {
  await expect(readFile(await createZipFile({ [path]: "text" }))).rejects.toMatchObject({ code });
});

test("rejects a zip whose compressed data is corrupt", async () => {
  const file = await createZipFile({ "Habits.csv": "Position,Name\n001,Run\n".repeat(50) });
  const dataOffset = 30 + "Habits.csv".length;
  (await file.readBytes()).fill(0xff, dataOffset, dataOffset + 8);

  await expect(readFile(file)).rejects.toMatchObject({ code: "corruptZip" });
});

test("rejects a zip entry that does not match its checksum", async () => {
  const zip = new JSZip().file("Habits.csv", "Position,Name\n001,Run");
  const bytes = await zip.generateAsync({ type: "nodebuffer", compression: "STORE" });
  bytes.write("Sun", bytes.indexOf("Run"));

  await expect(
    readFile(createPickedFile("loop.zip", Uint8Array.from(bytes))),
  ).rejects.toMatchObject({ code: "corruptZip" });
});

test("rejects a file above the limit without reading it", async () => {
  const file = { name: "large.csv", byteCount: MAX_IMPORT_BYTES + 1, readBytes: jest.fn() };

  await expect(readFile(file)).rejects.toMatchObject({ code: "tooLarge" });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test("rejects a small zip that unpacks to more than the limit", async () => {
  const file = await createZipFile({ "Habits.csv": new Uint8Array(MAX_IMPORT_BYTES + 1) });

  await expect(readFile(file)).rejects.toMatchObject({ code: "tooLarge" });
});

test("reads the JSON of an unpacked export", async () => {
  const data = await readJson(await createValidBackup());

  expect(data).toMatchObject({ tasks: [{ title: "Stretch" }], completions: [{ status: "done" }] });
});

test.each([
  ["routines", "weekdays", []],
  ["tasks", "title", "a".repeat(81)],
  ["tasks", "startDate", "1999-12-31"],
  ["tasks", "routineId", UNKNOWN_ID],
  ["tasks", "goalId", UNKNOWN_ID],
  ["subtasks", "taskId", UNKNOWN_ID],
  ["completions", "taskId", UNKNOWN_ID],
  ["completions", "date", "2026-02-30"],
] as const)("names an invalid %s.%s in a backup", async (table, field, value) => {
  const backup = await createValidBackup();

  const result = readJson({ ...backup, [table]: [{ ...backup[table][0], [field]: value }] });

  await expect(result).rejects.toMatchObject({
    code: "invalidBackup",
    details: { field: `${table}.0.${field}` },
  });
});
