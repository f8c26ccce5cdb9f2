from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from emberday.capsules.schemas import TimeCapsuleRow
from emberday.errors import ConflictError, ErrorCode, NotFoundError
from emberday.sync.tables import TIME_CAPSULES
from emberday.sync.user_rows import edit_user_rows


async def unseal_capsule(
    session: AsyncSession, user_id: UUID, capsule_id: UUID, now: datetime
) -> TimeCapsuleRow:
    """Move `sealed_body` to `body`, from where it syncs to every device."""
    async with edit_user_rows(session, user_id, now) as rows:
        await rows.load(TIME_CAPSULES, [capsule_id])
        capsule = rows.require(TIME_CAPSULES, capsule_id)
        if capsule.deleted_at:
            raise NotFoundError(ErrorCode.NOT_FOUND, f"Capsule {capsule_id} is deleted.")
        if capsule.opened:
            return capsule
        if capsule.open_on > rows.today:
            raise ConflictError(
                ErrorCode.CAPSULE_SEALED, f"openOn {capsule.open_on} is after {rows.today}."
            )
        opened_capsule = capsule.model_copy(
            update={"body": capsule.sealed_body, "sealed_body": None, "opened": True}
        )
        rows.put(TIME_CAPSULES, opened_capsule)
    return opened_capsule
