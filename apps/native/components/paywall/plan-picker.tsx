import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { OptionCard } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/contexts/services-context";
import type { BillingPlan, PlanId } from "@/services/billing";

import type { Purchase } from "./use-purchase";

const MONTH_COUNTS = { monthly: 1, yearly: 12 };

function calculateMonthlyPrice({ id, price }: BillingPlan): number {
  return price / MONTH_COUNTS[id];
}

function calculateSavingPercent(plan: BillingPlan, plans: readonly BillingPlan[]): number {
  const highestPrice = Math.max(...plans.map(calculateMonthlyPrice));
  return Math.floor(100 * (1 - calculateMonthlyPrice(plan) / highestPrice));
}

type Props = { plans: readonly BillingPlan[]; defaultPlan: BillingPlan; purchase: Purchase };

export function PlanPicker({ plans, defaultPlan, purchase }: Props): ReactNode {
  const { t } = useTranslation(["paywall", "common"]);
  const { formatPrice } = useFormatters();
  const [selectedId, setSelectedId] = useState<PlanId>();
  const selectedPlan = plans.find(({ id }) => id === selectedId) ?? defaultPlan;
  const isBusy = purchase.runningType !== null;

  return (
    <View className="gap-3 pt-2">
      <View role="radiogroup" aria-label={t("plans.label")} className="flex-row gap-2">
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            savingPercent={calculateSavingPercent(plan, plans)}
            isSelected={plan === selectedPlan}
            onSelect={() => !isBusy && setSelectedId(plan.id)}
          />
        ))}
      </View>
      <Button
        label={t("common:actions.continue")}
        isLoading={purchase.runningType === "purchase"}
        isDisabled={isBusy}
        onPress={() => purchase.startRequest({ type: "purchase", planId: selectedPlan.id })}
      />
      <Text variant="caption" color="muted" className="text-center">
        {t(`plans.${selectedPlan.id}.terms`, {
          price: formatPrice(selectedPlan.price, selectedPlan.currencyCode),
        })}
      </Text>
    </View>
  );
}

type OptionProps = {
  plan: BillingPlan;
  savingPercent: number;
  isSelected: boolean;
  onSelect: () => void;
};

function PlanOption({ plan, savingPercent, isSelected, onSelect }: OptionProps): ReactNode {
  const { t } = useTranslation("paywall", { keyPrefix: "plans" });
  const { formatPrice } = useFormatters();
  const price = formatPrice(plan.price, plan.currencyCode);
  return (
    <OptionCard
      label={t(`${plan.id}.label`, { price })}
      isSelected={isSelected}
      onSelect={onSelect}
      className={isSelected ? "flex-1 py-3 pr-2 pl-[15px]" : "flex-1 py-[13px] pr-[9px] pl-4"}
    >
      <View className="min-h-7 grow flex-row flex-wrap items-center justify-between gap-x-1">
        <Text weight="bold" className="py-0.5">
          {t(`${plan.id}.name`)}
        </Text>
        {savingPercent > 0 && (
          <Badge color="success" text={t("saving", { percent: savingPercent })} />
        )}
      </View>
      <Text variant="section" weight="extrabold">
        {price}
      </Text>
      <Text variant="caption" color="muted">
        {plan.id === "monthly"
          ? t("perMonth")
          : t("monthlyEquivalent", {
              price: formatPrice(calculateMonthlyPrice(plan), plan.currencyCode),
            })}
      </Text>
    </OptionCard>
  );
}
