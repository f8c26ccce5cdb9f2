from datetime import UTC, date, datetime, timedelta
from random import Random

import pytest

from dev.operations import build_completion, build_deletion, build_edit, build_subtask
from tests.support.account import NOW

EARLIER = NOW - timedelta(hours=1)


@pytest.fixture
async def task(account):
    return await account.create_task(NOW - timedelta(days=30))


async def pull_total_xp(account):
    return (await account.pull_profile())["xp"]


async def test_completion_with_two_subtasks_awards_14_xp(account, task):
    await account.push(build_subtask(task, EARLIER), build_subtask(task, EARLIER))

    await account.push(build_completion(task, NOW))

    assert await pull_total_xp(account) == 14


async def test_subtask_later_in_the_same_push_adds_no_xp(account, task):
    await account.push(build_completion(task, EARLIER), build_subtask(task, NOW))

    assert await pull_total_xp(account) == 10


async def test_unchecking_after_deleting_subtasks_removes_the_whole_award(account, task):
    subtasks = [build_subtask(task, EARLIER) for _ in range(5)]
    completion = build_completion(task, EARLIER)
    await account.push(*subtasks, completion)
    await account.push(*(build_deletion(subtask, NOW) for subtask in subtasks))

    await account.push(build_deletion(completion, NOW))

    assert await pull_total_xp(account) == 0


async def test_deleting_a_task_keeps_its_xp(account, task):
    await account.push(build_completion(task, EARLIER))

    await account.push(build_deletion(task, NOW))

    assert await pull_total_xp(account) == 10


async def test_later_skip_removes_the_award(account, task):
    await account.push(build_completion(task, EARLIER))

    await account.push(build_completion(task, NOW, status="skipped"))

    assert await pull_total_xp(account) == 0


async def test_second_device_keeps_the_first_award_and_note(account, task):
    completion = build_completion(task, EARLIER)
    [_, first] = await account.push(completion, build_edit(completion, EARLIER, note="Felt good"))
    await account.push(build_subtask(task, EARLIER))

    [second] = await account.push(build_completion(task, NOW, source="coach"))

    assert second["row"] == first["row"] | {"updatedAt": "2027-01-22T12:00:00Z"}


async def test_timely_completion_that_syncs_late_replaces_a_backfill(account, task):
    completed_at = NOW - timedelta(days=3)
    await account.push(build_completion(task, NOW, completed_at.date()))

    await account.push(build_completion(task, completed_at))

    assert await pull_total_xp(account) == 10


async def test_lateness_is_judged_in_the_profile_time_zone(account, task):
    await account.update_profile(timezone="America/Los_Angeles")
    evening_of_january_6 = datetime(2027, 1, 7, 4, 25, tzinfo=UTC)

    await account.push(build_completion(task, evening_of_january_6, date(2027, 1, 5)))

    assert await pull_total_xp(account) == 10


async def test_100_xp_is_level_1(account, task):
    await account.push(*(build_completion(task, NOW - timedelta(days=age)) for age in range(10)))

    assert (await account.pull_profile())["level"] == 1


@pytest.mark.parametrize("seed", range(3))
async def test_total_xp_equals_the_sum_over_done_completions(account, task, seed):
    random = Random(seed)

    def draw_operation():
        timestamp = NOW - timedelta(hours=random.randrange(72))
        due_date = NOW.date() - timedelta(days=random.randrange(4))
        completion = build_completion(task, timestamp, due_date)
        skip = build_completion(task, timestamp, due_date, status="skipped")
        deletion = build_deletion(completion, timestamp)
        return random.choice([completion, skip, deletion, build_subtask(task, timestamp)])

    for _ in range(15):
        await account.push(*(draw_operation() for _ in range(3)))

    completions = await account.pull_rows("completions")
    done = [row for row in completions if row["status"] == "done" and not row["deletedAt"]]
    assert await pull_total_xp(account) == sum(row["xp"] for row in done)
