import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { HeroCard } from "@/components/ui/hero-card";
import { Icon } from "@/components/ui/icon";
import { ProgressBar, ProgressRing } from "@/components/ui/progress";
import { Text } from "@/components/ui/text";
import { useAccountState } from "@/contexts/account-context";
import { getCurrentGroup, listActiveRoutineDays } from "@/domain/habits/day-plan";
import { countTasks } from "@/domain/habits/routine-days";
import { calculateLevelProgress } from "@/domain/progress/xp";

export function TodayHero(): ReactNode {
  const { t } = useTranslation(["today", "common"]);
  const name = useAccountState((state) => state.profile.displayName.split(" ")[0]);
  const period = useAccountState(({ isLastNightOpen, localTime }) =>
    isLastNightOpen ? "late" : getCurrentGroup(localTime),
  );
  const { doneCount, dueCount } = useAccountState((state) =>
    countTasks(listActiveRoutineDays(state, state.today)),
  );
  const { level, earnedXp, requiredXp } = useAccountState((state) =>
    calculateLevelProgress(state.totalXp),
  );

  function getHeadline(): string {
    if (dueCount === 0) return t("nothingDue");
    if (doneCount === dueCount) return t("hero.allDone");
    return t(`hero.${period}`, { name, count: dueCount - doneCount });
  }

  return (
    <HeroCard className="flex-row items-center gap-[18px]">
      <View accessible aria-label={t("hero.progress", { doneCount, dueCount })}>
        <ProgressRing size={84} fraction={dueCount > 0 ? doneCount / dueCount : 0}>
          {dueCount > 0 ? (
            <Text
              variant={dueCount < 10 ? "section" : "row"}
              color="white"
              allowFontScaling={false}
            >{`${doneCount}/${dueCount}`}</Text>
          ) : (
            <Icon name="cafe" color="white" size={28} />
          )}
        </ProgressRing>
      </View>
      <View className="flex-1 gap-1.5">
        <Text
          variant="section"
          color="white"
          numberOfLines={2}
          className="text-[17px] leading-[24px] min-[360px]:text-[20px]"
        >
          {getHeadline()}
        </Text>
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="caption" weight="bold" color="white">
            {t("common:level", { level })}
          </Text>
          <Text variant="caption" weight="bold" color="white">
            {t("hero.levelXp", { earnedXp, requiredXp })}
          </Text>
        </View>
        <ProgressBar
          color="white"
          label={t("common:level", { level })}
          fraction={earnedXp / requiredXp}
        />
      </View>
    </HeroCard>
  );
}
