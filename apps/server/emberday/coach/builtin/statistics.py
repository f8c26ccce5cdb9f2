"""The figures that advice is chosen from."""

from datetime import date
from itertools import groupby
from typing import NamedTuple

from emberday.coach.context import CoachContext
from emberday.habits.schemas import RoutineRow, TaskRow
from emberday.progress.rates import CompletionRate, calculate_rate
from emberday.progress.schedule import RoutineDay

MIN_PATTERN_DAY_COUNT = 3


class RatedTask(NamedTuple):
    task: TaskRow
    rate: CompletionRate


def has_enough_data(days: list[RoutineDay]) -> bool:
    return len({day.date for day in days if day.counted_tasks}) >= MIN_PATTERN_DAY_COUNT


def rank_tasks(context: CoachContext, days: list[RoutineDay]) -> list[RatedTask]:
    """Return the tasks that were due on `days`, from the most missed to the most reliable."""
    entries = [RatedTask(task, calculate_rate(days, {task.id})) for task in context.tasks.values()]
    return sorted(
        (entry for entry in entries if entry.rate.due_count),
        key=lambda entry: (-entry.rate.missed_count, entry.rate.done_count),
    )


def find_most_missed_task(context: CoachContext, days: list[RoutineDay]) -> TaskRow | None:
    ranking = rank_tasks(context, days)
    return next((task for task, rate in ranking if rate.missed_count), None)


def list_routines_by_streak(context: CoachContext) -> list[RoutineRow]:
    """Return the routines that have tasks, longest current streak first."""
    routines = [context.routines[routine_id] for routine_id in context.streaks]
    return sorted(routines, key=lambda routine: -context.streaks[routine.id].current)


def count_done_today(context: CoachContext) -> int:
    return sum(context.is_done(task_id, context.today) for task_id in context.tasks)


def list_restorable_dates(context: CoachContext, routine: RoutineRow) -> list[date]:
    """Return the missed dates that ended the last streak, if Calendar can still change them all."""
    days = [day for day in context.list_past_days(routine) if day.outcome in ("complete", "missed")]
    runs = [list(run) for _, run in groupby(days, key=lambda day: day.outcome)]
    # The first run follows no known streak.
    missed_runs = [run for run in runs[1:] if run[0].outcome == "missed"]
    dates = [day.date for day in missed_runs[-1]] if missed_runs else []
    return dates if all(context.is_completable(day) for day in dates) else []
