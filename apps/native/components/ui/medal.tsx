import { useId, type ReactNode } from "react";
import { View } from "react-native";
import Svg, { Defs, LinearGradient, Polygon, Stop } from "react-native-svg";

import { usePalette } from "@/contexts/palette-context";
import type { Achievement } from "@/domain/progress/achievements";
import type { ColorName } from "@/theme/palette";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const GRADIENTS = {
  ember: ["#ffb14a", "#f0386b"],
  gold: ["#ffcf4d", "#e8730c"],
  mint: ["#43dfae", "#067a68"],
  sky: ["#5cc8ff", "#1d56e0"],
  violet: ["#b794ff", "#5b21d6"],
  rose: ["#ff8fbf", "#cc1460"],
} as const;

/** `tier` is a number on the lower edge, which tells the medals of one metric apart. */
export type MedalDesign = {
  gradient: keyof typeof GRADIENTS;
  emblem: IconName | number;
  tier?: number;
};

const DESIGN_BY_METRIC: Record<Achievement["metric"], MedalDesign> = {
  completions: { gradient: "mint", emblem: "checkmark-done" },
  streak: { gradient: "ember", emblem: "flame" },
  level: { gradient: "violet", emblem: "star" },
  friends: { gradient: "sky", emblem: "people" },
  challenges: { gradient: "gold", emblem: "trophy" },
  goals: { gradient: "mint", emblem: "flag" },
  capsules: { gradient: "gold", emblem: "mail" },
  focus: { gradient: "sky", emblem: "timer" },
  experiments: { gradient: "rose", emblem: "flask" },
};

const OUTER_POINTS = "50,6 88,28 88,72 50,94 12,72 12,28";
const INNER_POINTS = "50,12 83,31 83,69 50,88 17,69 17,31";

/** A `metric` from a newer server gets the star. */
export function getMedalDesign({
  metric,
  target,
}: Pick<Achievement, "metric" | "target">): MedalDesign {
  const design = DESIGN_BY_METRIC[metric] ?? DESIGN_BY_METRIC.level;
  return target > 1 ? { ...design, tier: target } : design;
}

export function Medal({
  gradient,
  emblem,
  tier,
  size,
  isLocked,
}: MedalDesign & { size: number; isLocked?: boolean }): ReactNode {
  const palette = usePalette();
  const id = useId();
  const fill = isLocked ? palette.fill : `url(#${id})`;
  const color = isLocked ? "muted" : "white";
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={id} x1="20" y1="10" x2="80" y2="90" gradientUnits="userSpaceOnUse">
            <Stop offset="0" stopColor={GRADIENTS[gradient][0]} />
            <Stop offset="1" stopColor={GRADIENTS[gradient][1]} />
          </LinearGradient>
        </Defs>
        <Polygon
          points={OUTER_POINTS}
          fill={fill}
          stroke={fill}
          strokeWidth={11}
          strokeLinejoin="round"
        />
        <Polygon
          points={INNER_POINTS}
          fill="none"
          stroke={palette[color]}
          strokeOpacity={0.4}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        {typeof emblem === "number" ? (
          <MedalNumber value={emblem} fontSize={size * 0.38} color={color} />
        ) : (
          <Icon name={emblem} color={color} size={size * 0.42} />
        )}
      </View>
      {tier !== undefined && (
        <View
          className="absolute bottom-0 self-center rounded-full"
          style={{
            backgroundColor: isLocked ? palette.surface : palette.white,
            borderColor: isLocked ? palette.border : GRADIENTS[gradient][1],
            borderWidth: size / 42,
            paddingHorizontal: size * 0.09,
          }}
        >
          <MedalNumber value={tier} fontSize={size * 0.16} color={isLocked ? "muted" : "onWhite"} />
        </View>
      )}
    </View>
  );
}

type NumberProps = { value: number; fontSize: number; color: ColorName };

function MedalNumber({ value, fontSize, color }: NumberProps): ReactNode {
  return (
    <Text
      weight="extrabold"
      color={color}
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * 1.3 }}
    >
      {value}
    </Text>
  );
}
