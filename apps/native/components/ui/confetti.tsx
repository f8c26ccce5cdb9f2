import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

import { usePalette } from "@/contexts/palette-context";

const COLORS = ["morning", "daily", "weekly", "success", "accent", "streak", "night"] as const;
const PIECES_PER_COLOR = 10;
const START_DELAY_MS = 180;
const DURATION_MS = 2_400;
// Multiples of the radius. The burst is shallow below its origin, to keep the text clear.
const VERTICAL_SCALE = { up: 0.95, down: 0.42 };
const FALL_FACTOR = 3;

/** Returns a fraction from 0 to 1. Multiples of a prime's root spread evenly and look random. */
function getQuasiRandomFraction(index: number, prime: number): number {
  return ((index + 1) * Math.sqrt(prime)) % 1;
}

/**
 * Bursts once from the centre of its parent. Half of the pieces fall away and half stay, so with
 * reduced motion it is a still picture.
 */
export function Confetti({ radius }: { radius: number }): ReactNode {
  const palette = usePalette();
  const progress = useSharedValue(0);
  useEffect(() => {
    const animation = withTiming(1, { duration: DURATION_MS, easing: Easing.linear });
    progress.set(withDelay(START_DELAY_MS, animation));
  }, [progress]);

  const pieceColors = COLORS.flatMap((name) => Array<string>(PIECES_PER_COLOR).fill(palette[name]));
  return (
    <View aria-hidden className="absolute top-1/2 left-1/2" style={{ pointerEvents: "none" }}>
      {pieceColors.map((color, index) => (
        <ConfettiPiece
          key={index}
          index={index}
          color={color}
          radius={radius}
          progress={progress}
        />
      ))}
    </View>
  );
}

type PieceProps = { index: number; color: string; radius: number; progress: SharedValue<number> };

function ConfettiPiece({ index, color, radius, progress }: PieceProps): ReactNode {
  const angle = 2 * Math.PI * getQuasiRandomFraction(index, 2);
  const distance = radius * (0.6 + 0.4 * getQuasiRandomFraction(index, 3));
  const x = Math.cos(angle) * distance;
  const y =
    Math.sin(angle) * distance * (angle > Math.PI ? VERTICAL_SCALE.up : VERTICAL_SCALE.down);
  const spinDegrees = 1_400 * (getQuasiRandomFraction(index, 7) - 0.5);
  const isFalling = index % 2 === 0;

  const animatedStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const burst = 1 - (1 - time) ** 12;
    const fall = isFalling ? time ** 2 : 0;
    return {
      opacity: 1 - fall,
      transform: [
        { translateX: x * burst },
        { translateY: y * burst + FALL_FACTOR * distance * fall },
        { rotate: `${spinDegrees * (1 - (1 - time) ** 3)}deg` },
        { scale: burst },
      ],
    };
  });

  const shape = {
    width: 6 + 4 * getQuasiRandomFraction(index, 11),
    height: 7 + 9 * getQuasiRandomFraction(index, 13),
  };
  return (
    <Animated.View
      style={[
        { ...shape, position: "absolute", borderRadius: 3, backgroundColor: color },
        animatedStyle,
      ]}
    />
  );
}
