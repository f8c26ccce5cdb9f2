"""Challenges as one user sees them, without the members who are hidden from that user."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from emberday.challenges.membership import NotMemberError
from emberday.challenges.rules import MAX_MEMBER_COUNT, calculate_pace, get_status
from emberday.challenges.schemas import (
    ChallengeDetail,
    ChallengeMember,
    ChallengePreview,
    ChallengeSummary,
)
from emberday.clock import get_local_date
from emberday.friends.queries import is_profile_visible
from emberday.models.accounts import Profile
from emberday.models.social import Challenge, Membership

# In rank order.
MembersByUserId = dict[UUID, ChallengeMember]


async def fetch_joined_challenges(
    session: AsyncSession, user_id: UUID, now: datetime, *conditions: ColumnElement[bool]
) -> list[ChallengeDetail]:
    result = await session.execute(
        select(Challenge, Membership)
        .join(Membership)
        .where(Membership.user_id == user_id, *conditions)
        .order_by(Membership.joined_at)
    )
    rows = sorted(result, key=lambda row: _get_sort_key(row.Challenge, now))
    members = await _fetch_members(session, user_id, [challenge.id for challenge, _ in rows])
    return [
        _build_detail(challenge, membership, members[challenge.id], now)
        for challenge, membership in rows
        # The user may have left between the two statements.
        if user_id in members[challenge.id]
    ]


async def fetch_challenge_detail(
    session: AsyncSession, user_id: UUID, challenge_id: UUID, now: datetime
) -> ChallengeDetail:
    details = await fetch_joined_challenges(session, user_id, now, Challenge.id == challenge_id)
    if not details:
        raise NotMemberError(challenge_id)
    return details[0]


async def fetch_challenge_preview(
    session: AsyncSession, user_id: UUID, challenge: Challenge, now: datetime
) -> ChallengePreview:
    members = (await _fetch_members(session, user_id, [challenge.id]))[challenge.id]
    summary = _build_summary(challenge, members, now)
    return ChallengePreview(**dict(summary), is_member=user_id in members)


async def _fetch_members(
    session: AsyncSession, viewer_id: UUID, challenge_ids: Sequence[UUID]
) -> dict[UUID, MembersByUserId]:
    rank = func.rank().over(
        partition_by=Membership.challenge_id, order_by=Membership.progress.desc()
    )
    rows = await session.execute(
        select(
            Membership.challenge_id,
            Membership.user_id,
            Membership.progress,
            Profile.display_name,
            rank.label("rank"),
        )
        .join(Profile, Profile.user_id == Membership.user_id)
        .where(Membership.challenge_id.in_(challenge_ids), is_profile_visible(viewer_id))
        .order_by(Membership.progress.desc(), Membership.joined_at, Membership.user_id)
    )
    members: dict[UUID, MembersByUserId] = {challenge_id: {} for challenge_id in challenge_ids}
    for row in rows:
        members[row.challenge_id][row.user_id] = ChallengeMember(**row._asdict())
    return members


def _get_sort_key(challenge: Challenge, now: datetime) -> tuple[int, float]:
    match get_status(challenge, now):
        case "active":
            return 0, challenge.ends_at.timestamp()
        case "upcoming":
            return 1, challenge.start_date.toordinal()
        case "ended":
            return 2, -(challenge.ended_early_at or challenge.ends_at).timestamp()


def _build_summary(
    challenge: Challenge, members: MembersByUserId, now: datetime
) -> ChallengeSummary:
    return ChallengeSummary(
        id=challenge.id,
        title=challenge.title,
        goal_text=challenge.goal_text,
        metric=challenge.metric,
        scope=challenge.scope,
        target=challenge.target,
        start_date=challenge.start_date,
        end_date=challenge.end_date,
        status=get_status(challenge, now),
        owner=members.get(challenge.owner_id) if challenge.owner_id else None,
        member_count=len(members),
        max_member_count=MAX_MEMBER_COUNT,
    )


def _build_detail(
    challenge: Challenge, membership: Membership, members: MembersByUserId, now: datetime
) -> ChallengeDetail:
    summary = _build_summary(challenge, members, now)
    own_member = members[membership.user_id]
    own_pace = None
    if summary.status == "active":
        own_pace = calculate_pace(
            progress=own_member.progress,
            target=challenge.target,
            start_date=max(challenge.start_date, membership.join_date),
            end_date=challenge.end_date,
            today=get_local_date(now, challenge.timezone),
        )
    return ChallengeDetail(
        **dict(summary),
        invite_code=challenge.invite_code,
        ended_early_at=challenge.ended_early_at,
        is_owner=challenge.owner_id == membership.user_id,
        members=list(members.values()),
        own_member=own_member,
        own_task_ids=membership.task_ids,
        own_pace=own_pace,
    )
