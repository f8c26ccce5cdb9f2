import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MissingItemScreen, StaleDataBanner } from "@/components/social/query-views";
import { UserMenu } from "@/components/social/user-menu";
import { IconButton } from "@/components/ui/icon-button";
import { navigateBack } from "@/components/ui/navigate-back";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { TitledSection } from "@/components/ui/section";
import { useAccountState } from "@/contexts/account-context";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { useFormatters } from "@/contexts/services-context";
import { getLocalDate } from "@/domain/time/dates";
import { useFriends, useReloadSocialData } from "@/hooks/use-social-data";

import { FriendSchedule } from "./friend-schedule";
import { FriendHero, WeeklyComparison } from "./friend-stats";

export function FriendScreen(): ReactNode {
  const { t } = useTranslation("social");
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const { formatDate } = useFormatters();
  const openOverlay = useOpenOverlay();
  const timezone = useAccountState((state) => state.profile.timezone);
  const reloadSocialData = useReloadSocialData();
  const query = useFriends();
  const friend = query.data?.body.friends.find((candidate) => candidate.userId === userId);
  if (!friend) {
    return (
      <MissingItemScreen
        query={query}
        screenTitle={t("profile.title")}
        icon="person"
        title={t("profile.missingTitle")}
        message={t("profile.missingMessage")}
      />
    );
  }

  const date = formatDate(getLocalDate(friend.addedAt, timezone), "shortFullDate");
  return (
    <Screen
      title={friend.displayName}
      overline={t("profile.since", { date })}
      hasBackButton
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label={t("profile.options", { name: friend.displayName })}
          onPress={() => openOverlay(<UserMenu user={friend} isFriend onRemoved={navigateBack} />)}
        />
      }
    >
      <ScrollBody onRefresh={reloadSocialData}>
        <StaleDataBanner query={query} />
        <FriendHero friend={friend} />
        <WeeklyComparison friend={friend} />
        <TitledSection title={t("schedule.title")}>
          <FriendSchedule friend={friend} />
        </TitledSection>
      </ScrollBody>
    </Screen>
  );
}
