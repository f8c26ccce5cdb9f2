import type { Schemas } from "@/domain/rows";
import type { Challenge } from "@/domain/social/challenges";
import type { Leaderboard } from "@/domain/social/leaderboard";

export function buildFriend(fields: Partial<Schemas["Friend"]> = {}): Schemas["Friend"] {
  return {
    userId: "jun",
    displayName: "Jun",
    level: 6,
    weeklyXp: 371,
    currentStreak: 12,
    sharesSchedule: true,
    addedAt: "2027-01-02T10:00:00Z",
    ...fields,
  };
}

/** `xpByName` is in descending order. Its entry for Maya gets `ownUserId`. */
export function buildLeaderboard(
  ownUserId: string,
  xpByName: Record<string, number> & { Maya: number },
): Leaderboard {
  const buildEntry = (displayName: string, weeklyXp: number): Schemas["LeaderboardEntry"] => ({
    userId: displayName === "Maya" ? ownUserId : displayName.toLowerCase(),
    displayName,
    level: 3,
    weeklyXp,
    rank: 1 + Object.values(xpByName).filter((xp) => xp > weeklyXp).length,
  });
  return {
    entries: Object.entries(xpByName).map(([name, xp]) => buildEntry(name, xp)),
    ownEntry: buildEntry("Maya", xpByName.Maya),
    resetsAt: "2027-01-25T00:00:00Z",
  };
}

/** By default an active challenge of Imani's, in which the user `ownUserId` is second. */
export function buildChallenge(ownUserId: string, fields: Partial<Challenge> = {}): Challenge {
  const owner = { userId: "imani", displayName: "Imani" };
  const ownMember = { userId: ownUserId, displayName: "Maya", progress: 146, rank: 2 };
  return {
    id: "january",
    title: "January 200",
    goalText: "Finish 200 tasks each",
    metric: "completions",
    scope: "all",
    target: 200,
    startDate: "2027-01-01",
    endDate: "2027-01-31",
    status: "active",
    owner,
    memberCount: 2,
    maxMemberCount: 50,
    inviteCode: "R9TW2B",
    endedEarlyAt: null,
    isOwner: false,
    members: [{ ...owner, progress: 204, rank: 1 }, ownMember],
    ownMember,
    ownTaskIds: [],
    ownPace: { status: "on_pace", daysLeft: 9, requiredPerDay: 6 },
    ...fields,
  };
}
