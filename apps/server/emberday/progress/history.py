"""A user's habits with the outcome of each date, for every feature that reads them."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from sqlalchemy import ARRAY, Date, Uuid, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from emberday.clock import get_week_start
from emberday.habits.active import list_active_routines, list_active_tasks, list_routines_with_tasks
from emberday.habits.schemas import RoutineRow, TaskRow
from emberday.progress.schedule import RoutineDay, walk_routine_days
from emberday.progress.schemas import StreakCheckpoint, StreakValue
from emberday.progress.streak import calculate_streak, get_walk_start_date, is_checkpoint_valid
from emberday.sync.tables import COMPLETIONS, ROUTINES, STREAKS, TASKS

_RANGES = (
    func.unnest(
        bindparam("user_ids", type_=ARRAY(Uuid)), bindparam("start_dates", type_=ARRAY(Date))
    )
    .table_valued("user_id", "start_date")
    .render_derived()
)
_COMPLETION = COMPLETIONS.columns
_STATUS_GROUP = (_COMPLETION.user_id, _COMPLETION.task_id, _COMPLETION.status)
_SELECT_STATUSES = (
    select(*_STATUS_GROUP, func.array_agg(_COMPLETION.date))
    .where(
        _COMPLETION.user_id == _RANGES.c.user_id,
        _COMPLETION.date >= _RANGES.c.start_date,
        _COMPLETION.deleted_at.is_(None),
    )
    .group_by(*_STATUS_GROUP)
)


@dataclass
class HabitHistory:
    """`routines` and `tasks` include deleted rows, because they were due in the past."""

    today: date
    routines: list[RoutineRow]
    tasks: list[TaskRow]
    checkpoints: dict[UUID, StreakCheckpoint] = field(default_factory=dict)
    statuses: dict[tuple[UUID, date], str] = field(default_factory=dict)

    def index_active_tasks(self) -> dict[UUID, TaskRow]:
        """Return the undeleted tasks of undeleted routines by id, in display order."""
        return {
            task.id: task
            for routine in list_active_routines(self.routines)
            for task in list_active_tasks(routine, self.tasks)
        }

    def list_routine_tasks(self, routine: RoutineRow) -> list[TaskRow]:
        """Return the tasks that are or were in `routine`."""
        return [task for task in self.tasks if routine.id in task.get_routine_ids()]

    def list_days(self, routine: RoutineRow, start_date: date, end_date: date) -> list[RoutineDay]:
        tasks = self.list_routine_tasks(routine)
        return list(
            walk_routine_days(
                routine,
                tasks,
                self.statuses,
                start_date=start_date,
                end_date=end_date,
                today=self.today,
            )
        )

    def list_all_days(self, start_date: date, end_date: date) -> list[RoutineDay]:
        """Include deleted routines, because deleting one does not rewrite the past."""
        return [day for row in self.routines for day in self.list_days(row, start_date, end_date)]

    def walk_streak(self, routine: RoutineRow) -> tuple[StreakValue, StreakCheckpoint]:
        """Return the streak as of `today`, and its next checkpoint."""
        tasks = self.list_routine_tasks(routine)
        checkpoint = self.checkpoints.get(routine.id)
        return calculate_streak(routine, tasks, self.statuses, self.today, checkpoint)

    def calculate_streaks(self) -> dict[UUID, StreakValue]:
        """Return the streak of each routine that still has tasks, by routine id."""
        return {
            routine.id: self.walk_streak(routine)[0]
            for routine in list_routines_with_tasks(self.routines, self.tasks)
        }

    def keep_valid_checkpoints(self, checkpoints: Mapping[UUID, StreakCheckpoint | None]) -> None:
        for routine in self.routines:
            checkpoint = checkpoints.get(routine.id)
            tasks = self.list_routine_tasks(routine)
            if checkpoint and is_checkpoint_valid(checkpoint, routine, tasks, self.today):
                self.checkpoints[routine.id] = checkpoint

    def get_earliest_walk_date(self) -> date:
        start_dates = (
            get_walk_start_date(
                self.list_routine_tasks(routine), self.today, self.checkpoints.get(routine.id)
            )
            for routine in self.routines
        )
        return min(start_dates, default=self.today)


async def fetch_habit_histories(
    session: AsyncSession, today_by_user_id: Mapping[UUID, date], start_date: date | None = None
) -> dict[UUID, HabitHistory]:
    """Load any number of users in four statements, far enough back for streaks and `start_date`."""
    user_ids = list(today_by_user_id)
    routines = await ROUTINES.fetch_rows_by_user(session, user_ids)
    tasks = await TASKS.fetch_rows_by_user(session, user_ids)
    streaks = await STREAKS.fetch_rows_by_user(session, user_ids)
    histories = {}
    for user_id, today in today_by_user_id.items():
        history = HabitHistory(today, routines[user_id], tasks[user_id])
        history.keep_valid_checkpoints({row.id: row.checkpoint for row in streaks[user_id]})
        histories[user_id] = history
    await load_statuses(session, histories, start_date)
    return histories


async def load_statuses(
    session: AsyncSession, histories: Mapping[UUID, HabitHistory], start_date: date | None = None
) -> None:
    start_dates = [
        get_week_start(min(history.get_earliest_walk_date(), start_date or history.today))
        for history in histories.values()
    ]
    parameters = {"user_ids": list(histories), "start_dates": start_dates}
    for user_id, task_id, status, dates in await session.execute(_SELECT_STATUSES, parameters):
        histories[user_id].statuses |= {(task_id, due_date): status for due_date in dates}
