"""Finds what the coach has to announce to one user. No I/O."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import NamedTuple

from pydantic import BaseModel

from emberday.accounts.schemas import ProfileRow
from emberday.notifications.streak_trend import StreakTrend
from emberday.notifications.timing import is_streak_reset_time, is_streak_risk_time
from emberday.progress.catalogue import ACHIEVEMENTS, Achievement
from emberday.progress.schedule import is_paused_on

MIN_RESET_LENGTH = 3
EARLY_MILESTONE_LENGTHS = (7, 14, 30, 50)
LATER_MILESTONE_INTERVAL = 100


class NamedStreak(NamedTuple):
    routine_name: str
    length: int


@dataclass(frozen=True)
class StreakRisk:
    streak: NamedStreak


@dataclass(frozen=True)
class StreakReset:
    streak: NamedStreak


@dataclass(frozen=True)
class Milestone:
    """Everything reached since the last evaluation. Of several streaks it holds the longest."""

    streak: NamedStreak | None
    level: int | None
    achievements: list[Achievement]


CoachEvent = StreakRisk | StreakReset | Milestone


class AnnouncedEvents(BaseModel):
    """The record that keeps an event from being announced twice."""

    level: int = 0
    achievement_codes: list[str] = []
    # The date of each announcement in the last week, by "<routine id>:<milestone length>".
    streak_milestone_dates: dict[str, date] = {}
    streak_reset_date: date = date.min


def collect_events(
    profile: ProfileRow, trends: list[StreakTrend], announced: AnnouncedEvents, local_now: datetime
) -> list[CoachEvent]:
    """Return the new events in order of priority, and record them in `announced`.

    A risk is not recorded: it writes no chat message, and the outbox takes one a day.
    """
    today = local_now.date()
    unpaused_trends = [trend for trend in trends if not is_paused_on(trend.routine, today)]
    events = (
        _find_streak_risk(unpaused_trends, local_now),
        _collect_streak_reset(unpaused_trends, announced, local_now),
        _collect_milestone(profile, unpaused_trends, announced, today),
    )
    return [event for event in events if event]


def get_milestone_length(streak_length: int) -> int:
    """Return the highest milestone that `streak_length` has reached, or 0."""
    if streak_length >= LATER_MILESTONE_INTERVAL:
        return streak_length - streak_length % LATER_MILESTONE_INTERVAL
    return max((length for length in EARLY_MILESTONE_LENGTHS if length <= streak_length), default=0)


def _find_streak_risk(trends: list[StreakTrend], local_now: datetime) -> StreakRisk | None:
    streak = _find_longest(
        NamedStreak(trend.routine.name, trend.at_risk_length) for trend in trends
    )
    if streak and streak.length > 0 and is_streak_risk_time(local_now):
        return StreakRisk(streak)
    return None


def _collect_streak_reset(
    trends: list[StreakTrend], announced: AnnouncedEvents, local_now: datetime
) -> StreakReset | None:
    if not is_streak_reset_time(local_now) or announced.streak_reset_date >= local_now.date():
        return None
    streak = _find_longest(NamedStreak(trend.routine.name, trend.reset_length) for trend in trends)
    if streak is None or streak.length < MIN_RESET_LENGTH:
        return None
    announced.streak_reset_date = local_now.date()
    return StreakReset(streak)


def _collect_milestone(
    profile: ProfileRow, trends: list[StreakTrend], announced: AnnouncedEvents, today: date
) -> Milestone | None:
    streak = _collect_streak_milestone(trends, announced, today)
    level = profile.level if profile.level > announced.level else None
    achievements = [
        achievement
        for achievement in ACHIEVEMENTS
        if profile.achievement_progress.get(achievement.metric, 0) >= achievement.target
        and achievement.code not in announced.achievement_codes
    ]
    announced.level = level or announced.level
    announced.achievement_codes.extend(achievement.code for achievement in achievements)
    return Milestone(streak, level, achievements) if streak or level or achievements else None


def _collect_streak_milestone(
    trends: list[StreakTrend], announced: AnnouncedEvents, today: date
) -> NamedStreak | None:
    """Consider only the last week, which is too short for a new streak to repeat a milestone."""
    week_ago = today - timedelta(days=7)
    dates = {key: day for key, day in announced.streak_milestone_dates.items() if day > week_ago}
    new_streaks = []
    for trend in trends:
        length = get_milestone_length(trend.current_length)
        key = f"{trend.routine.id}:{length}"
        if length > trend.week_ago_length and key not in dates:
            dates[key] = today
            new_streaks.append(NamedStreak(trend.routine.name, length))
    announced.streak_milestone_dates = dates
    return _find_longest(new_streaks)


def _find_longest(streaks: Iterable[NamedStreak]) -> NamedStreak | None:
    return max(streaks, key=lambda streak: streak.length, default=None)
