"""Parses when a new or moved task is due: its time, its days and its routine."""

import re
from dataclasses import dataclass
from uuid import uuid4

from emberday.coach.builtin.lexicon import FILLER_WORDS
from emberday.coach.builtin.times import ClockTime, extract_time
from emberday.coach.builtin.titles import format_title
from emberday.coach.builtin.vocabulary import COUNTS, DAY_PART_PHRASES, DAY_PARTS
from emberday.coach.builtin.words import Words, parse_words
from emberday.coach.context import CoachContext
from emberday.coach.routines import Recurrence, RoutineChoice, choose_routine, define_routine
from emberday.habits.schemas import ALL_WEEKDAYS, DisplayGroup, RoutineRow
from emberday.wording import WEEKDAY_GROUPS, WEEKDAY_NAMES

_WEEKDAY_BY_PREFIX = {name[:3].lower(): weekday for weekday, name in WEEKDAY_NAMES.items()}
_FULL_DAY = f"(?:{'|'.join([*WEEKDAY_NAMES.values(), *WEEKDAY_GROUPS]).lower()})s?"
_UNAMBIGUOUS_DAY = f"(?:{_FULL_DAY}|mon|tues?|weds?|thu|thurs?|fri)"
_DAY = f"(?:{_UNAMBIGUOUS_DAY}|sat|sun)"
_RANGE_SEPARATOR = "(?:to|through|thru|-|–)"
_MORE_DAYS = f"(?: (?:(?:,|and|&|/|{_RANGE_SEPARATOR}) )*{_DAY})"
# "Sat" and "sun" are also words, so they need a preposition or a second day.
_FIRST_DAY = f"(?:on|every|each|at)(?: the)? {_DAY}|{_UNAMBIGUOUS_DAY}|{_DAY}{_MORE_DAYS}"
_DAY_LIST = f"(?:{_FIRST_DAY}){_MORE_DAYS}*"
_DAY_PART = f"(?P<day_part>{'|'.join(DAY_PARTS)})"
_WEEKDAYS = f"(?P<except>(?:except|but not|apart from) )?{_DAY_LIST}(?: {_DAY_PART}s?)?"
_FREQUENCY = (
    # Of a range such as "3-4 times a week", the lower count is the commitment.
    f"(?P<count>[1-7]|{'|'.join(COUNTS)})(?: (?:-|to|or) [2-7])?"
    "(?: ?x| times?| days?| nights?| mornings?| evenings?)?"
    " (?:(?:a|per|each|every|/) week|weekly)|weekly|(?:every|each) week"
)
_INTO = "(?:to|in|into|on|under|for)(?: (?:my|the|a|a new))?"
_DAY_PART_PATTERNS = [
    f"{_INTO} {_DAY_PART} (?:routine|list)",
    f"(?:every|each|every single|in the|at|once a) {_DAY_PART}s?",
    f"{_INTO} {_DAY_PART}s?$",
    "(?<!times )(?:a|per) (?P<day_part>day)$",
    "(?P<day_part>morning|evening|night)(?:s| task| habit| reminder)",
    f"(?:{_INTO} )?(?P<day_part>{'|'.join(DAY_PART_PHRASES)})(?: routine)?",
]


@dataclass(frozen=True)
class Schedule:
    time: ClockTime | None
    recurrence: Recurrence
    routine: RoutineRow | None
    new_routine_name: str | None

    @property
    def has_routine(self) -> bool:
        return bool(self.routine or self.new_routine_name) or self.recurrence != Recurrence()

    @property
    def is_stated(self) -> bool:
        return self.time is not None or self.has_routine

    def resolve_routine(self, context: CoachContext, task_title: str) -> RoutineChoice:
        if self.routine:
            return RoutineChoice(self.routine.id)
        if self.new_routine_name:
            routine = define_routine(self.recurrence)
            return RoutineChoice(
                uuid4(), routine.model_copy(update={"name": self.new_routine_name})
            )
        return choose_routine(context, self.recurrence, task_title)


def extract_schedule(context: CoachContext, words: Words) -> tuple[Schedule, Words]:
    """Return the schedule that `words` state, and the other words."""
    routine, words = _extract_routine(context, words)
    times_per_week, words = _extract_frequency(words)
    time, words = extract_time(words)
    day_recurrence, words = extract_weekdays(words)
    day_part, words = _extract_day_part(words)
    name_match, words = words.extract(rf"{_INTO} (\w{{1,30}}(?: \w{{1,30}})?) routine")
    name = name_match[1] if name_match and name_match[1] not in FILLER_WORDS else None
    recurrence = Recurrence(
        day_recurrence.day_part or day_part,
        day_recurrence.weekdays,
        None if day_recurrence.weekdays else times_per_week,
    )
    return Schedule(time, recurrence, routine, name and format_title(name)), words


def extract_weekdays(words: Words) -> tuple[Recurrence, Words]:
    match, remainder = words.extract(_WEEKDAYS)
    if match is None:
        return Recurrence(), words
    weekdays: set[int] = set()
    for first, last in re.findall(rf"\b({_DAY})(?: {_RANGE_SEPARATOR} ({_DAY}))?\b", match[0]):
        weekdays.update(_list_range(first, last) if last else _list_named_weekdays(first))
    if match["except"]:
        weekdays = set(ALL_WEEKDAYS) - weekdays
    return Recurrence(DAY_PARTS.get(match["day_part"]), sorted(weekdays)), remainder


def _list_named_weekdays(name: str) -> list[int]:
    return WEEKDAY_GROUPS.get(name.removesuffix("s")) or [_WEEKDAY_BY_PREFIX[name[:3]]]


def _list_range(first_name: str, last_name: str) -> list[int]:
    first, last = _list_named_weekdays(first_name)[0], _list_named_weekdays(last_name)[-1]
    return [weekday for weekday in ALL_WEEKDAYS if (weekday - first) % 7 <= (last - first) % 7]


def _extract_routine(context: CoachContext, words: Words) -> tuple[RoutineRow | None, Words]:
    for routine in sorted(context.routines.values(), key=lambda routine: -len(routine.name)):
        name = re.escape(parse_words(routine.name, words.values).text)
        # The lookahead keeps "to study French" from naming a routine called Study.
        match, remainder = words.extract(f"{_INTO} {name}(?: routine|$|(?= at ))")
        if match:
            return routine, remainder
    return None, words


def _extract_frequency(words: Words) -> tuple[int | None, Words]:
    match, remainder = words.extract(_FREQUENCY)
    if match is None:
        return None, words
    count = match["count"] or "1"
    return COUNTS.get(count) or int(count), remainder


def _extract_day_part(words: Words) -> tuple[DisplayGroup | None, Words]:
    day_parts: list[DisplayGroup] = []
    for pattern in _DAY_PART_PATTERNS:
        while match := words.search(pattern):
            day_parts.append((DAY_PARTS | DAY_PART_PHRASES)[match["day_part"]])
            _, words = words.extract(pattern)
    # "Every day in the morning" means the morning.
    return min(day_parts, key=lambda day_part: day_part == "daily", default=None), words
