import type { ReactNode } from "react";

import { Button, type ButtonProps } from "@/components/ui/button";
import { FieldError } from "@/components/ui/field-error";

import { useSocialErrorMessage } from "./use-social-error-message";

type Props = ButtonProps & { mutation: { isPending: boolean; error: Error | null } };

/** A button that shows the progress of `mutation`, below its error if it failed. */
export function SubmitButton({ mutation, ...buttonProps }: Props): ReactNode {
  const errorMessage = useSocialErrorMessage(mutation.error);
  return (
    <>
      <FieldError message={errorMessage} />
      <Button isLoading={mutation.isPending} {...buttonProps} />
    </>
  );
}
