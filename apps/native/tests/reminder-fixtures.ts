import { act } from "@testing-library/react-native";

import { createFakePush, type FakePush } from "@/dev/fakes/fake-push";
import { seedRoutine } from "@/dev/seed-habits";
import { formatTimestamp } from "@/domain/time/dates";

import { advanceTimers, renderApp } from "./render-app";
import { createSignedInDevice, TODAY, type TestDevice } from "./test-device";

export const START_TIMESTAMP = `${TODAY}T09:00:00Z`;

/** A device whose account has one task with a reminder at 18:00. */
export async function createReminderDevice() {
  const device = await createSignedInDevice({ now: START_TIMESTAMP });
  const { tasks } = seedRoutine(device.store, {
    tasks: [{ title: "Read", reminderTime: "18:00" }],
  });
  await device.syncEngine.syncNow();
  return { device, task: tasks[0], reminderId: `reminder.${tasks[0].id}.${TODAY}` };
}

export async function renderWithPush(device: TestDevice, push = createFakePush()) {
  const app = await renderApp(device, { services: { push } });
  await advanceTimers(10);
  await advanceTimers(10);
  return { app, push, ...app.getAccount() };
}

export async function renderReminder(push?: FakePush) {
  const seeded = await createReminderDevice();
  return { ...seeded, ...(await renderWithPush(seeded.device, push)) };
}

export async function runAction(action: () => unknown) {
  await act(async () => action());
  await advanceTimers(10);
}

export function getPendingNotifications(push: FakePush) {
  return push.state.getState().pendingNotifications;
}

export function listPendingTimes(push: FakePush) {
  return getPendingNotifications(push).map(({ timestamp }) =>
    formatTimestamp(timestamp).slice(0, 16),
  );
}
