"""Updates the stored streak of each routine that a push touched."""

from collections.abc import Collection, Mapping
from datetime import date
from typing import NamedTuple
from uuid import UUID

from emberday.progress.history import HabitHistory, fetch_habit_histories, load_statuses
from emberday.progress.schedule import get_routine_id_on
from emberday.progress.schemas import StreakRow
from emberday.sync.tables import COMPLETIONS, ROUTINES, STREAKS, TASKS
from emberday.sync.user_rows import RowChange, UserRows


class RecentStatuses(NamedTuple):
    """The statuses of the affected routines' tasks from `start_date`, as stored before the push."""

    start_date: date
    statuses: dict[tuple[UUID, date], str]


async def update_streaks(rows: UserRows, recent: RecentStatuses) -> None:
    """`rows` must hold each affected routine with its tasks and its streak."""
    changed_dates = _find_changed_routines(rows)
    if not changed_dates:
        return
    history = _create_history(rows, changed_dates)
    if history.get_earliest_walk_date() >= recent.start_date:
        history.statuses = recent.statuses
    else:
        await load_statuses(rows.session, {rows.user_id: history})
    _apply_pushed_statuses(rows, history)
    for routine in history.routines:
        streak, checkpoint = history.walk_streak(routine)
        stored = rows.get(STREAKS, routine.id)
        row = StreakRow(
            **vars(streak),
            id=routine.id,
            routine_id=routine.id,
            checkpoint=checkpoint,
            updated_at=stored.updated_at if stored else rows.now,
        )
        if row != stored:
            rows.put(STREAKS, row)

    if any(_has_new_checkpoint_date(change) for change in rows.list_changes(STREAKS)):
        await _advance_idle_checkpoints(rows, changed_dates.keys())


def _has_new_checkpoint_date(change: RowChange[StreakRow]) -> bool:
    previous, current = (row.checkpoint.date if row and row.checkpoint else None for row in change)
    return current != previous


async def _advance_idle_checkpoints(rows: UserRows, changed_ids: Collection[UUID]) -> None:
    """Advance unused and deleted routines too, because readers load back to the oldest checkpoint.

    The checkpoint date moves once a week, so other pushes do not pay for these statements.
    """
    streaks = await STREAKS.fetch_rows(rows.session, rows.user_id)
    idle_streaks = [streak for streak in streaks if streak.id not in changed_ids]
    if not idle_streaks:
        return
    await rows.flush()
    history = (await fetch_habit_histories(rows.session, {rows.user_id: rows.today}))[rows.user_id]
    routines = {routine.id: routine for routine in history.routines}
    for streak in idle_streaks:
        _, checkpoint = history.walk_streak(routines[streak.id])
        if checkpoint != streak.checkpoint:
            rows.put(STREAKS, streak.model_copy(update={"checkpoint": checkpoint}))


def _create_history(rows: UserRows, changed_dates: Mapping[UUID, date]) -> HabitHistory:
    routines = [rows.require(ROUTINES, routine_id) for routine_id in changed_dates]
    history = HabitHistory(rows.today, routines, rows.list_loaded(TASKS))
    history.keep_valid_checkpoints(
        {
            row.id: row.checkpoint
            for row in rows.list_loaded(STREAKS)
            if row.checkpoint and row.checkpoint.date < changed_dates.get(row.id, date.max)
        }
    )
    return history


def _apply_pushed_statuses(rows: UserRows, history: HabitHistory) -> None:
    for _, completion in rows.list_changes(COMPLETIONS):
        if completion.deleted_at:
            history.statuses.pop((completion.task_id, completion.date), None)
        else:
            history.statuses[completion.task_id, completion.date] = completion.status


def _find_changed_routines(rows: UserRows) -> dict[UUID, date]:
    """Map each affected routine's id to its earliest changed completion date, or to `date.max`."""
    changed_dates = {change.current.id: date.max for change in rows.list_changes(ROUTINES)}
    for previous, current in rows.list_changes(TASKS):
        routine_ids = current.get_routine_ids() | (previous or current).get_routine_ids()
        changed_dates.update(dict.fromkeys(routine_ids, date.max))
    for _, completion in rows.list_changes(COMPLETIONS):
        routine_id = get_routine_id_on(rows.require(TASKS, completion.task_id), completion.date)
        changed_dates[routine_id] = min(completion.date, changed_dates.get(routine_id, date.max))
    return changed_dates
