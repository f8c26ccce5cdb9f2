import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Podium, PODIUM_SIZE } from "@/components/social/podium";
import { QueryView } from "@/components/social/query-views";
import { RankedUserFrame } from "@/components/social/ranked-user";
import { useRankedUsers } from "@/components/social/use-ranked-users";
import { Banner } from "@/components/ui/banner";
import { ChipGroup } from "@/components/ui/chip-group";
import { ListCard } from "@/components/ui/list";
import { ScrollBody } from "@/components/ui/scroll-body";
import { EmptyView } from "@/components/ui/state-views";
import { Text } from "@/components/ui/text";
import { useAccountState } from "@/contexts/account-context";
import { useFormatters } from "@/contexts/services-context";
import type { Leaderboard, LeaderboardScope } from "@/domain/social/leaderboard";
import { getLocalDate, getLocalTime } from "@/domain/time/dates";
import { useLeaderboard } from "@/hooks/use-social-data";

import { OwnRankCard } from "./own-rank-card";
import { RankRow } from "./rank-row";

export function LeaderboardSection(): ReactNode {
  const { t } = useTranslation("social", { keyPrefix: "leaderboard" });
  const [scope, setScope] = useState<LeaderboardScope>("global");
  const isListedGlobally = useAccountState((state) => state.profile.showOnGlobalLeaderboard);
  const query = useLeaderboard(scope);
  return (
    <ScrollBody
      onRefresh={query.refetch}
      footer={query.data && <OwnRankCard leaderboard={query.data.body} />}
    >
      <ChipGroup<LeaderboardScope>
        label={t("scope")}
        value={scope}
        onChange={setScope}
        choices={[
          { value: "global", label: t("global"), icon: "earth" },
          { value: "friends", label: t("friends"), icon: "people" },
        ]}
      />
      {scope === "global" && !isListedGlobally && (
        <Banner icon="eye-off-outline" text={t("hidden")} />
      )}
      <QueryView query={query} hasHero>
        {(leaderboard) => <Ranking leaderboard={leaderboard} />}
      </QueryView>
    </ScrollBody>
  );
}

function Ranking({ leaderboard: { entries, resetsAt } }: { leaderboard: Leaderboard }): ReactNode {
  const { t } = useTranslation(["social", "common"]);
  const { formatDate, formatTime } = useFormatters();
  const timezone = useAccountState((state) => state.profile.timezone);
  const users = useRankedUsers(entries, (entry) => t("common:xp", { xp: entry.weeklyXp }));
  const podiumUsers = users.slice(0, PODIUM_SIZE).filter((user) => user.weeklyXp > 0);
  // The user's own row is pinned below the list.
  const listedUsers = users.slice(podiumUsers.length).filter((user) => !user.isOwn);

  return (
    <>
      {podiumUsers.length > 0 ? (
        <Podium users={podiumUsers} />
      ) : (
        <EmptyView
          icon="podium"
          sideIcons={["trophy", "flash"]}
          title={t("leaderboard.emptyTitle")}
          message={t("leaderboard.emptyMessage")}
        />
      )}
      <Text variant="caption" color="muted" className="text-center">
        {t("leaderboard.resetsAt", {
          weekday: formatDate(getLocalDate(resetsAt, timezone), "weekday"),
          time: formatTime(getLocalTime(resetsAt, timezone)),
        })}
      </Text>
      {listedUsers.length > 0 && (
        <ListCard>
          {listedUsers.map((user) => (
            <RankedUserFrame key={user.userId} user={user}>
              <RankRow user={user} caption={t("common:level", { level: user.level })} />
            </RankedUserFrame>
          ))}
        </ListCard>
      )}
    </>
  );
}
