"""The interface to a push service."""

from collections.abc import Sequence
from typing import Literal, NamedTuple, Protocol

# `deferred` means that the service certainly did not take the message, so it can be sent again.
PushStatus = Literal["accepted", "unregistered", "deferred", "failed"]


class PushMessage(NamedTuple):
    push_token: str
    title: str
    body: str
    url: str
    ttl_seconds: int


class PushTicket(NamedTuple):
    status: PushStatus
    id: str | None = None


class PushSender(Protocol):
    async def send_messages(self, messages: Sequence[PushMessage]) -> list[PushTicket]:
        """Return one ticket for each message, in order."""

    async def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, PushStatus]:
        """Return the final status of each ticket whose receipt is available, by ticket id."""
