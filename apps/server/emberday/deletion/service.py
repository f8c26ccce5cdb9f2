"""Account deletion. Signing in cancels a request: see `sign_in_user`."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from emberday.models.accounts import AuthSession, Profile, User
from emberday.models.social import Challenge, Membership
from emberday.sync.user_rows import edit_user_rows

ERASURE_DELAY = timedelta(days=29)


async def schedule_erasure(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    revoke_sessions = delete(AuthSession).filter_by(user_id=user_id)
    # Every request locks its session before the profile; the reverse order could deadlock.
    await session.execute(revoke_sessions)
    async with edit_user_rows(session, user_id, now) as rows:
        rows.update_profile(deletion_requested_at=now)
        # A sign-in that held the profile lock has added a session since.
        await session.execute(revoke_sessions)


async def erase_next_account(session: AsyncSession, now: datetime) -> bool:
    """Erase one account whose delay has passed, and return whether there was one.

    A concurrent sign-in holds the profile lock, so its account is skipped.
    """
    user_id = await session.scalar(
        select(User.id)
        .join(Profile, Profile.user_id == User.id)
        .where(Profile.deletion_requested_at <= now - ERASURE_DELAY)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if user_id is None:
        return False
    await session.execute(delete(User).filter_by(id=user_id))
    return True


async def delete_orphaned_challenges(session: AsyncSession) -> None:
    """Delete the challenges that outlived their owner and have no member left."""
    has_member = exists().where(Membership.challenge_id == Challenge.id)
    await session.execute(delete(Challenge).where(Challenge.owner_id.is_(None), ~has_member))
