import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { joinDetails } from "@/components/ui/join-details";
import { ListRow } from "@/components/ui/list";
import { ProgressBar } from "@/components/ui/progress";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useFormatters } from "@/contexts/services-context";
import type { RoutineDay } from "@/domain/habits/routine-days";
import { calculateCompletionRate } from "@/domain/progress/completion-rate";
import type { Goal, Task } from "@/domain/rows";
import { useRateFormatters } from "@/hooks/use-rate-formatters";

import { CountdownBadge } from "./countdown-badge";

type Props = { goal: Goal; tasks: Task[]; recentDays: RoutineDay[] };

export function GoalCard({ goal, tasks, recentDays }: Props): ReactNode {
  const { t } = useTranslation("goals");
  const { formatDate } = useFormatters();
  const { recentPeriodLabel, formatRate, formatCounts } = useRateFormatters();
  const rate = calculateCompletionRate(recentDays, tasks);
  const rateCaption = rate.percent === null ? formatCounts(rate) : recentPeriodLabel;

  return (
    <Touchable onPress={() => router.push(`/goals/${goal.id}`)}>
      <Card className="gap-2.5 pt-2 pb-4">
        <ListRow
          icon="flag"
          iconColor="success"
          title={goal.title}
          subtitle={joinDetails([
            t("taskCount", { count: tasks.length }),
            goal.targetDate && formatDate(goal.targetDate, "shortFullDate"),
          ])}
          trailing={<Icon name="chevron-forward" color="muted" size={18} />}
        />
        {rate.percent !== null && (
          <ProgressBar label={recentPeriodLabel} fraction={rate.percent / 100} />
        )}
        <View className="flex-row flex-wrap items-center gap-2">
          {rate.percent !== null && <Text variant="row">{formatRate(rate)}</Text>}
          {tasks.length > 0 ? (
            <Text variant="caption" color="muted" className="grow">
              {rateCaption}
            </Text>
          ) : (
            <Text variant="caption" weight="bold" color="accent" className="grow">
              {t("linkPrompt")}
            </Text>
          )}
          {goal.targetDate && <CountdownBadge targetDate={goal.targetDate} />}
        </View>
      </Card>
    </Touchable>
  );
}
