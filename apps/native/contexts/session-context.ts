import { createContext } from "react";
import { useStore } from "zustand";

import type { Account } from "@/sync/account";
import type { Session } from "@/sync/session";

import { useRequiredContext } from "./required-context";

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, "SessionContext");
}

export function useOptionalAccount(): Account | null {
  return useStore(useSession(), (state) => state.account);
}
