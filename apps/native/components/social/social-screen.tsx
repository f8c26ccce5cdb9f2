import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";

import { ChallengesSection } from "@/components/challenges/challenges-section";
import { FriendsSection } from "@/components/friends/friends-section";
import { LeaderboardSection } from "@/components/leaderboards/leaderboard-section";
import { Screen } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useAccountState } from "@/contexts/account-context";
import { useDurationFormatters } from "@/hooks/use-duration-formatters";
import { useChallenges, useFriends, useLeaderboard } from "@/hooks/use-social-data";

const SECTIONS = ["friends", "leaderboards", "challenges"] as const;

// The parameters can come from a link, so an invalid one falls back to its default.
const paramsSchema = z.object({
  section: z.enum(SECTIONS).catch("friends"),
  code: z.string().catch(""),
});

export function SocialScreen(): ReactNode {
  const { t } = useTranslation(["social", "common"]);
  const { section, code } = paramsSchema.parse(useLocalSearchParams());
  const overline = useOverline(section);
  return (
    <Screen title={t("common:navigation.social")} overline={overline}>
      <View className="px-5 pb-3.5">
        <SegmentedControl
          label={t("common:navigation.social")}
          choices={SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
          value={section}
          onChange={(value) => router.setParams({ section: value, code: "" })}
        />
      </View>
      {section === "friends" && <FriendsSection key={code} initialCode={code} />}
      {section === "leaderboards" && <LeaderboardSection />}
      {section === "challenges" && <ChallengesSection key={code} initialCode={code} />}
    </Screen>
  );
}

function useOverline(section: (typeof SECTIONS)[number]): string {
  const { t } = useTranslation("social");
  const { formatDuration } = useDurationFormatters();
  const now = useAccountState((state) => state.minuteTimestamp);
  const friendCount = useFriends().data?.body.friends.length;
  const resetsAt = useLeaderboard("friends").data?.body.resetsAt;
  const challenges = useChallenges().data?.body.challenges;
  const activeCount = challenges?.filter(({ status }) => status === "active").length;

  if (section === "friends" && friendCount) return t("friends.count", { count: friendCount });
  if (section === "challenges" && activeCount) return t("challenges.count", { count: activeCount });
  if (section === "leaderboards" && resetsAt) {
    const remainingMs = Date.parse(resetsAt) - now;
    return remainingMs > 0
      ? t("leaderboard.resetsIn", { duration: formatDuration(remainingMs) })
      : t("leaderboard.pastWeek");
  }
  return t("overline");
}
