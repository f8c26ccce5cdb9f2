import { deriveDatedRowId } from "@/domain/habits/completions";
import { listRoutineTasks } from "@/domain/habits/habits";
import { DAILY_SCHEDULE } from "@/domain/habits/schedule";
import { calculateTaskXp } from "@/domain/progress/xp";
import { requireRow, type Routine, type Task } from "@/domain/rows";
import { addDays, getWeekday, listDates, type IsoDate } from "@/domain/time/dates";
import type { AccountStore } from "@/stores/account-store";
import { buildRoutineCreation, type RoutineValues } from "@/stores/routine-writes";
import { buildInsert, type RowWrite } from "@/stores/row-writes";
import { buildSubtaskWrites } from "@/stores/task-writes";

type TaskSeed = Partial<Pick<Task, "reminderTime" | "goalId">> & {
  title: string;
  subtasks?: string[];
};

export type RoutineSeed = Partial<RoutineValues> & {
  tasks?: (string | TaskSeed)[];
  /** The tasks start this many days before today. */
  historyDayCount?: number;
  /** Whether a task was done on a past scheduled date. By default each was. */
  isDone?: (date: IsoDate, title: string) => boolean;
};

/** Writes a routine with tasks and history through the store, for tests and benchmarks. */
export function seedRoutine(
  store: AccountStore,
  seed: RoutineSeed = {},
): { routine: Routine; tasks: Task[] } {
  const { tasks = ["Stretch"], historyDayCount = 0, isDone = () => true, ...fields } = seed;
  const { today } = store.getState();
  const values: RoutineValues = {
    ...DAILY_SCHEDULE,
    name: "Slow start",
    kind: "morning",
    ...fields,
  };
  const routineId = store.generateId();
  const startDate = addDays(today, -historyDayCount);
  const pastDates = listDates(startDate, addDays(today, -1)).filter((date) =>
    values.weekdays.includes(getWeekday(date)),
  );

  function buildTaskWrites(task: string | TaskSeed, sortOrder: number): RowWrite[] {
    const {
      title,
      subtasks = [],
      reminderTime = null,
      goalId = null,
    } = typeof task === "string" ? { title: task } : task;
    const id = store.generateId();
    const subtaskItems = subtasks.map((subtask) => ({ id: store.generateId(), title: subtask }));
    return [
      buildInsert("tasks", {
        id,
        routineId,
        title,
        reminderTime,
        goalId,
        sortOrder,
        startDate,
        endDate: null,
        routineHistory: [],
      }),
      ...buildSubtaskWrites(store, id, [], subtaskItems),
      ...pastDates
        .filter((date) => isDone(date, title))
        .map((date) => buildPastCompletion(id, date, subtasks.length)),
    ];
  }

  store.writeRows([
    buildRoutineCreation(store, routineId, values),
    ...tasks.flatMap(buildTaskWrites),
  ]);
  const state = store.getState();
  return {
    routine: requireRow(state.routines, routineId),
    tasks: listRoutineTasks(state.tasks, routineId),
  };
}

function buildPastCompletion(taskId: string, date: IsoDate, subtaskCount: number): RowWrite {
  return buildInsert("completions", {
    id: deriveDatedRowId(taskId, date),
    taskId,
    date,
    status: "done",
    completedAt: `${date}T12:00:00.000Z`,
    source: "manual",
    note: null,
    xp: calculateTaskXp(subtaskCount),
  });
}
