import type { MemoryBackend } from "@/dev/backend/memory-backend";
import type { RowDatabase } from "@/dev/backend/row-database";
import type { Achievement } from "@/domain/progress/achievements";

const CATALOGUE = [
  ["first_task", "completions", 1, "First task", "Complete a task."],
  ["tasks_50", "completions", 50, "50 tasks", "Complete 50 tasks."],
  ["streak_7", "streak", 7, "7-day streak", "Keep a routine for 7 days."],
  ["level_5", "level", 5, "Level 5", "Reach level 5."],
  ["first_friend", "friends", 1, "First friend", "Add a friend."],
] as const;

type AchievementCode = (typeof CATALOGUE)[number][0];

/** Answers `GET /achievements` with a part of the real catalogue. */
export function stubAchievements(
  backend: MemoryBackend,
  progressByCode: Partial<Record<AchievementCode, number>> = {},
): void {
  const achievements = CATALOGUE.map(([code, metric, target, title, rule]): Achievement => {
    const progress = progressByCode[code] ?? 0;
    return { code, metric, target, title, rule, progress, unlockedAt: null };
  });
  backend.stubRoute("GET /achievements", () => ({ achievements }));
}

export function unlockAchievement(
  database: RowDatabase,
  code: AchievementCode,
  unlockedAt = "2027-01-22T13:00:00Z",
): void {
  database.putRow("userAchievements", {
    id: code,
    code,
    unlockedAt,
    updatedAt: unlockedAt,
    deletedAt: null,
  });
}
