from typing import Literal

from fastapi import APIRouter, Response

from emberday.accounts.dependencies import CurrentCaller
from emberday.dependencies import DatabaseSession, Now
from emberday.schemas import Timestamp
from emberday.sync.pull import fetch_page_json
from emberday.sync.push import apply_operations
from emberday.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("/push")
async def push_operations(
    body: PushRequest, caller: CurrentCaller, session: DatabaseSession, now: Now
) -> PushResponse:
    """Apply operations in order. An invalid one is rejected alone."""
    results = await apply_operations(session, caller.user_id, body.operations, now)
    return PushResponse(results=results, server_time=now)


@router.get("/pull", response_model=PullResponse)
async def pull_changes(
    caller: CurrentCaller, session: DatabaseSession, now: Now, since: Timestamp | Literal[""] = ""
) -> Response:
    """Return the rows changed after the cursor `since`, or all rows if it is empty."""
    page_json = await fetch_page_json(session, caller.user_id, since or None, now)
    return Response(page_json, media_type="application/json")
