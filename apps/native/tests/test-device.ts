import { randomUUID } from "node:crypto";

import { createMemoryBackend, type MemoryBackend } from "@/dev/backend/memory-backend";
import { createMemoryStorageServices } from "@/dev/fakes/memory-storage";
import type { Profile } from "@/domain/rows";
import type { CoreServices } from "@/services/services";
import { CELEBRATION_RECORD } from "@/stores/celebration-record";
import { createSession } from "@/sync/session";

/** A Friday. */
export const TODAY = "2027-01-22";
export const LAPSED_PROFILE = { proUntil: "2027-01-20T00:00:00Z" };
const ACCOUNT_NAME = "Maya";

/** A clock that changes only through `setNow`. */
export function createTestClock(start = `${TODAY}T13:00:00Z`) {
  let now = Date.parse(start);
  return {
    getNow: () => now,
    setNow(timestamp: string) {
      now = Date.parse(timestamp);
    },
  };
}

type DeviceOptions = {
  now?: string;
  clock?: ReturnType<typeof createTestClock>;
  backend?: MemoryBackend;
};

/** A signed-out phone. Pass another device's `clock` and `backend` to make it a second phone. */
export function createDevice({
  now,
  clock = createTestClock(now),
  backend = createMemoryBackend(clock),
}: DeviceOptions = {}) {
  const network = { isOnline: true };
  const coreServices: CoreServices = {
    ...createMemoryStorageServices(),
    clock,
    generateId: randomUUID,
    transport: {
      baseUrl: backend.transport.baseUrl,
      fetch: (request, options) =>
        network.isOnline
          ? backend.transport.fetch(request, options)
          : Promise.reject(new TypeError("Network request failed")),
    },
  };
  return { clock, backend, network, coreServices };
}

export type TestDevice = ReturnType<typeof createDevice>;

/** A phone on which an onboarded account has signed in and synced. */
export async function createSignedInDevice(
  options: DeviceOptions & { profile?: Partial<Profile>; isPro?: boolean } = {},
) {
  const device = createDevice(options);
  const database = device.backend.getDatabase(ACCOUNT_NAME);
  const [profile] = database.listRows("profiles");
  if (!profile.onboardedAt) {
    const proUntil = options.isPro ? "2099-01-01T00:00:00Z" : null;
    database.putRow("profiles", {
      ...profile,
      onboardedAt: profile.updatedAt,
      proUntil,
      ...options.profile,
    });
  }

  const session = createSession(device.coreServices);
  await session.signIn(`dev:${ACCOUNT_NAME}`);
  const account = session.getState().account!;
  await account.syncEngine.syncNow();
  // A celebration would cover the screen under test.
  account.deviceValues.setValue(CELEBRATION_RECORD, {
    highestLevel: 1_000,
    highestStreak: 100_000,
    startDate: "2100-12-31",
    streakKeys: [],
    achievementCodes: [],
  });
  return { ...device, ...account, session, database };
}

/** A phone on which an onboarded account has signed in, and whose first pull never completes. */
export async function createUnsyncedDevice() {
  const device = createDevice(await createSignedInDevice());
  device.backend.stubRoute("GET /sync/pull", () => new Promise(() => {}));
  await createSession(device.coreServices).signIn(`dev:${ACCOUNT_NAME}`);
  return device;
}
