import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Legend, LegendItem } from "@/components/ui/legend";
import { OUTCOME_STYLES } from "@/components/ui/outcome-styles";
import { usePalette } from "@/contexts/palette-context";
import type { DayOutcome, RoutineDay } from "@/domain/habits/routine-days";
import type { ColorName } from "@/theme/palette";

/** Each outcome has a shape of its own, so that colour is not the only difference. */
const BAR_SHAPES = {
  complete: { height: 20, isHollow: false, opacity: 1 },
  open: { height: 20, isHollow: true, opacity: 0.6 },
  rest: { height: 13, isHollow: false, opacity: 0.6 },
  paused: { height: 13, isHollow: true, opacity: 1 },
  missed: { height: 7, isHollow: false, opacity: 1 },
  notDue: { height: 3, isHollow: false, opacity: 0.4 },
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
  const { isHollow, ...shape } = BAR_SHAPES[outcome];
  return (
    <View
      className="w-[7px] rounded-full"
      style={[
        shape,
        isHollow ? { borderWidth: 1.5, borderColor: barColor } : { backgroundColor: barColor },
      ]}
    />
  );
}
