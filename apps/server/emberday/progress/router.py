from fastapi import APIRouter

from emberday.accounts.dependencies import CurrentCaller
from emberday.dependencies import DatabaseSession
from emberday.progress.achievements import list_achievement_progress
from emberday.progress.schemas import AchievementList

router = APIRouter(tags=["progress"])


@router.get("/achievements")
async def list_achievements(caller: CurrentCaller, session: DatabaseSession) -> AchievementList:
    """Return the catalogue with the caller's progress."""
    return AchievementList(achievements=await list_achievement_progress(session, caller.user_id))
