"""Members' progress. It is stored, and no longer written once the challenge has ended."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, any_, bindparam, case, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from emberday.models.habits import Completion
from emberday.models.social import Challenge, Membership
from emberday.sync.tables import COMPLETIONS
from emberday.sync.user_rows import UserRows

# Includes upcoming challenges, because a member east of the owner reaches `start_date` first.
_HAS_NOT_ENDED = and_(Challenge.ended_early_at.is_(None), Challenge.ends_at > bindparam("now"))

_PROGRESS = (
    select(func.coalesce(func.sum(case((Challenge.metric == "xp", Completion.xp), else_=1)), 0))
    .where(
        Completion.user_id == Membership.user_id,
        Completion.xp > 0,
        Completion.date >= func.greatest(Challenge.start_date, Membership.join_date),
        Completion.date <= Challenge.end_date,
        or_(Challenge.scope == "all", Completion.task_id == any_(Membership.task_ids)),
    )
    .correlate(Challenge, Membership)
    .scalar_subquery()
)
_UPDATE_PROGRESS = (
    update(Membership)
    .where(Membership.challenge_id == Challenge.id, _HAS_NOT_ENDED)
    .values(progress=_PROGRESS)
    .execution_options(synchronize_session=False, dml_strategy="core_only")
)
_IS_OWN_MEMBERSHIP = Membership.user_id == bindparam("member_id")
_UPDATE_OWN_PROGRESS = _UPDATE_PROGRESS.where(_IS_OWN_MEMBERSHIP)
# A shared lock: pushes do not wait for each other, but none overlaps an edit of the dates.
_LOCK_OWN_CHALLENGES = (
    select(Challenge.id)
    .join(Membership)
    .where(_IS_OWN_MEMBERSHIP, _HAS_NOT_ENDED)
    .order_by(Challenge.id)
    .with_for_update(read=True, of=Challenge)
)


async def update_challenge_progress(rows: UserRows) -> None:
    """Recalculate the user's progress if a push changed their XP. Call after `rows.flush()`."""
    changes = rows.list_changes(COMPLETIONS)
    if all(current.xp == (previous.xp if previous else 0) for previous, current in changes):
        return
    parameters = {"member_id": rows.user_id, "now": rows.now}
    if (await rows.session.execute(_LOCK_OWN_CHALLENGES, parameters)).all():
        await rows.session.execute(_UPDATE_OWN_PROGRESS, parameters)


async def recalculate_progress(
    session: AsyncSession, challenge: Challenge, now: datetime, user_id: UUID | None = None
) -> None:
    """Recalculate one member of the locked `challenge`, or all of them if `user_id` is None."""
    statement = _UPDATE_PROGRESS.where(Challenge.id == challenge.id)
    if user_id:
        statement = statement.where(Membership.user_id == user_id)
    await session.flush()
    await session.execute(statement, {"now": now})
