import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Touchable } from "@/components/ui/touchable";

export type RankedUser = {
  userId: string;
  displayName: string;
  /** `displayName`, or "You" for the signed-in user. */
  label: string;
  isOwn: boolean;
  rank: number;
  score: string;
  onPress?: () => void;
};

type AvatarProps = { user: Pick<RankedUser, "displayName" | "isOwn">; size?: number };

export function UserAvatar({ user, size }: AvatarProps): ReactNode {
  return <Avatar name={user.displayName} size={size} color={user.isOwn ? "accent" : undefined} />;
}

type FrameProps = { user: RankedUser; children: ReactNode };

/** Groups `children` as one element for screen readers: a button if `user` can be opened. */
export function RankedUserFrame({ user, ...props }: FrameProps): ReactNode {
  const { t } = useTranslation("social");
  const label = t("leaderboard.entry", { rank: user.rank, name: user.label, score: user.score });
  return user.onPress ? (
    <Touchable aria-label={label} onPress={user.onPress} {...props} />
  ) : (
    <View accessible aria-label={label} {...props} />
  );
}
