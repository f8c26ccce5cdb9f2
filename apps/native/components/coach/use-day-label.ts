import { useTranslation } from "react-i18next";

import { useAccountState } from "@/contexts/account-context";
import { useFormatters } from "@/contexts/services-context";
import { addDays, type IsoDate } from "@/domain/dates";

/** Returns a function that names a date relative to today. */
export function useDayLabel(): (date: IsoDate) => string {
  const { t } = useTranslation("coach", { keyPrefix: "days" });
  const { formatDate } = useFormatters();
  const today = useAccountState((state) => state.today);
  return (date) => {
    if (date === today) return t("today");
    if (date === addDays(today, -1)) return t("yesterday");
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDate(date, isCurrentYear ? "weekdayAndDate" : "fullDate");
  };
}
