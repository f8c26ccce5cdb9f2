import { screen } from "@testing-library/react-native";

import { seedRoutine } from "@/dev/seed-habits";
import type { StoredMessage } from "@/domain/coach/chat";
import type { Task } from "@/domain/rows";
import { pressButton } from "@/tests/interactions";
import {
  buildCreateAction,
  buildMessage,
  buildProposal,
  buildUpdateAction,
} from "@/tests/message-fixtures";
import { advanceTimers, renderApp } from "@/tests/render-app";
import { createSignedInDevice, TODAY } from "@/tests/test-device";

async function renderMessages(buildMessages: (task: Task) => StoredMessage[], path = "/coach") {
  const device = await createSignedInDevice();
  const [task] = seedRoutine(device.store).tasks;
  const messages = buildMessages(task);
  for (const message of messages) device.database.putRow("chatMessages", message);
  await device.syncEngine.syncNow();
  return { ...(await renderApp(device, { path })), device, task, messages };
}

function renderCompletionProposal() {
  return renderMessages(({ id }) => [
    buildProposal({ type: "complete_task", taskId: id, date: TODAY }),
  ]);
}

describe("history", () => {
  test("is readable offline", async () => {
    const app = await renderMessages(() => [buildMessage({ text: "Well done." })]);

    await app.setOnline(false);

    expect(screen.getByText("Well done.")).toBeOnTheScreen();
  });

  test("labels each day once", async () => {
    await renderMessages(() => [
      buildMessage({ createdAt: "2027-01-21T08:00:00Z" }),
      buildMessage({ createdAt: "2027-01-21T09:00:00Z" }),
    ]);

    expect(screen.getAllByText("Yesterday")).toHaveLength(1);
  });

  test("copies a reply", async () => {
    const { services } = await renderMessages(() => [buildMessage({ text: "Well done." })]);

    await pressButton("Reply options");
    await pressButton("Copy");

    expect(services.sharing.copyText).toHaveBeenCalledWith("Well done.");
  });

  test("reports a reply", async () => {
    const { device, messages } = await renderMessages(() => [buildMessage()]);
    const reports: unknown[] = [];
    device.backend.stubRoute("POST /reports", ({ body }) => void reports.push(body));

    await pressButton("Reply options");
    await pressButton(/^Report/);
    await pressButton("Send report");
    await advanceTimers();

    expect(reports).toMatchObject([{ chatMessageId: messages[0].id }]);
  });
});

describe("a proposal", () => {
  test("names the routine that it creates", async () => {
    await renderMessages(() => [buildProposal(buildCreateAction({ reminderTime: "10:30" }))]);

    expect(screen.getByText("Morning (new routine) · 10:30 · 10 XP")).toBeOnTheScreen();
  });

  test("shows an update's values before and after", async () => {
    await renderMessages((task) => [buildProposal(buildUpdateAction(task, { title: "Yoga" }))]);

    expect(screen.getByLabelText("Title: from Stretch to Yoga")).toBeOnTheScreen();
  });

  test("is applied by Confirm", async () => {
    const app = await renderCompletionProposal();

    await pressButton("Confirm");

    expect(app.getState().totalXp).toBe(10);
    expect(screen.getByText("Completed")).toBeOnTheScreen();
  });

  test("changes nothing when dismissed", async () => {
    const app = await renderCompletionProposal();

    await pressButton("Dismiss");

    expect(app.getState().totalXp).toBe(0);
    expect(screen.getByText("Dismissed")).toBeOnTheScreen();
  });

  test("cannot be confirmed once its task is deleted", async () => {
    const { device, task, resumeAt } = await renderCompletionProposal();
    device.database.putRow("tasks", { ...task, deletedAt: task.updatedAt });

    await resumeAt(`${TODAY}T14:00:00Z`);

    expect(screen.getByText("This task has been deleted.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Confirm" })).toBeNull();
  });
});

describe("the notice on Today", () => {
  const milestone = buildMessage({
    notificationKind: "milestone",
    text: "You reached **level 2**.",
  });

  test("shows an unprompted message", async () => {
    await renderMessages(() => [milestone], "/");

    expect(screen.getByText("You reached level 2.")).toBeOnTheScreen();
  });

  test("stays dismissed after a restart", async () => {
    const { device } = await renderMessages(() => [milestone], "/");

    await pressButton("Dismiss");
    screen.unmount();
    await renderApp(device);

    expect(screen.queryByText("You reached level 2.")).toBeNull();
  });
});
