"""Loads all that a push needs in one statement, because round trips dominate its cost."""

from collections.abc import Sequence
from datetime import date, timedelta
from typing import NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Text, bindparam, exists, func, select

from emberday.models.base import get_table
from emberday.models.social import Membership
from emberday.progress.stored_streaks import RecentStatuses
from emberday.progress.streak import get_checkpoint_date
from emberday.sync.invalid_operation import InvalidOperation, PushedOperation, get_target
from emberday.sync.sync_table import match_any_id
from emberday.sync.tables import (
    COMPLETIONS,
    PROFILES,
    ROUTINES,
    STREAKS,
    SUBTASKS,
    SYNC_TABLES,
    TASKS,
)
from emberday.sync.user_rows import UserRows

_ROUTINE, _TASK, _COMPLETION = ROUTINES.columns, TASKS.columns, COMPLETIONS.columns
# A task that has ever moved is treated as part of every routine.
_HAS_MOVED = _TASK.routine_history != func.jsonb_build_array()

# A push can change the streak of a routine that it names, or that holds a task which it names.
_NAMED_TASKS = TASKS.select_all.where(match_any_id(_TASK.id))
_AFFECTED_ROUTINES = (
    ROUTINES.select_all.with_only_columns(_ROUTINE.id)
    .where(
        match_any_id(_ROUTINE.id)
        | _NAMED_TASKS.where((_TASK.routine_id == _ROUTINE.id) | _HAS_MOVED).exists()
    )
    .cte("affected_routines")
)
_AFFECTED_TASKS = (
    TASKS.select_all.with_only_columns(_TASK.id)
    .where(_TASK.routine_id.in_(select(_AFFECTED_ROUTINES)) | _HAS_MOVED)
    .cte("affected_tasks")
)
_RECENT_STATUSES = (
    COMPLETIONS.select_all.with_only_columns(
        func.json_build_array(
            _COMPLETION.task_id, _COMPLETION.status, func.array_agg(_COMPLETION.date)
        ).label("status_dates")
    )
    .where(
        _COMPLETION.task_id.in_(select(_AFFECTED_TASKS)),
        _COMPLETION.date >= bindparam("start_date"),
        _COMPLETION.deleted_at.is_(None),
    )
    .group_by(_COMPLETION.task_id, _COMPLETION.status)
    .subquery()
)
_STATUS_DATES = TypeAdapter(list[tuple[UUID, str, list[date]]])

_CONDITION_BY_TABLE = {
    **{table: match_any_id(table.columns.id) for table in SYNC_TABLES if table is not PROFILES},
    ROUTINES: _ROUTINE.id.in_(select(_AFFECTED_ROUTINES)),
    STREAKS: STREAKS.columns.id.in_(select(_AFFECTED_ROUTINES)),
    TASKS: _TASK.id.in_(select(_AFFECTED_TASKS)),
    # A task's subtasks decide the XP of its completions.
    SUBTASKS: match_any_id(SUBTASKS.columns.id) | match_any_id(SUBTASKS.columns.task_id),
}
_SELECT_PUSH_INPUTS = select(
    *(table.aggregate_json(condition) for table, condition in _CONDITION_BY_TABLE.items()),
    select(func.json_agg(_RECENT_STATUSES.c.status_dates).cast(Text)).label("statuses"),
    exists()
    .where(get_table(Membership).c.user_id == bindparam("user_id"))
    .label("is_challenge_member"),
)


class PushInputs(NamedTuple):
    recent_statuses: RecentStatuses
    is_challenge_member: bool


async def load_push_inputs(rows: UserRows, operations: Sequence[PushedOperation]) -> PushInputs:
    """Load into `rows` what `operations` name, and each affected routine, its tasks and streak."""
    start_date = get_checkpoint_date(rows.today) + timedelta(days=1)
    result = await rows.load_tables(
        _SELECT_PUSH_INPUTS, ids=list(_collect_row_ids(operations)), start_date=start_date
    )
    statuses = {
        (task_id, due_date): status
        for task_id, status, dates in _STATUS_DATES.validate_json(result.statuses or "[]")
        for due_date in dates
    }
    return PushInputs(RecentStatuses(start_date, statuses), result.is_challenge_member)


def _collect_row_ids(operations: Sequence[PushedOperation]) -> set[UUID]:
    row_ids = set()
    for operation in operations:
        if target := get_target(operation):
            row_ids.add(target.row_id)
        if not isinstance(operation, InvalidOperation):
            row_ids.update(row_id for _, row_id in operation.payload.list_references())
    return row_ids
