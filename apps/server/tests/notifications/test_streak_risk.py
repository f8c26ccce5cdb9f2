import pytest

from dev.operations import build_completion, build_deletion
from emberday.habits.schemas import ALL_WEEKDAYS
from tests.notifications.support import get_local_time, import_streak
from tests.support.account import NOW


@pytest.fixture
def send_risks(run_pass):
    async def send_risks_at(time_of_day="21:45", day_offset=0):
        notifications = await run_pass(get_local_time(time_of_day, day_offset))
        return [notification for notification in notifications if notification.url == "/"]

    return send_risks_at


@pytest.mark.parametrize(
    ("time_of_day", "expected_count"), [("21:44", 0), ("21:45", 1), ("21:59", 1), ("22:00", 0)]
)
async def test_risk_is_sent_in_the_15_minutes_before_quiet_hours(
    account, send_risks, time_of_day, expected_count
):
    await import_streak(account, 1)

    assert len(await send_risks(time_of_day)) == expected_count


async def test_risk_names_the_longest_streak(account, send_risks):
    await import_streak(account, 2)
    await import_streak(account, 5, name="Wind down")

    [risk] = await send_risks()

    assert risk.title == "Your 5-day streak is at risk"
    assert risk.body == "Finish Wind down before midnight to keep it going."


async def test_risk_is_not_repeated_after_a_write(account, send_risks):
    await import_streak(account, 2)
    await send_risks("21:45")

    await import_streak(account, 5)

    assert await send_risks("21:50") == []


async def test_routine_without_a_streak_is_not_at_risk(account, send_risks):
    await import_streak(account, 0)

    assert await send_risks() == []


@pytest.mark.parametrize("status", ["done", "skipped"])
async def test_done_or_skipped_task_is_not_at_risk(account, send_risks, status):
    _, task = await import_streak(account, 5)

    await account.push(build_completion(task, NOW, status=status))

    assert await send_risks() == []


@pytest.mark.parametrize(
    "routine_fields",
    [
        pytest.param({"pauseRanges": [{"startDate": NOW.date()}]}, id="paused"),
        pytest.param({"kind": "weekly", "weekdays": [1, 2, 3, 4]}, id="not scheduled"),
    ],
)
async def test_routine_that_is_not_due_is_not_at_risk(account, send_risks, routine_fields):
    await import_streak(account, 5, **routine_fields)

    assert await send_risks() == []


async def test_risk_starts_when_the_rest_days_are_used(account, send_risks):
    await import_streak(account, 5, kind="weekly", weekdays=ALL_WEEKDAYS, restDaysPerWeek=1)

    assert [len(await send_risks(day_offset=offset)) for offset in (0, 1)] == [0, 1]


async def test_deleted_routine_is_not_at_risk(account, send_risks):
    routine, _ = await import_streak(account, 5)

    await account.push(build_deletion(routine, NOW))

    assert await send_risks() == []


@pytest.mark.parametrize(
    ("switch", "expected_count"), [("notifyStreakRisk", 0), ("notifyProgress", 1)]
)
async def test_only_its_own_switch_disables_a_risk(account, send_risks, switch, expected_count):
    await import_streak(account, 5)

    await account.update_profile(**{switch: False})

    assert len(await send_risks()) == expected_count
