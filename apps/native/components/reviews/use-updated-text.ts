import { useTranslation } from "react-i18next";

import { useAccountState } from "@/contexts/account-context";
import { useFormatters } from "@/contexts/services-context";
import { getLocalDate, getLocalTime } from "@/domain/time/dates";

export function useUpdatedText(generatedAt: string): string {
  const { t } = useTranslation("reviews");
  const { formatDate, formatTime } = useFormatters();
  const timezone = useAccountState((state) => state.profile.timezone);
  return t("updated", {
    date: formatDate(getLocalDate(generatedAt, timezone), "shortFullDate"),
    time: formatTime(getLocalTime(generatedAt, timezone)),
  });
}
