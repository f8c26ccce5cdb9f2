from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from emberday.accounts.sessions import Caller, authenticate_token
from emberday.dependencies import DatabaseSession, Now
from emberday.errors import ErrorCode, ForbiddenError, UnauthorizedError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def authenticate_caller(
    credentials: BearerCredentials, session: DatabaseSession, now: Now
) -> Caller:
    if credentials is None:
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "The bearer token is missing.")
    return await authenticate_token(session, credentials.credentials, now)


CurrentCaller = Annotated[Caller, Depends(authenticate_caller)]


async def require_pro(caller: CurrentCaller) -> Caller:
    if not caller.is_pro:
        raise ForbiddenError(ErrorCode.PRO_REQUIRED, "This route requires a Pro account.")
    return caller


ProCaller = Annotated[Caller, Depends(require_pro)]
