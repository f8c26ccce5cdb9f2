import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { MarkdownText } from "@/components/ui/markdown-text";
import { NoticeCard } from "@/components/ui/notice-card";
import { SkeletonBlock } from "@/components/ui/skeleton-block";
import { Text } from "@/components/ui/text";
import { useAccountState } from "@/contexts/account-context";

import type { CoachReportRequest } from "./use-coach-report-request";

type ContentProps = {
  markdown: string | null;
  request: CoachReportRequest;
  /** Offers a report that is not requested automatically. */
  prompt?: { message: string; actionLabel: string };
};

/** The coach's text for a review or an insight. Without Pro, only a stored one is shown. */
export function CoachReportCard({ title, ...props }: ContentProps & { title: string }): ReactNode {
  const isPro = useAccountState((state) => state.isPro);
  if (!isPro && !props.markdown) return null;
  return (
    <NoticeCard icon="sparkles" title={title}>
      <ReportContent {...props} />
    </NoticeCard>
  );
}

function ReportContent({ markdown, request, prompt }: ContentProps): ReactNode {
  const { t } = useTranslation(["coach", "common"]);
  if (markdown) return <MarkdownText>{markdown}</MarkdownText>;
  if (request.isLoading) {
    return (
      <View accessible aria-busy aria-label={t("reportLoading")} className="gap-2.5 py-1">
        <SkeletonBlock className="h-3 rounded-full" />
        <SkeletonBlock className="h-3 rounded-full" />
        <SkeletonBlock className="h-3 w-3/5 rounded-full" />
      </View>
    );
  }

  const retryPrompt = {
    message: t(request.isOffline ? "offline" : "unavailable"),
    actionLabel: t("common:actions.retry"),
  };
  const { message, actionLabel } = prompt && !request.hasFailed ? prompt : retryPrompt;
  return (
    <>
      <Text aria-live="polite">{message}</Text>
      <Button size="small" label={actionLabel} onPress={request.sendRequest} />
    </>
  );
}
