from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from emberday.accounts.dependencies import CurrentCaller, ProCaller
from emberday.dependencies import DatabaseSession, Now
from emberday.friends.blocks import create_block, delete_block, fetch_blocked_users
from emberday.friends.schedule import fetch_friend_schedule
from emberday.friends.schemas import (
    AddFriendRequest,
    BlockedUserList,
    Friend,
    FriendList,
    FriendSchedule,
    NamedUser,
)
from emberday.friends.service import create_friendship, delete_friendship, fetch_friends
from emberday.models.accounts import Profile

router = APIRouter(tags=["friends"])

OtherUserId = Annotated[UUID, Path(alias="userId")]


@router.get("/friends")
async def list_friends(caller: CurrentCaller, session: DatabaseSession, now: Now) -> FriendList:
    """Return the caller's friends, sorted by name."""
    return FriendList(friends=await fetch_friends(session, caller.user_id, now))


@router.post("/friends")
async def add_friend(
    body: AddFriendRequest, caller: CurrentCaller, session: DatabaseSession, now: Now
) -> Friend:
    """Add a friend, or fail with own_code, already_friends, code_not_found or too_many_attempts."""
    friend_id = await create_friendship(session, caller.user_id, body.friend_code, now)
    [friend] = await fetch_friends(session, caller.user_id, now, Profile.user_id == friend_id)
    return friend


@router.delete("/friends/{userId}", status_code=204)
async def remove_friend(
    friend_id: OtherUserId, caller: CurrentCaller, session: DatabaseSession
) -> None:
    """End the friendship for both users, if there is one."""
    await delete_friendship(session, caller.user_id, friend_id)


@router.get("/friends/{userId}/schedule")
async def get_friend_schedule(
    friend_id: OtherUserId, caller: ProCaller, session: DatabaseSession
) -> FriendSchedule:
    """Return a friend's routines, or fail with pro_required, schedule_not_shared or not_found."""
    return await fetch_friend_schedule(session, caller.user_id, friend_id)


@router.get("/blocks")
async def list_blocked_users(caller: CurrentCaller, session: DatabaseSession) -> BlockedUserList:
    """Return the users whom the caller blocked, latest first."""
    return BlockedUserList(blocked_users=await fetch_blocked_users(session, caller.user_id))


@router.put("/blocks/{userId}")
async def block_user(
    blocked_user_id: OtherUserId, caller: CurrentCaller, session: DatabaseSession, now: Now
) -> NamedUser:
    """End any friendship, hide the two users from each other and refuse each other's codes."""
    return await create_block(session, caller.user_id, blocked_user_id, now)


@router.delete("/blocks/{userId}", status_code=204)
async def unblock_user(
    blocked_user_id: OtherUserId, caller: CurrentCaller, session: DatabaseSession
) -> None:
    """Remove the caller's block, which does not restore a friendship."""
    await delete_block(session, caller.user_id, blocked_user_id)
