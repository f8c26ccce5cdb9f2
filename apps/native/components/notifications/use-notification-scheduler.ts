import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "@/contexts/account-context";
import { useFormatters, useServices } from "@/contexts/services-context";
import { useSession } from "@/contexts/session-context";
import { useDeviceValue } from "@/hooks/use-device-value";
import { useNotificationPermission } from "@/hooks/use-notification-permission";
import { REMINDERS_ENABLED } from "@/stores/device-settings";
import { HAS_REQUESTED_PERMISSION, SNOOZES } from "@/stores/notification-values";

import { buildNotificationContent } from "./notification-content";
import { startNotificationScheduler } from "./notification-scheduler";

/** Schedules the account's notifications while it is signed in, and cancels them when it is not. */
export function useNotificationScheduler(): void {
  const { t } = useTranslation("notifications");
  const formatters = useFormatters();
  const services = useServices();
  const session = useSession();
  const { store, deviceValues } = useAccount();
  const { permission, requestPermission } = useNotificationPermission();
  const [snoozes] = useDeviceValue(SNOOZES);
  const [areRemindersEnabled] = useDeviceValue(REMINDERS_ENABLED);

  // A reminder from another device, an import or the coach has passed through no editor's prompt.
  const requestPermissionOnce = useEffectEvent(() => {
    if (!deviceValues.getValue(HAS_REQUESTED_PERMISSION)) void requestPermission();
  });

  useEffect(() => {
    if (permission === undefined) return;
    return startNotificationScheduler({
      store,
      services,
      snoozes,
      areRemindersEnabled,
      permission,
      buildContent: (planned) => buildNotificationContent(planned, t, formatters),
      onPermissionNeeded: () => requestPermissionOnce(),
    });
  }, [areRemindersEnabled, formatters, permission, services, snoozes, store, t]);

  useEffect(
    () => () => {
      // Android also unmounts the app when it destroys the activity, and that cancels nothing.
      const hasSessionEnded = session.getState().account?.store !== store;
      if (hasSessionEnded) void services.push.cancelAllNotifications();
    },
    [services, session, store],
  );
}
