import { endPauses, type PauseRange } from "@/domain/habits/pauses";
import { isCompleteToday } from "@/domain/habits/routine-days";
import { closeScheduleHistory } from "@/domain/habits/schedule";
import {
  getNextSortOrder,
  listUndeleted,
  requireRow,
  type Routine,
  type Task,
} from "@/domain/rows";
import { addDays, formatTimestamp } from "@/domain/time/dates";

import type { AccountState } from "./account-state";
import type { AccountStore } from "./account-store";
import { buildInsert, buildUpdate, type RowWrite } from "./row-writes";
import { buildTaskCreation, buildTaskDeletion, getDeletionFields } from "./task-writes";
import { buildTitleListWrites, type TitledItem } from "./title-list-writes";

export type RoutineValues = Pick<
  Routine,
  "name" | "kind" | "weekdays" | "restDaysPerWeek" | "displayGroup"
>;

// Written together, so that edits from two devices cannot merge into a schedule that neither chose.
const SCHEDULE_FIELDS = ["kind", "weekdays", "restDaysPerWeek", "scheduleHistory"];

export function buildRoutineCreation(
  store: AccountStore,
  id: string,
  values: RoutineValues,
): RowWrite {
  return buildInsert("routines", {
    ...values,
    id,
    scheduleHistory: [],
    pauseRanges: [],
    sortOrder: getNextSortOrder(listUndeleted(store.getState().routines)),
    endDate: null,
    createdAt: formatTimestamp(store.clock.getNow()),
  });
}

/** A new schedule applies from today; the history keeps the previous one for the past. */
export function buildRoutineUpdate(
  state: AccountState,
  routine: Routine,
  changes: Partial<RoutineValues>,
): RowWrite {
  const write = buildUpdate("routines", routine, changes);
  if (!write.changedFields.some((name) => name === "weekdays" || name === "restDaysPerWeek"))
    return write;

  const latest = requireRow(state.routines, routine.id);
  const scheduleHistory = closeScheduleHistory(latest, addDays(state.today, -1));
  return {
    ...write,
    values: { ...write.values, scheduleHistory },
    changedFields: [...new Set([...write.changedFields, ...SCHEDULE_FIELDS])],
  };
}

export function buildRoutineTaskWrites(
  store: AccountStore,
  routineId: string,
  previousTasks: readonly Task[],
  items: readonly TitledItem[],
): RowWrite[] {
  return buildTitleListWrites(previousTasks, items, {
    buildCreation: ({ id, title, sortOrder }) =>
      buildTaskCreation(
        store.getState(),
        id,
        { title, routineId, goalId: null, reminderTime: null },
        sortOrder,
      ),
    buildChange: (task, item) => buildUpdate("tasks", task, item),
    buildRemoval: (task) => buildTaskDeletion(store, task.id),
  });
}

function updateRoutines(
  store: AccountStore,
  routineIds: readonly string[],
  getChanges: (routine: Routine, index: number) => Partial<Routine>,
): void {
  store.writeRows(
    routineIds
      .map((id) => requireRow(store.getState().routines, id))
      .map((routine, index) => buildUpdate("routines", routine, getChanges(routine, index))),
  );
}

export function deleteRoutine(store: AccountStore, routineId: string): void {
  updateRoutines(store, [routineId], (routine) =>
    getDeletionFields(store, routine, isCompleteToday(store.getState(), routine)),
  );
}

export function restoreRoutine(store: AccountStore, routineId: string): void {
  updateRoutines(store, [routineId], () => ({ deletedAt: null, endDate: null }));
}

export function reorderRoutines(store: AccountStore, routineIds: readonly string[]): void {
  updateRoutines(store, routineIds, (_, sortOrder) => ({ sortOrder }));
}

/** `pause` replaces any pause that is still running. */
export function pauseRoutines(
  store: AccountStore,
  routineIds: readonly string[],
  pause: PauseRange,
): void {
  const { today } = store.getState();
  const isInPast = pause.endDate !== null && pause.endDate < today;
  updateRoutines(store, routineIds, ({ pauseRanges }) => ({
    pauseRanges: [...(isInPast ? pauseRanges : endPauses(pauseRanges, today)), pause],
  }));
}

export function resumeRoutines(store: AccountStore, routineIds: readonly string[]): void {
  const { today } = store.getState();
  updateRoutines(store, routineIds, ({ pauseRanges }) => ({
    pauseRanges: endPauses(pauseRanges, today),
  }));
}
