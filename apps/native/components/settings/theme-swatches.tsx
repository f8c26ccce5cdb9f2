import { clsx } from "clsx";
import { useId, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, Defs, LinearGradient, Stop } from "react-native-svg";

import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { THEMES } from "@/theme/palette";

const THEME_NAMES = Object.keys(THEMES) as (keyof typeof THEMES)[];

type Props = { value: string; onChange: (themeName: string) => void };

export function ThemeSwatches({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation("settings", { keyPrefix: "appearance" });
  return (
    <View role="radiogroup" aria-label={t("theme")} className="flex-row justify-between">
      {THEME_NAMES.map((name) => {
        const isSelected = name === value;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(name)}
            className="max-w-[58px] flex-1 gap-1"
          >
            <View
              className={clsx(
                "aspect-square rounded-full border-2 p-[3px]",
                isSelected ? "border-foreground" : "border-transparent",
              )}
            >
              <GradientCircle startColor={THEMES[name].dark} endColor={THEMES[name].hero[1]} />
            </View>
            <Text
              variant="caption"
              weight={isSelected ? "bold" : "medium"}
              color={isSelected ? "foreground" : "muted"}
              numberOfLines={1}
              adjustsFontSizeToFit
              className="text-center"
            >
              {t(`themes.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

function GradientCircle({
  startColor,
  endColor,
}: {
  startColor: string;
  endColor: string;
}): ReactNode {
  const id = useId();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0.1" stopColor={startColor} />
          <Stop offset="0.85" stopColor={endColor} />
        </LinearGradient>
      </Defs>
      <Circle cx="50" cy="50" r="50" fill={`url(#${id})`} />
    </Svg>
  );
}
