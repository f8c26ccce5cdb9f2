import { useId, type ReactNode } from "react";
import { View } from "react-native";
import Svg, { Defs, Ellipse, LinearGradient, RadialGradient, Rect, Stop } from "react-native-svg";

/** The night sky with a rising glow behind Sign-in and celebrations. It fills its parent. */
export function DawnBackdrop(): ReactNode {
  const id = useId();
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.1" stopColor="#070b1d" />
            <Stop offset="0.75" stopColor="#2a1470" />
          </LinearGradient>
          <RadialGradient id={`${id}sun`}>
            <Stop offset="0.05" stopColor="#ff8a3d" />
            <Stop offset="0.36" stopColor="#b82f8f" />
            <Stop offset="1" stopColor="#b82f8f" stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${id}sky)`} />
        <Ellipse cx="50" cy="106" rx="130" ry="42" fill={`url(#${id}sun)`} />
      </Svg>
    </View>
  );
}
