import { useTranslation } from "react-i18next";

import { isConnectionError } from "@/api/errors";

/** Returns a function that words a failed request for which a screen has no specific message. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => t(isConnectionError(error) ? "errors.offline" : "errors.unknown");
}
