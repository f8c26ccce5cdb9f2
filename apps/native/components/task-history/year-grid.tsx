import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Card } from "@/components/ui/card";
import { ChartLabel } from "@/components/ui/chart-label";
import { Legend, LegendItem } from "@/components/ui/legend";
import { MARKED_OUTCOMES, OUTCOME_STYLES } from "@/components/ui/outcome-styles";
import { usePalette } from "@/contexts/palette-context";
import { useFormatters } from "@/contexts/services-context";
import type { TaskOutcome, TaskYear } from "@/domain/progress/task-history";
import { getDayOfMonth, getMonth, getMonthStart } from "@/domain/time/months";

const COLUMN_COUNT = 31;
const COLUMN_WIDTH = 9;
const ROW_HEIGHT = 17;
const COLUMN_LABELS = ["1", "11", "21", "31"];

// SVG path commands from the centre of a cell. Shapes differ, so colour is not the only difference.
const MARKS: Record<TaskOutcome, { commands: string; strokeWidth: number }> = {
  complete: { commands: "m0 -3.2v6.4", strokeWidth: 6.6 },
  missed: { commands: "m-2 -2l4 4m0 -4l-4 4", strokeWidth: 1.5 },
  rest: { commands: "v0.1", strokeWidth: 5 },
  paused: { commands: "m-1.4 -2.2v4.4m2.8 0v-4.4", strokeWidth: 1.5 },
  skipped: { commands: "m-1.4 -2.6l3 2.6l-3 2.6", strokeWidth: 1.7 },
  open: { commands: "m0 -3.2v6.4", strokeWidth: 6.6 },
  notDue: { commands: "v0.1", strokeWidth: 3 },
};

/** A row for each month and a column for each day. One path draws all the days of an outcome. */
export function YearGrid({ year }: { year: TaskYear }): ReactNode {
  const { t } = useTranslation("calendar");
  const { formatDate } = useFormatters();
  const outcomes = [...new Set(year.days.map((day) => day.outcome))];
  const height = year.months.length * ROW_HEIGHT;
  const { doneCount, dueCount } = year.rate;

  return (
    <Card
      accessible
      role="img"
      aria-label={t("task.heatmap", { doneCount, missedCount: dueCount - doneCount })}
      className="gap-3"
    >
      <View className="flex-row gap-1.5">
        <View className="justify-around self-end" style={{ height }}>
          {year.months.map((month) => (
            <ChartLabel key={month} color="muted">
              {formatDate(getMonthStart(month), "shortMonth")}
            </ChartLabel>
          ))}
        </View>
        <View className="flex-1 gap-1">
          <View className="flex-row justify-between pl-0.5">
            {COLUMN_LABELS.map((label) => (
              <ChartLabel key={label} color="muted">
                {label}
              </ChartLabel>
            ))}
          </View>
          <Svg
            width="100%"
            height={height}
            viewBox={`0 0 ${COLUMN_COUNT * COLUMN_WIDTH} ${height}`}
            preserveAspectRatio="none"
          >
            {outcomes.map((outcome) => (
              <OutcomeMarks key={outcome} outcome={outcome} cells={listCells(year, outcome)} />
            ))}
          </Svg>
        </View>
      </View>
      <YearLegend outcomes={outcomes} />
    </Card>
  );
}

function YearLegend({ outcomes }: { outcomes: TaskOutcome[] }): ReactNode {
  const { t } = useTranslation("calendar");
  const markedOutcomes = MARKED_OUTCOMES.filter((outcome) => outcomes.includes(outcome));
  return (
    <Legend>
      {["complete" as const, ...markedOutcomes].map((outcome) => (
        <LegendItem key={outcome} label={t(`outcomes.${outcome}`)}>
          <Svg width={COLUMN_WIDTH} height={ROW_HEIGHT}>
            <OutcomeMarks outcome={outcome} cells={[{ column: 0, row: 0 }]} />
          </Svg>
        </LegendItem>
      ))}
    </Legend>
  );
}

type Cell = { column: number; row: number };

function listCells({ days, months }: TaskYear, outcome: TaskOutcome): Cell[] {
  return days
    .filter((day) => day.outcome === outcome)
    .map(({ date }) => ({ column: getDayOfMonth(date) - 1, row: months.indexOf(getMonth(date)) }));
}

function OutcomeMarks({ outcome, cells }: { outcome: TaskOutcome; cells: Cell[] }): ReactNode {
  const palette = usePalette();
  const { color } = OUTCOME_STYLES[outcome];
  const { commands, strokeWidth } = MARKS[outcome];
  const subpaths = cells.map(
    ({ column, row }) => `M${(column + 0.5) * COLUMN_WIDTH} ${(row + 0.5) * ROW_HEIGHT}${commands}`,
  );
  return (
    <Path
      d={subpaths.join("")}
      fill="none"
      stroke={palette[color]}
      strokeOpacity={color === "muted" ? 0.3 : 1}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
