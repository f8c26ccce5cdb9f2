from fastapi import APIRouter

from emberday.accounts.dependencies import ProCaller
from emberday.coach.drafts import word_draft
from emberday.dependencies import AppServices, DatabaseSession, Now
from emberday.reviews.schemas import ReviewRequest, ReviewRow
from emberday.reviews.service import store_stats, store_summary

router = APIRouter(tags=["reviews"])


@router.post("/ai/review")
async def generate_review(
    body: ReviewRequest,
    caller: ProCaller,
    services: AppServices,
    session: DatabaseSession,
    now: Now,
) -> ReviewRow:
    """Create or refresh a review. After `coach_unavailable`, its stats still arrive by pull."""
    review, draft = await store_stats(session, caller.user_id, body.period, body.start_date, now)
    # Releases the connection and the profile lock while the engine answers.
    await session.commit()
    summary = await word_draft(services, draft)
    async with services.session_factory.begin() as summary_session:
        return await store_summary(summary_session, caller.user_id, review, summary, now)
