import type { CapsuleDraft, TimeCapsule } from "@/domain/capsules";
import { formatTimestamp } from "@/domain/time/dates";

import type { AccountStore } from "./account-store";
import type { DeviceValue } from "./device-values";
import { buildDeletion, buildInsert } from "./row-writes";

export const CAPSULE_DRAFT: DeviceValue<CapsuleDraft | null> = {
  key: "capsuleDraft",
  initialValue: null,
};

/** The local row holds `body` only until the push result, which has none, replaces it. */
export function sealCapsule(store: AccountStore, { body, openOn }: CapsuleDraft): void {
  const id = store.generateId();
  const createdAt = formatTimestamp(store.clock.getNow());
  store.writeRows([
    buildInsert("timeCapsules", { id, body: body.trim(), openOn, createdAt, opened: false }),
  ]);
}

export function deleteCapsule(store: AccountStore, capsule: TimeCapsule): void {
  store.writeRows([buildDeletion("timeCapsules", capsule, store.clock.getNow())]);
}
