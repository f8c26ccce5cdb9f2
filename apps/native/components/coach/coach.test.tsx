import { act, screen } from "@testing-library/react-native";

import { ApiError, type ErrorCode } from "@/api/errors";
import { createErrorResponse } from "@/dev/backend/memory-backend";
import type { EventStreamOptions } from "@/services/event-stream";
import type { CoachRequest } from "@/sync/coach-messages";
import { enterText, pressButton, pressControl } from "@/tests/interactions";
import { buildMessage } from "@/tests/message-fixtures";
import { advanceTimers, renderApp } from "@/tests/render-app";
import { createSignedInDevice } from "@/tests/test-device";

const INPUT_LABEL = "Message your coach";
const UNAVAILABLE_TEXT = "Coach is unavailable, try again";

async function renderCoach({ isPro = false, remainingMessageCount = 3 } = {}) {
  const device = await createSignedInDevice({ isPro });
  const allowance = {
    limit: isPro ? 200 : 5,
    remainingMessageCount,
    resetsAt: "2027-01-23T00:00:00Z",
  };
  device.backend.stubRoute("GET /coach/allowance", () => allowance);
  const closeStream = jest.fn();
  const openEventStream = jest.fn((_options: EventStreamOptions) => closeStream);
  const startApp = () => renderApp(device, { path: "/coach", services: { openEventStream } });
  const getStream = () => openEventStream.mock.lastCall![0];

  async function emitEvent(name: string, data: object) {
    act(() => getStream().onEvent(name, data));
    await advanceTimers();
  }

  return {
    ...(await startApp()),
    device,
    closeStream,
    startApp,
    emitEvent,
    listRequests: () => openEventStream.mock.calls.map(([{ body }]) => body),
    storeExchange(text: string) {
      const messages = [
        buildMessage({ ...(getStream().body as CoachRequest), role: "user" }),
        buildMessage({ text }),
      ];
      for (const message of messages) device.database.putRow("chatMessages", message);
      allowance.remainingMessageCount -= 1;
      return { messages, remainingMessageCount: allowance.remainingMessageCount };
    },
    async refuseRequest(status: number, code: ErrorCode) {
      getStream().onError(new ApiError(status, { code }));
      await advanceTimers();
    },
  };
}

async function sendMessage(text: string) {
  await enterText(INPUT_LABEL, text);
  await pressButton("Send");
}

describe("sending", () => {
  test("sends a suggested prompt", async () => {
    const coach = await renderCoach();

    await pressButton("How am I doing?");

    expect(coach.listRequests()).toEqual([{ id: expect.any(String), text: "How am I doing?" }]);
  });

  test("shows that the coach is typing until text arrives", async () => {
    await renderCoach();

    await sendMessage("Hello");

    expect(screen.getByLabelText("Coach is typing")).toBeOnTheScreen();
  });

  test("shows the reply as it streams", async () => {
    const coach = await renderCoach();
    await sendMessage("Hello");

    await coach.emitEvent("delta", { text: "You finished " });
    await coach.emitEvent("delta", { text: "**89%**" });

    expect(screen.getByText("You finished 89%")).toBeOnTheScreen();
  });

  test("lists the stored exchange once", async () => {
    const coach = await renderCoach();
    await sendMessage("Hello");
    await coach.emitEvent("delta", { text: "Hello back" });

    await coach.emitEvent("done", coach.storeExchange("Hello back"));

    expect(screen.getAllByText(/^Hello/)).toHaveLength(2);
  });

  test("lowers the remaining count after a reply", async () => {
    const coach = await renderCoach();
    await sendMessage("Hello");

    await coach.emitEvent("done", coach.storeExchange("Hi"));

    expect(screen.getByText("2 of 5 left today")).toBeOnTheScreen();
  });

  test("sends one message at a time", async () => {
    await renderCoach();
    await sendMessage("Hello");

    await enterText(INPUT_LABEL, "Hello again");

    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  test("refuses a message over the length limit", async () => {
    await renderCoach();

    await enterText(INPUT_LABEL, "a".repeat(2_001));

    expect(screen.getByText("Keep it to 2,000 characters.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  test("saves the personality chosen in the header", async () => {
    const { device } = await renderCoach();

    await pressButton("Coach personality: Balanced");
    await pressControl("radio", "Tough love");

    expect(device.database.listRows("profiles")).toMatchObject([{ coachPersonality: "tough" }]);
  });

  test("pushes queued writes before the coach answers", async () => {
    const { device, getState } = await renderCoach();
    device.backend.stubRoute("POST /sync/push", () =>
      createErrorResponse(503, "service_unavailable"),
    );
    await pressButton("Coach personality: Balanced");
    await pressControl("radio", "Tough love");
    device.backend.restoreRoute("POST /sync/push");

    await sendMessage("Hello");

    expect(getState().pendingOperationCount).toBe(0);
  });
});

describe("a failed message", () => {
  async function renderFailedMessage() {
    const coach = await renderCoach();
    await sendMessage("Hello");
    await coach.emitEvent("failure", { code: "coach_unavailable" });
    return coach;
  }

  test("stays in the list, with the error banner", async () => {
    await renderFailedMessage();

    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
    expect(screen.getByText("Hello")).toBeOnTheScreen();
  });

  test("results from 20 seconds without a complete reply", async () => {
    const coach = await renderCoach();
    await sendMessage("Hello");
    await coach.emitEvent("delta", { text: "You" });

    await advanceTimers(19_900);
    expect(coach.closeStream).not.toHaveBeenCalled();
    await advanceTimers(200);

    expect(coach.closeStream).toHaveBeenCalledTimes(1);
    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
  });

  test("is retried with the same id after a restart", async () => {
    const coach = await renderFailedMessage();
    screen.unmount();
    await coach.startApp();

    await pressButton("Retry");

    const [firstRequest] = coach.listRequests();
    expect(coach.listRequests()).toEqual([firstRequest, firstRequest]);
  });

  test("can be deleted", async () => {
    await renderFailedMessage();

    await pressButton("Delete message");

    expect(screen.queryByText("Hello")).toBeNull();
  });

  test("navigates to Sign-in if the session has expired", async () => {
    const coach = await renderCoach();
    await sendMessage("Hello");
    coach.device.backend.expireSessions();

    await coach.refuseRequest(401, "unauthorized");

    expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  });

  test("is replaced by an exchange that the server did store", async () => {
    const coach = await renderCoach();
    await sendMessage("Hello");
    coach.storeExchange("Hi");

    await coach.refuseRequest(503, "service_unavailable");

    expect(screen.getByText("Hi")).toBeOnTheScreen();
    expect(screen.queryByText(UNAVAILABLE_TEXT)).toBeNull();
  });
});

describe("limits", () => {
  async function renderRefusedMessage({ isPro }: { isPro: boolean }) {
    const coach = await renderCoach({ isPro, remainingMessageCount: 0 });
    await sendMessage("Hello");
    await coach.refuseRequest(429, isPro ? "pro_limit_reached" : "free_limit_reached");
    return coach;
  }

  test("the free limit opens the Paywall", async () => {
    await renderRefusedMessage({ isPro: false });

    expect(screen.getByRole("heading", { name: "Emberday Pro" })).toBeOnTheScreen();
  });

  test("the free limit's banner reopens the Paywall", async () => {
    await renderRefusedMessage({ isPro: false });
    await pressButton("Close");

    await pressButton("Get Pro");

    expect(screen.getByRole("heading", { name: "Emberday Pro" })).toBeOnTheScreen();
  });

  test("a purchase sends the refused message", async () => {
    const coach = await renderRefusedMessage({ isPro: false });
    coach.device.backend.stubRoute("POST /billing/purchases", () => ({
      ...coach.getState().profile,
      proUntil: "2028-01-22T13:00:00Z",
    }));

    await pressButton("Continue");
    await advanceTimers();

    const [firstRequest] = coach.listRequests();
    expect(coach.listRequests()).toEqual([firstRequest, firstRequest]);
  });

  test("the Pro limit shows its reset time", async () => {
    await renderRefusedMessage({ isPro: true });

    expect(screen.getByText(/It resets at midnight/)).toBeOnTheScreen();
  });

  test("the count is full again after midnight", async () => {
    const coach = await renderCoach({ remainingMessageCount: 0 });

    await coach.resumeAt("2027-01-23T00:00:00Z");

    expect(screen.getByText("5 of 5 left today")).toBeOnTheScreen();
  });
});

describe("offline", () => {
  test("the input is disabled and shows the reason", async () => {
    const coach = await renderCoach();

    await coach.setOnline(false);

    expect(screen.getByPlaceholderText("Coach needs a connection")).toBeDisabled();
  });

  test("a draft returns with the connection", async () => {
    const coach = await renderCoach();
    await enterText(INPUT_LABEL, "Hello");

    await coach.setOnline(false);
    await coach.setOnline(true);

    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue("Hello");
  });
});
