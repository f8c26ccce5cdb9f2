import { MINUTE_MS } from "@/domain/time/dates";

/** A timer that has been paused or finished for this long ends its session. */
const IDLE_TIMEOUT_MS = 120 * MINUTE_MS;

export type FocusDurations = { workMin: number; breakMin: number };

/**
 * One cycle of a session: work, then a break. Only the user starts the next cycle, so a timer that
 * is left running logs one cycle at most.
 */
export type FocusTimer = FocusDurations & {
  sessionId: string;
  /** Never changes, because it decides the storage partition of the session's row. */
  startedAt: string;
  cycleNumber: number;
  isPaused: boolean;
  /** The cycle's running time at `measuredAt`, which is in epoch milliseconds. */
  elapsedMs: number;
  measuredAt: number;
};

export const TIMED_PHASES = ["work", "break"] as const;
export type TimedPhase = (typeof TIMED_PHASES)[number];

export type FocusStatus = {
  phase: TimedPhase | "finished";
  isRunning: boolean;
  remainingMs: number;
  remainingFraction: number;
};

function getElapsedMs(timer: FocusTimer, now: number): number {
  return timer.elapsedMs + (timer.isPaused ? 0 : Math.max(0, now - timer.measuredAt));
}

function getPhaseEndOffset({ workMin, breakMin }: FocusDurations, phase: TimedPhase): number {
  return (phase === "work" ? workMin : workMin + breakMin) * MINUTE_MS;
}

/** Returns the timestamp at which `phase` ends, for a `timer` that is not paused. */
export function getPhaseEndTimestamp(timer: FocusTimer, phase: TimedPhase): number {
  return timer.measuredAt - timer.elapsedMs + getPhaseEndOffset(timer, phase);
}

export function getFocusStatus(timer: FocusTimer, now: number): FocusStatus {
  const elapsedMs = getElapsedMs(timer, now);
  const phase = TIMED_PHASES.find((name) => elapsedMs < getPhaseEndOffset(timer, name));
  if (!phase) return { phase: "finished", isRunning: false, remainingMs: 0, remainingFraction: 0 };

  const remainingMs = getPhaseEndOffset(timer, phase) - elapsedMs;
  const remainingFraction = remainingMs / (timer[`${phase}Min`] * MINUTE_MS);
  return { phase, isRunning: !timer.isPaused, remainingMs, remainingFraction };
}

export function setTimerPaused(timer: FocusTimer, isPaused: boolean, now: number): FocusTimer {
  return { ...timer, isPaused, elapsedMs: getElapsedMs(timer, now), measuredAt: now };
}

/** Returns the last timestamp up to `now` at which `timer` was running. */
export function getLastRunningTimestamp(timer: FocusTimer, now: number): number {
  return timer.isPaused ? timer.measuredAt : Math.min(now, getPhaseEndTimestamp(timer, "break"));
}

export function hasTimedOut(timer: FocusTimer, now: number): boolean {
  return now - getLastRunningTimestamp(timer, now) >= IDLE_TIMEOUT_MS;
}
