import { createStore, type StoreApi } from "zustand/vanilla";

import { createApiClient, readResponseData } from "@/api/client";
import type { Profile } from "@/domain/rows";
import type { CoreServices } from "@/services/services";
import { openJsonStorage } from "@/storage/json-storage";
import { createServerClock } from "@/stores/server-clock";

import { openAccount, type Account } from "./account";
import { createSessionTokens } from "./session-tokens";

export type SignOutReason = "expired" | "deletionRequested";

type SessionState = { account: Account | null; signOutReason: SignOutReason | null };

export type Session = Omit<StoreApi<SessionState>, "setState"> & {
  signIn: (idToken: string) => Promise<{ deletionCancelled: boolean }>;
  /** Erases the local data of `account`, queued writes included, even offline or once expired. */
  signOut: (account: Account, reason?: SignOutReason) => Promise<void>;
  revokeQueuedTokens: () => Promise<void>;
};

const ACTIVE_USER_ID_KEY = "activeUserId";

/**
 * The active user id is kept in ordinary storage and the token is read on first use, so start-up
 * depends on neither the network nor an unlocked keychain.
 */
export function createSession(services: CoreServices): Session {
  const deviceStorage = openJsonStorage(services.openStorage("device"));
  const clock = createServerClock(services.clock, deviceStorage);
  const tokens = createSessionTokens(services);

  function openUserAccount(userId: string, profile?: Profile): Account {
    const account = openAccount(services, {
      userId,
      profile,
      clock,
      readToken: () => tokens.readToken(userId),
      // The local data and the queue stay for this account's next sign-in.
      onUnauthorized() {
        if (stateApi.getState().account === account) closeAccount(account, "expired");
      },
    });
    return account;
  }

  function closeAccount(account: Account, signOutReason: SignOutReason | null): void {
    deviceStorage.removeValue(ACTIVE_USER_ID_KEY);
    account.storage.close();
    setState({ account: null, signOutReason });
  }

  const activeUserId = deviceStorage.readValue<string>(ACTIVE_USER_ID_KEY);
  const { setState, ...stateApi } = createStore<SessionState>(() => ({
    account: activeUserId ? openUserAccount(activeUserId) : null,
    signOutReason: null,
  }));

  return {
    ...stateApi,
    revokeQueuedTokens: tokens.revokeQueuedTokens,

    async signIn(idToken) {
      const api = createApiClient(services.transport);
      const { token, profile, deletionCancelled } = await clock.calibrateWith(() =>
        readResponseData(api.POST("/auth/session", { body: { idToken } })),
      );
      await tokens.saveToken(profile.id, token);
      const account = openUserAccount(profile.id, profile);
      deviceStorage.writeValue(ACTIVE_USER_ID_KEY, profile.id);
      setState({ account, signOutReason: null });
      return { deletionCancelled };
    },

    async signOut(account, reason) {
      // A later sign-in owns the token and the storage.
      const activeAccount = stateApi.getState().account;
      if (activeAccount !== null && activeAccount !== account) return;
      await tokens.queueRevocation(account.userId);
      closeAccount(account, reason ?? null);
      account.eraseLocalData();
      void tokens.revokeQueuedTokens();
    },
  };
}
