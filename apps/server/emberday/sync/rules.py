"""Decides whether an operation is allowed, and hands it to its table's merge."""

from emberday.capsules.sync_rules import merge_time_capsule
from emberday.errors import ErrorCode, ForbiddenError, InvalidInputError
from emberday.experiments.sync_rules import merge_experiment_log
from emberday.habits.sync_rules import (
    merge_completion,
    merge_routine,
    merge_task,
)
from emberday.sync.base import SyncedRow, TableName
from emberday.sync.merge import merge_operation
from emberday.sync.operations import Operation
from emberday.sync.tables import TABLE_BY_NAME
from emberday.sync.user_rows import UserRows

_SERVER_CREATED_TABLES: set[TableName] = {"profiles", "chatMessages"}
_PRO_TABLES: set[TableName] = {"focusSessions", "experiments", "experimentLogs"}


def resolve_operation(rows: UserRows, operation: Operation) -> SyncedRow | None:
    """Return the row to store, or None if `operation` is stale. An `ApiError` rejects it."""
    _check_operation(rows, operation)
    match operation.table:
        case "routines":
            return merge_routine(rows, operation)
        case "tasks":
            return merge_task(rows, operation)
        case "completions":
            return merge_completion(rows, operation)
        case "experimentLogs":
            return merge_experiment_log(rows, operation)
        case "timeCapsules":
            return merge_time_capsule(rows, operation)
        case _:
            return merge_operation(rows, TABLE_BY_NAME[operation.table], operation)


def _check_operation(rows: UserRows, operation: Operation) -> None:
    if operation.table in _SERVER_CREATED_TABLES:
        rows.require(TABLE_BY_NAME[operation.table], operation.row_id)
    # A lapsed account passes, so that work done offline before the lapse is kept.
    if operation.table in _PRO_TABLES and rows.profile.pro_until is None:
        raise ForbiddenError(ErrorCode.PRO_REQUIRED, f"{operation.table} requires a Pro account.")
    for table_name, row_id in operation.payload.list_references():
        if rows.get(TABLE_BY_NAME[table_name], row_id) is None:
            raise InvalidInputError(
                ErrorCode.INVALID_REFERENCE, f"{table_name} has no row {row_id}."
            )
