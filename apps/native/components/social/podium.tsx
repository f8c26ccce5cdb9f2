import type { ReactNode } from "react";
import { View } from "react-native";

import { HeroGradient } from "@/components/ui/hero-card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

import { RankedUserFrame, UserAvatar, type RankedUser } from "./ranked-user";

const COLUMN_INDEXES = [1, 0, 2];
const STEP_HEIGHTS = [88, 62, 48];

/** Shows the first three of `users`. Tied users get steps of equal height. */
export function Podium({ users }: { users: RankedUser[] }): ReactNode {
  return (
    <View className="flex-row items-end gap-2 pb-1.5">
      {COLUMN_INDEXES.map((index) => {
        const user = users[index];
        return (
          <View key={index} className="flex-1">
            {user ? (
              <PodiumColumn user={user} />
            ) : (
              <View
                className="rounded-button border-2 border-dashed border-border"
                style={{ height: STEP_HEIGHTS[index] }}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

function PodiumColumn({ user }: { user: RankedUser }): ReactNode {
  const isFirst = user.rank === 1;
  return (
    <RankedUserFrame user={user}>
      <View className="items-center pb-1.5">
        <UserAvatar user={user} size={isFirst ? 64 : 52} />
      </View>
      <Text weight="bold" numberOfLines={1} className="text-center">
        {user.label}
      </Text>
      <Text variant="caption" color="muted" className="pb-2 text-center">
        {user.score}
      </Text>
      <View
        className="items-center justify-center overflow-hidden rounded-button bg-border"
        style={{ height: STEP_HEIGHTS[user.rank - 1] }}
      >
        {isFirst && <HeroGradient />}
        {isFirst && <Icon name="trophy" color="white" size={18} />}
        <Text variant="title" color={isFirst ? "white" : "foreground"}>
          {user.rank}
        </Text>
      </View>
    </RankedUserFrame>
  );
}
