"""Chooses the routine for a recurrence, for both engines."""

from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import UUID, uuid4

from emberday.coach.context import CoachContext
from emberday.coach.schemas import NewRoutine
from emberday.habits.schemas import ALL_WEEKDAYS, DisplayGroup, RoutineRow
from emberday.wording import format_weekdays


@dataclass(frozen=True)
class Recurrence:
    day_part: DisplayGroup | None = None
    weekdays: list[int] = field(default_factory=list)
    times_per_week: int | None = None


class RoutineChoice(NamedTuple):
    """The routine fields of a `TaskAction`."""

    routine_id: UUID
    new_routine: NewRoutine | None = None


def choose_routine(context: CoachContext, recurrence: Recurrence, task_title: str) -> RoutineChoice:
    """Return the first routine with `recurrence`, or a new one, named `task_title` if weekly."""
    new_routine = define_routine(recurrence)
    if new_routine.kind == "weekly":
        new_routine = new_routine.model_copy(update={"name": task_title})
    if new_routine.rest_days_per_week:
        # Tasks in one routine must be done on the same days, so a flexible task gets its own.
        return RoutineChoice(uuid4(), new_routine)
    for routine in context.routines.values():
        if _has_same_schedule(routine, new_routine):
            return RoutineChoice(routine.id)
    return RoutineChoice(uuid4(), new_routine)


def define_routine(recurrence: Recurrence) -> NewRoutine:
    weekdays = sorted(set(recurrence.weekdays)) or ALL_WEEKDAYS
    rest_day_count = max(0, len(weekdays) - (recurrence.times_per_week or len(weekdays)))
    if weekdays == ALL_WEEKDAYS and rest_day_count == 0:
        kind = recurrence.day_part or "daily"
        return NewRoutine(name=kind.capitalize(), kind=kind, weekdays=weekdays)
    name = format_weekdays(weekdays)
    return NewRoutine(
        name=name[0].upper() + name[1:],
        kind="weekly",
        weekdays=weekdays,
        rest_days_per_week=rest_day_count,
        display_group=recurrence.day_part,
    )


def _has_same_schedule(routine: RoutineRow, expected: NewRoutine) -> bool:
    return (
        routine.kind == expected.kind
        and sorted(routine.weekdays) == expected.weekdays
        and routine.rest_days_per_week == expected.rest_days_per_week
        and expected.display_group in (None, routine.display_group)
    )
