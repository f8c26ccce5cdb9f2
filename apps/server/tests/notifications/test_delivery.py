import asyncio
from datetime import timedelta
from itertools import chain

import pytest

from dev.operations import build_goal
from tests.notifications.support import get_local_time, list_chat_texts, register_push_token
from tests.support.account import NOW, Account


@pytest.fixture(autouse=True)
async def milestone(account):
    await account.push(build_goal(NOW))


def list_push_tokens(notifications):
    return sorted(notification.push_token for notification in notifications)


async def test_every_signed_in_device_is_notified(client, run_pass):
    await register_push_token(await Account.sign_in(client, "alice"), "tablet")

    assert list_push_tokens(await run_pass(NOW)) == ["phone", "tablet"]


async def test_new_token_replaces_the_previous_one(account, run_pass):
    await register_push_token(account, "reinstalled")

    assert list_push_tokens(await run_pass(NOW)) == ["reinstalled"]


async def test_null_removes_the_token(account, run_pass):
    await register_push_token(account, None)

    assert await run_pass(NOW) == []


async def test_device_of_another_account_is_no_longer_notified(other_account, run_pass):
    await register_push_token(other_account, "phone")

    assert await run_pass(NOW) == []


async def test_signed_out_device_is_not_notified(account, run_pass):
    await account.request("DELETE", "/auth/session")

    assert await run_pass(NOW) == []


async def test_expired_session_is_not_notified(run_pass):
    assert await run_pass(NOW + timedelta(days=91)) == []


async def test_notification_is_dropped_after_its_date(run_pass):
    await run_pass(get_local_time("23:00"))

    assert await run_pass(get_local_time("12:00", day_offset=2)) == []


async def test_time_zone_change_sends_nothing_in_quiet_hours(account, run_pass):
    await run_pass(get_local_time("23:00"))

    await account.update_profile(timezone="America/New_York")

    assert await run_pass(get_local_time("07:00", day_offset=1)) == []


async def test_concurrent_workers_announce_once(client, account, run_pass, monkeypatch):
    monkeypatch.setattr("emberday.notifications.evaluation.USER_BATCH_SIZE", 2)
    monkeypatch.setattr("emberday.notifications.delivery.NOTIFICATION_BATCH_SIZE", 2)
    accounts = [account, *[await Account.sign_in(client, f"user{index}") for index in range(8)]]
    for member in accounts:
        await register_push_token(member, member.user_id)
        await member.push(build_goal(NOW))

    passes = await asyncio.gather(*(run_pass(NOW) for _ in range(3)))

    assert list_push_tokens(chain(*passes)) == sorted(member.user_id for member in accounts)
    assert {len(await list_chat_texts(member, "milestone")) for member in accounts} == {1}


async def test_dev_routes_run_a_pass_and_list_what_it_sent(client):
    await client.post("/dev/jobs/run")

    [notification] = (await client.get("/dev/notifications")).json()["notifications"]

    assert (notification["pushToken"], notification["title"]) == ("phone", "Achievement unlocked")
