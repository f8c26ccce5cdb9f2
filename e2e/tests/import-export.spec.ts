import { readFile } from "node:fs/promises";

import { createPickedFile } from "@/dev/import-export-tools";
import { seedRoutine } from "@/dev/seed-habits";
import { deleteRoutine } from "@/stores/routine-writes";
import { buildInsert } from "@/stores/row-writes";

import { getButton, getCheckbox, signIn } from "../support/actions";
import { expect, test } from "../support/fixtures";
import { chooseImportFile } from "../support/import-files";

test("an export imports into another account with its history", async ({
  page,
  server,
  openDevice,
  createAccount,
}) => {
  await server.setClock("2027-01-22T09:00:00Z");
  const [source, target] = [await createAccount(), await createAccount()];
  const goal = {
    id: source.store.generateId(),
    title: "Touch my toes",
    targetDate: null,
    archived: false,
  };
  source.store.writeRows([buildInsert("goals", goal)]);
  const { routine } = seedRoutine(source.store, {
    tasks: [
      { title: "Stretch", subtasks: ["Hamstrings"], goalId: goal.id, reminderTime: "07:30" },
      "=1+1",
    ],
    historyDayCount: 200,
  });
  const { routine: deletedRoutine } = seedRoutine(source.store, {
    name: "Swim",
    tasks: ["Swim"],
    historyDayCount: 5,
  });
  deleteRoutine(source.store, deletedRoutine.id);
  await source.syncRows();

  await signIn(page, source.name);
  await page.goto("/settings/data");
  const download = page.waitForEvent("download");
  await getButton(page, "Export my data").click();
  const archive = createPickedFile("export.zip", await readFile(await (await download).path()));

  const targetPage = await openDevice();
  await signIn(targetPage, target.name);
  await targetPage.goto("/settings/data");
  await chooseImportFile(targetPage, archive);
  await getButton(targetPage, "Import").click();
  await getButton(targetPage, "Go to Today").click();

  await expect(getCheckbox(targetPage, "=1+1")).toBeVisible();
  await expect(getCheckbox(targetPage, "Swim")).toBeHidden();
  await expect.poll(() => target.fetchRows("completions")).toHaveLength(405);
  expect(await target.fetchRows("streaks")).toContainEqual(
    expect.objectContaining({ routineId: routine.id, current: 200 }),
  );
  expect(await target.fetchRows("goals")).toMatchObject([goal]);
  expect(await target.fetchRows("subtasks")).toMatchObject([{ title: "Hamstrings" }]);
  expect(await target.fetchRows("profiles")).toMatchObject([{ xp: 0 }]);
});
