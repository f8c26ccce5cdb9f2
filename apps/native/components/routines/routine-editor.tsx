import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EditorFooter } from "@/components/ui/editor-footer";
import { FormSheet } from "@/components/ui/form-sheet";
import { FormTextField } from "@/components/ui/form-text-field";
import { ListCard, ListRow } from "@/components/ui/list";
import { TitledSection } from "@/components/ui/section";
import { TitleListField } from "@/components/ui/title-list-field";
import { useAccount } from "@/contexts/account-context";
import { useCurrentOverlay, useOpenOverlay } from "@/contexts/overlay-context";
import { useShowToast } from "@/contexts/toast-context";
import { listRoutineTasks } from "@/domain/habits/habits";
import { DAILY_SCHEDULE } from "@/domain/habits/schedule";
import type { Routine } from "@/domain/rows";
import { TEXT_LIMITS } from "@/domain/text-limits";
import {
  buildRoutineCreation,
  buildRoutineTaskWrites,
  buildRoutineUpdate,
  deleteRoutine,
  restoreRoutine,
} from "@/stores/routine-writes";

import {
  createRoutineForm,
  getRoutineValues,
  routineFormSchema,
  type RoutineForm,
} from "./routine-form";
import { RoutineKindField } from "./routine-kind-field";
import { RoutineOrderSheet } from "./routine-order-sheet";
import { TemplateList } from "./template-list";
import { WeeklyScheduleField } from "./weekly-schedule-field";

const BLANK_ROUTINE = { ...DAILY_SCHEDULE, name: "", kind: "morning" } as const;

/** Edits `routine`, or creates one, optionally prefilled from `template`. */
export function RoutineEditor({
  routine,
  template,
}: {
  routine?: Routine;
  template?: RoutineForm;
}): ReactNode {
  const { t } = useTranslation("editors");
  const { store } = useAccount();
  const { closeOverlay } = useCurrentOverlay();
  const openOverlay = useOpenOverlay();
  const showToast = useShowToast();
  const [tasks] = useState(() =>
    routine ? listRoutineTasks(store.getState().tasks, routine.id) : [],
  );

  const form = useForm({
    defaultValues: template ?? createRoutineForm(routine ?? BLANK_ROUTINE, tasks),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: routineFormSchema },
    onSubmit({ value }) {
      const id = routine?.id ?? store.generateId();
      const values = getRoutineValues(value);
      store.writeRows([
        routine
          ? buildRoutineUpdate(store.getState(), routine, values)
          : buildRoutineCreation(store, id, values),
        ...buildRoutineTaskWrites(store, id, tasks, value.tasks),
      ]);
      closeOverlay();
    },
  });
  const values = useStore(form.store, (state) => state.values);
  const isEdited = useStore(form.store, (state) => !state.isDefaultValue);

  function handleDelete({ id, name }: Routine): void {
    deleteRoutine(store, id);
    closeOverlay();
    showToast({ message: t("deleted", { title: name }), onUndo: () => restoreRoutine(store, id) });
  }

  function applyTemplate(selected: RoutineForm): void {
    for (const name of ["name", "kind", "weekly", "tasks"] as const)
      form.setFieldValue(name, selected[name]);
  }

  return (
    <FormSheet
      title={t(routine ? "routine.editTitle" : "routine.newTitle")}
      isEdited={isEdited}
      footer={
        <EditorFooter
          onSave={form.handleSubmit}
          deleteLabel={t("routine.delete")}
          onDelete={routine && (() => handleDelete(routine))}
        />
      }
    >
      <form.Field name="name">
        {(field) => (
          <FormTextField
            field={field}
            label={t("routine.name")}
            placeholder={t("routine.namePlaceholder")}
            maxLength={TEXT_LIMITS.title}
          />
        )}
      </form.Field>
      <form.Field name="kind">
        {(field) => (
          <RoutineKindField
            title={t("routine.kind")}
            value={field.state.value}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
      <form.Field name="weekly">
        {(field) =>
          values.kind === "weekly" && (
            <WeeklyScheduleField value={field.state.value} onChange={field.handleChange} />
          )
        }
      </form.Field>
      <TitledSection title={t("routine.tasks")}>
        <form.Field name="tasks">
          {(field) => (
            <TitleListField
              items={field.state.value}
              onChange={field.handleChange}
              addLabel={t("routine.addTask")}
              getItemLabel={(number) => t("routine.task", { number })}
            />
          )}
        </form.Field>
      </TitledSection>
      {routine && (
        <ListCard>
          <ListRow
            icon="swap-vertical"
            iconColor="daily"
            title={t("routine.order")}
            onPress={() => openOverlay(<RoutineOrderSheet />)}
          />
        </ListCard>
      )}
      {!routine && values.name === "" && values.tasks.length === 0 && (
        <TemplateList onSelect={applyTemplate} />
      )}
    </FormSheet>
  );
}
