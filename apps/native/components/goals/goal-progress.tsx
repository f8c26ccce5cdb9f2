import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TaskEditor } from "@/components/tasks/task-editor";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon";
import { ListCard, ListRow } from "@/components/ui/list";
import { RateChart } from "@/components/ui/rate-chart";
import { RecentRateHero } from "@/components/ui/recent-rate-hero";
import { getRoutineIcon } from "@/components/ui/routine-icon";
import { TitledSection } from "@/components/ui/section";
import { EmptyView } from "@/components/ui/state-views";
import { Text } from "@/components/ui/text";
import { useAccountState } from "@/contexts/account-context";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { useFormatters } from "@/contexts/services-context";
import { listActiveTasks } from "@/domain/habits/habits";
import {
  calculateCompletionRate,
  listRecentRoutineDays,
  type CompletionRate,
} from "@/domain/progress/completion-rate";
import { listGoalTasks, listWeeklyRates } from "@/domain/progress/goals";
import { requireRow, type Goal, type Routine, type Task } from "@/domain/rows";
import { useHabitHistory } from "@/hooks/use-habit-history";
import { useRateFormatters } from "@/hooks/use-rate-formatters";

import { CountdownBadge } from "./countdown-badge";
import { TaskLinkSheet } from "./task-link-sheet";

export function GoalProgress({ goal }: { goal: Goal }): ReactNode {
  const { t } = useTranslation("goals", { keyPrefix: "page" });
  const { formatDate } = useFormatters();
  const history = useHabitHistory();
  const tasks = listGoalTasks(history, goal.id);

  if (tasks.length === 0) {
    return (
      <>
        <TargetDateCard goal={goal} />
        <EmptyView
          icon="footsteps"
          sideIcons={["partly-sunny", "moon"]}
          title={t("emptyTitle")}
          message={t("emptyMessage")}
        />
        <TaskActions goal={goal} />
      </>
    );
  }

  const recentDays = listRecentRoutineDays(history);
  return (
    <>
      <RecentRateHero rate={calculateCompletionRate(recentDays, tasks)} hint={t("rateHint")} />
      <TargetDateCard goal={goal} />
      <TitledSection title={t("tasks", { count: tasks.length })}>
        <ListCard>
          {tasks.map((task) => (
            <LinkedTaskRow
              key={task.id}
              task={task}
              routine={requireRow(history.routines, task.routineId)}
              rate={calculateCompletionRate(recentDays, [task])}
            />
          ))}
        </ListCard>
      </TitledSection>
      <TaskActions goal={goal} />
      <TitledSection title={t("trend")}>
        <RateChart
          bars={listWeeklyRates(history, tasks).map(({ startDate, rate }) => ({
            label: t("week", { date: formatDate(startDate, "dayAndMonth") }),
            shortLabel: formatDate(startDate, "shortDayAndMonth"),
            rate,
          }))}
        />
      </TitledSection>
    </>
  );
}

function TargetDateCard({ goal: { targetDate, archived } }: { goal: Goal }): ReactNode {
  const { t } = useTranslation("goals");
  const { formatDate } = useFormatters();
  if (targetDate === null) return null;
  return (
    <Card className="flex-row items-center gap-3 py-3.5">
      <IconTile name="flag" color="success" />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-1.5">
        <View accessible>
          <Text variant="row">{formatDate(targetDate, "shortFullDate")}</Text>
          <Text variant="caption" color="muted">
            {t("page.targetDate")}
          </Text>
        </View>
        {!archived && <CountdownBadge targetDate={targetDate} />}
      </View>
    </Card>
  );
}

type RowProps = { task: Task; routine: Routine; rate: CompletionRate };

function LinkedTaskRow({ task, routine, rate }: RowProps): ReactNode {
  const { formatRate } = useRateFormatters();
  return (
    <ListRow
      {...getRoutineIcon(routine.kind)}
      title={task.title}
      subtitle={routine.name}
      trailing={<Text weight="bold">{formatRate(rate)}</Text>}
      onPress={() => router.push(`/tasks/${task.id}`)}
    />
  );
}

function TaskActions({ goal }: { goal: Goal }): ReactNode {
  const { t } = useTranslation(["goals", "editors"]);
  const openOverlay = useOpenOverlay();
  const hasTasks = useAccountState((state) => listActiveTasks(state).length > 0);
  if (goal.archived) return null;
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {hasTasks && (
        <Button
          variant="secondary"
          icon="link"
          label={t("links.title")}
          onPress={() => openOverlay(<TaskLinkSheet goal={goal} />)}
          className="grow px-3"
        />
      )}
      <Button
        icon="add"
        label={t("editors:task.newTitle")}
        onPress={() => openOverlay(<TaskEditor goalId={goal.id} />)}
        className="grow px-3"
      />
    </View>
  );
}
