"""The figures that advice is chosen from."""

from emberday.coach.context import CoachContext
from emberday.habits.schemas import RoutineRow, TaskRow
from emberday.progress.history import CompletionRate, calculate_rate
from emberday.progress.schedule import RoutineDay

MIN_PATTERN_DAY_COUNT = 3


def count_tracked_dates(days: list[RoutineDay]) -> int:
    return len({day.date for day in days if day.counted_tasks})


def has_enough_data(days: list[RoutineDay]) -> bool:
    return count_tracked_dates(days) >= MIN_PATTERN_DAY_COUNT


def count_misses(days: list[RoutineDay], task: TaskRow | None = None) -> int:
    rate = calculate_rate(days, {task.id} if task else None)
    return rate.due_count - rate.done_count


def rank_tasks(
    context: CoachContext, days: list[RoutineDay]
) -> list[tuple[TaskRow, CompletionRate]]:
    """Return the tasks that were due on `days`, from the most missed to the most reliable."""
    rates = [(task, calculate_rate(days, {task.id})) for task in context.tasks.values()]
    return sorted(
        ((task, rate) for task, rate in rates if rate.due_count),
        key=lambda pair: (pair[1].done_count - pair[1].due_count, pair[1].done_count),
    )


def find_most_missed_task(context: CoachContext, days: list[RoutineDay]) -> TaskRow | None:
    ranking = rank_tasks(context, days)
    return next((task for task, rate in ranking if rate.done_count < rate.due_count), None)


def list_routines_by_streak(context: CoachContext) -> list[RoutineRow]:
    """Return the routines that have tasks, longest current streak first."""
    routines = [routine for routine in context.routines.values() if routine.id in context.streaks]
    return sorted(routines, key=lambda routine: -context.streaks[routine.id].current)


def count_done_today(context: CoachContext) -> int:
    return sum(context.is_done(task_id, context.today) for task_id in context.tasks)
