import { randomUUID } from "node:crypto";

import { readResponseData } from "@/api/client";
import { createMemoryStorageServices } from "@/dev/fakes/memory-storage";
import type { Changes, TableName } from "@/domain/rows";
import { formatTimestamp } from "@/domain/time/dates";
import { updateProfile, type ProfileChanges } from "@/stores/profile-writes";
import type { Account } from "@/sync/account";
import { createSession } from "@/sync/session";

/** A device without a screen: the app's real store and sync engine, running in the test. */
export type TestAccount = Account & {
  name: string;
  syncRows: () => Promise<void>;
  redeemReceipt: (receipt: "dev:monthly" | "dev:yearly" | "dev:lapsed") => Promise<unknown>;
  /** Reads a table from the server, not from this device. */
  fetchRows: <Table extends TableName>(table: Table) => Promise<Changes[Table]>;
};

export type AccountOptions = ProfileChanges & { isPro?: boolean };

async function signInHeadless(serverUrl: string, name: string): Promise<TestAccount> {
  const session = createSession({
    ...createMemoryStorageServices(),
    transport: { baseUrl: serverUrl, fetch },
    clock: { getNow: Date.now },
    generateId: randomUUID,
  });
  await session.signIn(`dev:${name}`);
  const { account } = session.getState();
  if (!account) throw new Error(`Sign-in as ${name} opened no account.`);

  const rejectionCodes: string[] = [];
  account.syncEngine.subscribeToRejections((codes) => rejectionCodes.push(...codes));
  const syncRows = async (): Promise<void> => {
    if (!(await account.syncEngine.syncNow())) throw new Error(`Sync failed for ${name}.`);
    if (rejectionCodes.length > 0)
      throw new Error(`Writes were rejected: ${rejectionCodes.join()}.`);
  };
  await syncRows();
  return {
    ...account,
    name,
    syncRows,
    redeemReceipt: (receipt) => account.api.POST("/billing/purchases", { body: { receipt } }),
    fetchRows: async (table) =>
      (await readResponseData(account.api.GET("/sync/pull"))).changes[table],
  };
}

export async function createOnboardedAccount(
  serverUrl: string,
  { isPro, ...profile }: AccountOptions = {},
): Promise<TestAccount> {
  const account = await signInHeadless(serverUrl, randomUUID());
  const onboardedAt = formatTimestamp(account.store.clock.getNow());
  updateProfile(account.store, { displayName: "Sam", onboardedAt, ...profile });
  if (isPro) await account.redeemReceipt("dev:yearly");
  await account.syncRows();
  return account;
}
