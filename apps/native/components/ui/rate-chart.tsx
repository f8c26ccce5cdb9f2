import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { CompletionRate } from "@/domain/progress/completion-rate";
import { useRateFormatters } from "@/hooks/use-rate-formatters";

import { Card } from "./card";
import { ColumnChart, type ChartColumn } from "./column-chart";

type Bar = { label: string; shortLabel: string; rate: CompletionRate };

export function RateChart({ bars }: { bars: Bar[] }): ReactNode {
  const { t } = useTranslation("common", { keyPrefix: "rate" });
  const { formatRate } = useRateFormatters();
  const columns = bars.map(({ label, shortLabel, rate }): ChartColumn => ({
    key: label,
    accessibilityLabel: t("bar", {
      label,
      value: rate.percent === null ? t("notDue") : formatRate(rate),
    }),
    fraction: (rate.percent ?? 0) / 100,
    color: "accent",
    axisText: shortLabel,
    valueText: formatRate(rate),
  }));

  return (
    <Card className="px-3 py-3.5">
      <ColumnChart hasTracks columns={columns} barHeight={96} textColor="muted" />
    </Card>
  );
}
