import type { Schemas } from "@/domain/rows";

export type Leaderboard = Schemas["Leaderboard"];
export type LeaderboardScope = "global" | "friends";

const PODIUM_SIZE = 3;

type Standing =
  | { kind: "noXp" | "leading" | "tied" }
  | { kind: "behind"; name: string; xp: number };

/** Compares the user with the nearest listed entry that has more XP. */
export function getOwnStanding({ entries, ownEntry }: Leaderboard): Standing {
  if (ownEntry.weeklyXp === 0) return { kind: "noXp" };
  const entryAhead = entries.filter((entry) => entry.weeklyXp > ownEntry.weeklyXp).at(-1);
  if (entryAhead) {
    const xp = entryAhead.weeklyXp - ownEntry.weeklyXp;
    return { kind: "behind", name: entryAhead.displayName, xp };
  }
  const isTied = entries.some(
    (entry) => entry.userId !== ownEntry.userId && entry.weeklyXp === ownEntry.weeklyXp,
  );
  return { kind: isTied ? "tied" : "leading" };
}

/** Returns the leading `entries`, without those that have no XP. */
export function listPodiumEntries<Entry extends { weeklyXp: number }>(entries: Entry[]): Entry[] {
  return entries.slice(0, PODIUM_SIZE).filter((entry) => entry.weeklyXp > 0);
}

export function isOwnEntryOnPodium({ entries, ownEntry }: Leaderboard): boolean {
  return listPodiumEntries(entries).some((entry) => entry.userId === ownEntry.userId);
}
