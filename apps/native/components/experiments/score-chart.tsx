import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { ColumnChart, type ChartColumn } from "@/components/ui/column-chart";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/contexts/services-context";
import { MAX_SCORE, type DailyScore } from "@/domain/experiments";

import { useVariantColors } from "./variant-mark";

// More columns than this leave no room for their letters, so the chart takes two rows.
const MAX_ROW_LENGTH = 15;

/** One column for each of the planned `days`. */
export function ScoreChart({
  logs,
  days,
}: {
  logs: readonly DailyScore[];
  days: number;
}): ReactNode {
  const { t } = useTranslation("experiments", { keyPrefix: "detail" });
  const { formatDate } = useFormatters();
  const colorByVariant = useVariantColors();

  function buildColumn(index: number): ChartColumn {
    const key = String(index);
    const log = logs[index];
    if (!log) {
      const accessibilityLabel = t("emptyBar", { number: index + 1 });
      return { key, accessibilityLabel, fraction: 0, color: "border" };
    }
    const { date, variant, score } = log;
    return {
      key,
      accessibilityLabel: t("bar", { date: formatDate(date, "dayAndMonth"), variant, score }),
      fraction: score / MAX_SCORE,
      color: colorByVariant[variant],
      axisText: variant,
      valueText: String(score),
    };
  }

  const columns = Array.from({ length: days }, (_, index) => buildColumn(index));
  const half = Math.ceil(days / 2);
  const rows = days > MAX_ROW_LENGTH ? [columns.slice(0, half), columns.slice(half)] : [columns];
  return (
    <Card className="gap-2 pb-3.5">
      <View className="flex-row items-center justify-between">
        <Text role="heading" variant="row">
          {t("chart")}
        </Text>
        <Text variant="caption" color="muted">
          {t("scale", { max: MAX_SCORE })}
        </Text>
      </View>
      {rows.map((row, index) => (
        <ColumnChart key={index} columns={row} barHeight={110 / rows.length} textColor="muted" />
      ))}
    </Card>
  );
}
