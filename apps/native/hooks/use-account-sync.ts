import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/contexts/services-context";
import { useShowToast } from "@/contexts/toast-context";
import type { Account } from "@/sync/account";
import { startAccountSync } from "@/sync/account-sync";

/** Keeps the signed-in account in sync, and tells the user about each rejected write. */
export function useAccountSync(account: Account | null): void {
  const { t } = useTranslation();
  const { device } = useServices();
  const showToast = useShowToast();

  useEffect(() => (account ? startAccountSync(account, device) : undefined), [account, device]);

  useEffect(
    () =>
      account?.syncEngine.subscribeToRejections((codes) => {
        const summary = t("sync.rejected", { count: codes.length });
        showToast({
          message: codes.includes("invalid_date")
            ? `${summary} ${t("sync.rejectedDate")}`
            : summary,
        });
      }),
    [account, showToast, t],
  );
}
