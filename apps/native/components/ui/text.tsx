import type { ReactNode } from "react";
import { Platform, Text as NativeText, type TextProps } from "react-native";
import { tv, type VariantProps } from "tailwind-variants";

import { usePalette } from "@/contexts/palette-context";
import type { ColorName } from "@/theme/palette";

export const getTextClassName = tv({
  variants: {
    variant: {
      display: "font-extrabold text-[44px] leading-[52px] tracking-[-1.2px]",
      title: "font-extrabold text-[28px] leading-[34px] tracking-[-0.6px]",
      headline: "font-extrabold text-[24px] leading-[30px] tracking-[-0.6px]",
      section: "font-bold text-[20px] leading-[26px] tracking-[-0.2px]",
      row: "font-bold text-[16px] leading-[22px]",
      body: "font-medium text-[15px] leading-[22px]",
      caption: "font-medium text-[13px] leading-[18px]",
      overline: "font-bold text-[11px] leading-[16px] tracking-[1.6px] uppercase",
    },
    weight: {
      medium: "font-medium",
      semibold: "font-semibold",
      bold: "font-bold",
      extrabold: "font-extrabold",
    },
  },
  defaultVariants: { variant: "body" },
});

type Props = TextProps & VariantProps<typeof getTextClassName> & { color?: ColorName };

export function Text({
  variant,
  weight,
  color = "foreground",
  className,
  style,
  ...props
}: Props): ReactNode {
  const palette = usePalette();
  const isLarge = variant === "display" || variant === "title" || variant === "headline";
  return (
    <NativeText
      // Unlike View, Text does not map `aria-live` itself.
      accessibilityLiveRegion={Platform.select({
        android: props["aria-live"] === "polite" ? "polite" : undefined,
      })}
      maxFontSizeMultiplier={isLarge ? 1.3 : 2}
      className={getTextClassName({ variant, weight, className })}
      style={[{ color: palette[color], fontVariant: ["lining-nums"] }, style]}
      {...props}
    />
  );
}
