import { useId, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from "react-native-svg";
import { twMerge } from "tailwind-merge";

import { usePalette } from "@/contexts/palette-context";
import { applyOpacity } from "@/theme/palette";

/** Fills its parent, which must clip it. */
export function HeroGradient(): ReactNode {
  const { hero, glow } = usePalette();
  const id = useId();
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={`${id}base`} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={hero[0]} />
            <Stop offset="1" stopColor={hero[1]} />
          </LinearGradient>
          <RadialGradient id={`${id}glow`} cx="108" cy="118" r="66" gradientUnits="userSpaceOnUse">
            <Stop offset="0.15" stopColor={glow[1]} />
            <Stop offset="0.5" stopColor={glow[0]} stopOpacity={0.7} />
            <Stop offset="1" stopColor={glow[0]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${id}base)`} />
        <Rect width="100" height="100" fill={`url(#${id}glow)`} />
      </Svg>
    </View>
  );
}

/** The one saturated card of a screen. Its content is white. */
export function HeroCard({ className, children, ...props }: ViewProps): ReactNode {
  const { hero } = usePalette();
  return (
    <View
      className="rounded-hero"
      style={{
        backgroundColor: hero[0],
        boxShadow: `0 10px 22px -10px ${applyOpacity(hero[1], 0.6)}`,
      }}
    >
      <View className={twMerge("overflow-hidden rounded-hero p-5", className)} {...props}>
        <HeroGradient />
        {children}
      </View>
    </View>
  );
}
