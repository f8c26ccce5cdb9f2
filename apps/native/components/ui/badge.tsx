import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { usePalette } from "@/contexts/palette-context";
import { getBadgeFill } from "@/theme/palette";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

type Props = {
  text: string;
  color?: "accent" | "success" | "streak" | "danger" | "muted" | "white";
  icon?: IconName;
  isLarge?: boolean;
  accessibilityLabel?: string;
};

export function Badge({
  text,
  color = "accent",
  icon,
  isLarge,
  accessibilityLabel,
}: Props): ReactNode {
  const palette = usePalette();
  return (
    <View
      accessible
      aria-label={accessibilityLabel}
      className={clsx(
        "flex-row items-center gap-1 rounded-full",
        isLarge ? "min-h-11 px-3.5" : "px-2.5 py-1",
      )}
      style={{ backgroundColor: getBadgeFill(palette, color) }}
    >
      {icon && <Icon name={icon} color={color} size={isLarge ? 19 : 13} />}
      <Text
        variant={isLarge ? "section" : "caption"}
        weight="bold"
        color={color}
        maxFontSizeMultiplier={1.4}
      >
        {text}
      </Text>
    </View>
  );
}

export function StreakBadge({ count, isLarge }: { count: number; isLarge?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      icon="flame"
      text={String(count)}
      color={count > 0 ? "streak" : "muted"}
      isLarge={isLarge}
      accessibilityLabel={t("streak", { count })}
    />
  );
}
