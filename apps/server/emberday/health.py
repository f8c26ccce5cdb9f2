from fastapi import APIRouter
from sqlalchemy import select

from emberday.dependencies import DatabaseSession
from emberday.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: str = "ok"


@router.get("/health")
async def check_health(session: DatabaseSession) -> Health:
    """Succeed when the database answers."""
    await session.execute(select(1))
    return Health()
