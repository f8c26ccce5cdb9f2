"""Push tokens. A token identifies a device, and belongs to at most one session."""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from emberday.accounts.sessions import SESSION_LIFETIME
from emberday.models.accounts import AuthSession


async def assign_push_token(
    session: AsyncSession, token_hash: bytes, push_token: str | None
) -> None:
    # After an offline sign-out, the device's previous session still holds its token.
    if push_token:
        await remove_push_tokens(session, [push_token])
    await session.execute(
        update(AuthSession).filter_by(token_hash=token_hash).values(push_token=push_token)
    )


async def remove_push_tokens(session: AsyncSession, push_tokens: Collection[str]) -> None:
    await session.execute(
        update(AuthSession).where(AuthSession.push_token.in_(push_tokens)).values(push_token=None)
    )


async def fetch_push_tokens(
    session: AsyncSession, user_ids: Collection[UUID], now: datetime
) -> defaultdict[UUID, list[str]]:
    """Return the tokens of unexpired sessions, by user id."""
    statement = select(AuthSession.user_id, AuthSession.push_token).where(
        AuthSession.user_id.in_(user_ids), AuthSession.last_used_at >= now - SESSION_LIFETIME
    )
    tokens_by_user_id: defaultdict[UUID, list[str]] = defaultdict(list)
    for user_id, push_token in await session.execute(statement):
        if push_token:
            tokens_by_user_id[user_id].append(push_token)
    return tokens_by_user_id
