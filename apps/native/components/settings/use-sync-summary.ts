import { useTranslation } from "react-i18next";

import { useAccountState } from "@/contexts/account-context";
import { MINUTE_MS } from "@/domain/time/dates";
import { useDurationFormatters } from "@/hooks/use-duration-formatters";
import { useSyncStatus } from "@/hooks/use-sync-status";

export function useSyncSummary(): string {
  const { t } = useTranslation("settings", { keyPrefix: "sync" });
  const { formatDuration } = useDurationFormatters();
  const failure = useSyncStatus("failure");
  const lastSyncedAt = useSyncStatus("lastSyncedAt");
  const now = useAccountState((state) => state.minuteTimestamp);

  if (failure) return t(failure);
  if (lastSyncedAt === null) return t("syncing");
  if (now - lastSyncedAt < MINUTE_MS) return t("justNow");
  return t("age", { duration: formatDuration(now - lastSyncedAt) });
}
