"""A challenge's status, limits and pace."""

from datetime import date, datetime
from math import ceil

from emberday.challenges.schemas import ChallengePace, ChallengeStatus, PaceStatus
from emberday.clock import get_local_date
from emberday.errors import ConflictError, ErrorCode, InvalidInputError
from emberday.models.social import Challenge

MAX_MEMBER_COUNT = 50


def get_status(challenge: Challenge, now: datetime) -> ChallengeStatus:
    if challenge.ended_early_at or challenge.ends_at <= now:
        return "ended"
    if get_local_date(now, challenge.timezone) < challenge.start_date:
        return "upcoming"
    return "active"


def check_not_ended(challenge: Challenge, now: datetime) -> None:
    if get_status(challenge, now) == "ended":
        raise ConflictError(ErrorCode.CHALLENGE_ENDED, f"Challenge {challenge.id} has ended.")


def check_dates(start_date: date, end_date: date, today: date) -> None:
    if end_date < max(start_date, today):
        raise InvalidInputError(
            ErrorCode.INVALID_DATE,
            f"endDate {end_date} must not be before startDate {start_date} or today, {today}.",
        )


def calculate_pace(
    *, progress: int, target: int, start_date: date, end_date: date, today: date
) -> ChallengePace:
    """Compare `progress` with an even share of `target` for each day before `today`."""
    elapsed_day_count = max(0, (today - start_date).days)
    days_left = (end_date - today).days
    total_day_count = elapsed_day_count + 1 + days_left

    status: PaceStatus
    if progress >= target:
        status = "finished"
    elif progress >= target * elapsed_day_count // total_day_count:
        status = "on_pace"
    else:
        status = "behind"
    required_per_day = ceil(max(0, target - progress) / (days_left + 1))
    return ChallengePace(status=status, days_left=days_left, required_per_day=required_per_day)
