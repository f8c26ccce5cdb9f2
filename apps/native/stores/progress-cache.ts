import { findCompletion, getCompletionState, sumXp } from "@/domain/habits/completions";
import { listLastNightRoutines, type TimedHistory } from "@/domain/habits/day-plan";
import { listActiveRoutines } from "@/domain/habits/habits";
import { calculateStreak, type Streak, type StreakCheckpoint } from "@/domain/progress/streak";
import { advanceTaskRunCheckpoint, type TaskRunCheckpoint } from "@/domain/progress/task-runs";
import type { RowsByKey } from "@/domain/rows";
import { addDays } from "@/domain/time/dates";
import { getMonth } from "@/domain/time/months";
import type { JsonStorage } from "@/storage/json-storage";
import type { RowChange, RowTables } from "@/storage/row-tables";

type ProgressCache = {
  /** Writes `changes` to the tables, in an order that keeps the cache correct across a crash. */
  applyChanges: (changes: readonly RowChange[]) => void;
  getTotalXp: () => number;
  /** Also advances the checkpoints of the streaks and of the task runs. */
  calculateStreaks: (history: TimedHistory) => RowsByKey<Streak>;
  getTaskRunCheckpoint: () => TaskRunCheckpoint | undefined;
};

const XP_BY_MONTH_KEY = "xpByMonth";
const CHECKPOINTS_KEY = "streakCheckpoints";
const TASK_RUN_CHECKPOINT_KEY = "taskRunCheckpoint";

/** Keeps each month's XP and the streak and task run checkpoints, so that old months stay unread. */
export function createProgressCache(storage: JsonStorage, tables: RowTables): ProgressCache {
  const xpByMonth = storage.readValue<Record<string, number>>(XP_BY_MONTH_KEY) ?? {};
  let checkpoints = storage.readValue<Record<string, StreakCheckpoint>>(CHECKPOINTS_KEY) ?? {};
  let taskRunCheckpoint = storage.readValue<TaskRunCheckpoint>(TASK_RUN_CHECKPOINT_KEY);

  function invalidatesCheckpoints(change: RowChange & { table: "completions" }): boolean {
    const { taskId, date } = change.row;
    const stored = findCompletion(tables.readMonthlyTable("completions"), taskId, date);
    return (
      getCompletionState(stored) !==
        getCompletionState(change.isRemoved ? undefined : change.row) &&
      [taskRunCheckpoint, ...Object.values(checkpoints)].some(
        (checkpoint) => checkpoint && date <= checkpoint.date,
      )
    );
  }

  return {
    applyChanges(changes) {
      const completionChanges = changes.filter((change) => change.table === "completions");
      if (completionChanges.some(invalidatesCheckpoints)) {
        checkpoints = {};
        taskRunCheckpoint = undefined;
        storage.removeValue(CHECKPOINTS_KEY);
        storage.removeValue(TASK_RUN_CHECKPOINT_KEY);
      }
      tables.applyChanges(changes);
      if (completionChanges.length === 0) return;

      // A crash before this point is repaired when the queue replays or the pull repeats.
      const completions = tables.readMonthlyTable("completions");
      for (const month of new Set(completionChanges.map((change) => getMonth(change.row.date)))) {
        xpByMonth[month] = sumXp(Object.values(completions.readMonth(month)));
      }
      storage.writeValue(XP_BY_MONTH_KEY, xpByMonth);
    },

    getTotalXp: () => Object.values(xpByMonth).reduce((total, xp) => total + xp, 0),

    getTaskRunCheckpoint: () => taskRunCheckpoint,

    calculateStreaks(history) {
      const storedCheckpoints = checkpoints;
      const lastNightRoutines = listLastNightRoutines(history);
      const streaks: Record<string, Streak> = {};
      for (const routine of listActiveRoutines(history.routines)) {
        const openDate = lastNightRoutines.includes(routine)
          ? addDays(history.today, -1)
          : undefined;
        const { streak, checkpoint } = calculateStreak(
          history,
          routine,
          checkpoints[routine.id],
          openDate,
        );
        streaks[routine.id] = streak;
        if (checkpoint !== checkpoints[routine.id]) {
          checkpoints = { ...checkpoints, [routine.id]: checkpoint };
        }
      }
      if (checkpoints !== storedCheckpoints) {
        taskRunCheckpoint = advanceTaskRunCheckpoint(history, taskRunCheckpoint);
        storage.writeValue(TASK_RUN_CHECKPOINT_KEY, taskRunCheckpoint);
        storage.writeValue(CHECKPOINTS_KEY, checkpoints);
      }
      return streaks;
    },
  };
}
