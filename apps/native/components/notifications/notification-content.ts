import type { TFunction } from "i18next";

import type { PlannedNotification } from "@/domain/notifications/notification-plan";
import type { LocalNotification } from "@/domain/notifications/notifications";
import type { Formatters } from "@/locales/formatters";

export type NotificationContent = Omit<LocalNotification, "timestamp">;

export function buildNotificationContent(
  planned: PlannedNotification,
  t: TFunction<"notifications">,
  { formatDate }: Formatters,
): NotificationContent {
  if (planned.kind === "capsule") {
    return {
      id: `capsule.${planned.capsuleId}`,
      title: t("capsule.title"),
      body: t("capsule.body", { date: formatDate(planned.writtenOn, "fullDate") }),
      url: "/capsules",
    };
  }
  const { kind, task, routine, date } = planned;
  return {
    id: `${kind}.${task.id}.${date}`,
    title: task.title,
    body: t(kind, { routine: routine.name }),
    url: "/",
    occurrence: { taskId: task.id, date },
  };
}
