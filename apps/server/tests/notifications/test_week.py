"""A simulated week in three time zones. New York's clocks change on its Sunday, 14 March."""

from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from dev.operations import build_completion
from tests.notifications.support import register_push_token
from tests.support.account import Account

TIMEZONES = ["America/New_York", "Asia/Kathmandu", "Pacific/Auckland"]
START_TIME = datetime(2027, 3, 9, 10, tzinfo=UTC)
END_TIME = datetime(2027, 3, 17, 5, tzinfo=UTC)
PASS_INTERVAL = timedelta(minutes=15)

COMPLETION_TIMES = {"Wed 10 08:00", "Thu 11 18:00", "Fri 12 23:00", "Sun 14 20:00", "Mon 15 21:30"}
EXPECTED_NOTIFICATIONS = [
    ("Wed 10 08:00", "Achievement unlocked"),
    ("Fri 12 21:45", "Your 2-day streak is at risk"),
    ("Sat 13 07:00", "Achievement unlocked"),
    ("Sat 13 21:45", "Your 3-day streak is at risk"),
    ("Sun 14 09:00", "A fresh start"),
    ("Tue 16 21:45", "Your 2-day streak is at risk"),
]


def format_local_time(timestamp, timezone):
    return f"{timestamp.astimezone(ZoneInfo(timezone)):%a %d %H:%M}"


async def create_user(client, timezone):
    account = await Account.sign_in(client, timezone)
    await account.update_profile(timezone=timezone)
    await register_push_token(account, timezone)
    return account, await account.create_task(START_TIME)


async def test_each_time_zone_gets_the_same_local_schedule(client, clock, run_pass):
    clock.set_now(START_TIME)
    users = {timezone: await create_user(client, timezone) for timezone in TIMEZONES}
    received = {timezone: [] for timezone in TIMEZONES}

    for pass_index in range((END_TIME - START_TIME) // PASS_INTERVAL):
        now = START_TIME + pass_index * PASS_INTERVAL
        clock.set_now(now)
        for timezone, (account, task) in users.items():
            if format_local_time(now, timezone) in COMPLETION_TIMES:
                await account.push(build_completion(task, now.astimezone(ZoneInfo(timezone))))
        for notification in await run_pass(now):
            timezone = notification.push_token
            received[timezone].append((format_local_time(now, timezone), notification.title))

    assert received == dict.fromkeys(TIMEZONES, EXPECTED_NOTIFICATIONS)
