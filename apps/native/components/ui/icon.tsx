import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { View } from "react-native";

import { usePalette } from "@/contexts/palette-context";
import { applyOpacity, type ColorName } from "@/theme/palette";

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; color?: ColorName; size?: number };

export function Icon({ name, color = "foreground", size = 20 }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}

/** An icon on a tint of its own colour. `size` is that of the tile. */
export function IconTile({ name, color = "accent", size = 40 }: Props): ReactNode {
  const backgroundColor = applyOpacity(usePalette()[color], 0.15);
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.35, backgroundColor }}
    >
      <Icon name={name} color={color} size={size / 2} />
    </View>
  );
}
