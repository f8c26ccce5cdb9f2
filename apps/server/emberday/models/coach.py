from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from emberday.models.base import JsonObject, SyncedModel, create_sync_index


class ChatMessage(SyncedModel):
    __tablename__ = "chat_messages"
    __table_args__ = (create_sync_index(), Index(None, "user_id", "created_at"))

    role: Mapped[str]
    text: Mapped[str]
    action: Mapped[JsonObject | None]
    action_state: Mapped[str | None]
    notification_kind: Mapped[str | None]
    created_at: Mapped[datetime]
