from datetime import timedelta

import httpx
import pytest
from sqlalchemy import select

from dev.operations import build_completion, build_goal
from emberday.models.accounts import AuthSession
from emberday.notifications.expo import ExpoPushSender, ExpoSettings, open_expo_sender
from emberday.notifications.sender import PushMessage
from emberday.worker.jobs import Worker
from tests.notifications.expo_server import NO_RESPONSE, run_expo_server
from tests.notifications.support import get_local_time, import_streak, register_push_token
from tests.support.account import NOW

OUTAGE_STATUSES = [503, 503, 503]


@pytest.fixture
def expo():
    with run_expo_server() as server:
        yield server


@pytest.fixture
async def sender(expo, monkeypatch):
    monkeypatch.setattr("emberday.notifications.expo.RETRY_DELAYS_SECONDS", (0, 0))
    settings = ExpoSettings(expo_push_url=expo.url, expo_access_token="access-token")
    async with open_expo_sender(settings) as sender:
        yield sender


@pytest.fixture
def run_expo_pass(session_factory, clock, sender):
    async def run_pass_at(now):
        clock.set_now(now)
        await Worker(session_factory, clock, sender).run_pass()

    return run_pass_at


async def send_to_tokens(sender, *push_tokens):
    messages = [
        PushMessage(token, "Level 2", "Well done.", "/progress", 60) for token in push_tokens
    ]
    return [ticket.status for ticket in await sender.send_messages(messages)]


async def fetch_push_token(session_factory):
    async with session_factory() as session:
        return (await session.scalars(select(AuthSession.push_token))).one()


async def test_message_has_the_fields_of_the_push_api(expo, sender):
    await send_to_tokens(sender, "phone")

    [[message]] = expo.bodies_by_path["/push/send"]
    assert message == {
        "to": "phone",
        "title": "Level 2",
        "body": "Well done.",
        "data": {"url": "/progress"},
        "ttl": 60,
        "channelId": "coach",
        "sound": "default",
        "priority": "high",
    }


async def test_access_token_is_a_bearer_header(expo, sender):
    await send_to_tokens(sender, "phone")

    assert expo.authorization == "Bearer access-token"


async def test_request_holds_at_most_100_messages(expo, sender):
    await send_to_tokens(sender, *map(str, range(201)))

    assert [len(body) for body in expo.bodies_by_path["/push/send"]] == [100, 100, 1]


async def test_tickets_are_in_message_order(sender):
    assert await send_to_tokens(sender, "invalid", "phone") == ["unregistered", "accepted"]


async def test_token_of_another_project_does_not_fail_the_batch(sender):
    assert await send_to_tokens(sender, "phone", "foreign", "tablet") == ["accepted"] * 3


@pytest.mark.parametrize(
    ("failure_statuses", "expected_status", "expected_request_count"),
    [
        pytest.param([429, 500], "accepted", 3, id="transient failure"),
        pytest.param(OUTAGE_STATUSES, "deferred", 3, id="outage"),
        pytest.param([400], "failed", 1, id="client error"),
        pytest.param([200], "failed", 1, id="malformed response"),
        pytest.param([NO_RESPONSE], "failed", 1, id="lost response"),
    ],
)
async def test_only_429_and_5xx_are_retried(
    expo, sender, failure_statuses, expected_status, expected_request_count
):
    expo.failure_statuses += failure_statuses

    assert await send_to_tokens(sender, "phone") == [expected_status]
    assert len(expo.bodies_by_path["/push/send"]) == expected_request_count


async def test_connection_failure_defers_the_message():
    def refuse_connection(_request):
        raise httpx.ConnectError("Connection refused")

    transport = httpx.MockTransport(refuse_connection)
    async with httpx.AsyncClient(transport=transport, base_url="http://localhost") as client:
        assert await send_to_tokens(ExpoPushSender(client), "phone") == ["deferred"]


@pytest.mark.parametrize(
    ("push_token", "elapsed_minutes", "expected_token"),
    [
        pytest.param("invalid", 0, None, id="unregistered ticket"),
        pytest.param("uninstalled", 14, "uninstalled", id="receipt not due"),
        pytest.param("uninstalled", 16, None, id="unregistered receipt"),
        pytest.param("phone", 16, "phone", id="delivered"),
    ],
)
async def test_unregistered_device_loses_its_token(
    account, session_factory, run_expo_pass, push_token, elapsed_minutes, expected_token
):
    await register_push_token(account, push_token)
    await account.push(build_goal(NOW))

    await run_expo_pass(NOW)
    await run_expo_pass(NOW + timedelta(minutes=elapsed_minutes))

    assert await fetch_push_token(session_factory) == expected_token


async def test_receipt_is_requested_until_it_is_read(account, expo, run_expo_pass):
    await account.push(build_goal(NOW))
    await run_expo_pass(NOW)
    expo.failure_statuses.append(400)

    for hour_count in (1, 2, 3):
        await run_expo_pass(NOW + timedelta(hours=hour_count))

    assert expo.bodies_by_path["/push/getReceipts"] == [{"ids": ["phone"]}] * 2


@pytest.mark.parametrize(
    ("failure_statuses", "expected_count"),
    [pytest.param(OUTAGE_STATUSES, 1, id="outage"), pytest.param([NO_RESPONSE], 0, id="lost")],
)
async def test_next_pass_resends_only_what_was_not_taken(
    account, expo, run_expo_pass, run_pass, failure_statuses, expected_count
):
    await account.push(build_goal(NOW))
    expo.failure_statuses += failure_statuses

    await run_expo_pass(NOW)

    assert len(await run_pass(NOW + timedelta(minutes=1))) == expected_count


async def test_deferred_risk_is_cancelled_by_a_completion(account, expo, run_expo_pass, run_pass):
    _, task = await import_streak(account, 4)
    await run_pass(NOW)
    expo.failure_statuses += OUTAGE_STATUSES
    await run_expo_pass(get_local_time("21:45"))

    await account.push(build_completion(task, NOW))

    assert await run_pass(get_local_time("21:50")) == []
