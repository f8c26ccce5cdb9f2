import type { Clock } from "@/services/device";

const SECOND_MS = 1_000;

/**
 * Returns the milliseconds to subtract from a time on `appClock` to get the time on `deviceClock`.
 * It is rounded to whole seconds, so that repeated calls agree.
 */
export function measureClockOffset(appClock: Clock, deviceClock: Clock): number {
  return Math.round((appClock.getNow() - deviceClock.getNow()) / SECOND_MS) * SECOND_MS;
}
