import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/contexts/services-context";
import type { BillingPlan } from "@/services/billing";

/** The list is empty when purchases are unavailable. */
export function useBillingPlans(): UseQueryResult<readonly BillingPlan[]> {
  const { billing } = useServices();
  // A cached price could differ from the one that the store charges.
  return useQuery({ queryKey: ["billingPlans"], queryFn: billing.getPlans, gcTime: 0 });
}
