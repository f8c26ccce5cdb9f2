import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { NoticeCard } from "@/components/ui/notice-card";
import { Text } from "@/components/ui/text";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { getLocalDate, getLocalTime } from "@/domain/time/dates";
import { describeTimezone } from "@/domain/time/timezones";
import { useDeviceTimezone } from "@/hooks/use-device-timezone";
import { useDeviceValue } from "@/hooks/use-device-value";
import type { DeviceValue } from "@/stores/device-values";
import { changeTimezone } from "@/stores/profile-writes";

const DISMISSED_TIMEZONE: DeviceValue<string | null> = {
  key: "dismissedTimezone",
  initialValue: null,
};

export function useTimezoneNotice(): ReactNode {
  const { t } = useTranslation("today", { keyPrefix: "notices.timezone" });
  const { store } = useAccount();
  const [dismissedTimezone, setDismissedTimezone] = useDeviceValue(DISMISSED_TIMEZONE);
  const timezone = useDeviceTimezone();
  const profileTimezone = useAccountState((state) => state.profile.timezone);
  // Compares the time and not the name, because one zone can have several names.
  const showsSameTime = useAccountState(
    ({ minuteTimestamp, today, localTime }) =>
      timezone === profileTimezone ||
      (getLocalTime(minuteTimestamp, timezone) === localTime &&
        getLocalDate(minuteTimestamp, timezone) === today),
  );
  if (showsSameTime || timezone === dismissedTimezone) return null;

  const cities = {
    deviceCity: describeTimezone(timezone).city,
    profileCity: describeTimezone(profileTimezone).city,
  };
  return (
    <NoticeCard icon="airplane" title={t("title")} onDismiss={() => setDismissedTimezone(timezone)}>
      <Text>{t("message", cities)}</Text>
      <Button
        size="small"
        label={t("action", cities)}
        onPress={() => changeTimezone(store, timezone)}
      />
    </NoticeCard>
  );
}
