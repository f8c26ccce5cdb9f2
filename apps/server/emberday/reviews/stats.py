"""Calculates a review's stats from a user's history."""

from collections.abc import Sequence
from datetime import date, datetime
from fractions import Fraction
from typing import NamedTuple, TypeVar

from emberday.habits.schemas import GoalRow
from emberday.progress.history import HabitHistory
from emberday.progress.rates import calculate_rate
from emberday.progress.schedule import RoutineDay
from emberday.reviews.periods import get_period_range, get_previous_range, list_chart_ranges
from emberday.reviews.rates import (
    calculate_range_rate,
    list_goal_rates,
    list_routine_rates,
    list_task_rates,
    list_weekday_rates,
)
from emberday.reviews.schemas import DateRangeRate, ReviewPeriod, ReviewRate, ReviewStats

RateT = TypeVar("RateT", bound=ReviewRate)


class PeriodActivity(NamedTuple):
    """`history` reaches back to the start of the previous period."""

    history: HabitHistory
    goals: list[GoalRow]
    xp: int
    focus_minutes: int


def calculate_stats(
    period: ReviewPeriod, start_date: date, activity: PeriodActivity, now: datetime
) -> ReviewStats:
    history = activity.history
    end_date = get_period_range(period, start_date).end_date
    covered_end_date = min(end_date, history.today)
    days_by_routine_id = {
        routine.id: history.list_days(routine, start_date, covered_end_date)
        for routine in history.routines
    }
    days = [day for routine_days in days_by_routine_id.values() for day in routine_days]
    rate = calculate_rate(days)
    previous_rate = _calculate_previous_rate(history, period, start_date)

    past_days = [day for day in days if day.date < history.today]
    best_task, weakest_task = _find_extremes(list_task_rates(past_days, history))
    best_weekday, weakest_weekday = _find_extremes(list_weekday_rates(past_days))

    return ReviewStats(
        generated_at=now,
        end_date=end_date,
        covered_end_date=covered_end_date,
        is_running=history.today <= end_date,
        done_count=rate.done_count,
        due_count=rate.due_count,
        percent=rate.percent,
        open_count=_count_open_tasks(days, history),
        previous_period=previous_rate,
        percent_point_change=_subtract_percents(rate.percent, previous_rate.percent),
        chart=[
            calculate_range_rate(days, date_range)
            for date_range in list_chart_ranges(period, start_date)
        ],
        xp=activity.xp,
        perfect_day_count=_count_perfect_days(days),
        focus_minutes=activity.focus_minutes,
        routines=list_routine_rates(days_by_routine_id, history.routines),
        best_task=best_task,
        weakest_task=weakest_task,
        best_weekday=best_weekday,
        weakest_weekday=weakest_weekday,
        goals=list_goal_rates(days, history.tasks, activity.goals),
    )


def _calculate_previous_rate(
    history: HabitHistory, period: ReviewPeriod, start_date: date
) -> DateRangeRate:
    date_range = get_previous_range(period, start_date)
    return calculate_range_rate(history.list_all_days(*date_range), date_range)


def _subtract_percents(percent: int | None, previous_percent: int | None) -> int | None:
    return None if percent is None or previous_percent is None else percent - previous_percent


def _count_open_tasks(days: Sequence[RoutineDay], history: HabitHistory) -> int:
    """A deleted task or routine can be due up to today, but can no longer be done."""
    open_ids = {task.id for day in days if day.outcome == "open" for task in day.undone_tasks}
    return len(open_ids & history.index_active_tasks().keys())


def _count_perfect_days(days: Sequence[RoutineDay]) -> int:
    """Count the dates with a done task, and none missed or open in any routine."""
    active_dates = {day.date for day in days if day.done_tasks}
    incomplete_dates = {day.date for day in days if day.outcome in ("missed", "open")}
    return len(active_dates - incomplete_dates)


def _find_extremes(rates: Sequence[RateT]) -> tuple[RateT, RateT] | tuple[None, None]:
    """Return the highest and the lowest of `rates`, if they differ. `due_count` breaks ties."""
    if len({_get_ratio(rate) for rate in rates}) < 2:
        return None, None
    rates = sorted(rates, key=lambda rate: -rate.due_count)
    return max(rates, key=_get_ratio), min(rates, key=_get_ratio)


def _get_ratio(rate: ReviewRate) -> Fraction:
    return Fraction(rate.done_count, rate.due_count)
