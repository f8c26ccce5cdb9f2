import pytest

from dev.operations import build_completion, build_edit, build_goal
from tests.notifications.support import get_local_time, import_streak, list_chat_texts
from tests.support.account import NOW

NEXT_MORNING = get_local_time("09:00", day_offset=1)


@pytest.fixture
def send_resets(run_pass):
    async def send_resets_at(now):
        return [
            notification for notification in await run_pass(now) if notification.url == "/coach"
        ]

    return send_resets_at


@pytest.mark.parametrize(("length", "expected_count"), [(2, 0), (3, 1)])
async def test_reset_needs_a_streak_of_three(account, send_resets, length, expected_count):
    await import_streak(account, length)

    assert len(await send_resets(NEXT_MORNING)) == expected_count


async def test_reset_waits_until_nine(account, send_resets):
    await import_streak(account, 3)

    pass_times = [NOW, get_local_time("08:59", day_offset=1), NEXT_MORNING]

    assert [len(await send_resets(now)) for now in pass_times] == [0, 0, 1]


async def test_reset_is_written_to_the_chat_once(account, send_resets):
    _, task = await import_streak(account, 4)
    await send_resets(NEXT_MORNING)

    await account.push(build_completion(task, NEXT_MORNING))
    await send_resets(get_local_time("10:00", day_offset=1))
    await send_resets(get_local_time("09:00", day_offset=2))

    assert await list_chat_texts(account, "streak_reset") == [
        "Your 4-day streak on Slow start ended yesterday."
        " One miss won’t undo a habit, so aim not to miss twice."
    ]


async def test_backfill_before_nine_prevents_the_reset(account, clock, send_resets):
    _, task = await import_streak(account, 4)
    clock.set_now(get_local_time("08:00", day_offset=1))

    await account.push(build_completion(task, clock.get_now(), NOW.date()))

    assert await send_resets(NEXT_MORNING) == []


async def test_pause_after_the_miss_silences_the_reset(account, send_resets):
    routine, _ = await import_streak(account, 4)

    await account.push(build_edit(routine, NOW, pauseRanges=[{"startDate": NEXT_MORNING.date()}]))

    assert await send_resets(NEXT_MORNING) == []


async def test_reset_after_a_milestone_of_the_same_day_is_only_in_the_chat(account, send_resets):
    await import_streak(account, 4)
    await send_resets(NOW)
    await account.push(build_goal(NOW))
    await send_resets(get_local_time("08:00", day_offset=1))

    assert await send_resets(NEXT_MORNING) == []
    assert len(await list_chat_texts(account, "streak_reset")) == 1
