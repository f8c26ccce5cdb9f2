import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getErrorCode } from "@/api/errors";
import { SubmitButton } from "@/components/social/submit-button";
import { Banner } from "@/components/ui/banner";
import { ChipGroup } from "@/components/ui/chip-group";
import { DateTimeRow } from "@/components/ui/date-time-row";
import { FieldError } from "@/components/ui/field-error";
import { FormSheet } from "@/components/ui/form-sheet";
import { FormTextField } from "@/components/ui/form-text-field";
import { ListCard } from "@/components/ui/list";
import { TitledSection } from "@/components/ui/section";
import { TextField } from "@/components/ui/text-field";
import { useAccountState } from "@/contexts/account-context";
import {
  calculateDailyShare,
  createChallengeSchema,
  getChallengeValues,
  getNewChallengeValues,
  MAX_CHALLENGE_TARGET,
  type Challenge,
} from "@/domain/social/challenges";
import { TEXT_LIMITS } from "@/domain/text-limits";

import { ScopeField } from "./scope-field";
import { TaskPicker } from "./task-picker";
import { useSaveChallenge } from "./use-save-challenge";

/** Edits `challenge`, or creates one. */
export function ChallengeEditor({ challenge }: { challenge?: Challenge }): ReactNode {
  const { t } = useTranslation("social", { keyPrefix: "challengeEditor" });
  const today = useAccountState((state) => state.today);
  const { mutate, isPending, error } = useSaveChallenge(challenge?.id);
  const form = useForm({
    defaultValues: challenge ? getChallengeValues(challenge) : getNewChallengeValues(today),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: createChallengeSchema(today) },
    onSubmit: ({ value }) => mutate(value),
  });
  const isEdited = useStore(form.store, (state) => !state.isDefaultValue);
  const isValid = useStore(form.store, (state) => state.isValid);
  const metric = useStore(form.store, (state) => state.values.metric);
  const scope = useStore(form.store, (state) => state.values.scope);
  const dailyShare = useStore(form.store, (state) => calculateDailyShare(state.values));
  const hasStarted = challenge?.status === "active";
  const isEndDateRefused = getErrorCode(error) === "invalid_date";
  const isEndDateValid = useStore(form.store, (state) => state.fieldMeta.endDate?.isValid ?? true);
  const hasDateError = isEndDateRefused || !isEndDateValid;

  return (
    <FormSheet
      title={t(challenge ? "editTitle" : "newTitle")}
      isEdited={isEdited}
      footer={
        <>
          {!isValid && <FieldError message={t("invalidFields")} />}
          <SubmitButton
            label={t(challenge ? "save" : "create")}
            mutation={{ isPending, error: isEndDateRefused ? null : error }}
            onPress={form.handleSubmit}
          />
        </>
      }
    >
      <form.Field name="title">
        {(field) => (
          <FormTextField
            field={field}
            label={t("title")}
            placeholder={t("titlePlaceholder")}
            maxLength={TEXT_LIMITS.title}
          />
        )}
      </form.Field>
      <form.Field name="goalText">
        {(field) => (
          <FormTextField
            field={field}
            multiline
            label={t("goal")}
            placeholder={t("goalPlaceholder")}
            maxLength={TEXT_LIMITS.note}
            className="min-h-14"
          />
        )}
      </form.Field>
      <TitledSection title={t("targetSection")}>
        {!hasStarted && (
          <form.Field name="metric">
            {(field) => (
              <ChipGroup<Challenge["metric"]>
                label={t("metric")}
                choices={[
                  { value: "completions", label: t("metrics.completions"), icon: "checkbox" },
                  { value: "xp", label: t("metrics.xp"), icon: "flash" },
                ]}
                value={field.state.value}
                onChange={field.handleChange}
              />
            )}
          </form.Field>
        )}
        <form.Field name="target">
          {(field) => (
            <TextField
              label={t(`target.${metric}`)}
              inputMode="numeric"
              value={field.state.value}
              onChangeText={field.handleChange}
              hint={dailyShare === null ? undefined : t("dailyShare", { amount: dailyShare })}
              error={
                field.state.meta.isValid
                  ? undefined
                  : t("invalidTarget", { max: MAX_CHALLENGE_TARGET })
              }
            />
          )}
        </form.Field>
      </TitledSection>
      <form.Field name="endDate">
        {(endField) => (
          <TitledSection title={t("dates")}>
            <View>
              <ListCard>
                {!hasStarted && (
                  <form.Field name="startDate">
                    {(field) => (
                      <DateTimeRow
                        mode="date"
                        icon="play"
                        title={t("startDate")}
                        minDate={today}
                        value={field.state.value}
                        onChange={field.handleChange}
                      />
                    )}
                  </form.Field>
                )}
                <DateTimeRow
                  mode="date"
                  icon="flag"
                  iconColor="success"
                  title={t("endDate")}
                  minDate={today}
                  value={endField.state.value}
                  onChange={endField.handleChange}
                />
              </ListCard>
              {hasDateError && (
                <View
                  className="absolute inset-0 rounded-card border-2 border-danger"
                  style={{ pointerEvents: "none" }}
                />
              )}
            </View>
            {hasDateError && <FieldError message={t("invalidEndDate")} />}
          </TitledSection>
        )}
      </form.Field>
      {hasStarted && <Banner icon="lock-closed-outline" text={t("fixedFields")} />}
      {!challenge && (
        <form.Field name="scope">
          {(field) => <ScopeField value={field.state.value} onChange={field.handleChange} />}
        </form.Field>
      )}
      {!challenge && scope === "selected" && (
        <TitledSection title={t("ownTasks")}>
          <form.Field name="taskIds">
            {(field) => <TaskPicker taskIds={field.state.value} onChange={field.handleChange} />}
          </form.Field>
        </TitledSection>
      )}
    </FormSheet>
  );
}
