import { readResponseData } from "@/api/client";
import { seedRoutine } from "@/dev/seed-habits";
import type { Row } from "@/domain/rows";
import type { AccountState } from "@/stores/account-state";

import { HISTORY_DAY_COUNT } from "../simulation/edits";
import { createRandom } from "../simulation/random";
import { createSimulatedDevice } from "../simulation/simulated-device";
import { createWriteLog } from "../simulation/write-log";
import { expect, test } from "../support/fixtures";

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 10);
const STEP_COUNT = 80;
const TABLES = ["profiles", "routines", "tasks", "subtasks", "completions"] as const;

/** Sorts the rows and parses their timestamps, which push and pull spell differently. */
function normalizeRows(rows: Row[]): unknown {
  const json = JSON.stringify([...rows].sort((a, b) => a.id.localeCompare(b.id)));
  return JSON.parse(json, (key, value) =>
    key.endsWith("At") && value ? Date.parse(value) : value,
  );
}

function listLocalRows({ profile, routines, tasks, subtasks, completions }: AccountState): Row[] {
  const tables = [
    routines,
    tasks,
    subtasks,
    ...completions.listMonths().map(completions.readMonth),
  ];
  return [profile, ...tables.flatMap((rows) => Object.values(rows))];
}

for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
  test(`three faulty devices converge with the server, seed ${seed}`, async ({
    server,
    createAccount,
  }) => {
    await server.setClock("2027-01-22T13:00:00Z");
    const account = await createAccount();
    for (const tasks of [["Walk", "Read"], ["Stretch"]])
      seedRoutine(account.store, { kind: "weekly", tasks, historyDayCount: HISTORY_DAY_COUNT });
    await account.syncRows();
    const random = createRandom(seed);
    const log = createWriteLog();
    const devices = Array.from({ length: 3 }, () =>
      createSimulatedDevice(server.url, account.name, random, log),
    );
    for (const device of devices) await device.syncWithoutFaults();

    for (let step = 0; step < STEP_COUNT; step += 1) await random.drawItem(devices).runStep();
    for (const device of devices) await device.syncWithoutFaults();

    const { changes } = await readResponseData(account.api.GET("/sync/pull"));
    expect(log.listUndeliveredIds()).toEqual([]);
    expect(log.listLostWrites(changes)).toEqual([]);
    for (const device of devices) {
      const state = (await device.syncWithoutFaults()).store.getState();
      expect(normalizeRows(listLocalRows(state))).toEqual(
        normalizeRows(TABLES.flatMap((table): Row[] => changes[table])),
      );
      expect(state.totalXp).toBe(state.profile.xp);
      expect(Object.fromEntries(changes.streaks.map((row) => [row.routineId, row]))).toMatchObject(
        state.streaks,
      );
    }
  });
}
