import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { createFakePush, type FakePush } from "@/dev/fakes/fake-push";
import { seedRoutine } from "@/dev/seed-habits";
import { getTaskState } from "@/domain/habits/completions";
import type { Task } from "@/domain/rows";
import { formatTimestamp } from "@/domain/time/dates";
import type { AccountStore } from "@/stores/account-store";
import { completeTask, reopenTasks } from "@/stores/completion-writes";
import { REMINDERS_ENABLED } from "@/stores/device-settings";
import { updateProfile } from "@/stores/profile-writes";
import { deleteRoutine } from "@/stores/routine-writes";
import { buildInsert, buildUpdate } from "@/stores/row-writes";
import { deleteTask } from "@/stores/task-writes";
import { advanceTimers, renderApp } from "@/tests/render-app";
import { createSignedInDevice, createTestClock, TODAY } from "@/tests/test-device";

const NOW = `${TODAY}T09:00:00Z`;
const FOCUS_NOTIFICATION = { id: "focus.0", title: "Break", body: "", timestamp: 0, url: "/focus" };

/** A device whose account has one task with a reminder at 18:00. */
async function createReminderDevice() {
  const device = await createSignedInDevice({ now: NOW });
  const { tasks } = seedRoutine(device.store, {
    tasks: [{ title: "Read", reminderTime: "18:00" }],
  });
  await device.syncEngine.syncNow();
  return { device, task: tasks[0], reminderId: `reminder.${tasks[0].id}.${TODAY}` };
}

async function renderWithPush(device: Parameters<typeof renderApp>[0], push = createFakePush()) {
  const app = await renderApp(device, { services: { push } });
  await advanceTimers(10);
  await advanceTimers(10);
  return { app, push, ...app.getAccount() };
}

async function renderReminder(push?: FakePush) {
  const seeded = await createReminderDevice();
  return { ...seeded, ...(await renderWithPush(seeded.device, push)) };
}

async function runAction(action: () => unknown) {
  await act(async () => action());
  await advanceTimers(10);
}

function listPending(push: FakePush) {
  return push.state.getState().pendingNotifications;
}

function listPendingTimes(push: FakePush) {
  return listPending(push).map(({ timestamp }) => formatTimestamp(timestamp).slice(0, 16));
}

describe("Scheduling", () => {
  test("rebuilds the reminders on a new device", async () => {
    const { device, task } = await createReminderDevice();

    const { push } = await renderWithPush(await createSignedInDevice(device));

    expect(listPending(push)[0]).toMatchObject({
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

      expect(listPending(push)).toEqual([]);
    });

    test("on another device cancels them at the next pull", async () => {
      const { push, device, syncEngine, task } = await renderReminder();
      const otherDevice = await createSignedInDevice(device);
      removeReminder(otherDevice.store, task);
      await otherDevice.syncEngine.syncNow();

      await runAction(syncEngine.syncNow);

      expect(listPending(push)).toEqual([]);
    });
  });

  test("a completion silences today's reminder and keeps tomorrow's", async () => {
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

    expect(new Set(listPending(push).map(({ title }) => title))).toEqual(new Set(["Read aloud"]));
  });

  test("a time zone change moves the reminders", async () => {
    const { push, store } = await renderReminder();

    await runAction(() => updateProfile(store, { timezone: "America/New_York" }));

    expect(listPendingTimes(push)[0]).toBe("2027-01-22T23:00");
  });

  test("allows for a device clock that is an hour ahead", async () => {
    const { device } = await createReminderDevice();
    const clock = createTestClock(`${TODAY}T10:00:00Z`);

    const { push } = await renderWithPush(
      await createSignedInDevice({ backend: device.backend, clock }),
    );

    expect(listPendingTimes(push)[0]).toBe("2027-01-22T19:00");
  });

  test("12 daily reminders, a capsule and a running timer share the 64 slots", async () => {
    const device = await createSignedInDevice({ now: NOW });
    const tasks = Array.from({ length: 12 }, (_, index) => ({
      title: "Read",
      reminderTime: `${10 + index}:00`,
    }));
    seedRoutine(device.store, { tasks });
    const capsule = {
      id: device.store.generateId(),
      body: "Hello",
      openOn: "2028-01-01",
      createdAt: NOW,
      opened: false,
    };
    device.store.writeRows([buildInsert("timeCapsules", capsule)]);
    const { push, app } = await renderWithPush(device);
    for (let index = 0; index < 2; index += 1) {
      await push.sendNotification({ ...FOCUS_NOTIFICATION, id: `focus.other.${index}` });
    }

    await app.resumeAt(NOW);

    const expectedUrls = [...Array(2).fill("/focus"), ...Array(61).fill("/"), "/capsules"];
    expect(listPending(push).map(({ url }) => url)).toEqual(expectedUrls);
    expect(listPendingTimes(push).slice(-2)).toEqual(["2027-01-27T10:00", "2028-01-01T09:00"]);
  });

  test("the device's switch cancels the reminders", async () => {
    const { push, deviceValues } = await renderReminder();

    await runAction(() => deviceValues.setValue(REMINDERS_ENABLED, false));

    expect(listPending(push)).toEqual([]);
  });

  test("an expired session leaves no reminders", async () => {
    const { push, device, syncEngine } = await renderReminder();
    device.backend.expireSessions();

    await runAction(syncEngine.syncNow);

    expect(listPending(push)).toEqual([]);
  });

  test("cancels a reminder left by another account", async () => {
    const push = createFakePush();
    await push.sendNotification({ ...FOCUS_NOTIFICATION, id: `reminder.other-task.${TODAY}` });

    await renderWithPush(await createSignedInDevice(), push);

    expect(listPending(push)).toEqual([]);
  });

  test("closing the app keeps the reminders", async () => {
    const { push } = await renderReminder();

    screen.unmount();
    await advanceTimers(10);

    expect(listPending(push)).toHaveLength(62);
  });
});

describe("Permission", () => {
  test("is not requested while there is nothing to schedule", async () => {
    const { push } = await renderWithPush(await createSignedInDevice());

    expect(await push.getPermission()).toBe("undetermined");
  });

  test("is requested only once for synced reminders", async () => {
    const push = createFakePush();
    const requestPermission = jest
      .spyOn(push, "requestPermission")
      .mockResolvedValue("undetermined");
    const { app } = await renderReminder(push);

    await app.resumeAt(`${TODAY}T10:00:00Z`);

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test("granted in the system settings schedules the reminders on return", async () => {
    const push = createFakePush();
    push.setPermission("denied");
    const { app } = await renderReminder(push);
    expect(listPending(push)).toEqual([]);

    push.setPermission("granted");
    await app.resumeAt(NOW);
    await advanceTimers(10);

    expect(listPendingTimes(push)[0]).toBe("2027-01-22T18:00");
  });
});

describe("The push token", () => {
  async function renderWithTokenRoute(permission: "granted" | "denied", isOnline = true) {
    const device = await createSignedInDevice();
    const requestBodies: unknown[] = [];
    device.backend.stubRoute(
      "PUT /auth/session/push-token",
      ({ body }) => void requestBodies.push(body),
    );
    device.network.isOnline = isOnline;
    const push = createFakePush();
    push.setPermission(permission);
    return { requestBodies, ...(await renderWithPush(device, push)) };
  }

  test("is registered once after permission is granted", async () => {
    const { app, push, requestBodies } = await renderWithTokenRoute("granted");

    await app.resumeAt(`${TODAY}T14:00:00Z`);

    expect(requestBodies).toEqual([{ pushToken: await push.registerToken() }]);
  });

  test("is not registered without permission", async () => {
    const { requestBodies } = await renderWithTokenRoute("denied");

    expect(requestBodies).toEqual([]);
  });

  test("is registered when the connection returns", async () => {
    const { app, requestBodies } = await renderWithTokenRoute("granted", false);

    await app.setOnline(true);

    expect(requestBodies).toHaveLength(1);
  });
});

describe("Responses", () => {
  test("Done after midnight completes the date that the reminder was for", async () => {
    const { push, device, store, task, reminderId } = await renderReminder();
    device.clock.setNow("2027-01-23T00:30:00Z");
    act(store.refreshState);

    await runAction(() => push.fireNotification(reminderId, "done"));

    expect(device.database.listRows("completions")).toMatchObject([
      { taskId: task.id, date: TODAY },
    ]);
  });

  test("Done is confirmed on screen", async () => {
    const { push, reminderId } = await renderReminder();

    await runAction(() => push.fireNotification(reminderId, "done"));

    expect(screen.getByText("Done: Read")).toBeOnTheScreen();
  });

  test("Done for a deleted task completes nothing", async () => {
    const { push, store, task } = await renderReminder();
    await runAction(() => deleteTask(store, task.id));

    await runAction(() =>
      push.emitResponse({ action: "done", url: "/", occurrence: { taskId: task.id, date: TODAY } }),
    );

    expect(getTaskState(store.getState().completions, task.id, TODAY)).toBe("open");
  });

  test("Snooze rings again 15 minutes later", async () => {
    const { push, device, reminderId } = await renderReminder();
    device.clock.setNow(`${TODAY}T18:02:00Z`);
    act(() => push.fireNotification(reminderId, "snooze"));

    await advanceTimers(10);

    expect(listPendingTimes(push).slice(0, 2)).toEqual(["2027-01-22T18:17", "2027-01-23T18:00"]);
  });

  test("a tap opens the notification's screen", async () => {
    const { push } = await renderReminder();

    await runAction(() => push.emitResponse({ action: "open", url: "/progress" }));

    expect(screen.getByRole("heading", { name: "Progress" })).toBeOnTheScreen();
  });

  test("a tap leaves a pushed screen and does not stack the tabs over it", async () => {
    const { push, task } = await renderReminder();
    await runAction(() => router.push(`/tasks/${task.id}`));

    await runAction(() => push.emitResponse({ action: "open", url: "/progress" }));

    expect(screen.getByRole("heading", { name: "Progress" })).toBeOnTheScreen();
    expect(router.canDismiss()).toBe(false);
  });

  test("a tap that launches the app opens the notification's screen", async () => {
    const push = createFakePush();
    push.emitResponse({ action: "open", url: "/progress" });

    await renderReminder(push);

    expect(screen.getByRole("heading", { name: "Progress" })).toBeOnTheScreen();
  });
});
