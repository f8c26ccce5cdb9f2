from datetime import datetime, timedelta
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from emberday.errors import ErrorCode
from emberday.habits.schemas import DisplayGroup, RestDayCount, RoutineKind, Weekdays
from emberday.schemas import ApiModel, CalendarDate, TimeOfDay, Title, limit_text
from emberday.sync.base import RowPayload, SyncedRow

# The app orders messages by `createdAt`, which JavaScript reads to the millisecond.
CREATED_AT_STEP = timedelta(milliseconds=1)

ChangedTaskField = Literal["title", "routineId", "reminderTime"]


class NewRoutine(ApiModel):
    name: Title
    kind: RoutineKind
    weekdays: Weekdays
    rest_days_per_week: RestDayCount = 0
    display_group: DisplayGroup | None = None


class TaskAction(ApiModel):
    """The task's resulting values. `new_routine` is set when `routine_id` does not exist yet."""

    task_id: UUID
    title: Title
    routine_id: UUID
    reminder_time: TimeOfDay | None = None
    new_routine: NewRoutine | None = None


class CreateTaskAction(TaskAction):
    type: Literal["create_task"] = "create_task"


class UpdateTaskAction(TaskAction):
    type: Literal["update_task"] = "update_task"
    changed_fields: list[ChangedTaskField]


class CompleteTaskAction(ApiModel):
    type: Literal["complete_task"] = "complete_task"
    task_id: UUID
    date: CalendarDate


CoachAction = Annotated[
    CreateTaskAction | UpdateTaskAction | CompleteTaskAction, Field(discriminator="type")
]


class ChatMessagePayload(RowPayload):
    action_state: Literal["proposed", "applied", "dismissed"] | None = None


class ChatMessageRow(ChatMessagePayload, SyncedRow):
    """`notificationKind` is set on a message that the coach sent unprompted."""

    role: Literal["user", "coach"]
    text: str
    action: CoachAction | None = None
    notification_kind: Literal["milestone", "streak_reset"] | None = None
    created_at: datetime


class CoachMessageRequest(ApiModel):
    id: UUID
    text: Annotated[str, limit_text(1, 2_000)]


class CoachAllowance(ApiModel):
    limit: int
    remaining_message_count: int
    resets_at: datetime


class CoachDeltaEvent(ApiModel):
    """The data of a `delta` event: the next fragment of the reply's markdown."""

    text: str


class CoachDoneEvent(ApiModel):
    """The data of a `done` event: the stored user message, then the stored replies."""

    messages: list[ChatMessageRow]
    remaining_message_count: int


class CoachFailureEvent(ApiModel):
    """The data of a `failure` event. Nothing was stored or counted."""

    code: ErrorCode
