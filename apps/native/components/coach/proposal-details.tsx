import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { joinDetails } from "@/components/ui/join-details";
import { ListRow } from "@/components/ui/list";
import { getRoutineIcon } from "@/components/ui/routine-icon";
import { Text } from "@/components/ui/text";
import { useAccountState } from "@/contexts/account-context";
import { useFormatters } from "@/contexts/services-context";
import { findTargetRoutine, type CoachAction, type TaskAction } from "@/domain/coach/proposals";
import { findCompletion, getCompletionState } from "@/domain/habits/completions";
import { listSubtasks } from "@/domain/habits/habits";
import { calculateCompletionXp, calculateTaskXp } from "@/domain/progress/xp";
import type { Routine, RoutineKind, Schemas, Task } from "@/domain/rows";
import { useDayFormatters } from "@/hooks/use-day-formatters";

type Props<Action> = { action: Action; isApplied: boolean };

/** Shows what confirming `action` changes. */
export function ProposalDetails({ action, isApplied }: Props<CoachAction>): ReactNode {
  switch (action.type) {
    case "create_task":
      return <CreationDetails action={action} />;
    case "update_task":
      return <UpdateDetails action={action} isApplied={isApplied} />;
    case "complete_task":
      return <CompletionDetails action={action} />;
  }
}

/** A task is missing until its creation is confirmed, or has synced from another device. */
function useStoredTask(taskId: string): { task?: Task; routine?: Routine } {
  return useAccountState(({ tasks, routines }) => {
    const task = tasks[taskId];
    return { task, routine: task && routines[task.routineId] };
  });
}

function useTargetRoutine(action: TaskAction): { kind?: RoutineKind; label?: string } {
  const { t } = useTranslation(["coach", "common"]);
  const routine = useAccountState((state) => findTargetRoutine(state.routines, action));
  if (routine || !action.newRoutine) return { kind: routine?.kind, label: routine?.name };

  const { name, kind, weekdays, restDaysPerWeek } = action.newRoutine;
  const frequency =
    restDaysPerWeek > 0 && t("common:timesAWeek", { count: weekdays.length - restDaysPerWeek });
  return { kind, label: joinDetails([t("proposal.newRoutine", { name }), frequency]) };
}

function CreationDetails({ action }: { action: Schemas["CreateTaskAction"] }): ReactNode {
  const { t } = useTranslation(["coach", "common", "today"]);
  const { formatTime } = useFormatters();
  const { task } = useStoredTask(action.taskId);
  const today = useAccountState((state) => state.today);
  const target = useTargetRoutine(action);
  const details = joinDetails([
    target.label,
    action.reminderTime && formatTime(action.reminderTime),
    t("common:xp", { xp: calculateTaskXp(0) }),
    task && task.startDate > today && t("today:task.startsTomorrow"),
  ]);
  return <TaskSummary kind={target.kind} title={action.title} details={details} />;
}

function CompletionDetails({ action }: { action: Schemas["CompleteTaskAction"] }): ReactNode {
  const { t } = useTranslation();
  const { findDayName, formatDay } = useDayFormatters();
  const { task, routine } = useStoredTask(action.taskId);
  const xp = useAccountState(({ completions, subtasks, today }) => {
    const completion = findCompletion(completions, action.taskId, action.date);
    if (completion && getCompletionState(completion) === "done") return completion.xp;
    return calculateCompletionXp({
      subtaskCount: listSubtasks(subtasks, action.taskId).length,
      dueDate: action.date,
      completedDate: today,
      source: "coach",
    });
  });
  const dayText = findDayName(action.date) ?? formatDay(action.date, "weekdayAndDate");
  const details = joinDetails([routine?.name, dayText, xp > 0 && t("xp", { xp })]);
  return <TaskSummary kind={routine?.kind} title={task?.title} details={details} />;
}

function UpdateDetails({ action, isApplied }: Props<Schemas["UpdateTaskAction"]>): ReactNode {
  const { t } = useTranslation("coach", { keyPrefix: "proposal" });
  const { formatTime } = useFormatters();
  const { task, routine } = useStoredTask(action.taskId);
  const target = useTargetRoutine(action);
  const currentValues = {
    title: task?.title,
    routineId: routine?.name,
    reminderTime: task?.reminderTime && formatTime(task.reminderTime),
  };
  const proposedValues = {
    title: action.title,
    routineId: target.label,
    reminderTime: action.reminderTime && formatTime(action.reminderTime),
  };
  return (
    <>
      <TaskSummary kind={routine?.kind} title={task?.title} details={routine?.name} />
      {action.changedFields.map((name) => (
        <FieldChange
          key={name}
          field={t(`fields.${name}`)}
          before={isApplied ? null : (currentValues[name] ?? t("noValue"))}
          after={proposedValues[name] ?? t("noValue")}
        />
      ))}
    </>
  );
}

type SummaryProps = { kind?: RoutineKind; title?: string; details?: string };

function TaskSummary({ kind = "daily", title, details }: SummaryProps): ReactNode {
  const { t } = useTranslation("coach", { keyPrefix: "proposal" });
  return (
    <View accessible className="-my-2.5">
      <ListRow {...getRoutineIcon(kind)} title={title ?? t("unknownTask")} subtitle={details} />
    </View>
  );
}

type ChangeProps = { field: string; before: string | null; after: string };

function FieldChange({ field, before, after }: ChangeProps): ReactNode {
  const { t } = useTranslation("coach", { keyPrefix: "proposal" });
  return (
    <View
      accessible
      aria-label={before === null ? undefined : t("change", { field, before, after })}
      className="rounded-tile bg-accent/8 px-3.5 py-2"
    >
      <Text variant="caption" weight="semibold">
        {field}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2">
        {before !== null && (
          <>
            <Text className="shrink line-through">{before}</Text>
            <Icon name="arrow-forward" color="accent" size={16} />
          </>
        )}
        <Text weight="bold" className="shrink">
          {after}
        </Text>
      </View>
    </View>
  );
}
