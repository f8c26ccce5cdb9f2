from types import SimpleNamespace

import pytest

from dev.operations import (
    build_completion,
    build_goal,
    build_routine,
    build_task,
)
from tests.reviews.support import get_january_time


@pytest.fixture(autouse=True)
async def habits(account):
    """Stretch is done on 4 to 17 January, and Walk on 11 to 17 January except on Friday."""
    await account.purchase_pro()
    created_at = get_january_time(4)
    routine, goal = build_routine(created_at), build_goal(created_at)
    stretch = build_task(routine, created_at)
    walk = build_task(routine, created_at, title="Walk", goalId=goal["rowId"])
    await account.push(
        routine,
        goal,
        stretch,
        walk,
        *(build_completion(stretch, get_january_time(day)) for day in range(4, 18)),
        *(build_completion(walk, get_january_time(day)) for day in [11, 12, 13, 14, 16, 17]),
    )
    return SimpleNamespace(routine=routine, goal=goal, stretch=stretch, walk=walk)
