import { TIMED_PHASES } from "@/domain/focus/focus-timer";
import type { IsoDate } from "@/domain/time/dates";

export type TaskOccurrence = { taskId: string; date: IsoDate };

export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  /** The delivery time in epoch milliseconds. The system compares it with the device's clock. */
  timestamp: number;
  /** The route that a tap opens. */
  url: string;
  /** Makes the notification a task reminder, with Done and Snooze actions. */
  occurrence?: TaskOccurrence;
};

/** The focus timer schedules its own notifications, and the planner reserves slots for them. */
export const FOCUS_NOTIFICATION_ID_PREFIX = "focus.";
export const MAX_FOCUS_NOTIFICATION_COUNT = TIMED_PHASES.length;
