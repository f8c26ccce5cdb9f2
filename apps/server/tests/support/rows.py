"""Row builders for tests of pure rules."""

from uuid import NAMESPACE_OID, uuid4, uuid5

from emberday.habits.schemas import ALL_WEEKDAYS, RoutineRow, TaskRow
from tests.support.account import NOW


def get_named_id(name):
    return uuid5(NAMESPACE_OID, name)


def create_routine_row(**fields):
    defaults = {
        "id": get_named_id("routine"),
        "name": "Slow start",
        "kind": "weekly",
        "weekdays": ALL_WEEKDAYS,
        "sortOrder": 0,
        "createdAt": NOW,
        "updatedAt": NOW,
    }
    return RoutineRow.model_validate(defaults | fields)


def create_task_row(**fields):
    defaults = {
        "id": uuid4(),
        "routineId": get_named_id("routine"),
        "title": "Stretch",
        "sortOrder": 0,
        "startDate": NOW.date(),
        "updatedAt": NOW,
    }
    return TaskRow.model_validate(defaults | fields)
