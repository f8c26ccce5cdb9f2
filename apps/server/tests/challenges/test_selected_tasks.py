import pytest

from dev.operations import build_completion, build_deletion
from tests.challenges.support import (
    create_challenge,
    fetch_challenge,
    fetch_progress,
    join_challenge,
    request_end,
    request_join,
)
from tests.support.account import NOW
from tests.support.responses import get_error


@pytest.fixture
async def challenge(owner):
    return await create_challenge(owner, scope="selected")


async def request_selection(account, challenge, *tasks):
    body = {"taskIds": [task["rowId"] for task in tasks]}
    return await account.request("PUT", f"/challenges/{challenge['id']}/tasks", json=body)


async def test_only_selected_tasks_count(account, challenge):
    gym_task = await account.create_task(title="Gym")
    water_task = await account.create_task(title="Drink water")
    await join_challenge(account, challenge, taskIds=[gym_task["rowId"]])

    await account.push(build_completion(gym_task, NOW), build_completion(water_task, NOW))

    assert await fetch_progress(account, challenge) == 1


async def test_nothing_counts_before_tasks_are_selected(member, challenge):
    await member.push(build_completion(await member.create_task(), NOW))

    assert await fetch_progress(member, challenge) == 0


async def test_owner_selects_tasks_at_creation(owner):
    task_ids = [(await owner.create_task())["rowId"]]

    challenge = await create_challenge(owner, scope="selected", taskIds=task_ids)

    assert challenge["ownTaskIds"] == task_ids


async def test_changing_the_selection_recalculates_progress(member, challenge):
    task = await member.create_task()
    await member.push(build_completion(task, NOW))

    response = await request_selection(member, challenge, task)

    assert response.json()["ownMember"]["progress"] == 1


async def test_deleted_task_keeps_its_progress_while_selected(member, challenge):
    deleted_task = await member.create_task()
    await request_selection(member, challenge, deleted_task)
    await member.push(build_completion(deleted_task, NOW), build_deletion(deleted_task, NOW))

    response = await request_selection(member, challenge, deleted_task, await member.create_task())

    assert response.json()["ownMember"]["progress"] == 1


async def test_selection_is_not_shown_to_other_members(owner, member, challenge):
    task = await member.create_task()
    (await request_selection(member, challenge, task)).raise_for_status()

    assert task["rowId"] not in str(await fetch_challenge(owner, challenge))


async def test_joining_with_a_task_of_another_user_is_refused(account, owner, challenge):
    response = await request_join(
        account, challenge, taskIds=[(await owner.create_task())["rowId"]]
    )

    assert get_error(response) == (422, "invalid_reference")
    assert (await fetch_challenge(owner, challenge))["memberCount"] == 1


async def test_selection_is_fixed_after_the_end(owner, member, challenge):
    await request_end(owner, challenge)

    response = await request_selection(member, challenge, await member.create_task())

    assert get_error(response) == (409, "challenge_ended")
