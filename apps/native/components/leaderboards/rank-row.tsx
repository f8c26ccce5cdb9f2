import type { ReactNode } from "react";
import { View } from "react-native";

import { UserAvatar, type RankedUser } from "@/components/social/ranked-user";
import { Text } from "@/components/ui/text";
import { useNumberFormatters } from "@/hooks/use-number-formatters";

export type LeaderboardUser = RankedUser & { weeklyXp: number; level: number };

export function RankRow({ user, caption }: { user: LeaderboardUser; caption: string }): ReactNode {
  const { formatNumber } = useNumberFormatters();
  return (
    <View className="min-h-[60px] flex-row items-center gap-2.5 py-2.5">
      <Text weight="bold" color={user.isOwn ? "accent" : "muted"} className="min-w-7 text-center">
        {user.weeklyXp > 0 ? formatNumber(user.rank) : "–"}
      </Text>
      <UserAvatar user={user} />
      <View className="flex-1">
        <Text variant="row" numberOfLines={1}>
          {user.label}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {caption}
        </Text>
      </View>
      <Text weight="bold">{user.score}</Text>
    </View>
  );
}
