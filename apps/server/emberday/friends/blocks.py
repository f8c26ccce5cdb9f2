from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from emberday.friends.queries import fetch_other_user_name
from emberday.friends.schemas import NamedUser
from emberday.friends.service import delete_friendship
from emberday.models.accounts import IS_ACTIVE_PROFILE, Profile
from emberday.models.social import Block
from emberday.sync.user_rows import lock_profiles


async def create_block(
    session: AsyncSession, user_id: UUID, blocked_user_id: UUID, now: datetime
) -> NamedUser:
    display_name = await fetch_other_user_name(session, user_id, blocked_user_id)
    await lock_profiles(session, user_id, blocked_user_id)
    await delete_friendship(session, user_id, blocked_user_id)
    await session.execute(
        insert(Block)
        .values(user_id=user_id, blocked_user_id=blocked_user_id, created_at=now)
        .on_conflict_do_nothing()
    )
    return NamedUser(user_id=blocked_user_id, display_name=display_name)


async def delete_block(session: AsyncSession, user_id: UUID, blocked_user_id: UUID) -> None:
    await session.execute(delete(Block).filter_by(user_id=user_id, blocked_user_id=blocked_user_id))


async def fetch_blocked_users(session: AsyncSession, user_id: UUID) -> list[NamedUser]:
    rows = await session.execute(
        select(Profile.user_id, Profile.display_name)
        .join(Block, Block.blocked_user_id == Profile.user_id)
        .where(Block.user_id == user_id, IS_ACTIVE_PROFILE)
        .order_by(Block.created_at.desc())
    )
    return [NamedUser(**row._asdict()) for row in rows]
