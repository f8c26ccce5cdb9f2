from datetime import timedelta

import pytest

from dev.operations import build_completion, build_deletion, build_goal
from emberday.notifications.events import get_milestone_length
from tests.notifications.support import get_local_time, import_streak, list_chat_texts
from tests.support.account import NOW


def test_milestones_are_7_14_30_50_and_every_100_days():
    lengths = {get_milestone_length(length) for length in range(400)}

    assert lengths == {0, 7, 14, 30, 50, 100, 200, 300}


async def test_achievement_opens_progress(account, run_pass):
    await account.push(build_goal(NOW))

    [notification] = await run_pass(NOW)

    assert (notification.title, notification.url) == ("Achievement unlocked", "/progress")


async def test_regained_level_is_announced_once(account, run_pass):
    completions = [build_completion(await account.create_task(), NOW) for _ in range(10)]

    for operations in (completions, [build_deletion(completions[0], NOW)], completions):
        await account.push(*operations)
        await run_pass(NOW)

    [text] = await list_chat_texts(account, "milestone")
    assert text.startswith("You’re now level 1.")


@pytest.mark.parametrize("length", [7, 50, 200])
async def test_streak_milestone_is_announced_when_reached(account, run_pass, length):
    _, task = await import_streak(account, length - 1)
    await run_pass(NOW - timedelta(days=1))

    await account.push(build_completion(task, NOW))

    [notification] = await run_pass(NOW)
    assert notification.title == f"{length}-day streak"


async def test_rechecked_streak_milestone_is_announced_once(account, run_pass):
    _, task = await import_streak(account, 6)
    completion = build_completion(task, NOW)

    for operation in (completion, build_deletion(completion, NOW), completion):
        await account.push(operation)
        await run_pass(NOW)

    assert len(await list_chat_texts(account, "milestone")) == 1


async def test_streak_that_stays_at_a_milestone_is_announced_once(account, run_pass):
    _, task = await import_streak(account, 7)

    for now in (NOW + timedelta(days=offset) for offset in range(10)):
        await run_pass(now)
        await account.push(build_completion(task, now, status="skipped"))

    assert len(await list_chat_texts(account, "milestone")) == 1


async def test_new_streak_repeats_a_milestone(account, clock, run_pass):
    _, task = await import_streak(account, 7)
    await run_pass(NOW)
    timestamps = [NOW + timedelta(days=offset) for offset in range(1, 8)]
    clock.set_now(timestamps[-1])

    await account.push(*(build_completion(task, timestamp) for timestamp in timestamps))

    [notification] = await run_pass(timestamps[-1])
    assert notification.title == "7-day streak"


async def test_import_makes_one_message(account, run_pass):
    await import_streak(account, 30)
    await import_streak(account, 102, name="Wind down")

    await run_pass(NOW)

    assert await list_chat_texts(account, "milestone") == [
        "Your streak on Wind down reached 100 days. You unlocked 7 achievements."
        " Well done. Steady work is paying off."
    ]


async def test_milestone_in_quiet_hours_is_sent_at_seven(account, run_pass):
    await account.push(build_goal(NOW))

    pass_times = [get_local_time("22:00"), get_local_time("06:59", 1), get_local_time("07:00", 1)]

    assert [len(await run_pass(now)) for now in pass_times] == [0, 0, 1]


async def test_second_milestone_of_a_day_is_only_in_the_chat(account, run_pass):
    await account.push(build_goal(NOW))
    await run_pass(NOW)

    await import_streak(account, 1)

    assert await run_pass(NOW) == []
    assert len(await list_chat_texts(account, "milestone")) == 2


async def test_milestone_with_its_switch_off_is_only_in_the_chat(account, run_pass):
    await account.update_profile(notifyProgress=False)
    await account.push(build_goal(NOW))

    assert await run_pass(NOW) == []
    assert len(await list_chat_texts(account, "milestone")) == 1


async def test_message_uses_the_profile_personality(account, run_pass):
    await account.update_profile(coachPersonality="tough")
    await account.push(build_goal(NOW))

    [notification] = await run_pass(NOW)

    assert notification.body == "You unlocked “First goal”. Earned, not given. Now keep it up."


async def test_routine_name_is_escaped_only_in_the_chat(account, run_pass):
    await import_streak(account, 7, name="*Gym* {length}")

    [notification] = await run_pass(NOW)

    [text] = await list_chat_texts(account, "milestone")
    assert text.startswith(r"Your streak on \*Gym\* {length} reached 7 days.")
    assert notification.body.startswith("Your streak on *Gym* {length} reached 7 days.")
