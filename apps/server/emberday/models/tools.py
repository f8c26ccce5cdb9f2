"""Focus sessions, experiments, reviews and time capsules."""

import datetime as dt
from uuid import UUID

from sqlalchemy.orm import Mapped

from emberday.models.base import JsonObject, SyncedModel, create_sync_index, reference_own_row


class FocusSession(SyncedModel):
    __tablename__ = "focus_sessions"
    __table_args__ = (create_sync_index(),)

    work_min: Mapped[int]
    break_min: Mapped[int]
    sound: Mapped[str]
    started_at: Mapped[dt.datetime]
    ended_at: Mapped[dt.datetime | None]
    completed_cycles: Mapped[int]


class Experiment(SyncedModel):
    __tablename__ = "experiments"
    __table_args__ = (create_sync_index(), reference_own_row("task_id", "tasks"))

    task_id: Mapped[UUID]
    variant_a: Mapped[str]
    variant_b: Mapped[str]
    days: Mapped[int]
    status: Mapped[str]
    insight: Mapped[str | None]
    result: Mapped[JsonObject | None]
    created_at: Mapped[dt.datetime]


class ExperimentLog(SyncedModel):
    __tablename__ = "experiment_logs"
    __table_args__ = (create_sync_index(), reference_own_row("experiment_id", "experiments"))

    experiment_id: Mapped[UUID]
    date: Mapped[dt.date]
    variant: Mapped[str]
    score: Mapped[int]


class Review(SyncedModel):
    __tablename__ = "reviews"
    __table_args__ = (create_sync_index(),)

    period: Mapped[str]
    start_date: Mapped[dt.date]
    stats: Mapped[JsonObject]
    ai_summary: Mapped[str | None]


class TimeCapsule(SyncedModel):
    __tablename__ = "time_capsules"
    __table_args__ = (create_sync_index(),)

    body: Mapped[str | None]
    sealed_body: Mapped[str | None]
    open_on: Mapped[dt.date]
    created_at: Mapped[dt.datetime]
    opened: Mapped[bool]
