"""Completion rates. The app implements the same rules."""

from collections.abc import Iterable
from math import floor
from typing import NamedTuple
from uuid import UUID

from emberday.progress.schedule import RoutineDay


class CompletionRate(NamedTuple):
    done_count: int
    due_count: int

    @property
    def missed_count(self) -> int:
        return self.due_count - self.done_count

    @property
    def percent(self) -> int | None:
        """Rounded half up as in the app, whereas `round` would round half to even."""
        return floor(100 * self.done_count / self.due_count + 0.5) if self.due_count else None


def calculate_rate(days: Iterable[RoutineDay], task_ids: set[UUID] | None = None) -> CompletionRate:
    """Count done and due tasks over `days`, only those in `task_ids` if it is given."""
    done_count = due_count = 0
    for day in days:
        done_count += sum(task_ids is None or task.id in task_ids for task in day.done_tasks)
        due_count += sum(task_ids is None or task.id in task_ids for task in day.counted_tasks)
    return CompletionRate(done_count, due_count)
