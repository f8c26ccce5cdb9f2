from typing import Literal, Self
from uuid import UUID

from pydantic import model_validator

from emberday.schemas import ApiModel, Note


class ReportRequest(ApiModel):
    """Exactly one of `userId` and `chatMessageId` is set."""

    user_id: UUID | None = None
    chat_message_id: UUID | None = None
    reason: Literal["spam", "harassment", "offensive", "harmful", "inaccurate", "other"]
    details: Note | None = None

    @model_validator(mode="after")
    def check_one_subject(self) -> Self:
        if (self.user_id is None) == (self.chat_message_id is None):
            raise ValueError("exactly one of userId and chatMessageId must be set")
        return self
