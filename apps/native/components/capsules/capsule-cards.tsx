import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { HeroCard } from "@/components/ui/hero-card";
import { joinDetails } from "@/components/ui/join-details";
import { ListCard, ListRow } from "@/components/ui/list";
import { ProgressBar } from "@/components/ui/progress";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { createLetterPreview, type TimeCapsule } from "@/domain/capsules";

import { OpeningModal } from "./opening-modal";
import { SealedCapsuleSheet } from "./sealed-capsule-sheet";
import { useCapsuleDescription } from "./use-capsule-description";

type Props = { capsule: TimeCapsule };

export function ReadyCapsuleHero({ capsule }: Props): ReactNode {
  const { t } = useTranslation("capsules");
  const openOverlay = useOpenOverlay();
  const { senderText, writtenText } = useCapsuleDescription(capsule);
  return (
    <HeroCard className="gap-0.5">
      <Text variant="overline" color="white">
        {t("sections.ready")}
      </Text>
      <Text variant="headline" color="white" className="mt-1">
        {senderText}
      </Text>
      <Text weight="semibold" color="white">
        {writtenText}
      </Text>
      <Button
        variant="onHero"
        size="small"
        icon="mail-open"
        label={t("open")}
        onPress={() => openOverlay(<OpeningModal capsule={capsule} />)}
        className="mt-3.5"
      />
    </HeroCard>
  );
}

export function ReadyCapsuleCard({ capsule }: Props): ReactNode {
  const openOverlay = useOpenOverlay();
  const { senderText, writtenText } = useCapsuleDescription(capsule);
  return (
    <ListCard>
      <ListRow
        icon="mail-unread"
        title={senderText}
        subtitle={writtenText}
        onPress={() => openOverlay(<OpeningModal capsule={capsule} />)}
      />
    </ListCard>
  );
}

export function SealedCapsuleCard({ capsule }: Props): ReactNode {
  const { t } = useTranslation("capsules");
  const openOverlay = useOpenOverlay();
  const { openDateText, countdownText, elapsedFraction } = useCapsuleDescription(capsule);
  const title = t("opensOn", { date: openDateText });
  return (
    <Touchable
      aria-label={joinDetails([title, countdownText])}
      onPress={() => openOverlay(<SealedCapsuleSheet capsule={capsule} />)}
    >
      <Card className="gap-0.5 pt-2">
        <ListRow icon="lock-closed" iconColor="morning" title={title} subtitle={countdownText} />
        <ProgressBar label={countdownText} fraction={elapsedFraction} color="morning" />
      </Card>
    </Touchable>
  );
}

export function OpenedCapsuleCard({ capsule }: Props): ReactNode {
  const { t } = useTranslation("capsules");
  const { writtenText, openDateText } = useCapsuleDescription(capsule);
  return (
    <Touchable onPress={() => router.push(`/capsules/${capsule.id}`)}>
      <Card className="gap-1.5">
        <Text variant="caption" color="muted">
          {joinDetails([writtenText, t("arrivedOn", { date: openDateText })])}
        </Text>
        <Text numberOfLines={3} className="text-[16px] leading-[23px]">
          {createLetterPreview(capsule.body ?? "")}
        </Text>
      </Card>
    </Touchable>
  );
}
