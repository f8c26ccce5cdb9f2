"""The adapter for Expo's push API."""

import asyncio
import logging
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from typing import Literal

import httpx
from pydantic import BaseModel, Field, JsonValue, SecretStr, ValidationError

from emberday.notifications.sender import PushMessage, PushStatus, PushTicket
from emberday.settings import EnvironmentSettings

logger = logging.getLogger(__name__)

ANDROID_CHANNEL_ID = "coach"
MAX_MESSAGES_PER_REQUEST = 100
REQUEST_TIMEOUT_SECONDS = 15
RETRY_DELAYS_SECONDS = (1, 2, 4)


class ExpoSettings(EnvironmentSettings):
    expo_push_url: str = Field(default="https://exp.host/--/api/v2/push", pattern=r"^https?://")
    expo_access_token: SecretStr | None = None


class _Result(BaseModel):
    """A ticket or a receipt."""

    status: Literal["ok", "error"]
    id: str | None = None
    details: dict[str, JsonValue] = {}


class _TicketsResponse(BaseModel):
    data: list[_Result]


class _ReceiptsResponse(BaseModel):
    data: dict[str, _Result]


class ExpoPushSender:
    def __init__(self, client: httpx.AsyncClient) -> None:
        self._client = client

    async def send_messages(self, messages: Sequence[PushMessage]) -> list[PushTicket]:
        tickets = []
        for start in range(0, len(messages), MAX_MESSAGES_PER_REQUEST):
            tickets += await self._send_batch(messages[start : start + MAX_MESSAGES_PER_REQUEST])
        return tickets

    async def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, PushStatus]:
        try:
            content = await self._post_json("/getReceipts", {"ids": list(ticket_ids)})
            receipts = _ReceiptsResponse.model_validate_json(content).data
        except (httpx.HTTPError, ValidationError) as error:
            _log_failure(error)
            return {}
        return {ticket_id: _read_status(receipt) for ticket_id, receipt in receipts.items()}

    async def _send_batch(self, messages: Sequence[PushMessage]) -> list[PushTicket]:
        try:
            content = await self._post_json("/send", list(map(_serialize_message, messages)))
            tickets = _TicketsResponse.model_validate_json(content).data
        except (httpx.HTTPError, ValidationError) as error:
            # One token from another Expo project fails the whole request, so bisect it.
            if _is_project_conflict(error) and len(messages) > 1:
                middle_index = len(messages) // 2
                first_tickets = await self._send_batch(messages[:middle_index])
                return first_tickets + await self._send_batch(messages[middle_index:])
            _log_failure(error)
            ticket = PushTicket("deferred" if _is_safe_to_resend(error) else "failed")
            return [ticket] * len(messages)
        return [PushTicket(_read_status(ticket), ticket.id) for ticket in tickets]

    async def _post_json(self, path: str, body: JsonValue) -> bytes:
        response = await self._client.post(path, json=body)
        for delay_seconds in RETRY_DELAYS_SECONDS:
            if not _is_retryable(response):
                break
            await asyncio.sleep(delay_seconds)
            response = await self._client.post(path, json=body)
        return response.raise_for_status().content


@asynccontextmanager
async def open_expo_sender(settings: ExpoSettings) -> AsyncIterator[ExpoPushSender]:
    token = settings.expo_access_token
    async with httpx.AsyncClient(
        base_url=settings.expo_push_url,
        headers={"Authorization": f"Bearer {token.get_secret_value()}"} if token else {},
        timeout=REQUEST_TIMEOUT_SECONDS,
    ) as client:
        yield ExpoPushSender(client)


def _serialize_message(message: PushMessage) -> JsonValue:
    return {
        "to": message.push_token,
        "title": message.title,
        "body": message.body,
        "data": {"url": message.url},
        "ttl": message.ttl_seconds,
        "channelId": ANDROID_CHANNEL_ID,
        "sound": "default",
        # Android holds a message of normal priority while the device sleeps, which can exceed ttl.
        "priority": "high",
    }


def _read_status(result: _Result) -> PushStatus:
    if result.status == "ok":
        return "accepted"
    error_code = result.details.get("error")
    if error_code == "DeviceNotRegistered":
        return "unregistered"
    logger.warning("Expo could not deliver a message: %s", error_code)
    return "failed"


def _is_retryable(response: httpx.Response) -> bool:
    return response.status_code == httpx.codes.TOO_MANY_REQUESTS or response.is_server_error


def _is_project_conflict(error: Exception) -> bool:
    return (
        isinstance(error, httpx.HTTPStatusError)
        and "PUSH_TOO_MANY_EXPERIENCE_IDS" in error.response.text
    )


def _is_safe_to_resend(error: Exception) -> bool:
    """A request whose response was lost may have been delivered, so it is not safe."""
    if isinstance(error, httpx.HTTPStatusError):
        return _is_retryable(error.response)
    return isinstance(error, httpx.ConnectError | httpx.ConnectTimeout)


def _log_failure(error: Exception) -> None:
    """Omit the response body, which can hold push tokens."""
    if isinstance(error, httpx.HTTPStatusError):
        logger.warning("Expo request failed: status %d", error.response.status_code)
    else:
        logger.warning("Expo request failed: %s", type(error).__name__)
