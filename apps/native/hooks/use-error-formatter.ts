import { useTranslation } from "react-i18next";

import { isConnectionError } from "@/api/errors";

/** Returns a function that formats a request error for which a screen has no specific message. */
export function useErrorFormatter(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => t(isConnectionError(error) ? "errors.offline" : "errors.unknown");
}
