import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { NoticeCard } from "@/components/ui/notice-card";
import { Text } from "@/components/ui/text";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { useFormatters } from "@/contexts/services-context";
import { useShowToast } from "@/contexts/toast-context";
import { listActiveRoutines } from "@/domain/habits/habits";
import { findAbsenceStart } from "@/domain/habits/pauses";
import { addDays, type IsoDate } from "@/domain/time/dates";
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
  const { store } = useAccount();
  const showToast = useShowToast();
  const [dismissedStartDate, setDismissedStartDate] = useDeviceValue(DISMISSED_ABSENCE);
  const startDate = useAccountState(findAbsenceStart);
  if (startDate === null || startDate === dismissedStartDate) return null;

  const pauseAbsence = (): void => {
    const { routines, today } = store.getState();
    pauseRoutines(
      store,
      listActiveRoutines(routines).map(({ id }) => id),
      { startDate, endDate: addDays(today, -1) },
    );
    showToast({ message: t("confirmation") });
  };

  return (
    <NoticeCard
      icon="umbrella"
      title={t("title")}
      onDismiss={() => setDismissedStartDate(startDate)}
    >
      <Text>{t("message", { date: formatDate(startDate, "dayAndMonth") })}</Text>
      <Button size="small" label={t("action")} onPress={pauseAbsence} />
    </NoticeCard>
  );
}
