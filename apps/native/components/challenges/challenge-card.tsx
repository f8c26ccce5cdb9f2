import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { joinDetails } from "@/components/ui/join-details";
import { ListRow } from "@/components/ui/list";
import { ProgressBar } from "@/components/ui/progress";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { getPaceStatus, type Challenge } from "@/domain/social/challenges";

import { useChallengeFormatters } from "./use-challenge-formatters";

const ICON_PROPS_BY_STATUS = {
  active: { icon: "flag", iconColor: "success" },
  upcoming: { icon: "hourglass", iconColor: "daily" },
  ended: { icon: "trophy", iconColor: "morning" },
} as const;

export function ChallengeCard({ challenge }: { challenge: Challenge }): ReactNode {
  const { t } = useTranslation("social", { keyPrefix: "challenge" });
  const { formatAmount, formatTiming } = useChallengeFormatters();
  const { status, metric, target, ownMember, ownPace } = challenge;
  const rank = t("rank", { count: ownMember.rank, ordinal: true });
  const progress = t("progress", {
    progress: ownMember.progress,
    amount: formatAmount(metric, target),
  });
  const isRanked = ownMember.progress > 0;

  return (
    <Touchable onPress={() => router.push(`/challenges/${challenge.id}`)}>
      <Card className="py-1.5">
        <ListRow
          title={challenge.title}
          subtitle={joinDetails([
            formatTiming(challenge),
            t("members", { count: challenge.memberCount }),
          ])}
          {...ICON_PROPS_BY_STATUS[status]}
          trailing={
            isRanked ? (
              <Badge text={rank} />
            ) : (
              <Icon name="chevron-forward" color="muted" size={18} />
            )
          }
        />
        {ownPace && (
          <View className="gap-2 pt-0.5 pb-2.5">
            <ProgressBar
              label={progress}
              fraction={ownMember.progress / target}
              color={ownPace.status === "finished" ? "success" : "accent"}
            />
            <View className="flex-row flex-wrap justify-between gap-x-2">
              <Text variant="caption" weight="semibold" color="muted">
                {progress}
              </Text>
              <Text
                variant="caption"
                weight="bold"
                color={ownPace.status === "behind" ? "streak" : "success"}
              >
                {t(`pace.${getPaceStatus(ownPace, ownMember.progress)}`)}
              </Text>
            </View>
          </View>
        )}
      </Card>
    </Touchable>
  );
}
