import type { Schemas } from "@/domain/rows";

import type { AccountStore } from "./account-store";
import { buildUpdate } from "./row-writes";

export type ProfileChanges = Partial<Omit<Schemas["ProfilePayload"], "updatedAt">>;

export function updateProfile(store: AccountStore, changes: ProfileChanges): void {
  store.writeRows([buildUpdate("profiles", store.getState().profile, changes)]);
}
