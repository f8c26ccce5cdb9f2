import { useTranslation } from "react-i18next";

import { getErrorCode } from "@/api/errors";
import { useErrorMessage } from "@/hooks/use-error-message";

/** Returns the user text for `error`, or undefined if there is no error. */
export function useSocialErrorMessage(error: Error | null): string | undefined {
  const { t } = useTranslation("social");
  const getErrorMessage = useErrorMessage();
  if (!error) return undefined;
  return t(`errors.${getErrorCode(error)}`, { defaultValue: getErrorMessage(error) });
}
