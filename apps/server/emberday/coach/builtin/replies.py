"""Renders the templates of wording.toml."""

import tomllib
from collections.abc import Callable
from dataclasses import dataclass, replace
from datetime import date
from importlib.resources import files
from typing import Self

from emberday.coach.builtin.words import Words
from emberday.coach.context import CoachContext
from emberday.coach.schemas import CoachAction, NewRoutine
from emberday.habits.schemas import GoalRow, RoutineRow, TaskRow
from emberday.markdown import escape_markdown, format_bold, remove_redundant_full_stops
from emberday.progress.rates import CompletionRate
from emberday.wording import WEEKDAY_NAMES, format_count, join_items

MAX_LISTED_TASK_COUNT = 6

_TEMPLATES = tomllib.loads(
    files("emberday.coach.builtin").joinpath("wording.toml").read_text("utf-8")
)


@dataclass(frozen=True)
class Reply:
    text: str
    actions: tuple[CoachAction, ...] = ()
    # Set when `text` asks a question. It returns None for words that do not answer it.
    answer_handler: "Callable[[Words], Reply | None] | None" = None

    def add_actions(self, *actions: CoachAction) -> Self:
        return replace(self, actions=self.actions + actions)

    def expect_answer(self, handler: "Callable[[Words], Reply | None]") -> Self:
        return replace(self, answer_handler=handler)


def render_reply(context: CoachContext, key: str, **values: object) -> Reply:
    """Fill the template `section.name`. A row is shown as its escaped name, in bold."""
    section, name = key.split(".")
    entry = _TEMPLATES[section][name]
    template: str = entry if isinstance(entry, str) else entry[context.personality]
    fields = {field: _format_value(context, value) for field, value in values.items()}
    return Reply(remove_redundant_full_stops(template.format(**fields)))


def render_task_list(context: CoachContext, tasks: list[TaskRow]) -> Reply:
    """List `tasks` with one line per routine."""
    lines = [
        render_reply(context, "agenda.line", routine=routine, titles=join_items(titles))
        for routine in context.routines.values()
        if (titles := [escape_markdown(row.title) for row in tasks if row.routine_id == routine.id])
    ]
    return join_lines(*lines)


def join_paragraphs(*replies: Reply | None) -> Reply:
    return _join_replies(replies, "\n\n")


def join_lines(*replies: Reply | None) -> Reply:
    return _join_replies(replies, "\n")


def join_sentences(*replies: Reply | None) -> Reply:
    return _join_replies(replies, " ")


def _join_replies(optional_replies: tuple[Reply | None, ...], separator: str) -> Reply:
    replies = [reply for reply in optional_replies if reply]
    return Reply(
        separator.join(reply.text for reply in replies),
        tuple(action for reply in replies for action in reply.actions),
        next((reply.answer_handler for reply in replies if reply.answer_handler), None),
    )


def _format_value(context: CoachContext, value: object) -> str:
    match value:
        case TaskRow() | GoalRow():
            return format_bold(value.title)
        case RoutineRow() | NewRoutine():
            return format_bold(value.name)
        case CompletionRate():
            return f"{value.done_count} of {format_count(value.due_count, 'time')}"
        case date():
            names = {-1: "tomorrow", 0: "today", 1: "yesterday"}
            weekday_name = WEEKDAY_NAMES[value.isoweekday()]
            return names.get((context.today - value).days, f"on {weekday_name}")
        case list():
            items = [_format_value(context, item) for item in value[:MAX_LISTED_TASK_COUNT]]
            omitted_count = len(value) - len(items)
            return join_items([*items, f"{omitted_count} more"] if omitted_count else items)
    return str(value)
