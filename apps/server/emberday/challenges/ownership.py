"""What an owner does: create, edit and end."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from emberday.accounts.codes import generate_code
from emberday.challenges.membership import lock_joined_challenge, save_membership
from emberday.challenges.progress import recalculate_progress
from emberday.challenges.rules import check_dates, check_not_ended, get_status
from emberday.challenges.schemas import CreateChallengeRequest, EditChallengeRequest
from emberday.clock import (
    get_day_end,
    get_local_date,
)
from emberday.errors import ConflictError, ErrorCode, ForbiddenError
from emberday.models.social import Challenge
from emberday.sync.user_rows import UserRows, edit_user_rows

_FIELDS_FIXED_AT_START = {"metric", "start_date"}


async def create_owned_challenge(
    session: AsyncSession, user_id: UUID, request: CreateChallengeRequest, now: datetime
) -> Challenge:
    async with edit_user_rows(session, user_id, now) as rows:
        check_dates(request.start_date, request.end_date, rows.today)
        challenge = await _insert_challenge(rows, request)
        await save_membership(rows, challenge, request.task_ids)
    return challenge


async def lock_owned_challenge(
    session: AsyncSession, user_id: UUID, challenge_id: UUID
) -> Challenge:
    challenge = await lock_joined_challenge(session, user_id, challenge_id)
    if challenge.owner_id != user_id:
        raise ForbiddenError(
            ErrorCode.FORBIDDEN, f"The caller does not own challenge {challenge_id}."
        )
    return challenge


async def apply_challenge_edit(
    session: AsyncSession, challenge: Challenge, request: EditChallengeRequest, now: datetime
) -> None:
    check_not_ended(challenge, now)
    changes = {
        field: value
        for field, value in request
        if value is not None and value != getattr(challenge, field)
    }
    if get_status(challenge, now) == "active" and changes.keys() & _FIELDS_FIXED_AT_START:
        raise ConflictError(
            ErrorCode.CHALLENGE_STARTED, "metric and startDate cannot change after the start."
        )
    check_dates(
        request.start_date or challenge.start_date,
        request.end_date or challenge.end_date,
        get_local_date(now, challenge.timezone),
    )
    for field, value in changes.items():
        setattr(challenge, field, value)
    challenge.ends_at = get_day_end(challenge.end_date, challenge.timezone)
    await recalculate_progress(session, challenge, now)


async def end_owned_challenge(
    session: AsyncSession, user_id: UUID, challenge_id: UUID, now: datetime
) -> None:
    challenge = await lock_owned_challenge(session, user_id, challenge_id)
    if get_status(challenge, now) != "ended":
        challenge.ended_early_at = now


async def _insert_challenge(rows: UserRows, request: CreateChallengeRequest) -> Challenge:
    """Insert the challenge, drawing invite codes until one is unused."""
    timezone = rows.profile.timezone
    statement = (
        insert(Challenge)
        .values(
            **request.model_dump(exclude={"task_ids"}, by_alias=False),
            owner_id=rows.user_id,
            timezone=timezone,
            ends_at=get_day_end(request.end_date, timezone),
        )
        .on_conflict_do_nothing()
        .returning(Challenge)
    )
    while True:
        if challenge := await rows.session.scalar(statement.values(invite_code=generate_code())):
            return challenge
