"""What a member does: join, select tasks and leave.

Every write locks the challenge's row. One that also locks the user's profile does that first, as a
push does.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from emberday.accounts.codes import CodeNotFoundError, resolve_code
from emberday.challenges.progress import recalculate_progress
from emberday.challenges.rules import MAX_MEMBER_COUNT, check_not_ended
from emberday.errors import ConflictError, ErrorCode, InvalidInputError, NotFoundError
from emberday.friends.queries import is_unblocked
from emberday.models.social import Challenge, Membership
from emberday.progress.achievements import record_achievement_progress
from emberday.sync.tables import TASKS
from emberday.sync.user_rows import UserRows, edit_user_rows


class NotMemberError(NotFoundError):
    def __init__(self, challenge_id: UUID) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"The caller is not in challenge {challenge_id}.")


async def find_invited_challenge(
    session: AsyncSession, user_id: UUID, invite_code: str, now: datetime
) -> Challenge:
    """Return the challenge of `invite_code`, or raise the error that joining it would."""
    challenge_id = await _resolve_invite_code(session, user_id, invite_code, now)
    return await _lock_joinable_challenge(session, user_id, challenge_id, now)


async def accept_invite(
    session: AsyncSession,
    user_id: UUID,
    invite_code: str,
    task_ids: list[UUID] | None,
    now: datetime,
) -> UUID:
    """Make the user a member unless they are one, and return the challenge's id."""
    challenge_id = await _resolve_invite_code(session, user_id, invite_code, now)
    async with edit_user_rows(session, user_id, now) as rows:
        challenge = await _lock_joinable_challenge(session, user_id, challenge_id, now)
        await save_membership(rows, challenge, task_ids)
    return challenge_id


async def replace_selected_tasks(
    session: AsyncSession, user_id: UUID, challenge_id: UUID, task_ids: list[UUID], now: datetime
) -> None:
    async with edit_user_rows(session, user_id, now) as rows:
        challenge = await lock_joined_challenge(session, user_id, challenge_id)
        check_not_ended(challenge, now)
        await save_membership(rows, challenge, task_ids)


async def save_membership(
    rows: UserRows, challenge: Challenge, task_ids: list[UUID] | None
) -> None:
    """Create the membership if it is missing, and replace its selection unless that is None."""
    key = {"challenge_id": challenge.id, "user_id": rows.user_id}
    membership = await rows.session.get(Membership, key)
    if membership is None:
        membership = Membership(**key, joined_at=rows.now, join_date=rows.today)
        rows.session.add(membership)
        record_achievement_progress(rows, "challenges", 1)
    if challenge.scope == "selected" and task_ids is not None:
        await _check_own_tasks(rows, task_ids)
        membership.task_ids = sorted(set(task_ids))
    await recalculate_progress(rows.session, challenge, rows.now, rows.user_id)


async def delete_membership(session: AsyncSession, user_id: UUID, challenge_id: UUID) -> None:
    challenge = await lock_joined_challenge(session, user_id, challenge_id)
    await session.execute(delete(Membership).filter_by(challenge_id=challenge_id, user_id=user_id))
    if await _count_members(session, challenge_id) == 0:
        await session.delete(challenge)
    elif challenge.owner_id == user_id:
        challenge.owner_id = None


async def lock_joined_challenge(
    session: AsyncSession, user_id: UUID, challenge_id: UUID
) -> Challenge:
    challenge = await session.get(Challenge, challenge_id, with_for_update=True)
    if challenge is None or not await _is_member(session, user_id, challenge_id):
        raise NotMemberError(challenge_id)
    return challenge


async def _resolve_invite_code(
    session: AsyncSession, user_id: UUID, invite_code: str, now: datetime
) -> UUID:
    is_owner_unblocked = is_unblocked(user_id, Challenge.owner_id)
    select_challenge_id = select(Challenge.id).where(
        Challenge.invite_code == invite_code, or_(Challenge.owner_id.is_(None), is_owner_unblocked)
    )
    return await resolve_code(session, user_id, select_challenge_id, now)


async def _lock_joinable_challenge(
    session: AsyncSession, user_id: UUID, challenge_id: UUID, now: datetime
) -> Challenge:
    challenge = await session.get(Challenge, challenge_id, with_for_update=True)
    # The last member may have left during the wait for the lock.
    if challenge is None:
        raise CodeNotFoundError
    check_not_ended(challenge, now)
    is_full = await _count_members(session, challenge_id) >= MAX_MEMBER_COUNT
    if is_full and not await _is_member(session, user_id, challenge_id):
        raise ConflictError(
            ErrorCode.CHALLENGE_FULL, f"Challenge {challenge_id} has {MAX_MEMBER_COUNT} members."
        )
    return challenge


async def _check_own_tasks(rows: UserRows, task_ids: list[UUID]) -> None:
    own_task_ids = {task.id for task in await rows.load(TASKS, task_ids)}
    if unknown_ids := set(task_ids) - own_task_ids:
        raise InvalidInputError(
            ErrorCode.INVALID_REFERENCE, f"taskIds: the caller has no task {min(unknown_ids)}."
        )


async def _is_member(session: AsyncSession, user_id: UUID, challenge_id: UUID) -> bool:
    key = {"challenge_id": challenge_id, "user_id": user_id}
    return await session.get(Membership, key) is not None


async def _count_members(session: AsyncSession, challenge_id: UUID) -> int:
    statement = select(func.count()).where(Membership.challenge_id == challenge_id)
    return (await session.scalars(statement)).one()
