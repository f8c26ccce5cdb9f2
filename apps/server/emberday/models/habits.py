import datetime as dt
from uuid import UUID

from sqlalchemy import ARRAY, Index, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from emberday.models.base import JsonObject, SyncedModel, create_sync_index, reference_own_row


class Routine(SyncedModel):
    __tablename__ = "routines"
    __table_args__ = (create_sync_index(),)

    name: Mapped[str]
    kind: Mapped[str]
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    rest_days_per_week: Mapped[int]
    schedule_history: Mapped[list[JsonObject]]
    pause_ranges: Mapped[list[JsonObject]]
    display_group: Mapped[str | None]
    sort_order: Mapped[int]
    end_date: Mapped[dt.date | None]
    created_at: Mapped[dt.datetime]


class Goal(SyncedModel):
    __tablename__ = "goals"
    __table_args__ = (create_sync_index(),)

    title: Mapped[str]
    target_date: Mapped[dt.date | None]
    archived: Mapped[bool]


class Task(SyncedModel):
    __tablename__ = "tasks"
    __table_args__ = (
        create_sync_index(),
        reference_own_row("routine_id", "routines"),
        reference_own_row("goal_id", "goals"),
    )

    routine_id: Mapped[UUID]
    routine_history: Mapped[list[JsonObject]]
    goal_id: Mapped[UUID | None]
    title: Mapped[str]
    reminder_time: Mapped[str | None]
    sort_order: Mapped[int]
    start_date: Mapped[dt.date]
    end_date: Mapped[dt.date | None]


class Subtask(SyncedModel):
    __tablename__ = "subtasks"
    __table_args__ = (create_sync_index(), reference_own_row("task_id", "tasks"))

    task_id: Mapped[UUID]
    title: Mapped[str]
    done_on: Mapped[dt.date | None]
    sort_order: Mapped[int]


class Completion(SyncedModel):
    __tablename__ = "completions"
    __table_args__ = (
        create_sync_index(),
        reference_own_row("task_id", "tasks"),
        Index(None, "user_id", "date", "task_id", unique=True),
    )

    task_id: Mapped[UUID]
    date: Mapped[dt.date]
    status: Mapped[str]
    completed_at: Mapped[dt.datetime]
    source: Mapped[str]
    note: Mapped[str | None]
    xp: Mapped[int]
