"""The routines and tasks that a user still has, in display order."""

from collections.abc import Iterable

from emberday.habits.schemas import RoutineKind, RoutineRow, TaskRow

_KIND_ORDER: list[RoutineKind] = ["morning", "daily", "night", "weekly"]


def sort_routines(routines: Iterable[RoutineRow]) -> list[RoutineRow]:
    return sorted(routines, key=lambda row: (_KIND_ORDER.index(row.kind), row.sort_order, row.id))


def list_active_routines(routines: Iterable[RoutineRow]) -> list[RoutineRow]:
    return sort_routines(routine for routine in routines if routine.deleted_at is None)


def list_active_tasks(routine: RoutineRow, tasks: Iterable[TaskRow]) -> list[TaskRow]:
    """Return the undeleted tasks that are in `routine` now."""
    return sorted(
        (task for task in tasks if task.routine_id == routine.id and task.deleted_at is None),
        key=lambda task: task.sort_order,
    )


def list_routines_with_tasks(routines: list[RoutineRow], tasks: list[TaskRow]) -> list[RoutineRow]:
    return [row for row in list_active_routines(routines) if list_active_tasks(row, tasks)]
