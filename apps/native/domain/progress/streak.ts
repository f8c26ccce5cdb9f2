// The server implements the same rules; `test-vectors/` tests both.

import { listHistoricalTasks } from "@/domain/habits/habits";
import { listRoutineDays, type HabitHistory, type RoutineDay } from "@/domain/habits/routine-days";
import type { Routine } from "@/domain/rows";
import { addDays, type IsoDate } from "@/domain/time/dates";

import { advanceCheckpoint, serializeSchedule, type Checkpoint } from "./checkpoints";

export type Streak = { current: number; best: number; lastDate: IsoDate | null };

export type StreakCheckpoint = Checkpoint<Streak>;

const EMPTY_STREAK: Streak = { current: 0, best: 0, lastDate: null };

/**
 * Reads only the dates after `stored`, or the whole history if `stored` is not valid. A miss on
 * `openDate` resets nothing, because that date is still offered as last night.
 */
export function calculateStreak(
  history: HabitHistory,
  routine: Routine,
  stored?: StreakCheckpoint,
  openDate?: IsoDate,
): { streak: Streak; checkpoint: StreakCheckpoint } {
  const tasks = listHistoricalTasks(history.tasks, routine.id);
  const checkpoint = advanceCheckpoint(stored, {
    today: history.today,
    tasks,
    initialValue: EMPTY_STREAK,
    getScheduleKey: (lastDate) => serializeSchedule(routine, tasks, lastDate),
    advanceValue: (streak, startDate, endDate) =>
      listRoutineDays(history, routine, startDate, endDate).reduce(advanceStreak, streak),
  });
  const recentDays = listRoutineDays(
    history,
    routine,
    addDays(checkpoint.date, 1),
    history.today,
  ).filter((day) => day.date !== openDate || day.outcome !== "missed");
  return { streak: recentDays.reduce(advanceStreak, checkpoint.value), checkpoint };
}

function advanceStreak(streak: Streak, day: RoutineDay): Streak {
  if (day.outcome === "missed") return { ...streak, current: 0 };
  if (day.outcome !== "complete") return streak;
  const current = streak.current + 1;
  return { current, best: Math.max(streak.best, current), lastDate: day.date };
}
