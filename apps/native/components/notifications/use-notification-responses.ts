import { router, type Href } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "@/contexts/account-context";
import { useServices } from "@/contexts/services-context";
import { useShowToast } from "@/contexts/toast-context";
import type { NotificationResponse } from "@/services/push";
import { completeTask } from "@/stores/completion-writes";
import { SNOOZE_MINUTES, snoozeReminder } from "@/stores/notification-values";

/** Applies a reminder's Done or Snooze, and opens the screen that a notification names. */
export function useNotificationResponses(): void {
  const { t } = useTranslation("notifications");
  const { push } = useServices();
  const { store, deviceValues } = useAccount();
  const showToast = useShowToast();

  function applyAction({ action, occurrence }: NotificationResponse): void {
    // A delivered reminder can outlive its task.
    const task = occurrence && store.getState().tasks[occurrence.taskId];
    if (!task || task.deletedAt !== null) return;
    if (action === "done") {
      completeTask(store, task.id, occurrence.date);
      showToast({ message: t("completedToast", { title: task.title }) });
    } else if (action === "snooze") {
      snoozeReminder(deviceValues, occurrence, store.clock.getNow());
      showToast({ message: t("snoozedToast", { title: task.title, minutes: SNOOZE_MINUTES }) });
    }
  }

  const handleResponse = useEffectEvent((response: NotificationResponse) => {
    applyAction(response);
    if (router.canDismiss()) router.dismissAll();
    router.navigate(response.url as Href);
  });

  useEffect(() => push.subscribeToResponses((response) => handleResponse(response)), [push]);
}
