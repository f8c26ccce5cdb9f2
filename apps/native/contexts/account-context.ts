import { createContext } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { AccountState } from "@/stores/account-state";
import type { Account } from "@/sync/account";

import { useRequiredContext } from "./required-context";

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, "AccountContext");
}

/**
 * Re-renders when the selection changes by shallow comparison. `select` may build an array or an
 * object, but its members must be primitives or values taken from the state.
 */
export function useAccountState<Selection>(select: (state: AccountState) => Selection): Selection {
  return useStore(useAccount().store, useShallow(select));
}
