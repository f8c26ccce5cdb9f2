import type { ReactNode } from "react";
import { View } from "react-native";

import { usePalette } from "@/contexts/palette-context";
import { applyOpacity, type ColorName } from "@/theme/palette";

import { Text } from "./text";

const MIN_BAR_HEIGHT = 4;
const TEXT_HEIGHT = 22;
// The gaps share this width, so that bars stay visible when there are many.
const TOTAL_GAP_WIDTH = 70;

export type ChartColumn = {
  key: string;
  accessibilityLabel: string;
  /** From 0 to 1. */
  fraction: number;
  color: ColorName;
  opacity?: number;
  axisText?: string;
  valueText?: string;
};

type Props = { columns: readonly ChartColumn[]; barHeight: number; textColor: ColorName };

export function ColumnChart({ columns, barHeight, textColor }: Props): ReactNode {
  const palette = usePalette();
  const plotHeight = barHeight + (columns.some((column) => column.valueText) ? TEXT_HEIGHT : 0);
  return (
    <View className="flex-row" style={{ gap: TOTAL_GAP_WIDTH / columns.length }}>
      {columns.map((column) => (
        <View
          key={column.key}
          accessible
          role="img"
          aria-label={column.accessibilityLabel}
          className="flex-1 gap-1"
        >
          <View className="justify-end" style={{ height: plotHeight }}>
            {column.valueText ? <ColumnText color={textColor} text={column.valueText} /> : null}
            <View
              className="rounded-[10px]"
              style={{
                height: Math.max(MIN_BAR_HEIGHT, column.fraction * barHeight),
                backgroundColor: applyOpacity(palette[column.color], column.opacity ?? 1),
              }}
            />
          </View>
          <ColumnText color={textColor} text={column.axisText} />
        </View>
      ))}
    </View>
  );
}

/** Centred on its column, which may be narrower than the text. */
function ColumnText({ text, color }: { text?: string; color: ColorName }): ReactNode {
  return (
    <View className="w-8 justify-center self-center" style={{ height: TEXT_HEIGHT }}>
      <Text
        variant="caption"
        weight="bold"
        color={color}
        allowFontScaling={false}
        className="text-center text-[12px] leading-[16px]"
      >
        {text}
      </Text>
    </View>
  );
}
