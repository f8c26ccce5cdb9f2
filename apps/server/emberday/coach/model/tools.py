"""The three tools. Their schemas are flat, which small models follow best."""

from abc import abstractmethod
from typing import Annotated
from uuid import UUID, uuid4

from openai.types.chat import ChatCompletionFunctionToolParam
from pydantic import BaseModel, Field, ValidationError

from emberday.coach.actions import build_update_action
from emberday.coach.context import CoachContext
from emberday.coach.engine import CoachEngineError
from emberday.coach.model.tool_calls import ToolCall
from emberday.coach.routines import Recurrence, RoutineChoice, choose_routine
from emberday.coach.schemas import CoachAction, CompleteTaskAction, CreateTaskAction, TaskAction
from emberday.habits.schemas import DisplayGroup, Weekdays
from emberday.schemas import CalendarDate, TimeOfDay, Title


class ToolArguments(BaseModel):
    @abstractmethod
    def build_action(self, context: CoachContext) -> CoachAction: ...


class ScheduleArguments(ToolArguments):
    routine_id: UUID | None = Field(default=None, description="Omit to choose by schedule.")
    day_part: DisplayGroup | None = None
    weekdays: Weekdays | None = Field(default=None, description="Monday is 1.")
    times_per_week: Annotated[int, Field(ge=1, le=7)] | None = None
    reminder_time: TimeOfDay | None = None

    @property
    def recurrence(self) -> Recurrence:
        return Recurrence(self.day_part, self.weekdays or [], self.times_per_week)

    def resolve_routine(self, context: CoachContext, task_title: str) -> RoutineChoice:
        if self.routine_id:
            return RoutineChoice(self.routine_id)
        return choose_routine(context, self.recurrence, task_title)


class CreateTaskArguments(ScheduleArguments):
    """Propose a new task."""

    title: Title

    def build_action(self, context: CoachContext) -> CoachAction:
        choice = self.resolve_routine(context, self.title)
        return CreateTaskAction(
            task_id=uuid4(), title=self.title, reminder_time=self.reminder_time, **choice._asdict()
        )


class UpdateTaskArguments(ScheduleArguments):
    """Propose renaming, retiming or moving a task. Give only what changes."""

    task_id: UUID
    title: Title | None = None
    # Models send null for arguments that they mean to omit, so null cannot mean removal.
    remove_reminder: bool | None = None

    def build_action(self, context: CoachContext) -> CoachAction:
        task = context.tasks.get(self.task_id)
        if task is None:
            raise CoachEngineError("The task_id of update_task is not one of the user's tasks.")
        changes = self.model_dump(include={"title", "reminder_time"}, exclude_none=True)
        if self.remove_reminder:
            changes["reminder_time"] = None
        if self.routine_id or self.recurrence != Recurrence():
            changes |= self.resolve_routine(context, self.title or task.title)._asdict()
        return build_update_action(task, **changes)


class CompleteTaskArguments(ToolArguments):
    """Propose marking a task as done. The default date is today."""

    task_id: UUID
    date: CalendarDate | None = None

    def build_action(self, context: CoachContext) -> CoachAction:
        return CompleteTaskAction(task_id=self.task_id, date=self.date or context.today)


_ARGUMENT_TYPES: dict[str, type[ToolArguments]] = {
    "create_task": CreateTaskArguments,
    "update_task": UpdateTaskArguments,
    "complete_task": CompleteTaskArguments,
}
TOOLS: list[ChatCompletionFunctionToolParam] = [
    {
        "type": "function",
        "function": {
            "name": name,
            "description": str(argument_type.__doc__),
            "parameters": argument_type.model_json_schema(),
        },
    }
    for name, argument_type in _ARGUMENT_TYPES.items()
]


def build_actions(context: CoachContext, calls: list[ToolCall]) -> list[CoachAction]:
    actions = [_parse_arguments(call).build_action(context) for call in calls]
    # Actions that need the same new routine share its id, so confirming them creates it once.
    routine_ids: dict[str, UUID] = {}
    for action in actions:
        if isinstance(action, TaskAction) and action.new_routine:
            key = action.new_routine.model_dump_json()
            action.routine_id = routine_ids.setdefault(key, action.routine_id)
    return actions


def _parse_arguments(call: ToolCall) -> ToolArguments:
    if call.name not in _ARGUMENT_TYPES:
        raise CoachEngineError("The model called an unknown tool.")
    try:
        return _ARGUMENT_TYPES[call.name].model_validate_json(call.arguments)
    except ValidationError:
        raise CoachEngineError(f"The arguments of {call.name} are invalid.") from None
