from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from emberday.habits.schemas import DisplayGroup, RestDayCount, RoutineKind, Weekdays
from emberday.schemas import ApiModel, CalendarDate, TimeOfDay, Title
from emberday.sync.base import RowPayload, SyncedRow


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
    changed_fields: list[Literal["title", "routineId", "reminderTime"]]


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
