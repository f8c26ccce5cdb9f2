import fc from "fast-check";

import { seedRoutine, type RoutineSeed } from "@/dev/seed-habits";
import { addDays } from "@/domain/time/dates";
import type { AccountStore } from "@/stores/account-store";
import { completeTask, reopenTasks, skipTasks, toggleTask } from "@/stores/completion-writes";
import { deleteRoutine, pauseRoutines } from "@/stores/routine-writes";
import { buildTaskUpdate } from "@/stores/task-writes";
import { createSession } from "@/sync/session";
import { createSignedInDevice, TODAY } from "@/tests/test-device";

import { calculateTaskRun } from "./task-runs";

function getRun(store: AccountStore, taskId: string) {
  const state = store.getState();
  return calculateTaskRun(state, taskId, state.taskRunCheckpoint);
}

async function seedTask(seed: RoutineSeed) {
  const device = await createSignedInDevice();
  const { routine, tasks } = seedRoutine(device.store, seed);
  return { ...device, routine, task: tasks[0] };
}

test("a miss ends the current run and keeps the best one", async () => {
  const { store, task } = await seedTask({
    historyDayCount: 500,
    isDone: (date) => date !== addDays(TODAY, -101),
  });

  expect(getRun(store, task.id)).toEqual({ current: 100, best: 399, totalDoneCount: 499 });
});

test("a miss of another task in the routine does not end a run", async () => {
  const { store, task } = await seedTask({
    tasks: ["Stretch", "Walk"],
    historyDayCount: 5,
    isDone: (_, title) => title === "Stretch",
  });

  expect(getRun(store, task.id).current).toBe(5);
});

test("a skip neither ends nor extends a run", async () => {
  const { store, task } = await seedTask({ historyDayCount: 5 });

  skipTasks(store, [task.id], addDays(TODAY, -2));

  expect(getRun(store, task.id).current).toBe(4);
});

test("a rest day neither ends nor extends a run", async () => {
  const { store, task } = await seedTask({
    kind: "weekly",
    restDaysPerWeek: 1,
    historyDayCount: 5,
    isDone: (date) => date !== addDays(TODAY, -2),
  });

  expect(getRun(store, task.id).current).toBe(4);
});

test("a run follows the task out of a routine that is then deleted", async () => {
  const { store, clock } = await createSignedInDevice();
  const destination = seedRoutine(store, { tasks: [] }).routine;
  const { routine, tasks } = seedRoutine(store, {
    historyDayCount: 5,
    isDone: (date) => date !== addDays(TODAY, -3),
  });
  store.writeRows([buildTaskUpdate(store.getState(), tasks[0], { routineId: destination.id })]);
  completeTask(store, tasks[0].id, TODAY);

  clock.setNow(`${addDays(TODAY, 1)}T08:00:00Z`);
  deleteRoutine(store, routine.id);

  expect(getRun(store, tasks[0].id).current).toBe(3);
});

describe("the stored checkpoint", () => {
  test("keeps old months unread after a restart", async () => {
    const { coreServices, syncEngine, task } = await seedTask({ historyDayCount: 200 });
    await syncEngine.syncNow();
    const { store } = createSession(coreServices).getState().account!;
    const readMonth = jest.spyOn(store.getState().completions, "readMonth");

    getRun(store, task.id);

    expect(new Set(readMonth.mock.calls.flat())).toEqual(new Set(["2027-01"]));
  });

  test("stays valid when a routine is added", async () => {
    const { store } = await seedTask({ historyDayCount: 200 });
    const { taskRunCheckpoint } = store.getState();

    seedRoutine(store);

    expect(store.getState().taskRunCheckpoint).toBe(taskRunCheckpoint);
  });

  test("is replaced when an old completion changes", async () => {
    const { store, task } = await seedTask({ historyDayCount: 200 });

    reopenTasks(store, [task.id], addDays(TODAY, -151));

    expect(getRun(store, task.id).best).toBe(150);
  });

  test("gives the result of a full walk after any sequence of edits", async () => {
    const edit = fc.record({
      type: fc.constantFrom("toggle", "skip", "pause", "move", "wait"),
      dayCount: fc.integer({ min: 0, max: 45 }),
    });
    const property = fc.asyncProperty(fc.array(edit, { minLength: 5 }), async (edits) => {
      const { store, clock, routine, task } = await seedTask({ historyDayCount: 45 });
      const weeklyRoutine = seedRoutine(store, { kind: "weekly", restDaysPerWeek: 3 }).routine;
      for (const { type, dayCount } of edits) {
        const state = store.getState();
        const date = addDays(state.today, -dayCount);
        const routineId = dayCount % 2 === 0 ? routine.id : weeklyRoutine.id;
        if (type === "toggle") toggleTask(store, task.id, date);
        if (type === "skip") skipTasks(store, [task.id], date);
        if (type === "pause") pauseRoutines(store, [routineId], { startDate: date, endDate: null });
        if (type === "move")
          store.writeRows([buildTaskUpdate(state, state.tasks[task.id], { routineId })]);
        if (type === "wait") clock.setNow(`${addDays(state.today, dayCount)}T13:00:00Z`);
        store.refreshState();

        expect(getRun(store, task.id)).toEqual(calculateTaskRun(store.getState(), task.id));
      }
    });

    await fc.assert(property, { seed: 1, numRuns: 30 });
  });
});
