from fastapi import APIRouter

from emberday.accounts.dependencies import CurrentCaller
from emberday.dependencies import DatabaseSession
from emberday.notifications.schemas import PushTokenRequest
from emberday.notifications.tokens import assign_push_token

router = APIRouter(tags=["notifications"])


@router.put("/auth/session/push-token", status_code=204)
async def set_push_token(
    body: PushTokenRequest, caller: CurrentCaller, session: DatabaseSession
) -> None:
    """Set the token at which this session receives coach notifications. Null removes it."""
    await assign_push_token(session, caller.token_hash, body.push_token)
