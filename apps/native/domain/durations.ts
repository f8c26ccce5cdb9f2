import { MINUTE_MS } from "./dates";

type Duration = { unit: "minute" | "hour" | "day"; count: number };

/** Rounds `milliseconds` down to its largest whole unit, and to at least one minute. */
export function roundDuration(milliseconds: number): Duration {
  const minuteCount = Math.max(1, Math.floor(milliseconds / MINUTE_MS));
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount === 0) return { unit: "minute", count: minuteCount };
  if (hourCount < 24) return { unit: "hour", count: hourCount };
  return { unit: "day", count: Math.floor(hourCount / 24) };
}
