from datetime import UTC, date, datetime, timedelta
from typing import Protocol
from zoneinfo import ZoneInfo


class Clock(Protocol):
    def get_now(self) -> datetime:
        """Return the current time in UTC."""


class SystemClock:
    def get_now(self) -> datetime:
        return datetime.now(UTC)


def get_local_date(timestamp: datetime, timezone: str) -> date:
    return timestamp.astimezone(ZoneInfo(timezone)).date()


def get_week_start(day: date) -> date:
    """Return the Monday of the ISO week that contains `day`."""
    return day - timedelta(days=day.weekday())
