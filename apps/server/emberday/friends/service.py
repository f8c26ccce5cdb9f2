from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from emberday.accounts.codes import CodeNotFoundError, resolve_code
from emberday.clock import get_local_date
from emberday.errors import ConflictError, ErrorCode, InvalidInputError
from emberday.friends.queries import is_profile_visible, select_friendships, select_public_profiles
from emberday.friends.schemas import Friend
from emberday.models.accounts import Profile
from emberday.models.social import Friendship
from emberday.progress.achievements import record_achievement_progress
from emberday.progress.history import HabitHistory, fetch_habit_histories
from emberday.sync.user_rows import edit_user_rows, lock_profiles


async def create_friendship(
    session: AsyncSession, user_id: UUID, friend_code: str, now: datetime
) -> UUID:
    """Link the user to the owner of `friend_code`, and return the friend's id."""
    select_friend_id = select(Profile.user_id).where(
        Profile.friend_code == friend_code, is_profile_visible(user_id)
    )
    friend_id = await resolve_code(session, user_id, select_friend_id, now)
    if friend_id == user_id:
        raise InvalidInputError(ErrorCode.OWN_CODE, "friendCode is the caller's own.")

    await lock_profiles(session, user_id, friend_id)
    # A block may have committed during the wait for the locks.
    if await session.scalar(select_friend_id) is None:
        raise CodeNotFoundError
    key = _get_friendship_key(user_id, friend_id)
    if await session.get(Friendship, key):
        raise ConflictError(ErrorCode.ALREADY_FRIENDS, f"User {friend_id} is already a friend.")
    session.add(Friendship(**key, created_at=now))
    await session.flush()
    await _record_friend_count(session, user_id, now)
    await _record_friend_count(session, friend_id, now)
    return friend_id


async def delete_friendship(session: AsyncSession, user_id: UUID, friend_id: UUID) -> None:
    await session.execute(delete(Friendship).filter_by(**_get_friendship_key(user_id, friend_id)))


async def fetch_friends(
    session: AsyncSession, user_id: UUID, now: datetime, *conditions: ColumnElement[bool]
) -> list[Friend]:
    """Return the visible friends whose profiles meet `conditions`, sorted by name."""
    friendships = select_friendships(user_id)
    statement = (
        select_public_profiles(now)
        .add_columns(
            Profile.timezone,
            Profile.share_schedule.label("shares_schedule"),
            friendships.c.created_at.label("added_at"),
        )
        .join(friendships, friendships.c.friend_id == Profile.user_id)
        .where(is_profile_visible(user_id), *conditions)
        .order_by(func.lower(Profile.display_name), Profile.user_id)
    )
    rows = (await session.execute(statement)).all()
    histories = await fetch_habit_histories(
        session, {row.user_id: get_local_date(now, row.timezone) for row in rows}
    )
    return [
        Friend(**row._asdict(), current_streak=_calculate_highest_streak(histories[row.user_id]))
        for row in rows
    ]


def _get_friendship_key(user_id: UUID, friend_id: UUID) -> dict[str, UUID]:
    return {"user_a_id": min(user_id, friend_id), "user_b_id": max(user_id, friend_id)}


async def _record_friend_count(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    statement = select(func.count()).select_from(select_friendships(user_id))
    async with edit_user_rows(session, user_id, now) as rows:
        record_achievement_progress(rows, "friends", (await session.scalars(statement)).one())


def _calculate_highest_streak(history: HabitHistory) -> int:
    return max((streak.current for streak in history.calculate_streaks().values()), default=0)
