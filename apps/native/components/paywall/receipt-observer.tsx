import { useEffect } from "react";

import { useAccount } from "@/contexts/account-context";
import { startReceiptRetries } from "@/sync/purchases";

/** Completes a purchase whose receipt has not reached the server, whichever screen is open. */
export function ReceiptObserver(): null {
  const account = useAccount();
  useEffect(() => startReceiptRetries(account), [account]);
  return null;
}
