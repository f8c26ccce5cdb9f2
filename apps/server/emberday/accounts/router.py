from fastapi import APIRouter

from emberday.accounts.dependencies import CurrentCaller
from emberday.accounts.schemas import SignInRequest, SignInResponse
from emberday.accounts.service import sign_in_user
from emberday.accounts.sessions import revoke_session
from emberday.dependencies import AppServices, DatabaseSession, Now

router = APIRouter(tags=["accounts"])


@router.post("/auth/session")
async def create_session(
    body: SignInRequest, services: AppServices, session: DatabaseSession, now: Now
) -> SignInResponse:
    """Exchange the provider's ID token for a session token, and cancel a pending deletion."""
    identity = await services.identity_verifier.verify_id_token(body.id_token)
    return await sign_in_user(session, identity, now)


@router.delete("/auth/session", status_code=204)
async def delete_session(caller: CurrentCaller, session: DatabaseSession) -> None:
    """Sign out, which also removes the session's push token."""
    await revoke_session(session, caller.token_hash)
