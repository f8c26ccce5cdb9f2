import { isStillLastNight } from "@/domain/habits/day-plan";
import { listActiveTasks } from "@/domain/habits/habits";
import type { Streak } from "@/domain/progress/streak";
import type { TaskRunCheckpoint } from "@/domain/progress/task-runs";
import type { MonthlyRows, Profile, Row, RowsByKey } from "@/domain/rows";
import {
  getLocalDate,
  getLocalTime,
  MINUTE_MS,
  type IsoDate,
  type IsoTime,
} from "@/domain/time/dates";
import type { RowTables } from "@/storage/row-tables";

type TableState = {
  profile: Profile;
  routines: RowsByKey<Row<"routines">>;
  goals: RowsByKey<Row<"goals">>;
  tasks: RowsByKey<Row<"tasks">>;
  subtasks: RowsByKey<Row<"subtasks">>;
  experiments: RowsByKey<Row<"experiments">>;
  timeCapsules: RowsByKey<Row<"timeCapsules">>;
  userAchievements: RowsByKey<Row<"userAchievements">>;
  completions: MonthlyRows<Row<"completions">>;
  chatMessages: MonthlyRows<Row<"chatMessages">>;
  focusSessions: MonthlyRows<Row<"focusSessions">>;
  experimentLogs: MonthlyRows<Row<"experimentLogs">>;
  reviews: MonthlyRows<Row<"reviews">>;
};

type TimeState = {
  /** The start of the current minute, in epoch milliseconds. */
  minuteTimestamp: number;
  today: IsoDate;
  localTime: IsoTime;
  isLastNightOpen: boolean;
  isPro: boolean;
};

export type AccountState = TableState &
  TimeState & {
    totalXp: number;
    /** By the id of each undeleted routine. */
    streaks: RowsByKey<Streak>;
    taskRunCheckpoint: TaskRunCheckpoint | undefined;
    pendingOperationCount: number;
    /** False until the first pull on this device has reached its last page. */
    hasSynced: boolean;
    /** True during `suspendStreaksDuring`, when `streaks` is out of date. */
    areStreaksSuspended: boolean;
  };

export function readTableState(tables: RowTables): TableState {
  const [profile] = Object.values(tables.readTable("profiles"));
  if (!profile) throw new Error("The profiles table is empty; sign-in stores its row.");
  return {
    profile,
    routines: tables.readTable("routines"),
    goals: tables.readTable("goals"),
    tasks: tables.readTable("tasks"),
    subtasks: tables.readTable("subtasks"),
    experiments: tables.readTable("experiments"),
    timeCapsules: tables.readTable("timeCapsules"),
    userAchievements: tables.readTable("userAchievements"),
    completions: tables.readMonthlyTable("completions"),
    chatMessages: tables.readMonthlyTable("chatMessages"),
    focusSessions: tables.readMonthlyTable("focusSessions"),
    experimentLogs: tables.readMonthlyTable("experimentLogs"),
    reviews: tables.readMonthlyTable("reviews"),
  };
}

export function getTimeState(profile: Profile, now: number): TimeState {
  const localTime = getLocalTime(now, profile.timezone);
  return {
    minuteTimestamp: now - (now % MINUTE_MS),
    today: getLocalDate(now, profile.timezone),
    localTime,
    isLastNightOpen: isStillLastNight(localTime),
    isPro: profile.proUntil !== null && Date.parse(profile.proUntil) > now,
  };
}

/** Returns the highest current streak among the routines that still have tasks. */
export function getHighestStreak(state: AccountState): number {
  const streaks = listActiveTasks(state).map((task) => state.streaks[task.routineId]?.current ?? 0);
  return Math.max(0, ...streaks);
}
