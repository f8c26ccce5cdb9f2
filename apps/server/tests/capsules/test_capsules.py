from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from dev.operations import build_deletion, build_edit
from dev.tool_operations import build_time_capsule
from emberday.capsules.schemas import MAX_BODY_LENGTH
from emberday.models.tools import TimeCapsule
from tests.support.account import NOW
from tests.support.responses import get_error

BODY = "Dear future me, keep going."
TOMORROW = NOW + timedelta(days=1)


async def open_capsule(account, capsule):
    return await account.post(f"/time-capsules/{capsule['rowId']}/open")


async def fetch_stored_bodies(session_factory):
    async with session_factory() as session:
        return (await session.execute(select(TimeCapsule.body, TimeCapsule.sealed_body))).one()


@pytest.fixture
async def capsule(account):
    capsule = build_time_capsule(NOW, body=BODY)
    await account.push(capsule)
    return capsule


async def test_pull_omits_a_sealed_body(account, capsule):
    [row] = await account.pull_rows("timeCapsules")

    assert BODY not in str(row)


async def test_pull_omits_the_body_of_a_due_capsule_until_it_is_opened(account, capsule, clock):
    clock.set_now(TOMORROW)

    [row] = await account.pull_rows("timeCapsules")

    assert (row["opened"], row["body"]) == (False, None)


async def test_no_push_result_holds_a_sealed_body(account):
    capsule = build_time_capsule(NOW, body=BODY)

    results = await account.push(
        capsule,
        capsule | {"changedFields": []},
        capsule | {"op": "unknown"},
        build_deletion(capsule, NOW),
    )

    assert [result["status"] for result in results] == ["applied", "stale", "rejected", "applied"]
    assert BODY not in str(results)


async def test_opening_before_the_date_is_refused(account, capsule):
    response = await open_capsule(account, capsule)

    assert get_error(response) == (409, "capsule_sealed")
    assert BODY not in response.text


async def test_opening_on_the_date_returns_the_body(account, capsule, clock):
    clock.set_now(TOMORROW)

    row = (await open_capsule(account, capsule)).json()

    assert (row["opened"], row["body"]) == (True, BODY)


async def test_opening_again_returns_the_body(account, capsule, clock):
    clock.set_now(TOMORROW)
    await open_capsule(account, capsule)

    assert (await open_capsule(account, capsule)).json()["body"] == BODY


async def test_opened_body_reaches_other_devices(account, capsule, clock):
    cursor = (await account.pull())["cursor"]
    clock.set_now(TOMORROW)

    await open_capsule(account, capsule)

    [row] = (await account.pull(cursor))["changes"]["timeCapsules"]
    assert row["body"] == BODY


@pytest.mark.parametrize(
    ("timezone", "expected_status"), [("Asia/Tokyo", 200), ("America/Los_Angeles", 409)]
)
async def test_open_date_is_in_the_profile_time_zone(
    account, capsule, clock, timezone, expected_status
):
    await account.update_profile(timezone=timezone)
    clock.set_now(datetime(2027, 1, 22, 15, tzinfo=UTC))

    assert (await open_capsule(account, capsule)).status_code == expected_status


async def test_capsule_of_another_user_is_not_found(other_account, capsule, clock):
    clock.set_now(TOMORROW)

    assert (await open_capsule(other_account, capsule)).status_code == 404


async def test_deleted_capsule_is_not_found(account, capsule, clock):
    await account.push(build_deletion(capsule, NOW, body=None))
    clock.set_now(TOMORROW)

    assert (await open_capsule(account, capsule)).status_code == 404


async def test_deletion_erases_a_sealed_body(account, capsule, session_factory):
    await account.push(build_deletion(capsule, NOW))

    assert await fetch_stored_bodies(session_factory) == (None, None)


async def test_deletion_erases_an_opened_body(account, capsule, clock, session_factory):
    clock.set_now(TOMORROW)
    (await open_capsule(account, capsule)).raise_for_status()

    await account.push(build_deletion(capsule, TOMORROW))

    assert await fetch_stored_bodies(session_factory) == (None, None)


async def test_capsule_deleted_before_its_first_sync_stores_no_body(account, session_factory):
    await account.push(build_deletion(build_time_capsule(NOW), NOW))

    assert await fetch_stored_bodies(session_factory) == (None, None)


async def test_deleted_capsule_cannot_be_restored(account, capsule):
    _, result = await account.push(build_deletion(capsule, NOW), capsule)

    assert (result["status"], result["row"]["deletedAt"]) == ("stale", "2027-01-22T12:00:00Z")


async def test_edit_cannot_advance_the_open_date(account, capsule):
    await account.push(build_edit(capsule, NOW, openOn=NOW.date()))

    assert (await open_capsule(account, capsule)).status_code == 409


async def test_edit_cannot_change_the_body(account, capsule, clock):
    await account.push(build_edit(capsule, NOW, body="Rewritten"))
    clock.set_now(TOMORROW)

    assert (await open_capsule(account, capsule)).json()["body"] == BODY


async def test_capsule_that_syncs_after_its_open_date_is_kept(account, clock):
    clock.set_now(NOW + timedelta(days=5))

    [result] = await account.push(build_time_capsule(NOW))

    assert result["status"] == "applied"


async def test_open_date_before_creation_is_rejected(account):
    [result] = await account.push(build_time_capsule(NOW, openOn=NOW.date() - timedelta(days=1)))

    assert result["error"]["code"] == "invalid_date"


@pytest.mark.parametrize("body_length", [0, MAX_BODY_LENGTH + 1])
async def test_body_outside_the_length_limit_is_rejected(account, body_length):
    [result] = await account.push(build_time_capsule(NOW, body="a" * body_length))

    assert result["error"]["code"] == "invalid_operation"
