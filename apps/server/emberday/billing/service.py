from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from emberday.accounts.schemas import ProfileRow
from emberday.billing.plan import is_pro
from emberday.sync.user_rows import edit_user_rows


async def set_pro_until(
    session: AsyncSession, user_id: UUID, pro_until: datetime, now: datetime
) -> ProfileRow:
    async with edit_user_rows(session, user_id, now) as rows:
        rows.update_profile(pro_until=pro_until, plan="pro" if is_pro(pro_until, now) else "free")
    return rows.profile
