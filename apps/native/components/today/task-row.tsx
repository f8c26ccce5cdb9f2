import { clsx } from "clsx";
import { memo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TaskCheckbox } from "@/components/tasks/task-checkbox";
import { TaskMenu } from "@/components/tasks/task-menu";
import { Badge } from "@/components/ui/badge";
import { IconButton } from "@/components/ui/icon-button";
import { joinDetails } from "@/components/ui/join-details";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useAccountState } from "@/contexts/account-context";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { useFormatters } from "@/contexts/services-context";
import {
  findCompletion,
  getCompletionState,
  type CompletionState,
} from "@/domain/habits/completions";
import { listSubtasks } from "@/domain/habits/habits";
import { isTaskInRoutineOn } from "@/domain/habits/schedule";
import { calculateTaskXp } from "@/domain/progress/xp";
import type { Task } from "@/domain/rows";
import type { IsoDate } from "@/domain/time/dates";

import { RisingXp } from "./rising-xp";
import { SubtaskList } from "./subtask-list";

type Props = {
  task: Task;
  routineId: string;
  date: IsoDate;
  // A routine with one task has no header, so its row also takes these three.
  routineSummary?: string;
  badge?: ReactNode;
  extraMenuItem?: ReactNode;
};

export const TaskRow = memo(function TaskRow({
  task,
  routineId,
  date,
  routineSummary,
  badge,
  extraMenuItem,
}: Props): ReactNode {
  const { t } = useTranslation("today");
  const { formatTime } = useFormatters();
  const openOverlay = useOpenOverlay();
  const [isExpanded, setIsExpanded] = useState(false);
  const [wasToggledHere, setWasToggledHere] = useState(false);
  const subtasks = useAccountState((state) => listSubtasks(state.subtasks, task.id));
  const goal = useAccountState((state) => (task.goalId ? state.goals[task.goalId] : undefined));
  const { status, earnedXp, note } = useAccountState((state) => {
    const completion = findCompletion(state.completions, task.id, date);
    return {
      status: getCompletionState(completion),
      earnedXp: completion?.xp ?? 0,
      note: completion?.note,
    };
  });

  const isDone = status === "done";
  const doneCount = subtasks.filter((subtask) => isDone || subtask.doneOn === date).length;
  const details = joinDetails([
    status === "skipped" && t("task.skipped"),
    !isTaskInRoutineOn(task, routineId, date) && t("task.startsTomorrow"),
    routineSummary,
    status === "open" && task.reminderTime && formatTime(task.reminderTime),
    status === "open" && goal && !goal.archived && !goal.deletedAt && goal.title,
    subtasks.length > 0 && t("task.subtaskProgress", { doneCount, count: subtasks.length }),
    status !== "open" && note,
  ]);

  return (
    <View>
      <View className="flex-row items-center">
        <TaskCheckbox task={task} date={date} onToggle={() => setWasToggledHere(true)} />
        <Touchable
          aria-label={t("task.options", { title: task.title })}
          accessibilityHint={details}
          onPress={() =>
            openOverlay(
              <TaskMenu task={task} date={date}>
                {extraMenuItem}
              </TaskMenu>,
            )
          }
          className={clsx(
            "min-h-12 flex-1 flex-row items-center gap-2 py-1 pl-1",
            subtasks.length === 0 && "pr-2",
          )}
        >
          <View className="flex-1">
            <Text
              variant="row"
              numberOfLines={4}
              weight="semibold"
              color={status === "open" ? "foreground" : "muted"}
              className={clsx(isDone && "line-through")}
            >
              {task.title}
            </Text>
            {details !== "" && (
              <Text variant="caption" color="muted" numberOfLines={2}>
                {details}
              </Text>
            )}
          </View>
          {badge ?? (
            <XpLabel status={status} xp={isDone ? earnedXp : calculateTaskXp(subtasks.length)} />
          )}
          {wasToggledHere && isDone && earnedXp > 0 && <RisingXp xp={earnedXp} />}
        </Touchable>
        {subtasks.length > 0 && (
          <IconButton
            variant="plain"
            icon={isExpanded ? "chevron-up" : "chevron-down"}
            label={t("task.subtasks", { title: task.title })}
            isExpanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
      {isExpanded && <SubtaskList subtasks={subtasks} date={date} isTaskDone={isDone} />}
    </View>
  );
});

function XpLabel({ status, xp }: { status: CompletionState; xp: number }): ReactNode {
  const { t } = useTranslation(["today", "common"]);
  if (status === "skipped" || xp === 0) return null;
  if (status === "done") return <Badge color="success" text={t("task.earnedXp", { xp })} />;

  return (
    <Text variant="caption" weight="bold" color="muted">
      {t("common:xp", { xp })}
    </Text>
  );
}
