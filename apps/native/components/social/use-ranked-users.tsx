import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useAccount } from "@/contexts/account-context";
import { useOpenOverlay } from "@/contexts/overlay-context";
import type { Schemas } from "@/domain/rows";
import { useFriends } from "@/hooks/use-social-data";

import type { RankedUser } from "./ranked-user";
import { UserMenu } from "./user-menu";

/** Prepares leaderboard entries or challenge members for display. */
export function useRankedUsers<Entry extends Schemas["NamedUser"] & { rank: number }>(
  entries: Entry[],
  formatScore: (entry: Entry) => string,
): (Entry & RankedUser)[] {
  const { t } = useTranslation("social");
  const account = useAccount();
  const openOverlay = useOpenOverlay();
  const friends = useFriends().data?.body.friends ?? [];

  function openUser(user: Entry): void {
    const isFriend = friends.some(({ userId }) => userId === user.userId);
    if (isFriend) router.push(`/friends/${user.userId}`);
    else openOverlay(<UserMenu user={user} />);
  }

  return entries.map((entry) => {
    const isOwn = entry.userId === account.userId;
    return {
      ...entry,
      isOwn,
      label: isOwn ? t("you") : entry.displayName,
      score: formatScore(entry),
      onPress: isOwn ? undefined : () => openUser(entry),
    };
  });
}
