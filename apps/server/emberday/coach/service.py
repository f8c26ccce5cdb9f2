"""Answers a message in two short transactions, with no connection held between them."""

import logging
from collections.abc import AsyncGenerator
from contextlib import aclosing
from dataclasses import dataclass
from datetime import datetime

from anyio import CancelScope
from fastapi.sse import ServerSentEvent
from sqlalchemy.ext.asyncio import AsyncSession

from emberday.accounts.sessions import Caller
from emberday.coach.allowance import charge_message, fetch_allowance, refund_message
from emberday.coach.context import CoachContext
from emberday.coach.context_queries import fetch_coach_context
from emberday.coach.engine import CoachEngineError
from emberday.coach.exchanges import build_exchange, load_exchange
from emberday.coach.reply import stream_checked_reply
from emberday.coach.safety import mentions_self_harm
from emberday.coach.schemas import (
    ChatMessageRow,
    CoachDeltaEvent,
    CoachDoneEvent,
    CoachFailureEvent,
    CoachMessageRequest,
)
from emberday.errors import ErrorCode
from emberday.services import Services
from emberday.sync.tables import CHAT_MESSAGES
from emberday.sync.user_rows import UserRows, edit_user_rows

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PendingMessage:
    caller: Caller
    message: CoachMessageRequest
    context: CoachContext
    sent_at: datetime


async def accept_message(
    session: AsyncSession, caller: Caller, message: CoachMessageRequest, now: datetime
) -> PendingMessage | CoachDoneEvent:
    """Charge a new message to the allowance, or return the stored result of a repeated one."""
    async with edit_user_rows(session, caller.user_id, now) as rows:
        if exchange := await load_exchange(rows, message.id):
            return await _build_done_event(rows, caller, exchange)
        # Someone in crisis must get the helplines, never the Paywall.
        if not mentions_self_harm(message.text):
            await charge_message(rows, caller, message)
        return PendingMessage(caller, message, await fetch_coach_context(rows), now)


async def stream_events(
    services: Services, pending: PendingMessage
) -> AsyncGenerator[ServerSentEvent]:
    """Stream and store the reply. Refund the message after a failure or a disconnect."""
    context, message = pending.context, pending.message
    reply = stream_checked_reply(
        services.coach_engine, context, message.text, services.coach_deadline_seconds
    )
    parts = []
    done_event = None
    try:
        async with aclosing(reply):
            async for part in reply:
                parts.append(part)
                if isinstance(part, str):
                    yield ServerSentEvent(event="delta", data=CoachDeltaEvent(text=part))
        exchange = build_exchange(context, message, parts, pending.sent_at)
        # A disconnect cancels this generator, which must not interrupt either transaction.
        with CancelScope(shield=True):
            done_event = await _commit_exchange(services, pending, exchange)
    except CoachEngineError as error:
        logger.warning("The coach engine failed: %s", error)
    except Exception:
        # The status line has been sent, so the app's error handlers cannot report this.
        logger.exception("The coach reply failed.")
    finally:
        if done_event is None:
            with CancelScope(shield=True):
                await _commit_refund(services, pending)

    if done_event:
        yield ServerSentEvent(event="done", data=done_event)
    else:
        failure_event = CoachFailureEvent(code=ErrorCode.COACH_UNAVAILABLE)
        yield ServerSentEvent(event="failure", data=failure_event)


async def _commit_exchange(
    services: Services, pending: PendingMessage, exchange: list[ChatMessageRow]
) -> CoachDoneEvent:
    async with (
        services.session_factory.begin() as session,
        edit_user_rows(session, pending.caller.user_id, services.clock.get_now()) as rows,
    ):
        # A concurrent attempt with the same id may have finished first.
        stored_exchange = await load_exchange(rows, pending.message.id)
        if not stored_exchange:
            for row in exchange:
                rows.put(CHAT_MESSAGES, row)
        return await _build_done_event(rows, pending.caller, stored_exchange or exchange)


async def _commit_refund(services: Services, pending: PendingMessage) -> None:
    async with (
        services.session_factory.begin() as session,
        edit_user_rows(session, pending.caller.user_id, services.clock.get_now()) as rows,
    ):
        await refund_message(rows, pending.message)


async def _build_done_event(
    rows: UserRows, caller: Caller, exchange: list[ChatMessageRow]
) -> CoachDoneEvent:
    allowance = await fetch_allowance(rows.session, caller, rows.now)
    return CoachDoneEvent(
        messages=exchange, remaining_message_count=allowance.remaining_message_count
    )
