import { useMutation } from "@tanstack/react-query";

import { useAccount } from "@/contexts/account-context";
import { useServices } from "@/contexts/services-context";
import { useDeviceValue } from "@/hooks/use-device-value";
import type { PlanId } from "@/services/billing";
import {
  PENDING_RECEIPT,
  purchasePro,
  redeemReceipt,
  restorePro,
  type PurchaseOutcome,
} from "@/sync/purchases";

type PurchaseRequest =
  | { type: "purchase"; planId: PlanId }
  | { type: "restore" }
  | { type: "redeem"; receipt: string };

export type Purchase = {
  runningType: PurchaseRequest["type"] | null;
  outcome: PurchaseOutcome | undefined;
  pendingReceipt: string | null;
  startRequest: (request: PurchaseRequest) => void;
};

export function usePurchase(): Purchase {
  const account = useAccount();
  const { billing } = useServices();
  const [pendingReceipt] = useDeviceValue(PENDING_RECEIPT);
  const mutation = useMutation({
    mutationFn(request: PurchaseRequest): Promise<PurchaseOutcome> {
      switch (request.type) {
        case "purchase":
          return purchasePro(account, billing, request.planId);
        case "restore":
          return restorePro(account, billing);
        case "redeem":
          return redeemReceipt(account, request.receipt);
      }
    },
    onSuccess(outcome) {
      // A failed sync retries with backoff, and its first success sends the receipt again.
      if (outcome === "pending") void account.syncEngine.syncNow();
    },
  });
  return {
    runningType: mutation.isPending ? mutation.variables.type : null,
    outcome: mutation.data,
    pendingReceipt,
    startRequest: mutation.mutate,
  };
}
