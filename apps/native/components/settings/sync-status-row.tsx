import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import { joinDetails } from "@/components/ui/join-details";
import { ListRow } from "@/components/ui/list";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { useSyncStatus } from "@/hooks/use-sync-status";

import { useSyncSummary } from "./use-sync-summary";

export function SyncStatusRow(): ReactNode {
  const { t } = useTranslation("settings", { keyPrefix: "sync" });
  const { syncEngine } = useAccount();
  const summary = useSyncSummary();
  const failure = useSyncStatus("failure");
  const isSyncing = useSyncStatus("isSyncing");
  const count = useAccountState((state) => state.pendingOperationCount);
  return (
    <ListRow
      icon={failure ? "cloud-offline" : "cloud-done"}
      iconColor={failure ? "muted" : "daily"}
      title={t("title")}
      subtitle={joinDetails([
        isSyncing ? t("syncing") : summary,
        count > 0 && t("pending", { count }),
      ])}
      trailing={
        <IconButton
          icon="refresh"
          label={t("syncNow")}
          isDisabled={isSyncing}
          onPress={syncEngine.syncNow}
        />
      }
    />
  );
}
