import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { HeroCard } from "@/components/ui/hero-card";
import { ProgressRing } from "@/components/ui/progress";
import { Text } from "@/components/ui/text";
import { getPaceStatus, type Challenge } from "@/domain/social/challenges";
import { useDayFormatters } from "@/hooks/use-day-formatters";
import { useNumberFormatters } from "@/hooks/use-number-formatters";

import { useChallengeFormatters } from "./use-challenge-formatters";

// A larger number needs a smaller font to fit inside the ring.
const MAX_FULL_SIZE_PROGRESS = 9_999;

export function ChallengeHero({ challenge }: { challenge: Challenge }): ReactNode {
  const { t } = useTranslation("social");
  const { formatAmount } = useChallengeFormatters();
  const { formatDay } = useDayFormatters();
  const { formatNumber } = useNumberFormatters();
  const { status, metric, target, ownPace } = challenge;
  const { progress, rank } = challenge.ownMember;

  function getHeadline(): string {
    if (ownPace) return t(`challenge.pace.${getPaceStatus(ownPace, progress)}`);
    if (status === "upcoming") return t("challenge.upcoming");
    if (progress === 0) return t("challenge.over");
    return rank === 1 ? t("challenge.won") : t("challenge.result", { count: rank, ordinal: true });
  }

  function getMessage(): string {
    const total = formatAmount(metric, target);
    const remainder = formatAmount(metric, target - progress);
    const date = formatDay(challenge.endDate, "shortDayAndMonth");
    if (status === "upcoming") return t("challenge.upcomingMessage", { total, date });
    if (progress >= target) return t("challenge.reachedMessage", { total });
    if (!ownPace) return t("challenge.missedMessage", { remainder });
    if (ownPace.daysLeft === 0) return t("challenge.lastDayMessage", { remainder });
    // `requiredPerDay` is rounded up, so it overstates a pace of less than one a day.
    if (target - progress <= ownPace.daysLeft)
      return t("challenge.remainderMessage", { remainder, date });
    return t("challenge.paceMessage", {
      amount: formatAmount(metric, ownPace.requiredPerDay),
      date,
    });
  }

  return (
    <HeroCard className="flex-row items-center gap-4 p-[18px]">
      <View accessible>
        <ProgressRing fraction={progress / target} size={104}>
          <Text
            variant="title"
            color="white"
            allowFontScaling={false}
            className={clsx(
              progress > MAX_FULL_SIZE_PROGRESS ? "text-[17px]" : "text-[26px]",
              "leading-[30px]",
            )}
          >
            {formatNumber(progress)}
          </Text>
          <Text
            weight="bold"
            color="white"
            allowFontScaling={false}
            className="text-[11px] leading-[14px]"
          >
            {t("challenge.ofTarget", { target })}
          </Text>
        </ProgressRing>
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="section" color="white">
          {getHeadline()}
        </Text>
        <Text weight="semibold" color="white">
          {getMessage()}
        </Text>
      </View>
    </HeroCard>
  );
}
