"""Reads what a review's stats are calculated from."""

from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from emberday.accounts.schemas import ProfileRow
from emberday.clock import get_day_end, get_day_start
from emberday.models.habits import Completion
from emberday.models.tools import FocusSession
from emberday.progress.history import fetch_habit_histories
from emberday.reviews.periods import DateRange, get_period_range, get_previous_range
from emberday.reviews.schemas import ReviewPeriod
from emberday.reviews.stats import PeriodActivity
from emberday.sync.tables import GOALS


async def fetch_period_activity(
    session: AsyncSession, profile: ProfileRow, period: ReviewPeriod, start_date: date, today: date
) -> PeriodActivity:
    date_range = get_period_range(period, start_date)
    previous_range = get_previous_range(period, start_date)
    histories = await fetch_habit_histories(session, {profile.id: today}, previous_range.start_date)
    return PeriodActivity(
        history=histories[profile.id],
        goals=await GOALS.fetch_rows(session, profile.id, GOALS.columns.deleted_at.is_(None)),
        xp=await _sum_xp(session, profile.id, date_range),
        focus_minutes=await _sum_focus_minutes(session, profile, date_range),
    )


async def _sum_xp(session: AsyncSession, user_id: UUID, date_range: DateRange) -> int:
    statement = select(func.sum(Completion.xp)).where(
        Completion.user_id == user_id,
        Completion.date.between(date_range.start_date, date_range.end_date),
        Completion.deleted_at.is_(None),
    )
    return await session.scalar(statement) or 0


async def _sum_focus_minutes(
    session: AsyncSession, profile: ProfileRow, date_range: DateRange
) -> int:
    """Sum the sessions that started on a local date within `date_range`."""
    statement = select(func.sum(FocusSession.work_min * FocusSession.completed_cycles)).where(
        FocusSession.user_id == profile.id,
        FocusSession.started_at >= get_day_start(date_range.start_date, profile.timezone),
        FocusSession.started_at < get_day_end(date_range.end_date, profile.timezone),
        FocusSession.deleted_at.is_(None),
    )
    return await session.scalar(statement) or 0
