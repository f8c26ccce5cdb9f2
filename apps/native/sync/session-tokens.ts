import { createApiClient } from "@/api/client";
import { getErrorCode } from "@/api/errors";
import type { CoreServices } from "@/services/services";

type SessionTokens = {
  /** Rejects while the phone is locked. Resolves with "" if no token is stored. */
  readToken: (userId: string) => Promise<string>;
  saveToken: (userId: string, token: string) => Promise<void>;
  /** Moves the token to the queue that `revokeQueuedTokens` sends to the server. */
  queueRevocation: (userId: string) => Promise<void>;
  /** Keeps the tokens on failure, so that a sign-out made offline still stops notifications. */
  revokeQueuedTokens: () => Promise<void>;
};

const REVOCATION_QUEUE_KEY = "revocation-queue";

function getTokenKey(userId: string): string {
  return `session-token.${userId}`;
}

export function createSessionTokens({ secretStorage, transport }: CoreServices): SessionTokens {
  async function readQueuedTokens(): Promise<string[]> {
    return JSON.parse((await secretStorage.readSecret(REVOCATION_QUEUE_KEY)) ?? "[]");
  }

  function saveQueuedTokens(tokens: string[]): Promise<void> {
    return secretStorage.writeSecret(REVOCATION_QUEUE_KEY, JSON.stringify(tokens));
  }

  async function revokeToken(token: string): Promise<void> {
    try {
      await createApiClient(transport, { getToken: async () => token }).DELETE("/auth/session");
    } catch (error) {
      if (getErrorCode(error) !== "unauthorized") throw error;
    }
    await saveQueuedTokens((await readQueuedTokens()).filter((queued) => queued !== token));
  }

  return {
    readToken: async (userId) => (await secretStorage.readSecret(getTokenKey(userId))) ?? "",

    saveToken: (userId, token) => secretStorage.writeSecret(getTokenKey(userId), token),

    async queueRevocation(userId) {
      const token = await secretStorage.readSecret(getTokenKey(userId));
      if (token === null) return;
      await saveQueuedTokens([...(await readQueuedTokens()), token]);
      await secretStorage.deleteSecret(getTokenKey(userId));
    },

    async revokeQueuedTokens() {
      try {
        for (const token of await readQueuedTokens()) await revokeToken(token);
      } catch {
        // The next start-up or network change tries again.
      }
    },
  };
}
