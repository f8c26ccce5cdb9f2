import { getTaskState } from "@/domain/habits/completions";
import { getWeekProgress, isPlannedOn } from "@/domain/habits/day-plan";
import { listActiveTasks } from "@/domain/habits/habits";
import type { HabitHistory } from "@/domain/habits/routine-days";
import { getRoutineIdOn, isTaskInRoutineOn } from "@/domain/habits/schedule";
import {
  listUndeleted,
  type Profile,
  type Routine,
  type Row,
  type RowsByKey,
  type Task,
} from "@/domain/rows";
import { addDays, getLocalDate, resolveLocalTime, type IsoDate } from "@/domain/time/dates";

import { MAX_FOCUS_NOTIFICATION_COUNT, type TaskOccurrence } from "./notifications";

export type Snooze = TaskOccurrence & { timestamp: number };

type PlanInput = HabitHistory & {
  profile: Pick<Profile, "timezone">;
  timeCapsules: RowsByKey<Row<"timeCapsules">>;
  snoozes: readonly Snooze[];
  areRemindersEnabled: boolean;
  now: number;
};

type OpenTask = { task: Task; routine: Routine; date: IsoDate };

export type PlannedNotification =
  | ({ kind: "reminder" | "snooze"; timestamp: number } & OpenTask)
  | { kind: "capsule"; timestamp: number; capsuleId: string; writtenOn: IsoDate };

// iOS keeps 64 pending notifications.
const MAX_PLANNED_COUNT = 64 - MAX_FOCUS_NOTIFICATION_COUNT;
// These capsules are planned however distant they are. Later ones are ordered with reminders by timestamp.
const RESERVED_CAPSULE_COUNT = 8;
const MAX_PLANNED_DAY_COUNT = 120;
const CAPSULE_TIME = "09:00";

/** Returns every local notification that should be pending, apart from the focus timer's. */
export function planNotifications(input: PlanInput): PlannedNotification[] {
  const capsules = sortByTimestamp(planCapsules(input));
  const reserved = capsules.slice(0, RESERVED_CAPSULE_COUNT);
  const others = sortByTimestamp([
    ...capsules.slice(RESERVED_CAPSULE_COUNT),
    ...(input.areRemindersEnabled ? [...planSnoozes(input), ...planReminders(input)] : []),
  ]);
  return sortByTimestamp([...reserved, ...others].slice(0, MAX_PLANNED_COUNT));
}

function planCapsules({ timeCapsules, profile, now }: PlanInput): PlannedNotification[] {
  return listUndeleted(timeCapsules)
    .filter((capsule) => !capsule.opened)
    .map((capsule) => ({
      kind: "capsule" as const,
      capsuleId: capsule.id,
      writtenOn: getLocalDate(capsule.createdAt, profile.timezone),
      timestamp: resolveLocalTime(capsule.openOn, CAPSULE_TIME, profile.timezone),
    }))
    .filter(({ timestamp }) => timestamp > now);
}

function planSnoozes(input: PlanInput): PlannedNotification[] {
  return input.snoozes.flatMap(({ taskId, date, timestamp }) => {
    const task = input.tasks[taskId];
    const openTask = task?.reminderTime && findOpenTask(input, task, date);
    return openTask && timestamp > input.now ? [{ kind: "snooze", timestamp, ...openTask }] : [];
  });
}

function planReminders(input: PlanInput): PlannedNotification[] {
  const tasks = listActiveTasks(input);
  const reminders: PlannedNotification[] = [];
  for (let dayIndex = 0; dayIndex < MAX_PLANNED_DAY_COUNT; dayIndex += 1) {
    const date = addDays(input.today, dayIndex);
    reminders.push(...tasks.flatMap((task) => planReminder(input, task, date) ?? []));
    if (reminders.length >= MAX_PLANNED_COUNT) break;
  }
  return reminders;
}

function planReminder(input: PlanInput, task: Task, date: IsoDate): PlannedNotification | null {
  if (task.reminderTime === null) return null;
  const openTask = findOpenTask(input, task, date);
  if (!openTask) return null;
  const timestamp = resolveLocalTime(date, task.reminderTime, input.profile.timezone);
  return timestamp > input.now ? { kind: "reminder", timestamp, ...openTask } : null;
}

/** Returns null if on `date` the task is not due, or is done, skipped, paused or deleted. */
function findOpenTask(history: HabitHistory, task: Task, date: IsoDate): OpenTask | null {
  const routine = history.routines[getRoutineIdOn(task, date)];
  if (!routine || routine.deletedAt !== null || task.deletedAt !== null) return null;
  const isOpen =
    isPlannedOn(routine, date) &&
    isTaskInRoutineOn(task, routine.id, date) &&
    getTaskState(history.completions, task.id, date) === "open" &&
    !hasMetWeeklyTarget(history, routine, date);
  return isOpen ? { task, routine, date } : null;
}

function hasMetWeeklyTarget(history: HabitHistory, routine: Routine, date: IsoDate): boolean {
  const week = getWeekProgress(history, routine, date);
  return week !== null && week.doneCount >= week.targetCount;
}

function sortByTimestamp(notifications: PlannedNotification[]): PlannedNotification[] {
  return notifications.sort((a, b) => a.timestamp - b.timestamp);
}
