import type { UseMutationResult } from "@tanstack/react-query";
import { clsx } from "clsx";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getErrorCode } from "@/api/errors";
import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/text-field";
import { parseCode } from "@/domain/social/codes";

import { useSocialErrorMessage } from "./use-social-error-message";

type Props<Result> = {
  kind: "friend" | "invite";
  initialCode: string;
  mutation: UseMutationResult<Result, Error, string>;
};

/** Passes a well-formed code to `mutation`, and keeps the text until that succeeds. */
export function CodeField<Result>({ kind, initialCode, mutation }: Props<Result>): ReactNode {
  const { t } = useTranslation("social", { keyPrefix: "code" });
  const [text, setText] = useState(initialCode);
  const [isMalformed, setIsMalformed] = useState(false);
  const requestErrorMessage = useSocialErrorMessage(mutation.error);

  function getErrorMessage(): string | undefined {
    if (isMalformed) return t("malformed");
    if (getErrorCode(mutation.error) === "code_not_found") return t(`${kind}.notFound`);
    return requestErrorMessage;
  }

  function handleChange(nextText: string): void {
    setText(nextText);
    setIsMalformed(false);
    if (mutation.isError) mutation.reset();
  }

  function handleSubmit(): void {
    const code = parseCode(text);
    setIsMalformed(code === null);
    if (code && !mutation.isPending) mutation.mutate(code, { onSuccess: () => setText("") });
  }

  return (
    <TextField
      label={t(`${kind}.label`)}
      placeholder={t("placeholder")}
      value={text}
      error={getErrorMessage()}
      onChangeText={handleChange}
      onSubmitEditing={handleSubmit}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="go"
      className={clsx(text !== "" && "font-bold tracking-[3px]")}
      trailing={
        <Button
          size="small"
          label={t(`${kind}.submit`)}
          isLoading={mutation.isPending}
          onPress={handleSubmit}
        />
      }
    />
  );
}
