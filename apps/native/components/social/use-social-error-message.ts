import { useTranslation } from "react-i18next";

import { getErrorCode } from "@/api/errors";
import { useErrorFormatter } from "@/hooks/use-error-formatter";

/** Returns the user text for `error`, or undefined if there is no error. */
export function useSocialErrorMessage(error: Error | null): string | undefined {
  const { t } = useTranslation("social");
  const formatError = useErrorFormatter();
  if (!error) return undefined;
  return t(`errors.${getErrorCode(error)}`, { defaultValue: formatError(error) });
}
