import { act, screen } from "@testing-library/react-native";

import { createFakePush } from "@/dev/fakes/fake-push";
import { seedRoutine } from "@/dev/seed-habits";
import type { Task } from "@/domain/rows";
import type { AccountStore } from "@/stores/account-store";
import { completeTask, reopenTasks } from "@/stores/completion-writes";
import { REMINDERS_ENABLED } from "@/stores/device-settings";
import { updateProfile } from "@/stores/profile-writes";
import { deleteRoutine } from "@/stores/routine-writes";
import { buildInsert, buildUpdate } from "@/stores/row-writes";
import { deleteTask } from "@/stores/task-writes";
import {
  createReminderDevice,
  getPendingNotifications,
  listPendingTimes,
  renderReminder,
  renderWithPush,
  runAction,
  START_TIMESTAMP,
} from "@/tests/reminder-fixtures";
import { advanceTimers } from "@/tests/render-app";
import { createSignedInDevice, createTestClock, TODAY } from "@/tests/test-device";

const FOCUS_NOTIFICATION = { id: "focus.0", title: "Break", body: "", timestamp: 0, url: "/focus" };

test("rebuilds the reminders on a new device", async () => {
  const { device, task } = await createReminderDevice();

  const { push } = await renderWithPush(await createSignedInDevice(device));

  expect(getPendingNotifications(push)[0]).toMatchObject({
    title: "Read",
    body: "Next up in Slow start.",
    timestamp: Date.parse(`${TODAY}T18:00:00Z`),
    occurrence: { taskId: task.id, date: TODAY },
  });
});

describe.each<[string, (store: AccountStore, task: Task) => void]>([
  ["deleting the task", (store, task) => deleteTask(store, task.id)],
  ["deleting its routine", (store, task) => deleteRoutine(store, task.routineId)],
  [
    "clearing its time",
    (store, task) => store.writeRows([buildUpdate("tasks", task, { reminderTime: null })]),
  ],
])("%s", (_, removeReminder) => {
  test("cancels the reminders at once", async () => {
    const { push, store, task } = await renderReminder();

    await runAction(() => removeReminder(store, task));

    expect(getPendingNotifications(push)).toEqual([]);
  });

  test("on another device cancels them at the next pull", async () => {
    const { push, device, syncEngine, task } = await renderReminder();
    const otherDevice = await createSignedInDevice(device);
    removeReminder(otherDevice.store, task);
    await otherDevice.syncEngine.syncNow();

    await runAction(syncEngine.syncNow);

    expect(getPendingNotifications(push)).toEqual([]);
  });
});

test("a completion cancels today's reminder and keeps tomorrow's", async () => {
  const { push, store, task } = await renderReminder();

  await runAction(() => completeTask(store, task.id, TODAY));

  expect(listPendingTimes(push)[0]).toBe("2027-01-23T18:00");
});

test("unchecking restores today's reminder", async () => {
  const { push, store, task } = await renderReminder();
  await runAction(() => completeTask(store, task.id, TODAY));

  await runAction(() => reopenTasks(store, [task.id], TODAY));

  expect(listPendingTimes(push)[0]).toBe("2027-01-22T18:00");
});

test("a completion renders before any replanning starts", async () => {
  const { push, store, task } = await renderReminder();
  const listPendingNotifications = jest.spyOn(push, "listPendingNotifications");

  await act(async () => completeTask(store, task.id, TODAY));

  expect(listPendingNotifications).not.toHaveBeenCalled();
});

test("a completion schedules only the reminder that takes the freed slot", async () => {
  const { push, store, task } = await renderReminder();
  const sendNotification = jest.spyOn(push, "sendNotification");

  await runAction(() => completeTask(store, task.id, TODAY));

  expect(sendNotification).toHaveBeenCalledTimes(1);
});

test("renaming a task rewrites its reminders", async () => {
  const { push, store, task } = await renderReminder();

  await runAction(() => store.writeRows([buildUpdate("tasks", task, { title: "Read aloud" })]));

  expect(new Set(getPendingNotifications(push).map(({ title }) => title))).toEqual(
    new Set(["Read aloud"]),
  );
});

test("a time zone change moves the reminders", async () => {
  const { push, store } = await renderReminder();

  await runAction(() => updateProfile(store, { timezone: "America/New_York" }));

  expect(listPendingTimes(push)[0]).toBe("2027-01-22T23:00");
});

test("compensates for a device clock that is an hour ahead", async () => {
  const { device } = await createReminderDevice();
  const clock = createTestClock(`${TODAY}T10:00:00Z`);

  const { push } = await renderWithPush(
    await createSignedInDevice({ backend: device.backend, clock }),
  );

  expect(listPendingTimes(push)[0]).toBe("2027-01-22T19:00");
});

test("12 daily reminders, a capsule and a running timer share the 64 slots", async () => {
  const device = await createSignedInDevice({ now: START_TIMESTAMP });
  const tasks = Array.from({ length: 12 }, (_, index) => ({
    title: "Read",
    reminderTime: `${10 + index}:00`,
  }));
  seedRoutine(device.store, { tasks });
  const capsule = {
    id: device.store.generateId(),
    body: "Hello",
    openOn: "2028-01-01",
    createdAt: START_TIMESTAMP,
    opened: false,
  };
  device.store.writeRows([buildInsert("timeCapsules", capsule)]);
  const { push, app } = await renderWithPush(device);
  for (let index = 0; index < 2; index += 1) {
    await push.sendNotification({ ...FOCUS_NOTIFICATION, id: `focus.other.${index}` });
  }

  await app.resumeAt(START_TIMESTAMP);

  const expectedUrls = [...Array(2).fill("/focus"), ...Array(61).fill("/"), "/capsules"];
  expect(getPendingNotifications(push).map(({ url }) => url)).toEqual(expectedUrls);
  expect(listPendingTimes(push).slice(-2)).toEqual(["2027-01-27T10:00", "2028-01-01T09:00"]);
});

test("the device's switch cancels the reminders", async () => {
  const { push, deviceValues } = await renderReminder();

  await runAction(() => deviceValues.setValue(REMINDERS_ENABLED, false));

  expect(getPendingNotifications(push)).toEqual([]);
});

test("an expired session leaves no reminders", async () => {
  const { push, device, syncEngine } = await renderReminder();
  device.backend.expireSessions();

  await runAction(syncEngine.syncNow);

  expect(getPendingNotifications(push)).toEqual([]);
});

test("cancels a reminder left by another account", async () => {
  const push = createFakePush();
  await push.sendNotification({ ...FOCUS_NOTIFICATION, id: `reminder.other-task.${TODAY}` });

  await renderWithPush(await createSignedInDevice(), push);

  expect(getPendingNotifications(push)).toEqual([]);
});

test("closing the app keeps the reminders", async () => {
  const { push } = await renderReminder();

  screen.unmount();
  await advanceTimers(10);

  expect(getPendingNotifications(push)).toHaveLength(62);
});
