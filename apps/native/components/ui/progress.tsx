import type { ReactNode } from "react";
import { View } from "react-native";
import { AnimatedCircularProgress } from "react-native-circular-progress";
import Animated, { useAnimatedStyle, useReducedMotion, withTiming } from "react-native-reanimated";

import { usePalette } from "@/contexts/palette-context";
import { applyOpacity, type ColorName, type Palette } from "@/theme/palette";

const FILL_DURATION_MS = 300;

function getTrackColor(palette: Palette, color: ColorName): string {
  return color === "white" ? applyOpacity(palette.white, 0.25) : palette.fill;
}

function convertToPercent(fraction: number): number {
  return Math.min(100, Math.max(0, fraction * 100));
}

type BarProps = { label: string; fraction: number; color?: ColorName };

export function ProgressBar({ label, fraction, color = "accent" }: BarProps): ReactNode {
  const palette = usePalette();
  const percent = convertToPercent(fraction);
  const animatedStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: FILL_DURATION_MS }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="h-2 overflow-hidden rounded-full"
      style={{ backgroundColor: getTrackColor(palette, color) }}
    >
      <Animated.View
        style={[{ height: 8, borderRadius: 4, backgroundColor: palette[color] }, animatedStyle]}
      />
    </View>
  );
}

type RingProps = {
  fraction: number;
  size: number;
  thickness?: number;
  color?: ColorName;
  children: ReactNode;
};

export function ProgressRing({
  fraction,
  size,
  thickness = 9,
  color = "white",
  children,
}: RingProps): ReactNode {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  return (
    <AnimatedCircularProgress
      size={size}
      width={thickness}
      fill={convertToPercent(fraction)}
      rotation={0}
      lineCap="round"
      duration={isMotionReduced ? 1 : FILL_DURATION_MS}
      tintColor={palette[color]}
      backgroundColor={getTrackColor(palette, color)}
    >
      {() => <>{children}</>}
    </AnimatedCircularProgress>
  );
}
