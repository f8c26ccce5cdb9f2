"""Sends the outbox. A claim is committed before the send, so delivery is at most once."""

from datetime import datetime
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from emberday.clock import get_local_time
from emberday.database import SessionFactory
from emberday.models.accounts import Profile
from emberday.models.notifications import Notification
from emberday.notifications.receipts import create_pending_receipt
from emberday.notifications.sender import PushMessage, PushSender, PushTicket
from emberday.notifications.timing import calculate_ttl_seconds, is_quiet_hour
from emberday.notifications.tokens import fetch_push_tokens, remove_push_tokens

NOTIFICATION_BATCH_SIZE = 100


class _Delivery(NamedTuple):
    """A notification addressed to one device."""

    notification: Notification
    message: PushMessage


async def deliver_notification_batch(
    session_factory: SessionFactory, sender: PushSender, now: datetime
) -> bool:
    """Return whether to continue: False if nothing was due or the push service is unavailable."""
    async with session_factory.begin() as session:
        due_notifications = await _lock_due_notifications(session, now)
        if not due_notifications:
            return False
        deliveries = await _claim_notifications(session, due_notifications, now)
    tickets = await sender.send_messages([delivery.message for delivery in deliveries])
    async with session_factory.begin() as session:
        await _record_tickets(session, dict(zip(deliveries, tickets, strict=True)), now)
    return all(ticket.status != "deferred" for ticket in tickets)


async def _lock_due_notifications(
    session: AsyncSession, now: datetime
) -> list[tuple[Notification, Profile]]:
    result = await session.execute(
        select(Notification, Profile)
        .join(Profile, Profile.user_id == Notification.user_id)
        .where(Notification.claimed_at.is_(None), Notification.send_at <= now)
        .order_by(Notification.send_at)
        .limit(NOTIFICATION_BATCH_SIZE)
        .with_for_update(of=Notification, skip_locked=True)
    )
    return list(result)


async def _claim_notifications(
    session: AsyncSession, due_notifications: list[tuple[Notification, Profile]], now: datetime
) -> list[_Delivery]:
    """Claim what can be sent. Delete the rest, which leaves their slots free."""
    user_ids = {profile.user_id for _, profile in due_notifications}
    tokens_by_user_id = await fetch_push_tokens(session, user_ids, now)
    deliveries = []
    for notification, profile in due_notifications:
        local_now = get_local_time(now, profile.timezone)
        push_tokens = tokens_by_user_id[profile.user_id]
        if push_tokens and _is_allowed(notification, profile, local_now):
            notification.claimed_at = now
            deliveries += [
                _create_delivery(notification, token, local_now) for token in push_tokens
            ]
        else:
            await session.delete(notification)
    return deliveries


def _is_allowed(notification: Notification, profile: Profile, local_now: datetime) -> bool:
    """Check at send time, because the worker can be late and the profile can have changed."""
    if is_quiet_hour(local_now) or notification.local_date != local_now.date():
        return False
    if notification.slot == "streak_risk":
        return profile.notify_streak_risk
    return profile.notify_progress


def _create_delivery(notification: Notification, push_token: str, local_now: datetime) -> _Delivery:
    message = PushMessage(
        push_token=push_token,
        title=notification.title,
        body=notification.body,
        url=notification.url,
        ttl_seconds=calculate_ttl_seconds(local_now),
    )
    return _Delivery(notification, message)


async def _record_tickets(
    session: AsyncSession, tickets: dict[_Delivery, PushTicket], now: datetime
) -> None:
    unregistered_tokens = []
    # A notification is released for a retry only if no device can have received it.
    deferred_notifications = {delivery.notification for delivery in tickets}
    for (notification, message), ticket in tickets.items():
        if ticket.status != "deferred":
            deferred_notifications.discard(notification)
        if ticket.status == "unregistered":
            unregistered_tokens.append(message.push_token)
        if ticket.id:
            session.add(
                create_pending_receipt(ticket.id, notification.user_id, message.push_token, now)
            )
    for notification in deferred_notifications:
        notification.claimed_at = None
        session.add(notification)
    await remove_push_tokens(session, unregistered_tokens)
