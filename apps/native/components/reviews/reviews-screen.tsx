import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { readResponseData } from "@/api/client";
import {
  useCoachReportRequest,
  type CoachReportRequest,
} from "@/components/coach/use-coach-report-request";
import { ProNotice } from "@/components/paywall/pro-notice";
import { useProGate } from "@/components/paywall/use-pro-gate";
import { FirstSyncGate } from "@/components/sync/first-sync-gate";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { EmptyView, ErrorView, SkeletonView } from "@/components/ui/state-views";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { getFirstStartDate } from "@/domain/habits/habits";
import {
  findReview,
  getPeriodStart,
  hasActivity,
  listPeriodStarts,
  listReviewedStarts,
  REVIEW_PERIODS,
  type Review,
  type ReviewPeriod,
} from "@/domain/reviews";
import type { IsoDate } from "@/domain/time/dates";

import { PeriodPager } from "./period-pager";
import { ReviewDetails } from "./review-details";
import { ShareReviewButton } from "./share-review-button";
import { usePeriodFormatter } from "./use-period-formatter";

export function ReviewsScreen(): ReactNode {
  const { t } = useTranslation("reviews");
  const { api, syncEngine } = useAccount();
  const formatPeriod = usePeriodFormatter();
  const { isPro, hasLapsed } = useProGate();
  const today = useAccountState((state) => state.today);
  const [period, setPeriod] = useState<ReviewPeriod>("week");
  const [selectedDates, setSelectedDates] = useState<Partial<Record<ReviewPeriod, IsoDate>>>({});

  const startDates = useAvailableStarts(period);
  const [latestDate = getPeriodStart(period, today)] = startDates;
  const startDate = startDates.find((date) => date === selectedDates[period]) ?? latestDate;
  const reviewKey = { period, startDate };
  const review = useAccountState((state) => findReview(state.reviews, reviewKey));
  const request = useCoachReportRequest({
    feature: "reviews",
    reportId: `${period}:${startDate}`,
    isAutomatic: !review?.aiSummary || review.stats.isRunning,
    fetchRows: async () => ({
      reviews: [await readResponseData(api.POST("/ai/review", { body: reviewKey }))],
    }),
  });

  return (
    <Screen
      title={t("title")}
      overline={startDates.length > 0 ? formatPeriod(reviewKey) : t("overline")}
      actions={review && hasActivity(review.stats) && <ShareReviewButton review={review} />}
    >
      <FirstSyncGate>
        <ScrollBody onRefresh={isPro ? request.refetch : syncEngine.syncNow}>
          <ProNotice feature="reviews" />
          {(isPro || hasLapsed) && (
            <SegmentedControl
              label={t("period")}
              choices={REVIEW_PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))}
              value={period}
              onChange={setPeriod}
            />
          )}
          {startDates.length > 0 && (
            <PeriodPager
              {...reviewKey}
              startDates={startDates}
              onChange={(date) => setSelectedDates({ ...selectedDates, [period]: date })}
            />
          )}
          <ReviewContent review={review} request={request} />
        </ScrollBody>
      </FirstSyncGate>
    </Screen>
  );
}

/** Pro can review each period since the first task; other accounts only read stored reviews. */
function useAvailableStarts(period: ReviewPeriod): IsoDate[] {
  return useAccountState(({ isPro, reviews, tasks, today }) => {
    if (!isPro) return listReviewedStarts(reviews, period);
    return listPeriodStarts(period, getFirstStartDate(Object.values(tasks), today), today);
  });
}

function ReviewContent({
  review,
  request,
}: {
  review?: Review;
  request: CoachReportRequest;
}): ReactNode {
  const { t } = useTranslation(["reviews", "common"]);
  const isPro = useAccountState((state) => state.isPro);
  const iconProps = { icon: "stats-chart", sideIcons: ["trophy", "sparkles"] } as const;

  if (review && hasActivity(review.stats))
    return <ReviewDetails review={review} request={request} />;
  if (!isPro)
    return (
      <EmptyView isCentered {...iconProps} title={t("intro.title")} message={t("intro.message")} />
    );
  if (request.hasFailed)
    return <ErrorView isCentered isOffline={request.isOffline} onRetry={request.sendRequest} />;
  if (!review) return <SkeletonView hasHero />;
  return (
    <EmptyView
      isCentered
      {...iconProps}
      title={t("empty.title")}
      message={t("empty.message")}
      action={{ label: t("common:actions.goToToday"), onPress: () => router.navigate("/") }}
    />
  );
}
