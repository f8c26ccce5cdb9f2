import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useCurrentOverlay, useOpenOverlay } from "@/contexts/overlay-context";
import type { TimeCapsule } from "@/domain/capsules";

import { DeleteCapsuleSheet } from "./delete-capsule-sheet";
import { Envelope } from "./envelope";
import { useCapsuleDescription } from "./use-capsule-description";

export function SealedCapsuleSheet({ capsule }: { capsule: TimeCapsule }): ReactNode {
  const { t } = useTranslation("capsules");
  const openOverlay = useOpenOverlay();
  const { closeOverlay } = useCurrentOverlay();
  const { writtenText, openDateText, countdownText, elapsedFraction } =
    useCapsuleDescription(capsule);
  return (
    <Sheet title={t("sealed.title", { date: openDateText })} subtitle={writtenText}>
      <Card className="gap-4 pt-6">
        <Envelope width={180} />
        <View>
          <Text variant="section" className="text-center">
            {countdownText}
          </Text>
          <Text color="muted" className="text-center">
            {t("sealed.message")}
          </Text>
        </View>
        <ProgressBar label={countdownText} fraction={elapsedFraction} color="morning" />
      </Card>
      <Button
        variant="dangerText"
        size="small"
        label={t("delete.action")}
        onPress={() =>
          openOverlay(<DeleteCapsuleSheet capsule={capsule} onDeleted={closeOverlay} />)
        }
      />
    </Sheet>
  );
}
