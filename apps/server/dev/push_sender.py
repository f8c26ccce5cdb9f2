"""The stand-in for the push service."""

from collections.abc import Sequence
from datetime import datetime
from uuid import uuid4

from emberday.clock import Clock
from emberday.notifications.sender import PushMessage, PushStatus, PushTicket
from emberday.schemas import ApiModel


class RecordedNotification(ApiModel):
    push_token: str
    title: str
    body: str
    url: str
    ttl_seconds: int
    sent_at: datetime


class RecordingPushSender:
    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self.notifications: list[RecordedNotification] = []

    async def send_messages(self, messages: Sequence[PushMessage]) -> list[PushTicket]:
        sent_at = self._clock.get_now()
        for message in messages:
            self.notifications.append(RecordedNotification(**message._asdict(), sent_at=sent_at))
        return [PushTicket("accepted", str(uuid4())) for _ in messages]

    async def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, PushStatus]:
        return dict.fromkeys(ticket_ids, "accepted")
