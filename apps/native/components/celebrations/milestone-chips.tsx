import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { joinDetails } from "@/components/ui/join-details";
import { Medal } from "@/components/ui/medal";
import { Text } from "@/components/ui/text";
import type { Milestone } from "@/domain/progress/milestones";

import { useMilestoneDescription } from "./use-milestone-description";

const MAX_CHIP_COUNT = 3;
const CHIP_CLASS_NAME =
  "min-h-10 max-w-full flex-row items-center gap-1.5 rounded-full bg-black/30";

/** The milestones that were reached together with the one in the headline. */
export function MilestoneChips({ milestones }: { milestones: Milestone[] }): ReactNode {
  const { t } = useTranslation("progress", { keyPrefix: "celebration" });
  const hiddenCount = milestones.length - MAX_CHIP_COUNT;
  return (
    <View className="gap-2 self-stretch">
      <Text variant="overline" className="text-center opacity-90">
        {t("others")}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-2">
        {milestones.slice(0, MAX_CHIP_COUNT).map((milestone, index) => (
          <MilestoneChip key={index} milestone={milestone} />
        ))}
        {hiddenCount > 0 && (
          <View className={`${CHIP_CLASS_NAME} px-3.5`}>
            <Text variant="caption" weight="bold">
              {t("moreCount", { count: hiddenCount })}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

function MilestoneChip({ milestone }: { milestone: Milestone }): ReactNode {
  const { title, medal } = useMilestoneDescription(milestone);
  return (
    <View className={`${CHIP_CLASS_NAME} pr-3.5 pl-2`}>
      <Medal gradient={medal.gradient} emblem={medal.emblem} size={28} />
      <Text variant="caption" weight="bold" numberOfLines={1} className="shrink">
        {joinDetails([title, milestone.kind === "streak" && milestone.routine.name])}
      </Text>
    </View>
  );
}
