from datetime import UTC, date, datetime, time, timedelta
from typing import Protocol
from zoneinfo import ZoneInfo


class Clock(Protocol):
    def get_now(self) -> datetime:
        """Return the current time in UTC."""


class SystemClock:
    def get_now(self) -> datetime:
        return datetime.now(UTC)


def get_local_time(timestamp: datetime, timezone: str) -> datetime:
    return timestamp.astimezone(ZoneInfo(timezone))


def get_local_date(timestamp: datetime, timezone: str) -> date:
    return get_local_time(timestamp, timezone).date()


def get_day_start(day: date, timezone: str) -> datetime:
    """Return, in UTC, the midnight at which `day` starts in `timezone`."""
    return datetime.combine(day, time.min, ZoneInfo(timezone)).astimezone(UTC)


def get_day_end(day: date, timezone: str) -> datetime:
    """Return the exclusive end of `day` in `timezone`."""
    return get_day_start(day + timedelta(days=1), timezone)


def get_week_start(day: date) -> date:
    """Return the Monday of the ISO week that contains `day`."""
    return day - timedelta(days=day.weekday())
