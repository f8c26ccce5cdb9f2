from datetime import UTC, datetime
from types import SimpleNamespace

import pytest

from dev.operations import (
    build_completion,
    build_deletion,
    build_edit,
    build_goal,
    build_routine,
    build_task,
)
from dev.tool_operations import build_focus_session
from tests.support.account import NOW, PERSONALITIES
from tests.support.responses import get_error
from tests.support.services import replace_services


def get_january_time(day, hour=12):
    return datetime(2027, 1, day, hour, tzinfo=UTC)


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
    return SimpleNamespace(routine=routine, walk=walk)


async def request_review(account, period="week", start_date="2027-01-11"):
    return await account.post("/ai/review", {"period": period, "startDate": start_date})


async def request_stats(account, *arguments):
    return (await request_review(account, *arguments)).raise_for_status().json()["stats"]


def replace_engine(app, word_report):
    replace_services(app, coach_engine=SimpleNamespace(word_report=word_report))


@pytest.mark.parametrize("personality", PERSONALITIES)
async def test_summary_states_the_rate_against_the_previous_period(account, personality):
    await account.update_profile(coachPersonality=personality)

    summary = (await request_review(account)).json()["aiSummary"]

    assert "**93%** of your tasks (13 of 14), up 43 points on the week before." in summary


async def test_totals_cover_only_the_period(account):
    stats = await request_stats(account)

    assert (stats["xp"], stats["perfectDayCount"]) == (130, 6)


async def test_each_routine_has_its_rate(account):
    stats = await request_stats(account)

    assert [(row["name"], row["percent"]) for row in stats["routines"]] == [("Slow start", 93)]


async def test_each_goal_has_the_rate_of_its_tasks(account):
    stats = await request_stats(account)

    assert [(row["title"], row["percent"]) for row in stats["goals"]] == [("Run a 10K", 86)]


async def test_weakest_weekday_has_the_lowest_rate(account):
    assert (await request_stats(account))["weakestWeekday"]["weekday"] == 5


@pytest.mark.parametrize(
    ("period", "start_date", "expected"),
    [
        ("week", "2027-01-11", [100, 100, 100, 100, 50, 100, 100]),
        ("month", "2024-02-01", [None] * 29),
        ("year", "2027-01-01", [53] + [None] * 11),
    ],
)
async def test_chart_spans_the_period(account, period, start_date, expected):
    stats = await request_stats(account, period, start_date)

    assert [rate["percent"] for rate in stats["chart"]] == expected


async def test_running_period_is_counted_up_to_today(account):
    stats = await request_stats(account, "week", "2027-01-18")

    assert (stats["coveredEndDate"], stats["dueCount"], stats["openCount"]) == ("2027-01-22", 10, 2)


async def test_deleted_task_keeps_its_title(account, habits):
    await account.push(build_deletion(habits.walk, NOW, endDate="2027-01-21"))

    assert (await request_stats(account))["weakestTask"]["title"] == "Walk"


async def test_task_left_undone_in_a_pause_is_not_counted(account, habits):
    pause = {"startDate": "2027-01-15", "endDate": "2027-01-15"}
    await account.push(build_edit(habits.routine, NOW, pauseRanges=[pause]))

    assert (await request_stats(account))["percent"] == 100


async def test_focus_session_counts_on_its_local_date(account):
    await account.update_profile(timezone="America/Los_Angeles")
    await account.push(
        build_focus_session(get_january_time(11, hour=3), cycle_count=1),
        build_focus_session(get_january_time(18, hour=3), cycle_count=2),
    )

    assert (await request_stats(account))["focusMinutes"] == 50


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


async def test_summary_reports_no_decrease_while_tasks_are_open(account):
    summary = (await request_review(account, "week", "2027-01-18")).json()["aiSummary"]

    assert "(0 of 10). Today still has 2 tasks open." in summary
