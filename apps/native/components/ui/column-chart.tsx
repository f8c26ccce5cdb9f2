import { clsx } from "clsx";
import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";

import { usePalette } from "@/contexts/palette-context";
import { applyOpacity, type ColorName } from "@/theme/palette";

import { ChartLabel } from "./chart-label";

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

type Props = {
  columns: readonly ChartColumn[];
  barHeight: number;
  textColor: ColorName;
  /** Draws each bar in a narrow track of `barHeight`, for fractions of a known maximum. */
  hasTracks?: boolean;
};

export function ColumnChart({ columns, barHeight, textColor, hasTracks }: Props): ReactNode {
  const palette = usePalette();
  const plotHeight = barHeight + (columns.some((column) => column.valueText) ? TEXT_HEIGHT : 0);
  const minBarHeight = hasTracks ? 0 : MIN_BAR_HEIGHT;

  return (
    <View className="flex-row" style={{ gap: hasTracks ? 0 : TOTAL_GAP_WIDTH / columns.length }}>
      {columns.map((column) => (
        <View
          key={column.key}
          accessible
          role="img"
          aria-label={column.accessibilityLabel}
          className="flex-1 gap-1"
        >
          <View className="justify-end" style={{ height: plotHeight }}>
            {column.valueText ? (
              <ColumnText color={hasTracks ? "foreground" : textColor} isLarge={!hasTracks}>
                {column.valueText}
              </ColumnText>
            ) : null}
            <View
              className={clsx(
                hasTracks &&
                  "w-6 grow justify-end self-center overflow-hidden rounded-[10px] bg-default",
              )}
            >
              <View
                className="rounded-[10px]"
                style={{
                  height: Math.max(minBarHeight, column.fraction * barHeight),
                  backgroundColor: applyOpacity(palette[column.color], column.opacity ?? 1),
                }}
              />
            </View>
          </View>
          <ColumnText color={textColor} isLarge={!hasTracks}>
            {column.axisText}
          </ColumnText>
        </View>
      ))}
    </View>
  );
}

/** Centred on its column, which may be narrower than the text. */
function ColumnText(props: ComponentProps<typeof ChartLabel>): ReactNode {
  return (
    <View className="w-14 items-center justify-center self-center" style={{ height: TEXT_HEIGHT }}>
      <ChartLabel {...props} />
    </View>
  );
}
