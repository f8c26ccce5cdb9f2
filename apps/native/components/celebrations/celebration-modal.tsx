import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import { Button } from "@/components/ui/button";
import { Confetti } from "@/components/ui/confetti";
import { DarkScope } from "@/components/ui/dark-scope";
import { DawnBackdrop } from "@/components/ui/dawn-backdrop";
import { DayTiles } from "@/components/ui/day-tiles";
import { Glow } from "@/components/ui/glow";
import { Medal, type MedalDesign } from "@/components/ui/medal";
import { ModalScreen } from "@/components/ui/modal-screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { Text } from "@/components/ui/text";
import { useCurrentOverlay } from "@/contexts/overlay-context";
import { useServices } from "@/contexts/services-context";
import {
  listLastSevenDays,
  type Milestone,
  type StreakMilestone,
} from "@/domain/progress/milestones";
import { useHabitHistory } from "@/hooks/use-habit-history";

import { MilestoneChips } from "./milestone-chips";
import { useMilestoneDescription } from "./use-milestone-description";

const MEDAL_HEIGHT_FRACTION = 0.21;
const MEDAL_SPRING = { duration: 700, dampingRatio: 0.5 };

type Props = { milestone: Milestone; otherMilestones: Milestone[] };

export function CelebrationModal({ milestone, otherMilestones }: Props): ReactNode {
  const { t } = useTranslation("progress");
  const { device } = useServices();
  const { closeOverlay } = useCurrentOverlay();
  const { overline, title, message, medal } = useMilestoneDescription(milestone);

  useEffect(() => {
    device.playHaptic("success");
    AccessibilityInfo.announceForAccessibility(`${overline}: ${title}`);
  }, [device, overline, title]);

  return (
    <DarkScope>
      <ModalScreen>
        <DawnBackdrop />
        <ScrollBody footer={<Button label={t("celebration.continue")} onPress={closeOverlay} />}>
          <View className="grow items-center justify-center gap-5">
            <MedalEntrance medal={medal} />
            <View className="items-center gap-2">
              <Text variant="overline" className="text-center">
                {overline}
              </Text>
              <Text role="heading" variant="display" className="text-center">
                {title}
              </Text>
              <Text className="max-w-[300px] text-center text-[18px] leading-[27px] opacity-90">
                {message}
              </Text>
            </View>
            {milestone.kind === "streak" && <StreakDays {...milestone} />}
            {otherMilestones.length > 0 && <MilestoneChips milestones={otherMilestones} />}
          </View>
        </ScrollBody>
      </ModalScreen>
    </DarkScope>
  );
}

function MedalEntrance({ medal }: { medal: MedalDesign }): ReactNode {
  const size = Math.round(useWindowDimensions().height * MEDAL_HEIGHT_FRACTION);
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: progress.get() }, { rotate: `${-60 * (1 - progress.get())}deg` }],
  }));
  useEffect(() => progress.set(withSpring(1, MEDAL_SPRING)), [progress]);

  // The top margin keeps the confetti inside the scroll view, which clips it.
  return (
    <View style={{ marginTop: size / 2, marginBottom: size / 7 }}>
      <Confetti radius={size} />
      <Glow size={size * 2.1}>
        <Animated.View style={animatedStyle}>
          <Medal {...medal} size={size} />
        </Animated.View>
      </Glow>
    </View>
  );
}

function StreakDays({ routine, date }: StreakMilestone): ReactNode {
  const history = useHabitHistory();
  return (
    <View className="w-[272px]">
      <DayTiles days={listLastSevenDays(history, routine, date)} color="foreground" />
    </View>
  );
}
