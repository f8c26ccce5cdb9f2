from datetime import timedelta
from uuid import UUID

import pytest

from dev.operations import build_completion, build_deletion, build_edit
from emberday.progress.history import fetch_habit_histories
from emberday.progress.streak import get_checkpoint_date
from tests.support.account import NOW

MONTH_LATER = NOW + timedelta(days=30)


@pytest.fixture
async def task(account):
    """A task completed on each of the 60 days before today."""
    task = await account.create_task(NOW - timedelta(days=60))
    await account.push(*(build_completion(task, NOW - timedelta(days=age)) for age in range(1, 61)))
    return task


async def pull_streak(account):
    [streak] = await account.pull_rows("streaks")
    return streak["current"], streak["best"], streak["lastDate"]


async def complete_task_a_month_later(account, clock, task):
    clock.set_now(MONTH_LATER)
    await account.push(build_completion(task, MONTH_LATER))


async def test_completing_today_extends_the_streak(account, task):
    await account.push(build_completion(task, NOW))

    assert await pull_streak(account) == (61, 61, "2027-01-22")


async def test_push_after_a_gap_restarts_the_streak(account, task, clock):
    await complete_task_a_month_later(account, clock, task)

    assert await pull_streak(account) == (1, 60, "2027-02-21")


async def test_unchecking_before_the_checkpoint_recomputes_the_streak(account, task):
    await account.push(build_deletion(build_completion(task, NOW - timedelta(days=41)), NOW))

    assert await pull_streak(account) == (40, 40, "2027-01-21")


async def test_schedule_change_before_the_checkpoint_recomputes_the_streak(account, task):
    await account.push(build_edit(task, NOW, startDate=NOW.date() - timedelta(days=50)))

    assert await pull_streak(account) == (50, 50, "2027-01-21")


async def test_push_advances_the_checkpoint_of_an_idle_routine(
    account, task, clock, session_factory
):
    await account.create_task()
    user_id, today = UUID(account.user_id), MONTH_LATER.date()

    await complete_task_a_month_later(account, clock, task)

    async with session_factory() as session:
        history = (await fetch_habit_histories(session, {user_id: today}))[user_id]
    assert history.get_earliest_walk_date() == get_checkpoint_date(today) + timedelta(days=1)


async def test_idle_routine_keeps_its_best_streak_past_a_checkpoint(account, task, clock):
    await complete_task_a_month_later(account, clock, await account.create_task())

    await account.push(build_completion(task, MONTH_LATER))

    streaks = {row["id"]: row for row in await account.pull_rows("streaks")}
    streak = streaks[task["payload"]["routineId"]]
    assert (streak["current"], streak["best"]) == (1, 60)
