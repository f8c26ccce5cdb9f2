import { useEffect, type ComponentProps, type ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Path, Rect } from "react-native-svg";

import { usePalette } from "@/contexts/palette-context";

import { WaxSeal } from "./wax-seal";

export const ENVELOPE_OPENING_MS = 1_600;

const COLORS = {
  lining: "#d9a968",
  sides: "#f6dfb8",
  base: "#fae8c8",
  flap: "#fff1d9",
  crease: "#e6c691",
  sheet: "#fffdf8",
  handwriting: "#d9d3e4",
};

/** The parts of the animation's progress, from 0 to 1, in which each step runs. */
const STEP_RANGES = {
  breakSeal: [0, 0.18, 0.28],
  liftFlap: [0.25, 0.42],
  unfoldFlap: [0.42, 0.6],
  raiseSheet: [0.58, 1],
};

/** When `isOpen` becomes true, the seal breaks, the flap lifts and the letter slides out. */
export function Envelope({ width, isOpen }: { width: number; isOpen?: boolean }): ReactNode {
  const { hero } = usePalette();
  const height = (width * 2) / 3;
  const progress = useSharedValue(0);

  useEffect(() => {
    const timing = { duration: ENVELOPE_OPENING_MS, easing: Easing.out(Easing.sin) };
    if (isOpen) progress.set(withTiming(1, timing));
  }, [isOpen, progress]);

  const sealStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), STEP_RANGES.breakSeal, [1, 1, 0], "clamp"),
    transform: [
      { scale: interpolate(progress.get(), STEP_RANGES.breakSeal, [1, 0.8, 1.7], "clamp") },
    ],
  }));
  const closedFlapStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: interpolate(progress.get(), STEP_RANGES.liftFlap, [1, 0], "clamp") }],
  }));
  const openFlapStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: interpolate(progress.get(), STEP_RANGES.unfoldFlap, [0, 1], "clamp") }],
  }));
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY: interpolate(progress.get(), STEP_RANGES.raiseSheet, [0, -height / 3], "clamp"),
      },
    ],
  }));

  return (
    <View aria-hidden className="items-center self-center" style={{ width, height }}>
      <EnvelopeLayer>
        <Rect width="240" height="160" rx="14" fill={COLORS.lining} />
      </EnvelopeLayer>
      <EnvelopeLayer style={openFlapStyle}>
        <Path d="M5 3 108 -85q12 -10 24 0L235 3Z" fill={COLORS.lining} />
      </EnvelopeLayer>
      <EnvelopeLayer style={sheetStyle}>
        <Rect x="22" y="8" width="196" height="148" rx="10" fill={COLORS.sheet} />
        <Rect x="42" y="28" width="62" height="8" rx="4" fill={hero[1]} />
        <Path
          d="M45 54H195M45 72H180M45 90H195M45 108H150"
          stroke={COLORS.handwriting}
          strokeWidth="6"
          strokeLinecap="round"
        />
      </EnvelopeLayer>
      <EnvelopeLayer>
        <Path
          d="M0 14Q0 8 4 4L120 92 236 4q4 4 4 10V146q0 14 -14 14H14Q0 160 0 146Z"
          fill={COLORS.sides}
        />
        <Path d="M4 156 108 92h24L236 156q-4 4 -10 4H14q-6 0 -10 -4Z" fill={COLORS.base} />
        <Path d="M4 156 108 92M236 156 132 92" stroke={COLORS.crease} />
      </EnvelopeLayer>
      <EnvelopeLayer style={closedFlapStyle}>
        <Path d="M2 7 108 101q12 10 24 0L238 7Z" fill={COLORS.crease} />
        <Path d="M14 0H226q8 0 12 7L132 96q-12 10 -24 0L2 7Q6 0 14 0Z" fill={COLORS.flap} />
      </EnvelopeLayer>
      <Animated.View style={[{ marginTop: height * 0.37 }, sealStyle]}>
        <WaxSeal size={width * 0.26} />
      </Animated.View>
    </View>
  );
}

type LayerProps = { style?: ComponentProps<typeof Animated.View>["style"]; children: ReactNode };

/** Twice the envelope's height and centred on its top edge, so that scaling hinges there. */
function EnvelopeLayer({ style, children }: LayerProps): ReactNode {
  return (
    <Animated.View
      style={[
        { position: "absolute", bottom: 0, width: "100%", height: "200%", pointerEvents: "none" },
        style,
      ]}
    >
      <Svg width="100%" height="100%" viewBox="0 -160 240 320">
        {children}
      </Svg>
    </Animated.View>
  );
}
