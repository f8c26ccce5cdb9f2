"""Loads a `CoachContext`. No statement reads more rows as an account's history grows."""

from collections import defaultdict
from datetime import time, timedelta
from statistics import median_low
from uuid import UUID

from sqlalchemy import bindparam, select

from emberday.clock import get_local_time
from emberday.coach.context import ChatTurn, CoachContext, get_context_start_date
from emberday.models.coach import ChatMessage
from emberday.models.habits import Completion
from emberday.progress.history import fetch_habit_histories
from emberday.sync.tables import GOALS
from emberday.sync.user_rows import UserRows

RECENT_TURN_COUNT = 6
RECENT_TURN_AGE = timedelta(hours=12)
MIN_TIME_SAMPLE_COUNT = 3
USUAL_TIME_STEP_MINUTES = 5

_SELECT_RECENT_TURNS = (
    select(ChatMessage.role, ChatMessage.text)
    .where(
        ChatMessage.user_id == bindparam("user_id"),
        ChatMessage.created_at > bindparam("since"),
        ChatMessage.deleted_at.is_(None),
    )
    .order_by(ChatMessage.created_at.desc())
    .limit(RECENT_TURN_COUNT)
)
_SELECT_COMPLETION_TIMES = select(
    Completion.task_id, Completion.date, Completion.completed_at
).where(
    Completion.user_id == bindparam("user_id"),
    Completion.date >= bindparam("start_date"),
    Completion.status == "done",
    Completion.source == "manual",
    Completion.deleted_at.is_(None),
)


async def fetch_coach_context(rows: UserRows) -> CoachContext:
    start_date = get_context_start_date(rows.today)
    histories = await fetch_habit_histories(rows.session, {rows.user_id: rows.today}, start_date)
    goals = await GOALS.fetch_rows(rows.session, rows.user_id)
    return CoachContext(
        personality=rows.profile.coach_personality,
        local_now=get_local_time(rows.now, rows.profile.timezone),
        history=histories[rows.user_id],
        goals=[goal for goal in goals if not goal.archived and goal.deleted_at is None],
        total_xp=rows.profile.xp,
        usual_times=await _fetch_usual_times(rows),
        recent_turns=await _fetch_recent_turns(rows),
    )


async def _fetch_recent_turns(rows: UserRows) -> list[ChatTurn]:
    parameters = {"user_id": rows.user_id, "since": rows.now - RECENT_TURN_AGE}
    result = await rows.session.execute(_SELECT_RECENT_TURNS, parameters)
    return [ChatTurn(role, text) for role, text in reversed(result.all())]


async def _fetch_usual_times(rows: UserRows) -> dict[UUID, str]:
    parameters = {"user_id": rows.user_id, "start_date": get_context_start_date(rows.today)}
    result = await rows.session.execute(_SELECT_COMPLETION_TIMES, parameters)
    times_by_task_id: defaultdict[UUID, list[time]] = defaultdict(list)
    for task_id, due_date, completed_at in result:
        local_timestamp = get_local_time(completed_at, rows.profile.timezone)
        # A backfilled completion does not tell when the task was done.
        if local_timestamp.date() == due_date:
            times_by_task_id[task_id].append(local_timestamp.time())
    return {
        task_id: _round_time(median_low(times))
        for task_id, times in times_by_task_id.items()
        if len(times) >= MIN_TIME_SAMPLE_COUNT
    }


def _round_time(value: time) -> str:
    return f"{value.hour:02}:{value.minute - value.minute % USUAL_TIME_STEP_MINUTES:02}"
