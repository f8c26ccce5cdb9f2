import { findCompletion } from "@/domain/habits/completions";
import { listActiveRoutines } from "@/domain/habits/habits";
import {
  getRoutineDay,
  listRoutineDays,
  type HabitHistory,
  type RoutineDay,
} from "@/domain/habits/routine-days";
import type { Routine, Row, RowsByKey } from "@/domain/rows";
import { addDays, type IsoDate } from "@/domain/time/dates";

import type { Achievement } from "./achievements";
import type { Streak } from "./streak";
import { calculateLevelProgress } from "./xp";

type Progress = HabitHistory & {
  totalXp: number;
  streaks: RowsByKey<Streak>;
  userAchievements: RowsByKey<Row<"userAchievements">>;
};

export type StreakMilestone = { kind: "streak"; value: number; routine: Routine; date: IsoDate };
type LevelMilestone = { kind: "level"; value: number };

/** A streak or a level carries the `achievement` that it unlocked, if any. */
export type Milestone =
  | ((StreakMilestone | LevelMilestone) & { achievement?: Achievement })
  | { kind: "achievement"; achievement: Achievement };

/** What one device has already celebrated. */
export type CelebrationRecord = {
  highestLevel: number;
  highestStreak: number;
  /** A streak milestone reached before this date counts as celebrated. */
  startDate: IsoDate;
  streakKeys: string[];
  achievementCodes: string[];
};

const EARLY_STREAK_MILESTONES = [7, 14, 30, 50];
const STREAK_MILESTONE_INTERVAL = 100;
const DAYS_PER_WEEK = 7;

/** Returns the routine's seven days up to `endDate`. */
export function listLastSevenDays(
  history: HabitHistory,
  routine: Routine,
  endDate: IsoDate,
): RoutineDay[] {
  return listRoutineDays(history, routine, addDays(endDate, 1 - DAYS_PER_WEEK), endDate);
}

export function getNextStreakMilestone(dayCount: number): number {
  return (
    EARLY_STREAK_MILESTONES.find((milestone) => milestone > dayCount) ??
    (Math.floor(dayCount / STREAK_MILESTONE_INTERVAL) + 1) * STREAK_MILESTONE_INTERVAL
  );
}

/** Returns a record in which everything reached so far counts as celebrated. */
export function createCelebrationRecord(progress: Progress): CelebrationRecord {
  return {
    highestLevel: calculateLevelProgress(progress.totalXp).level,
    highestStreak: 0,
    startDate: progress.today,
    streakKeys: listStreakMilestones(progress).map(getStreakKey),
    achievementCodes: listUnlockedCodes(progress),
  };
}

/** Returns what `record` lacks, the most notable first. Only codes in `catalogue` are considered. */
export function listNewMilestones(
  progress: Progress,
  catalogue: readonly Achievement[],
  record: CelebrationRecord,
): Milestone[] {
  const streaks = listStreakMilestones(progress)
    .filter((streak) => streak.date >= record.startDate)
    .filter((streak) => !record.streakKeys.includes(getStreakKey(streak)))
    .sort((a, b) => b.value - a.value);
  const { level } = calculateLevelProgress(progress.totalXp);
  const levels = level > record.highestLevel ? [{ kind: "level", value: level } as const] : [];
  const achievements = listNewAchievements(progress, catalogue, record);

  const milestones = [...streaks, ...levels].map((milestone) => ({
    ...milestone,
    achievement: achievements.find(
      ({ metric, target }) => metric === milestone.kind && target === milestone.value,
    ),
  }));
  const otherAchievements = achievements
    .filter((achievement) => milestones.every((other) => other.achievement !== achievement))
    .map((achievement) => ({ kind: "achievement", achievement }) as const);
  return [...milestones, ...otherAchievements];
}

export function recordMilestone(
  record: CelebrationRecord,
  milestone: Milestone,
): CelebrationRecord {
  switch (milestone.kind) {
    case "level":
      return { ...record, highestLevel: milestone.value };
    case "streak":
      return {
        ...record,
        highestStreak: Math.max(record.highestStreak, milestone.value),
        streakKeys: [...record.streakKeys, getStreakKey(milestone)],
      };
    case "achievement":
      return {
        ...record,
        achievementCodes: [...record.achievementCodes, milestone.achievement.code],
      };
  }
}

function getStreakKey({ routine, value, date }: StreakMilestone): string {
  return `${routine.id}/${value}/${date}`;
}

function listUnlockedCodes({ userAchievements }: Progress): string[] {
  return Object.values(userAchievements).map((unlock) => unlock.code);
}

/** Returns the streaks that stand at a milestone, reached recently and not by an import. */
function listStreakMilestones(progress: Progress): StreakMilestone[] {
  const minDate = addDays(progress.today, 1 - DAYS_PER_WEEK);
  return listActiveRoutines(progress.routines).flatMap((routine): StreakMilestone[] => {
    const { current: value = 0, lastDate: date } = progress.streaks[routine.id] ?? {};
    if (!date || date < minDate || getNextStreakMilestone(value - 1) !== value) return [];
    const isImported = getRoutineDay(progress, routine, date).doneTasks.every(
      (task) => findCompletion(progress.completions, task.id, date)?.source === "import",
    );
    return isImported ? [] : [{ kind: "streak", value, routine, date }];
  });
}

/** Omits an achievement for a level or a streak that was celebrated before the unlock synced. */
function listNewAchievements(
  progress: Progress,
  catalogue: readonly Achievement[],
  record: CelebrationRecord,
): Achievement[] {
  const unlockedCodes = listUnlockedCodes(progress);
  return catalogue
    .filter(({ code }) => unlockedCodes.includes(code) && !record.achievementCodes.includes(code))
    .filter(({ metric, target }) => metric !== "level" || target > record.highestLevel)
    .filter(({ metric, target }) => metric !== "streak" || target > record.highestStreak)
    .sort((a, b) => b.target - a.target);
}
