import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress";
import { Text } from "@/components/ui/text";

import { UserAvatar, type RankedUser } from "./ranked-user";

type Props = {
  user: Pick<RankedUser, "displayName" | "label" | "isOwn" | "score">;
  fraction: number;
  isFinished?: boolean;
};

export function UserProgressRow({ user, fraction, isFinished }: Props): ReactNode {
  return (
    <View className="min-h-[60px] flex-row items-center gap-3 py-2.5">
      <UserAvatar user={user} />
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-center gap-1">
          <Text variant="row" numberOfLines={1} className="flex-1">
            {user.label}
          </Text>
          {isFinished && <Icon name="checkmark-circle" color="success" size={16} />}
          <Text variant="caption" weight="bold" color={isFinished ? "success" : "muted"}>
            {user.score}
          </Text>
        </View>
        <ProgressBar
          label={user.label}
          fraction={fraction}
          color={isFinished ? "success" : "accent"}
        />
      </View>
    </View>
  );
}
