"""Focus sessions, experiments and time capsules of the sample accounts."""

from datetime import datetime, timedelta
from random import Random
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dev.operations import OperationJson
from dev.samples.writer import push_sample_operations
from dev.tool_operations import (
    build_daily_logs,
    build_experiment,
    build_focus_session,
    build_time_capsule,
)
from emberday.experiments.service import store_insight, store_result
from emberday.sync.tables import TASKS

FOCUS_DAY_COUNT = 45
SOUNDS = ["rain", "ocean", "forest", "fireplace"]


class SampleCapsule(NamedTuple):
    age_in_days: int
    days_until_open: int
    body: str


SAMPLE_CAPSULES = [
    SampleCapsule(
        age_in_days=60,
        days_until_open=0,
        body="Dear me,\n\nToday I stretched for five minutes and couldn’t reach my toes. "
        "I nearly didn’t bother.\n\nIf you’re reading this and still going, thank you. "
        "If you stopped, tomorrow morning is a fine time to start again.",
    ),
    SampleCapsule(
        age_in_days=21,
        days_until_open=75,
        body="It’s race day. Remember when one lap of the park felt long? "
        "Start slowly, and enjoy the last kilometre.",
    ),
    SampleCapsule(
        age_in_days=7,
        days_until_open=358,
        body="A year on: can you order dinner in Spanish yet? "
        "I hope the evenings are still for books.",
    ),
]


async def add_tool_samples(
    session: AsyncSession, free_user_id: UUID, pro_user_id: UUID, now: datetime
) -> None:
    await push_sample_operations(session, free_user_id, _build_capsules(now), now)
    operations = _build_capsules(now) + _build_focus_sessions(now, Random(3))
    await push_sample_operations(session, pro_user_id, operations, now)
    await _add_experiments(session, pro_user_id, now)


def _build_capsules(now: datetime) -> list[OperationJson]:
    return [
        build_time_capsule(
            now - timedelta(days=capsule.age_in_days),
            body=capsule.body,
            openOn=now.date() + timedelta(days=capsule.days_until_open),
        )
        for capsule in SAMPLE_CAPSULES
    ]


def _build_focus_sessions(now: datetime, random: Random) -> list[OperationJson]:
    """Build a session that has just ended, and one on most earlier working days."""
    operations = [build_focus_session(now - timedelta(minutes=100), cycle_count=3)]
    for age in range(1, FOCUS_DAY_COUNT):
        day = now - timedelta(days=age)
        if day.isoweekday() <= 5 and random.random() < 0.8:
            started_at = day.replace(hour=random.choice([9, 10, 15]), minute=random.randrange(60))
            sound = random.choice(SOUNDS)
            operations.append(build_focus_session(started_at, random.randint(1, 4), sound=sound))
    return operations


async def _add_experiments(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    task_ids = {task.title: task.id for task in await TASKS.fetch_rows(session, user_id)}
    finished = build_experiment(task_ids["Stretch"], now - timedelta(days=20), status="done")
    running = build_experiment(
        task_ids["Read 10 pages"],
        now - timedelta(days=5),
        variantA="In bed",
        variantB="In the armchair",
        days=14,
    )
    operations = [
        finished,
        *build_daily_logs(finished, "A4 B3 B2 A5 A4 B3 B3 A4 A4 B3"),
        running,
        *build_daily_logs(running, "B4 A3 A4 B5 A3"),
    ]
    await push_sample_operations(session, user_id, operations, now)
    experiment, draft = await store_result(session, user_id, UUID(finished["rowId"]), now)
    await store_insight(session, user_id, experiment, draft.markdown, now)
