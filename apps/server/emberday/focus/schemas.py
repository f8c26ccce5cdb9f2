from typing import Annotated

from pydantic import Field

from emberday.schemas import Timestamp, limit_text
from emberday.sync.base import RowPayload, SyncedRow


class FocusSessionPayload(RowPayload):
    work_min: int = Field(ge=1, le=180)
    break_min: int = Field(ge=1, le=60)
    sound: Annotated[str, limit_text(1, 40)]
    started_at: Timestamp
    ended_at: Timestamp | None = None
    completed_cycles: int = Field(ge=0, le=1_000)


class FocusSessionRow(FocusSessionPayload, SyncedRow):
    pass
