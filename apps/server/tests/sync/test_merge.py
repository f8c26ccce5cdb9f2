from datetime import datetime, timedelta

import pytest

from dev.operations import build_completion, build_deletion, build_edit, build_routine, build_task
from tests.support.account import NOW

CREATED_AT = NOW - timedelta(hours=3)
EARLIER = NOW - timedelta(hours=2)
LATER = NOW - timedelta(hours=1)


@pytest.fixture
async def task(account):
    return await account.create_task(CREATED_AT)


async def test_earlier_write_to_a_field_is_stale(account, task):
    await account.push(build_edit(task, LATER, title="Later"))

    [result] = await account.push(build_edit(task, EARLIER, title="Earlier"))

    assert (result["status"], result["row"]["title"]) == ("stale", "Later")


async def test_tie_goes_to_the_operation(account, task):
    [result] = await account.push(build_edit(task, CREATED_AT, title="Tied"))

    assert (result["status"], result["row"]["title"]) == ("applied", "Tied")


async def test_earlier_write_to_another_field_applies(account, task):
    await account.push(build_edit(task, LATER, title="Later"))

    [result] = await account.push(build_edit(task, EARLIER, sortOrder=4))

    assert (result["row"]["title"], result["row"]["sortOrder"]) == ("Later", 4)


async def test_edit_from_a_stale_device_keeps_a_deletion(account, task):
    await account.push(build_deletion(task, EARLIER))

    [result] = await account.push(build_edit(task, LATER, sortOrder=4))

    assert result["row"]["deletedAt"] == "2027-01-22T10:00:00Z"


async def test_upsert_without_changed_fields_restores_a_deleted_row(account, task):
    await account.push(build_deletion(task, EARLIER))

    [result] = await account.push(build_edit(task, LATER) | {"changedFields": None})

    assert result["row"]["deletedAt"] is None


async def test_create_only_operation_leaves_an_existing_row(account, task):
    [result] = await account.push(build_edit(task, LATER, title="Copy") | {"changedFields": []})

    assert (result["status"], result["row"]["title"]) == ("stale", "Stretch")


async def test_earlier_note_applies_to_a_completion_created_without_one(account, task):
    await account.push(build_completion(task, LATER))

    [result] = await account.push(build_completion(task, EARLIER, note="Felt good"))

    assert result["row"]["note"] == "Felt good"


async def test_write_from_a_clock_in_the_future_loses_to_a_later_write(account, task, clock):
    await account.push(build_edit(task, NOW + timedelta(days=365), title="Future"))
    clock.set_now(NOW + timedelta(hours=1))

    [result] = await account.push(build_edit(task, clock.get_now(), title="An hour later"))

    assert result["row"]["title"] == "An hour later"


async def test_future_completed_at_is_clamped_to_now(account, task, clock):
    [result] = await account.push(build_completion(task, NOW + timedelta(hours=5)))

    assert NOW <= datetime.fromisoformat(result["row"]["completedAt"]) <= clock.get_now()


async def test_routine_that_is_not_weekly_has_every_weekday(account):
    [result] = await account.push(build_routine(NOW, kind="daily", weekdays=[1]))

    assert result["row"]["weekdays"] == [1, 2, 3, 4, 5, 6, 7]


async def test_computed_fields_leave_the_profile_updated_at(account, task):
    expected = (await account.pull_profile())["updatedAt"]

    await account.push(build_completion(task, NOW))

    assert (await account.pull_profile())["updatedAt"] == expected


@pytest.mark.parametrize("table", ["routines", "tasks"])
async def test_second_delete_keeps_the_end_date(account, table):
    routine = build_routine(CREATED_AT)
    operations = {"routines": routine, "tasks": build_task(routine, CREATED_AT)}
    await account.push(*operations.values())
    await account.push(build_deletion(operations[table], EARLIER, endDate="2027-01-21"))

    [result] = await account.push(build_deletion(operations[table], LATER, endDate="2027-01-22"))

    assert result["row"]["endDate"] == "2027-01-21"


async def test_delete_after_an_undo_sets_a_new_end_date(account, task):
    await account.push(build_deletion(task, EARLIER, endDate="2027-01-21"))
    await account.push(build_edit(task, LATER, endDate=None, deletedAt=None))

    [result] = await account.push(build_deletion(task, NOW, endDate="2027-01-22"))

    assert result["row"]["endDate"] == "2027-01-22"
