from fastapi import APIRouter

from emberday.accounts.dependencies import ProCaller
from emberday.coach.drafts import word_draft
from emberday.dependencies import AppServices, DatabaseSession, Now
from emberday.experiments.schemas import ExperimentRow, InsightRequest
from emberday.experiments.service import store_insight, store_result

router = APIRouter(tags=["experiments"])


@router.post("/ai/insight")
async def generate_insight(
    body: InsightRequest,
    caller: ProCaller,
    services: AppServices,
    session: DatabaseSession,
    now: Now,
) -> ExperimentRow:
    """Analyse the synced logs. After `coach_unavailable`, the result still arrives by pull."""
    experiment, draft = await store_result(session, caller.user_id, body.experiment_id, now)
    # Releases the connection and the profile lock while the engine answers.
    await session.commit()
    insight = await word_draft(services, draft)
    async with services.session_factory.begin() as insight_session:
        return await store_insight(insight_session, caller.user_id, experiment, insight, now)
