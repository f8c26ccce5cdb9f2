import { createZipFile, importFile, LOOP_HEADER } from "@/dev/import-export-tools";
import { listActiveRoutines } from "@/domain/habits/habits";
import { createSignedInDevice, TODAY } from "@/tests/test-device";

import { readImportFile } from "./import-file";

const DAILY_HABIT = "001,Run,YES_NO,,,1,1,,,,,false";

/** `values` are those of 1 January 2027 and the following days. */
function createLoopFile(habit: string, values: string[] = []) {
  const rows = values.map(
    (value, index) => `2027-01-${String(index + 1).padStart(2, "0")},${value}`,
  );
  return createZipFile({
    "Habits.csv": `${LOOP_HEADER}\n${habit}`,
    "001 Run/Checkmarks.csv": ["Date,Value,Notes", ...rows].join("\n"),
  });
}

const readHabit = async (habit: string, values?: string[]) =>
  readImportFile(await createLoopFile(habit, values), { today: TODAY });
const readZip = async (textByPath: Record<string, string>) =>
  readImportFile(await createZipFile(textByPath), { today: TODAY });

test.each([
  ["keywords", ["YES_MANUAL", "YES_AUTO", "SKIP", "NO", "UNKNOWN"]],
  ["integers", ["2", "1", "3", "0", "-1"]],
])("checkmark %s map to done, skipped or nothing", async (_, values) => {
  const { completions } = await readHabit(DAILY_HABIT, values);

  expect(completions.map((completion) => completion.status)).toEqual([
    "done",
    "skipped",
    "skipped",
  ]);
});

test("an old export has other frequency columns and no checkmark header", async () => {
  const data = await readZip({
    "Habits.csv": "Position,Name,NumRepetitions,Interval\n001,Run,3,7\n002,Read,1,1",
    "001 Run/Checkmarks.csv": "2027-01-02,2\n2027-01-01,0\n",
    "002 Read/Checkmarks.csv": "",
  });

  expect(data).toMatchObject({
    routines: [{ restDaysPerWeek: 4 }, { restDaysPerWeek: 0 }],
    completions: [{ date: "2027-01-02" }],
  });
});

test("history is matched by position, also inside a parent directory", async () => {
  const { tasks, completions } = await readZip({
    "Loop/Habits.csv": "Position;Name\n1;Run\n2;Чтение",
    "Loop/Checkmarks.csv": "Date,Run,Чтение,\n2027-01-05,2,2,",
    "Loop/002/Checkmarks.csv": "2027-01-01,2",
  });

  expect(completions).toMatchObject([{ taskId: tasks[1].id, date: "2027-01-01" }]);
});

test("history in a directory without a position is rejected", async () => {
  const result = readZip({
    "Habits.csv": "Position,Name\n001,Run",
    "Run/Checkmarks.csv": "2027-01-01,2",
  });

  await expect(result).rejects.toMatchObject({ code: "unmatchedHistory" });
});

test("a missing history file is counted for the preview, and an empty one is not", async () => {
  const { adjustmentCounts } = await readZip({
    "Habits.csv": "Position,Name\n001,Run\n002,Read",
    "001 Run/Checkmarks.csv": "",
  });

  expect(adjustmentCounts).toEqual({ missingHistory: 1 });
});

test("two habits with one name stay separate", async () => {
  const { tasks } = await readZip({ "Habits.csv": "Position,Name\n001,Run\n002,Run" });

  expect(new Set(tasks.map((task) => task.id)).size).toBe(2);
});

test("a habit keeps its id when its position changes", async () => {
  const before = await readZip({ "Habits.csv": "Position,Name\n001,Run" });
  const after = await readZip({ "Habits.csv": "Position,Name\n001,Read\n002,Run" });

  expect(after.tasks[1].id).toBe(before.tasks[0].id);
});

test.each([
  ["1,1", "daily", 0, undefined],
  ["3,7", "weekly", 4, undefined],
  ["2,3", "weekly", 3, 1],
  ["1,30", "weekly", 6, 1],
])(
  "the frequency %s is %s with %d rest days",
  async (frequency, kind, restDaysPerWeek, roundedCount) => {
    const data = await readHabit(`001,Run,YES_NO,,,${frequency},,,,,false`);

    expect(data.routines).toMatchObject([{ kind, restDaysPerWeek }]);
    expect(data.adjustmentCounts.roundedFrequency).toBe(roundedCount);
  },
);

test.each([
  ["a daily minimum", "1,1,,km,AT_LEAST,2.5", ["2.5 km", "4 km"]],
  ["a daily maximum", "1,1,,km,AT_MOST,2.5", ["0 km", "1 km", "2.5 km"]],
  ["a weekly sum", "1,7,,km,AT_LEAST,20.0", ["1 km", "2.5 km", "4 km"]],
])("amounts in thousandths are compared with %s", async (_, target, expectedNotes) => {
  const { completions } = await readHabit(`001,Run,NUMERICAL,,,${target},false`, [
    "UNKNOWN",
    "NO",
    "1000",
    "2500",
    "4000",
  ]);

  expect(completions.map((completion) => completion.note)).toEqual(expectedNotes);
});

test("what is omitted is counted for the preview", async () => {
  const { adjustmentCounts } = await readHabit(
    "001,Run,NUMERICAL,How far?,,1,1,,km,AT_LEAST,5,false",
    ["1000", "NO,Sick"],
  );

  expect(adjustmentCounts).toEqual({
    missedTarget: 1,
    noteWithoutCompletion: 1,
    omittedDescription: 1,
  });
});

test.each([
  ["ambiguousNumber", '001,Run,NUMERICAL,,,1,1,,steps,AT_LEAST,"10,000",false'],
  ["duplicatePosition", `${DAILY_HABIT}\n${DAILY_HABIT}`],
  ["unmatchedHistory", DAILY_HABIT.replace("001", "002")],
])("is rejected with %s", async (code, habit) => {
  await expect(readHabit(habit)).rejects.toMatchObject({ code });
});

test("days that were not required keep the streak", async () => {
  const { store } = await createSignedInDevice({ now: "2027-01-05T09:00:00Z" });

  await importFile(
    store,
    await createLoopFile(DAILY_HABIT, ["YES_MANUAL", "YES_AUTO", "SKIP", "YES_MANUAL"]),
  );

  expect(Object.values(store.getState().streaks)).toMatchObject([{ current: 2 }]);
});

test("an archived habit ends on its last entry", async () => {
  const { store } = await createSignedInDevice();

  await importFile(store, await createLoopFile(DAILY_HABIT.replace("false", "TRUE"), ["2", "2"]));

  const { routines } = store.getState();
  expect(Object.values(routines)).toMatchObject([{ endDate: "2027-01-02" }]);
  expect(listActiveRoutines(routines)).toEqual([]);
});

test("a later export of the same habit adds only the new days", async () => {
  const { store } = await createSignedInDevice();
  await importFile(store, await createLoopFile(DAILY_HABIT, ["2"]));

  const plan = await importFile(store, await createLoopFile(DAILY_HABIT, ["2", "2"]));

  expect(plan).toMatchObject({
    tasks: [],
    completions: [{ date: "2027-01-02" }],
    adjustmentCounts: { existingCompletion: 1 },
  });
});
