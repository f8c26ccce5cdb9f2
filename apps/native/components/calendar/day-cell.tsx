import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewStyle } from "react-native";

import { Icon } from "@/components/ui/icon";
import { getPartialOpacity, MARKED_OUTCOMES, OUTCOME_STYLES } from "@/components/ui/outcome-styles";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { usePalette } from "@/contexts/palette-context";
import { useFormatters } from "@/contexts/services-context";
import type { CalendarDay } from "@/domain/progress/calendar";
import type { IsoDate } from "@/domain/time/dates";
import { getDayOfMonth } from "@/domain/time/months";
import { applyOpacity, type ColorName, type Palette } from "@/theme/palette";

type Props = {
  day: CalendarDay;
  isToday: boolean;
  isSelected: boolean;
  onSelect: (date: IsoDate) => void;
};

export function DayCell({ day, isToday, isSelected, onSelect }: Props): ReactNode {
  const { t } = useTranslation("calendar");
  const { formatDate } = useFormatters();
  const palette = usePalette();
  const { date, outcome, doneCount, dueCount } = day;
  const marker = MARKED_OUTCOMES.find((name) => name === outcome);
  const color = outcome === "complete" ? "onAccent" : "foreground";
  const summary =
    dueCount > 0 && !marker
      ? t("day.progressLabel", { doneCount, dueCount })
      : t(`outcomes.${marker ?? "notDue"}`);

  return (
    <Touchable
      role="radio"
      aria-label={t("day.label", { date: formatDate(date, "weekdayAndDate"), summary })}
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      className={clsx(
        "flex-1 rounded-[17px] border-2 p-px",
        isSelected ? "border-foreground" : "border-transparent",
      )}
    >
      <View
        // Android loses the radius of a flattened view that later gains a background.
        collapsable={false}
        className="flex-1 items-center justify-center rounded-tile"
        style={getTileStyle(day, palette)}
      >
        <DayNumber date={date} color={color} />
        {marker && (
          <Icon name={OUTCOME_STYLES[marker].icon} color={OUTCOME_STYLES[marker].color} size={12} />
        )}
        {isToday && !marker && (
          <View
            className="absolute bottom-1 size-1 rounded-full"
            style={{ backgroundColor: palette[color] }}
          />
        )}
      </View>
    </Touchable>
  );
}

export function FutureDayCell({ date }: { date: IsoDate }): ReactNode {
  return (
    <View aria-hidden className="flex-1 items-center justify-center">
      <DayNumber date={date} color="muted" />
    </View>
  );
}

function DayNumber({ date, color }: { date: IsoDate; color: ColorName }): ReactNode {
  return (
    <Text
      weight="bold"
      color={color}
      maxFontSizeMultiplier={1.3}
      className="text-[14px] leading-[17px]"
    >
      {getDayOfMonth(date)}
    </Text>
  );
}

function getTileStyle(day: CalendarDay, palette: Palette): ViewStyle {
  switch (day.outcome) {
    case "complete":
      return { backgroundColor: palette.accent };
    case "partial":
      return { backgroundColor: applyOpacity(palette.accent, getPartialOpacity(day)) };
    case "notDue":
      return {};
    default: {
      const borderColor = applyOpacity(palette[OUTCOME_STYLES[day.outcome].color], 0.35);
      return { borderWidth: 1, borderColor };
    }
  }
}
