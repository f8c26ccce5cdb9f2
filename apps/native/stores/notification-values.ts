import type { Snooze } from "@/domain/notifications/notification-plan";
import type { TaskOccurrence } from "@/domain/notifications/notifications";
import { MINUTE_MS } from "@/domain/time/dates";

import type { DeviceValue, DeviceValueStore } from "./device-values";

export const SNOOZE_MINUTES = 15;

export const SNOOZES: DeviceValue<Snooze[]> = { key: "snoozes", initialValue: [] };

export const HAS_REQUESTED_PERMISSION: DeviceValue<boolean> = {
  key: "hasRequestedNotificationPermission",
  initialValue: false,
};

/** Replaces any snooze of the same task, and drops those that have expired. */
export function snoozeReminder(
  deviceValues: DeviceValueStore,
  occurrence: TaskOccurrence,
  now: number,
): void {
  const otherSnoozes = deviceValues
    .getValue(SNOOZES)
    .filter((snooze) => snooze.timestamp > now && snooze.taskId !== occurrence.taskId);
  const timestamp = now + SNOOZE_MINUTES * MINUTE_MS;
  deviceValues.setValue(SNOOZES, [...otherSnoozes, { ...occurrence, timestamp }]);
}
