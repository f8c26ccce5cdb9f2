import pytest

from dev.operations import (
    build_completion,
    build_deletion,
    build_edit,
)
from dev.tool_operations import build_focus_session
from tests.reviews.support import THIS_WEEK_START, get_january_time, request_stats
from tests.support.account import NOW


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
        ("year", "2027-01-01", [56] + [None] * 11),
    ],
)
async def test_chart_spans_the_period(account, period, start_date, expected):
    stats = await request_stats(account, period, start_date)

    assert [rate["percent"] for rate in stats["chart"]] == expected


async def test_running_period_is_counted_up_to_today(account):
    stats = await request_stats(account, "week", THIS_WEEK_START)

    assert (stats["coveredEndDate"], stats["dueCount"], stats["openCount"]) == ("2027-01-22", 8, 2)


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


async def test_rate_counts_a_task_of_today_only_once_it_is_done(account, habits):
    await account.push(build_completion(habits.walk, NOW))

    stats = await request_stats(account, "week", THIS_WEEK_START)

    assert (stats["doneCount"], stats["dueCount"], stats["openCount"]) == (1, 9, 1)


async def test_today_is_not_perfect_while_a_task_is_open(account, habits):
    await account.push(build_completion(habits.walk, NOW))

    assert (await request_stats(account, "week", THIS_WEEK_START))["perfectDayCount"] == 0


async def test_today_is_perfect_once_every_task_is_done(account, habits):
    await account.push(build_completion(habits.walk, NOW), build_completion(habits.stretch, NOW))

    assert (await request_stats(account, "week", THIS_WEEK_START))["perfectDayCount"] == 1


async def test_task_of_a_deleted_routine_is_not_open(account, habits):
    await account.push(build_deletion(habits.routine, NOW, endDate=NOW.date()))

    assert (await request_stats(account, "week", THIS_WEEK_START))["openCount"] == 0
