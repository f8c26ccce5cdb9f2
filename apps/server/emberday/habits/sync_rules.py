"""What a push does to routines, tasks and completions beyond the field merge."""

from datetime import timedelta
from typing import TypeVar
from uuid import uuid5

from emberday.clock import get_local_date
from emberday.errors import ErrorCode, InvalidInputError
from emberday.habits.schemas import ALL_WEEKDAYS, CompletionRow, RoutineRow, TaskRow
from emberday.progress.xp import calculate_completion_xp
from emberday.sync.merge import merge_operation
from emberday.sync.operations import CompletionOperation, RoutineOperation, TaskOperation
from emberday.sync.sync_table import SyncTable
from emberday.sync.tables import COMPLETIONS, ROUTINES, SUBTASKS
from emberday.sync.user_rows import UserRows

ScheduledRowT = TypeVar("ScheduledRowT", RoutineRow, TaskRow)


def merge_scheduled_row(
    rows: UserRows, table: SyncTable[ScheduledRowT], operation: RoutineOperation | TaskOperation
) -> ScheduledRowT | None:
    """A second delete keeps `end_date`, because a later one would make past dates due again."""
    stored = rows.get(table, operation.row_id)
    merged = merge_operation(rows, table, operation)
    if merged and stored and stored.deleted_at and operation.op == "delete":
        return merged.model_copy(update={"end_date": stored.end_date})
    return merged


def merge_routine(rows: UserRows, operation: RoutineOperation) -> RoutineRow | None:
    routine = merge_scheduled_row(rows, ROUTINES, operation)
    if routine is None:
        return None
    if routine.kind != "weekly":
        return routine.model_copy(update={"weekdays": ALL_WEEKDAYS, "rest_days_per_week": 0})
    if not routine.weekdays:
        raise InvalidInputError(
            ErrorCode.INVALID_OPERATION, "weekdays must not be empty when kind is weekly."
        )
    return routine


def merge_completion(rows: UserRows, operation: CompletionOperation) -> CompletionRow | None:
    _check_completion(rows, operation)
    stored = rows.get(COMPLETIONS, operation.row_id)
    merged = merge_operation(rows, COMPLETIONS, operation)
    if stored and stored.is_done and (merged or stored).is_done:
        if _replaces_award(operation, stored):
            award = operation.payload.model_dump(include={"completed_at", "source"}, by_alias=False)
            return _award_xp(rows, (merged or stored).model_copy(update=award))
        award = stored.model_dump(include={"xp", "completed_at", "source"}, by_alias=False)
        return merged and merged.model_copy(update=award)
    return merged and _award_xp(rows, merged)


def _check_completion(rows: UserRows, operation: CompletionOperation) -> None:
    payload = operation.payload
    if operation.row_id != uuid5(payload.task_id, payload.date.isoformat()):
        raise InvalidInputError(ErrorCode.INVALID_OPERATION, "rowId must be uuid5(taskId, date).")
    if payload.date > rows.today + timedelta(days=1):
        raise InvalidInputError(
            ErrorCode.INVALID_DATE, f"date {payload.date} is more than a day after {rows.today}."
        )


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
