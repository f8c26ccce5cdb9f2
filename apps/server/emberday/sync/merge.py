"""Last write wins, for each field. This one merge serves every table."""

from datetime import datetime
from typing import Any

from emberday.sync.operations import BaseOperation
from emberday.sync.sync_table import RowT, SyncTable
from emberday.sync.user_rows import UserRows


def merge_operation(
    rows: UserRows, table: SyncTable[RowT], operation: BaseOperation
) -> RowT | None:
    """Return the row after `operation`, or None if it writes no field."""
    stored = rows.get(table, operation.row_id)
    updated_at = operation.payload.updated_at
    if updated_at > rows.now:
        updated_at = max(rows.now, stored.updated_at) if stored else rows.now

    values = {**vars(operation.payload), "deleted_at": None}
    del values["updated_at"]
    if operation.op == "delete":
        values["deleted_at"] = updated_at

    changed_fields = set(values)
    if operation.changed_fields is not None:
        aliases = table.alias_by_field
        changed_fields = {name for name in values if aliases[name] in operation.changed_fields}

    if stored:
        return _update_row(stored, {name: values[name] for name in changed_fields}, updated_at)

    # An unset field gets no timestamp, so another device's earlier write to it still applies.
    set_fields = changed_fields | {name for name, value in values.items() if value is not None}
    if operation.changed_fields == []:
        # Another device may have created the same row earlier, and its edits must apply too.
        set_fields = set()
    return table.row_type.model_validate(
        {
            "id": operation.row_id,
            "created_at": updated_at,
            "updated_at": updated_at,
            "field_updated_at": dict.fromkeys(set_fields, updated_at),
            **values,
        }
    )


def _update_row(stored: RowT, values: dict[str, Any], updated_at: datetime) -> RowT | None:
    newer_values = {
        name: value
        for name, value in values.items()
        if stored.field_updated_at.get(name, updated_at) <= updated_at
    }
    if not newer_values:
        return None
    return stored.model_copy(
        update={
            **newer_values,
            "updated_at": max(stored.updated_at, updated_at),
            "field_updated_at": stored.field_updated_at | dict.fromkeys(newer_values, updated_at),
        }
    )
