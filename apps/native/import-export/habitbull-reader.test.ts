import { createHabitBullFile, createPickedFile, HABITBULL_HEADER } from "@/dev/import-export-tools";
import { listDates } from "@/domain/time/dates";
import { TODAY } from "@/tests/test-device";

import type { DateOrder } from "./import-data";
import { readImportFile } from "./import-file";

const readRows = (rows: string[], dateOrder?: DateOrder) =>
  readImportFile(createHabitBullFile(rows), { today: TODAY, dateOrder });
const readText = (text: string) =>
  readImportFile(createPickedFile("habitbull.csv", text), { today: TODAY });

async function readDates(dateTexts: string[], dateOrder?: DateOrder) {
  const { completions } = await readRows(
    dateTexts.map((text) => `Run,,,"${text}",1,`),
    dateOrder,
  );
  return completions.map((completion) => completion.date);
}

describe("habits", () => {
  test("each habit becomes a daily routine with one task", async () => {
    const { routines, tasks } = await readRows(["Run,,,2024-03-01,1,", "Read,,,2024-03-01,1,"]);

    expect(routines).toMatchObject([
      { name: "Run", kind: "daily" },
      { name: "Read", kind: "daily" },
    ]);
    expect(tasks.map((task) => task.routineId)).toEqual(routines.map((routine) => routine.id));
  });

  test("a task starts on its first completion", async () => {
    const { tasks } = await readRows(["Run,,,2024-03-09,1,", "Run,,,2024-03-02,1,"]);

    expect(tasks[0].startDate).toBe("2024-03-02");
  });

  test("a name is truncated by code points", async () => {
    const data = await readRows([`${"🔥".repeat(81)},,,2024-03-01,1,`]);

    expect(data.tasks[0].title).toBe(`${"🔥".repeat(79)}…`);
    expect(data.adjustmentCounts).toEqual({ truncatedName: 1 });
  });

  test("names that differ only in Unicode form or spacing are one habit", async () => {
    const { tasks } = await readRows([
      "Caf\u00e9 walk,,,2024-03-01,1,",
      "Cafe\u0301\u00a0walk\0,,,2024-03-02,1,",
    ]);

    expect(tasks).toMatchObject([{ title: "Caf\u00e9 walk" }]);
  });

  test("more than 500 habits are rejected", async () => {
    const rows = Array.from({ length: 501 }, (_, index) => `Habit ${index},,,2024-03-01,1,`);

    await expect(readRows(rows)).rejects.toMatchObject({ code: "tooManyHabits" });
  });
});

describe("completions", () => {
  test.each(["1", "1.0", "0,5", "1.00E+00", "12 500", "１"])(
    "the value %s is done",
    async (value) => {
      const { completions } = await readRows([`Run,,,2024-03-01,"${value}",`]);

      expect(completions).toMatchObject([{ status: "done" }]);
    },
  );

  test.each(["0", "", "-2150000000", "-2,15E+09", "(2,150,000,000)", "−1", "1-"])(
    "the value '%s' is not done",
    async (value) => {
      const { completions } = await readRows([`Run,,,2024-03-01,"${value}",`]);

      expect(completions).toEqual([]);
    },
  );

  test("an amount and a comment become the note", async () => {
    const { completions } = await readRows(['Run,,,2024-03-01,12,"Wet, cold"']);

    expect(completions[0].note).toBe("12\nWet, cold");
  });

  test("a long note is truncated", async () => {
    const data = await readRows([`Run,,,2024-03-01,1,${"a".repeat(501)}`]);

    expect(data.completions[0].note).toHaveLength(500);
    expect(data.adjustmentCounts).toEqual({ truncatedNote: 1 });
  });

  test("repeated rows merge and keep both comments", async () => {
    const data = await readRows(["Run,,,2024-03-01,1,Early", "Run,,,2024-03-01,1,Late"]);

    expect(data.completions).toMatchObject([{ note: "Early\nLate" }]);
    expect(data.adjustmentCounts).toEqual({ duplicateRow: 1 });
  });

  test("dates that the server would reject are omitted", async () => {
    const data = await readRows([
      "Run,,,1999-12-31,1,",
      `Run,,,${TODAY},1,`,
      "Run,,,2027-01-24,1,",
    ]);

    expect(data.completions).toMatchObject([{ date: TODAY }]);
    expect(data.adjustmentCounts).toEqual({ dateOutOfRange: 2 });
  });

  test("quoted line breaks survive in a file of many chunks", async () => {
    const note = `"é",\n${"🔥".repeat(100)}`;
    const dates = listDates("2020-01-01", "2025-12-31");

    const { completions } = await readRows(
      dates.map((date) => `Run,,,${date},1,"${note.replaceAll('"', '""')}"`),
    );

    expect(completions.map((row) => [row.date, row.note])).toEqual(
      dates.map((date) => [date, note]),
    );
  });
});

describe("dates", () => {
  test.each([
    "2024/01/31",
    "1/31/2024",
    "1/31/24",
    "31/01/2024",
    "31.01.2024",
    "31 Jan 2024",
    "January 31, 2024",
    "2024-01-31 00:00:00",
    "45322",
  ])("%s is 31 January 2024", async (text) => {
    expect(await readDates([text])).toEqual(["2024-01-31"]);
  });

  test("one unambiguous date decides the order of the others", async () => {
    expect(await readDates(["3/4/2024", "25/4/2024"])).toEqual(["2024-04-03", "2024-04-25"]);
  });

  test("a file that fits both orders reports an ambiguous date", async () => {
    const { ambiguousDate } = await readRows(["Run,,,3/3/2024,1,", "Run,,,3/4/2024,1,"]);

    expect(ambiguousDate).toEqual({
      text: "3/4/2024",
      monthFirst: "2024-03-04",
      dayFirst: "2024-04-03",
    });
  });

  test("dateOrder decides an ambiguous file", async () => {
    expect(await readDates(["3/4/2024"], "dayFirst")).toEqual(["2024-04-03"]);
  });

  test("a file that mixes both orders is rejected", async () => {
    await expect(readDates(["4/25/2024", "26/4/2024"])).rejects.toMatchObject({
      code: "invalidDate",
      details: { rowNumber: 3, value: "26/4/2024" },
    });
  });
});

describe("a file that a spreadsheet saved again", () => {
  const text = `${HABITBULL_HEADER}\nRun,,,2024-03-01,1,"Easy"\nRead,,,2024-03-02,1,\n`;

  test.each([
    ["semicolons", text.replaceAll(",", ";")],
    ["tabs", text.replaceAll(",", "\t")],
    ["a space after each comma", text.replaceAll(",", ", ")],
    ["a byte order mark", `\uFEFF${text}`],
    ["CRLF", text.replaceAll("\n", "\r\n")],
    ["mixed line ends", text.replace("\n", "\r\n")],
    ["empty rows", text.replaceAll("\n", "\n,,,,,\n\n")],
    ["a title row", `Habits, March\n\n${text.replaceAll(",", ";")}`],
    ["other header spelling", text.replace("HabitName", "habit name")],
    ["reversed columns", text.replace(/.+/g, (line) => line.split(",").reverse().join(","))],
  ])("imports the same with %s", async (_, variant) => {
    expect(await readText(variant)).toEqual(await readText(text));
  });

  test.each([
    ["invalidDate", "Run,,,2023-02-29,1,"],
    ["invalidDate", "Run,,,24-03-15,1,"],
    ["invalidNumber", "Run,,,2024-03-03,#N/A,"],
    ["emptyCell", "Total,,,,2,"],
    ["malformedRow", 'Run,,,2024-03-03,1,"Unclosed\nRun,,,2024-03-04,1,'],
    ["malformedRow", "Run,,,2024-03-03,1,Wet, cold"],
  ])("is rejected with %s and the row number for %j", async (code, row) => {
    await expect(readText(text + row)).rejects.toMatchObject({ code, details: { rowNumber: 4 } });
  });

  test("is rejected with the name of a missing column", async () => {
    await expect(readText(text.replace("CalendarDate", "Day"))).rejects.toMatchObject({
      code: "missingColumn",
      details: { field: "CalendarDate" },
    });
  });
});
