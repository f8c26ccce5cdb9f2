"""Session tokens. Only their SHA-256 hashes are stored."""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from emberday.billing.plan import is_pro
from emberday.errors import ErrorCode, UnauthorizedError
from emberday.models.accounts import AuthSession, Profile
from emberday.models.base import get_table

SESSION_LIFETIME = timedelta(days=90)
# `last_used_at` is written at most this often, so that most requests only read the session.
LAST_USE_RESOLUTION = timedelta(hours=1)

_SESSIONS, _PROFILES = get_table(AuthSession).columns, get_table(Profile).columns
_SELECT_SESSION = select(
    _SESSIONS.user_id, _SESSIONS.last_used_at, _PROFILES.timezone, _PROFILES.pro_until
).where(_SESSIONS.token_hash == bindparam("token_hash"), _PROFILES.user_id == _SESSIONS.user_id)


@dataclass(frozen=True)
class Caller:
    user_id: UUID
    token_hash: bytes
    timezone: str
    is_pro: bool


def create_session_token(session: AsyncSession, user_id: UUID, now: datetime) -> str:
    token = secrets.token_urlsafe(32)
    session.add(AuthSession(token_hash=hash_token(token), user_id=user_id, last_used_at=now))
    return token


async def authenticate_token(session: AsyncSession, token: str, now: datetime) -> Caller:
    token_hash = hash_token(token)
    connection = await session.connection()
    row = (await connection.execute(_SELECT_SESSION, {"token_hash": token_hash})).one_or_none()
    if row is None or now - row.last_used_at > SESSION_LIFETIME:
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "The session token is unknown or expired.")
    if now - row.last_used_at > LAST_USE_RESOLUTION:
        await session.execute(
            update(AuthSession).filter_by(token_hash=token_hash).values(last_used_at=now)
        )
    return Caller(row.user_id, token_hash, row.timezone, is_pro(row.pro_until, now))


async def revoke_session(session: AsyncSession, token_hash: bytes) -> None:
    await session.execute(delete(AuthSession).filter_by(token_hash=token_hash))


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()
