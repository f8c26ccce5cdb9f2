"""Parses and formats times of day such as "7", "7:30pm" and "19:30"."""

from typing import NamedTuple

from emberday.coach.builtin.vocabulary import NUMBERS
from emberday.coach.builtin.words import Words

_MINUTES_PER_DAY = 24 * 60
# An hour without am or pm is read as the one nearest to its routine's typical time.
TYPICAL_TIMES = {"morning": "08:00", "daily": "12:45", "weekly": "12:45", "night": "21:00"}

_PREPOSITION = "(?:at|by|around|at about|at around|for|to)"
_HOUR = rf"(?P<hour>[0-9]{{1,2}}|{'|'.join(NUMBERS)})"
_MINUTE = "[:.]?(?P<minute>[0-9]{2})"
_FRACTION_MINUTES = {"quarter to": -15, "quarter past": 15, "half past": 30, "half": 30}
_FRACTION = f"(?:a )?(?P<fraction>{'|'.join(_FRACTION_MINUTES)})"
# The time in "no coffee after 2pm" is part of the title, not a reminder.
_NOT_A_LIMIT = "(?<!after )(?<!before )"
_TIME_PATTERNS = [
    rf"(?:{_PREPOSITION} )?{_FRACTION} {_HOUR}(?: ?(?P<meridiem>[ap])\.?m\.?)?",
    rf"(?:{_PREPOSITION} )?{_HOUR}(?:{_MINUTE})? ?(?P<meridiem>[ap])\.?m\.?",
    f"(?:{_PREPOSITION} )?{_HOUR}(?=:){_MINUTE}",
    f"(?:at|by|around|^to|^for)(?: about| around)? {_HOUR}(?:{_MINUTE})?(?: oclock)?",
]
_NAMED_HOURS = {"noon": 12, "midday": 12, "lunchtime": 12, "midnight": 0}
_DURATION = (
    "(?P<half_hour>half an hour)|(?P<minutes>[0-9]{1,3}) ?(?:mins?|minutes?)"
    f"|(?:an|{_HOUR}) hours?"
)
_EARLIER = "earlier|sooner|forward|up"
_DIRECTION = f"{_EARLIER}|later|back|by"


class ClockTime(NamedTuple):
    hour: int
    minute: int
    is_ambiguous: bool = False

    @property
    def is_valid(self) -> bool:
        return self.hour < 24 and self.minute < 60

    @property
    def minute_of_day(self) -> int:
        return self.hour * 60 + self.minute

    def add_minutes(self, minute_count: int) -> "ClockTime":
        total_minutes = (self.minute_of_day + minute_count) % _MINUTES_PER_DAY
        return self._replace(hour=total_minutes // 60, minute=total_minutes % 60)

    def resolve_near(self, reference_time: str) -> str:
        """Return HH:MM, choosing am or pm by the distance to `reference_time` if necessary."""
        hours = [self.hour % 12, self.hour % 12 + 12] if self.is_ambiguous else [self.hour]
        times = [f"{hour:02}:{self.minute:02}" for hour in hours]
        return min(times, key=lambda time: count_minutes_between(time, reference_time))


def extract_time(words: Words) -> tuple[ClockTime | None, Words]:
    for pattern in _TIME_PATTERNS:
        match, remainder = words.extract(_NOT_A_LIMIT + pattern)
        if match:
            groups = match.groupdict()
            return _apply_fraction(_build_time(groups), groups.get("fraction")), remainder
    match, remainder = words.extract(f"{_PREPOSITION} ({'|'.join(_NAMED_HOURS)})")
    return (ClockTime(_NAMED_HOURS[match[1]], 0) if match else None), remainder


def extract_offset(words: Words) -> tuple[int | None, Words]:
    """Return the signed minutes of "an hour earlier" or "back 15 minutes", and the other words."""
    duration, remainder = words.extract(_DURATION)
    if duration is None or not remainder.contains(f"(?:{_DIRECTION})$"):
        return None, words
    if duration["half_hour"]:
        minute_count = 30
    elif duration["minutes"]:
        minute_count = int(duration["minutes"])
    else:
        minute_count = 60 * _parse_hour(duration["hour"] or "1")
    sign = -1 if remainder.contains(_EARLIER) else 1
    return sign * minute_count, remainder.remove_suffix(_DIRECTION)


def parse_time(time: str) -> ClockTime:
    """Parse HH:MM."""
    return ClockTime(int(time[:2]), int(time[3:]))


def format_time(time: str) -> str:
    """Format HH:MM on the 12-hour clock."""
    hour, minute, _ = parse_time(time)
    return f"{hour % 12 or 12}:{minute:02}\N{NO-BREAK SPACE}{'am' if hour < 12 else 'pm'}"


def count_minutes_between(first_time: str, second_time: str) -> int:
    """Return the shorter distance, which may cross midnight."""
    first, second = parse_time(first_time).minute_of_day, parse_time(second_time).minute_of_day
    return min((first - second) % _MINUTES_PER_DAY, (second - first) % _MINUTES_PER_DAY)


def _parse_hour(text: str) -> int:
    return NUMBERS.get(text) or int(text)


def _apply_fraction(time: ClockTime, fraction: str | None) -> ClockTime:
    return time.add_minutes(_FRACTION_MINUTES[fraction]) if fraction and time.is_valid else time


def _build_time(groups: dict[str, str]) -> ClockTime:
    hour = _parse_hour(groups["hour"])
    minute = int(groups.get("minute") or 0)
    if hour > 12:
        return ClockTime(hour, minute)
    if meridiem := groups.get("meridiem"):
        return ClockTime(hour % 12 + (12 if meridiem == "p" else 0), minute)
    return ClockTime(hour, minute, is_ambiguous=not groups["hour"].startswith("0"))
