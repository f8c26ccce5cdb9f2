import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Badge } from "@/components/ui/badge";
import { ScrollingChipGroup } from "@/components/ui/chip-group";
import { EditorFooter } from "@/components/ui/editor-footer";
import { FormSheet } from "@/components/ui/form-sheet";
import { FormTextField } from "@/components/ui/form-text-field";
import { ListCard } from "@/components/ui/list";
import { getRoutineIcon } from "@/components/ui/routine-icon";
import { TitledSection } from "@/components/ui/section";
import { TitleListField } from "@/components/ui/title-list-field";
import { useAccount } from "@/contexts/account-context";
import { useCurrentOverlay } from "@/contexts/overlay-context";
import { useShowToast } from "@/contexts/toast-context";
import { listSubtasks } from "@/domain/habits/habits";
import { DAILY_SCHEDULE } from "@/domain/habits/schedule";
import { calculateTaskXp, XP_PER_SUBTASK } from "@/domain/progress/xp";
import type { Task } from "@/domain/rows";
import { createRequiredTextSchema, TEXT_LIMITS } from "@/domain/text-limits";
import { buildRoutineCreation } from "@/stores/routine-writes";
import {
  buildSubtaskWrites,
  buildTaskCreation,
  buildTaskUpdate,
  deleteTask,
  restoreTask,
} from "@/stores/task-writes";
import { titledItemSchema } from "@/stores/title-list-writes";

import { GoalField } from "./goal-field";
import { ReminderField } from "./reminder-field";
import { useRoutineOptions } from "./use-routine-options";

const taskFormSchema = z.object({
  title: createRequiredTextSchema(TEXT_LIMITS.title),
  routineId: z.string(),
  goalId: z.string().nullable(),
  reminderTime: z.string().nullable(),
  subtasks: z.array(titledItemSchema),
});

/** Edits `task`, or creates one, optionally in `routineId` or linked to `goalId`. */
type Props = { task?: Task; routineId?: string; goalId?: string };

export function TaskEditor({ task, routineId, goalId }: Props): ReactNode {
  const { t } = useTranslation(["editors", "common"]);
  const { store } = useAccount();
  const { closeOverlay } = useCurrentOverlay();
  const showToast = useShowToast();
  const { existingRoutines, newRoutines } = useRoutineOptions(task?.routineId ?? routineId);
  const routineOptions = [...existingRoutines, ...newRoutines];
  const [subtasks] = useState(() => (task ? listSubtasks(store.getState().subtasks, task.id) : []));

  const form = useForm({
    defaultValues: {
      title: task?.title ?? "",
      routineId: routineOptions[0]?.id ?? "",
      goalId: task?.goalId ?? goalId ?? null,
      reminderTime: task?.reminderTime ?? null,
      subtasks: subtasks.map(({ id, title }) => ({ id, title })),
    },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: taskFormSchema },
    onSubmit({ value: { subtasks: subtaskItems, ...fields } }) {
      const id = task?.id ?? store.generateId();
      const values = { ...fields, title: fields.title.trim() };
      const createdRoutines = newRoutines.filter((option) => option.id === values.routineId);
      store.writeRows([
        ...createdRoutines.map((option) =>
          buildRoutineCreation(store, option.id, { ...DAILY_SCHEDULE, ...option }),
        ),
        task
          ? buildTaskUpdate(store.getState(), task, values)
          : buildTaskCreation(store.getState(), id, values),
        ...buildSubtaskWrites(store, id, subtasks, subtaskItems),
      ]);
      closeOverlay();
    },
  });
  const isEdited = useStore(form.store, (state) => !state.isDefaultValue);
  const xp = useStore(form.store, ({ values }) =>
    calculateTaskXp(values.subtasks.filter(({ title }) => title.trim()).length),
  );

  function handleDelete({ id, title }: Task): void {
    deleteTask(store, id);
    closeOverlay();
    showToast({ message: t("deleted", { title }), onUndo: () => restoreTask(store, id) });
  }

  return (
    <FormSheet
      title={t(task ? "task.editTitle" : "task.newTitle")}
      accessory={<Badge icon="flash" text={t("common:xp", { xp })} />}
      isEdited={isEdited}
      footer={
        <EditorFooter
          onSave={form.handleSubmit}
          deleteLabel={t("task.delete")}
          onDelete={task && (() => handleDelete(task))}
        />
      }
    >
      <form.Field name="title">
        {(field) => (
          <FormTextField
            field={field}
            autoFocus={!task}
            label={t("task.title")}
            placeholder={t("task.titlePlaceholder")}
            maxLength={TEXT_LIMITS.title}
          />
        )}
      </form.Field>
      <TitledSection title={t(existingRoutines.length === 0 ? "task.newRoutine" : "task.routine")}>
        <form.Field name="routineId">
          {(field) => (
            <ScrollingChipGroup
              label={t("task.routine")}
              choices={routineOptions.map(({ id, name, kind }) => ({
                value: id,
                label: name,
                ...getRoutineIcon(kind),
              }))}
              value={field.state.value}
              onChange={field.handleChange}
            />
          )}
        </form.Field>
      </TitledSection>
      <TitledSection title={t("task.subtasks", { xp: XP_PER_SUBTASK })}>
        <form.Field name="subtasks">
          {(field) => (
            <TitleListField
              items={field.state.value}
              onChange={field.handleChange}
              addLabel={t("task.addSubtask")}
              getItemLabel={(number) => t("task.subtask", { number })}
            />
          )}
        </form.Field>
      </TitledSection>
      <ListCard>
        <form.Field name="reminderTime">
          {(field) => <ReminderField value={field.state.value} onChange={field.handleChange} />}
        </form.Field>
        <form.Field name="goalId">
          {(field) => <GoalField value={field.state.value} onChange={field.handleChange} />}
        </form.Field>
      </ListCard>
    </FormSheet>
  );
}
