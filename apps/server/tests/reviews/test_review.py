from types import SimpleNamespace

import pytest

from dev.operations import (
    build_completion,
)
from tests.reviews.support import get_january_time, request_review
from tests.support.responses import get_error
from tests.support.services import replace_services


def replace_engine(app, word_report):
    replace_services(app, coach_engine=SimpleNamespace(word_report=word_report))


@pytest.mark.parametrize("mode", ["fail", "hang"])
async def test_failed_refresh_stores_new_stats_without_the_old_summary(
    account, habits, client, app, mode
):
    await request_review(account)
    await account.push(build_completion(habits.walk, get_january_time(15)))
    replace_services(app, coach_deadline_seconds=0.01)
    await client.put("/dev/coach", json={"mode": mode})

    response = await request_review(account)

    [review] = await account.pull_rows("reviews")
    assert get_error(response) == (503, "coach_unavailable")
    assert (review["stats"]["percent"], review["aiSummary"]) == (100, None)


async def test_failed_refresh_of_unchanged_stats_keeps_the_summary(account, client):
    expected = (await request_review(account)).json()["aiSummary"]
    await client.put("/dev/coach", json={"mode": "fail"})

    await request_review(account)

    assert [review["aiSummary"] for review in await account.pull_rows("reviews")] == [expected]


async def test_invented_figure_is_an_engine_failure(account, app):
    async def word_report(draft, personality):
        return f"{draft} Aim for 99%."

    replace_engine(app, word_report)

    assert (await request_review(account)).status_code == 503


async def test_no_connection_is_held_while_the_engine_answers(account, app, engine):
    connection_counts = []

    async def word_report(draft, personality):
        connection_counts.append(engine.pool.checkedout())
        return draft

    replace_engine(app, word_report)
    await request_review(account)

    assert connection_counts == [0]


@pytest.mark.parametrize("start_date", ["2027-01-12", "2027-01-25"])
async def test_misaligned_or_future_start_date_is_rejected(account, start_date):
    assert (await request_review(account, "week", start_date)).json()["code"] == "invalid_date"


async def test_free_account_is_refused(other_account):
    assert (await request_review(other_account)).status_code == 403


async def test_slow_summary_does_not_replace_that_of_newer_stats(account, habits, app):
    async def word_report(draft, personality):
        if "93%" in draft:
            await account.push(build_completion(habits.walk, get_january_time(15)))
            await request_review(account)
        return draft

    replace_engine(app, word_report)

    assert "(14 of 14)" in (await request_review(account)).json()["aiSummary"]


async def test_review_stays_readable_after_a_lapse(account):
    expected = (await request_review(account)).json()["stats"]

    await account.purchase_pro("dev:lapsed")

    assert [review["stats"] for review in await account.pull_rows("reviews")] == [expected]
