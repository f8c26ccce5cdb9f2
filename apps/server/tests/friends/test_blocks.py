import asyncio
from uuid import uuid4

from tests.friends.support import add_friend, block_user, enter_friend_code, list_friends
from tests.support.responses import get_error


async def unblock_user(account, blocked_account):
    (await account.request("DELETE", f"/blocks/{blocked_account.user_id}")).raise_for_status()


async def list_blocked_users(account):
    return (await account.get("/blocks")).json()["blockedUsers"]


async def test_block_ends_the_friendship_for_both_users(account, other_account):
    await add_friend(account, other_account)

    await block_user(account, other_account)

    assert await list_friends(account) == []
    assert await list_friends(other_account) == []


async def test_block_refuses_codes_in_both_directions(account, other_account):
    await block_user(account, other_account)

    for user, code_owner in [(account, other_account), (other_account, account)]:
        response = await enter_friend_code(user, code_owner.friend_code)
        assert get_error(response) == (404, "code_not_found")


async def test_repeated_block_is_listed_once(account, other_account):
    await block_user(account, other_account)
    await block_user(account, other_account)

    expected_user = {"userId": other_account.user_id, "displayName": "Bob"}
    assert await list_blocked_users(account) == [expected_user]


async def test_block_is_not_listed_for_the_blocked_user(account, other_account):
    await block_user(account, other_account)

    assert await list_blocked_users(other_account) == []


async def test_unblocking_does_not_restore_the_friendship(account, other_account):
    await add_friend(account, other_account)
    await block_user(account, other_account)

    await unblock_user(account, other_account)

    assert await list_friends(account) == []


async def test_code_is_accepted_after_unblocking(account, other_account):
    await block_user(account, other_account)

    await unblock_user(account, other_account)

    assert (await add_friend(other_account, account))["displayName"] == "Alice"


async def test_unblocking_keeps_the_block_in_the_other_direction(account, other_account):
    await block_user(account, other_account)
    await block_user(other_account, account)

    await unblock_user(other_account, account)

    response = await enter_friend_code(other_account, account.friend_code)
    assert get_error(response) == (404, "code_not_found")


async def test_no_friendship_remains_after_a_concurrent_block(account, other_account):
    for _ in range(8):
        await asyncio.gather(
            enter_friend_code(other_account, account.friend_code),
            block_user(account, other_account),
        )
        await unblock_user(account, other_account)

        assert await list_friends(account) == []


async def test_blocking_oneself_is_refused(account):
    response = await account.request("PUT", f"/blocks/{account.user_id}")

    assert get_error(response) == (422, "invalid_request")


async def test_blocking_an_unknown_user_is_refused(account):
    assert get_error(await account.request("PUT", f"/blocks/{uuid4()}")) == (404, "not_found")
