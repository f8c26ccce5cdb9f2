"""Coach notifications and their delivery."""

from datetime import date, datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from emberday.models.base import Base, JsonObject, UserId


class NotificationState(Base):
    """The result of a user's last evaluation, valid until a write or `next_evaluation_at`."""

    __tablename__ = "notification_states"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    profile_synced_at: Mapped[datetime]
    next_evaluation_at: Mapped[datetime | None]
    announced: Mapped[JsonObject]


class Notification(Base):
    """The outbox. Its primary key is the daily limit: one row for each of a date's two slots."""

    __tablename__ = "notifications"
    __table_args__ = (Index(None, "send_at", postgresql_where=text("claimed_at IS NULL")),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    local_date: Mapped[date] = mapped_column(primary_key=True)
    slot: Mapped[str] = mapped_column(primary_key=True)
    title: Mapped[str]
    body: Mapped[str]
    url: Mapped[str]
    send_at: Mapped[datetime]
    claimed_at: Mapped[datetime | None] = mapped_column(index=True)


class PendingReceipt(Base):
    """A message that the push service accepted, whose delivery receipt is not read yet."""

    __tablename__ = "pending_receipts"

    ticket_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    push_token: Mapped[str]
    sent_at: Mapped[datetime]
    fetch_at: Mapped[datetime] = mapped_column(index=True)
