import { useStore } from "zustand";

import { useAccount } from "@/contexts/account-context";
import type { SyncStatus } from "@/sync/sync-engine";

export function useSyncStatus<Field extends keyof SyncStatus>(field: Field): SyncStatus[Field] {
  return useStore(useAccount().syncEngine.status, (status) => status[field]);
}
