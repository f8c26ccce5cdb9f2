"""The daily message limit."""

from datetime import datetime, timedelta
from uuid import UUID, uuid5

from sqlalchemy.ext.asyncio import AsyncSession

from emberday.accounts.sessions import Caller
from emberday.clock import get_day_end, get_local_date
from emberday.coach.schemas import CoachAllowance, CoachMessageRequest
from emberday.errors import ErrorCode, RateLimitError
from emberday.models.coach import CoachUsage
from emberday.sync.user_rows import UserRows

FREE_MESSAGE_LIMIT = 5
PRO_MESSAGE_LIMIT = 200


async def fetch_allowance(session: AsyncSession, caller: Caller, now: datetime) -> CoachAllowance:
    usage = await _fetch_current_usage(session, caller, now)
    limit = _get_limit(caller)
    return CoachAllowance(
        limit=limit,
        remaining_message_count=max(0, limit - len(set(usage.charge_ids))),
        resets_at=usage.resets_at,
    )


async def charge_message(rows: UserRows, caller: Caller, message: CoachMessageRequest) -> None:
    usage = await _fetch_current_usage(rows.session, caller, rows.now)
    charge_ids = [*usage.charge_ids, _get_charge_id(message)]
    limit = _get_limit(caller)
    if len(set(charge_ids)) > limit:
        code = ErrorCode.PRO_LIMIT_REACHED if caller.is_pro else ErrorCode.FREE_LIMIT_REACHED
        raise RateLimitError(
            code, f"The limit of {limit} messages resets at {usage.resets_at.isoformat()}."
        )
    usage.charge_ids = charge_ids
    await rows.session.merge(usage)


async def refund_message(rows: UserRows, message: CoachMessageRequest) -> None:
    usage = await rows.session.get(CoachUsage, rows.user_id)
    charge_id = _get_charge_id(message)
    if usage and charge_id in usage.charge_ids:
        charge_ids = list(usage.charge_ids)
        charge_ids.remove(charge_id)
        usage.charge_ids = charge_ids


def _get_limit(caller: Caller) -> int:
    return PRO_MESSAGE_LIMIT if caller.is_pro else FREE_MESSAGE_LIMIT


def _get_charge_id(message: CoachMessageRequest) -> UUID:
    """Include the text, so that concurrent messages cannot share a charge by sharing an id."""
    return uuid5(message.id, message.text)


async def _fetch_current_usage(session: AsyncSession, caller: Caller, now: datetime) -> CoachUsage:
    """Return the stored usage until it resets, and after that an empty, unsaved one."""
    stored = await session.get(CoachUsage, caller.user_id)
    if stored and now < stored.resets_at:
        return stored
    local_date = get_local_date(now, caller.timezone)
    if stored:
        # A move to a zone further west repeats a date, which must not get a second allowance.
        local_date = max(local_date, stored.local_date + timedelta(days=1))
    return CoachUsage(
        user_id=caller.user_id,
        local_date=local_date,
        resets_at=get_day_end(local_date, caller.timezone),
        charge_ids=[],
    )
