import type { Row, RowsByKey, Schemas } from "@/domain/rows";

export type Achievement = Schemas["AchievementProgress"];

/**
 * Marks the synced unlocks in `catalogue`, which may be an older cached copy. Unlocked achievements
 * come first, and then the others, nearest to unlocking first.
 */
export function mergeAchievements(
  catalogue: readonly Achievement[],
  unlocks: RowsByKey<Row<"userAchievements">>,
): Achievement[] {
  return catalogue
    .map((achievement) => {
      const unlock = Object.values(unlocks).find(({ code }) => code === achievement.code);
      return unlock
        ? { ...achievement, progress: achievement.target, unlockedAt: unlock.unlockedAt }
        : achievement;
    })
    .sort((a, b) => getAchievementFraction(b) - getAchievementFraction(a) || a.target - b.target);
}

export function getAchievementFraction({ progress, target }: Achievement): number {
  return progress / target;
}
