"""Parses a request for a new task."""

from dataclasses import replace
from uuid import uuid4

from emberday.coach.builtin import vocabulary
from emberday.coach.builtin.clarification import resolve_task
from emberday.coach.builtin.matching import match_tasks
from emberday.coach.builtin.proposals import (
    describe_destination,
    get_typical_time,
    propose_schedule,
)
from emberday.coach.builtin.replies import Reply, render_reply
from emberday.coach.builtin.schedules import Schedule, extract_schedule
from emberday.coach.builtin.statements import is_past_form
from emberday.coach.builtin.times import TYPICAL_TIMES, extract_time
from emberday.coach.builtin.titles import format_title
from emberday.coach.builtin.words import Words, trim_request
from emberday.coach.context import CoachContext
from emberday.coach.routines import Recurrence
from emberday.coach.schemas import CreateTaskAction
from emberday.habits.schemas import DisplayGroup
from emberday.markdown import format_bold
from emberday.schemas import MAX_TITLE_LENGTH

MORNING_END_TIME = "11:00"
NIGHT_START_TIME = "20:00"
MAX_IMPLICIT_TITLE_WORD_COUNT = 7

_PUT_VERB = f"{vocabulary.PUT_VERB}(?= .* my .*(?:routine|list))"
_COMMAND_VERB = (
    f"^(?:(?P<remind>{vocabulary.REMIND_VERB})|{vocabulary.ADD_VERB}"
    f"|(?P<only_if_new>{vocabulary.START_VERB}|{_PUT_VERB}))"
)


def answer_add_command(context: CoachContext, words: Words) -> Reply | None:
    verb, request = words.extract(_COMMAND_VERB)
    if verb is None:
        return None
    schedule, title_words = _parse_request(context, request)
    if verb["only_if_new"] and match_tasks(context, title_words):
        return None
    if verb["remind"]:
        if title_words.starts_with(vocabulary.QUESTION_OPENING):
            return None
        if not schedule.has_routine and match_tasks(context, title_words):
            return resolve_task(
                context, title_words, lambda task: propose_schedule(context, task, schedule)
            )
    return _answer_request(context, request)


def answer_implicit_add(context: CoachContext, words: Words) -> Reply | None:
    """Read an activity with a schedule, such as "gym three times a week", as a new task."""
    request = trim_request(words)
    schedule, title_words = _parse_request(context, request)
    is_sentence = (
        len(title_words) > MAX_IMPLICIT_TITLE_WORD_COUNT
        or title_words.starts_with(f"{vocabulary.QUESTION_OPENING}|{vocabulary.LIGHT_PAST_VERB}")
        or title_words.contains(vocabulary.SENTENCE_MARKER)
        or any(is_past_form(value) for value in title_words[:1].values)
    )
    if is_sentence or not title_words or not schedule.is_stated:
        return None
    tasks = match_tasks(context, title_words)
    if len(tasks) == 1:
        return propose_schedule(context, tasks[0], schedule)
    return _answer_request(context, request)


def _parse_request(context: CoachContext, request: Words) -> tuple[Schedule, Words]:
    before, quotation, after = request.partition('["“] .+ ["”]')
    if quotation:
        schedule, _ = extract_schedule(context, before + after)
        return schedule, request[len(before) : len(request) - len(after)]
    schedule, remainder = extract_schedule(context, request)
    title_and_reason = remainder.remove_prefix(vocabulary.TITLE_PREFIX)
    title_words, _, _ = title_and_reason.partition(vocabulary.REASON)
    return schedule, title_words.remove_suffix(f"{vocabulary.CLOSING}|{vocabulary.TITLE_SUFFIX}")


def _answer_request(context: CoachContext, request: Words) -> Reply:
    unsupported, remainder = request.extract(vocabulary.UNSUPPORTED_RECURRENCE)
    if unsupported:
        return render_reply(context, "add.ask_recurrence").expect_answer(
            lambda answer: _answer_recurrence(context, remainder, answer)
        )
    schedule, title_words = _parse_request(context, request)
    title = format_title(title_words.source)
    if not title:
        return render_reply(context, "add.ask_title").expect_answer(
            lambda answer: _answer_request(context, request + answer)
        )
    if len(title) > MAX_TITLE_LENGTH:
        return render_reply(context, "clarify.long_title", max_length=MAX_TITLE_LENGTH)
    if schedule.time and not schedule.time.is_valid:
        return render_reply(context, "clarify.invalid_time")
    if schedule.time and extract_time(title_words)[0]:
        return render_reply(context, "add.several_times")
    if not schedule.has_routine:
        schedule = replace(schedule, recurrence=Recurrence(_infer_day_part(schedule, title_words)))
    return _propose_task(context, title, schedule)


def _answer_recurrence(context: CoachContext, request: Words, answer: Words) -> Reply | None:
    schedule, _ = extract_schedule(context, answer)
    return _answer_request(context, request + answer) if schedule.has_routine else None


def _infer_day_part(schedule: Schedule, title_words: Words) -> DisplayGroup:
    if match := title_words.search("|".join(vocabulary.TITLE_DAY_PARTS)):
        return vocabulary.TITLE_DAY_PARTS[match[0]]
    if schedule.time is None:
        return "daily"
    time = schedule.time.resolve_near(TYPICAL_TIMES["daily"])
    if time < MORNING_END_TIME:
        return "morning"
    return "night" if time >= NIGHT_START_TIME else "daily"


def _propose_task(context: CoachContext, title: str, schedule: Schedule) -> Reply:
    choice = schedule.resolve_routine(context, title)
    for task in context.tasks.values():
        if task.routine_id == choice.routine_id and task.title.casefold() == title.casefold():
            return propose_schedule(context, task, schedule)
    typical_time = get_typical_time(choice.new_routine or context.routines[choice.routine_id])
    action = CreateTaskAction(
        task_id=uuid4(),
        title=title,
        reminder_time=schedule.time.resolve_near(typical_time) if schedule.time else None,
        **choice._asdict(),
    )
    destination = describe_destination(context, action)
    reply = render_reply(context, "add.proposal", task=format_bold(title), destination=destination)
    return reply.add_actions(action)
