from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field, WrapValidator

from emberday.accounts.schemas import ProfileRow
from emberday.capsules.schemas import TimeCapsuleRow
from emberday.coach.schemas import ChatMessageRow
from emberday.errors import ErrorBody
from emberday.experiments.schemas import ExperimentLogRow, ExperimentRow
from emberday.focus.schemas import FocusSessionRow
from emberday.habits.schemas import CompletionRow, GoalRow, RoutineRow, SubtaskRow, TaskRow
from emberday.progress.schemas import StreakRow, UserAchievementRow
from emberday.reviews.schemas import ReviewRow
from emberday.schemas import ApiModel
from emberday.sync.invalid_operation import capture_invalid_operation
from emberday.sync.operations import Operation

MAX_OPERATION_COUNT = 500

OperationStatus = Literal["applied", "stale", "rejected"]


class PushRequest(ApiModel):
    operations: list[Annotated[Operation, WrapValidator(capture_invalid_operation)]] = Field(
        max_length=MAX_OPERATION_COUNT
    )


class OperationResult(ApiModel):
    """`row` is the caller's stored row after the whole push, or null if there is none."""

    id: str
    status: OperationStatus
    error: ErrorBody | None = None
    row: (
        CompletionRow
        | TaskRow
        | SubtaskRow
        | RoutineRow
        | GoalRow
        | ProfileRow
        | FocusSessionRow
        | ExperimentRow
        | ExperimentLogRow
        | TimeCapsuleRow
        | ChatMessageRow
        | StreakRow
        | UserAchievementRow
        | ReviewRow
        | None
    ) = None


class PushResponse(ApiModel):
    results: list[OperationResult]
    server_time: datetime


class Changes(ApiModel):
    profiles: list[ProfileRow]
    routines: list[RoutineRow]
    goals: list[GoalRow]
    tasks: list[TaskRow]
    subtasks: list[SubtaskRow]
    completions: list[CompletionRow]
    focus_sessions: list[FocusSessionRow]
    experiments: list[ExperimentRow]
    experiment_logs: list[ExperimentLogRow]
    time_capsules: list[TimeCapsuleRow]
    chat_messages: list[ChatMessageRow]
    streaks: list[StreakRow]
    user_achievements: list[UserAchievementRow]
    reviews: list[ReviewRow]


class PullResponse(ApiModel):
    changes: Changes
    cursor: str = Field(description="Send this back unchanged as `since`.")
    has_more: bool
    server_time: datetime
