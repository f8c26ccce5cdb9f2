import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ErrorBanner } from "@/components/ui/error-banner";
import { SkeletonBlock } from "@/components/ui/skeleton-block";
import { useAccount } from "@/contexts/account-context";
import { useCurrentOverlay } from "@/contexts/overlay-context";
import { useSyncStatus } from "@/hooks/use-sync-status";

import { PlanPicker } from "./plan-picker";
import { useBillingPlans } from "./use-billing-plans";
import type { Purchase } from "./use-purchase";

/** The plans with their purchase button, or the reason why nothing can be bought. */
export function CheckoutPanel({ purchase }: { purchase: Purchase }): ReactNode {
  const { t } = useTranslation(["paywall", "common"]);
  const { closeOverlay } = useCurrentOverlay();
  const { syncEngine } = useAccount();
  const isOffline = useSyncStatus("failure") === "offline";
  const plans = useBillingPlans();
  const { pendingReceipt, runningType, startRequest } = purchase;

  function reloadPlans(): void {
    void syncEngine.syncNow();
    void plans.refetch();
  }

  if (pendingReceipt !== null) {
    return (
      <Button
        label={t("pending.action")}
        isLoading={runningType !== null}
        onPress={() => startRequest({ type: "redeem", receipt: pendingReceipt })}
      />
    );
  }
  if (isOffline || plans.isError) {
    return (
      <>
        {isOffline ? (
          <Banner icon="cloud-offline-outline" text={t("plans.offline")} />
        ) : (
          <ErrorBanner text={t("plans.failed")} />
        )}
        <Button icon="refresh" label={t("common:actions.retry")} onPress={reloadPlans} />
      </>
    );
  }
  if (plans.isPending) return <CheckoutSkeleton />;

  const [defaultPlan] = plans.data;
  if (!defaultPlan) {
    return (
      <>
        <Banner icon="storefront-outline" text={t("plans.unavailable")} />
        <Button label={t("plans.continueFree")} onPress={closeOverlay} />
      </>
    );
  }
  return <PlanPicker plans={plans.data} defaultPlan={defaultPlan} purchase={purchase} />;
}

function CheckoutSkeleton(): ReactNode {
  const { t } = useTranslation("paywall");
  return (
    <View accessible aria-busy aria-label={t("plans.loading")} className="gap-3 pt-2">
      <View className="flex-row gap-2">
        {["yearly", "monthly"].map((planId) => (
          <View key={planId} className="flex-1">
            <SkeletonBlock className="h-[98px] rounded-card" />
          </View>
        ))}
      </View>
      <SkeletonBlock className="h-14 rounded-button" />
      <SkeletonBlock className="my-[3px] h-3 w-3/5 self-center rounded-full" />
    </View>
  );
}
