"""Applies a device's operations as one set: load, decide in order, derive, then write."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from emberday.challenges.progress import update_challenge_progress
from emberday.errors import ApiError, ErrorBody, ErrorCode
from emberday.progress.service import update_progress
from emberday.sync.invalid_operation import InvalidOperation, PushedOperation, get_target
from emberday.sync.loading import load_push_inputs
from emberday.sync.rules import resolve_operation
from emberday.sync.schemas import OperationResult
from emberday.sync.tables import TABLE_BY_NAME
from emberday.sync.user_rows import UserRows, edit_user_rows


async def apply_operations(
    session: AsyncSession, user_id: UUID, operations: Sequence[PushedOperation], now: datetime
) -> list[OperationResult]:
    async with edit_user_rows(session, user_id, now) as rows:
        inputs = await load_push_inputs(rows, operations)
        results = [_apply_operation(rows, operation) for operation in operations]
        await update_progress(rows, inputs.recent_statuses)
        if inputs.is_challenge_member:
            await rows.flush()
            await update_challenge_progress(rows)

    for operation, result in zip(operations, results, strict=True):
        if target := get_target(operation):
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
