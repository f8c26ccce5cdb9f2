"""Applies a device's operations as one set: load, decide in order, write, then derive."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import any_, bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from emberday.challenges.progress import update_challenge_progress
from emberday.errors import ApiError, ErrorBody, ErrorCode
from emberday.progress.service import update_progress
from emberday.sync.base import TableName
from emberday.sync.invalid_operation import InvalidOperation
from emberday.sync.operations import CompletionOperation, Operation, OperationTarget
from emberday.sync.rules import resolve_operation
from emberday.sync.schemas import OperationResult
from emberday.sync.tables import SUBTASKS, TABLE_BY_NAME
from emberday.sync.user_rows import UserRows, edit_user_rows

PushedOperation = Operation | InvalidOperation

_SELECT_SUBTASKS = SUBTASKS.select_all.where(
    SUBTASKS.columns.task_id == any_(bindparam("task_ids"))
)


async def apply_operations(
    session: AsyncSession, user_id: UUID, operations: Sequence[PushedOperation], now: datetime
) -> list[OperationResult]:
    async with edit_user_rows(session, user_id, now) as rows:
        await _load_referenced_rows(rows, operations)
        await _load_subtasks(rows, operations)
        results = [_apply_operation(rows, operation) for operation in operations]
        await rows.flush()
        await update_progress(rows)
        await update_challenge_progress(rows)

    for operation, result in zip(operations, results, strict=True):
        if target := _get_target(operation):
            result.row = rows.get(TABLE_BY_NAME[target.table], target.row_id)
    return results


def _apply_operation(rows: UserRows, operation: PushedOperation) -> OperationResult:
    if isinstance(operation, InvalidOperation):
        body = ErrorBody(code=ErrorCode.INVALID_OPERATION, message=operation.message)
        return OperationResult(id=operation.id, status="rejected", error=body)
    try:
        row = resolve_operation(rows, operation)
    except ApiError as error:
        return OperationResult(id=operation.id, status="rejected", error=error.body)
    if row is None:
        return OperationResult(id=operation.id, status="stale")
    rows.put(TABLE_BY_NAME[operation.table], row)
    return OperationResult(id=operation.id, status="applied")


async def _load_referenced_rows(rows: UserRows, operations: Sequence[PushedOperation]) -> None:
    ids_by_table: defaultdict[TableName, set[UUID]] = defaultdict(set)
    for operation in operations:
        if target := _get_target(operation):
            ids_by_table[target.table].add(target.row_id)
        if not isinstance(operation, InvalidOperation):
            for table_name, row_id in operation.payload.list_references():
                ids_by_table[table_name].add(row_id)
    for table_name, row_ids in ids_by_table.items():
        await rows.load(TABLE_BY_NAME[table_name], row_ids)


async def _load_subtasks(rows: UserRows, operations: Sequence[PushedOperation]) -> None:
    """Load the subtasks that decide the XP of the pushed completions."""
    task_ids = {
        operation.payload.task_id
        for operation in operations
        if isinstance(operation, CompletionOperation)
    }
    if task_ids:
        parameters = {"user_id": rows.user_id, "task_ids": list(task_ids)}
        subtasks = await SUBTASKS.execute_select(rows.session, _SELECT_SUBTASKS, parameters)
        rows.add_loaded(SUBTASKS, subtasks)


def _get_target(operation: PushedOperation) -> OperationTarget | None:
    return operation.target if isinstance(operation, InvalidOperation) else operation
