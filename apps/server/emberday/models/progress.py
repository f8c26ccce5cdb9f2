from datetime import date, datetime
from uuid import UUID

from sqlalchemy.orm import Mapped

from emberday.models.base import JsonObject, SyncedModel, create_sync_index, reference_own_row


class Streak(SyncedModel):
    __tablename__ = "streaks"
    __table_args__ = (create_sync_index(), reference_own_row("routine_id", "routines"))

    routine_id: Mapped[UUID]
    current: Mapped[int]
    best: Mapped[int]
    last_date: Mapped[date | None]
    checkpoint: Mapped[JsonObject | None]


class UserAchievement(SyncedModel):
    __tablename__ = "user_achievements"
    __table_args__ = (create_sync_index(),)

    code: Mapped[str]
    unlocked_at: Mapped[datetime]
