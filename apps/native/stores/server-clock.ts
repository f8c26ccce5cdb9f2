import { SECOND_MS } from "@/domain/time/dates";
import type { Clock } from "@/services/device";
import type { JsonStorage } from "@/storage/json-storage";

export type ServerClock = Clock & {
  /** Sends `request`, and corrects the clock by the `serverTime` of its response. */
  calibrateWith: <Body extends { serverTime: string }>(
    request: () => Promise<Body>,
  ) => Promise<Body>;
};

const OFFSET_KEY = "clockOffset";

/** The device's time plus its last measured offset from the server's. */
export function createServerClock(deviceClock: Clock, storage: JsonStorage): ServerClock {
  let offset = storage.readValue<number>(OFFSET_KEY) ?? 0;

  return {
    getNow: () => deviceClock.getNow() + offset,

    async calibrateWith(request) {
      const sentAt = deviceClock.getNow();
      const body = await request();
      const serverTime = Date.parse(body.serverTime);
      // The server read its clock during the request. Any offset that agrees with that is kept,
      // so that latency does not move the clock.
      const minOffset = serverTime - deviceClock.getNow();
      const correctedOffset = Math.max(minOffset, Math.min(offset, serverTime - sentAt));
      if (correctedOffset !== offset) {
        offset = correctedOffset;
        storage.writeValue(OFFSET_KEY, offset);
      }
      return body;
    },
  };
}

/**
 * Returns the milliseconds to subtract from a time on `appClock` to get the time on `deviceClock`.
 * It is rounded to whole seconds, so that repeated calls agree.
 */
export function measureClockOffset(appClock: Clock, deviceClock: Clock): number {
  return Math.round((appClock.getNow() - deviceClock.getNow()) / SECOND_MS) * SECOND_MS;
}
