from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from emberday.accounts.dependencies import CurrentCaller
from emberday.capsules.schemas import TimeCapsuleRow
from emberday.capsules.service import unseal_capsule
from emberday.dependencies import DatabaseSession, Now

router = APIRouter(tags=["capsules"])


@router.post("/time-capsules/{id}/open")
async def open_time_capsule(
    capsule_id: Annotated[UUID, Path(alias="id")],
    caller: CurrentCaller,
    session: DatabaseSession,
    now: Now,
) -> TimeCapsuleRow:
    """Return the capsule with its body, from `openOn` in the profile's time zone."""
    return await unseal_capsule(session, caller.user_id, capsule_id, now)
