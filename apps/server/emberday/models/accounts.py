from datetime import date, datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from emberday.models.base import Base, SyncedModel, UserId


class User(Base):
    __tablename__ = "users"
    __table_args__ = (UniqueConstraint("issuer", "subject"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    issuer: Mapped[str]
    subject: Mapped[str]
    created_at: Mapped[datetime]


class AuthSession(Base):
    __tablename__ = "auth_sessions"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    last_used_at: Mapped[datetime]
    push_token: Mapped[str | None] = mapped_column(unique=True)


class Profile(SyncedModel):
    __tablename__ = "profiles"

    display_name: Mapped[str]
    timezone: Mapped[str]
    coach_personality: Mapped[str]
    share_schedule: Mapped[bool]
    show_on_global_leaderboard: Mapped[bool]
    theme: Mapped[str]
    color_scheme: Mapped[str]
    notify_streak_risk: Mapped[bool]
    notify_progress: Mapped[bool]
    onboarded_at: Mapped[datetime | None]
    friend_code: Mapped[str] = mapped_column(unique=True)
    xp: Mapped[int]
    level: Mapped[int]
    pro_until: Mapped[datetime | None]
    completion_count: Mapped[int]
    weekly_xp: Mapped[int]
    weekly_xp_start_date: Mapped[date | None]
    achievement_progress: Mapped[dict[str, int]] = mapped_column(JSONB)
    deletion_requested_at: Mapped[datetime | None]


# A pending deletion hides a user from everyone, and stops their notifications.
IS_ACTIVE_PROFILE = Profile.deletion_requested_at.is_(None)
