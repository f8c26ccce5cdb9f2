import { useTranslation } from "react-i18next";

import { useAccountState } from "@/contexts/account-context";
import type { Challenge } from "@/domain/social/challenges";
import { getLocalDate } from "@/domain/time/dates";
import { useDayFormatters } from "@/hooks/use-day-formatters";

type ChallengeFormatters = {
  formatAmount: (metric: Challenge["metric"], count: number) => string;
  formatTiming: (challenge: Challenge) => string;
};

export function useChallengeFormatters(): ChallengeFormatters {
  const { t } = useTranslation("social", { keyPrefix: "challenge" });
  const { formatDay } = useDayFormatters();
  const timezone = useAccountState((state) => state.profile.timezone);

  function formatTiming({ status, startDate, endDate, endedEarlyAt, ownPace }: Challenge): string {
    // `daysLeft` excludes today, but the text includes it, as `requiredPerDay` does.
    if (ownPace)
      return ownPace.daysLeft === 0 ? t("lastDay") : t("daysLeft", { count: ownPace.daysLeft + 1 });
    if (status === "upcoming")
      return t("startsOn", { date: formatDay(startDate, "shortDayAndMonth") });
    if (endedEarlyAt)
      return t("endedEarlyOn", {
        date: formatDay(getLocalDate(endedEarlyAt, timezone), "shortDayAndMonth"),
      });
    return t("endedOn", { date: formatDay(endDate, "shortDayAndMonth") });
  }

  return {
    formatAmount: (metric, count) => t(`amount.${metric}`, { count }),
    formatTiming,
  };
}
