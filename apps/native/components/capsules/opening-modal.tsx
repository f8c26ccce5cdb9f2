import { clsx } from "clsx";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, useWindowDimensions, View } from "react-native";
import Animated, { FadeInDown, useReducedMotion } from "react-native-reanimated";

import { Button } from "@/components/ui/button";
import { Confetti } from "@/components/ui/confetti";
import { DarkScope } from "@/components/ui/dark-scope";
import { DawnBackdrop } from "@/components/ui/dawn-backdrop";
import { ErrorBanner } from "@/components/ui/error-banner";
import { Glow } from "@/components/ui/glow";
import { IconButton } from "@/components/ui/icon-button";
import { ModalScreen } from "@/components/ui/modal-screen";
import { GAP, ScrollBody } from "@/components/ui/scroll-body";
import { Text } from "@/components/ui/text";
import { useCurrentOverlay } from "@/contexts/overlay-context";
import { PaletteContext, usePalette } from "@/contexts/palette-context";
import type { TimeCapsule } from "@/domain/capsules";
import { createPalette } from "@/theme/palette";

import { Envelope, ENVELOPE_OPENING_MS } from "./envelope";
import { LetterCard, SealedPeriodSummary } from "./letter-view";
import { useCapsuleDescription } from "./use-capsule-description";
import { useOpenCapsule } from "./use-open-capsule";

const REVEAL_DELAY_MS = ENVELOPE_OPENING_MS + 500;
const ENVELOPE_WIDTH_PER_WINDOW_HEIGHT = 0.31;

export function OpeningModal({ capsule }: { capsule: TimeCapsule }): ReactNode {
  const { t } = useTranslation(["capsules", "common"]);
  const { closeOverlay } = useCurrentOverlay();
  const { openCapsule, isPending, openedCapsule, errorMessage } = useOpenCapsule(capsule.id);
  const isMotionReduced = useReducedMotion();
  const [hasAnimationEnded, setHasAnimationEnded] = useState(false);
  const isOpen = openedCapsule !== undefined;

  useEffect(() => {
    if (!isOpen) return;
    const timer = setTimeout(() => setHasAnimationEnded(true), REVEAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  // Hidden and not removed while the envelope opens, so that the scene does not move.
  const sealControls = (
    <View className={clsx("gap-2", isOpen && "opacity-0")}>
      {errorMessage && <ErrorBanner text={errorMessage} />}
      <Button
        label={t("opening.breakSeal")}
        isLoading={isPending}
        isDisabled={isOpen}
        onPress={openCapsule}
      />
    </View>
  );
  return (
    <DarkScope>
      <ModalScreen>
        <DawnBackdrop />
        <View className="px-5 py-3">
          <IconButton icon="close" label={t("common:actions.close")} onPress={closeOverlay} />
        </View>
        {isOpen && (hasAnimationEnded || isMotionReduced) ? (
          <RevealedLetter capsule={openedCapsule} />
        ) : (
          <ScrollBody footer={sealControls}>
            <EnvelopeScene capsule={capsule} isOpen={isOpen} />
          </ScrollBody>
        )}
      </ModalScreen>
    </DarkScope>
  );
}

function EnvelopeScene({ capsule, isOpen }: { capsule: TimeCapsule; isOpen: boolean }): ReactNode {
  const { t } = useTranslation("capsules");
  const { senderText, writtenText } = useCapsuleDescription(capsule);
  const width = Math.round(useWindowDimensions().height * ENVELOPE_WIDTH_PER_WINDOW_HEIGHT);
  return (
    // The padding leaves room for the open flap.
    <View className="grow justify-center" style={{ paddingTop: width * 0.4, gap: width / 5 }}>
      <View>
        {isOpen && <Confetti radius={width * 0.85} />}
        <Glow size={width * 1.9}>
          <Envelope width={width} isOpen={isOpen} />
        </Glow>
      </View>
      <View className="gap-2">
        <Text variant="overline" className="text-center">
          {writtenText}
        </Text>
        <Text role="heading" variant="title" className="text-center">
          {senderText}
        </Text>
        <Text className="text-center">{t("opening.message")}</Text>
      </View>
    </View>
  );
}

function RevealedLetter({ capsule }: { capsule: TimeCapsule }): ReactNode {
  const { t } = useTranslation();
  const { themeName } = usePalette();
  const { closeOverlay } = useCurrentOverlay();

  useEffect(() => {
    if (capsule.body) AccessibilityInfo.announceForAccessibility(capsule.body);
  }, [capsule.body]);

  return (
    <ScrollBody footer={<Button label={t("actions.done")} onPress={closeOverlay} />}>
      <Animated.View entering={FadeInDown} style={{ gap: GAP, marginVertical: "auto" }}>
        <PaletteContext value={createPalette(themeName, "light")}>
          <LetterCard capsule={capsule} />
        </PaletteContext>
        <SealedPeriodSummary capsule={capsule} />
      </Animated.View>
    </ScrollBody>
  );
}
