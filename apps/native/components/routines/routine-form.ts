import { z } from "zod";

import { ROUTINE_KINDS } from "@/domain/habits/habits";
import { DAILY_SCHEDULE } from "@/domain/habits/schedule";
import { createRequiredTextSchema, TEXT_LIMITS } from "@/domain/text-limits";
import { ALL_WEEKDAYS } from "@/domain/time/dates";
import type { RoutineValues } from "@/stores/routine-writes";
import { titledItemSchema, type TitledItem } from "@/stores/title-list-writes";

const DEFAULT_TIMES_PER_WEEK = 3;

const weeklyScheduleSchema = z.object({
  mode: z.enum(["chosenDays", "timesAWeek"]),
  weekdays: z.array(z.number()),
  timesPerWeek: z.number(),
  displayGroup: z.enum(ROUTINE_KINDS),
});

export type WeeklySchedule = z.infer<typeof weeklyScheduleSchema>;

export function lacksWeekday(schedule: WeeklySchedule): boolean {
  return schedule.mode === "chosenDays" && schedule.weekdays.length === 0;
}

export const routineFormSchema = z
  .object({
    name: createRequiredTextSchema(TEXT_LIMITS.title),
    kind: z.enum(ROUTINE_KINDS),
    weekly: weeklyScheduleSchema,
    tasks: z.array(titledItemSchema),
  })
  .refine(({ kind, weekly }) => kind !== "weekly" || !lacksWeekday(weekly));

export type RoutineForm = z.infer<typeof routineFormSchema>;

export function createRoutineForm(
  routine: RoutineValues,
  tasks: readonly TitledItem[],
): RoutineForm {
  const hasRestDays = routine.restDaysPerWeek > 0;
  return {
    name: routine.name,
    kind: routine.kind,
    weekly: {
      mode: hasRestDays ? "timesAWeek" : "chosenDays",
      weekdays: routine.weekdays,
      timesPerWeek: hasRestDays
        ? ALL_WEEKDAYS.length - routine.restDaysPerWeek
        : DEFAULT_TIMES_PER_WEEK,
      displayGroup: routine.displayGroup ?? "weekly",
    },
    tasks: tasks.map(({ id, title }) => ({ id, title })),
  };
}

export function getRoutineValues({ name, kind, weekly }: RoutineForm): RoutineValues {
  const values = { ...DAILY_SCHEDULE, name: name.trim(), kind };
  if (kind !== "weekly") return values;

  const displayGroup = weekly.displayGroup === "weekly" ? null : weekly.displayGroup;
  return weekly.mode === "chosenDays"
    ? { ...values, displayGroup, weekdays: weekly.weekdays }
    : { ...values, displayGroup, restDaysPerWeek: ALL_WEEKDAYS.length - weekly.timesPerWeek };
}
