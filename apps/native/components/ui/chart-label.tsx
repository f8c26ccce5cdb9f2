import type { ReactNode } from "react";

import type { ColorName } from "@/theme/palette";

import { Text } from "./text";

type Props = { color: ColorName; isLarge?: boolean; children?: string };

export function ChartLabel({ color, isLarge, children }: Props): ReactNode {
  return (
    <Text
      weight="bold"
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={isLarge ? 1 : 1.15}
      className={isLarge ? "text-[12px] leading-[16px]" : "text-[11px] leading-[14px]"}
    >
      {children}
    </Text>
  );
}
