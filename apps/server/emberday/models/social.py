"""Friendships, challenges and reports."""

from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, CheckConstraint, DateTime, ForeignKey, Index, Uuid, and_
from sqlalchemy.orm import Mapped, mapped_column

from emberday.models.accounts import IS_ACTIVE_PROFILE, Profile
from emberday.models.base import Base, UserId, reference_own_row

IS_ON_GLOBAL_LEADERBOARD = and_(Profile.show_on_global_leaderboard, IS_ACTIVE_PROFILE)
# Not a covering index: every push rewrites a profile, so an index-only count of higher scores
# would visit most table pages anyway, and in random order.
Index(
    "ix_profiles_global_leaderboard",
    Profile.weekly_xp_start_date,
    Profile.weekly_xp,
    postgresql_where=IS_ON_GLOBAL_LEADERBOARD,
)


class Friendship(Base):
    __tablename__ = "friendships"
    __table_args__ = (CheckConstraint("user_a_id < user_b_id", name="ordered_pair"),)

    user_a_id: Mapped[UserId] = mapped_column(primary_key=True)
    user_b_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[datetime]


class Block(Base):
    __tablename__ = "blocks"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    blocked_user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[datetime]


class CodeAttemptLog(Base):
    """When a user last entered friend or invite codes that matched nothing."""

    __tablename__ = "code_attempt_logs"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    failure_timestamps: Mapped[list[datetime]] = mapped_column(ARRAY(DateTime(timezone=True)))


class Challenge(Base):
    __tablename__ = "challenges"
    __table_args__ = (CheckConstraint("start_date <= end_date", name="ordered_dates"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    title: Mapped[str]
    goal_text: Mapped[str]
    metric: Mapped[str]
    scope: Mapped[str]
    target: Mapped[int]
    timezone: Mapped[str]
    start_date: Mapped[date]
    end_date: Mapped[date]
    # The midnight after `end_date` in `timezone`, so that SQL needs no time zone data.
    ends_at: Mapped[datetime]
    ended_early_at: Mapped[datetime | None]
    invite_code: Mapped[str] = mapped_column(unique=True)


class Membership(Base):
    __tablename__ = "challenge_members"

    challenge_id: Mapped[UUID] = mapped_column(
        ForeignKey("challenges.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    joined_at: Mapped[datetime]
    # In the member's time zone at `joined_at`.
    join_date: Mapped[date]
    task_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    progress: Mapped[int] = mapped_column(default=0)


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        reference_own_row("chat_message_id", "chat_messages"),
        CheckConstraint("num_nonnulls(reported_user_id, chat_message_id) = 1", name="one_subject"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId] = mapped_column(index=True)
    reported_user_id: Mapped[UserId | None] = mapped_column(index=True)
    chat_message_id: Mapped[UUID | None]
    # The display name or the reply at `created_at`, because a name can change afterwards.
    reported_text: Mapped[str]
    reason: Mapped[str]
    details: Mapped[str | None]
    created_at: Mapped[datetime]
