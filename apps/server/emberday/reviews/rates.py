"""Breaks a period's completion rate down by date range, routine, task, weekday and goal."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from typing import TypedDict
from uuid import UUID

from emberday.habits.active import (
    sort_routines,
)
from emberday.habits.schemas import ALL_WEEKDAYS, GoalRow, RoutineRow, TaskRow
from emberday.progress.history import HabitHistory
from emberday.progress.rates import calculate_rate
from emberday.progress.schedule import RoutineDay
from emberday.progress.schemas import StreakValue
from emberday.progress.streak import advance_streak
from emberday.reviews.periods import DateRange
from emberday.reviews.schemas import DateRangeRate, GoalRate, RoutineRate, TaskRate, WeekdayRate


class RateFields(TypedDict):
    done_count: int
    due_count: int
    percent: int | None


def calculate_range_rate(days: Sequence[RoutineDay], date_range: DateRange) -> DateRangeRate:
    start_date, end_date = date_range
    fields = _calculate_fields([day for day in days if start_date <= day.date <= end_date])
    return DateRangeRate(start_date=start_date, end_date=end_date, **fields)


def list_routine_rates(
    days_by_routine_id: Mapping[UUID, Sequence[RoutineDay]], routines: Sequence[RoutineRow]
) -> list[RoutineRate]:
    """Return the routines that had a task due, in display order."""
    rates = (
        RoutineRate(
            routine_id=routine.id,
            name=routine.name,
            kind=routine.kind,
            best_streak=advance_streak(StreakValue(), days_by_routine_id[routine.id]).best,
            **_calculate_fields(days_by_routine_id[routine.id]),
        )
        for routine in sort_routines(routines)
    )
    return [rate for rate in rates if rate.due_count]


def list_task_rates(days: Sequence[RoutineDay], history: HabitHistory) -> list[TaskRate]:
    active_tasks = history.index_active_tasks()
    days_by_task_id = defaultdict(list)
    for day in days:
        for task in day.counted_tasks:
            days_by_task_id[task.id].append(day)
    return [
        TaskRate(
            task_id=task.id,
            title=task.title,
            is_deleted=task.id not in active_tasks,
            **_calculate_fields(days_by_task_id[task.id], {task.id}),
        )
        for task in sorted(history.tasks, key=lambda task: (task.title, task.id))
        if task.id in days_by_task_id
    ]


def list_weekday_rates(days: Sequence[RoutineDay]) -> list[WeekdayRate]:
    rates = []
    for weekday in ALL_WEEKDAYS:
        fields = _calculate_fields([day for day in days if day.date.isoweekday() == weekday])
        rates.append(WeekdayRate(weekday=weekday, **fields))
    return [rate for rate in rates if rate.due_count]


def list_goal_rates(
    days: Sequence[RoutineDay], tasks: Sequence[TaskRow], goals: Sequence[GoalRow]
) -> list[GoalRate]:
    rates = (
        GoalRate(
            goal_id=goal.id,
            title=goal.title,
            target_date=goal.target_date,
            **_calculate_fields(days, {task.id for task in tasks if task.goal_id == goal.id}),
        )
        for goal in sorted(goals, key=lambda goal: (goal.title, goal.id))
    )
    return [rate for rate in rates if rate.due_count]


def _calculate_fields(days: Sequence[RoutineDay], task_ids: set[UUID] | None = None) -> RateFields:
    rate = calculate_rate(days, task_ids)
    return RateFields(done_count=rate.done_count, due_count=rate.due_count, percent=rate.percent)
