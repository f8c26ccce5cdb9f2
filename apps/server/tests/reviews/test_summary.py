import pytest

from dev.operations import (
    build_deletion,
    build_edit,
)
from dev.tool_operations import build_focus_session
from tests.reviews.support import THIS_WEEK_START, get_january_time, request_review, request_summary
from tests.support.account import NOW, PERSONALITIES


@pytest.mark.parametrize("personality", PERSONALITIES)
async def test_summary_states_the_rate_against_the_previous_period(account, personality):
    await account.update_profile(coachPersonality=personality)

    summary = (await request_review(account)).json()["aiSummary"]

    assert "**93%** of your tasks (13 of 14), up 43 points on the week before." in summary


async def test_open_tasks_are_stated_beside_the_rate(account):
    summary = await request_summary(account, "week", THIS_WEEK_START)

    assert "(0 of 8), down 93 points on the week before. Today still has 2 tasks open." in summary


async def test_period_with_only_open_tasks_has_no_rate_yet(account, clock):
    clock.set_now(get_january_time(25))

    summary = await request_summary(account, "week", "2027-01-25")

    assert summary == (
        "It’s early days. Today still has 2 tasks open.\n\n"
        "Finish today’s tasks to keep your record clean."
    )


async def test_advice_omits_a_task_of_a_deleted_routine(account, habits):
    await account.push(build_deletion(habits.routine, NOW, endDate="2027-01-21"))

    summary = await request_summary(account)

    assert summary.endswith("Set a reminder, and aim never to miss twice in a row.")


async def test_title_with_a_full_stop_ends_its_sentence(account, habits):
    await account.push(build_edit(habits.goal, NOW, title="Run a 10K."))

    assert "towards **Run a 10K.**\n" in await request_summary(account)


@pytest.mark.parametrize(
    ("period", "expected"), [("year", "A steady start"), ("month", "A steady month")]
)
async def test_period_in_its_first_half_is_called_a_start(account, period, expected):
    assert (await request_summary(account, period, "2027-01-01")).startswith(expected)


@pytest.mark.parametrize(
    ("cycle_count", "expected"), [(1, "25 minutes"), (12, "5 hours"), (19, "7 hours 55 minutes")]
)
async def test_focus_time_is_stated_in_hours_and_minutes(account, cycle_count, expected):
    await account.push(build_focus_session(get_january_time(12), cycle_count))

    assert f"focused for {expected}." in await request_summary(account)
