from dataclasses import dataclass, replace
from datetime import timedelta

from emberday.habits.active import (
    list_routines_with_tasks,
)
from emberday.habits.schemas import RoutineRow
from emberday.progress.history import HabitHistory
from emberday.progress.schemas import StreakValue
from emberday.progress.streak import advance_streak, get_walk_start_date


@dataclass(frozen=True)
class StreakTrend:
    """A routine's streak at the end of four dates. Tonight's assumes that nothing more is done."""

    routine: RoutineRow
    week_ago_length: int
    two_days_ago_length: int
    yesterday_length: int
    tonight_length: int

    @property
    def current_length(self) -> int:
        return max(self.yesterday_length, self.tonight_length)

    @property
    def at_risk_length(self) -> int:
        """The length of the streak that would reset tonight, or 0."""
        return 0 if self.tonight_length else self.yesterday_length

    @property
    def reset_length(self) -> int:
        """The length of the streak that reset last night, or 0."""
        return 0 if self.yesterday_length else self.two_days_ago_length


def list_streak_trends(history: HabitHistory) -> list[StreakTrend]:
    routines = list_routines_with_tasks(history.routines, history.tasks)
    return [_calculate_trend(history, routine) for routine in routines]


def _calculate_trend(history: HabitHistory, routine: RoutineRow) -> StreakTrend:
    today = history.today
    checkpoint = history.checkpoints.get(routine.id)
    initial_streak = checkpoint.streak if checkpoint else StreakValue()
    start_date = get_walk_start_date(history.list_routine_tasks(routine), today, checkpoint)
    # As of tomorrow, an unfinished today is missed or a rest day instead of open.
    days = replace(history, today=today + timedelta(days=1)).list_days(routine, start_date, today)

    def calculate_length(days_ago: int) -> int:
        end_date = today - timedelta(days=days_ago)
        return advance_streak(initial_streak, (day for day in days if day.date <= end_date)).current

    return StreakTrend(
        routine,
        week_ago_length=calculate_length(days_ago=7),
        two_days_ago_length=calculate_length(days_ago=2),
        yesterday_length=calculate_length(days_ago=1),
        tonight_length=calculate_length(days_ago=0),
    )
