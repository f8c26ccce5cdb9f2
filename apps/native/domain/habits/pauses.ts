import type { Routine } from "@/domain/rows";
import { addDays, type IsoDate } from "@/domain/time/dates";

import { listActiveRoutines } from "./habits";
import { listRoutineDays, type HabitHistory, type RoutineDay } from "./routine-days";
import { findPauseOn, hasEnded } from "./schedule";

export type PauseRange = Routine["pauseRanges"][number];

export const MAX_PAUSE_BACKDATE_DAYS = 14;
const ABSENCE_OFFER_DAYS = 3;

export function listPausedRoutineIds({ routines, today }: HabitHistory): string[] {
  return listActiveRoutines(routines)
    .filter((routine) => findPauseOn(routine, today))
    .map(({ id }) => id);
}

/** Ends every pause that reaches today, keeping the part that is in the past. */
export function endPauses(pauses: readonly PauseRange[], today: IsoDate): PauseRange[] {
  return pauses
    .filter((pause) => pause.startDate < today)
    .map((pause) =>
      hasEnded(pause.endDate, today) ? pause : { ...pause, endDate: addDays(today, -1) },
    );
}

/**
 * Returns the latest run of empty days on at least two of which tasks were missed, if it ended
 * within the last three days and a backdated pause can still cover all of it.
 */
export function findAbsence(
  history: HabitHistory,
): { startDate: IsoDate; endDate: IsoDate } | null {
  const { today } = history;
  const days = listActiveRoutines(history.routines).flatMap((routine) =>
    listRoutineDays(
      history,
      routine,
      addDays(today, -MAX_PAUSE_BACKDATE_DAYS - 1),
      addDays(today, -1),
    ),
  );
  const listDatesWhere = (isIncluded: (day: RoutineDay) => boolean): IsoDate[] =>
    [...new Set(days.filter(isIncluded).map((day) => day.date))].sort();
  const missedDates = listDatesWhere((day) => day.outcome === "missed");

  let returnDate = today;
  for (const activeDate of listDatesWhere((day) => day.doneTasks.length > 0).reverse()) {
    const [startDate, ...laterDates] = missedDates.filter(
      (date) => date > activeDate && date < returnDate,
    );
    const endDate = laterDates.pop();
    if (startDate && endDate) return { startDate, endDate };
    if (activeDate < addDays(today, 1 - ABSENCE_OFFER_DAYS)) break;
    returnDate = activeDate;
  }
  return null;
}
