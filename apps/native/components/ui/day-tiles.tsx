import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { usePalette } from "@/contexts/palette-context";
import { useFormatters } from "@/contexts/services-context";
import type { RoutineDay } from "@/domain/habits/routine-days";
import { applyOpacity, type ColorName } from "@/theme/palette";

import { Icon } from "./icon";
import { OUTCOME_STYLES } from "./outcome-styles";
import { Text } from "./text";

/** `color` fills a complete day. */
export function DayTiles({ days, color }: { days: RoutineDay[]; color: ColorName }): ReactNode {
  return (
    <View className="flex-row gap-2">
      {days.map((day) => (
        <DayTile key={day.date} day={day} color={color} />
      ))}
    </View>
  );
}

function DayTile({ day, color }: { day: RoutineDay; color: ColorName }): ReactNode {
  const { t } = useTranslation("progress");
  const { formatDate } = useFormatters();
  const palette = usePalette();
  const style = OUTCOME_STYLES[day.outcome];
  const isComplete = day.outcome === "complete";
  const label = t("streaks.dayLabel", {
    weekday: formatDate(day.date, "weekday"),
    outcome: t(`outcomes.${day.outcome}`),
  });
  return (
    <View accessible role="img" aria-label={label} className="flex-1 gap-1.5">
      <View
        className="aspect-square items-center justify-center rounded-xl"
        style={{
          backgroundColor: isComplete ? palette[color] : applyOpacity(palette[style.color], 0.16),
        }}
      >
        <Icon
          name={style.icon}
          color={isComplete ? "onAccent" : style.color}
          size={isComplete ? 20 : 16}
        />
      </View>
      <Text variant="caption" weight="bold" maxFontSizeMultiplier={1.4} className="text-center">
        {formatDate(day.date, "narrowWeekday")}
      </Text>
    </View>
  );
}
