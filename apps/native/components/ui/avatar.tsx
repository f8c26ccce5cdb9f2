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
  const characters = Array.from(name);
  const hash = characters.reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 1_009,
    0,
  );
  const tint = color ?? COLORS[hash % COLORS.length] ?? "accent";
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
        {characters[0]?.toUpperCase()}
      </Text>
    </View>
  );
}
