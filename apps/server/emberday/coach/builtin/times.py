"""Parses times of day such as "7", "7:30pm" and "19:30"."""

from typing import NamedTuple

from emberday.coach.builtin.vocabulary import HOURS
from emberday.coach.builtin.words import Words

_MINUTES_PER_DAY = 24 * 60
# An hour without am or pm is read as the one nearest to its routine's typical time.
TYPICAL_TIMES = {"morning": "08:00", "daily": "12:45", "weekly": "12:45", "night": "21:00"}

_PREPOSITION = "(?:at|by|around|at about|at around|for|to)"
_HOUR = rf"(?P<hour>[0-9]{{1,2}}|{'|'.join(HOURS)})"
_MINUTE = "[:.]?(?P<minute>[0-9]{2})"
_TIME_PATTERNS = [
    rf"(?:{_PREPOSITION} )?{_HOUR}(?:{_MINUTE})? ?(?P<meridiem>[ap])\.?m\.?",
    f"(?:{_PREPOSITION} )?{_HOUR}(?=:){_MINUTE}",
    f"(?:at|by|around|^to|^for)(?: about| around)? (?P<half>half past )?{_HOUR}(?:{_MINUTE})?"
    "(?: oclock)?",
]
_NAMED_HOURS = {"noon": 12, "midday": 12, "lunchtime": 12, "midnight": 0}


class ClockTime(NamedTuple):
    hour: int
    minute: int
    is_ambiguous: bool = False

    @property
    def is_valid(self) -> bool:
        return self.hour < 24 and self.minute < 60

    def resolve_near(self, reference_time: str) -> str:
        """Return HH:MM, choosing am or pm by the distance to `reference_time` if necessary."""
        hours = [self.hour % 12, self.hour % 12 + 12] if self.is_ambiguous else [self.hour]
        times = [f"{hour:02}:{self.minute:02}" for hour in hours]
        return min(times, key=lambda time: count_minutes_between(time, reference_time))


def extract_time(words: Words) -> tuple[ClockTime | None, Words]:
    for pattern in _TIME_PATTERNS:
        match, remainder = words.extract(pattern)
        if match:
            return _build_time(match.groupdict()), remainder
    match, remainder = words.extract(f"{_PREPOSITION} ({'|'.join(_NAMED_HOURS)})")
    return (ClockTime(_NAMED_HOURS[match[1]], 0) if match else None), remainder


def count_minutes_between(first_time: str, second_time: str) -> int:
    """Return the shorter distance, which may cross midnight."""
    first, second = (int(time[:2]) * 60 + int(time[3:]) for time in (first_time, second_time))
    return min((first - second) % _MINUTES_PER_DAY, (second - first) % _MINUTES_PER_DAY)


def _build_time(groups: dict[str, str]) -> ClockTime:
    hour = HOURS.get(groups["hour"]) or int(groups["hour"])
    minute = 30 if groups.get("half") else int(groups["minute"] or 0)
    if hour > 12:
        return ClockTime(hour, minute)
    if meridiem := groups.get("meridiem"):
        return ClockTime(hour % 12 + (12 if meridiem == "p" else 0), minute)
    return ClockTime(hour, minute, is_ambiguous=not groups["hour"].startswith("0"))
