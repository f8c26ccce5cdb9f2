import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/contexts/services-context";
import type { CalendarDay } from "@/domain/progress/calendar";
import {
  addDays,
  ALL_WEEKDAYS,
  getWeekday,
  getWeekStart,
  listDates,
  type IsoDate,
} from "@/domain/time/dates";
import { getMonth, getMonthEnd, getMonthStart, type IsoMonth } from "@/domain/time/months";

import { DayCell, FutureDayCell } from "./day-cell";
import { MonthLegend } from "./month-legend";

type Props = {
  days: CalendarDay[];
  today: IsoDate;
  selectedDate: IsoDate;
  onSelect: (date: IsoDate) => void;
};

/** Shows the month of `selectedDate`. */
export function MonthGrid({ days, today, selectedDate, onSelect }: Props): ReactNode {
  const { formatDate, formatWeekday } = useFormatters();
  const month = getMonth(selectedDate);

  function renderCell(date: IsoDate): ReactNode {
    if (getMonth(date) !== month) return null;
    const day = days.find((candidate) => candidate.date === date);
    if (!day) return <FutureDayCell date={date} />;
    return (
      <DayCell
        day={day}
        isToday={date === today}
        isSelected={date === selectedDate}
        onSelect={onSelect}
      />
    );
  }

  return (
    <Card className="gap-1.5 px-2.5 py-3.5">
      <View aria-hidden className="flex-row">
        {ALL_WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="overline" color="muted" className="flex-1 text-center">
            {formatWeekday(weekday, "narrowWeekday")}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={formatDate(selectedDate, "monthAndYear")}>
        {listMondays(month).map((monday) => (
          <View key={monday} className="h-[47px] flex-row">
            {listDates(monday, addDays(monday, 6)).map((date) => (
              <View key={date} className="flex-1">
                {renderCell(date)}
              </View>
            ))}
          </View>
        ))}
      </View>
      <MonthLegend days={days} />
    </Card>
  );
}

function listMondays(month: IsoMonth): IsoDate[] {
  const dates = listDates(getWeekStart(getMonthStart(month)), getMonthEnd(month));
  return dates.filter((date) => getWeekday(date) === 1);
}
