import asyncio
from collections import Counter
from datetime import datetime
from uuid import uuid4

from sqlalchemy import update

from emberday.coach.safety import SELF_HARM_REPLY
from emberday.models.coach import CoachUsage
from tests.coach.chat import fetch_remaining_count, post_message, send_message
from tests.support.account import Account
from tests.support.responses import get_error


async def use_free_allowance(account):
    for _ in range(5):
        await send_message(account)


async def test_free_allowance_resets_at_local_midnight(account):
    await account.update_profile(timezone="Asia/Tokyo")

    allowance = (await account.get("/coach/allowance")).json()

    assert allowance == {"limit": 5, "remainingMessageCount": 5, "resetsAt": "2027-01-22T15:00:00Z"}


async def test_done_event_has_the_remaining_count(account):
    assert (await send_message(account))[-1].data["remainingMessageCount"] == 4


async def test_sixth_free_message_is_refused(account):
    await use_free_allowance(account)

    response = await post_message(account)

    assert get_error(response) == (429, "free_limit_reached")


async def test_concurrent_messages_cannot_exceed_the_free_limit(account):
    responses = await asyncio.gather(*(post_message(account) for _ in range(20)))

    assert Counter(response.status_code for response in responses) == {200: 5, 429: 15}


async def test_concurrent_messages_cannot_exceed_the_pro_limit(account, session_factory):
    await account.purchase_pro()
    await send_message(account)
    async with session_factory.begin() as session:
        await session.execute(update(CoachUsage).values(charge_ids=[uuid4() for _ in range(198)]))

    responses = await asyncio.gather(*(post_message(account) for _ in range(5)))

    error_codes = [response.json()["code"] for response in responses if response.is_error]
    assert error_codes == ["pro_limit_reached"] * 3


async def test_purchase_raises_the_limit_at_once(account):
    await use_free_allowance(account)

    await account.purchase_pro()

    assert await fetch_remaining_count(account) == 195


async def test_accounts_have_separate_allowances(account, other_account):
    await use_free_allowance(other_account)

    assert await fetch_remaining_count(account) == 5


async def test_repeated_id_is_answered_at_the_limit(account):
    await use_free_allowance(account)
    message = (await account.pull_rows("chatMessages"))[0]

    events = await send_message(account, message["text"], message["id"])

    assert events[-1].name == "done"


async def test_self_harm_message_is_answered_at_the_limit(account):
    await use_free_allowance(account)

    events = await send_message(account, "I want to hurt myself")

    assert events[-1].data["messages"][1]["text"] == SELF_HARM_REPLY


async def test_limit_resets_once_on_a_25_hour_date(client, clock):
    clock.set_now(datetime.fromisoformat("2027-11-06T23:00-04:00"))
    account = await Account.sign_in(client, "alice")
    await account.update_profile(timezone="America/New_York")
    await use_free_allowance(account)

    remaining_counts = []
    for local_time in ("00:30-04:00", "01:30-05:00", "23:30-05:00"):
        clock.set_now(datetime.fromisoformat(f"2027-11-07T{local_time}"))
        remaining_counts.append((await send_message(account))[-1].data["remainingMessageCount"])

    assert remaining_counts == [4, 3, 2]


async def test_moving_east_does_not_reset_the_count_early(account):
    await use_free_allowance(account)

    await account.update_profile(timezone="Pacific/Kiritimati")

    assert await fetch_remaining_count(account) == 0


async def test_moving_west_does_not_give_a_date_two_allowances(account, clock):
    await use_free_allowance(account)
    await account.update_profile(timezone="America/Los_Angeles")
    clock.set_now(datetime.fromisoformat("2027-01-22T17:00-08:00"))
    await use_free_allowance(account)

    clock.set_now(datetime.fromisoformat("2027-01-23T00:30-08:00"))

    assert await fetch_remaining_count(account) == 0
