import asyncio
import json
from datetime import timedelta
from uuid import uuid4

import pytest

from dev.operations import (
    build_completion,
    build_edit,
    build_goal,
    build_operation,
    build_routine,
    build_subtask,
)
from tests.support.account import NOW
from tests.support.responses import get_error


async def test_repeated_concurrent_pushes_award_xp_once(account):
    completion = build_completion(await account.create_task(), NOW)

    await asyncio.gather(*(account.push(completion) for _ in range(5)))

    assert (await account.pull_profile())["xp"] == 10


async def test_invalid_operation_is_rejected_alone(account):
    results = await account.push(build_routine(NOW, name=""), build_routine(NOW))

    assert [result["status"] for result in results] == ["rejected", "applied"]


async def test_rejected_operation_carries_the_stored_row(account):
    task = await account.create_task()

    [result] = await account.push(build_edit(task, NOW, title=""))

    assert result["row"]["title"] == "Stretch"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "   "),
        ("name", "x" * 81),
        ("name", "a\x00b"),
        ("name", "\ud83d"),
        ("kind", "hourly"),
        ("weekdays", [8]),
        ("weekdays", []),
        ("endDate", "1999-12-31"),
        ("endDate", "2101-01-01"),
        ("sortOrder", 2**31),
    ],
    ids=ascii,
)
async def test_rejection_names_the_invalid_field(account, field, value):
    routine = build_routine(NOW, kind="weekly", weekdays=[1])
    routine["payload"][field] = value

    body = json.dumps({"operations": [routine]})
    response = await account.request("POST", "/sync/push", content=body)

    assert field in response.json()["results"][0]["error"]["message"]


async def test_length_limit_counts_code_points(account):
    [result] = await account.push(build_routine(NOW, name="🔥" * 80))

    assert result["status"] == "applied"


async def test_read_only_fields_are_ignored(account):
    result = await account.update_profile(
        xp=9000, level=9, plan="pro", proUntil="2030-01-01T00:00Z"
    )

    profile = result["row"]
    assert [profile[field] for field in ("xp", "level", "plan", "proUntil")] == [0, 0, "free", None]


async def test_read_only_table_is_rejected(account):
    [result] = await account.push(build_operation("streaks", uuid4(), NOW, current=99))

    assert result["error"]["code"] == "invalid_operation"


async def test_completion_with_a_random_id_is_rejected(account):
    completion = build_completion(await account.create_task(), NOW)

    [result] = await account.push(completion | {"rowId": str(uuid4())})

    assert result["error"]["code"] == "invalid_operation"


@pytest.mark.parametrize(("day_offset", "expected"), [(1, "applied"), (2, "rejected")])
async def test_completion_may_be_one_day_ahead(account, day_offset, expected):
    due_date = NOW.date() + timedelta(days=day_offset)

    [result] = await account.push(build_completion(await account.create_task(), NOW, due_date))

    assert result["status"] == expected


async def test_references_to_rows_of_another_user_are_rejected(account, other_account):
    own_task, other_task = await account.create_task(), await other_account.create_task()
    other_routine_id = other_task["payload"]["routineId"]
    [other_goal] = await other_account.push(build_goal(NOW))
    history = [{"routineId": other_routine_id, "endDate": "2027-01-01"}]

    results = await account.push(
        build_completion(other_task, NOW),
        build_subtask(other_task, NOW),
        build_edit(own_task, NOW, routineId=other_routine_id),
        build_edit(own_task, NOW, routineHistory=history),
        build_edit(own_task, NOW, goalId=other_goal["row"]["id"]),
    )

    assert {result["error"]["code"] for result in results} == {"invalid_reference"}


async def test_reusing_a_row_id_leaves_the_row_of_another_user(account, other_account):
    routine = build_routine(NOW)
    await other_account.push(routine)

    await account.push(build_edit(routine, NOW, name="Mine"))

    assert [row["name"] for row in await other_account.pull_rows("routines")] == ["Slow start"]


async def test_profile_of_another_user_is_neither_written_nor_returned(account, other_account):
    profile = await other_account.pull_profile()

    [result] = await account.push(build_operation("profiles", profile["id"], NOW, **profile))

    assert (result["status"], result["row"]) == ("rejected", None)


async def test_more_than_500_operations_are_refused(account):
    response = await account.post("/sync/push", {"operations": [build_routine(NOW)] * 501})

    assert get_error(response) == (422, "invalid_request")


async def test_timestamp_with_any_offset_is_stored_in_utc(account):
    goal = build_goal(NOW)
    goal["payload"]["updatedAt"] = "2027-01-22T23:59:00+23:59"

    [result] = await account.push(goal)

    assert result["row"]["updatedAt"] == "2027-01-22T00:00:00Z"


@pytest.mark.parametrize(
    ("field", "expected"),
    [("colorScheme", "system"), ("notifyStreakRisk", True), ("notifyProgress", True)],
)
async def test_null_profile_field_takes_its_default(account, field, expected):
    await account.update_profile(colorScheme="dark", notifyStreakRisk=False, notifyProgress=False)

    assert (await account.update_profile(**{field: None}))["row"][field] == expected


async def test_null_rest_day_count_takes_its_default(account):
    routine = build_routine(NOW, kind="weekly", weekdays=[1], restDaysPerWeek=None)

    [result] = await account.push(routine)

    assert result["row"]["restDaysPerWeek"] == 0


@pytest.mark.parametrize(
    ("end_date", "expected"), [("2027-01-20", "applied"), ("2027-01-19", "rejected")]
)
async def test_pause_must_not_end_before_it_starts(account, end_date, expected):
    pause = {"startDate": "2027-01-20", "endDate": end_date}

    [result] = await account.push(build_routine(NOW, pauseRanges=[pause]))

    assert result["status"] == expected
