"""Due dates. The app implements the same rules; `test-vectors/` holds both to them."""

import datetime as dt
from collections.abc import Iterator, Mapping, Sequence
from typing import Literal, NamedTuple
from uuid import UUID

from emberday.clock import get_week_start
from emberday.habits.schemas import RoutineRow, ScheduleHistoryEntry, TaskRow

# The status of each undeleted completion, by task id and date.
CompletionStatuses = Mapping[tuple[UUID, dt.date], str]
DayOutcome = Literal["not_due", "complete", "paused", "open", "rest", "missed"]


class RoutineDay(NamedTuple):
    date: dt.date
    outcome: DayOutcome
    done_tasks: list[TaskRow]
    undone_tasks: list[TaskRow]

    @property
    def counted_tasks(self) -> list[TaskRow]:
        """The denominator of a completion rate. An undone task counts only once it is missed."""
        return self.done_tasks + self.undone_tasks if self.outcome == "missed" else self.done_tasks


def get_schedule_on(routine: RoutineRow, date: dt.date) -> RoutineRow | ScheduleHistoryEntry:
    for entry in routine.schedule_history:
        if entry.end_date >= date:
            return entry
    return routine


def get_routine_id_on(task: TaskRow, date: dt.date) -> UUID:
    for entry in task.routine_history:
        if entry.end_date >= date:
            return entry.routine_id
    return task.routine_id


def has_ended(end_date: dt.date | None, date: dt.date) -> bool:
    return end_date is not None and end_date < date


def is_paused_on(routine: RoutineRow, date: dt.date) -> bool:
    return any(
        pause.start_date <= date and not has_ended(pause.end_date, date)
        for pause in routine.pause_ranges
    )


def list_scheduled_tasks(
    routine: RoutineRow, tasks: Sequence[TaskRow], date: dt.date
) -> list[TaskRow]:
    """Return the tasks that are due in `routine` on `date` unless they are skipped."""
    if has_ended(routine.end_date, date):
        return []
    if date.isoweekday() not in get_schedule_on(routine, date).weekdays:
        return []
    return [
        task
        for task in tasks
        if task.start_date <= date
        and not has_ended(task.end_date, date)
        and get_routine_id_on(task, date) == routine.id
    ]


def walk_routine_days(
    routine: RoutineRow,
    tasks: Sequence[TaskRow],
    statuses: CompletionStatuses,
    *,
    start_date: dt.date,
    end_date: dt.date,
    today: dt.date,
) -> Iterator[RoutineDay]:
    """Yield each date's outcome.

    Rest days are counted per ISO week, so `statuses` must reach back to the Monday on or before
    `start_date`.
    """
    date = get_week_start(start_date)
    used_rest_day_count = 0
    while date <= end_date:
        if date.isoweekday() == 1:
            used_rest_day_count = 0
        done_tasks, undone_tasks = [], []
        for task in list_scheduled_tasks(routine, tasks, date):
            status = statuses.get((task.id, date))
            if status == "done":
                done_tasks.append(task)
            elif status is None:
                undone_tasks.append(task)

        outcome: DayOutcome
        if not undone_tasks:
            outcome = "complete" if done_tasks else "not_due"
        elif is_paused_on(routine, date):
            outcome = "paused"
        elif date >= today:
            outcome = "open"
        elif used_rest_day_count < get_schedule_on(routine, date).rest_days_per_week:
            outcome = "rest"
            used_rest_day_count += 1
        else:
            outcome = "missed"

        if date >= start_date:
            yield RoutineDay(date, outcome, done_tasks, undone_tasks)
        date += dt.timedelta(days=1)
