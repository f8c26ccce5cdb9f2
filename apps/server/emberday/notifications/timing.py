"""When notifications may be sent. Every `local_now` is in the profile's time zone."""

from datetime import datetime, time, timedelta

QUIET_HOURS_END = time(7, 0)
STREAK_RESET_TIME = time(9, 0)
STREAK_RISK_TIME = time(21, 45)
QUIET_HOURS_START = time(22, 0)


def is_quiet_hour(local_now: datetime) -> bool:
    return not QUIET_HOURS_END <= local_now.time() < QUIET_HOURS_START


def is_streak_risk_time(local_now: datetime) -> bool:
    return STREAK_RISK_TIME <= local_now.time() < QUIET_HOURS_START


def is_streak_reset_time(local_now: datetime) -> bool:
    return STREAK_RESET_TIME <= local_now.time() < QUIET_HOURS_START


def get_send_time(local_now: datetime) -> datetime:
    return _get_next_time(local_now, QUIET_HOURS_END) if is_quiet_hour(local_now) else local_now


def get_next_evaluation_time(local_now: datetime) -> datetime:
    return min(
        _get_next_time(local_now, STREAK_RESET_TIME), _get_next_time(local_now, STREAK_RISK_TIME)
    )


def calculate_ttl_seconds(local_now: datetime) -> int:
    """Expire a message when quiet hours start, so a device that reconnects then stays silent."""
    quiet_hours_start = _get_next_time(local_now, QUIET_HOURS_START)
    return max(1, int(quiet_hours_start.timestamp() - local_now.timestamp()))


def _get_next_time(local_now: datetime, time_of_day: time) -> datetime:
    day_offset = timedelta(days=0 if local_now.time() < time_of_day else 1)
    return datetime.combine(local_now.date() + day_offset, time_of_day, local_now.tzinfo)
