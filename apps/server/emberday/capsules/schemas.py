from datetime import date, datetime
from typing import Annotated

from pydantic import Field

from emberday.schemas import CalendarDate, Timestamp, limit_text
from emberday.sync.base import RowPayload, SyncedRow

MAX_BODY_LENGTH = 5_000


class TimeCapsulePayload(RowPayload):
    body: Annotated[str, limit_text(1, MAX_BODY_LENGTH)]
    open_on: CalendarDate
    created_at: Timestamp


class TimeCapsuleRow(SyncedRow):
    """`body` is null until the capsule is opened."""

    body: str | None
    sealed_body: str | None = Field(default=None, exclude=True)
    open_on: date
    created_at: datetime
    opened: bool = False
