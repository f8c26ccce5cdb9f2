import { useTranslation } from "react-i18next";

import { RECENT_DAY_COUNT, type CompletionRate } from "@/domain/completion-rate";

type RateText = {
  recentPeriodLabel: string;
  formatPercent: (rate: CompletionRate) => string;
  formatCounts: (rate: CompletionRate) => string;
};

export function useRateText(): RateText {
  const { t } = useTranslation("calendar", { keyPrefix: "rate" });
  return {
    recentPeriodLabel: t("recentDays", { count: RECENT_DAY_COUNT }),
    formatPercent: ({ percent }) => (percent === null ? t("none") : t("percent", { percent })),
    formatCounts: ({ doneCount, dueCount }) =>
      dueCount === 0 ? t("empty") : t("summary", { doneCount, dueCount }),
  };
}
