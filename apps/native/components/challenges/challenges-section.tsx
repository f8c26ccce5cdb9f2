import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { readResponseData } from "@/api/client";
import { useProGate } from "@/components/paywall/use-pro-gate";
import { CodeField } from "@/components/social/code-field";
import { QueryView } from "@/components/social/query-views";
import { HeroCard } from "@/components/ui/hero-card";
import { Icon } from "@/components/ui/icon";
import { ScrollBody } from "@/components/ui/scroll-body";
import { TitledSection } from "@/components/ui/section";
import { EmptyView } from "@/components/ui/state-views";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useAccount } from "@/contexts/account-context";
import { useOpenOverlay } from "@/contexts/overlay-context";
import type { Challenge } from "@/domain/social/challenges";
import { useChallenges } from "@/hooks/use-social-data";

import { ChallengeCard } from "./challenge-card";
import { ChallengeEditor } from "./challenge-editor";
import { JoinSheet } from "./join-sheet";

export function ChallengesSection({ initialCode }: { initialCode: string }): ReactNode {
  const { api } = useAccount();
  const openOverlay = useOpenOverlay();
  const query = useChallenges();
  const previewMutation = useMutation({
    mutationFn: (inviteCode: string) =>
      readResponseData(api.POST("/challenges/preview", { body: { inviteCode } })),
    onSuccess(preview, inviteCode) {
      Keyboard.dismiss();
      if (preview.isMember) router.push(`/challenges/${preview.id}`);
      else openOverlay(<JoinSheet inviteCode={inviteCode} preview={preview} />);
    },
  });

  const challenges = query.data?.body.challenges ?? [];

  return (
    <ScrollBody onRefresh={query.refetch}>
      <CodeField kind="invite" initialCode={initialCode} mutation={previewMutation} />
      <QueryView query={query}>
        {(body) => <CurrentChallenges challenges={body.challenges} />}
      </QueryView>
      <CreateChallengeCard />
      <ChallengeGroup status="ended" challenges={challenges} />
    </ScrollBody>
  );
}

function CreateChallengeCard(): ReactNode {
  const { t } = useTranslation("social", { keyPrefix: "challenges" });
  const openOverlay = useOpenOverlay();
  const { isPro, requirePro } = useProGate();
  return (
    <Touchable
      aria-label={t("create")}
      onPress={() => requirePro("challenges", () => openOverlay(<ChallengeEditor />))}
    >
      <HeroCard className="flex-row items-center gap-2 py-[18px]">
        <View className="flex-1">
          <Text variant="overline" color="white">
            {t(isPro ? "createOverline" : "lockedOverline")}
          </Text>
          <Text variant="title" color="white" className="text-[22px] leading-[34px]">
            {t("create")}
          </Text>
        </View>
        <View className="size-11 items-center justify-center rounded-full bg-white">
          <Icon name={isPro ? "add" : "lock-closed"} color="onWhite" size={isPro ? 26 : 19} />
        </View>
      </HeroCard>
    </Touchable>
  );
}

function CurrentChallenges({ challenges }: { challenges: Challenge[] }): ReactNode {
  const { t } = useTranslation("social", { keyPrefix: "challenges" });
  if (challenges.length === 0) {
    return (
      <EmptyView
        icon="flag"
        sideIcons={["trophy", "people"]}
        title={t("emptyTitle")}
        message={t("emptyMessage")}
      />
    );
  }

  return (
    <>
      <ChallengeGroup status="active" challenges={challenges} />
      <ChallengeGroup status="upcoming" challenges={challenges} />
    </>
  );
}

type GroupProps = { status: Challenge["status"]; challenges: Challenge[] };

function ChallengeGroup({ status, challenges }: GroupProps): ReactNode {
  const { t } = useTranslation("social", { keyPrefix: "challenges" });
  const group = challenges.filter((challenge) => challenge.status === status);
  if (group.length === 0) return null;
  return (
    <TitledSection title={t(`statuses.${status}`)}>
      {group.map((challenge) => (
        <ChallengeCard key={challenge.id} challenge={challenge} />
      ))}
    </TitledSection>
  );
}
