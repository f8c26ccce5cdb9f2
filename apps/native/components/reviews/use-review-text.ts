import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/ui/icon";
import { joinDetails } from "@/components/ui/join-details";
import { getRoutineIcon } from "@/components/ui/routine-icon";
import { useFormatters } from "@/contexts/services-context";
import type { ReviewStats } from "@/domain/reviews";
import { useDurationFormatters } from "@/hooks/use-duration-formatters";
import { useNumberFormatters } from "@/hooks/use-number-formatters";
import type { ColorName } from "@/theme/palette";

type Rate = Pick<ReviewStats, "doneCount" | "dueCount" | "percent">;

export type RateRow = {
  key: string;
  title: string;
  details: string;
  percent: number;
  icon: IconName;
  iconColor: ColorName;
};

export type ReviewText = {
  rate: string;
  taskCount: string;
  change: { text: string; icon: IconName; baseline: string } | null;
  figures: { label: string; value: string }[];
  sections: { title: string; rows: RateRow[]; hasBars: boolean }[];
};

const HIGHLIGHTS = [
  { key: "bestTask", icon: "trophy", iconColor: "success" },
  { key: "weakestTask", icon: "trending-down", iconColor: "streak" },
  { key: "bestWeekday", icon: "sunny", iconColor: "morning" },
  { key: "weakestWeekday", icon: "rainy", iconColor: "night" },
] as const;

/** Formats `stats` once, for both the screen and the PDF. */
export function useReviewText(stats: ReviewStats): ReviewText {
  const { t } = useTranslation("reviews");
  const { formatMinutes } = useDurationFormatters();
  const { formatNumber, formatPercent } = useNumberFormatters();
  const sections = useRateSections(stats);

  const hasOnlyOpenTasks = stats.dueCount === 0 && stats.openCount > 0;

  function describeChange(): ReviewText["change"] {
    const pointChange = stats.percentPointChange;
    if (pointChange === null) return null;
    const baseline = t("change.baseline", { percent: stats.previousPeriod.percent });
    if (pointChange === 0) return { text: t("change.level"), icon: "remove", baseline };
    const direction = pointChange > 0 ? "up" : "down";
    const text = t(`change.${direction}`, { count: Math.abs(pointChange) });
    return { text, icon: `trending-${direction}`, baseline };
  }

  return {
    rate: formatPercent(stats.percent),
    taskCount: joinDetails([
      !hasOnlyOpenTasks && t("tasks", { doneCount: stats.doneCount, count: stats.dueCount }),
      stats.openCount > 0 && t("openTasks", { count: stats.openCount }),
    ]),
    change: describeChange(),
    figures: [
      { label: t("figures.xp"), value: formatNumber(stats.xp) },
      {
        label: t("figures.perfectDays", { count: stats.perfectDayCount }),
        value: formatNumber(stats.perfectDayCount),
      },
      { label: t("figures.focus"), value: formatMinutes(stats.focusMinutes) },
    ],
    sections,
  };
}

function useRateSections(stats: ReviewStats): ReviewText["sections"] {
  const { t } = useTranslation("reviews");
  const { formatWeekday } = useFormatters();

  function describeRate(rate: Rate, detail?: string | false): Pick<RateRow, "details" | "percent"> {
    const fraction = t("fraction", { doneCount: rate.doneCount, dueCount: rate.dueCount });
    return { details: joinDetails([detail, fraction]), percent: rate.percent ?? 0 };
  }

  const routines = stats.routines.map((rate) => ({
    key: rate.routineId,
    title: rate.name,
    ...getRoutineIcon(rate.kind),
    ...describeRate(rate, rate.bestStreak > 1 && t("bestStreak", { count: rate.bestStreak })),
  }));
  const highlights = HIGHLIGHTS.flatMap((highlight) => {
    const rate = stats[highlight.key];
    if (!rate) return [];
    const title = "weekday" in rate ? formatWeekday(rate.weekday, "weekday") : rate.title;
    return { ...highlight, title, ...describeRate(rate, t(`highlights.${highlight.key}`)) };
  });
  const goals = stats.goals.map((rate): RateRow => ({
    key: rate.goalId,
    title: rate.title,
    icon: "flag",
    iconColor: "success",
    ...describeRate(rate),
  }));

  return [
    { title: t("routines"), rows: routines, hasBars: true },
    { title: t("highlights.title"), rows: highlights, hasBars: false },
    { title: t("goals"), rows: goals, hasBars: true },
  ].filter((section) => section.rows.length > 0);
}
