import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { ErrorBanner } from "@/components/ui/error-banner";

import type { Purchase } from "./use-purchase";

/** Shows the outcome of the last purchase or restore. */
export function PurchaseBanner({ purchase }: { purchase: Purchase }): ReactNode {
  const { t } = useTranslation("paywall");
  const { runningType, outcome, pendingReceipt } = purchase;
  if (runningType !== null) return null;
  if (pendingReceipt !== null) return <Banner icon="time-outline" text={t("pending.message")} />;

  switch (outcome) {
    case undefined:
    case "pending":
      return null;
    case "rejected":
    case "purchaseFailed":
    case "restoreFailed":
      return <ErrorBanner text={t(`outcomes.${outcome}`)} />;
    default:
      return <Banner icon="information-circle-outline" text={t(`outcomes.${outcome}`)} />;
  }
}
