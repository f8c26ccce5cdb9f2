import asyncio

import pytest

from emberday.challenges.rules import MAX_MEMBER_COUNT
from tests.challenges.support import (
    CHALLENGE_FIELDS,
    create_challenge,
    fetch_challenge,
    join_challenge,
    request_end,
    request_join,
)
from tests.friends.support import block_user, mark_for_deletion
from tests.support.account import Account
from tests.support.responses import get_error


async def request_preview(account, challenge):
    return await account.post("/challenges/preview", {"inviteCode": challenge["inviteCode"]})


async def leave_challenge(account, challenge):
    (await account.post(f"/challenges/{challenge['id']}/leave")).raise_for_status()


async def list_titles(account):
    return [row["title"] for row in (await account.get("/challenges")).json()["challenges"]]


async def list_member_names(account, challenge):
    return [row["displayName"] for row in (await fetch_challenge(account, challenge))["members"]]


@pytest.fixture
async def almost_full_challenge(client, challenge):
    for index in range(MAX_MEMBER_COUNT - 2):
        await join_challenge(await Account.sign_in(client, f"member{index}"), challenge)
    return challenge


async def test_member_holds_only_public_fields(owner, member, challenge):
    assert (await fetch_challenge(member, challenge))["members"] == [
        {"userId": owner.user_id, "displayName": "Bob", "progress": 0, "rank": 1},
        {"userId": member.user_id, "displayName": "Alice", "progress": 0, "rank": 1},
    ]


async def test_first_challenge_unlocks_for_owner_and_member(owner, member):
    for user in [owner, member]:
        assert await user.pull_achievement_codes() == ["first_challenge"]


async def test_preview_describes_the_challenge_without_its_members(account, owner, challenge):
    assert (await request_preview(account, challenge)).json() == CHALLENGE_FIELDS | {
        "id": challenge["id"],
        "scope": "all",
        "status": "active",
        "owner": {"userId": owner.user_id, "displayName": "Bob"},
        "memberCount": 1,
        "maxMemberCount": 50,
        "isMember": False,
    }


async def test_preview_does_not_join(account, challenge):
    await request_preview(account, challenge)

    assert await list_titles(account) == []


async def test_preview_reports_an_existing_membership(member, challenge):
    assert (await request_preview(member, challenge)).json()["isMember"] is True


async def test_member_limit_holds_under_concurrent_joins(client, owner, almost_full_challenge):
    accounts = [await Account.sign_in(client, f"applicant{index}") for index in range(6)]

    responses = await asyncio.gather(
        *(request_join(account, almost_full_challenge) for account in accounts)
    )

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(409, "challenge_full")] * 5
    assert (await fetch_challenge(owner, almost_full_challenge))["memberCount"] == 50


async def test_last_member_can_retry_joining_a_full_challenge(account, almost_full_challenge):
    await join_challenge(account, almost_full_challenge)

    assert (await join_challenge(account, almost_full_challenge))["memberCount"] == 50


@pytest.mark.parametrize("send_request", [request_join, request_preview])
async def test_code_of_an_ended_challenge_is_refused(account, owner, challenge, send_request):
    await request_end(owner, challenge)

    assert get_error(await send_request(account, challenge)) == (409, "challenge_ended")


@pytest.mark.parametrize("send_request", [request_join, request_preview])
async def test_owner_block_refuses_the_invite_code(account, owner, challenge, send_request):
    await block_user(owner, account)

    assert get_error(await send_request(account, challenge)) == (404, "code_not_found")


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("PATCH", ""), ("POST", "/end"), ("POST", "/leave"), ("PUT", "/tasks")],
)
async def test_challenge_is_not_found_for_a_non_member(account, challenge, method, suffix):
    path = f"/challenges/{challenge['id']}{suffix}"

    response = await account.request(method, path, json={"taskIds": []})

    assert get_error(response) == (404, "not_found")


async def test_block_hides_members_from_each_other(owner, member, challenge):
    await block_user(member, owner)

    assert await list_member_names(member, challenge) == ["Alice"]
    assert await list_member_names(owner, challenge) == ["Bob"]


async def test_owner_with_a_pending_deletion_is_hidden(owner, member, challenge, session_factory):
    await mark_for_deletion(session_factory, owner)

    detail = await fetch_challenge(member, challenge)

    assert (detail["owner"], detail["memberCount"]) == (None, 1)


async def test_list_is_sorted_by_status_then_date(owner):
    await request_end(owner, await create_challenge(owner, title="Ended"))
    await create_challenge(owner, title="Upcoming", startDate="2027-01-25")
    await create_challenge(owner, title="Ends later")
    await create_challenge(owner, title="Ends today", endDate="2027-01-22")

    assert await list_titles(owner) == ["Ends today", "Ends later", "Upcoming", "Ended"]


async def test_leaving_removes_the_member(owner, member, challenge):
    await leave_challenge(member, challenge)

    assert await list_titles(member) == []
    assert await list_member_names(owner, challenge) == ["Bob"]


@pytest.mark.usefixtures("member")
async def test_owner_loses_ownership_by_leaving(owner, challenge):
    await leave_challenge(owner, challenge)

    detail = await join_challenge(owner, challenge)

    assert (detail["owner"], detail["isOwner"]) == (None, False)


async def test_challenge_is_deleted_when_the_last_member_leaves(owner, challenge):
    await leave_challenge(owner, challenge)

    assert get_error(await request_join(owner, challenge)) == (404, "code_not_found")


async def test_invite_code_works_while_the_owner_has_a_pending_deletion(
    account, owner, challenge, session_factory
):
    await mark_for_deletion(session_factory, owner)

    assert (await join_challenge(account, challenge))["id"] == challenge["id"]
