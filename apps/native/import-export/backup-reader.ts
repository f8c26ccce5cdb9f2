import { z } from "zod";

import { getCompletionKey } from "@/domain/habits/completions";
import { ROUTINE_KINDS } from "@/domain/habits/habits";
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  TEXT_LIMITS,
} from "@/domain/text-limits";
import { MAX_DATE, MIN_DATE } from "@/domain/time/dates";
import { yieldToEventLoop } from "@/services/event-loop";

import { BACKUP_FORMAT, BACKUP_VERSION } from "./backup";
import { forEachInBatches } from "./batches";
import {
  countAdjustment,
  createDateRangeCheck,
  type AdjustmentCounts,
  type ImportData,
  type ImportedCompletion,
  type ReadOptions,
} from "./import-data";
import { ImportError } from "./import-error";
import type { TextFile } from "./text-file";

// The schemas follow the server's, so that an invalid row is refused here and not by a later push.
const idSchema = z.uuid().lowercase();
const dateSchema = z.iso.date().refine((date) => date >= MIN_DATE && date <= MAX_DATE);
const timestampSchema = z.iso.datetime({ offset: true });
const titleSchema = createRequiredTextSchema(TEXT_LIMITS.title);
const rowSchema = z.object({ id: idSchema, deletedAt: timestampSchema.nullable() });
const scheduleSchema = z.object({
  weekdays: z.array(z.int().min(1).max(7)).max(7),
  restDaysPerWeek: z.int().min(0).max(6),
});

const goalSchema = rowSchema.extend({
  title: titleSchema,
  targetDate: dateSchema.nullable(),
  archived: z.boolean(),
});

const routineSchema = rowSchema.extend({
  ...scheduleSchema.shape,
  weekdays: scheduleSchema.shape.weekdays.min(1),
  name: titleSchema,
  kind: z.enum(ROUTINE_KINDS),
  scheduleHistory: z.array(scheduleSchema.extend({ endDate: dateSchema })),
  pauseRanges: z.array(z.object({ startDate: dateSchema, endDate: dateSchema.nullable() })),
  displayGroup: z.enum(ROUTINE_KINDS).exclude(["weekly"]).nullable(),
  sortOrder: z.int32(),
  endDate: dateSchema.nullable(),
  createdAt: timestampSchema,
});

const taskSchema = rowSchema.extend({
  routineId: idSchema,
  routineHistory: z.array(z.object({ routineId: idSchema, endDate: dateSchema })),
  goalId: idSchema.nullable(),
  title: titleSchema,
  reminderTime: z.iso.time({ precision: -1 }).nullable(),
  sortOrder: z.int32(),
  startDate: dateSchema,
  endDate: dateSchema.nullable(),
});

const subtaskSchema = rowSchema.extend({
  taskId: idSchema,
  title: titleSchema,
  doneOn: dateSchema.nullable(),
  sortOrder: z.int32(),
});

const completionSchema = z.object({
  taskId: z.string(),
  date: z.iso.date(),
  status: z.enum(["done", "skipped"]),
  completedAt: timestampSchema,
  note: createOptionalTextSchema(TEXT_LIMITS.note).nullable(),
});

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int() });

const tablesSchema = z.object({
  goals: z.array(goalSchema),
  routines: z.array(routineSchema),
  tasks: z.array(taskSchema),
  subtasks: z.array(subtaskSchema),
  // Its items are validated in batches.
  completions: z.custom<unknown[]>(Array.isArray),
});

type FieldPath = readonly PropertyKey[];

export async function readBackup(file: TextFile, { today }: ReadOptions): Promise<ImportData> {
  const json = parseBackupJson(file);
  await yieldToEventLoop();
  const tables = parseField(tablesSchema, json, []);
  checkReferences(tables);

  const checkTaskId = createReferenceCheck(tables.tasks);
  const isInRange = createDateRangeCheck(today);
  const adjustmentCounts: AdjustmentCounts = {};
  const completionByKey = new Map<string, ImportedCompletion>();
  await forEachInBatches(tables.completions, (value, index) => {
    const completion = parseField(completionSchema, value, ["completions", index]);
    checkTaskId(completion.taskId, ["completions", index, "taskId"]);
    const key = getCompletionKey(completion.taskId, completion.date);
    if (!isInRange(completion.date)) countAdjustment(adjustmentCounts, "dateOutOfRange");
    else if (completionByKey.has(key)) countAdjustment(adjustmentCounts, "duplicateRow");
    else completionByKey.set(key, completion);
  });

  const completions = [...completionByKey.values()];
  return { ...tables, completions, format: "emberday", adjustmentCounts, ambiguousDate: null };
}

function parseBackupJson({ name, text }: TextFile): unknown {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw new ImportError("corruptJson", { fileName: name });
  }
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new ImportError("unsupported");
  if (header.data.version > BACKUP_VERSION) throw new ImportError("newerVersion");
  return json;
}

function throwFieldError(path: FieldPath): never {
  throw new ImportError("invalidBackup", { field: path.join(".") });
}

function parseField<Value>(schema: z.ZodType<Value>, value: unknown, path: FieldPath): Value {
  const result = schema.safeParse(value);
  return result.success
    ? result.data
    : throwFieldError([...path, ...(result.error.issues[0]?.path ?? [])]);
}

function createReferenceCheck(
  rows: readonly { id: string }[],
): (id: string | null, path: FieldPath) => void {
  const ids = new Set(rows.map((row) => row.id));
  return (id, path) => {
    if (id !== null && !ids.has(id)) throwFieldError(path);
  };
}

function checkReferences({ goals, routines, tasks, subtasks }: z.infer<typeof tablesSchema>): void {
  const checkGoalId = createReferenceCheck(goals);
  const checkRoutineId = createReferenceCheck(routines);
  const checkTaskId = createReferenceCheck(tasks);
  tasks.forEach((task, index) => {
    checkGoalId(task.goalId, ["tasks", index, "goalId"]);
    checkRoutineId(task.routineId, ["tasks", index, "routineId"]);
    for (const entry of task.routineHistory)
      checkRoutineId(entry.routineId, ["tasks", index, "routineHistory"]);
  });
  subtasks.forEach(({ taskId }, index) => checkTaskId(taskId, ["subtasks", index, "taskId"]));
}
