"""Parses the date that a report or a question is about."""

from datetime import date, timedelta

from emberday.coach.builtin.vocabulary import COUNTS, DAY_PARTS, TODAY, YESTERDAY
from emberday.coach.builtin.words import Words
from emberday.habits.schemas import DisplayGroup
from emberday.wording import WEEKDAY_NAMES

_DATE_DAY_PARTS: dict[str, DisplayGroup] = DAY_PARTS | {"tonight": "night"}
_WEEKDAY_BY_NAME = {name.lower(): weekday for weekday, name in WEEKDAY_NAMES.items()}
_DATE = (
    "(?P<two_days_ago>(?:the )?day before yesterday)"
    f"|(?P<yesterday>{YESTERDAY})"
    f"|(?P<count>[0-9]{{1,3}}|{'|'.join(COUNTS)}) days? ago"
    "|(?P<weeks_ago>last (?:week|month|year)|(?:\\w+ )?(?:week|month|year)s? ago)"
    f"|(?:on |(?P<last>last ))?(?P<weekday>{'|'.join(_WEEKDAY_BY_NAME)})"
    f"(?: (?:{'|'.join(DAY_PARTS)}))?"
    f"|{TODAY}"
)


def extract_date(words: Words, today: date) -> tuple[date | None, Words]:
    """Return the date that `words` name, which is never after `today`, and the other words."""
    match, remainder = words.extract(_DATE)
    if match is None:
        return None, words
    return today - timedelta(days=_count_days_ago(match.groupdict(), today)), remainder


def find_day_part(words: Words) -> DisplayGroup | None:
    """Return the day part within a date, as in "this morning" or "last night"."""
    match = words.search(_DATE)
    return _DATE_DAY_PARTS.get(match[0].split()[-1]) if match else None


def _count_days_ago(groups: dict[str, str], today: date) -> int:
    if groups["weekday"]:
        day_count = (today.isoweekday() - _WEEKDAY_BY_NAME[groups["weekday"]]) % 7
        return 7 if groups["last"] and day_count == 0 else day_count
    if groups["count"]:
        return COUNTS.get(groups["count"]) or int(groups["count"])
    day_counts = {"yesterday": 1, "two_days_ago": 2, "weeks_ago": 7}
    return next((day_count for name, day_count in day_counts.items() if groups[name]), 0)
