import { seedRoutine } from "@/dev/seed-habits";
import { completeTask } from "@/stores/completion-writes";
import { createSignedInDevice } from "@/tests/test-device";

import { createSession, type Session } from "./session";

async function signInAndSync(session: Session, accountName: string) {
  await session.signIn(`dev:${accountName}`);
  const account = session.getState().account!;
  await account.syncEngine.syncNow();
  return account.store.getState();
}

test("three offline days sync after the session expires and the user signs in again", async () => {
  const { store, syncEngine, session, backend, clock } = await createSignedInDevice();
  const { routine, tasks } = seedRoutine(store, { historyDayCount: 10 });
  await syncEngine.syncNow();
  for (const date of ["2027-01-22", "2027-01-23", "2027-01-24"]) {
    clock.setNow(`${date}T18:00:00Z`);
    completeTask(store, tasks[0].id, date);
  }
  backend.expireSessions();
  await syncEngine.syncNow();

  await signInAndSync(session, "Maya");

  const newDevice = await createSignedInDevice({ backend, clock });
  expect(newDevice.store.getState().streaks[routine.id]).toEqual({
    current: 13,
    best: 13,
    lastDate: "2027-01-24",
  });
});

test("the queue of an expired session is neither shown to nor sent as another account", async () => {
  const { store, syncEngine, session, backend } = await createSignedInDevice();
  seedRoutine(store, { tasks: ["a", "b", "c"] });
  backend.expireSessions();
  await syncEngine.syncNow();

  const state = await signInAndSync(session, "Noor");

  expect([state.routines, backend.getDatabase("Noor").listRows("routines")]).toEqual([{}, []]);
});

test("an unreachable server keeps the session", async () => {
  const { syncEngine, session, network, userId } = await createSignedInDevice();
  network.isOnline = false;

  await syncEngine.syncNow();

  expect(session.getState().account?.userId).toBe(userId);
});

test("a locked keychain keeps the session", async () => {
  const { coreServices, userId } = await createSignedInDevice();
  jest.spyOn(coreServices.secretStorage, "readSecret").mockRejectedValue(new Error("Locked"));
  const session = createSession(coreServices);

  await session.getState().account!.syncEngine.syncNow();

  expect(session.getState().account?.userId).toBe(userId);
});

test("signing out leaves no local data, even with a sync under way", async () => {
  const { store, syncEngine, session, coreServices, userId } = await createSignedInDevice();
  seedRoutine(store);
  const sync = syncEngine.syncNow();

  await session.signOut(session.getState().account!);
  await sync;

  expect(coreServices.openStorage(`account.${userId}`).getAllKeys()).toEqual([]);
});

test("a sign-out made offline ends the server's session later", async () => {
  const { session, network, backend } = await createSignedInDevice();
  network.isOnline = false;
  await session.signOut(session.getState().account!);
  await session.revokeQueuedTokens();
  network.isOnline = true;

  await session.revokeQueuedTokens();

  expect(backend.countSessions()).toBe(0);
});

test("a late sign-out of an expired account leaves the next sign-in open", async () => {
  const { session, syncEngine, backend, userId } = await createSignedInDevice();
  const expiredAccount = session.getState().account!;
  backend.expireSessions();
  await syncEngine.syncNow();
  await signInAndSync(session, "Maya");

  await session.signOut(expiredAccount, "deletionRequested");

  expect(session.getState().account?.userId).toBe(userId);
});
