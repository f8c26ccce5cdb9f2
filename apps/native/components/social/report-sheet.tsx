import { useForm, useStore } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getErrorCode } from "@/api/errors";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ChipGroup } from "@/components/ui/chip-group";
import { FieldError } from "@/components/ui/field-error";
import { FormSheet } from "@/components/ui/form-sheet";
import { FormTextField } from "@/components/ui/form-text-field";
import { TitledSection } from "@/components/ui/section";
import { useAccount } from "@/contexts/account-context";
import { useCurrentOverlay } from "@/contexts/overlay-context";
import { useShowToast } from "@/contexts/toast-context";
import type { Schemas } from "@/domain/rows";
import { createOptionalTextSchema, TEXT_LIMITS } from "@/domain/text-limits";
import { useErrorFormatter } from "@/hooks/use-error-formatter";

type ReportValues = { reason: Schemas["ReportRequest"]["reason"]; details: string };

const USER_REASONS = ["offensive", "harassment", "spam", "other"] as const;
const MESSAGE_REASONS = ["inaccurate", "harmful", "offensive", "other"] as const;

const detailsSchema = createOptionalTextSchema(TEXT_LIMITS.note);

type Props = { target: { userId: string } | { chatMessageId: string } };

/** Reports a user or a coach reply to the server's operator. */
export function ReportSheet({ target }: Props): ReactNode {
  const { t } = useTranslation("social", { keyPrefix: "report" });
  const { api } = useAccount();
  const { closeOverlay } = useCurrentOverlay();
  const showToast = useShowToast();
  const formatError = useErrorFormatter();
  const isUser = "userId" in target;
  const reasons = isUser ? USER_REASONS : MESSAGE_REASONS;

  const { mutate, isPending, error } = useMutation({
    mutationFn: ({ reason, details }: ReportValues) =>
      api.POST("/reports", { body: { ...target, reason, details: details.trim() || null } }),
    onSuccess() {
      closeOverlay();
      showToast({ message: t("sent") });
    },
  });
  const defaultValues: ReportValues = { reason: reasons[0], details: "" };
  const form = useForm({ defaultValues, onSubmit: ({ value }) => mutate(value) });
  const isEdited = useStore(form.store, ({ values }) => values.details !== "");
  const isRateLimited = getErrorCode(error) === "too_many_attempts";

  return (
    <FormSheet
      title={t(isUser ? "userTitle" : "messageTitle")}
      isEdited={isEdited}
      footer={
        <>
          {error && <FieldError message={isRateLimited ? t("tooMany") : formatError(error)} />}
          <Button label={t("send")} isLoading={isPending} onPress={form.handleSubmit} />
        </>
      }
    >
      <TitledSection title={t("reason")}>
        <form.Field name="reason">
          {(field) => (
            <ChipGroup
              label={t("reason")}
              choices={reasons.map((value) => ({ value, label: t(`reasons.${value}`) }))}
              value={field.state.value}
              onChange={field.handleChange}
            />
          )}
        </form.Field>
      </TitledSection>
      <form.Field name="details" validators={{ onChange: detailsSchema }}>
        {(field) => (
          <FormTextField
            field={field}
            multiline
            label={t("details")}
            maxLength={TEXT_LIMITS.note}
          />
        )}
      </form.Field>
      <Banner icon="lock-closed-outline" text={t(isUser ? "userPrivacy" : "messagePrivacy")} />
    </FormSheet>
  );
}
