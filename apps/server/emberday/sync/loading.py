"""Loads the rows that a push's operations name, in one statement."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select

from emberday.sync.invalid_operation import InvalidOperation, PushedOperation, get_target
from emberday.sync.sync_table import SyncTable, match_any_id
from emberday.sync.tables import PROFILES, SUBTASKS, SYNC_TABLES
from emberday.sync.user_rows import UserRows


def _is_needed(table: SyncTable[Any]) -> ColumnElement[bool]:
    if table is SUBTASKS:
        # A task's subtasks decide the XP of its completions.
        return match_any_id(table.columns.id) | match_any_id(table.columns.task_id)
    return match_any_id(table.columns.id)


_SELECT_NEEDED_ROWS = select(
    *(table.aggregate_json(_is_needed(table)) for table in SYNC_TABLES if table is not PROFILES)
)


async def load_operation_rows(rows: UserRows, operations: Sequence[PushedOperation]) -> None:
    row_ids: set[UUID] = set()
    for operation in operations:
        if target := get_target(operation):
            row_ids.add(target.row_id)
        if not isinstance(operation, InvalidOperation):
            row_ids.update(row_id for _, row_id in operation.payload.list_references())
    await rows.load_tables(_SELECT_NEEDED_ROWS, ids=list(row_ids))
