"""Who sees whom, and what of them, for every feature that shows other users."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    Subquery,
    and_,
    case,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from emberday.clock import get_week_start
from emberday.errors import ErrorCode, InvalidInputError, NotFoundError
from emberday.models.accounts import IS_ACTIVE_PROFILE, Profile
from emberday.models.social import Block, Friendship


def is_unblocked(viewer_id: UUID, user_id: SQLColumnExpression[UUID | None]) -> ColumnElement[bool]:
    """Exclude a user with a block in either direction."""
    blocked_user_ids = union_all(
        select(Block.blocked_user_id).filter_by(user_id=viewer_id),
        select(Block.user_id).filter_by(blocked_user_id=viewer_id),
    )
    return user_id.not_in(blocked_user_ids)


def is_profile_visible(viewer_id: UUID) -> ColumnElement[bool]:
    return and_(IS_ACTIVE_PROFILE, is_unblocked(viewer_id, Profile.user_id))


def select_public_profiles(now: datetime) -> Select[UUID, str, int, int]:
    """Select the fields of `PublicProfile`. The stored weekly XP may be an earlier week's."""
    is_current_week = Profile.weekly_xp_start_date == get_week_start(now.date())
    weekly_xp = case((is_current_week, Profile.weekly_xp), else_=0).label("weekly_xp")
    return select(Profile.user_id, Profile.display_name, Profile.level, weekly_xp)


def select_friendships(user_id: UUID) -> Subquery:
    """Select `friend_id` and `created_at`, whichever side of the pair `user_id` is on."""
    return union_all(
        select(Friendship.user_b_id.label("friend_id"), Friendship.created_at).where(
            Friendship.user_a_id == user_id
        ),
        select(Friendship.user_a_id, Friendship.created_at).where(Friendship.user_b_id == user_id),
    ).subquery()


async def fetch_other_user_name(session: AsyncSession, user_id: UUID, other_user_id: UUID) -> str:
    """Find the subject of a block or a report, which an existing block must not prevent."""
    if other_user_id == user_id:
        raise InvalidInputError(ErrorCode.INVALID_REQUEST, "userId must not be the caller's.")
    display_name = await session.scalar(
        select(Profile.display_name).where(Profile.user_id == other_user_id, IS_ACTIVE_PROFILE)
    )
    if display_name is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"User {other_user_id} does not exist.")
    return display_name
