import { revalidateLogic, useForm } from "@tanstack/react-form";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { FormSheet } from "@/components/ui/form-sheet";
import { FormTextField } from "@/components/ui/form-text-field";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { useCurrentOverlay, useOpenOverlay } from "@/contexts/overlay-context";
import { restoreDraft } from "@/domain/capsules";
import { createRequiredTextSchema, TEXT_LIMITS } from "@/domain/text-limits";
import { CAPSULE_DRAFT } from "@/stores/capsule-writes";

import { OpenDateField } from "./open-date-field";
import { SealConfirmationSheet } from "./seal-confirmation-sheet";

/** Every change is stored as the draft, so closing the editor loses nothing and asks nothing. */
export function CapsuleEditor(): ReactNode {
  const { t } = useTranslation("capsules", { keyPrefix: "editor" });
  const { deviceValues } = useAccount();
  const openOverlay = useOpenOverlay();
  const { closeOverlay } = useCurrentOverlay();
  const today = useAccountState((state) => state.today);
  const [defaultValues] = useState(() => restoreDraft(deviceValues.getValue(CAPSULE_DRAFT), today));

  const schema = z.object({
    body: createRequiredTextSchema(TEXT_LIMITS.capsuleBody),
    openOn: z.string().refine((date) => date > today, t("dateTooEarly")),
  });
  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    listeners: {
      onChange({ formApi }) {
        const draft = formApi.state.values;
        deviceValues.setValue(CAPSULE_DRAFT, draft.body.trim() ? draft : null);
      },
    },
    onSubmit: ({ value }) =>
      openOverlay(<SealConfirmationSheet draft={value} onSealed={closeOverlay} />),
  });

  return (
    <FormSheet
      title={t("title")}
      subtitle={t("subtitle")}
      isEdited={false}
      footer={<Button icon="lock-closed" label={t("seal")} onPress={form.handleSubmit} />}
    >
      <form.Field name="body">
        {(field) => (
          <FormTextField
            field={field}
            multiline
            label={t("body")}
            placeholder={t("placeholder")}
            maxLength={TEXT_LIMITS.capsuleBody}
            className="h-[34vh] text-[17px] leading-[26px]"
          />
        )}
      </form.Field>
      <form.Field name="openOn">
        {({ state, handleChange }) => (
          <OpenDateField
            value={state.value}
            error={state.meta.errors[0]?.message}
            onChange={handleChange}
          />
        )}
      </form.Field>
    </FormSheet>
  );
}
