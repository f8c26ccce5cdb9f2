"""Delivery receipts, through which the push service reports an uninstalled app."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from emberday.database import SessionFactory
from emberday.models.notifications import PendingReceipt
from emberday.notifications.sender import PushSender
from emberday.notifications.tokens import remove_push_tokens

RECEIPT_BATCH_SIZE = 300
RECEIPT_DELAY = timedelta(minutes=15)


def create_pending_receipt(
    ticket_id: str, user_id: UUID, push_token: str, now: datetime
) -> PendingReceipt:
    return PendingReceipt(
        ticket_id=ticket_id,
        user_id=user_id,
        push_token=push_token,
        sent_at=now,
        fetch_at=now + RECEIPT_DELAY,
    )


async def process_receipt_batch(
    session_factory: SessionFactory, sender: PushSender, now: datetime
) -> bool:
    """Return whether to continue: False if no receipt was due or available."""
    async with session_factory.begin() as session:
        token_by_ticket_id = await _claim_due_receipts(session, now)
    if not token_by_ticket_id:
        return False
    statuses = await sender.fetch_receipts(list(token_by_ticket_id))
    unregistered_tokens = [
        push_token
        for ticket_id, push_token in token_by_ticket_id.items()
        if statuses.get(ticket_id) == "unregistered"
    ]
    async with session_factory.begin() as session:
        await remove_push_tokens(session, unregistered_tokens)
        await session.execute(delete(PendingReceipt).where(PendingReceipt.ticket_id.in_(statuses)))
    return bool(statuses)


async def _claim_due_receipts(session: AsyncSession, now: datetime) -> dict[str, str]:
    """Postpone each receipt, which hides it from other workers and schedules its retry."""
    statement = (
        select(PendingReceipt)
        .where(PendingReceipt.fetch_at <= now)
        .limit(RECEIPT_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    receipts = (await session.scalars(statement)).all()
    for receipt in receipts:
        receipt.fetch_at = now + RECEIPT_DELAY
    return {receipt.ticket_id: receipt.push_token for receipt in receipts}
