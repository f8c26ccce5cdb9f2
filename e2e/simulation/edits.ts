import { listSubtasks } from "@/domain/habits/habits";
import { sortRows } from "@/domain/rows";
import { addDays, ALL_WEEKDAYS } from "@/domain/time/dates";
import type { AccountStore } from "@/stores/account-store";
import { saveCompletionNote, skipTasks, toggleTask } from "@/stores/completion-writes";
import { updateProfile } from "@/stores/profile-writes";
import {
  buildRoutineUpdate,
  deleteRoutine,
  pauseRoutines,
  restoreRoutine,
  resumeRoutines,
} from "@/stores/routine-writes";
import {
  buildSubtaskWrites,
  buildTaskCreation,
  buildTaskUpdate,
  deleteTask,
  restoreTask,
} from "@/stores/task-writes";

import type { Random } from "./random";

export const HISTORY_DAY_COUNT = 30;

/** Makes one edit through the write functions that the screens use. */
export function applyRandomEdit(store: AccountStore, random: Random): void {
  const state = store.getState();
  const routine = random.drawItem(sortRows(Object.values(state.routines)));
  const task = random.drawItem(sortRows(Object.values(state.tasks)));
  const title = `Title ${random.drawInteger(1_000)}`;
  const recentDate = addDays(state.today, -random.drawInteger(3));
  const oldDate = addDays(state.today, -random.drawInteger(HISTORY_DAY_COUNT));
  const schedule = {
    weekdays: ALL_WEEKDAYS.slice(random.drawInteger(7)),
    restDaysPerWeek: random.drawInteger(3),
  };
  const newTask = { title, routineId: routine.id, goalId: null, reminderTime: null };
  const subtasks = listSubtasks(state.subtasks, task.id);

  random.drawItem([
    () => toggleTask(store, task.id, state.today),
    () => toggleTask(store, task.id, recentDate),
    () => toggleTask(store, task.id, oldDate),
    () => skipTasks(store, [task.id], recentDate),
    () => saveCompletionNote(store, task.id, recentDate, title),
    () => store.writeRows([buildTaskCreation(state, store.generateId(), newTask)]),
    () => store.writeRows([buildTaskUpdate(state, task, { title })]),
    () => store.writeRows([buildTaskUpdate(state, task, { routineId: routine.id })]),
    () =>
      store.writeRows(
        buildSubtaskWrites(store, task.id, subtasks, [{ id: store.generateId(), title }]),
      ),
    () => (task.deletedAt ? restoreTask : deleteTask)(store, task.id),
    () => store.writeRows([buildRoutineUpdate(state, routine, { name: title })]),
    () => store.writeRows([buildRoutineUpdate(state, routine, schedule)]),
    () => pauseRoutines(store, [routine.id], { startDate: recentDate, endDate: null }),
    () => resumeRoutines(store, [routine.id]),
    () => (routine.deletedAt ? restoreRoutine : deleteRoutine)(store, routine.id),
    () => updateProfile(store, { displayName: title }),
    () => updateProfile(store, { shareSchedule: !state.profile.shareSchedule }),
  ])();
}
