import pytest

from dev.operations import (
    build_completion,
    build_deletion,
    build_routine,
    build_subtask,
    build_task,
)
from tests.friends.support import add_friend, mark_for_deletion
from tests.support.account import NOW
from tests.support.responses import get_error


@pytest.fixture
async def friend(account, other_account):
    await other_account.update_profile(shareSchedule=True)
    await add_friend(account, other_account)
    return other_account


@pytest.fixture
async def pro_account(account):
    await account.purchase_pro()
    return account


async def request_schedule(account, friend):
    return await account.get(f"/friends/{friend.user_id}/schedule")


async def list_task_titles(account, friend):
    routines = (await request_schedule(account, friend)).json()["routines"]
    return [[task["title"] for task in routine["tasks"]] for routine in routines]


async def test_schedule_holds_only_titles_and_times(pro_account, friend):
    routine = build_routine(NOW, name="Gym", kind="weekly", weekdays=[1, 5])
    task = build_task(routine, NOW, title="Squats", reminderTime="18:30")
    completion = build_completion(task, NOW, note="Sore knee")
    await friend.push(routine, task, build_subtask(task, NOW), completion)

    response = await request_schedule(pro_account, friend)

    tasks = [{"title": "Squats", "reminderTime": "18:30"}]
    assert response.json() == {
        "routines": [{"name": "Gym", "kind": "weekly", "weekdays": [1, 5], "tasks": tasks}]
    }


async def test_schedule_is_sorted_by_kind_then_sort_order(pro_account, friend):
    night = build_routine(NOW, kind="night", sortOrder=0)
    morning = build_routine(NOW, kind="morning", sortOrder=1)
    await friend.push(
        night,
        morning,
        build_task(night, NOW, title="Read"),
        build_task(morning, NOW, title="Run", sortOrder=1),
        build_task(morning, NOW, title="Stretch", sortOrder=0),
    )

    assert await list_task_titles(pro_account, friend) == [["Stretch", "Run"], ["Read"]]


async def test_schedule_omits_deleted_tasks(pro_account, friend):
    await friend.push(build_deletion(await friend.create_task(), NOW))

    assert await list_task_titles(pro_account, friend) == []


async def test_schedule_omits_deleted_routines(pro_account, friend):
    routine = build_routine(NOW)
    await friend.push(routine, build_task(routine, NOW), build_deletion(routine, NOW))

    assert await list_task_titles(pro_account, friend) == []


async def test_schedule_requires_pro(account, friend):
    assert get_error(await request_schedule(account, friend)) == (403, "pro_required")


async def test_opting_out_applies_to_the_next_request(pro_account, friend):
    await friend.update_profile(shareSchedule=False)

    assert get_error(await request_schedule(pro_account, friend)) == (403, "schedule_not_shared")


async def test_schedule_of_a_removed_friend_is_not_found(pro_account, friend):
    await friend.request("DELETE", f"/friends/{pro_account.user_id}")

    assert get_error(await request_schedule(pro_account, friend)) == (404, "not_found")


async def test_schedule_with_a_pending_deletion_is_not_found(pro_account, friend, session_factory):
    await mark_for_deletion(session_factory, friend)

    assert get_error(await request_schedule(pro_account, friend)) == (404, "not_found")
