from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from emberday.clock import get_day_start, get_week_start
from emberday.friends.queries import is_profile_visible, select_friendships, select_public_profiles
from emberday.leaderboards.ranking import rank_scores
from emberday.leaderboards.schemas import Leaderboard, LeaderboardEntry
from emberday.models.accounts import Profile
from emberday.models.social import IS_ON_GLOBAL_LEADERBOARD

MAX_ENTRY_COUNT = 100


async def fetch_global_leaderboard(
    session: AsyncSession, user_id: UUID, now: datetime
) -> Leaderboard:
    entries = await _fetch_entries(
        session,
        select_public_profiles(now)
        .where(_is_globally_ranked(user_id, now))
        .order_by(Profile.weekly_xp.desc(), Profile.user_id.desc())
        .limit(MAX_ENTRY_COUNT),
    )
    own_entry = entries.get(user_id) or await _fetch_own_global_entry(session, user_id, now)
    return Leaderboard(
        entries=list(entries.values()), own_entry=own_entry, resets_at=_get_next_reset(now)
    )


async def fetch_friends_leaderboard(
    session: AsyncSession, user_id: UUID, now: datetime
) -> Leaderboard:
    user_ids = select(select_friendships(user_id).c.friend_id).union_all(select(literal(user_id)))
    entries = await _fetch_entries(
        session,
        select_public_profiles(now)
        .where(Profile.user_id.in_(user_ids), is_profile_visible(user_id))
        .order_by(func.lower(Profile.display_name), Profile.user_id),
    )
    return Leaderboard(
        entries=sorted(entries.values(), key=lambda entry: entry.rank)[:MAX_ENTRY_COUNT],
        own_entry=entries[user_id],
        resets_at=_get_next_reset(now),
    )


def _is_globally_ranked(viewer_id: UUID, now: datetime) -> ColumnElement[bool]:
    return and_(
        IS_ON_GLOBAL_LEADERBOARD,
        Profile.weekly_xp_start_date == get_week_start(now.date()),
        Profile.weekly_xp > 0,
        is_profile_visible(viewer_id),
    )


async def _fetch_entries(
    session: AsyncSession, statement: Select[UUID, str, int, int]
) -> dict[UUID, LeaderboardEntry]:
    """Rank the selected profiles among themselves, and key them by user id in the same order."""
    rows = (await session.execute(statement)).all()
    rank_by_xp = rank_scores(row.weekly_xp for row in rows)
    return {
        row.user_id: LeaderboardEntry(**row._asdict(), rank=rank_by_xp[row.weekly_xp])
        for row in rows
    }


async def _fetch_own_global_entry(
    session: AsyncSession, user_id: UUID, now: datetime
) -> LeaderboardEntry:
    select_profile = select_public_profiles(now).where(Profile.user_id == user_id)
    profile = (await session.execute(select_profile)).one()
    count_higher_scores = select(func.count()).where(
        _is_globally_ranked(user_id, now), Profile.weekly_xp > profile.weekly_xp
    )
    higher_score_count = (await session.scalars(count_higher_scores)).one()
    return LeaderboardEntry(**profile._asdict(), rank=higher_score_count + 1)


def _get_next_reset(now: datetime) -> datetime:
    return get_day_start(get_week_start(now.date()) + timedelta(weeks=1), "UTC")
