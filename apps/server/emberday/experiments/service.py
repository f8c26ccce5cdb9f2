from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from emberday.coach.drafts import Draft, has_same_figures
from emberday.errors import ErrorCode, NotFoundError
from emberday.experiments.analysis import analyze_experiment
from emberday.experiments.draft import compose_insight_draft
from emberday.experiments.schemas import ExperimentRow
from emberday.sync.tables import EXPERIMENT_LOGS, EXPERIMENTS, TASKS
from emberday.sync.user_rows import UserRows, edit_user_rows


async def store_result(
    session: AsyncSession, user_id: UUID, experiment_id: UUID, now: datetime
) -> tuple[ExperimentRow, Draft]:
    """Store the current result, and return the experiment with the draft of its insight."""
    async with edit_user_rows(session, user_id, now) as rows:
        stored = await _load_experiment(rows, experiment_id)
        [task] = await rows.load(TASKS, [stored.task_id])
        logs = await EXPERIMENT_LOGS.fetch_rows(
            session,
            user_id,
            EXPERIMENT_LOGS.columns.experiment_id == experiment_id,
            EXPERIMENT_LOGS.columns.deleted_at.is_(None),
        )
        result = analyze_experiment(stored, task.title, logs, now)
        insight = stored.insight if has_same_figures(stored.result, result) else None
        experiment = stored.model_copy(update={"result": result, "insight": insight})
        rows.put(EXPERIMENTS, experiment)
    return experiment, compose_insight_draft(result, rows.profile.coach_personality)


async def store_insight(
    session: AsyncSession, user_id: UUID, experiment: ExperimentRow, insight: str, now: datetime
) -> ExperimentRow:
    """Store `insight`, unless a concurrent request has replaced `experiment.result`."""
    async with edit_user_rows(session, user_id, now) as rows:
        stored = await _load_experiment(rows, experiment.id)
        if has_same_figures(stored.result, experiment.result):
            rows.put(EXPERIMENTS, stored.model_copy(update={"insight": insight}))
    return rows.require(EXPERIMENTS, experiment.id)


async def _load_experiment(rows: UserRows, experiment_id: UUID) -> ExperimentRow:
    await rows.load(EXPERIMENTS, [experiment_id])
    experiment = rows.require(EXPERIMENTS, experiment_id)
    if experiment.deleted_at:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"Experiment {experiment_id} is deleted.")
    return experiment
