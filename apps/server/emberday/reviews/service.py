from datetime import date, datetime
from uuid import UUID, uuid5

from sqlalchemy.ext.asyncio import AsyncSession

from emberday.coach.drafts import Draft, has_same_figures
from emberday.errors import ErrorCode, InvalidInputError
from emberday.reviews.activity import fetch_period_activity
from emberday.reviews.draft import compose_review_draft
from emberday.reviews.periods import get_period_range
from emberday.reviews.schemas import ReviewPeriod, ReviewRow
from emberday.reviews.stats import calculate_stats
from emberday.sync.tables import REVIEWS
from emberday.sync.user_rows import edit_user_rows


async def store_stats(
    session: AsyncSession, user_id: UUID, period: ReviewPeriod, start_date: date, now: datetime
) -> tuple[ReviewRow, Draft]:
    """Store the period's current stats, and return the review with the draft of its summary."""
    review_id = uuid5(user_id, f"{period}:{start_date}")
    async with edit_user_rows(session, user_id, now) as rows:
        _check_start_date(period, start_date, rows.today)
        activity = await fetch_period_activity(
            session, rows.profile, period, start_date, rows.today
        )
        stats = calculate_stats(period, start_date, activity, now)
        await rows.load(REVIEWS, [review_id])
        stored = rows.get(REVIEWS, review_id)
        summary = stored.ai_summary if stored and has_same_figures(stored.stats, stats) else None
        review = ReviewRow(
            id=review_id,
            period=period,
            start_date=start_date,
            stats=stats,
            ai_summary=summary,
            updated_at=stored.updated_at if stored else now,
        )
        rows.put(REVIEWS, review)
    return review, compose_review_draft(period, stats, rows.profile.coach_personality)


async def store_summary(
    session: AsyncSession, user_id: UUID, review: ReviewRow, summary: str, now: datetime
) -> ReviewRow:
    """Store `summary`, unless a concurrent request has replaced `review.stats`."""
    async with edit_user_rows(session, user_id, now) as rows:
        [stored] = await rows.load(REVIEWS, [review.id])
        if has_same_figures(stored.stats, review.stats):
            rows.put(REVIEWS, stored.model_copy(update={"ai_summary": summary}))
    return rows.require(REVIEWS, review.id)


def _check_start_date(period: ReviewPeriod, start_date: date, today: date) -> None:
    if start_date != get_period_range(period, start_date).start_date:
        raise InvalidInputError(
            ErrorCode.INVALID_DATE, f"startDate {start_date} is not the first date of a {period}."
        )
    if start_date > today:
        raise InvalidInputError(
            ErrorCode.INVALID_DATE, f"startDate {start_date} is after today, {today}."
        )
