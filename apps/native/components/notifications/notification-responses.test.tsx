import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { createFakePush } from "@/dev/fakes/fake-push";
import { getTaskState } from "@/domain/habits/completions";
import { deleteTask } from "@/stores/task-writes";
import { listPendingTimes, renderReminder, runAction } from "@/tests/reminder-fixtures";
import { advanceTimers } from "@/tests/render-app";
import { TODAY } from "@/tests/test-device";

test("Done after midnight completes the date that the reminder was for", async () => {
  const { push, device, store, task, reminderId } = await renderReminder();
  device.clock.setNow("2027-01-23T00:30:00Z");
  act(store.refreshState);

  await runAction(() => push.fireNotification(reminderId, "done"));

  expect(device.database.listRows("completions")).toMatchObject([{ taskId: task.id, date: TODAY }]);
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

test("Snooze fires again 15 minutes later", async () => {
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
