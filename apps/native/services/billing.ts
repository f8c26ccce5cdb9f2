export type PlanId = "monthly" | "yearly";

export type BillingPlan = { id: PlanId; price: number; currencyCode: string };

export type BillingStatus = { planId: PlanId; willRenew: boolean };

/** The app stores' billing. A receipt goes to the server, which alone grants Pro. */
export type Billing = {
  /** The Paywall preselects the first plan. There are none if purchases are unavailable. */
  getPlans: () => Promise<BillingPlan[]>;
  /** Resolves with a receipt, or with null if the user cancels. */
  purchasePlan: (planId: PlanId) => Promise<string | null>;
  /** Resolves with the receipt of an earlier purchase, or with null. */
  restorePurchases: () => Promise<string | null>;
  getStatus: () => Promise<BillingStatus | null>;
};

/** Sells nothing, because no store's billing is connected. */
export function createUnavailableBilling(): Billing {
  return {
    getPlans: async () => [],
    purchasePlan: (planId) => Promise.reject(new Error(`Plan ${planId} is not for sale.`)),
    restorePurchases: async () => null,
    getStatus: async () => null,
  };
}
