import { createStore, type StoreApi } from "zustand/vanilla";

import type { Billing, BillingPlan, BillingStatus, PlanId } from "@/services/billing";

export type BillingMode = "grant" | "cancel" | "failure" | "hang" | "unavailable";

export type FakeBilling = Billing & {
  mode: StoreApi<BillingMode>;
  /** Records a purchase in the store alone, and returns its receipt. */
  startSubscription: (planId: PlanId) => string;
  /** Returns the receipt of a subscription that ended yesterday. */
  lapseSubscription: () => string;
  cancelRenewal: () => void;
};

const PLANS: BillingPlan[] = [
  { id: "yearly", price: 39.99, currencyCode: "USD" },
  { id: "monthly", price: 4.99, currencyCode: "USD" },
];

/** An in-memory store, whose receipts only the dev server accepts. */
export function createFakeBilling(initialMode: BillingMode = "grant"): FakeBilling {
  const mode = createStore<BillingMode>(() => initialMode);
  let status: BillingStatus | null = null;
  let receipt: string | null = null;

  function startSubscription(planId: PlanId): string {
    status = { planId, willRenew: true };
    receipt = `dev:${planId}`;
    return receipt;
  }

  async function waitWhileHanging(): Promise<void> {
    if (mode.getState() === "hang") await new Promise((resolve) => mode.subscribe(resolve));
  }

  async function simulateOutage(): Promise<void> {
    await waitWhileHanging();
    if (mode.getState() === "failure") throw new Error("The fake billing mode is failure.");
  }

  return {
    mode,
    startSubscription,
    lapseSubscription() {
      status = null;
      receipt = "dev:lapsed";
      return receipt;
    },
    cancelRenewal() {
      status &&= { ...status, willRenew: false };
    },
    async getPlans() {
      await waitWhileHanging();
      return mode.getState() === "unavailable" ? [] : PLANS;
    },
    async purchasePlan(planId) {
      await simulateOutage();
      return mode.getState() === "cancel" ? null : startSubscription(planId);
    },
    async restorePurchases() {
      await simulateOutage();
      return receipt;
    },
    getStatus: async () => status,
  };
}
