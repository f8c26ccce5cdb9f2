import { seedRoutine } from "@/dev/seed-habits";
import { findActionConflict, getProposalState, type CoachAction } from "@/domain/coach/proposals";
import { addDays } from "@/domain/time/dates";
import { buildCreateAction, buildProposal, buildUpdateAction } from "@/tests/message-fixtures";
import { createSignedInDevice, TODAY } from "@/tests/test-device";

import { completeTask } from "./completion-writes";
import { confirmProposal, dismissProposal } from "./proposal-writes";
import { deleteRoutine } from "./routine-writes";
import { buildUpdate } from "./row-writes";

async function createDevices() {
  const phone = await createSignedInDevice();
  const tablet = await createSignedInDevice({ clock: phone.clock, backend: phone.backend });
  const { routine, tasks } = seedRoutine(phone.store, { name: "Wind down", kind: "night" });

  async function syncDevices() {
    for (const device of [phone, tablet, phone]) await device.syncEngine.syncNow();
  }

  async function proposeAction(action: CoachAction) {
    const proposal = buildProposal(action);
    phone.database.putRow("chatMessages", proposal);
    await syncDevices();
    return proposal;
  }

  async function confirmOnBoth(action: CoachAction) {
    const proposal = await proposeAction(action);
    confirmProposal(phone.store, proposal);
    confirmProposal(tablet.store, proposal);
    await syncDevices();
  }

  return { ...phone, tablet, routine, task: tasks[0], syncDevices, proposeAction, confirmOnBoth };
}

describe("confirming on two devices", () => {
  test("creates one routine with one task", async () => {
    const { database, confirmOnBoth } = await createDevices();
    const action = buildCreateAction();

    await confirmOnBoth(action);

    expect(database.listRows("routines")).toMatchObject([
      { name: "Wind down" },
      { id: action.routineId },
    ]);
    expect(database.listRows("tasks")).toMatchObject([
      { title: "Stretch" },
      { title: "Drink water", routineId: action.routineId, reminderTime: "08:00" },
    ]);
  });

  test("completes a task once", async () => {
    const { database, task, confirmOnBoth } = await createDevices();

    await confirmOnBoth({ type: "complete_task", taskId: task.id, date: TODAY });

    expect(database.listRows("completions")).toMatchObject([{ source: "coach", xp: 10 }]);
  });

  test("moves a task once, from today", async () => {
    const { database, task, confirmOnBoth } = await createDevices();
    const { routineId, newRoutine } = buildCreateAction();

    await confirmOnBoth(buildUpdateAction(task, { routineId, newRoutine }));

    expect(database.listRows("tasks")).toMatchObject([
      { routineId, routineHistory: [{ routineId: task.routineId, endDate: addDays(TODAY, -1) }] },
    ]);
  });
});

test("an update keeps a field that was edited after the proposal", async () => {
  const { store, task, proposeAction } = await createDevices();
  const proposal = await proposeAction(buildUpdateAction(task, { reminderTime: "21:00" }));
  store.writeRows([buildUpdate("tasks", task, { title: "Yoga" })]);

  confirmProposal(store, proposal);

  expect(store.getState().tasks[task.id]).toMatchObject({ title: "Yoga", reminderTime: "21:00" });
});

test("two proposals with the same new routine share it", async () => {
  const { store, proposeAction } = await createDevices();
  const [first, second] = [buildCreateAction(), buildCreateAction({ title: "Make the bed" })];

  confirmProposal(store, await proposeAction(first));
  confirmProposal(store, await proposeAction(second));

  expect(store.getState().tasks[second.taskId].routineId).toBe(first.routineId);
  expect(store.getState().routines[second.routineId]).toBeUndefined();
});

test("a creation stays applied after a stale device dismisses it", async () => {
  const { store, tablet, proposeAction, syncDevices } = await createDevices();
  const proposal = await proposeAction(buildCreateAction());

  confirmProposal(store, proposal);
  dismissProposal(tablet.store, proposal);
  await syncDevices();

  expect(getProposalState(tablet.store.getState(), { ...proposal, actionState: "dismissed" })).toBe(
    "applied",
  );
});

describe("findActionConflict", () => {
  test("refuses a new task in a deleted routine", async () => {
    const { store, routine } = await createDevices();
    deleteRoutine(store, routine.id);
    const action = buildCreateAction({ routineId: routine.id, newRoutine: null });

    expect(findActionConflict(store.getState(), action)).toBe("routineDeleted");
  });

  test("treats the task of a deleted routine as deleted", async () => {
    const { store, task } = await createDevices();
    deleteRoutine(store, task.routineId);
    const action = buildUpdateAction(task, { title: "Yoga" });

    expect(findActionConflict(store.getState(), action)).toBe("taskDeleted");
  });

  test("refuses a routine that this device has not pulled", async () => {
    const { store } = await createDevices();
    const action = buildCreateAction({ newRoutine: null });

    expect(findActionConflict(store.getState(), action)).toBe("notSynced");
  });

  test("refuses a completion that exists", async () => {
    const { store, task } = await createDevices();
    completeTask(store, task.id, TODAY);
    const action = { type: "complete_task", taskId: task.id, date: TODAY } as const;

    expect(findActionConflict(store.getState(), action)).toBe("alreadyDone");
  });

  test.each([
    [6, null],
    [7, "expired"],
  ])("gives a completion from %i days ago the conflict %s", async (dayCount, expected) => {
    const { store, task } = await createDevices();
    const action = {
      type: "complete_task",
      taskId: task.id,
      date: addDays(TODAY, -dayCount),
    } as const;

    expect(findActionConflict(store.getState(), action)).toBe(expected);
  });
});
