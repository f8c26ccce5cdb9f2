import { seedRoutine } from "@/dev/seed-habits";
import { countTasks, listRoutineDays } from "@/domain/habits/routine-days";
import { createSignedInDevice, TODAY } from "@/tests/test-device";

import type { AccountStore } from "./account-store";
import { completeTask } from "./completion-writes";
import { buildRoutineUpdate, deleteRoutine, pauseRoutines, resumeRoutines } from "./routine-writes";
import { buildTaskCreation, buildTaskUpdate, deleteTask } from "./task-writes";

function addTask(store: AccountStore, routineId: string) {
  const id = store.generateId();
  store.writeRows([
    buildTaskCreation(store.getState(), id, {
      title: "New",
      routineId,
      goalId: null,
      reminderTime: null,
    }),
  ]);
  return id;
}

describe("on Thursday, adding a weekday and adding, deleting and moving tasks", () => {
  async function editRoutine() {
    const { store } = await createSignedInDevice({ now: "2027-01-28T13:00:00Z" });
    const { routine, tasks } = seedRoutine(store, {
      kind: "weekly",
      weekdays: [1, 3],
      tasks: ["a", "b", "c"],
      historyDayCount: 24,
    });
    const other = seedRoutine(store).routine;
    store.writeRows([buildRoutineUpdate(store.getState(), routine, { weekdays: [1, 2, 3] })]);
    addTask(store, routine.id);
    deleteTask(store, tasks[0].id);
    store.writeRows([buildTaskUpdate(store.getState(), tasks[1], { routineId: other.id })]);
    return { state: store.getState(), routine: store.getState().routines[routine.id] };
  }

  test("keeps the streak", async () => {
    const { state, routine } = await editRoutine();

    expect(state.streaks[routine.id].current).toBe(8);
  });

  test("keeps past days unchanged", async () => {
    const { state, routine } = await editRoutine();

    expect(countTasks(listRoutineDays(state, routine, "2027-01-04", "2027-01-27"))).toEqual({
      doneCount: 24,
      dueCount: 24,
    });
  });
});

describe("a routine that is complete today with a streak of 24", () => {
  async function completeRoutine() {
    const { store, clock } = await createSignedInDevice({ now: `${TODAY}T21:00:00Z` });
    const { routine, tasks } = seedRoutine(store, { historyDayCount: 23 });
    completeTask(store, tasks[0].id, TODAY);
    return { store, clock, routine, task: tasks[0] };
  }

  test.each([`${TODAY}T21:01:00Z`, "2027-01-23T07:00:00Z"])(
    "keeps it at %s after a task is added",
    async (now) => {
      const { store, clock, routine } = await completeRoutine();
      addTask(store, routine.id);

      clock.setNow(now);
      store.refreshState();

      expect(store.getState().streaks[routine.id].current).toBe(24);
    },
  );

  test("keeps it after a task moves in", async () => {
    const { store, routine } = await completeRoutine();
    const [task] = seedRoutine(store).tasks;

    store.writeRows([buildTaskUpdate(store.getState(), task, { routineId: routine.id })]);

    expect(store.getState().streaks[routine.id].current).toBe(24);
  });

  test("keeps it after its task is deleted", async () => {
    const { store, routine, task } = await completeRoutine();

    deleteTask(store, task.id);

    expect(store.getState().streaks[routine.id].current).toBe(24);
  });

  test("starts an added task today when that task is completed", async () => {
    const { store, routine } = await completeRoutine();
    const taskId = addTask(store, routine.id);

    completeTask(store, taskId, TODAY);

    expect(store.getState().tasks[taskId].startDate).toBe(TODAY);
  });
});

test("deleting a routine keeps its XP", async () => {
  const { store } = await createSignedInDevice();
  const { routine } = seedRoutine(store, { historyDayCount: 3 });

  deleteRoutine(store, routine.id);

  expect(store.getState().totalXp).toBe(30);
});

test("two schedule changes on one day keep the first schedule for the past", async () => {
  const { store } = await createSignedInDevice();
  const { routine } = seedRoutine(store, { kind: "weekly", weekdays: [1] });

  store.writeRows([buildRoutineUpdate(store.getState(), routine, { weekdays: [2] })]);
  store.writeRows([buildRoutineUpdate(store.getState(), routine, { weekdays: [3] })]);

  expect(store.getState().routines[routine.id].scheduleHistory).toEqual([
    { weekdays: [1], restDaysPerWeek: 0, endDate: "2027-01-21" },
  ]);
});

test("resuming keeps the past part of a pause", async () => {
  const { store } = await createSignedInDevice();
  const { routine } = seedRoutine(store);
  pauseRoutines(store, [routine.id], { startDate: "2027-01-18", endDate: null });

  resumeRoutines(store, [routine.id]);

  expect(store.getState().routines[routine.id].pauseRanges).toEqual([
    { startDate: "2027-01-18", endDate: "2027-01-21" },
  ]);
});

test("deleting the open task of last night's routine lets that night count", async () => {
  const { store, clock } = await createSignedInDevice();
  const { routine, tasks } = seedRoutine(store, {
    kind: "night",
    tasks: ["Read", "Journal"],
    historyDayCount: 5,
  });
  completeTask(store, tasks[0].id, TODAY);
  clock.setNow("2027-01-23T00:30:00Z");
  store.refreshState();

  deleteTask(store, tasks[1].id);

  expect(store.getState().streaks[routine.id].current).toBe(6);
});
