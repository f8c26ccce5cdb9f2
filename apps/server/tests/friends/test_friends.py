import asyncio
from datetime import timedelta
from unittest.mock import ANY

from tests.friends.support import (
    add_friend,
    enter_friend_code,
    list_friend_names,
    list_friends,
    mark_for_deletion,
)
from tests.support.account import NOW, Account
from tests.support.responses import get_error


async def test_entering_a_code_links_both_users(account, other_account):
    await add_friend(account, other_account)

    assert await list_friend_names(account) == ["Bob"]
    assert await list_friend_names(other_account) == ["Alice"]


async def test_friend_holds_only_public_fields(account, other_account):
    await other_account.push_streak(10)

    assert await add_friend(account, other_account) == {
        "userId": other_account.user_id,
        "displayName": "Bob",
        "level": 1,
        "weeklyXp": 50,
        "currentStreak": 10,
        "sharesSchedule": False,
        "addedAt": ANY,
    }


async def test_current_streak_is_the_highest_among_routines(account, other_account):
    await other_account.push_streak(2)
    await other_account.push_streak(4)

    assert (await add_friend(account, other_account))["currentStreak"] == 4


async def test_current_streak_resets_without_a_push_from_the_friend(account, other_account, clock):
    await other_account.push_streak(4)
    await add_friend(account, other_account)

    clock.set_now(NOW + timedelta(days=2))

    [friend] = await list_friends(account)
    assert friend["currentStreak"] == 0


async def test_friends_are_sorted_by_name(account, client):
    for name in ["zoe", "carol", "maya"]:
        await add_friend(account, await Account.sign_in(client, name))

    assert await list_friend_names(account) == ["Carol", "Maya", "Zoe"]


async def test_own_code_is_refused(account):
    response = await enter_friend_code(account, account.friend_code)

    assert get_error(response) == (422, "own_code")
    assert await list_friends(account) == []


async def test_code_of_an_existing_friend_is_refused(account, other_account):
    await add_friend(account, other_account)

    response = await enter_friend_code(other_account, account.friend_code)

    assert get_error(response) == (409, "already_friends")


async def test_users_adding_each_other_concurrently_make_one_friendship(client):
    # Several pairs, because one pair's requests may not overlap.
    for index in range(8):
        first = await Account.sign_in(client, f"first{index}")
        second = await Account.sign_in(client, f"second{index}")

        responses = await asyncio.gather(
            enter_friend_code(first, second.friend_code),
            enter_friend_code(second, first.friend_code),
        )

        assert sorted(response.status_code for response in responses) == [200, 409]
        assert await list_friend_names(first) == [f"Second{index}"]


async def test_first_friend_unlocks_for_both_users(account, other_account):
    await add_friend(account, other_account)

    for user in [account, other_account]:
        assert await user.pull_achievement_codes() == ["first_friend"]


async def test_removing_a_friend_unlinks_both_users(account, other_account):
    await add_friend(account, other_account)

    await other_account.request("DELETE", f"/friends/{account.user_id}")

    assert await list_friends(account) == []
    assert await list_friends(other_account) == []


async def test_friend_with_a_pending_deletion_is_hidden(account, other_account, session_factory):
    await add_friend(account, other_account)

    await mark_for_deletion(session_factory, other_account)

    assert await list_friends(account) == []


async def test_code_with_a_pending_deletion_is_not_found(account, other_account, session_factory):
    await mark_for_deletion(session_factory, other_account)

    response = await enter_friend_code(account, other_account.friend_code)

    assert get_error(response) == (404, "code_not_found")
