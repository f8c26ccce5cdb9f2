import type { Billing } from "@/services/billing";

export type FakeBilling = Billing;

export function createFakeBilling(): FakeBilling {
  return {
    getPlans: async () => [
      { id: "yearly", price: 39.99, currencyCode: "USD" },
      { id: "monthly", price: 4.99, currencyCode: "USD" },
    ],
    purchasePlan: async (planId) => `dev:${planId}`,
    restorePurchases: async () => null,
    getStatus: async () => null,
  };
}
