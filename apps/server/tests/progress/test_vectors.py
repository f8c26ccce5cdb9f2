"""Runs the cases that the app's tests also run."""

from datetime import date, datetime

import pytest

from emberday.clock import get_local_date
from emberday.progress.streak import calculate_streak
from emberday.progress.xp import calculate_completion_xp, calculate_level
from tests.support.rows import create_routine_row, create_task_row, get_named_id
from tests.support.vectors import read_cases


def create_vector_task(fields):
    history = [
        entry | {"routineId": get_named_id(entry["routineId"])}
        for entry in fields.get("routineHistory", [])
    ]
    routine_id = get_named_id(fields.get("routineId", "routine"))
    return create_task_row(**fields | {"routineId": routine_id, "routineHistory": history})


@pytest.mark.parametrize("case", read_cases("streaks.json"), ids=lambda case: case["name"])
def test_streak_matches_the_vector(case):
    tasks = [create_vector_task(fields) for fields in case["tasks"]]
    statuses = {
        (task.id, date.fromisoformat(day)): status
        for task, fields in zip(tasks, case["tasks"], strict=True)
        for status in ("done", "skipped")
        for day in fields.get(f"{status}Dates", [])
    }

    streak, _ = calculate_streak(
        create_routine_row(**case["routine"]), tasks, statuses, date.fromisoformat(case["today"])
    )

    assert streak.model_dump(mode="json") == case["expected"]


@pytest.mark.parametrize("case", read_cases("xp.json"), ids=lambda case: case["name"])
def test_completion_xp_matches_the_vector(case):
    xp = calculate_completion_xp(
        subtask_count=case["subtaskCount"],
        due_date=date.fromisoformat(case["dueDate"]),
        completed_date=date.fromisoformat(case["completedDate"]),
        source=case["source"],
    )

    assert xp == case["expected"]


@pytest.mark.parametrize("case", read_cases("levels.json"))
def test_level_matches_the_vector(case):
    assert calculate_level(case["totalXp"]) == case["expected"]


@pytest.mark.parametrize("case", read_cases("local-dates.json"))
def test_local_date_matches_the_vector(case):
    local_date = get_local_date(datetime.fromisoformat(case["timestamp"]), case["timezone"])

    assert local_date.isoformat() == case["expected"]
