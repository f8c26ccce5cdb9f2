import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/contexts/services-context";
import { SNOOZE_MINUTES } from "@/stores/notification-values";

import { useNotificationResponses } from "./use-notification-responses";
import { useNotificationScheduler } from "./use-notification-scheduler";
import { usePushTokenRegistration } from "./use-push-token-registration";

export function NotificationObserver(): null {
  const { t } = useTranslation("notifications");
  const { push } = useServices();

  useEffect(() => {
    void push.configureNotifications({
      channels: t("channels", { returnObjects: true }),
      actions: t("actions", { returnObjects: true, minutes: SNOOZE_MINUTES }),
    });
  }, [push, t]);

  useNotificationScheduler();
  useNotificationResponses();
  usePushTokenRegistration();
  return null;
}
