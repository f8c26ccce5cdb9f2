from fastapi import APIRouter

from emberday.accounts.dependencies import CurrentCaller
from emberday.dependencies import DatabaseSession, Now
from emberday.leaderboards.schemas import Leaderboard
from emberday.leaderboards.service import fetch_friends_leaderboard, fetch_global_leaderboard

router = APIRouter(prefix="/leaderboards", tags=["leaderboards"])


@router.get("/global")
async def get_global_leaderboard(
    caller: CurrentCaller, session: DatabaseSession, now: Now
) -> Leaderboard:
    """Return the top 100 of the users who earned XP this week and have not opted out."""
    return await fetch_global_leaderboard(session, caller.user_id, now)


@router.get("/friends")
async def get_friends_leaderboard(
    caller: CurrentCaller, session: DatabaseSession, now: Now
) -> Leaderboard:
    """Return the top 100 of the caller and their friends, including those with no XP this week."""
    return await fetch_friends_leaderboard(session, caller.user_id, now)
