from fastapi import APIRouter

from emberday.accounts.dependencies import CurrentCaller
from emberday.dependencies import DatabaseSession, Now
from emberday.reports.schemas import ReportRequest
from emberday.reports.service import save_report

router = APIRouter(tags=["reports"])


@router.post("/reports", status_code=204)
async def create_report(
    body: ReportRequest, caller: CurrentCaller, session: DatabaseSession, now: Now
) -> None:
    """Report a user, or one of the caller's coach replies, at most 20 times in 24 hours."""
    await save_report(session, caller.user_id, body, now)
