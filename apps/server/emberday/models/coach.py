from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ARRAY, Index, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from emberday.models.base import Base, JsonObject, SyncedModel, UserId, create_sync_index


class ChatMessage(SyncedModel):
    __tablename__ = "chat_messages"
    __table_args__ = (create_sync_index(), Index(None, "user_id", "created_at"))

    role: Mapped[str]
    text: Mapped[str]
    action: Mapped[JsonObject | None]
    action_state: Mapped[str | None]
    notification_kind: Mapped[str | None]
    created_at: Mapped[datetime]


class CoachUsage(Base):
    """The messages counted on a user's latest chat date. Write it under the profile lock."""

    __tablename__ = "coach_usages"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    local_date: Mapped[date]
    resets_at: Mapped[datetime]
    # One entry per attempt. Attempts at the same message have the same id and count once.
    charge_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
