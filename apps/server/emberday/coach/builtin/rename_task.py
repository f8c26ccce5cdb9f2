"""Parses a request to rename a task."""

from functools import partial
from typing import NamedTuple

from emberday.coach.actions import build_update_action
from emberday.coach.builtin import vocabulary
from emberday.coach.builtin.clarification import resolve_task
from emberday.coach.builtin.matching import match_tasks
from emberday.coach.builtin.proposals import parse_destination
from emberday.coach.builtin.replies import Reply, render_reply
from emberday.coach.builtin.titles import format_title
from emberday.coach.builtin.words import Words
from emberday.coach.context import CoachContext
from emberday.habits.schemas import TaskRow
from emberday.markdown import format_bold
from emberday.schemas import MAX_TITLE_LENGTH

# Each pair is a verb and what precedes the new title. These forms have other meanings, as in
# "change the sheets", so they rename only a task that the words between the two match.
_INDIRECT_FORMS = [
    ("change", "to"),
    ("replace|swap", "with|for"),
    ("(?:call|name) the", vocabulary.TASK_NOUN),
]


class RenameRequest(NamedTuple):
    name: Words
    new_title: str


def answer_rename_command(context: CoachContext, words: Words) -> Reply | None:
    verb, request = words.extract(f"^{vocabulary.RENAME_VERB}")
    if verb:
        return _resolve_rename(context, request)
    name, separator, title_words = words.partition(f"{vocabulary.PREFERENCE} (?:called|named)")
    if separator:
        return _rename_matching_task(context, name, title_words)
    for verb_pattern, separator_pattern in _INDIRECT_FORMS:
        verb, request = words.extract(f"^(?:{verb_pattern})")
        if verb and not request.contains(vocabulary.SCHEDULE_WORD):
            name, _, title_words = request.partition(separator_pattern)
            return _rename_matching_task(context, name, title_words)
    return None


def _rename_matching_task(context: CoachContext, name: Words, title_words: Words) -> Reply | None:
    title = format_title(title_words.source)
    if not title or not match_tasks(context, name):
        return None
    # Neither "change stretch to 8am" nor "swap stretch with journal" is a rename.
    if parse_destination(context, title_words) or _is_task_title(context, title):
        return None
    return resolve_task(context, name, partial(_propose_title, context, title=title))


def _resolve_rename(context: CoachContext, request: Words) -> Reply:
    readings = [
        RenameRequest(request[:index], format_title(request[index + 1 :].source))
        for index, value in enumerate(request.values)
        if value in ("to", "as", ">", "→")
    ] or [RenameRequest(request, "")]
    # Either title may contain "to", so prefer the reading that starts with a whole title.
    name, title = max(readings, key=lambda reading: _is_task_title(context, reading.name.source))
    return resolve_task(context, name, partial(_propose_title, context, title=title))


def _is_task_title(context: CoachContext, text: str) -> bool:
    return any(task.title.casefold() == text.casefold() for task in context.tasks.values())


def _propose_title(context: CoachContext, task: TaskRow, title: str) -> Reply:
    if not title or title == task.title:
        return render_reply(context, "edit.ask_title", task=task).expect_answer(
            lambda answer: _propose_title(context, task, format_title(answer.source))
        )
    if len(title) > MAX_TITLE_LENGTH:
        return render_reply(context, "clarify.long_title", max_length=MAX_TITLE_LENGTH)
    reply = render_reply(context, "edit.rename", task=task, title=format_bold(title))
    return reply.add_actions(build_update_action(task, title=title))
