import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { FormSheet } from "@/components/ui/form-sheet";
import { FormTextField } from "@/components/ui/form-text-field";
import { ListCard, ListRow } from "@/components/ui/list";
import { TitledSection } from "@/components/ui/section";
import { Stepper } from "@/components/ui/stepper";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/contexts/account-context";
import { useCurrentOverlay } from "@/contexts/overlay-context";
import { EXPERIMENT_DAYS, VARIANTS } from "@/domain/experiments";
import { createRequiredTextSchema, TEXT_LIMITS } from "@/domain/text-limits";
import { createExperiment } from "@/stores/experiment-writes";

import { ExperimentTaskField } from "./experiment-task-field";

const experimentFormSchema = z.object({
  taskId: z.string(),
  variantA: createRequiredTextSchema(TEXT_LIMITS.experimentVariant),
  variantB: createRequiredTextSchema(TEXT_LIMITS.experimentVariant),
  days: z.int().min(EXPERIMENT_DAYS.min).max(EXPERIMENT_DAYS.max),
});

function hasDistinctVariants({
  variantA,
  variantB,
}: z.infer<typeof experimentFormSchema>): boolean {
  return variantA.trim().toLowerCase() !== variantB.trim().toLowerCase();
}

export function ExperimentEditor({ initialTaskId }: { initialTaskId: string }): ReactNode {
  const { t } = useTranslation("experiments");
  const { store } = useAccount();
  const { closeOverlay } = useCurrentOverlay();
  const form = useForm({
    defaultValues: {
      taskId: initialTaskId,
      variantA: "",
      variantB: "",
      days: EXPERIMENT_DAYS.suggested,
    },
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: experimentFormSchema.refine(hasDistinctVariants, {
        path: ["variantB"],
        message: t("editor.sameVariants"),
      }),
    },
    onSubmit({ value }) {
      const variants = { variantA: value.variantA.trim(), variantB: value.variantB.trim() };
      const id = createExperiment(store, { ...value, ...variants });
      closeOverlay();
      router.push(`/experiments/${id}`);
    },
  });
  const isEdited = useStore(form.store, (state) => !state.isDefaultValue);

  return (
    <FormSheet
      title={t("new")}
      isEdited={isEdited}
      footer={<Button label={t("editor.start")} onPress={form.handleSubmit} />}
    >
      <TitledSection title={t("editor.task")}>
        <ListCard>
          <form.Field name="taskId">
            {(field) => (
              <ExperimentTaskField value={field.state.value} onChange={field.handleChange} />
            )}
          </form.Field>
        </ListCard>
      </TitledSection>
      <TitledSection title={t("editor.variants")}>
        {VARIANTS.map((variant) => (
          <form.Field key={variant} name={`variant${variant}`}>
            {(field) => (
              <FormTextField
                field={field}
                label={t("editor.variant", { variant })}
                placeholder={t(`editor.placeholder${variant}`)}
                maxLength={TEXT_LIMITS.experimentVariant}
              />
            )}
          </form.Field>
        ))}
      </TitledSection>
      <form.Field name="days">
        {(field) => <LengthField value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
    </FormSheet>
  );
}

function LengthField(props: { value: number; onChange: (days: number) => void }): ReactNode {
  const { t } = useTranslation("experiments", { keyPrefix: "editor" });
  const { min, max, minDecisive, suggested } = EXPERIMENT_DAYS;
  const isTooShort = props.value < minDecisive;
  return (
    <TitledSection title={t("length")}>
      <ListCard>
        <ListRow
          icon="calendar"
          title={t("days")}
          trailing={<Stepper {...props} label={t("days")} min={min} max={max} />}
        />
      </ListCard>
      <Text
        aria-live="polite"
        variant="caption"
        color={isTooShort ? "streak" : "muted"}
        className="px-1"
      >
        {t(isTooShort ? "tooShortHint" : "lengthHint", { suggested })}
      </Text>
    </TitledSection>
  );
}
