// The server implements the same rules; `test-vectors/` tests both.

import type { Completion } from "@/domain/rows";
import { countDaysBetween, type IsoDate } from "@/domain/time/dates";

const BASE_XP = 10;
export const XP_PER_SUBTASK = 2;
const MAX_TASK_XP = 20;

export function calculateTaskXp(subtaskCount: number): number {
  return Math.min(MAX_TASK_XP, BASE_XP + XP_PER_SUBTASK * subtaskCount);
}

export function calculateCompletionXp(completion: {
  subtaskCount: number;
  dueDate: IsoDate;
  completedDate: IsoDate;
  source: Completion["source"];
}): number {
  const isLate = countDaysBetween(completion.dueDate, completion.completedDate) > 1;
  return isLate || completion.source === "import" ? 0 : calculateTaskXp(completion.subtaskCount);
}

function calculateLevelThreshold(level: number): number {
  return (100 * level * (level + 1)) / 2;
}

/** `earnedXp` of `requiredXp` is the progress from `level` to the next. */
type LevelProgress = { level: number; earnedXp: number; requiredXp: number };

export function calculateLevelProgress(totalXp: number): LevelProgress {
  let level = 0;
  while (calculateLevelThreshold(level + 1) <= totalXp) level += 1;
  const threshold = calculateLevelThreshold(level);
  return {
    level,
    earnedXp: totalXp - threshold,
    requiredXp: calculateLevelThreshold(level + 1) - threshold,
  };
}
