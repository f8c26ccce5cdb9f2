import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MarkdownIt } from "react-native-markdown-display";

import { IconButton } from "@/components/ui/icon-button";
import { joinDetails } from "@/components/ui/join-details";
import { useServices } from "@/contexts/services-context";
import { useShowToast } from "@/contexts/toast-context";
import type { Html } from "@/domain/printing/html";
import {
  renderFigures,
  renderPrintablePage,
  renderRateBar,
  renderSection,
  renderTable,
} from "@/domain/printing/printable-page";
import type { Review } from "@/domain/reviews";

import { usePeriodFormatter } from "./use-period-formatter";
import { useReviewText, type RateRow } from "./use-review-text";
import { useUpdatedText } from "./use-updated-text";

/** The parser escapes all text. Without their rules, links, images and raw HTML stay text too. */
function renderMarkdown(markdown: string): Html {
  const parser = new MarkdownIt("zero").enable(["emphasis", "entity", "escape", "list"]);
  return { markup: parser.render(markdown) };
}

export function ShareReviewButton({ review }: { review: Review }): ReactNode {
  const { t } = useTranslation(["reviews", "common"]);
  const { files, sharing } = useServices();
  const showToast = useShowToast();
  const formatPeriod = usePeriodFormatter();
  const { rate, taskCount, change, figures, sections } = useReviewText(review.stats);
  const updatedText = useUpdatedText(review.stats.generatedAt);

  function renderRateTable(rows: readonly RateRow[]): Html {
    return renderTable(
      [t("columns.name"), t("columns.details"), t("columns.rate")],
      rows.map((row) => [row.title, row.details, renderRateBar(row.percent / 100)]),
    );
  }

  function renderPage(): string {
    return renderPrintablePage({
      overline: t(`documentTitle.${review.period}`),
      title: formatPeriod(review),
      subtitle: joinDetails([taskCount, change && `${change.text} ${change.baseline}`]),
      body: [
        renderFigures([{ label: t("figures.rate"), value: rate }, ...figures]),
        review.aiSummary && renderSection(t("summary"), renderMarkdown(review.aiSummary)),
        sections.map(({ title, rows }) => renderSection(title, renderRateTable(rows))),
      ],
      footer: joinDetails([t("common:appName"), updatedText]),
    });
  }

  const { mutate: shareReview, isPending } = useMutation({
    mutationFn: async () =>
      sharing.shareFile({
        name: `emberday-${review.period}-${review.startDate}.pdf`,
        mimeType: "application/pdf",
        bytes: await files.renderPdf(renderPage()),
      }),
    onError: () => showToast({ message: t("shareFailed") }),
  });

  return (
    <IconButton
      icon="share-outline"
      label={t("share")}
      isDisabled={isPending}
      onPress={shareReview}
    />
  );
}
