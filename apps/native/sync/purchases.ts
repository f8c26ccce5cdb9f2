import { readResponseData } from "@/api/client";
import { getErrorCode } from "@/api/errors";
import type { Billing, PlanId } from "@/services/billing";
import type { DeviceValue } from "@/stores/device-values";

import type { Account } from "./account";

type ReceiptOutcome = "activated" | "expired" | "rejected" | "pending";

export type PurchaseOutcome =
  | ReceiptOutcome
  | "cancelled"
  | "purchaseFailed"
  | "nothingToRestore"
  | "restoreFailed";

/** A receipt from the store that the server has neither accepted nor rejected. */
export const PENDING_RECEIPT: DeviceValue<string | null> = {
  key: "pendingReceipt",
  initialValue: null,
};

export function purchasePro(
  account: Account,
  billing: Billing,
  planId: PlanId,
): Promise<PurchaseOutcome> {
  return billing.purchasePlan(planId).then(
    async (receipt) => (receipt === null ? "cancelled" : redeemReceipt(account, receipt)),
    () => "purchaseFailed",
  );
}

export function restorePro(account: Account, billing: Billing): Promise<PurchaseOutcome> {
  return billing.restorePurchases().then(
    async (receipt) => (receipt === null ? "nothingToRestore" : redeemReceipt(account, receipt)),
    () => "restoreFailed",
  );
}

/** Stores `receipt` before sending it, so that neither a failed request nor a crash loses it. */
export async function redeemReceipt(
  { api, store, deviceValues, syncEngine }: Account,
  receipt: string,
): Promise<ReceiptOutcome> {
  deviceValues.setValue(PENDING_RECEIPT, receipt);
  try {
    const profile = await readResponseData(api.POST("/billing/purchases", { body: { receipt } }));
    store.storeServerRows({ profiles: [profile] });
  } catch (error) {
    if (getErrorCode(error) !== "invalid_receipt") return "pending";
    deviceValues.setValue(PENDING_RECEIPT, null);
    return "rejected";
  }
  deviceValues.setValue(PENDING_RECEIPT, null);
  // The store ignores the returned profile while a profile edit is queued.
  await syncEngine.syncNow();
  return store.getState().isPro ? "activated" : "expired";
}

/** Sends a pending receipt now and after each successful sync, until the result is called. */
export function startReceiptRetries(account: Account): () => void {
  function retryReceipt(): void {
    const receipt = account.deviceValues.getValue(PENDING_RECEIPT);
    if (receipt !== null) void redeemReceipt(account, receipt);
  }

  retryReceipt();
  return account.syncEngine.status.subscribe(({ isSyncing, failure }, previous) => {
    if (previous.isSyncing && !isSyncing && failure === null) retryReceipt();
  });
}
