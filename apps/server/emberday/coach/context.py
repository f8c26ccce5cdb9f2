"""What an engine knows about one user. It holds no friend data, notes or capsule bodies."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import cached_property
from typing import NamedTuple
from uuid import UUID

from emberday.accounts.schemas import CoachPersonality
from emberday.habits.active import (
    list_active_routines,
)
from emberday.habits.schemas import GoalRow, RoutineRow, TaskRow
from emberday.progress.history import HabitHistory
from emberday.progress.rates import CompletionRate, calculate_rate
from emberday.progress.schedule import RoutineDay, get_routine_id_on, get_schedule_on
from emberday.progress.schemas import StreakValue

CONTEXT_DAY_COUNT = 14
# The dates that Calendar can complete, today included.
COMPLETABLE_DAY_COUNT = 7


class ChatTurn(NamedTuple):
    role: str
    text: str


def get_context_start_date(today: date) -> date:
    return today - timedelta(days=CONTEXT_DAY_COUNT)


@dataclass(frozen=True)
class CoachContext:
    personality: CoachPersonality
    local_now: datetime
    history: HabitHistory
    goals: list[GoalRow]
    total_xp: int
    # The local time, as HH:MM, at which a task is usually completed, by task id.
    usual_times: dict[UUID, str]
    recent_turns: list[ChatTurn]

    @property
    def today(self) -> date:
        return self.history.today

    @cached_property
    def routines(self) -> dict[UUID, RoutineRow]:
        """The undeleted routines by id, in display order."""
        return {routine.id: routine for routine in list_active_routines(self.history.routines)}

    @cached_property
    def tasks(self) -> dict[UUID, TaskRow]:
        return self.history.index_active_tasks()

    @cached_property
    def streaks(self) -> dict[UUID, StreakValue]:
        return self.history.calculate_streaks()

    @cached_property
    def past_days(self) -> list[RoutineDay]:
        return [day for routine in self.history.routines for day in self.list_past_days(routine)]

    def list_past_days(self, routine: RoutineRow) -> list[RoutineDay]:
        """Return the outcomes up to yesterday. Today is omitted because it is still open."""
        start_date, end_date = get_context_start_date(self.today), self.today - timedelta(days=1)
        return self.history.list_days(routine, start_date, end_date)

    def list_past_days_on(self, weekdays: list[int]) -> list[RoutineDay]:
        return [day for day in self.past_days if day.date.isoweekday() in weekdays]

    def get_routine_day(self, routine: RoutineRow, day: date) -> RoutineDay:
        return self.history.list_days(routine, day, day)[0]

    def list_undone_tasks(self, day: date) -> list[TaskRow]:
        """Return the tasks that are due and not done on `day`, except in paused routines."""
        routine_days = [self.get_routine_day(routine, day) for routine in self.routines.values()]
        undone_ids = {
            task.id
            for routine_day in routine_days
            if routine_day.outcome != "paused"
            for task in routine_day.undone_tasks
        }
        return [task for task in self.tasks.values() if task.id in undone_ids]

    def is_completable(self, day: date) -> bool:
        return 0 <= (self.today - day).days < COMPLETABLE_DAY_COUNT

    def is_done(self, task_id: UUID, day: date) -> bool:
        return self.history.statuses.get((task_id, day)) == "done"

    def is_scheduled(self, task: TaskRow, day: date) -> bool:
        """A task that starts tomorrow counts today, because completing it starts it."""
        routine_id = get_routine_id_on(task, day)
        routine = next(routine for routine in self.history.routines if routine.id == routine_id)
        has_started = task.start_date <= day or day == self.today
        return has_started and day.isoweekday() in get_schedule_on(routine, day).weekdays

    def calculate_task_rate(self, tasks: Iterable[TaskRow]) -> CompletionRate:
        return calculate_rate(self.past_days, {task.id for task in tasks})
