from itertools import permutations

import pytest

from dev.operations import build_deletion, build_edit, build_routine, build_task
from tests.support.account import NOW
from tests.sync.support import CREATED_AT, EARLIER, LATER


async def test_edit_from_a_stale_device_keeps_a_deletion(account, task):
    await account.push(build_deletion(task, EARLIER))

    [result] = await account.push(build_edit(task, LATER, sortOrder=4))

    assert result["row"]["deletedAt"] == "2027-01-22T10:00:00Z"


async def test_upsert_without_changed_fields_restores_a_deleted_row(account, task):
    await account.push(build_deletion(task, EARLIER))

    [result] = await account.push(build_edit(task, LATER) | {"changedFields": None})

    assert result["row"]["deletedAt"] is None


async def test_delete_after_an_undo_sets_a_new_end_date(account, task):
    await account.push(build_deletion(task, EARLIER, endDate="2027-01-21"))
    await account.push(build_edit(task, LATER, endDate=None, deletedAt=None))

    [result] = await account.push(build_deletion(task, NOW, endDate="2027-01-22"))

    assert result["row"]["endDate"] == "2027-01-22"


@pytest.mark.parametrize("table", ["routines", "tasks"])
@pytest.mark.parametrize("arrival_order", list(permutations(range(3))), ids=str)
async def test_earliest_delete_decides_the_end_date(account, table, arrival_order):
    routine = build_routine(CREATED_AT)
    operations = {"routines": routine, "tasks": build_task(routine, CREATED_AT)}
    await account.push(*operations.values())
    deletions = [
        build_deletion(operations[table], EARLIER, endDate="2027-01-21"),
        build_deletion(operations[table], LATER, endDate="2027-01-22"),
        build_deletion(operations[table], NOW, endDate="2027-01-20"),
    ]

    for index in arrival_order:
        await account.push(deletions[index])

    assert [row["endDate"] for row in await account.pull_rows(table)] == ["2027-01-21"]


async def test_resent_delete_that_was_undone_keeps_the_later_end_date(account, task):
    operations = [
        build_deletion(task, EARLIER, endDate="2027-01-21"),
        build_edit(task, LATER, endDate=None, deletedAt=None),
        build_deletion(task, NOW, endDate="2027-01-22"),
    ]
    await account.push(*operations)

    results = await account.push(*operations)

    assert results[-1]["row"]["endDate"] == "2027-01-22"


async def test_move_to_a_deleted_routine_is_rejected(account, task):
    routine = build_routine(CREATED_AT)
    await account.push(routine, build_deletion(routine, EARLIER))

    [result] = await account.push(build_edit(task, LATER, routineId=routine["rowId"]))

    assert result["error"]["code"] == "invalid_reference"


async def test_task_of_a_deleted_routine_accepts_an_edit(account):
    routine = build_routine(CREATED_AT)
    task = build_task(routine, CREATED_AT)
    await account.push(routine, task, build_deletion(routine, EARLIER))

    [result] = await account.push(build_edit(task, LATER, title="Renamed"))

    assert result["row"]["title"] == "Renamed"
