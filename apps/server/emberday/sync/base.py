from datetime import datetime
from typing import Literal, NamedTuple
from uuid import UUID

from pydantic import Field

from emberday.schemas import ApiModel, Timestamp

TableName = Literal[
    "profiles",
    "routines",
    "goals",
    "tasks",
    "subtasks",
    "completions",
    "focusSessions",
    "experiments",
    "experimentLogs",
    "timeCapsules",
    "chatMessages",
    "streaks",
    "userAchievements",
    "reviews",
]


class RowReference(NamedTuple):
    table: TableName
    row_id: UUID


class RowPayload(ApiModel):
    """The fields of a row that a device may write."""

    updated_at: Timestamp

    def list_references(self) -> list[RowReference]:
        """Return the rows that must exist in the same account."""
        return []


class SyncedRow(RowPayload):
    """A stored row. Fields declared with `exclude=True` never leave the server."""

    id: UUID
    deleted_at: datetime | None = None
    field_updated_at: dict[str, datetime] = Field(default_factory=dict, exclude=True)
