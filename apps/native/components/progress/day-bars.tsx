import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Legend, LegendItem } from "@/components/ui/legend";
import { OUTCOME_STYLES } from "@/components/ui/outcome-styles";
import { usePalette } from "@/contexts/palette-context";
import type { DayOutcome, RoutineDay } from "@/domain/habits/routine-days";
import type { ColorName } from "@/theme/palette";

/** Outcomes differ in height or opacity, so that colour is not the only difference. */
const BAR_SHAPES = {
  complete: { height: 20, opacity: 1 },
  open: { height: 20, opacity: 0.25 },
  rest: { height: 15, opacity: 0.7 },
  paused: { height: 11, opacity: 0.5 },
  missed: { height: 7, opacity: 1 },
  notDue: { height: 3, opacity: 0.4 },
} satisfies Record<DayOutcome, object>;

const LEGEND_OUTCOMES = ["open", "missed", "rest", "paused", "notDue"] as const;

/** `color` is that of a complete day. */
export function DayBars({ days, color }: { days: RoutineDay[]; color: ColorName }): ReactNode {
  return (
    <View className="h-5 flex-row items-end gap-[3px]">
      {days.map(({ date, outcome }) => (
        <DayBar key={date} outcome={outcome} color={outcome === "complete" ? color : undefined} />
      ))}
    </View>
  );
}

/** Returns the outcomes among `days` that need a legend entry. */
export function listLegendOutcomes(days: RoutineDay[]): DayOutcome[] {
  return LEGEND_OUTCOMES.filter((outcome) => days.some((day) => day.outcome === outcome));
}

export function DayBarLegend({ outcomes }: { outcomes: DayOutcome[] }): ReactNode {
  const { t } = useTranslation("progress", { keyPrefix: "outcomes" });
  return (
    <Legend className="py-3">
      {outcomes.map((outcome) => (
        <LegendItem key={outcome} label={t(outcome)}>
          <DayBar outcome={outcome} />
        </LegendItem>
      ))}
    </Legend>
  );
}

function DayBar({ outcome, color }: { outcome: DayOutcome; color?: ColorName }): ReactNode {
  const barColor = usePalette()[color ?? OUTCOME_STYLES[outcome].color];
  return (
    <View
      className="w-[7px] rounded-full"
      style={{ ...BAR_SHAPES[outcome], backgroundColor: barColor }}
    />
  );
}
