from datetime import UTC, datetime

import pytest

from dev.operations import build_completion, build_deletion
from emberday.leaderboards import service
from tests.friends.support import add_friend, block_user, mark_for_deletion
from tests.support.account import NOW, Account

NEXT_MONDAY = datetime(2027, 1, 25, tzinfo=UTC)

each_scope = pytest.mark.parametrize("scope", ["global", "friends"])


async def earn_xp(account, xp):
    for _ in range(xp // 10):
        await account.push(build_completion(await account.create_task(), NOW))


async def fetch_leaderboard(account, scope):
    return (await account.get(f"/leaderboards/{scope}")).raise_for_status().json()


async def list_ranks(account, scope):
    entries = (await fetch_leaderboard(account, scope))["entries"]
    return [(entry["rank"], entry["displayName"]) for entry in entries]


@pytest.fixture
def create_friend(client, account):
    async def create_friend(name, weekly_xp):
        friend = await Account.sign_in(client, name)
        await add_friend(account, friend)
        await earn_xp(friend, weekly_xp)
        return friend

    return create_friend


@pytest.fixture
def two_entry_limit(monkeypatch):
    monkeypatch.setattr(service, "MAX_ENTRY_COUNT", 2)


@each_scope
async def test_entries_are_sorted_by_weekly_xp(account, create_friend, scope):
    await create_friend("bob", 10)
    await create_friend("carol", 30)
    await earn_xp(account, 20)

    assert await list_ranks(account, scope) == [(1, "Carol"), (2, "Alice"), (3, "Bob")]


@each_scope
async def test_equal_xp_shares_a_rank(account, create_friend, scope):
    await create_friend("bob", 20)
    await create_friend("carol", 20)
    await earn_xp(account, 10)

    assert [rank for rank, _ in await list_ranks(account, scope)] == [1, 1, 3]


@each_scope
async def test_entry_holds_only_public_fields(account, create_friend, scope):
    friend = await create_friend("bob", 10)

    assert (await fetch_leaderboard(account, scope))["entries"][0] == {
        "userId": friend.user_id,
        "displayName": "Bob",
        "level": 0,
        "weeklyXp": 10,
        "rank": 1,
    }


@each_scope
@pytest.mark.usefixtures("two_entry_limit")
async def test_own_rank_is_returned_beyond_the_entry_limit(account, create_friend, scope):
    for name, weekly_xp in [("bob", 20), ("carol", 40), ("dan", 30), ("eve", 10)]:
        await create_friend(name, weekly_xp)
    await earn_xp(account, 10)

    leaderboard = await fetch_leaderboard(account, scope)

    assert [entry["displayName"] for entry in leaderboard["entries"]] == ["Carol", "Dan"]
    assert (leaderboard["ownEntry"]["rank"], leaderboard["ownEntry"]["weeklyXp"]) == (4, 10)


async def test_reset_is_the_next_monday_in_utc(account):
    await account.update_profile(timezone="Asia/Tokyo")

    assert (await fetch_leaderboard(account, "global"))["resetsAt"] == "2027-01-25T00:00:00Z"


@each_scope
async def test_weekly_xp_resets_without_a_push(account, create_friend, clock, scope):
    await create_friend("bob", 20)
    await earn_xp(account, 10)

    clock.set_now(NEXT_MONDAY)

    own_entry = (await fetch_leaderboard(account, scope))["ownEntry"]
    assert (own_entry["rank"], own_entry["weeklyXp"]) == (1, 0)


async def test_global_leaderboard_omits_users_without_xp(account, other_account):
    await earn_xp(other_account, 10)

    assert await list_ranks(account, "global") == [(1, "Bob")]


async def test_friends_leaderboard_includes_friends_without_xp(account, create_friend):
    friend = await create_friend("bob", 0)

    for user in [account, friend]:
        assert await list_ranks(user, "friends") == [(1, "Alice"), (1, "Bob")]


async def test_friends_leaderboard_omits_other_users(account, other_account):
    await earn_xp(other_account, 10)

    assert await list_ranks(account, "friends") == [(1, "Alice")]


async def test_opting_out_applies_only_to_the_global_leaderboard(account, create_friend):
    friend = await create_friend("bob", 10)

    await friend.update_profile(showOnGlobalLeaderboard=False)

    assert await list_ranks(account, "global") == []
    assert await list_ranks(account, "friends") == [(1, "Bob"), (2, "Alice")]


async def test_opted_out_user_still_gets_their_own_rank(account, create_friend):
    await create_friend("bob", 20)
    await earn_xp(account, 10)

    await account.update_profile(showOnGlobalLeaderboard=False)

    assert (await fetch_leaderboard(account, "global"))["ownEntry"]["rank"] == 2


async def test_block_hides_both_users_from_each_other(account, create_friend):
    blocked_account = await create_friend("bob", 20)
    await earn_xp(account, 10)

    await block_user(account, blocked_account)

    assert await list_ranks(account, "global") == [(1, "Alice")]
    assert await list_ranks(blocked_account, "global") == [(1, "Bob")]


@each_scope
async def test_pending_deletion_hides_a_user(account, create_friend, session_factory, scope):
    await earn_xp(account, 10)

    await mark_for_deletion(session_factory, await create_friend("bob", 20))

    assert await list_ranks(account, scope) == [(1, "Alice")]


async def test_repeated_unchecking_counts_the_weekly_xp_once(account):
    completion = build_completion(await account.create_task(), NOW)
    await account.push(completion)

    for _ in range(5):
        await account.push(build_deletion(completion, NOW))
        await account.push(completion)

    assert (await fetch_leaderboard(account, "global"))["ownEntry"]["weeklyXp"] == 10
