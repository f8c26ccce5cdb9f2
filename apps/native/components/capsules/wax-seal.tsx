import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { Icon } from "@/components/ui/icon";
import { usePalette } from "@/contexts/palette-context";

const EDGE_RADIUS = 36;
const SCALLOP_COUNT = 12;
// Round dots spaced evenly along the circle make its scalloped edge.
const SCALLOP_DASHES = [1, (2 * Math.PI * EDGE_RADIUS) / SCALLOP_COUNT - 1];

export function WaxSeal({ size }: { size: number }): ReactNode {
  const { hero } = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle
          cx="50"
          cy="50"
          r={EDGE_RADIUS}
          fill={hero[0]}
          stroke={hero[0]}
          strokeWidth="27"
          strokeLinecap="round"
          strokeDasharray={SCALLOP_DASHES}
        />
        <Circle
          cx="50"
          cy="50"
          r="34"
          fill={hero[1]}
          stroke="white"
          strokeOpacity={0.35}
          strokeWidth="2"
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Icon name="flame" color="white" size={size * 0.4} />
      </View>
    </View>
  );
}
