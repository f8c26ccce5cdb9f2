import { REQUEST_TIMEOUT_MS } from "@/api/client";
import type { Schemas } from "@/domain/rows";
import { formatTimestamp } from "@/domain/time/dates";
import type { Services } from "@/services/services";
import { removeUnsentMessage, saveUnsentMessage } from "@/stores/unsent-messages";

import { flushPendingWrites, type Account } from "./account";

export type CoachRequest = Schemas["CoachMessageRequest"];
type DoneEvent = Schemas["CoachDoneEvent"];

type SendOptions = {
  account: Account;
  services: Pick<Services, "openEventStream" | "transport">;
  request: CoachRequest;
  onDelta: (text: string) => void;
};

/** Streams the reply and stores the exchange. On any failure the message stays on the device. */
export async function sendCoachMessage(options: SendOptions): Promise<void> {
  const { request } = options;
  const { store, deviceValues, syncEngine } = options.account;
  saveUnsentMessage(deviceValues, { ...request, createdAt: formatTimestamp(store.clock.getNow()) });

  const controller = new AbortController();
  try {
    const { messages } = await Promise.race([
      streamReply(options, controller.signal),
      rejectOnTimeout(controller.signal),
    ]);
    store.storeServerRows({ chatMessages: messages });
    removeUnsentMessage(deviceValues, request.id);
  } finally {
    controller.abort();
    // After a failure, this detects a lost connection, an expired session or a stored reply.
    void syncEngine.syncNow();
  }
}

function rejectOnTimeout(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => {
    const error = new Error(`The coach did not finish within ${REQUEST_TIMEOUT_MS} ms.`);
    const timer = setTimeout(() => reject(error), REQUEST_TIMEOUT_MS);
    signal.addEventListener("abort", () => clearTimeout(timer));
  });
}

async function streamReply(
  { account, services, request, onDelta }: SendOptions,
  signal: AbortSignal,
): Promise<DoneEvent> {
  // The coach reads the server's rows, so queued writes go first.
  await flushPendingWrites(account);
  const token = await account.getToken();
  if (signal.aborted) throw new Error("The request timed out before the stream was opened.");

  return new Promise((resolve, reject) => {
    const closeStream = services.openEventStream({
      url: `${services.transport.baseUrl}/coach/messages`,
      token,
      body: request,
      eventNames: ["delta", "done", "failure"],
      onEvent(name, data) {
        if (name === "delta") onDelta((data as Schemas["CoachDeltaEvent"]).text);
        else if (name === "done") resolve(data as DoneEvent);
        else reject(new Error("The coach stream ended with a failure event."));
      },
      onError: reject,
    });
    signal.addEventListener("abort", closeStream);
  });
}
