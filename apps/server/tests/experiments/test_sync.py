from datetime import timedelta
from uuid import uuid4

import pytest

from dev.tool_operations import build_experiment, build_experiment_log
from tests.support.account import NOW


@pytest.fixture
async def experiment(account):
    task = await account.create_task()
    return build_experiment(task["rowId"], NOW)


async def test_account_that_was_never_pro_cannot_sync_experiments_or_logs(account, experiment):
    results = await account.push(experiment, build_experiment_log(experiment, NOW, "A", 4))

    assert [result["error"]["code"] for result in results] == ["pro_required", "pro_required"]


async def test_lapsed_account_syncs_its_offline_work(account, experiment):
    await account.purchase_pro("dev:lapsed")

    results = await account.push(experiment, build_experiment_log(experiment, NOW, "A", 4))

    assert [result["status"] for result in results] == ["applied", "applied"]


async def test_log_with_a_random_id_is_rejected(account, experiment):
    await account.purchase_pro()
    log = build_experiment_log(experiment, NOW, "A", 4) | {"rowId": str(uuid4())}

    _, result = await account.push(experiment, log)

    assert result["error"]["code"] == "invalid_operation"


async def test_later_of_two_logs_for_one_date_wins(account, experiment):
    await account.purchase_pro()
    await account.push(experiment, build_experiment_log(experiment, NOW, "B", 5))

    await account.push(build_experiment_log(experiment, NOW - timedelta(hours=1), "A", 2))

    assert [log["score"] for log in await account.pull_rows("experimentLogs")] == [5]


@pytest.mark.parametrize(("day_offset", "expected"), [(1, "applied"), (2, "rejected")])
async def test_log_may_be_one_day_ahead(account, experiment, day_offset, expected):
    await account.purchase_pro()
    log = build_experiment_log(experiment, NOW + timedelta(days=day_offset), "A", 4)

    _, result = await account.push(experiment, log)

    assert result["status"] == expected
