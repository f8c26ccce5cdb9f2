import { seedRoutine } from "@/dev/seed-habits";
import { createSession } from "@/sync/session";
import { createSignedInDevice, TODAY } from "@/tests/test-device";

import { completeTask, reopenTasks } from "./completion-writes";

async function createDeviceWithHistory() {
  const device = await createSignedInDevice();
  const { routine, tasks } = seedRoutine(device.store, { historyDayCount: 100 });
  await device.syncEngine.syncNow();
  return {
    store: device.store,
    routine,
    task: tasks[0],
    keyValueStorage: device.coreServices.openStorage(`account.${device.userId}`),
    restartApp: () => createSession(device.coreServices).getState().account!.store.getState(),
  };
}

test("start-up reads no old month", async () => {
  const { keyValueStorage, restartApp } = await createDeviceWithHistory();
  const getString = jest.spyOn(keyValueStorage, "getString");

  restartApp();

  const keys = getString.mock.calls.flat().filter((key) => key.startsWith("table.completions"));
  expect(keys).toEqual(["table.completions.2027-01"]);
});

test.each(["table.completions.2027-01", "xpByMonth"])(
  "start-up repairs a write that crashed before %s",
  async (failingKey) => {
    const { store, task, keyValueStorage, restartApp } = await createDeviceWithHistory();
    const { set } = keyValueStorage;
    keyValueStorage.set = (key, value) => {
      if (key === failingKey) throw new Error("Killed");
      set(key, value);
    };
    expect(() => completeTask(store, task.id, TODAY)).toThrow("Killed");
    keyValueStorage.set = set;

    expect(restartApp().totalXp).toBe(1_010);
  },
);

test("unchecking before the checkpoint recomputes the streak", async () => {
  const { store, routine, task } = await createDeviceWithHistory();

  reopenTasks(store, [task.id], "2026-12-12");

  expect(store.getState().streaks[routine.id]).toMatchObject({ current: 40, best: 59 });
});

test("data in a newer format is refused", async () => {
  const { keyValueStorage, restartApp } = await createDeviceWithHistory();
  keyValueStorage.set("formatVersion", "2");

  expect(restartApp).toThrow("Stored formatVersion is 2");
});
