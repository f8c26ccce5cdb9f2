import type { Routine } from "@/domain/rows";
import { addDays, getEarlierDate, type IsoDate } from "@/domain/time/dates";

import { listActiveRoutines } from "./habits";
import { listRoutineDays, type HabitHistory } from "./routine-days";
import { hasEnded } from "./schedule";

export type PauseRange = Routine["pauseRanges"][number];

export const MAX_PAUSE_BACKDATE_DAYS = 14;
const MIN_ABSENCE_DAYS = 2;

/** Ends every pause that reaches today, keeping the part that is in the past. */
export function endPauses(pauses: readonly PauseRange[], today: IsoDate): PauseRange[] {
  return pauses
    .filter((pause) => pause.startDate < today)
    .map((pause) =>
      hasEnded(pause.endDate, today) ? pause : { ...pause, endDate: addDays(today, -1) },
    );
}

/**
 * Returns the first date of the run of empty days that ends yesterday, if tasks were missed on at
 * least two of them and a backdated pause can still cover the whole run.
 */
export function findAbsenceStart(history: HabitHistory): IsoDate | null {
  const startDate = addDays(history.today, -MAX_PAUSE_BACKDATE_DAYS - 1);
  const days = listActiveRoutines(history.routines).flatMap((routine) =>
    listRoutineDays(history, routine, startDate, addDays(history.today, -1)),
  );
  const lastActiveDate = days
    .filter((day) => day.doneTasks.length > 0)
    .map((day) => day.date)
    .sort()
    .pop();
  if (!lastActiveDate) return null;

  const missedDates = days
    .filter((day) => day.date > lastActiveDate && day.outcome === "missed")
    .map((day) => day.date);
  return new Set(missedDates).size >= MIN_ABSENCE_DAYS ? missedDates.reduce(getEarlierDate) : null;
}
