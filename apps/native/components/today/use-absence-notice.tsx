import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Button } from "@/components/ui/button";
import { NoticeCard } from "@/components/ui/notice-card";
import { Text } from "@/components/ui/text";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { useFormatters } from "@/contexts/services-context";
import { useShowToast } from "@/contexts/toast-context";
import { listActiveRoutines } from "@/domain/habits/habits";
import { findAbsence } from "@/domain/habits/pauses";
import type { IsoDate } from "@/domain/time/dates";
import { useDeviceValue } from "@/hooks/use-device-value";
import type { DeviceValue } from "@/stores/device-values";
import { pauseRoutines } from "@/stores/routine-writes";

const DISMISSED_ABSENCE: DeviceValue<IsoDate | null> = {
  key: "dismissedAbsence",
  initialValue: null,
};

export function useAbsenceNotice(): ReactNode {
  const { t } = useTranslation("today", { keyPrefix: "notices.absence" });
  const { formatDate } = useFormatters();
  const { store, syncEngine } = useAccount();
  const showToast = useShowToast();
  const [dismissedStartDate, setDismissedStartDate] = useDeviceValue(DISMISSED_ABSENCE);
  const absence = useAccountState(findAbsence);
  // A running sync may bring those days' completions, or a pause, from another device.
  const awaitsSync = useStore(
    syncEngine.status,
    ({ isSyncing, failure, lastSyncedAt }) =>
      absence !== null &&
      isSyncing &&
      !failure &&
      (lastSyncedAt ?? 0) < Date.parse(absence.endDate),
  );
  if (absence === null || absence.startDate === dismissedStartDate || awaitsSync) return null;

  const pauseAbsence = (): void => {
    const { routines } = store.getState();
    pauseRoutines(
      store,
      listActiveRoutines(routines).map(({ id }) => id),
      absence,
    );
    showToast({ message: t("confirmation") });
  };

  return (
    <NoticeCard
      icon="umbrella"
      title={t("title")}
      onDismiss={() => setDismissedStartDate(absence.startDate)}
    >
      <Text>
        {t("message", {
          startDate: formatDate(absence.startDate, "dayAndMonth"),
          endDate: formatDate(absence.endDate, "dayAndMonth"),
        })}
      </Text>
      <Button size="small" label={t("action")} onPress={pauseAbsence} />
    </NoticeCard>
  );
}
