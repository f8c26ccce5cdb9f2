from uuid import UUID

import pytest

from dev.samples.tools import add_tool_samples
from tests.support.account import NOW


@pytest.fixture(autouse=True)
async def samples(account, other_account, session_factory):
    await account.purchase_pro()
    await account.create_task(title="Stretch")
    await account.create_task(title="Read 10 pages")
    async with session_factory.begin() as session:
        await add_tool_samples(session, UUID(other_account.user_id), UUID(account.user_id), NOW)


async def test_only_the_finished_sample_experiment_has_an_insight(account):
    experiments = await account.pull_rows("experiments")

    has_insight = {row["status"]: row["insight"] is not None for row in experiments}
    assert has_insight == {"done": True, "running": False}


async def test_one_of_three_sample_capsules_is_ready_to_open(other_account):
    capsules = await other_account.pull_rows("timeCapsules")

    assert sorted(row["openOn"] <= str(NOW.date()) for row in capsules) == [False, False, True]
