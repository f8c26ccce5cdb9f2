from collections.abc import AsyncIterator
from contextlib import aclosing
from typing import Annotated

from fastapi import APIRouter, Depends
from fastapi.sse import EventSourceResponse, ServerSentEvent

from emberday.accounts.dependencies import CurrentCaller
from emberday.coach.allowance import fetch_allowance
from emberday.coach.schemas import (
    CoachAllowance,
    CoachDeltaEvent,
    CoachDoneEvent,
    CoachFailureEvent,
    CoachMessageRequest,
)
from emberday.coach.service import PendingMessage, accept_message, stream_events
from emberday.dependencies import AppServices, DatabaseSession, Now

router = APIRouter(prefix="/coach", tags=["coach"])

# FastAPI would publish the app-wide error model under the route's own media type.
_JSON_ERROR_RESPONSE = {
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorBody"}}}
}


async def accept_request(
    body: CoachMessageRequest, caller: CurrentCaller, session: DatabaseSession, now: Now
) -> PendingMessage | CoachDoneEvent:
    """A dependency, because an error raised inside the stream could not set the status."""
    return await accept_message(session, caller, body, now)


@router.post(
    "/messages",
    response_class=EventSourceResponse,
    responses={
        200: {"model": CoachDeltaEvent | CoachDoneEvent | CoachFailureEvent},
        "4XX": _JSON_ERROR_RESPONSE,
        "5XX": _JSON_ERROR_RESPONSE,
    },
)
async def send_coach_message(
    accepted: Annotated[PendingMessage | CoachDoneEvent, Depends(accept_request)],
    services: AppServices,
) -> AsyncIterator[ServerSentEvent]:
    """Stream any number of `delta` events, then one `done` or one `failure`."""
    if isinstance(accepted, CoachDoneEvent):
        yield ServerSentEvent(event="done", data=accepted)
        return
    async with aclosing(stream_events(services, accepted)) as events:
        async for event in events:
            yield event


@router.get("/allowance")
async def get_coach_allowance(
    caller: CurrentCaller, session: DatabaseSession, now: Now
) -> CoachAllowance:
    return await fetch_allowance(session, caller, now)
