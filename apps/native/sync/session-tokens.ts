import { createApiClient } from "@/api/client";
import { getErrorCode } from "@/api/errors";
import type { CoreServices } from "@/services/services";

type SessionTokens = {
  /** Rejects while the phone is locked. Resolves with "" if no token is stored. */
  readToken: (userId: string) => Promise<string>;
  saveToken: (userId: string, token: string) => Promise<void>;
  /** Moves the token to the retired ones, which `revokeRetiredTokens` ends on the server. */
  retireToken: (userId: string) => Promise<void>;
  /** Keeps the tokens on failure, so that a sign-out made offline still stops notifications. */
  revokeRetiredTokens: () => Promise<void>;
};

const RETIRED_TOKENS_KEY = "retired-session-tokens";

function getTokenKey(userId: string): string {
  return `session-token.${userId}`;
}

export function createSessionTokens({ secretStorage, transport }: CoreServices): SessionTokens {
  async function readRetiredTokens(): Promise<string[]> {
    return JSON.parse((await secretStorage.readSecret(RETIRED_TOKENS_KEY)) ?? "[]");
  }

  function saveRetiredTokens(tokens: string[]): Promise<void> {
    return secretStorage.writeSecret(RETIRED_TOKENS_KEY, JSON.stringify(tokens));
  }

  async function revokeToken(token: string): Promise<void> {
    try {
      await createApiClient(transport, { getToken: async () => token }).DELETE("/auth/session");
    } catch (error) {
      if (getErrorCode(error) !== "unauthorized") throw error;
    }
    await saveRetiredTokens((await readRetiredTokens()).filter((retired) => retired !== token));
  }

  return {
    readToken: async (userId) => (await secretStorage.readSecret(getTokenKey(userId))) ?? "",

    saveToken: (userId, token) => secretStorage.writeSecret(getTokenKey(userId), token),

    async retireToken(userId) {
      const token = await secretStorage.readSecret(getTokenKey(userId));
      if (token === null) return;
      await saveRetiredTokens([...(await readRetiredTokens()), token]);
      await secretStorage.deleteSecret(getTokenKey(userId));
    },

    async revokeRetiredTokens() {
      try {
        for (const token of await readRetiredTokens()) await revokeToken(token);
      } catch {
        // The next start-up or network change tries again.
      }
    },
  };
}
