from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from dev.operations import build_completion, build_routine, build_task
from tests.support.account import NOW


def get_local_time(time_of_day, day_offset=0, timezone="UTC"):
    day = NOW.date() + timedelta(days=day_offset)
    return datetime.combine(day, time.fromisoformat(time_of_day), ZoneInfo(timezone))


async def register_push_token(account, push_token):
    body = {"pushToken": push_token}
    (await account.request("PUT", "/auth/session/push-token", json=body)).raise_for_status()


async def import_streak(account, length, **routine_fields):
    """Push a routine whose one task is done on each of the `length` days before `NOW`."""
    created_at = NOW - timedelta(days=length)
    routine = build_routine(created_at, **routine_fields)
    task = build_task(routine, created_at)
    # Imported completions earn no XP, so no level is reached.
    completions = [
        build_completion(task, created_at + timedelta(days=index), source="import")
        for index in range(length)
    ]
    await account.push(routine, task, *completions)
    return routine, task


async def list_chat_texts(account, notification_kind):
    messages = sorted(await account.pull_rows("chatMessages"), key=lambda row: row["createdAt"])
    return [row["text"] for row in messages if row["notificationKind"] == notification_kind]
