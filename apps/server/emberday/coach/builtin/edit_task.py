"""Parses a request to rename, retime or move a task."""

from functools import partial
from typing import NamedTuple

from emberday.coach.actions import build_update_action
from emberday.coach.builtin import vocabulary
from emberday.coach.builtin.clarification import resolve_task
from emberday.coach.builtin.matching import match_tasks
from emberday.coach.builtin.proposals import ask_destination, parse_destination, propose_schedule
from emberday.coach.builtin.replies import Reply, render_reply
from emberday.coach.builtin.titles import MAX_TITLE_LENGTH, format_title
from emberday.coach.builtin.words import Words
from emberday.coach.context import CoachContext
from emberday.coach.markdown import format_bold
from emberday.habits.schemas import TaskRow

MAX_NAME_WORD_COUNT = 16


class RenameRequest(NamedTuple):
    name: Words
    new_title: str


def answer_edit_command(context: CoachContext, words: Words) -> Reply | None:
    verb, request = words.extract(
        f"^(?:(?P<rename>{vocabulary.RENAME_VERB})|(?P<remove>{vocabulary.REMOVE_VERB})"
        f"|(?P<move>{vocabulary.MOVE_VERB})|{vocabulary.EDIT_VERB})"
    )
    if verb is None:
        return None
    if verb["rename"]:
        return _answer_rename(context, request)
    if verb["remove"]:
        reminder, name = request.extract(vocabulary.REMINDER)
        return resolve_task(context, name, partial(_remove_reminder, context)) if reminder else None
    return _answer_move(context, request, verb[0], is_explicit=bool(verb["move"]))


def _answer_move(
    context: CoachContext, request: Words, verb: str, *, is_explicit: bool
) -> Reply | None:
    """Unless `is_explicit`, reply only if the request names one of the user's tasks."""
    for index in range(1, min(len(request), MAX_NAME_WORD_COUNT + 1)):
        if schedule := parse_destination(context, request[index:]):
            name = request[:index]
            if not (is_explicit or match_tasks(context, name)):
                return None
            return resolve_task(
                context, name, partial(propose_schedule, context, schedule=schedule)
            )
    name, _, new_name = request.partition("to")
    is_rename = verb == "change" and new_name and not request.contains(vocabulary.SCHEDULE_WORD)
    if is_rename and match_tasks(context, name):
        return _answer_rename(context, request)
    name, _, _ = name.partition(vocabulary.RELATIVE_TIME)
    if is_explicit or (verb != "make" and match_tasks(context, name)):
        return resolve_task(context, name, partial(ask_destination, context))
    return None


def _answer_rename(context: CoachContext, request: Words) -> Reply:
    readings = [
        RenameRequest(request[:index], format_title(request[index + 1 :].source))
        for index, value in enumerate(request.values)
        if value in ("to", "as")
    ] or [RenameRequest(request, "")]
    # Either title may contain "to", so prefer the reading that starts with a whole title.
    titles = {task.title.casefold() for task in context.tasks.values()}
    name, title = max(readings, key=lambda reading: reading.name.source.casefold() in titles)
    return resolve_task(context, name, partial(_propose_title, context, title=title))


def _propose_title(context: CoachContext, task: TaskRow, title: str) -> Reply:
    if not title or title == task.title:
        return render_reply(context, "edit.ask_title", task=task).expect_answer(
            lambda answer: _propose_title(context, task, format_title(answer.source))
        )
    if len(title) > MAX_TITLE_LENGTH:
        return render_reply(context, "clarify.long_title", max_length=MAX_TITLE_LENGTH)
    reply = render_reply(context, "edit.rename", task=task, title=format_bold(title))
    return reply.add_actions(build_update_action(task, title=title))


def _remove_reminder(context: CoachContext, task: TaskRow) -> Reply:
    if task.reminder_time is None:
        return render_reply(context, "edit.no_reminder", task=task)
    reply = render_reply(context, "edit.remove_reminder", task=task)
    return reply.add_actions(build_update_action(task, reminder_time=None))
