import { useStore, type AnyFieldApi } from "@tanstack/react-form";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { countCodePoints } from "@/domain/text-limits";
import { useTextIssueFormatter } from "@/hooks/use-text-issue-formatter";

import { TextField, type TextFieldProps } from "./text-field";

type Props = TextFieldProps & { field: AnyFieldApi; maxLength: number };

/** Binds a text field to a form. Text past `maxLength` is kept, and the form's schema refuses it. */
export function FormTextField({ field, maxLength, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const formatIssue = useTextIssueFormatter(maxLength);
  const value: string = useStore(field.store, (state) => state.value);
  const issue: string | undefined = useStore(field.store, (state) => state.meta.errors[0]?.message);
  return (
    <TextField
      value={value}
      onChangeText={field.handleChange}
      hint={t("textLength", { length: countCodePoints(value), maxLength })}
      error={formatIssue(issue)}
      {...props}
    />
  );
}
