from datetime import timedelta
from uuid import uuid4

import pytest

from emberday.coach.actions import build_update_action, is_action_valid
from emberday.coach.routines import Recurrence, define_routine
from emberday.coach.schemas import CompleteTaskAction, CreateTaskAction
from tests.coach.contexts import TODAY, create_context, create_named_task, create_sample_context
from tests.support.account import NOW
from tests.support.rows import create_routine_row, get_named_id

CONTEXT = create_sample_context()
STRETCH = CONTEXT.tasks[get_named_id("Stretch")]


@pytest.mark.parametrize(
    ("title", "age", "expected"),
    [
        pytest.param("Stretch", 0, True, id="due"),
        pytest.param("Stretch", 1, False, id="already_done"),
        pytest.param("Stretch", -1, False, id="future"),
        pytest.param("Walk after lunch", 7, False, id="too_old"),
        pytest.param("Do the laundry", 0, False, id="not_scheduled"),
        pytest.param("Unknown", 0, False, id="unknown_task"),
    ],
)
def test_completion_is_valid_only_for_a_recent_undone_date(title, age, expected):
    action = CompleteTaskAction(task_id=get_named_id(title), date=TODAY - timedelta(days=age))

    assert is_action_valid(CONTEXT, action) is expected


def test_deleted_task_cannot_be_completed():
    task = create_named_task("Stretch", deletedAt=NOW)
    context = create_context([create_routine_row()], [task])

    assert not is_action_valid(context, CompleteTaskAction(task_id=task.id, date=TODAY))


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        pytest.param({}, True, id="existing_routine"),
        pytest.param({"routine_id": uuid4()}, False, id="unknown_routine"),
        pytest.param({"task_id": STRETCH.id}, False, id="used_task_id"),
        pytest.param({"new_routine": define_routine(Recurrence())}, False, id="used_routine_id"),
    ],
)
def test_creation_is_valid_only_with_unused_ids_and_a_known_routine(fields, expected):
    defaults = {"task_id": uuid4(), "title": "Floss", "routine_id": STRETCH.routine_id}

    assert is_action_valid(CONTEXT, CreateTaskAction(**defaults | fields)) is expected


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        pytest.param({"title": "Yoga"}, True, id="rename"),
        pytest.param({"title": "Stretch"}, False, id="no_change"),
        pytest.param({"routine_id": uuid4()}, False, id="unknown_routine"),
    ],
)
def test_update_is_valid_only_with_a_change_and_a_known_routine(changes, expected):
    assert is_action_valid(CONTEXT, build_update_action(STRETCH, **changes)) is expected
