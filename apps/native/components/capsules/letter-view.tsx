import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { HeroCard } from "@/components/ui/hero-card";
import { Text } from "@/components/ui/text";
import { useAccountState } from "@/contexts/account-context";
import { usePalette } from "@/contexts/palette-context";
import { getSealedPeriod, summarizeSealedPeriod, type TimeCapsule } from "@/domain/capsules";

import { useCapsuleDescription } from "./use-capsule-description";
import { WaxSeal } from "./wax-seal";

export function LetterCard({ capsule }: { capsule: TimeCapsule }): ReactNode {
  const { paper, border } = usePalette();
  const { senderText, writtenText } = useCapsuleDescription(capsule);
  return (
    <Card className="gap-4 p-6" style={{ backgroundColor: paper, borderColor: border }}>
      <Text variant="overline" color="muted">
        {writtenText}
      </Text>
      <Text selectable className="text-[17px] leading-[28px]">
        {capsule.body}
      </Text>
      <View className="flex-row items-center gap-2.5">
        <WaxSeal size={36} />
        <Text weight="semibold" color="muted" className="flex-1">
          {senderText}
        </Text>
      </View>
    </Card>
  );
}

/** What the user did between writing and `openOn`. A period without completions shows nothing. */
export function SealedPeriodSummary({ capsule }: { capsule: TimeCapsule }): ReactNode {
  const { t } = useTranslation("capsules", { keyPrefix: "letter" });
  const completions = useAccountState((state) => state.completions);
  const timezone = useAccountState((state) => state.profile.timezone);
  const period = getSealedPeriod(capsule, timezone);
  const { dayCount, completionCount, xp } = summarizeSealedPeriod(period, completions);
  if (completionCount === 0) return null;

  const figures = [
    { value: dayCount, label: t("days", { count: dayCount }) },
    { value: completionCount, label: t("completions", { count: completionCount }) },
    { value: xp, label: t("xp") },
  ];
  return (
    <HeroCard className="gap-2">
      <Text role="heading" variant="overline" color="white">
        {t("summaryTitle")}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {figures.map(({ value, label }) => (
          <View key={label} accessible className="grow">
            <Text variant="title" color="white">
              {t("figure", { value })}
            </Text>
            <Text variant="caption" weight="semibold" color="white">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </HeroCard>
  );
}
