import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { TimezonePicker } from "@/components/profile/timezone-picker";
import { Button } from "@/components/ui/button";
import { FormSheet } from "@/components/ui/form-sheet";
import { FormTextField } from "@/components/ui/form-text-field";
import { useCurrentOverlay } from "@/contexts/overlay-context";
import { createRequiredTextSchema, TEXT_LIMITS } from "@/domain/text-limits";

const nameFormSchema = z.object({ name: createRequiredTextSchema(TEXT_LIMITS.displayName) });

type Props = { initialValue: string; onSave: (value: string) => void };

export function NameEditor({ initialValue, onSave }: Props): ReactNode {
  const { t } = useTranslation(["settings", "common", "onboarding"]);
  const { closeOverlay } = useCurrentOverlay();
  const form = useForm({
    defaultValues: { name: initialValue },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: nameFormSchema },
    onSubmit({ value }) {
      onSave(value.name.trim());
      closeOverlay();
    },
  });
  const isEdited = useStore(form.store, (state) => !state.isDefaultValue);

  return (
    <FormSheet
      title={t("profile.name")}
      subtitle={t("onboarding:name.subtitle")}
      isEdited={isEdited}
      footer={<Button label={t("common:actions.save")} onPress={form.handleSubmit} />}
    >
      <form.Field name="name">
        {(field) => (
          <FormTextField
            field={field}
            label={t("onboarding:name.label")}
            maxLength={TEXT_LIMITS.displayName}
            autoCapitalize="words"
            returnKeyType="done"
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.Field>
    </FormSheet>
  );
}

export function TimezoneEditor({ initialValue, onSave }: Props): ReactNode {
  const { t } = useTranslation(["settings", "common"]);
  const { closeOverlay } = useCurrentOverlay();
  const [timezone, setTimezone] = useState(initialValue);

  function handleSave(): void {
    onSave(timezone);
    closeOverlay();
  }

  return (
    <FormSheet
      title={t("profile.timezone")}
      subtitle={t("profile.timezoneHint")}
      isEdited={timezone !== initialValue}
      footer={<Button label={t("common:actions.save")} onPress={handleSave} />}
    >
      <TimezonePicker value={timezone} onChange={setTimezone} />
    </FormSheet>
  );
}
