import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { DarkScope } from "@/components/ui/dark-scope";
import { Glow } from "@/components/ui/glow";
import { IconTile } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { LegalLinks } from "@/components/ui/legal-links";
import { Logo } from "@/components/ui/logo";
import { ModalScreen } from "@/components/ui/modal-screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { Text } from "@/components/ui/text";
import { useAccountState } from "@/contexts/account-context";
import { useCurrentOverlay } from "@/contexts/overlay-context";
import { useServices } from "@/contexts/services-context";
import { useShowToast } from "@/contexts/toast-context";

import { CheckoutPanel } from "./checkout-panel";
import { PRO_FEATURES, type ProFeature } from "./pro-features";
import { PurchaseBanner } from "./purchase-banner";
import { useBillingPlans } from "./use-billing-plans";
import { useProEndDate } from "./use-pro-end-date";
import { usePurchase, type Purchase } from "./use-purchase";

type Props = { feature: ProFeature; onPurchased?: () => void };

export function PaywallModal({ feature, onPurchased }: Props): ReactNode {
  const { t } = useTranslation("paywall");
  const { device } = useServices();
  const { closeOverlay } = useCurrentOverlay();
  const showToast = useShowToast();
  const purchase = usePurchase();

  useProActivation(() => {
    closeOverlay();
    device.playHaptic("success");
    showToast({ message: t("welcome") });
    onPurchased?.();
  });

  return (
    <DarkScope>
      <ModalScreen>
        <PaywallHeader purchase={purchase} />
        <ScrollBody
          footer={
            <>
              <PurchaseBanner purchase={purchase} />
              <CheckoutPanel purchase={purchase} />
              <View className="-mt-2 -mb-3.5">
                <LegalLinks />
              </View>
            </>
          }
        >
          <PaywallTitle feature={feature} />
          <ProFeatureList firstFeature={feature} />
        </ScrollBody>
      </ModalScreen>
    </DarkScope>
  );
}

/** Watches the profile, because a receipt that is retried in the background also activates Pro. */
function useProActivation(onActivated: () => void): void {
  const proUntil = useAccountState((state) => (state.isPro ? state.profile.proUntil : null));
  const [initialProUntil] = useState(proUntil);
  const isActivated = proUntil !== null && proUntil !== initialProUntil;
  const handleActivated = useEffectEvent(onActivated);
  useEffect(() => {
    if (isActivated) handleActivated();
  }, [isActivated]);
}

function PaywallHeader({ purchase }: { purchase: Purchase }): ReactNode {
  const { t } = useTranslation(["paywall", "common"]);
  const { closeOverlay } = useCurrentOverlay();
  const isBillingUnavailable = useBillingPlans().data?.length === 0;
  return (
    <View className="min-h-[84px] flex-row items-start justify-between pt-3 pr-1 pl-5">
      <View className="absolute inset-x-0 bottom-0">
        <Glow size={150}>
          <Logo size={68} />
        </Glow>
      </View>
      <IconButton icon="close" label={t("common:actions.close")} onPress={closeOverlay} />
      {!isBillingUnavailable && (
        <Button
          variant="text"
          size="small"
          label={t("restore")}
          isLoading={purchase.runningType === "restore"}
          isDisabled={purchase.runningType !== null}
          onPress={() => purchase.startRequest({ type: "restore" })}
        />
      )}
    </View>
  );
}

function PaywallTitle({ feature }: { feature: ProFeature }): ReactNode {
  const { t } = useTranslation("paywall");
  const isPro = useAccountState((state) => state.isPro);
  const date = useProEndDate();
  return (
    <View className="items-center gap-1">
      <Text role="heading" variant="title" className="text-center">
        {t("title")}
      </Text>
      <Text color="muted" className="text-center">
        {t(`reasons.${feature}`)}
      </Text>
      {!isPro && date !== null && <Badge color="streak" text={t("lapsed", { date })} />}
    </View>
  );
}

function ProFeatureList({ firstFeature }: { firstFeature: ProFeature }): ReactNode {
  const { t } = useTranslation("paywall", { keyPrefix: "features" });
  const features = [
    ...PRO_FEATURES.filter(({ id }) => id === firstFeature),
    ...PRO_FEATURES.filter(({ id }) => id !== firstFeature),
  ];
  return (
    <View className="gap-3 pt-1.5">
      {features.map(({ id, icon, color }) => (
        <View key={id} accessible className="flex-row items-center gap-3">
          <IconTile name={icon} color={color} />
          <View className="flex-1">
            <Text variant="row">{t(`${id}.title`)}</Text>
            <Text variant="caption" color="muted">
              {t(`${id}.detail`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
