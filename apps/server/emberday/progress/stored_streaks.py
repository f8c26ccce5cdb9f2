"""Updates the stored streak of each routine that a push touched."""

from collections.abc import Mapping
from datetime import date, timedelta
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Text, bindparam, func, select

from emberday.progress.history import HabitHistory, load_statuses
from emberday.progress.schedule import get_routine_id_on
from emberday.progress.schemas import StreakRow
from emberday.progress.streak import get_checkpoint_date
from emberday.sync.sync_table import match_any_id
from emberday.sync.tables import COMPLETIONS, ROUTINES, STREAKS, TASKS
from emberday.sync.user_rows import UserRows

_TASK, _COMPLETION = TASKS.columns, COMPLETIONS.columns
# A task that has ever moved may have been in one of the routines.
_MAY_BE_IN_ROUTINES = match_any_id(_TASK.routine_id) | (
    _TASK.routine_history != func.jsonb_build_array()
)
_RECENT_STATUSES = (
    COMPLETIONS.select_all.with_only_columns(
        func.json_build_array(
            _COMPLETION.task_id, _COMPLETION.status, func.array_agg(_COMPLETION.date)
        ).label("status_dates")
    )
    .where(
        _COMPLETION.task_id.in_(
            TASKS.select_all.with_only_columns(_TASK.id).where(_MAY_BE_IN_ROUTINES)
        ),
        _COMPLETION.date >= bindparam("start_date"),
        _COMPLETION.deleted_at.is_(None),
    )
    .group_by(_COMPLETION.task_id, _COMPLETION.status)
    .subquery()
)
_SELECT_HISTORY = select(
    ROUTINES.aggregate_json(match_any_id(ROUTINES.columns.id)),
    STREAKS.aggregate_json(match_any_id(STREAKS.columns.id)),
    TASKS.aggregate_json(_MAY_BE_IN_ROUTINES),
    select(func.json_agg(_RECENT_STATUSES.c.status_dates).cast(Text)).label("statuses"),
)
_STATUS_DATES = TypeAdapter(list[tuple[UUID, str, list[date]]])


async def update_streaks(rows: UserRows) -> None:
    changed_dates = _find_changed_routines(rows)
    if not changed_dates:
        return
    history = await _fetch_history(rows, changed_dates)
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


async def _fetch_history(rows: UserRows, changed_dates: Mapping[UUID, date]) -> HabitHistory:
    """Load the changed routines in one statement, or in two if a checkpoint is out of date."""
    start_date = get_checkpoint_date(rows.today) + timedelta(days=1)
    result = await rows.load_tables(_SELECT_HISTORY, ids=list(changed_dates), start_date=start_date)
    routines = [rows.require(ROUTINES, routine_id) for routine_id in changed_dates]
    history = HabitHistory(rows.today, routines, rows.list_loaded(TASKS))
    history.keep_valid_checkpoints(
        {
            row.id: row.checkpoint
            for row in rows.list_loaded(STREAKS)
            if row.checkpoint and row.checkpoint.date < changed_dates.get(row.id, date.max)
        }
    )
    if history.get_earliest_walk_date() < start_date:
        await load_statuses(rows.session, {rows.user_id: history})
    elif result.statuses:
        for task_id, status, dates in _STATUS_DATES.validate_json(result.statuses):
            history.add_statuses(task_id, status, dates)
    return history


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
