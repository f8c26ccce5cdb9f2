import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CoachReportCard } from "@/components/coach/coach-report-card";
import type { CoachReportRequest } from "@/components/coach/use-coach-report-request";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { FigureCard } from "@/components/ui/figures";
import { ListCard, ListRow } from "@/components/ui/list";
import { ProgressBar } from "@/components/ui/progress";
import { TitledSection } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { Review } from "@/domain/reviews";
import { useNumberFormatters } from "@/hooks/use-number-formatters";

import { ReviewHero } from "./review-hero";
import { useReviewText, type RateRow } from "./use-review-text";
import { useUpdatedText } from "./use-updated-text";

type Props = { review: Review; request: CoachReportRequest };

export function ReviewDetails({ review, request }: Props): ReactNode {
  const { t } = useTranslation("reviews");
  const text = useReviewText(review.stats);
  const updatedText = useUpdatedText(review.stats.generatedAt);
  return (
    <>
      {request.hasFailed && review.aiSummary !== null && (
        <Banner icon="cloud-offline-outline" text={t("refreshFailed")} />
      )}
      <ReviewHero review={review} text={text} />
      <View className="flex-row flex-wrap gap-2">
        {text.figures.map(({ label, value }) => (
          <FigureCard key={label} value={value} label={label} className="min-w-[30%] grow" />
        ))}
      </View>
      <CoachReportCard title={t("summary")} markdown={review.aiSummary} request={request} />
      {text.sections.map(({ title, rows, hasBars }) => (
        <TitledSection key={title} title={title}>
          <ListCard>
            {rows.map((row) => (
              <RateListRow key={row.key} row={row} hasBar={hasBars} />
            ))}
          </ListCard>
        </TitledSection>
      ))}
      <View>
        <Text variant="caption" color="muted" className="text-center">
          {updatedText}
        </Text>
        <Button
          variant="text"
          size="small"
          icon="refresh"
          label={t("refresh")}
          isLoading={request.isLoading}
          onPress={request.sendRequest}
        />
      </View>
    </>
  );
}

function RateListRow({ row, hasBar }: { row: RateRow; hasBar: boolean }): ReactNode {
  const { formatPercent } = useNumberFormatters();
  const { title, details, percent, icon, iconColor } = row;
  return (
    <View>
      <ListRow
        icon={icon}
        iconColor={iconColor}
        title={title}
        subtitle={details}
        trailing={<Text variant="row">{formatPercent(percent)}</Text>}
      />
      {hasBar && (
        <View className="pb-3.5">
          <ProgressBar label={title} color={iconColor} fraction={percent / 100} />
        </View>
      )}
    </View>
  );
}
