import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { HeroFigure } from "@/components/ui/figures";
import { HeroCard } from "@/components/ui/hero-card";
import { joinDetails } from "@/components/ui/join-details";
import { NoticeCard } from "@/components/ui/notice-card";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/contexts/services-context";
import { TEXT_LIMITS } from "@/domain/text-limits";
import { useNumberFormatters } from "@/hooks/use-number-formatters";
import { ADJUSTMENTS } from "@/import-export/import-data";
import type { ImportPlan } from "@/import-export/import-plan";

export function ImportTotals({ plan }: { plan: ImportPlan }): ReactNode {
  const { t } = useTranslation("importExport");
  const { formatDate } = useFormatters();
  const { formatNumber } = useNumberFormatters();
  const [start, end] = [plan.completions[0], plan.completions.at(-1)].map(
    (completion) => completion && formatDate(completion.date, "monthAndYear"),
  );
  const details = joinDetails([
    start === end ? start : t("preview.period", { start, end }),
    plan.goals.length > 0 && t("preview.goalCount", { count: plan.goals.length }),
  ]);
  const totals = [
    { name: "tasks", count: plan.tasks.length },
    { name: "completions", count: plan.doneCount },
  ] as const;

  return (
    <HeroCard className="gap-2">
      <Text variant="overline" color="white">
        {t("preview.source", { source: t(`sources.${plan.format}.name`) })}
      </Text>
      <View className="flex-row flex-wrap gap-x-8">
        {totals.map(({ name, count }) => (
          <HeroFigure
            key={name}
            isLarge
            value={formatNumber(count)}
            label={t(`preview.${name}`, { count })}
          />
        ))}
      </View>
      {details !== "" && (
        <Text variant="caption" color="white">
          {details}
        </Text>
      )}
    </HeroCard>
  );
}

export function ImportAdjustments({ plan }: { plan: ImportPlan }): ReactNode {
  const { t } = useTranslation("importExport");
  const messages = [
    ...ADJUSTMENTS.flatMap((adjustment) => {
      const count = plan.adjustmentCounts[adjustment];
      return count ? [t(`adjustments.${adjustment}`, { count, limits: TEXT_LIMITS })] : [];
    }),
    ...(plan.format === "emberday" ? [t("preview.backupScope")] : []),
    t("preview.noXp"),
  ];
  return (
    <NoticeCard icon="information-circle" title={t("preview.notes")}>
      {messages.map((message) => (
        <View key={message} className="flex-row gap-1.5">
          <Text aria-hidden variant="caption" color="accent" className="w-[15px] text-center">
            •
          </Text>
          <Text variant="caption" className="flex-1">
            {message}
          </Text>
        </View>
      ))}
    </NoticeCard>
  );
}
