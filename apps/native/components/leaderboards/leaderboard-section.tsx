import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type LayoutRectangle } from "react-native";

import { Podium } from "@/components/social/podium";
import { QueryView } from "@/components/social/query-views";
import { RankedUserFrame } from "@/components/social/ranked-user";
import { useRankedUsers } from "@/components/social/use-ranked-users";
import { Banner } from "@/components/ui/banner";
import { ChipGroup } from "@/components/ui/chip-group";
import { ListCard } from "@/components/ui/list";
import { EmptyView } from "@/components/ui/state-views";
import { Text } from "@/components/ui/text";
import { useAccountState } from "@/contexts/account-context";
import { useFormatters } from "@/contexts/services-context";
import {
  getOwnStanding,
  isOwnEntryOnPodium,
  listPodiumEntries,
  type Leaderboard,
  type LeaderboardScope,
} from "@/domain/social/leaderboard";
import { getLocalDate, getLocalTime } from "@/domain/time/dates";
import { useLeaderboard } from "@/hooks/use-social-data";

import { OwnRankCard } from "./own-rank-card";
import { PinnedRowScrollView } from "./pinned-row-scroll-view";
import { RankRow, type LeaderboardUser } from "./rank-row";

export function LeaderboardSection(): ReactNode {
  const { t } = useTranslation("social", { keyPrefix: "leaderboard" });
  const [scope, setScope] = useState<LeaderboardScope>("global");
  const isListedGlobally = useAccountState((state) => state.profile.showOnGlobalLeaderboard);
  const query = useLeaderboard(scope);
  const [ownCardBottom, setOwnCardBottom] = useState(0);
  const leaderboard = query.data?.body;
  return (
    <PinnedRowScrollView
      onRefresh={query.refetch}
      pinnedRow={
        leaderboard && !isOwnEntryOnPodium(leaderboard) && <OwnRankCard leaderboard={leaderboard} />
      }
      rowBottom={ownCardBottom}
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
        {(body) => (
          <Ranking
            key={scope}
            leaderboard={body}
            onOwnCardLayout={({ y, height }) => setOwnCardBottom(y + height)}
          />
        )}
      </QueryView>
    </PinnedRowScrollView>
  );
}

type RankingProps = {
  leaderboard: Leaderboard;
  onOwnCardLayout: (layout: LayoutRectangle) => void;
};

function Ranking({ leaderboard, onOwnCardLayout }: RankingProps): ReactNode {
  const { entries, ownEntry, resetsAt } = leaderboard;
  const { t } = useTranslation(["social", "common"]);
  const { formatDate, formatTime } = useFormatters();
  const timezone = useAccountState((state) => state.profile.timezone);
  const users = useRankedUsers(entries, (entry) => t("common:xp", { xp: entry.weeklyXp }));
  const podiumUsers = listPodiumEntries(users);
  const otherUsers = users.slice(podiumUsers.length).filter((user) => !user.isOwn);
  const standing = getOwnStanding(leaderboard);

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
      <RankList users={otherUsers.filter((user) => user.weeklyXp > ownEntry.weeklyXp)} />
      {isOwnEntryOnPodium(leaderboard) ? (
        <Text weight="bold" color="accent" numberOfLines={2} className="text-center">
          {t(`leaderboard.standing.${standing.kind}`, standing)}
        </Text>
      ) : (
        <View onLayout={(event) => onOwnCardLayout(event.nativeEvent.layout)}>
          <OwnRankCard leaderboard={leaderboard} />
        </View>
      )}
      <RankList users={otherUsers.filter((user) => user.weeklyXp <= ownEntry.weeklyXp)} />
      <Text variant="caption" color="muted" className="text-center">
        {t("leaderboard.resetsAt", {
          weekday: formatDate(getLocalDate(resetsAt, timezone), "weekday"),
          time: formatTime(getLocalTime(resetsAt, timezone)),
        })}
      </Text>
    </>
  );
}

function RankList({ users }: { users: LeaderboardUser[] }): ReactNode {
  const { t } = useTranslation();
  if (users.length === 0) return null;
  return (
    <ListCard>
      {users.map((user) => (
        <RankedUserFrame key={user.userId} user={user}>
          <RankRow user={user} caption={t("level", { level: user.level })} />
        </RankedUserFrame>
      ))}
    </ListCard>
  );
}
