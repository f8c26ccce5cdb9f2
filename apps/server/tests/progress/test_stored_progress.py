"""A push updates totals and streaks from part of the history. They must equal a full pass."""

from datetime import timedelta
from random import Random

import pytest

from dev.operations import build_completion, build_deletion, build_edit, build_routine, build_task
from emberday.progress.schedule import walk_routine_days
from emberday.progress.schemas import StreakValue
from emberday.progress.streak import advance_streak
from emberday.sync.schemas import PullResponse
from tests.support.account import NOW

DAY_COUNT = 30
CREATED_AT = NOW - timedelta(days=DAY_COUNT)
DATES = [NOW.date() - timedelta(days=age) for age in range(DAY_COUNT + 1)]


def build_random_edit(random, routines, tasks):
    routine, task, day = random.choice(routines), random.choice(tasks), random.choice(DATES)
    completion = build_completion(task, NOW, day)
    history = [{"routineId": random.choice(routines)["rowId"], "endDate": day}]
    return random.choice(
        [
            completion,
            build_completion(task, NOW),
            build_completion(task, NOW, day, status="skipped"),
            build_deletion(completion, NOW),
            build_edit(task, NOW, routineId=routine["rowId"], routineHistory=history),
            build_edit(task, NOW, routineId=routine["rowId"], routineHistory=[]),
            build_edit(task, NOW, endDate=day),
            build_edit(routine, NOW, pauseRanges=[{"startDate": day}]),
        ]
    )


async def push_random_edits(account, random):
    """Yield all of the account's rows after each push."""
    routines = [build_routine(CREATED_AT) for _ in range(3)]
    tasks = [build_task(routine, CREATED_AT) for routine in routines * 2]
    completions = [build_completion(task, NOW, day) for task in tasks for day in DATES[1:]]
    await account.push(*routines, *tasks, *completions)
    for _ in range(12):
        edit_count = random.randint(1, 2)
        await account.push(*(build_random_edit(random, routines, tasks) for _ in range(edit_count)))
        yield PullResponse.model_validate(await account.pull()).changes


def walk_whole_history(routine, rows):
    statuses = {
        (row.task_id, row.date): row.status for row in rows.completions if not row.deleted_at
    }
    days = walk_routine_days(
        routine, rows.tasks, statuses, start_date=DATES[-1], end_date=DATES[0], today=DATES[0]
    )
    return advance_streak(StreakValue(), days)


@pytest.mark.parametrize("seed", range(4))
async def test_stored_streaks_equal_a_walk_of_the_whole_history(account, seed):
    async for rows in push_random_edits(account, Random(seed)):
        stored = {row.id: StreakValue(**dict(row)) for row in rows.streaks}

        assert stored == {row.id: walk_whole_history(row, rows) for row in rows.routines}


async def test_stored_xp_equals_the_sum_over_done_completions(account):
    async for rows in push_random_edits(account, Random(0)):
        assert rows.profiles[0].xp == sum(row.xp for row in rows.completions if row.is_done)
