import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import { useServices } from "@/contexts/services-context";

import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

type Props = {
  label: string;
  isChecked: boolean;
  onToggle: () => void;
  isSmall?: boolean;
  /** Shown in the box while it is unchecked. */
  uncheckedIcon?: IconName;
};

export function Checkbox({ label, isChecked, onToggle, isSmall, uncheckedIcon }: Props): ReactNode {
  const { device } = useServices();
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress(): void {
    scale.set(
      withSequence(
        withTiming(0.75, { duration: 70 }),
        withSpring(1, { dampingRatio: 0.4, duration: 300 }),
      ),
    );
    device.playHaptic(isChecked || isSmall ? "selection" : "success");
    onToggle();
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={handlePress}
      className="size-11 items-center justify-center"
    >
      <Animated.View style={animatedStyle}>
        <View
          className={clsx(
            "items-center justify-center",
            isSmall ? "size-5 rounded-[7px]" : "size-7 rounded-[10px]",
            isChecked ? "bg-accent" : "border-2 border-muted/75",
          )}
        >
          {isChecked && <Icon name="checkmark" color="onAccent" size={isSmall ? 14 : 20} />}
          {!isChecked && uncheckedIcon && <Icon name={uncheckedIcon} color="muted" size={14} />}
        </View>
      </Animated.View>
    </Touchable>
  );
}
