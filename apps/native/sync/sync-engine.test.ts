import { createErrorResponse } from "@/dev/backend/memory-backend";
import { seedRoutine } from "@/dev/seed-habits";
import { updateProfile } from "@/stores/profile-writes";
import { createSignedInDevice } from "@/tests/test-device";

afterEach(() => jest.useRealTimers());

test.each([
  [503, "unavailable"],
  [429, "unavailable"],
  [408, "unavailable"],
  [422, "refused"],
])("status %d keeps the queue and reports %s", async (status, expected) => {
  const { store, syncEngine, backend } = await createSignedInDevice();
  backend.stubRoute("POST /sync/push", () => new Response("", { status }));
  updateProfile(store, { theme: "mint" });

  await syncEngine.syncNow();

  expect(syncEngine.status.getState().failure).toBe(expected);
  expect(store.queue.listOperations()).toMatchObject([{ table: "profiles", tries: 1 }]);
});

test("status 413 makes the next pushes smaller", async () => {
  const { store, syncEngine, backend } = await createSignedInDevice();
  const { fetch } = backend.transport;
  backend.transport.fetch = async (request, options) => {
    const isTooLarge =
      request.method === "POST" && (await request.clone().json()).operations.length > 3;
    return isTooLarge ? createErrorResponse(413, "request_too_large") : fetch(request, options);
  };
  seedRoutine(store, { historyDayCount: 10 });

  await syncEngine.syncNow();

  expect(store.getState().pendingOperationCount).toBe(0);
});

test("an edit made during a push is not overwritten by its response", async () => {
  const { store, syncEngine } = await createSignedInDevice();
  updateProfile(store, { theme: "mint" });
  const sync = syncEngine.syncNow();
  updateProfile(store, { theme: "rose" });
  const shownThemes = new Set();
  store.subscribe((state) => shownThemes.add(state.profile.theme));

  await sync;

  expect([...shownThemes]).toEqual(["rose"]);
});

test("a failed sync is retried with growing delays", async () => {
  const { syncEngine, backend } = await createSignedInDevice();
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
  const handlePull = jest.fn(() => createErrorResponse(503, "service_unavailable"));
  backend.stubRoute("GET /sync/pull", handlePull);

  syncEngine.startAutoSync();
  await jest.advanceTimersByTimeAsync(20_000);

  // At 0 s, then by 1, 3, 7 and 15 s.
  expect(handlePull).toHaveBeenCalledTimes(5);
});

test("a request without a response times out", async () => {
  const { syncEngine, backend } = await createSignedInDevice();
  jest.useFakeTimers();
  backend.transport.fetch = (_, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener("abort", reject));

  const sync = syncEngine.syncNow();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(await sync).toBe(false);
});
