"""The one validator of proposed actions, whichever engine made them."""

from emberday.coach.context import CoachContext
from emberday.coach.schemas import (
    ChangedTaskField,
    CoachAction,
    CompleteTaskAction,
    CreateTaskAction,
    TaskAction,
    UpdateTaskAction,
)
from emberday.habits.schemas import TaskRow
from emberday.markdown import format_bold

MAX_ACTION_COUNT = 12


def is_action_valid(context: CoachContext, action: CoachAction) -> bool:
    if isinstance(action, CreateTaskAction):
        is_new_id = all(task.id != action.task_id for task in context.history.tasks)
        return is_new_id and _is_routine_valid(context, action)
    task = context.tasks.get(action.task_id)
    if task is None:
        return False
    if isinstance(action, UpdateTaskAction):
        changed_fields = _list_changed_fields(task, action)
        is_change = bool(changed_fields) and action.changed_fields == changed_fields
        return is_change and _is_routine_valid(context, action)
    return (
        context.is_completable(action.date)
        and context.is_scheduled(task, action.date)
        and not context.is_done(task.id, action.date)
    )


def build_update_action(task: TaskRow, **changes: object) -> UpdateTaskAction:
    """Return the action that gives `task` the `TaskAction` field values in `changes`."""
    values = {**dict(task), "task_id": task.id, **changes}
    action = TaskAction.model_validate(values)
    return UpdateTaskAction(**dict(action), changed_fields=_list_changed_fields(task, action))


def describe_action(context: CoachContext, action: CoachAction) -> str:
    """Return the text of a message that holds only a valid `action`."""
    if isinstance(action, CompleteTaskAction):
        return f"Mark {format_bold(context.tasks[action.task_id].title)} as done?"
    verb = "Add" if isinstance(action, CreateTaskAction) else "Update"
    return f"{verb} {format_bold(action.title)}?"


def _is_routine_valid(context: CoachContext, action: TaskAction) -> bool:
    if action.new_routine is None:
        return action.routine_id in context.routines
    is_new_id = all(routine.id != action.routine_id for routine in context.history.routines)
    return is_new_id and bool(action.new_routine.weekdays)


def _list_changed_fields(task: TaskRow, action: TaskAction) -> list[ChangedTaskField]:
    is_changed: dict[ChangedTaskField, bool] = {
        "title": action.title != task.title,
        "routineId": action.routine_id != task.routine_id,
        "reminderTime": action.reminder_time != task.reminder_time,
    }
    return [field for field in is_changed if is_changed[field]]
