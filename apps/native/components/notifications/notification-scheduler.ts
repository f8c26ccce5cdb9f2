import {
  planNotifications,
  type PlannedNotification,
  type Snooze,
} from "@/domain/notifications/notification-plan";
import {
  FOCUS_NOTIFICATION_ID_PREFIX,
  type LocalNotification,
} from "@/domain/notifications/notifications";
import { combineSubscriptions } from "@/services/emitter";
import type { NotificationPermission } from "@/services/push";
import type { Services } from "@/services/services";
import type { AccountStore } from "@/stores/account-store";
import { measureClockOffset } from "@/stores/server-clock";

import type { NotificationContent } from "./notification-content";

type SchedulerOptions = {
  store: AccountStore;
  services: Pick<Services, "push" | "clock" | "device">;
  snoozes: readonly Snooze[];
  areRemindersEnabled: boolean;
  permission: NotificationPermission;
  buildContent: (planned: PlannedNotification) => NotificationContent;
  /** Called when there is something to schedule and the system can still prompt. */
  onPermissionNeeded: () => void;
};

const PLAN_INPUTS = [
  "profile",
  "routines",
  "tasks",
  "completions",
  "timeCapsules",
  "today",
  "hasSynced",
] as const;

/** Keeps the device's pending notifications equal to the plan, until the result is called. */
export function startNotificationScheduler({
  store,
  services: { push, clock, device },
  snoozes,
  areRemindersEnabled,
  permission,
  buildContent,
  onPermissionNeeded,
}: SchedulerOptions): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastUpdate = Promise.resolve();
  let isStopped = false;

  function listPlannedNotifications(): LocalNotification[] {
    const clockOffset = measureClockOffset(store.clock, clock);
    return planNotifications({
      ...store.getState(),
      snoozes,
      areRemindersEnabled,
      now: store.clock.getNow(),
    }).map((planned) => ({ ...buildContent(planned), timestamp: planned.timestamp - clockOffset }));
  }

  async function updateNotifications(): Promise<void> {
    const pending = await push.listPendingNotifications();
    const planned = store.getState().hasSynced ? listPlannedNotifications() : [];

    // Cancelling first keeps the count within the system's limit throughout.
    for (const id of listObsoleteIds(pending, planned)) {
      if (!isStopped) await push.cancelNotification(id);
    }
    if (permission === "undetermined" && planned.length > 0 && !isStopped) onPermissionNeeded();
    if (permission !== "granted") return;
    for (const notification of listChangedNotifications(pending, planned)) {
      if (!isStopped) await push.sendNotification(notification);
    }
  }

  // The timer lets a write render first. Updates run one at a time, and each repairs a failed one.
  function requestUpdate(): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      lastUpdate = lastUpdate.then(updateNotifications).catch(console.warn);
    });
  }

  const unsubscribe = combineSubscriptions([
    store.subscribe((state, previous) => {
      if (PLAN_INPUTS.some((key) => state[key] !== previous[key])) requestUpdate();
    }),
    device.subscribeToForeground(requestUpdate),
  ]);
  requestUpdate();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribe();
  };
}

function listObsoleteIds(pending: LocalNotification[], planned: LocalNotification[]): string[] {
  return pending
    .map(({ id }) => id)
    .filter((id) => !id.startsWith(FOCUS_NOTIFICATION_ID_PREFIX))
    .filter((id) => planned.every((notification) => notification.id !== id));
}

function listChangedNotifications(
  pending: LocalNotification[],
  planned: LocalNotification[],
): LocalNotification[] {
  const pendingKeys = new Set(pending.map(serializeNotification));
  return planned.filter((notification) => !pendingKeys.has(serializeNotification(notification)));
}

function serializeNotification({ id, title, body, timestamp }: LocalNotification): string {
  return JSON.stringify([id, title, body, timestamp]);
}
