from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from emberday.accounts.sessions import SESSION_LIFETIME
from emberday.models.accounts import AuthSession
from emberday.models.notifications import Notification, PendingReceipt

# A sent notification holds its slot until its date has ended in every time zone.
NOTIFICATION_RETENTION = timedelta(days=3)
# Expo keeps a receipt for this long.
RECEIPT_RETENTION = timedelta(hours=24)


async def delete_expired_rows(session: AsyncSession, now: datetime) -> None:
    for statement in (
        delete(AuthSession).where(AuthSession.last_used_at < now - SESSION_LIFETIME),
        delete(Notification).where(Notification.claimed_at < now - NOTIFICATION_RETENTION),
        delete(PendingReceipt).where(PendingReceipt.sent_at < now - RECEIPT_RETENTION),
    ):
        await session.execute(statement)
