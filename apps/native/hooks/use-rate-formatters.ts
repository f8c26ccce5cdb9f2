import { useTranslation } from "react-i18next";

import { RECENT_DAY_COUNT, type CompletionRate } from "@/domain/progress/completion-rate";

import { useNumberFormatters } from "./use-number-formatters";

type RateFormatters = {
  recentPeriodLabel: string;
  formatRate: (rate: CompletionRate) => string;
  formatCounts: (rate: CompletionRate) => string;
};

export function useRateFormatters(): RateFormatters {
  const { t } = useTranslation("common", { keyPrefix: "rate" });
  const { formatPercent } = useNumberFormatters();
  return {
    recentPeriodLabel: t("recentDays", { count: RECENT_DAY_COUNT }),
    formatRate: ({ percent }) => formatPercent(percent),
    formatCounts: ({ doneCount, dueCount }) =>
      dueCount === 0 ? t("empty") : t("summary", { doneCount, dueCount }),
  };
}
