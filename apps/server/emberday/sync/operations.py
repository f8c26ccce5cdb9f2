"""The operations that a device can push, one model per writable table."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from emberday.accounts.schemas import ProfilePayload
from emberday.capsules.schemas import TimeCapsulePayload
from emberday.coach.schemas import ChatMessagePayload
from emberday.experiments.schemas import ExperimentLogPayload, ExperimentPayload
from emberday.focus.schemas import FocusSessionPayload
from emberday.habits.schemas import (
    CompletionPayload,
    GoalPayload,
    RoutinePayload,
    SubtaskPayload,
    TaskPayload,
)
from emberday.schemas import ApiModel, limit_text
from emberday.sync.base import RowPayload, TableName


class OperationIdentifier(ApiModel):
    id: Annotated[str, limit_text(1, 100)]


class OperationTarget(OperationIdentifier):
    table: TableName
    row_id: UUID


class BaseOperation(OperationTarget):
    op: Literal["upsert", "delete"]
    payload: RowPayload
    changed_fields: list[str] | None = Field(
        default=None,
        max_length=50,
        description="The fields to write to an existing row. Omitted means all; [] means none.",
    )


class ProfileOperation(BaseOperation):
    table: Literal["profiles"]
    op: Literal["upsert"]
    payload: ProfilePayload


class RoutineOperation(BaseOperation):
    table: Literal["routines"]
    payload: RoutinePayload


class GoalOperation(BaseOperation):
    table: Literal["goals"]
    payload: GoalPayload


class TaskOperation(BaseOperation):
    table: Literal["tasks"]
    payload: TaskPayload


class SubtaskOperation(BaseOperation):
    table: Literal["subtasks"]
    payload: SubtaskPayload


class CompletionOperation(BaseOperation):
    table: Literal["completions"]
    payload: CompletionPayload


class FocusSessionOperation(BaseOperation):
    table: Literal["focusSessions"]
    payload: FocusSessionPayload


class ExperimentOperation(BaseOperation):
    table: Literal["experiments"]
    payload: ExperimentPayload


class ExperimentLogOperation(BaseOperation):
    table: Literal["experimentLogs"]
    payload: ExperimentLogPayload


class TimeCapsuleOperation(BaseOperation):
    """For an existing capsule, only `updatedAt` is read from the payload."""

    table: Literal["timeCapsules"]
    payload: TimeCapsulePayload | RowPayload = Field(union_mode="left_to_right")


class ChatMessageOperation(BaseOperation):
    table: Literal["chatMessages"]
    payload: ChatMessagePayload


Operation = Annotated[
    ProfileOperation
    | RoutineOperation
    | GoalOperation
    | TaskOperation
    | SubtaskOperation
    | CompletionOperation
    | FocusSessionOperation
    | ExperimentOperation
    | ExperimentLogOperation
    | TimeCapsuleOperation
    | ChatMessageOperation,
    Field(discriminator="table"),
]
