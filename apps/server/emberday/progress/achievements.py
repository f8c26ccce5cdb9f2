from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from emberday.models.accounts import Profile
from emberday.progress.catalogue import ACHIEVEMENTS, AchievementMetric
from emberday.progress.schemas import AchievementProgress, UserAchievementRow
from emberday.sync.tables import USER_ACHIEVEMENTS
from emberday.sync.user_rows import UserRows


def record_achievement_progress(rows: UserRows, metric: AchievementMetric, value: int) -> None:
    """Keep the highest `value` of `metric`, and unlock each achievement that it newly reaches."""
    progress = rows.profile.achievement_progress
    previous_value = progress.get(metric, 0)
    if value <= previous_value:
        return
    rows.update_profile(achievement_progress={**progress, metric: value})
    for achievement in ACHIEVEMENTS:
        if achievement.metric == metric and previous_value < achievement.target <= value:
            unlocked = UserAchievementRow(
                id=uuid5(rows.user_id, achievement.code),
                code=achievement.code,
                unlocked_at=rows.now,
                updated_at=rows.now,
            )
            rows.put(USER_ACHIEVEMENTS, unlocked)


async def list_achievement_progress(
    session: AsyncSession, user_id: UUID
) -> list[AchievementProgress]:
    statement = select(Profile.achievement_progress).filter_by(user_id=user_id)
    progress = (await session.scalars(statement)).one()
    unlocked_at_by_code = {
        row.code: row.unlocked_at for row in await USER_ACHIEVEMENTS.fetch_rows(session, user_id)
    }
    return [
        AchievementProgress(
            **achievement._asdict(),
            progress=min(progress.get(achievement.metric, 0), achievement.target),
            unlocked_at=unlocked_at_by_code.get(achievement.code),
        )
        for achievement in ACHIEVEMENTS
    ]
