import { randomUUID } from "node:crypto";

import type { StoredMessage } from "@/domain/coach/chat";
import type { CoachAction, Proposal } from "@/domain/coach/proposals";
import type { Schemas, Task } from "@/domain/rows";
import { ALL_WEEKDAYS } from "@/domain/time/dates";

type CreateAction = Schemas["CreateTaskAction"];
type UpdateAction = Schemas["UpdateTaskAction"];

export function buildMessage(fields: Partial<StoredMessage> = {}): StoredMessage {
  const { createdAt = "2027-01-22T12:00:00.000Z" } = fields;
  return {
    id: randomUUID(),
    role: "coach",
    text: "Keep going.",
    action: null,
    actionState: null,
    notificationKind: null,
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
    ...fields,
  };
}

export function buildProposal(action: CoachAction): Proposal {
  return { ...buildMessage({ actionState: "proposed" }), action };
}

/** By default, the task goes into a new morning routine. */
export function buildCreateAction(fields: Partial<CreateAction> = {}): CreateAction {
  return {
    type: "create_task",
    taskId: randomUUID(),
    title: "Drink water",
    routineId: randomUUID(),
    reminderTime: "08:00",
    newRoutine: {
      name: "Morning",
      kind: "morning",
      weekdays: ALL_WEEKDAYS,
      restDaysPerWeek: 0,
      displayGroup: null,
    },
    ...fields,
  };
}

export function buildUpdateAction(
  { id, title, routineId, reminderTime }: Task,
  changes: Partial<UpdateAction>,
): UpdateAction {
  const changedFields = (["title", "routineId", "reminderTime"] as const).filter(
    (name) => name in changes,
  );
  const values = { title, routineId, reminderTime, newRoutine: null, ...changes };
  return { type: "update_task", taskId: id, changedFields, ...values };
}
