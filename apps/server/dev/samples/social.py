from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession


async def add_social_samples(
    session: AsyncSession, free_user_id: UUID, pro_user_id: UUID, now: datetime
) -> None:
    """Add the social data of the sample accounts."""
