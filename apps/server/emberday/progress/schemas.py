import datetime as dt
from uuid import UUID

from pydantic import Field

from emberday.progress.catalogue import AchievementMetric
from emberday.schemas import ApiModel
from emberday.sync.base import SyncedRow


class StreakValue(ApiModel):
    current: int = 0
    best: int = 0
    last_date: dt.date | None = None


class StreakCheckpoint(ApiModel):
    """The streak at the end of `date`, valid while the schedule has the same `schedule_hash`."""

    date: dt.date
    schedule_hash: str
    streak: StreakValue


class StreakRow(StreakValue, SyncedRow):
    """The streak as of the last push that touched the routine. `id` equals `routineId`."""

    routine_id: UUID
    checkpoint: StreakCheckpoint | None = Field(default=None, exclude=True)


class UserAchievementRow(SyncedRow):
    code: str
    unlocked_at: dt.datetime


class AchievementProgress(ApiModel):
    code: str
    title: str
    rule: str
    metric: AchievementMetric
    target: int
    progress: int
    unlocked_at: dt.datetime | None


class AchievementList(ApiModel):
    achievements: list[AchievementProgress]
