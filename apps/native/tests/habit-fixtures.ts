import type { RoutineSeed } from "@/dev/seed-habits";
import { getCompletionKey } from "@/domain/habits/completions";
import type { HabitHistory } from "@/domain/habits/routine-days";
import type { Routine, Task } from "@/domain/rows";
import { ALL_WEEKDAYS } from "@/domain/time/dates";

/** Three days before `TODAY`. */
export const TUESDAY = "2027-01-19";

type TaskFixture = Partial<Task> & { doneDates: string[]; skippedDates?: string[] };

/** Builds the history of one routine, whose id is "routine", without a store. */
export function createHistory(
  today: string,
  routineFields: Partial<Routine>,
  taskFixtures: TaskFixture[],
) {
  const defaults = {
    weekdays: ALL_WEEKDAYS,
    restDaysPerWeek: 0,
    scheduleHistory: [],
    pauseRanges: [],
  };
  const routine = { id: "routine", endDate: null, ...defaults, ...routineFields } as Routine;
  const tasks = taskFixtures.map((fields, index) => ({
    id: `task-${index}`,
    routineId: routine.id,
    routineHistory: [],
    endDate: null,
    ...fields,
  }));
  const completions = Object.fromEntries(
    tasks.flatMap(({ id, doneDates, skippedDates = [] }) => [
      ...doneDates.map((date) => [getCompletionKey(id, date), { status: "done", deletedAt: null }]),
      ...skippedDates.map((date) => [
        getCompletionKey(id, date),
        { status: "skipped", deletedAt: null },
      ]),
    ]),
  );
  const history: HabitHistory = {
    today,
    routines: { routine },
    tasks: Object.fromEntries(tasks.map((task) => [task.id, task as Task])),
    completions: { listMonths: () => [], readMonth: () => completions },
  };
  return { history, routine };
}

export function buildMissedTuesdaySeed(historyDayCount: number): RoutineSeed {
  return { historyDayCount, isDone: (date) => date !== TUESDAY };
}
