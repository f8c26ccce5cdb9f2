"""Stores an exchange: one user message and the coach messages that answer it."""

from datetime import datetime
from uuid import UUID, uuid5

from emberday.coach.actions import MAX_ACTION_COUNT, describe_action
from emberday.coach.context import CoachContext
from emberday.coach.engine import ReplyPart
from emberday.coach.schemas import CREATED_AT_STEP, ChatMessageRow, CoachAction, CoachMessageRequest
from emberday.errors import ErrorCode, InvalidInputError
from emberday.sync.tables import CHAT_MESSAGES
from emberday.sync.user_rows import UserRows


async def load_exchange(rows: UserRows, message_id: UUID) -> list[ChatMessageRow]:
    """Return the stored exchange in order, or an empty list."""
    reply_ids = [_get_reply_id(message_id, index) for index in range(MAX_ACTION_COUNT)]
    exchange = await rows.load(CHAT_MESSAGES, [message_id, *reply_ids])
    if exchange and (exchange[0].id, exchange[0].role) != (message_id, "user"):
        raise InvalidInputError(ErrorCode.INVALID_REQUEST, "id collides with another message.")
    return exchange


def build_exchange(
    context: CoachContext, message: CoachMessageRequest, parts: list[ReplyPart], sent_at: datetime
) -> list[ChatMessageRow]:
    """Build the user's row, and one coach row per action. The first holds the reply's text."""
    text = "".join(part for part in parts if isinstance(part, str)).strip()
    actions: list[CoachAction | None] = [part for part in parts if not isinstance(part, str)]
    user_row = ChatMessageRow(
        id=message.id, role="user", text=message.text, created_at=sent_at, updated_at=sent_at
    )
    coach_rows = [
        ChatMessageRow(
            id=_get_reply_id(message.id, index),
            role="coach",
            text=describe_action(context, action) if action and index > 0 else text,
            action=action,
            action_state="proposed" if action else None,
            created_at=sent_at + CREATED_AT_STEP * (index + 1),
            updated_at=sent_at,
        )
        for index, action in enumerate(actions or [None])
    ]
    return [user_row, *coach_rows]


def _get_reply_id(message_id: UUID, index: int) -> UUID:
    return uuid5(message_id, f"reply {index}")
