"""Steps that the tests of every social feature share."""

from sqlalchemy import update

from emberday.models.accounts import Profile
from tests.support.account import NOW


async def enter_friend_code(account, friend_code):
    return await account.post("/friends", {"friendCode": friend_code})


async def add_friend(account, friend):
    return (await enter_friend_code(account, friend.friend_code)).raise_for_status().json()


async def list_friends(account):
    return (await account.get("/friends")).raise_for_status().json()["friends"]


async def list_friend_names(account):
    return [friend["displayName"] for friend in await list_friends(account)]


async def block_user(account, blocked_account):
    (await account.request("PUT", f"/blocks/{blocked_account.user_id}")).raise_for_status()


async def mark_for_deletion(session_factory, account):
    async with session_factory.begin() as session:
        await session.execute(
            update(Profile).filter_by(user_id=account.user_id).values(deletion_requested_at=NOW)
        )
