import { readResponseData, type ApiClient } from "@/api/client";
import type { Streak } from "@/domain/progress/streak";
import {
  listUndeleted,
  type Changes,
  type MonthlyRows,
  type Profile,
  type Row,
  type RowsByKey,
  type Schemas,
} from "@/domain/rows";
import { formatTimestamp } from "@/domain/time/dates";
import { yieldToEventLoop } from "@/services/event-loop";
import type { AccountStore } from "@/stores/account-store";

export const BACKUP_FORMAT = "emberday";
export const BACKUP_VERSION = 1;

/** Other people's levels and progress are theirs, so they are omitted. */
type SocialData = {
  friends: Pick<Schemas["Friend"], "userId" | "displayName" | "addedAt">[];
  blockedUsers: Schemas["BlockedUserList"]["blockedUsers"];
  challenges: Omit<Schemas["ChallengeDetail"], "members">[];
};

/** The content of the export's JSON file. */
export type Backup = Omit<Changes, "profiles" | "streaks"> & {
  format: typeof BACKUP_FORMAT;
  version: typeof BACKUP_VERSION;
  exportedAt: string;
  profile: Profile;
  /** By routine id. */
  streaks: RowsByKey<Streak>;
  /** Null if the server could not be reached. */
  social: SocialData | null;
};

export async function createBackup(store: AccountStore, api: ApiClient): Promise<Backup> {
  const socialRequest = fetchSocialData(api).catch(() => null);
  const { completions, chatMessages, focusSessions, experimentLogs, reviews } = store.getState();
  const monthlyTables = {
    completions: await listMonthlyRows(completions, (row) => row.date),
    chatMessages: await listMonthlyRows(chatMessages, (row) => row.createdAt),
    focusSessions: await listMonthlyRows(focusSessions, (row) => row.startedAt),
    experimentLogs: await listMonthlyRows(experimentLogs, (row) => row.date),
    reviews: await listMonthlyRows(reviews, (row) => row.startDate),
  };
  // Read last, so that a pull in the meantime leaves no completion without its task.
  const state = store.getState();
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: formatTimestamp(store.clock.getNow()),
    profile: state.profile,
    // These three keep their deleted rows, which past completions and streaks depend on.
    goals: Object.values(state.goals),
    routines: Object.values(state.routines),
    tasks: Object.values(state.tasks),
    subtasks: listUndeleted(state.subtasks),
    streaks: state.streaks,
    userAchievements: listUndeleted(state.userAchievements),
    experiments: listUndeleted(state.experiments),
    // The device holds the body of a sealed capsule until it has been pushed.
    timeCapsules: listUndeleted(state.timeCapsules).map((capsule) =>
      capsule.opened ? capsule : { ...capsule, body: null },
    ),
    social: await socialRequest,
    ...monthlyTables,
  };
}

async function listMonthlyRows<Value extends Row>(
  table: MonthlyRows<Value>,
  getSortKey: (row: Value) => string,
): Promise<Value[]> {
  const months: Value[][] = [];
  for (const month of table.listMonths()) {
    const rows = listUndeleted(table.readMonth(month));
    months.push(rows.sort((a, b) => (getSortKey(a) < getSortKey(b) ? -1 : 1)));
    await yieldToEventLoop();
  }
  return months.flat();
}

async function fetchSocialData(api: ApiClient): Promise<SocialData> {
  const [{ friends }, { blockedUsers }, { challenges }] = await Promise.all([
    readResponseData(api.GET("/friends")),
    readResponseData(api.GET("/blocks")),
    readResponseData(api.GET("/challenges")),
  ]);
  return {
    friends: friends.map(({ userId, displayName, addedAt }) => ({ userId, displayName, addedAt })),
    blockedUsers,
    challenges: challenges.map(({ members: _members, ...challenge }) => challenge),
  };
}
