import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { HeroFigure } from "@/components/ui/figures";
import { HeroCard } from "@/components/ui/hero-card";
import { Text } from "@/components/ui/text";
import { useAccountState } from "@/contexts/account-context";
import { usePalette } from "@/contexts/palette-context";
import { getSealedPeriod, summarizeSealedPeriod, type TimeCapsule } from "@/domain/capsules";
import { useNumberFormatters } from "@/hooks/use-number-formatters";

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
  const { formatNumber } = useNumberFormatters();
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
          <HeroFigure key={label} value={formatNumber(value)} label={label} className="grow" />
        ))}
      </View>
    </HeroCard>
  );
}
