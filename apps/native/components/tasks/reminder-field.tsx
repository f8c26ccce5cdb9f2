import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DateTimeRow } from "@/components/ui/date-time-row";
import { SwitchRow } from "@/components/ui/switch-row";
import type { IsoTime } from "@/domain/time/dates";
import { useDeviceValue } from "@/hooks/use-device-value";
import { useNotificationPermission } from "@/hooks/use-notification-permission";
import { REMINDERS_ENABLED } from "@/stores/device-settings";

const DEFAULT_TIME = "08:00";

export function ReminderField({
  value,
  onChange,
}: {
  value: IsoTime | null;
  onChange: (time: IsoTime | null) => void;
}): ReactNode {
  const { t } = useTranslation("editors");
  const { permission, requestPermission } = useNotificationPermission();
  const [areRemindersEnabled] = useDeviceValue(REMINDERS_ENABLED);
  const isBlocked = value !== null && (permission === "denied" || !areRemindersEnabled);

  function handleToggle(isOn: boolean): void {
    onChange(isOn ? DEFAULT_TIME : null);
    if (isOn) void requestPermission();
  }

  return (
    <>
      <SwitchRow
        icon="alarm"
        iconColor="daily"
        title={t("task.reminder")}
        subtitle={isBlocked ? t("task.reminderBlocked") : undefined}
        isOn={value !== null}
        onChange={handleToggle}
      />
      {value !== null && (
        <DateTimeRow
          mode="time"
          icon="time"
          iconColor="daily"
          title={t("task.reminderTime")}
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
}
