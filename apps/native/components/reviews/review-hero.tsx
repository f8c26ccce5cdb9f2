import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { ColumnChart, type ChartColumn } from "@/components/ui/column-chart";
import { HeroCard } from "@/components/ui/hero-card";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/contexts/services-context";
import type { Review } from "@/domain/reviews";
import type { IsoDate } from "@/domain/time/dates";
import { useNumberFormatters } from "@/hooks/use-number-formatters";

import type { ReviewText } from "./use-review-text";

const MONTH_AXIS_INTERVAL = 7;

export function ReviewHero({ review, text }: { review: Review; text: ReviewText }): ReactNode {
  const { rate, taskCount, change } = text;
  return (
    <HeroCard className="gap-4 pt-4 pb-3.5">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-1">
          <Text variant="display" color="white">
            {rate}
          </Text>
          {change && (
            <Badge
              color="white"
              icon={change.icon}
              text={change.text}
              accessibilityLabel={`${change.text} ${change.baseline}`}
            />
          )}
        </View>
        <Text weight="bold" color="white">
          {taskCount}
        </Text>
      </View>
      <PeriodChart review={review} />
    </HeroCard>
  );
}

function PeriodChart({ review: { period, stats } }: { review: Review }): ReactNode {
  const { t } = useTranslation("reviews");
  const { formatDate } = useFormatters();
  const { formatPercent } = useNumberFormatters();

  function getAxisText(date: IsoDate, index: number): string | undefined {
    if (period === "month")
      return index % MONTH_AXIS_INTERVAL === 0 ? String(index + 1) : undefined;
    return formatDate(date, period === "week" ? "narrowWeekday" : "narrowMonth");
  }

  const maxPercent = Math.max(...stats.chart.map(({ percent }) => percent ?? 0));
  const columns = stats.chart.map(({ startDate, percent }, index): ChartColumn => {
    const dateText = formatDate(startDate, period === "year" ? "month" : "weekdayAndDate");
    const rateText = percent === null ? t("tasks", { count: 0 }) : formatPercent(percent);
    return {
      key: startDate,
      accessibilityLabel: `${dateText}: ${rateText}`,
      fraction: (percent ?? 0) / 100,
      color: "white",
      opacity: getBarOpacity(percent, maxPercent),
      axisText: getAxisText(startDate, index),
    };
  });
  return <ColumnChart columns={columns} barHeight={88} textColor="white" />;
}

function getBarOpacity(percent: number | null, maxPercent: number): number {
  if (percent === null) return 0.2;
  return percent === maxPercent ? 1 : 0.55;
}
