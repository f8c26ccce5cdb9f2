import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { useAccountState } from "@/contexts/account-context";
import { useSyncStatus } from "@/hooks/use-sync-status";

// A shorter queue is sent too quickly for a banner to be read.
const MIN_VISIBLE_UPLOAD_COUNT = 100;

export function SyncBanner({ className }: { className?: string }): ReactNode {
  const { t } = useTranslation("common", { keyPrefix: "sync" });
  const failure = useSyncStatus("failure");
  const count = useAccountState((state) => state.pendingOperationCount);
  if (failure)
    return (
      <Banner
        className={className}
        icon="cloud-offline-outline"
        text={`${t(failure)} ${t("pending", { count })}`}
      />
    );
  return (
    count >= MIN_VISIBLE_UPLOAD_COUNT && (
      <Banner className={className} icon="cloud-upload-outline" text={t("uploading", { count })} />
    )
  );
}
