"""Builders of push operations in their JSON form, for sample data, tests and benchmarks."""

from datetime import date, datetime
from typing import Any
from uuid import UUID, uuid4, uuid5

from pydantic_core import to_jsonable_python

OperationJson = dict[str, Any]


def build_operation(
    table: str, row_id: UUID | str, updated_at: datetime, **fields: object
) -> OperationJson:
    return {
        "id": str(uuid4()),
        "table": table,
        "rowId": str(row_id),
        "op": "upsert",
        "payload": to_jsonable_python({**fields, "updatedAt": updated_at}),
    }


def build_edit(source: OperationJson, updated_at: datetime, **fields: object) -> OperationJson:
    """Build an operation that changes only `fields` of the row that `source` wrote."""
    payload = source["payload"] | fields
    operation = build_operation(source["table"], source["rowId"], updated_at, **payload)
    return operation | {"changedFields": list(fields)}


def build_deletion(source: OperationJson, updated_at: datetime, **fields: object) -> OperationJson:
    operation = build_edit(source, updated_at, **fields)
    return operation | {"op": "delete", "changedFields": [*fields, "deletedAt"]}


def build_routine(updated_at: datetime, **fields: object) -> OperationJson:
    defaults = {"name": "Slow start", "kind": "morning", "sortOrder": 0}
    return build_operation("routines", uuid4(), updated_at, **defaults | fields)


def build_goal(updated_at: datetime, **fields: object) -> OperationJson:
    defaults = {"title": "Run a 10K", "archived": False}
    return build_operation("goals", uuid4(), updated_at, **defaults | fields)


def build_task(routine: OperationJson, updated_at: datetime, **fields: object) -> OperationJson:
    defaults = {
        "routineId": routine["rowId"],
        "title": "Stretch",
        "sortOrder": 0,
        "startDate": updated_at.date(),
    }
    return build_operation("tasks", uuid4(), updated_at, **defaults | fields)


def build_subtask(task: OperationJson, updated_at: datetime, **fields: object) -> OperationJson:
    defaults = {"taskId": task["rowId"], "title": "Hamstrings", "sortOrder": 0}
    return build_operation("subtasks", uuid4(), updated_at, **defaults | fields)


def build_completion(
    task: OperationJson, completed_at: datetime, due_date: date | None = None, **fields: object
) -> OperationJson:
    """Build a completion for `due_date`, by default the date of `completed_at` in its own zone."""
    due_date = due_date or completed_at.date()
    values = {
        "taskId": task["rowId"],
        "date": due_date,
        "status": "done",
        "completedAt": completed_at,
        "source": "manual",
    } | fields
    row_id = uuid5(UUID(task["rowId"]), due_date.isoformat())
    operation = build_operation("completions", row_id, completed_at, **values)
    return operation | {"changedFields": [*values, "deletedAt"]}
