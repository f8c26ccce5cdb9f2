import { ApiError } from "@/api/errors";

export type SyncFailure = "offline" | "unavailable" | "refused";

const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

export function classifyFailure(error: unknown): SyncFailure {
  if (!(error instanceof ApiError)) return "offline";
  const isTransient = error.status >= 500 || error.status === 408 || error.status === 429;
  return isTransient ? "unavailable" : "refused";
}

/** Doubles with each consecutive failure. Jitter spreads out the devices after an outage. */
export function calculateRetryDelay(failureCount: number): number {
  const delay = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return delay * (0.75 + Math.random() / 4);
}
