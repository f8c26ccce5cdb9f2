from fastapi import APIRouter

from emberday.accounts.dependencies import CurrentCaller
from emberday.deletion.service import schedule_erasure
from emberday.dependencies import DatabaseSession, Now

router = APIRouter(tags=["deletion"])


@router.post("/account/deletion-request", status_code=204)
async def request_deletion(caller: CurrentCaller, session: DatabaseSession, now: Now) -> None:
    """End every session, and erase the account in 29 days unless the user signs in again."""
    await schedule_erasure(session, caller.user_id, now)
