import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { getMedalDesign, Medal } from "@/components/ui/medal";
import { ProgressBar } from "@/components/ui/progress";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useAccountState } from "@/contexts/account-context";
import { useFormatters } from "@/contexts/services-context";
import { getAchievementFraction, type Achievement } from "@/domain/progress/achievements";
import { getLocalDate } from "@/domain/time/dates";

export function AchievementSheet({ achievement }: { achievement: Achievement }): ReactNode {
  const isLocked = achievement.unlockedAt === null;
  return (
    <Sheet title={achievement.title}>
      <Card tone={isLocked ? "plain" : "accent"} className="items-center gap-4 py-7">
        <Medal {...getMedalDesign(achievement)} size={132} isLocked={isLocked} />
        <Text variant="section" className="text-center">
          {achievement.rule}
        </Text>
        <AchievementStatus achievement={achievement} />
      </Card>
    </Sheet>
  );
}

function AchievementStatus({ achievement }: { achievement: Achievement }): ReactNode {
  const { t } = useTranslation("progress", { keyPrefix: "achievements" });
  const { formatDate } = useFormatters();
  const timezone = useAccountState((state) => state.profile.timezone);
  const { unlockedAt, metric, progress, target } = achievement;

  if (unlockedAt) {
    const date = formatDate(getLocalDate(unlockedAt, timezone), "fullDate");
    return <Badge color="success" icon="checkmark-circle" text={t("unlockedOn", { date })} />;
  }
  if (target === 1) return <Badge color="muted" icon="lock-closed" text={t("locked")} />;

  const title = t(metric === "streak" ? "streakProgressTitle" : "progressTitle");
  return (
    <View className="gap-2 self-stretch">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text color="muted">{title}</Text>
        <Text weight="bold">{t("progress", { progress, target })}</Text>
      </View>
      <ProgressBar label={title} fraction={getAchievementFraction(achievement)} />
    </View>
  );
}
