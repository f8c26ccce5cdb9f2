"""Sign-in, which creates the account on first use."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from emberday.accounts.codes import generate_code
from emberday.accounts.identity import Identity
from emberday.accounts.schemas import MAX_DISPLAY_NAME_LENGTH, ProfileRow, SignInResponse
from emberday.accounts.sessions import create_session_token
from emberday.models.accounts import Profile, User
from emberday.sync.tables import PROFILES
from emberday.sync.user_rows import edit_user_rows

DEFAULT_DISPLAY_NAME = "Friend"


async def sign_in_user(session: AsyncSession, identity: Identity, now: datetime) -> SignInResponse:
    user_id = await _get_or_create_user(session, identity, now)
    async with edit_user_rows(session, user_id, now) as rows:
        deletion_cancelled = rows.profile.deletion_requested_at is not None
        if deletion_cancelled:
            rows.update_profile(deletion_requested_at=None)
    return SignInResponse(
        token=create_session_token(session, user_id, now),
        profile=rows.profile,
        deletion_cancelled=deletion_cancelled,
        server_time=now,
    )


async def _get_or_create_user(session: AsyncSession, identity: Identity, now: datetime) -> UUID:
    new_user_id = uuid4()
    # The no-op update locks the row, so the erasing job runs wholly before or after a sign-in.
    statement = (
        insert(User)
        .values(id=new_user_id, issuer=identity.issuer, subject=identity.subject, created_at=now)
        .on_conflict_do_update(
            index_elements=[User.issuer, User.subject], set_={"created_at": User.created_at}
        )
        .returning(User.id)
    )
    user_id = (await session.scalars(statement)).one()
    if user_id == new_user_id:
        await _create_profile(session, user_id, identity.given_name, now)
    return user_id


async def _create_profile(
    session: AsyncSession, user_id: UUID, given_name: str, now: datetime
) -> None:
    """Insert the profile, drawing friend codes until one is unused."""
    while True:
        profile = ProfileRow(
            id=user_id,
            updated_at=now,
            display_name=given_name.strip()[:MAX_DISPLAY_NAME_LENGTH] or DEFAULT_DISPLAY_NAME,
            timezone="UTC",
            coach_personality="balanced",
            share_schedule=False,
            show_on_global_leaderboard=True,
            theme="violet",
            friend_code=generate_code(),
        )
        values = PROFILES.get_column_values(profile, user_id, synced_at=now)
        statement = insert(Profile).values(values).on_conflict_do_nothing().returning(Profile.id)
        if await session.scalar(statement):
            return
