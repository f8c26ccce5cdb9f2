import type { ReactNode } from "react";
import { View } from "react-native";

import { usePalette } from "@/contexts/palette-context";
import { applyOpacity, type ColorName } from "@/theme/palette";

import { Text } from "./text";

const COLORS = ["night", "weekly", "success", "morning", "streak", "daily"] as const;

type Props = { name: string; size?: number; color?: ColorName };

/** The initial of `name`, by default in a colour that follows from the name. */
export function Avatar({ name, size = 40, color }: Props): ReactNode {
  const palette = usePalette();
  const [initial = " "] = name;
  const tint = color ?? COLORS[initial.charCodeAt(0) % COLORS.length] ?? "accent";
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: applyOpacity(palette[tint], 0.15) }}
    >
      <Text
        weight="extrabold"
        color={tint}
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
