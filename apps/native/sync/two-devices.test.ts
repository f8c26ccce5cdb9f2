import { seedRoutine } from "@/dev/seed-habits";
import { findCompletion } from "@/domain/habits/completions";
import { completeTask, saveCompletionNote } from "@/stores/completion-writes";
import { updateProfile } from "@/stores/profile-writes";
import { buildRoutineUpdate, pauseRoutines } from "@/stores/routine-writes";
import { buildUpdate } from "@/stores/row-writes";
import { deleteTask } from "@/stores/task-writes";
import { createSignedInDevice, createTestClock, TODAY } from "@/tests/test-device";

/** The first device shares the server's clock; the second has its own. */
async function createDevices() {
  const first = await createSignedInDevice({ profile: { shareSchedule: true } });
  const { routine, tasks } = seedRoutine(first.store);
  await first.syncEngine.syncNow();
  const second = await createSignedInDevice({ backend: first.backend, clock: createTestClock() });

  async function syncBoth() {
    for (const device of [first, second, first]) await device.syncEngine.syncNow();
    return [first.store.getState(), second.store.getState()];
  }
  return { first, second, routine, task: tasks[0], syncBoth };
}

test("a push that is repeated after a lost response creates its task once", async () => {
  const { store, syncEngine, backend, database } = await createSignedInDevice();
  const { fetch } = backend.transport;
  jest.spyOn(backend.transport, "fetch").mockImplementationOnce(async (request, options) => {
    await fetch(request, options);
    throw new TypeError("Network request failed");
  });
  seedRoutine(store);

  await syncEngine.syncNow();
  await syncEngine.syncNow();

  expect(database.listRows("tasks")).toHaveLength(1);
});

test("completing on both devices offline earns XP once", async () => {
  const { first, second, task, syncBoth } = await createDevices();
  completeTask(first.store, task.id, TODAY);
  completeTask(second.store, task.id, TODAY);

  const states = await syncBoth();

  expect(states.map((state) => state.totalXp)).toEqual([10, 10]);
});

test("a later rename wins over one made with a clock a year ahead", async () => {
  const { first, second, task, syncBoth } = await createDevices();
  second.clock.setNow("2028-01-22T13:00:00Z");
  second.store.writeRows([buildUpdate("tasks", task, { title: "From the future" })]);
  await second.syncEngine.syncNow();
  first.clock.setNow(`${TODAY}T14:00:00Z`);
  first.store.writeRows([buildUpdate("tasks", task, { title: "An hour later" })]);

  const states = await syncBoth();

  expect(states.map((state) => state.tasks[task.id].title)).toEqual([
    "An hour later",
    "An hour later",
  ]);
});

test("a sync corrects today on a device with a wrong clock", async () => {
  const { second } = await createDevices();
  second.clock.setNow("2028-03-01T13:00:00Z");

  await second.syncEngine.syncNow();

  expect(second.store.getState().today).toBe(TODAY);
});

test("edits on a stale device undo no pause, deletion or privacy switch", async () => {
  const { first, second, routine, task, syncBoth } = await createDevices();
  const pause = { startDate: TODAY, endDate: null };
  pauseRoutines(first.store, [routine.id], pause);
  deleteTask(first.store, task.id);
  updateProfile(first.store, { shareSchedule: false });
  await first.syncEngine.syncNow();
  for (const { clock } of [first, second]) clock.setNow(`${TODAY}T14:00:00Z`);
  second.store.writeRows([
    buildUpdate("routines", routine, { name: "Renamed" }),
    buildUpdate("tasks", task, { sortOrder: 5 }),
  ]);
  updateProfile(second.store, { theme: "mint" });

  const states = await syncBoth();

  const expected = {
    routines: { [routine.id]: { name: "Renamed", pauseRanges: [pause] } },
    tasks: { [task.id]: { sortOrder: 5, deletedAt: expect.any(String) } },
    profile: { theme: "mint", shareSchedule: false },
  };
  expect(states).toMatchObject([expected, expected]);
});

test("completing on a stale device keeps the note and the XP", async () => {
  const { first, second, task, syncBoth } = await createDevices();
  saveCompletionNote(first.store, task.id, TODAY, "Felt good");
  await first.syncEngine.syncNow();
  for (const { clock } of [first, second]) clock.setNow(`${TODAY}T14:00:00Z`);
  completeTask(second.store, task.id, TODAY);

  const states = await syncBoth();

  const expected = { note: "Felt good", xp: 10 };
  expect(states.map((state) => findCompletion(state.completions, task.id, TODAY))).toMatchObject([
    expected,
    expected,
  ]);
});

test("two schedule edits end in the later schedule, not in a mixture", async () => {
  const { first, second, routine, syncBoth } = await createDevices();
  first.store.writeRows([
    buildRoutineUpdate(first.store.getState(), routine, { kind: "weekly", weekdays: [1, 3, 5] }),
  ]);
  second.store.writeRows([
    buildRoutineUpdate(second.store.getState(), routine, { kind: "weekly", restDaysPerWeek: 4 }),
  ]);

  const [state] = await syncBoth();

  expect(state.routines[routine.id]).toMatchObject({
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    restDaysPerWeek: 4,
  });
});
