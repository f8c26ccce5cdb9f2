import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RoutineMenu } from "@/components/routines/routine-menu";
import { TaskEditor } from "@/components/tasks/task-editor";
import { StreakBadge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { joinDetails } from "@/components/ui/join-details";
import { ListRow } from "@/components/ui/list";
import { MenuItem } from "@/components/ui/menu-sheet";
import { getRoutineIcon } from "@/components/ui/routine-icon";
import { Touchable } from "@/components/ui/touchable";
import { useAccountState } from "@/contexts/account-context";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { getWeekProgress, listVisibleTasks } from "@/domain/habits/day-plan";
import { countTasks, getRoutineDay } from "@/domain/habits/routine-days";
import { isTaskInRoutineOn } from "@/domain/habits/schedule";
import type { Routine } from "@/domain/rows";
import type { IsoDate } from "@/domain/time/dates";

import { TaskRow } from "./task-row";

// Long enough to see the last checkbox and its XP.
const COLLAPSE_DELAY_MS = 900;

type Props = {
  routine: Routine;
  date: IsoDate;
  /** Starts collapsed, because last night's copy of the routine is still open above it. */
  isDeferred?: boolean;
};

export function RoutineCard({ routine, date, isDeferred = false }: Props): ReactNode {
  const { t } = useTranslation("today");
  const openOverlay = useOpenOverlay();
  const tasks = useAccountState((state) =>
    listVisibleTasks(state.tasks, routine.id, date, state.today),
  );
  const { doneCount, dueCount } = useAccountState((state) =>
    countTasks([getRoutineDay(state, routine, date)]),
  );
  const weekProgress = useAccountState((state) => getWeekProgress(state, routine, date));
  const streak = useAccountState((state) => state.streaks[routine.id]?.current ?? 0);
  const isComplete = dueCount > 0 && doneCount === dueCount;
  const hasUpcomingTask = tasks.some((task) => !isTaskInRoutineOn(task, routine.id, date));
  const [isCollapsed, setIsCollapsed] = useCollapsedState(
    (isComplete && !hasUpcomingTask) || isDeferred,
  );

  const weekSummary = weekProgress && t("routine.weekProgress", weekProgress);
  const streakBadge = streak > 0 ? <StreakBadge count={streak} /> : undefined;
  const openMenu = (): void => openOverlay(<RoutineMenu routine={routine} date={date} />);

  function getSummary(): string {
    if (tasks.length === 0) return t("routine.noTasks");
    if (dueCount === 0) return t("nothingDue");
    return isComplete ? t("routine.allDone") : t("routine.progress", { doneCount, dueCount });
  }

  const [onlyTask] = tasks;
  if (onlyTask && tasks.length === 1 && !isDeferred) {
    return (
      <Card className="px-2.5 py-2">
        <TaskRow
          task={onlyTask}
          routineId={routine.id}
          date={date}
          routineSummary={joinDetails([
            routine.name !== onlyTask.title && routine.name,
            weekSummary,
          ])}
          badge={streakBadge}
          extraMenuItem={
            <MenuItem
              {...getRoutineIcon(routine.kind)}
              title={t("task.routineOptions")}
              subtitle={routine.name}
              onPress={openMenu}
            />
          }
        />
      </Card>
    );
  }

  return (
    <Card className="px-2.5 py-1.5">
      <View className="flex-row items-center pl-2">
        <Touchable
          aria-expanded={!isCollapsed}
          onPress={() => setIsCollapsed(!isCollapsed)}
          className="flex-1"
        >
          <ListRow
            icon={isComplete ? "checkmark-done" : getRoutineIcon(routine.kind).icon}
            iconColor={routine.kind}
            title={routine.name}
            subtitle={joinDetails([getSummary(), weekSummary])}
            trailing={streakBadge}
          />
        </Touchable>
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          label={t("routine.options", { name: routine.name })}
          onPress={openMenu}
        />
      </View>
      {!isCollapsed && (
        <View className="pb-1.5">
          {tasks.map((task) => (
            <TaskRow key={task.id} task={task} routineId={routine.id} date={date} />
          ))}
          {tasks.length === 0 && (
            <Button
              variant="text"
              size="small"
              icon="add"
              label={t("routine.addFirstTask")}
              onPress={() => openOverlay(<TaskEditor routineId={routine.id} />)}
              className="justify-start"
            />
          )}
        </View>
      )}
    </Card>
  );
}

/** Follows `shouldCollapse` after a short delay whenever it changes, and the user in between. */
function useCollapsedState(shouldCollapse: boolean): [boolean, (isCollapsed: boolean) => void] {
  const [state, setState] = useState({ shouldCollapse, isCollapsed: shouldCollapse });
  const isOutdated = state.shouldCollapse !== shouldCollapse;

  useEffect(() => {
    if (!isOutdated) return;
    const timer = setTimeout(
      () => setState({ shouldCollapse, isCollapsed: shouldCollapse }),
      shouldCollapse ? COLLAPSE_DELAY_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [isOutdated, shouldCollapse]);

  return [state.isCollapsed, (isCollapsed) => setState({ shouldCollapse, isCollapsed })];
}
