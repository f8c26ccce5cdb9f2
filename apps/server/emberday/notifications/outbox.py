"""Adds notifications to the outbox."""

from collections.abc import Collection
from datetime import date, datetime
from typing import Literal, TypedDict
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from emberday.accounts.schemas import ProfileRow
from emberday.models.notifications import Notification
from emberday.notifications.events import CoachEvent, Milestone, StreakReset, StreakRisk
from emberday.notifications.timing import get_send_time
from emberday.notifications.wording import format_body, format_title

_URL_BY_EVENT_TYPE = {StreakRisk: "/", StreakReset: "/coach", Milestone: "/progress"}


class NewNotification(TypedDict):
    user_id: UUID
    local_date: date
    slot: Literal["streak_risk", "progress"]
    title: str
    body: str
    url: str
    send_at: datetime


def build_notification(
    profile: ProfileRow, event: CoachEvent, local_now: datetime
) -> NewNotification:
    send_at = get_send_time(local_now)
    return NewNotification(
        user_id=profile.id,
        local_date=send_at.date(),
        slot="streak_risk" if isinstance(event, StreakRisk) else "progress",
        title=format_title(event),
        body=format_body(event, profile.coach_personality),
        url=_URL_BY_EVENT_TYPE[type(event)],
        send_at=send_at,
    )


async def enqueue_notifications(
    session: AsyncSession, notifications: list[NewNotification]
) -> None:
    """Insert in order, and drop each notification whose slot is taken."""
    if notifications:
        await session.execute(insert(Notification).on_conflict_do_nothing(), notifications)


async def cancel_unsent_risks(session: AsyncSession, user_ids: Collection[UUID]) -> None:
    await session.execute(
        delete(Notification)
        .filter_by(slot="streak_risk", claimed_at=None)
        .where(Notification.user_id.in_(user_ids))
    )
