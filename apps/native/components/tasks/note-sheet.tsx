import { useForm, useStore } from "@tanstack/react-form";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { FormSheet } from "@/components/ui/form-sheet";
import { FormTextField } from "@/components/ui/form-text-field";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { useCurrentOverlay } from "@/contexts/overlay-context";
import { findCompletion } from "@/domain/habits/completions";
import type { Task } from "@/domain/rows";
import { createOptionalTextSchema, TEXT_LIMITS } from "@/domain/text-limits";
import type { IsoDate } from "@/domain/time/dates";
import { saveCompletionNote } from "@/stores/completion-writes";

const noteSchema = createOptionalTextSchema(TEXT_LIMITS.note);

export function NoteSheet({ task, date }: { task: Task; date: IsoDate }): ReactNode {
  const { t } = useTranslation(["today", "common"]);
  const { store } = useAccount();
  const { closeOverlay } = useCurrentOverlay();
  const note = useAccountState(
    (state) => findCompletion(state.completions, task.id, date)?.note ?? "",
  );
  const form = useForm({
    defaultValues: { note },
    onSubmit({ value }) {
      saveCompletionNote(store, task.id, date, value.note);
      closeOverlay();
    },
  });
  const isEdited = useStore(form.store, (state) => !state.isDefaultValue);

  return (
    <FormSheet
      title={t("note.title")}
      subtitle={task.title}
      isEdited={isEdited}
      footer={<Button label={t("common:actions.save")} onPress={form.handleSubmit} />}
    >
      <form.Field name="note" validators={{ onChange: noteSchema }}>
        {(field) => (
          <FormTextField
            field={field}
            autoFocus
            multiline
            label={t("note.title")}
            placeholder={t("note.placeholder")}
            maxLength={TEXT_LIMITS.note}
            className="min-h-36"
          />
        )}
      </form.Field>
      <Banner icon="lock-closed-outline" text={t("note.privacy")} />
    </FormSheet>
  );
}
