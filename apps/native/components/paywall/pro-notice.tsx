import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { NoticeCard } from "@/components/ui/notice-card";
import { Text } from "@/components/ui/text";

import { useProGate } from "./use-pro-gate";

/** Tells a free or lapsed account what `feature` offers. It renders nothing for a Pro account. */
export function ProNotice({
  feature,
}: {
  feature: "focus" | "experiments" | "reviews";
}): ReactNode {
  const { t } = useTranslation("paywall", { keyPrefix: "notice" });
  const { isPro, hasLapsed, requirePro } = useProGate();
  if (isPro) return null;

  const state = hasLapsed ? "lapsed" : "locked";
  return (
    <NoticeCard icon="lock-closed" title={t(`${state}Title`)}>
      <Text>{t(`${feature}.${state}`)}</Text>
      <Button size="small" label={t(`${state}Action`)} onPress={() => requirePro(feature)} />
    </NoticeCard>
  );
}
