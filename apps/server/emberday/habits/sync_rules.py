"""What a push does to routines, tasks and completions beyond the field merge."""

from typing import TypeVar

from emberday.clock import get_local_date
from emberday.errors import ErrorCode, InvalidInputError
from emberday.habits.schemas import ALL_WEEKDAYS, CompletionRow, RoutineRow, TaskRow
from emberday.progress.xp import calculate_completion_xp
from emberday.sync.dated_rows import check_dated_row
from emberday.sync.merge import merge_operation
from emberday.sync.operations import CompletionOperation, RoutineOperation, TaskOperation
from emberday.sync.sync_table import SyncTable
from emberday.sync.tables import COMPLETIONS, ROUTINES, SUBTASKS, TASKS
from emberday.sync.user_rows import UserRows

ScheduledRowT = TypeVar("ScheduledRowT", RoutineRow, TaskRow)

# The key in `field_updated_at` of the time at which a delete was last undone.
_RESTORED_AT = "restored_at"


def merge_routine(rows: UserRows, operation: RoutineOperation) -> RoutineRow | None:
    routine = _merge_scheduled_row(rows, ROUTINES, operation)
    if routine is None:
        return None
    if routine.kind != "weekly":
        return routine.model_copy(update={"weekdays": ALL_WEEKDAYS, "rest_days_per_week": 0})
    if not routine.weekdays:
        raise InvalidInputError(
            ErrorCode.INVALID_OPERATION, "weekdays must not be empty when kind is weekly."
        )
    return routine


def merge_task(rows: UserRows, operation: TaskOperation) -> TaskRow | None:
    """Refuse a move into a deleted routine. A new task can be in one, as an import's are."""
    stored = rows.get(TASKS, operation.row_id)
    task = _merge_scheduled_row(rows, TASKS, operation)
    if stored is None or task is None or task.deleted_at or task.routine_id == stored.routine_id:
        return task
    if rows.require(ROUTINES, task.routine_id).deleted_at:
        raise InvalidInputError(
            ErrorCode.INVALID_REFERENCE, f"routineId {task.routine_id} is a deleted routine."
        )
    return task


def merge_completion(rows: UserRows, operation: CompletionOperation) -> CompletionRow | None:
    payload = operation.payload
    check_dated_row(operation.row_id, payload.task_id, payload.date, rows.today)
    stored = rows.get(COMPLETIONS, operation.row_id)
    merged = merge_operation(rows, COMPLETIONS, operation)
    if stored and stored.is_done and (merged or stored).is_done:
        if _replaces_award(operation, stored):
            award = payload.model_dump(include={"completed_at", "source"}, by_alias=False)
            return _award_xp(rows, (merged or stored).model_copy(update=award))
        award = stored.model_dump(include={"xp", "completed_at", "source"}, by_alias=False)
        return merged and merged.model_copy(update=award)
    return merged and _award_xp(rows, merged)


def _merge_scheduled_row(
    rows: UserRows, table: SyncTable[ScheduledRowT], operation: RoutineOperation | TaskOperation
) -> ScheduledRowT | None:
    """The earliest delete sets `end_date`, because a later one would make past dates due again."""
    stored = rows.get(table, operation.row_id)
    merged = merge_operation(rows, table, operation)
    if stored is None or stored.deleted_at is None:
        return merged
    if operation.op == "upsert":
        return _record_restoration(merged) if merged and merged.deleted_at is None else merged

    payload = operation.payload
    restored_at = stored.field_updated_at.get(_RESTORED_AT)
    is_undone = restored_at is not None and payload.updated_at <= restored_at
    if payload.updated_at < stored.deleted_at and not is_undone:
        deletion = {"deleted_at": payload.updated_at, "end_date": payload.end_date}
        return (merged or stored).model_copy(update=deletion)
    deletion = {"deleted_at": stored.deleted_at, "end_date": stored.end_date}
    return merged and merged.model_copy(update=deletion)


def _record_restoration(row: ScheduledRowT) -> ScheduledRowT:
    timestamps = row.field_updated_at | {_RESTORED_AT: row.field_updated_at["deleted_at"]}
    return row.model_copy(update={"field_updated_at": timestamps})


def _replaces_award(operation: CompletionOperation, stored: CompletionRow) -> bool:
    """Tell whether `operation` is an earlier, timely record of a completion that earned no XP."""
    payload = operation.payload
    return (
        stored.xp == 0
        and operation.op == "upsert"
        and payload.status == "done"
        and payload.source != "import"
        and payload.completed_at < stored.completed_at
    )


def _award_xp(rows: UserRows, completion: CompletionRow) -> CompletionRow:
    completed_at = min(completion.completed_at, rows.now)
    xp = 0
    if completion.is_done:
        xp = calculate_completion_xp(
            subtask_count=sum(
                subtask.task_id == completion.task_id and subtask.deleted_at is None
                for subtask in rows.list_loaded(SUBTASKS)
            ),
            due_date=completion.date,
            completed_date=get_local_date(completed_at, rows.profile.timezone),
            source=completion.source,
        )
    return completion.model_copy(update={"xp": xp, "completed_at": completed_at})
