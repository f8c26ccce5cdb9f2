import { useQuery } from "@tanstack/react-query";

import { readResponseData } from "@/api/client";
import { useAccount, useAccountState } from "@/contexts/account-context";
import type { Schemas } from "@/domain/rows";

export const ALLOWANCE_QUERY_KEY = ["coachAllowance"];

/** Returns today's message allowance, once it has loaded for the current plan. */
export function useAllowance(): Schemas["CoachAllowance"] | undefined {
  const { api } = useAccount();
  const isPro = useAccountState((state) => state.isPro);
  const { data } = useQuery({
    queryKey: [...ALLOWANCE_QUERY_KEY, { isPro }],
    queryFn: () => readResponseData(api.GET("/coach/allowance")),
  });
  const hasReset = useAccountState(
    (state) => data !== undefined && Date.parse(data.resetsAt) <= state.minuteTimestamp,
  );
  return data && hasReset ? { ...data, remainingMessageCount: data.limit } : data;
}
