import { useTranslation } from "react-i18next";

import { useAccountState } from "@/contexts/account-context";
import { useFormatters } from "@/contexts/services-context";
import type { Challenge } from "@/domain/challenges";
import { getLocalDate, type IsoDate } from "@/domain/dates";

type ChallengeFormatters = {
  formatAmount: (metric: Challenge["metric"], count: number) => string;
  /** Includes the year unless it is the current one. */
  formatDay: (date: IsoDate) => string;
  formatTiming: (challenge: Challenge) => string;
};

export function useChallengeFormatters(): ChallengeFormatters {
  const { t } = useTranslation("social", { keyPrefix: "challenge" });
  const { formatDate } = useFormatters();
  const currentYear = useAccountState((state) => state.today.slice(0, 4));
  const timezone = useAccountState((state) => state.profile.timezone);

  function formatDay(date: IsoDate): string {
    return formatDate(date, date.startsWith(currentYear) ? "shortDayAndMonth" : "shortFullDate");
  }

  function formatTiming({ status, startDate, endDate, endedEarlyAt, ownPace }: Challenge): string {
    if (ownPace)
      return ownPace.daysLeft === 0 ? t("lastDay") : t("daysLeft", { count: ownPace.daysLeft });
    if (status === "upcoming") return t("startsOn", { date: formatDay(startDate) });
    if (endedEarlyAt)
      return t("endedEarlyOn", { date: formatDay(getLocalDate(endedEarlyAt, timezone)) });
    return t("endedOn", { date: formatDay(endDate) });
  }

  return {
    formatAmount: (metric, count) => t(`amount.${metric}`, { count }),
    formatDay,
    formatTiming,
  };
}
