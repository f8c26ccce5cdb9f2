import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { Text } from "@/components/ui/text";

const DURATION_MS = 850;
const DISTANCE = 30;

/** Rises and fades once, when it mounts. */
export function RisingXp({ xp }: { xp: number }): ReactNode {
  const { t } = useTranslation("today");
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 3,
    transform: [{ translateY: -DISTANCE * progress.get() }],
  }));
  useEffect(() => progress.set(withTiming(1, { duration: DURATION_MS })), [progress]);

  return (
    <Animated.View
      aria-hidden
      style={[{ position: "absolute", top: -6, right: 4, pointerEvents: "none" }, animatedStyle]}
    >
      <Text weight="extrabold" color="success">
        {t("task.risingXp", { xp })}
      </Text>
    </Animated.View>
  );
}
