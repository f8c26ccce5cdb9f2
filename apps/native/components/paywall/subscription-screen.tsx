import { useQuery } from "@tanstack/react-query";
import { Spinner } from "heroui-native/spinner";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Button } from "@/components/ui/button";
import { HeroCard } from "@/components/ui/hero-card";
import { joinDetails } from "@/components/ui/join-details";
import { LegalLinks } from "@/components/ui/legal-links";
import { ListCard, ListRow } from "@/components/ui/list";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { TitledSection } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { useServices } from "@/contexts/services-context";
import type { BillingStatus } from "@/services/billing";

import { PRO_FEATURES } from "./pro-features";
import { PurchaseBanner } from "./purchase-banner";
import { useProEndDate } from "./use-pro-end-date";
import { useProGate } from "./use-pro-gate";
import { usePurchase } from "./use-purchase";

const STORE_SUBSCRIPTIONS_URL =
  Platform.OS === "ios"
    ? "https://apps.apple.com/account/subscriptions"
    : "https://play.google.com/store/account/subscriptions";

export function SubscriptionScreen(): ReactNode {
  const { t } = useTranslation(["paywall", "common"]);
  const { billing, device } = useServices();
  const { syncEngine } = useAccount();
  const proUntil = useAccountState((state) => state.profile.proUntil);
  const purchase = usePurchase();
  const isRestoring = purchase.runningType !== null;
  const status = useQuery({
    queryKey: ["billingStatus", proUntil],
    queryFn: billing.getStatus,
    gcTime: 0,
  });

  return (
    <Screen
      hasBackButton
      title={t("subscription.title")}
      overline={t("common:navigation.settings")}
    >
      <ScrollBody onRefresh={() => Promise.all([syncEngine.syncNow(), status.refetch()])}>
        <CurrentPlanCard status={status.data ?? null} />
        <PurchaseBanner purchase={purchase} />
        <ListCard>
          {status.data && (
            <ListRow
              icon="card"
              title={t("subscription.manage")}
              subtitle={t("subscription.manageHint")}
              onPress={() => device.openWebPage(STORE_SUBSCRIPTIONS_URL)}
            />
          )}
          <ListRow
            icon="refresh"
            title={t("subscription.restore")}
            subtitle={t(isRestoring ? "subscription.restoring" : "subscription.restoreHint")}
            trailing={isRestoring && <Spinner size="sm" />}
            onPress={isRestoring ? undefined : () => purchase.startRequest({ type: "restore" })}
          />
        </ListCard>
        <TitledSection title={t("subscription.included")}>
          <ListCard>
            {PRO_FEATURES.map(({ id, icon, color }) => (
              <ListRow
                key={id}
                icon={icon}
                iconColor={color}
                title={t(`features.${id}.title`)}
                subtitle={t(`features.${id}.detail`)}
              />
            ))}
          </ListCard>
        </TitledSection>
        <LegalLinks />
      </ScrollBody>
    </Screen>
  );
}

/** `status` is null if Pro was granted by an operator or bought in the other platform's store. */
function CurrentPlanCard({ status }: { status: BillingStatus | null }): ReactNode {
  const { t } = useTranslation("paywall");
  const { isPro, hasLapsed, requirePro } = useProGate();
  const date = useProEndDate();

  function describePlan(): string {
    if (hasLapsed) return t("subscription.lapsedDetail", { date });
    if (!isPro) return t("subscription.freeDetail");
    return joinDetails([
      status && t(`plans.${status.planId}.name`),
      t(status?.willRenew ? "subscription.renews" : "subscription.ends", { date }),
    ]);
  }

  return (
    <HeroCard className="gap-1">
      <Text variant="overline" color="white">
        {t("subscription.currentPlan")}
      </Text>
      <Text variant="title" color="white">
        {t(isPro ? "title" : "subscription.free")}
      </Text>
      <Text weight="semibold" color="white">
        {describePlan()}
      </Text>
      {!isPro && (
        <Button
          variant="onHero"
          size="small"
          label={t(hasLapsed ? "notice.lapsedAction" : "subscription.upgrade")}
          onPress={() => requirePro("general")}
          className="mt-3"
        />
      )}
    </HeroCard>
  );
}
