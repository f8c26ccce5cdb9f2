from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import delete

from emberday.challenges import ownership
from emberday.models.accounts import User
from tests.challenges.support import (
    create_challenge,
    fetch_challenge,
    request_creation,
    request_edit,
    request_end,
)
from tests.support.account import NOW
from tests.support.responses import get_error

AFTER_PRO_LAPSE = NOW + timedelta(days=40)


async def test_creation_requires_pro(account):
    assert get_error(await request_creation(account)) == (403, "pro_required")


async def test_owner_is_the_first_member(owner, challenge):
    assert challenge["isOwner"] is True
    assert [member["userId"] for member in challenge["members"]] == [owner.user_id]


@pytest.mark.parametrize("dates", [{"startDate": "2027-02-01"}, {"endDate": "2027-01-21"}])
async def test_end_date_before_the_start_or_today_is_refused(owner, dates):
    assert get_error(await request_creation(owner, **dates)) == (422, "invalid_date")


@pytest.mark.parametrize(
    "fields", [{"title": " "}, {"target": 0}, {"target": 2**31}, {"endDate": "2101-01-01"}]
)
async def test_field_outside_its_limits_is_refused(owner, fields):
    assert get_error(await request_creation(owner, **fields)) == (422, "invalid_request")


async def test_invite_code_collision_is_retried(owner, challenge, monkeypatch):
    codes = iter([challenge["inviteCode"], "R9TW2B"])
    monkeypatch.setattr(ownership, "generate_code", lambda: next(codes))

    assert (await create_challenge(owner))["inviteCode"] == "R9TW2B"


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [
        (datetime(2027, 1, 24, 14, 59, tzinfo=UTC), "upcoming"),
        (datetime(2027, 1, 24, 15, 0, tzinfo=UTC), "active"),
        (datetime(2027, 1, 31, 14, 59, tzinfo=UTC), "active"),
        (datetime(2027, 1, 31, 15, 0, tzinfo=UTC), "ended"),
    ],
)
async def test_status_follows_the_owner_timezone_at_creation(owner, clock, now, expected_status):
    await owner.update_profile(timezone="Asia/Tokyo")
    challenge = await create_challenge(owner, startDate="2027-01-25")
    await owner.update_profile(timezone="America/Los_Angeles")

    clock.set_now(now)

    assert (await fetch_challenge(owner, challenge))["status"] == expected_status


async def test_edit_changes_only_the_given_fields(owner, challenge):
    await request_edit(owner, challenge, title="Winter 200")

    assert await fetch_challenge(owner, challenge) == challenge | {"title": "Winter 200"}


async def test_later_end_date_keeps_the_challenge_active(owner, challenge, clock):
    await request_edit(owner, challenge, endDate="2027-02-10")

    clock.set_now(datetime(2027, 2, 10, 12, tzinfo=UTC))

    assert (await fetch_challenge(owner, challenge))["status"] == "active"


async def test_edit_to_a_past_end_date_is_refused(owner, challenge):
    response = await request_edit(owner, challenge, endDate="2027-01-21")

    assert get_error(response) == (422, "invalid_date")


@pytest.mark.parametrize("fields", [{"metric": "xp"}, {"startDate": "2027-01-25"}])
async def test_metric_and_start_date_are_fixed_after_the_start(owner, challenge, fields):
    assert get_error(await request_edit(owner, challenge, **fields)) == (409, "challenge_started")


async def test_edit_accepts_unchanged_values_of_fixed_fields(owner, challenge):
    response = await request_edit(owner, challenge, startDate=challenge["startDate"], target=150)

    assert response.json()["target"] == 150


async def test_start_date_can_change_while_upcoming(owner):
    challenge = await create_challenge(owner, startDate="2027-01-25")

    response = await request_edit(owner, challenge, startDate="2027-01-22")

    assert response.json()["status"] == "active"


async def test_ended_challenge_cannot_be_edited(owner, challenge):
    await request_end(owner, challenge)

    response = await request_edit(owner, challenge, endDate="2027-02-10")

    assert get_error(response) == (409, "challenge_ended")


@pytest.mark.parametrize("send_request", [request_edit, request_end])
async def test_member_cannot_edit_or_end(member, challenge, send_request):
    assert get_error(await send_request(member, challenge)) == (403, "forbidden")


async def test_edit_requires_pro(owner, clock):
    challenge = await create_challenge(owner, endDate="2027-12-31")

    clock.set_now(AFTER_PRO_LAPSE)

    assert get_error(await request_edit(owner, challenge, target=1)) == (403, "pro_required")


async def test_owner_can_end_after_pro_lapses(owner, clock):
    challenge = await create_challenge(owner, endDate="2027-12-31")

    clock.set_now(AFTER_PRO_LAPSE)

    assert (await request_end(owner, challenge)).json()["status"] == "ended"


async def test_ending_is_idempotent(owner, challenge):
    ended_challenge = (await request_end(owner, challenge)).raise_for_status().json()

    assert (await request_end(owner, challenge)).json() == ended_challenge


async def test_challenge_continues_after_the_owner_is_erased(
    owner, member, challenge, session_factory
):
    async with session_factory.begin() as session:
        await session.execute(delete(User).filter_by(id=owner.user_id))

    detail = await fetch_challenge(member, challenge)

    assert (detail["status"], detail["endDate"], detail["owner"]) == ("active", "2027-01-31", None)
    assert [row["displayName"] for row in detail["members"]] == ["Alice"]


async def test_null_scope_takes_its_default(owner):
    assert (await create_challenge(owner, scope=None))["scope"] == "all"
