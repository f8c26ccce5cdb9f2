from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from emberday.errors import ErrorCode, NotFoundError, RateLimitError
from emberday.friends.queries import fetch_other_user_name
from emberday.models.coach import ChatMessage
from emberday.models.social import Report
from emberday.reports.schemas import ReportRequest
from emberday.sync.user_rows import lock_profiles

MAX_DAILY_REPORT_COUNT = 20


async def save_report(
    session: AsyncSession, user_id: UUID, request: ReportRequest, now: datetime
) -> None:
    await _check_daily_limit(session, user_id, now)
    session.add(
        Report(
            user_id=user_id,
            reported_user_id=request.user_id,
            chat_message_id=request.chat_message_id,
            reported_text=await _fetch_reported_text(session, user_id, request),
            reason=request.reason,
            details=request.details,
            created_at=now,
        )
    )


async def fetch_reports(session: AsyncSession, since: datetime) -> Sequence[Report]:
    statement = select(Report).where(Report.created_at >= since).order_by(Report.created_at.desc())
    return (await session.scalars(statement)).all()


async def _check_daily_limit(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    await lock_profiles(session, user_id)
    statement = select(func.count()).where(
        Report.user_id == user_id, Report.created_at > now - timedelta(days=1)
    )
    if (await session.scalars(statement)).one() >= MAX_DAILY_REPORT_COUNT:
        raise RateLimitError(
            ErrorCode.TOO_MANY_ATTEMPTS,
            f"The caller sent {MAX_DAILY_REPORT_COUNT} reports within the last 24 hours.",
        )


async def _fetch_reported_text(session: AsyncSession, user_id: UUID, request: ReportRequest) -> str:
    if request.user_id:
        return await fetch_other_user_name(session, user_id, request.user_id)
    text = await session.scalar(
        select(ChatMessage.text).filter_by(
            user_id=user_id, id=request.chat_message_id, role="coach"
        )
    )
    if text is None:
        raise NotFoundError(
            ErrorCode.NOT_FOUND, f"The caller has no coach reply {request.chat_message_id}."
        )
    return text
