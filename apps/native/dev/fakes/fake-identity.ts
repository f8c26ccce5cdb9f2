import { createStore, type StoreApi } from "zustand/vanilla";

import type { Identity } from "@/services/identity";

/** `resolveToken` is set while the account chooser waits for an answer. */
type ChooserState = { resolveToken: ((idToken: string | null) => void) | null };

export type FakeIdentity = Identity & { chooser: StoreApi<ChooserState> };

export function createFakeIdentity(): FakeIdentity {
  const chooser = createStore<ChooserState>(() => ({ resolveToken: null }));
  return {
    chooser,
    providerName: "a test account",
    requestIdToken: () =>
      new Promise<string | null>((resolveToken) => chooser.setState({ resolveToken })).finally(() =>
        chooser.setState({ resolveToken: null }),
      ),
  };
}
