"""Turns users' progress into chat messages and outbox rows."""

from collections.abc import Collection
from datetime import datetime
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import Select, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from emberday.accounts.schemas import ProfileRow
from emberday.clock import (
    get_local_date,
    get_local_time,
)
from emberday.coach.schemas import CREATED_AT_STEP, ChatMessageRow
from emberday.database import SessionFactory
from emberday.markdown import escape_markdown
from emberday.models.accounts import IS_ACTIVE_PROFILE, Profile
from emberday.models.notifications import NotificationState
from emberday.notifications.events import (
    AnnouncedEvents,
    CoachEvent,
    Milestone,
    StreakRisk,
    collect_events,
)
from emberday.notifications.outbox import (
    build_notification,
    cancel_unsent_risks,
    enqueue_notifications,
)
from emberday.notifications.streak_trend import list_streak_trends
from emberday.notifications.timing import get_next_evaluation_time
from emberday.notifications.wording import format_body
from emberday.progress.history import HabitHistory, fetch_habit_histories
from emberday.sync.tables import CHAT_MESSAGES, PROFILES
from emberday.sync.user_rows import edit_user_rows

# A batch locks its users' profiles, so their writes wait for it.
USER_BATCH_SIZE = 100


class _Evaluation(NamedTuple):
    profile: ProfileRow
    local_now: datetime
    events: list[CoachEvent]
    announced: AnnouncedEvents
    next_evaluation_at: datetime | None


async def evaluate_due_users(session_factory: SessionFactory, now: datetime) -> None:
    async with session_factory() as session:
        user_ids = (await session.scalars(_select_due_user_ids(now))).all()
    for start in range(0, len(user_ids), USER_BATCH_SIZE):
        # A profile that another worker or a request has locked stays due for the next pass.
        lock_batch = (
            _select_due_user_ids(now)
            .where(Profile.user_id.in_(user_ids[start : start + USER_BATCH_SIZE]))
            .with_for_update(of=Profile, skip_locked=True)
        )
        async with session_factory.begin() as session:
            if locked_user_ids := list(await session.scalars(lock_batch)):
                await _evaluate_batch(session, locked_user_ids, now)


def _select_due_user_ids(now: datetime) -> Select[UUID]:
    return (
        select(Profile.user_id)
        .outerjoin(NotificationState, NotificationState.user_id == Profile.user_id)
        .where(
            IS_ACTIVE_PROFILE,
            or_(
                NotificationState.profile_synced_at.is_distinct_from(Profile.synced_at),
                NotificationState.next_evaluation_at <= now,
            ),
        )
    )


async def _evaluate_batch(session: AsyncSession, user_ids: list[UUID], now: datetime) -> None:
    profiles = [row for [row] in (await PROFILES.fetch_rows_by_user(session, user_ids)).values()]
    histories = await fetch_habit_histories(
        session, {profile.id: get_local_date(now, profile.timezone) for profile in profiles}
    )
    announced = await _fetch_announced_events(session, user_ids)
    evaluations = [
        _evaluate_user(profile, histories[profile.id], announced[profile.id], now)
        for profile in profiles
    ]
    # A risk that waits for a retry is enqueued again only if it still holds.
    await cancel_unsent_risks(session, user_ids)
    await enqueue_notifications(
        session,
        [
            build_notification(evaluation.profile, event, evaluation.local_now)
            for evaluation in evaluations
            for event in evaluation.events
        ],
    )
    for evaluation in evaluations:
        await _write_chat_messages(session, evaluation.profile, evaluation.events, now)
    await _save_states(session, evaluations)


def _evaluate_user(
    profile: ProfileRow, history: HabitHistory, announced: AnnouncedEvents, now: datetime
) -> _Evaluation:
    local_now = get_local_time(now, profile.timezone)
    trends = list_streak_trends(history)
    events = collect_events(profile, trends, announced, local_now)
    # Without a streak, only a write can lead to an event.
    has_streak = any(trend.current_length or trend.reset_length for trend in trends)
    next_evaluation_at = get_next_evaluation_time(local_now) if has_streak else None
    return _Evaluation(profile, local_now, events, announced, next_evaluation_at)


async def _write_chat_messages(
    session: AsyncSession, profile: ProfileRow, events: list[CoachEvent], now: datetime
) -> None:
    chat_events = [event for event in events if not isinstance(event, StreakRisk)]
    for index, event in enumerate(chat_events):
        message = ChatMessageRow(
            id=uuid4(),
            role="coach",
            text=format_body(event, profile.coach_personality, escape_markdown),
            notification_kind="milestone" if isinstance(event, Milestone) else "streak_reset",
            created_at=now + CREATED_AT_STEP * index,
            updated_at=now,
        )
        async with edit_user_rows(session, profile.id, now) as rows:
            rows.put(CHAT_MESSAGES, message)


async def _fetch_announced_events(
    session: AsyncSession, user_ids: Collection[UUID]
) -> dict[UUID, AnnouncedEvents]:
    statement = select(NotificationState.user_id, NotificationState.announced).where(
        NotificationState.user_id.in_(user_ids)
    )
    stored = {row.user_id: row.announced for row in await session.execute(statement)}
    return {
        user_id: AnnouncedEvents.model_validate(stored.get(user_id, {})) for user_id in user_ids
    }


async def _save_states(session: AsyncSession, evaluations: list[_Evaluation]) -> None:
    """Call after the chat writes, which advance `synced_at` and would make the user due again."""
    statement = select(Profile.user_id, Profile.synced_at).where(
        Profile.user_id.in_([evaluation.profile.id for evaluation in evaluations])
    )
    synced_at_by_user_id = {row.user_id: row.synced_at for row in await session.execute(statement)}
    states = [
        {
            "user_id": evaluation.profile.id,
            "profile_synced_at": synced_at_by_user_id[evaluation.profile.id],
            "next_evaluation_at": evaluation.next_evaluation_at,
            "announced": evaluation.announced,
        }
        for evaluation in evaluations
    ]
    insert_state = insert(NotificationState).execution_options(render_nulls=True)
    upsert_state = insert_state.on_conflict_do_update(
        index_elements=[NotificationState.user_id], set_=insert_state.excluded
    )
    await session.execute(upsert_state, states)
