import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { FormSheet } from "@/components/ui/form-sheet";
import { FormTextField } from "@/components/ui/form-text-field";
import { useAccount } from "@/contexts/account-context";
import { useCurrentOverlay } from "@/contexts/overlay-context";
import type { Goal } from "@/domain/rows";
import { createRequiredTextSchema, TEXT_LIMITS } from "@/domain/text-limits";
import { createGoal, updateGoal } from "@/stores/goal-writes";

import { TargetDateField } from "./target-date-field";

const goalFormSchema = z.object({
  title: createRequiredTextSchema(TEXT_LIMITS.title),
  targetDate: z.string().nullable(),
});

/** Edits `goal`, or creates one and passes its id to `onCreated`. */
type Props = { goal?: Goal; onCreated?: (goalId: string) => void };

export function GoalEditor({ goal, onCreated }: Props): ReactNode {
  const { t } = useTranslation(["goals", "common"]);
  const { store } = useAccount();
  const { closeOverlay } = useCurrentOverlay();

  const form = useForm({
    defaultValues: { title: goal?.title ?? "", targetDate: goal?.targetDate ?? null },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: goalFormSchema },
    onSubmit({ value }) {
      const values = { ...value, title: value.title.trim() };
      if (goal) {
        updateGoal(store, goal, values);
      } else {
        const goalId = createGoal(store, values);
        onCreated?.(goalId);
      }
      closeOverlay();
    },
  });
  const isEdited = useStore(form.store, (state) => !state.isDefaultValue);

  return (
    <FormSheet
      title={t(goal ? "editGoal" : "newGoal")}
      isEdited={isEdited}
      footer={<Button label={t("common:actions.save")} onPress={form.handleSubmit} />}
    >
      <form.Field name="title">
        {(field) => (
          <FormTextField
            field={field}
            autoFocus={!goal}
            label={t("editor.title")}
            placeholder={t("editor.titlePlaceholder")}
            maxLength={TEXT_LIMITS.title}
          />
        )}
      </form.Field>
      <form.Field name="targetDate">
        {(field) => <TargetDateField value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
    </FormSheet>
  );
}
