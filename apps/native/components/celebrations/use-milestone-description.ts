import { useTranslation } from "react-i18next";

import { getMedalDesign, type MedalDesign } from "@/components/ui/medal";
import { useAccountState } from "@/contexts/account-context";
import type { Milestone } from "@/domain/progress/milestones";
import { calculateLevelProgress } from "@/domain/progress/xp";

type MilestoneDescription = {
  overline: string;
  title: string;
  message: string;
  medal: MedalDesign;
};

export function useMilestoneDescription(milestone: Milestone): MilestoneDescription {
  const { t } = useTranslation(["progress", "common"]);
  const totalXp = useAccountState((state) => state.totalXp);
  const overline = t(
    `celebration.overlines.${milestone.achievement ? "achievement" : milestone.kind}`,
  );

  switch (milestone.kind) {
    case "streak":
      return {
        overline,
        title: t("common:streak", { count: milestone.value }),
        message: t("celebration.streakMessage", {
          dayCount: milestone.value,
          routine: milestone.routine.name,
        }),
        medal: getMedalDesign({ metric: "streak", target: milestone.value }),
      };
    case "level": {
      const { level, earnedXp, requiredXp } = calculateLevelProgress(totalXp);
      return {
        overline,
        title: t("common:level", { level: milestone.value }),
        message: t("celebration.levelMessage", {
          totalXp,
          nextLevel: level + 1,
          remainingXp: requiredXp - earnedXp,
        }),
        medal: milestone.achievement
          ? getMedalDesign(milestone.achievement)
          : { gradient: "ember", emblem: milestone.value },
      };
    }
    case "achievement": {
      const { title, metric, target, rule } = milestone.achievement;
      const messageKey = metric === "completions" && target === 1 ? "firstCompletion" : metric;
      return {
        overline,
        title,
        message: t(`celebration.achievementMessages.${messageKey}`, { defaultValue: rule }),
        medal: getMedalDesign(milestone.achievement),
      };
    }
  }
}
