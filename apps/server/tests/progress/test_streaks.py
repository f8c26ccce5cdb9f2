from datetime import timedelta

import pytest

from dev.operations import build_completion, build_deletion, build_edit
from tests.support.account import NOW


@pytest.fixture
async def task(account):
    """A task completed on each of the 60 days before today."""
    task = await account.create_task(NOW - timedelta(days=60))
    await account.push(*(build_completion(task, NOW - timedelta(days=age)) for age in range(1, 61)))
    return task


async def pull_streak(account):
    [streak] = await account.pull_rows("streaks")
    return streak["current"], streak["best"], streak["lastDate"]


async def test_completing_today_extends_the_streak(account, task):
    await account.push(build_completion(task, NOW))

    assert await pull_streak(account) == (61, 61, "2027-01-22")


async def test_push_after_a_gap_restarts_the_streak(account, task, clock):
    clock.set_now(NOW + timedelta(days=30))

    await account.push(build_completion(task, clock.get_now()))

    assert await pull_streak(account) == (1, 60, "2027-02-21")


async def test_unchecking_before_the_checkpoint_recomputes_the_streak(account, task):
    await account.push(build_deletion(build_completion(task, NOW - timedelta(days=41)), NOW))

    assert await pull_streak(account) == (40, 40, "2027-01-21")


async def test_schedule_change_before_the_checkpoint_recomputes_the_streak(account, task):
    await account.push(build_edit(task, NOW, startDate=NOW.date() - timedelta(days=50)))

    assert await pull_streak(account) == (50, 50, "2027-01-21")
