"""Parses a request to retime or move a task, or to turn off its reminder."""

from functools import partial

from emberday.coach.actions import build_update_action
from emberday.coach.builtin import vocabulary
from emberday.coach.builtin.clarification import TaskHandler, resolve_task
from emberday.coach.builtin.matching import match_tasks
from emberday.coach.builtin.proposals import ask_destination, parse_destination, propose_schedule
from emberday.coach.builtin.rename_task import answer_rename_command
from emberday.coach.builtin.replies import Reply, render_reply
from emberday.coach.builtin.schedules import Schedule
from emberday.coach.builtin.times import extract_offset, parse_time
from emberday.coach.builtin.words import Words
from emberday.coach.context import CoachContext
from emberday.coach.routines import Recurrence
from emberday.habits.schemas import TaskRow

MAX_NAME_WORD_COUNT = 16


def answer_edit_command(context: CoachContext, words: Words) -> Reply | None:
    # "Set the walk to done" starts with an edit verb.
    if words.starts_with(vocabulary.COMPLETE_VERB):
        return None
    return (
        answer_rename_command(context, words)
        or _answer_reminder_removal(context, words)
        or _answer_move(context, words)
        or _answer_preference(context, words)
    )


def _answer_reminder_removal(context: CoachContext, words: Words) -> Reply | None:
    verb, request = words.extract(f"^(?:{vocabulary.REMOVE_VERB}|(?:turn|switch)(?= .* off$))")
    reminder, name = request.extract(vocabulary.REMINDER)
    if verb is None or reminder is None:
        return None
    return resolve_task(context, name, partial(_remove_reminder, context))


def _answer_move(context: CoachContext, words: Words) -> Reply | None:
    """After a verb of `EDIT_VERB`, reply only if the request names one of the user's tasks."""
    verb, request = words.extract(f"^(?:(?P<move>{vocabulary.MOVE_VERB})|{vocabulary.EDIT_VERB})")
    if verb is None:
        return None
    name, handle_task = _parse_move(context, request)
    if handle_task is None and verb[0] == "make":
        return None
    if not verb["move"] and not match_tasks(context, name):
        return None
    return resolve_task(context, name, handle_task or partial(ask_destination, context))


def _parse_move(context: CoachContext, request: Words) -> tuple[Words, TaskHandler | None]:
    """Return the task's name, and the change if `request` states one."""
    minute_count, name = extract_offset(request)
    if minute_count is not None:
        return name, partial(_shift_reminder, context, minute_count=minute_count)
    for index in range(1, min(len(request), MAX_NAME_WORD_COUNT + 1)):
        if schedule := parse_destination(context, request[index:]):
            return request[:index], partial(propose_schedule, context, schedule=schedule)
    name, _, _ = request.partition(f"to|{vocabulary.RELATIVE_TIME}")
    return name, None


def _answer_preference(context: CoachContext, words: Words) -> Reply | None:
    name, preference, destination = words.partition(vocabulary.PREFERENCE)
    if preference is None or not match_tasks(context, name):
        return None
    schedule = parse_destination(context, destination)
    if schedule is None:
        return None
    return resolve_task(context, name, partial(propose_schedule, context, schedule=schedule))


def _shift_reminder(context: CoachContext, task: TaskRow, minute_count: int) -> Reply:
    if task.reminder_time is None:
        return ask_destination(context, task)
    time = parse_time(task.reminder_time).add_minutes(minute_count)
    schedule = Schedule(time, Recurrence(), routine=None, new_routine_name=None)
    return propose_schedule(context, task, schedule)


def _remove_reminder(context: CoachContext, task: TaskRow) -> Reply:
    if task.reminder_time is None:
        return render_reply(context, "edit.no_reminder", task=task)
    reply = render_reply(context, "edit.remove_reminder", task=task)
    return reply.add_actions(build_update_action(task, reminder_time=None))
