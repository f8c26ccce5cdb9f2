import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { createCodeLink } from "@/components/social/code-sharing";
import { MissingItemScreen, StaleDataBanner } from "@/components/social/query-views";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { joinDetails } from "@/components/ui/join-details";
import { ListCard } from "@/components/ui/list";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { useServices } from "@/contexts/services-context";
import type { Challenge } from "@/domain/social/challenges";
import { useChallenges } from "@/hooks/use-social-data";

import { ChallengeGoalRow } from "./challenge-goal-row";
import { ChallengeHero } from "./challenge-hero";
import { ChallengeMenu } from "./challenge-menu";
import { MemberList } from "./member-list";
import { SelectedTasksCard } from "./selected-tasks";
import { useChallengeFormatters } from "./use-challenge-formatters";

/** Reads its challenge from the list, so that every joined challenge opens offline. */
export function ChallengeScreen(): ReactNode {
  const { t } = useTranslation("social");
  const { id } = useLocalSearchParams<{ id: string }>();
  const { formatTiming } = useChallengeFormatters();
  const openOverlay = useOpenOverlay();
  const query = useChallenges();
  const challenge = query.data?.body.challenges.find((candidate) => candidate.id === id);
  if (!challenge) {
    return (
      <MissingItemScreen
        query={query}
        screenTitle={t("challenge.title")}
        icon="flag"
        title={t("challenge.missingTitle")}
        message={t("challenge.missingMessage")}
      />
    );
  }

  const isOpen = challenge.status !== "ended";
  const canInvite = isOpen && challenge.memberCount < challenge.maxMemberCount;
  return (
    <Screen
      title={challenge.title}
      overline={joinDetails([t("challenge.title"), formatTiming(challenge)])}
      hasBackButton
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label={t("challengeMenu.open")}
          onPress={() => openOverlay(<ChallengeMenu challenge={challenge} />)}
        />
      }
    >
      <ScrollBody
        onRefresh={query.refetch}
        footer={canInvite && <InviteButton challenge={challenge} />}
      >
        <StaleDataBanner query={query} />
        <ChallengeHero challenge={challenge} />
        <ListCard>
          <ChallengeGoalRow challenge={challenge} />
        </ListCard>
        {isOpen && challenge.scope === "selected" && <SelectedTasksCard challenge={challenge} />}
        <MemberList challenge={challenge} />
      </ScrollBody>
    </Screen>
  );
}

function InviteButton({ challenge }: { challenge: Challenge }): ReactNode {
  const { t } = useTranslation("social", { keyPrefix: "challenge" });
  const { sharing } = useServices();
  const { title, inviteCode: code } = challenge;

  function shareInvite(): void {
    const link = createCodeLink("challenges", code);
    void sharing.shareText(t("shareMessage", { title, code, link }));
  }

  return <Button icon="share-outline" label={t("invite", { code })} onPress={shareInvite} />;
}
