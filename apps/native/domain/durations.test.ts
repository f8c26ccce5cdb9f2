import { MINUTE_MS } from "./dates";
import { roundDuration } from "./durations";

test.each([
  [0.5, 1, "minute"],
  [59, 59, "minute"],
  [60, 1, "hour"],
  [1_439, 23, "hour"],
  [1_440, 1, "day"],
])("%d minutes round to %d of the unit %s", (minuteCount, count, unit) => {
  expect(roundDuration(minuteCount * MINUTE_MS)).toEqual({ count, unit });
});
