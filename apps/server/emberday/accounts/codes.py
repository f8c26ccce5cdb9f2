"""Friend codes and challenge invite codes."""

import secrets
import string
from datetime import datetime, timedelta
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator
from sqlalchemy import Select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from emberday.errors import ErrorCode, NotFoundError, RateLimitError
from emberday.models.social import CodeAttemptLog
from emberday.schemas import limit_text

CODE_ALPHABET = string.ascii_uppercase + "23456789"
CODE_LENGTH = 6
MAX_FAILURE_COUNT = 20
FAILURE_WINDOW = timedelta(hours=1)


class CodeNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.CODE_NOT_FOUND, "The code matches no user or challenge.")


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def normalize_code(code: str) -> str:
    return "".join(code.split()).replace("-", "").replace("0", "O").replace("1", "I").upper()


EnteredCode = Annotated[str, limit_text(1, 32), AfterValidator(normalize_code)]


async def resolve_code(
    session: AsyncSession, user_id: UUID, select_id: Select[UUID], now: datetime
) -> UUID:
    """Return the id that `select_id` finds for a code, within the user's limit on failures.

    Call this before any other write: a failure commits the transaction, because the error's
    rollback would otherwise erase the record of it.
    """
    log = await _lock_attempt_log(session, user_id)
    recent_failures = [
        timestamp for timestamp in log.failure_timestamps if now - timestamp < FAILURE_WINDOW
    ]
    if len(recent_failures) >= MAX_FAILURE_COUNT:
        raise RateLimitError(
            ErrorCode.TOO_MANY_ATTEMPTS, f"{MAX_FAILURE_COUNT} codes failed within the last hour."
        )
    found_id = await session.scalar(select_id)
    if found_id is None:
        log.failure_timestamps = [*recent_failures, now]
        await session.commit()
        raise CodeNotFoundError
    return found_id


async def _lock_attempt_log(session: AsyncSession, user_id: UUID) -> CodeAttemptLog:
    """Create or lock the user's row, so that their concurrent attempts are counted in sequence."""
    statement = (
        insert(CodeAttemptLog)
        .values(user_id=user_id, failure_timestamps=[])
        .on_conflict_do_update(index_elements=["user_id"], set_={"user_id": user_id})
        .returning(CodeAttemptLog)
    )
    return (await session.scalars(statement)).one()
