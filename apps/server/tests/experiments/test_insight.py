from datetime import timedelta

import pytest

from dev.operations import build_deletion, build_edit
from dev.tool_operations import build_daily_logs, build_experiment
from tests.support.account import NOW


@pytest.fixture
async def experiment(account):
    await account.purchase_pro()
    task = await account.create_task()
    experiment = build_experiment(task["rowId"], NOW - timedelta(days=10))
    await account.push(experiment, *build_daily_logs(experiment, "A4 B3 B2 A5 A4 B3 B3 A4 A4 B3"))
    return experiment


async def request_insight(account, experiment):
    return await account.post("/ai/insight", {"experimentId": experiment["rowId"]})


async def test_insight_names_the_winner_and_the_evidence(account, experiment):
    response = await request_insight(account, experiment)

    assert response.json()["insight"].startswith(
        "**Before coffee** is the winner. It averaged 4.2 against 2.8 for **After coffee**, "
        "a gap of 1.4 points. Chance alone gives a gap that big under 1% of the time"
    )


async def test_result_arrives_by_pull_when_the_engine_fails(account, experiment, client):
    await client.put("/dev/coach", json={"mode": "fail"})

    response = await request_insight(account, experiment)

    [stored] = await account.pull_rows("experiments")
    assert response.status_code == 503
    assert (stored["result"]["verdict"], stored["insight"]) == ("winner", None)


async def test_deleted_log_is_not_analysed(account, experiment):
    [log] = build_daily_logs(experiment, "A4")
    await account.push(build_deletion(log, NOW))

    assert (await request_insight(account, experiment)).json()["result"]["logCount"] == 9


async def test_lapsed_account_is_refused(account, experiment):
    await account.purchase_pro("dev:lapsed")

    assert (await request_insight(account, experiment)).status_code == 403


async def test_experiment_of_another_account_is_not_found(other_account, experiment):
    await other_account.purchase_pro()

    assert (await request_insight(other_account, experiment)).status_code == 404


async def test_deleted_experiment_is_not_found(account, experiment):
    await account.push(build_deletion(experiment, NOW))

    assert (await request_insight(account, experiment)).status_code == 404


async def test_variant_with_a_full_stop_ends_its_sentence(account, experiment):
    await account.push(build_edit(experiment, NOW, variantA="At 7 a.m.", days=20))

    response = await request_insight(account, experiment)

    assert response.json()["insight"].startswith("It’s leaning towards **At 7 a.m.** It averaged")
