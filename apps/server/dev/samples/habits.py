"""Routines with a plausible history, as push operations."""

from datetime import datetime, time, timedelta
from random import Random
from typing import NamedTuple

from dev.operations import (
    OperationJson,
    build_completion,
    build_goal,
    build_routine,
    build_subtask,
    build_task,
)
from emberday.habits.schemas import ALL_WEEKDAYS

FRIDAY = 5


class SampleTask(NamedTuple):
    title: str
    usual_time: time
    reminder_time: str | None = None
    subtask_titles: tuple[str, ...] = ()
    has_goal: bool = False
    is_missed_on_fridays: bool = False


class SampleRoutine(NamedTuple):
    name: str
    kind: str
    weekdays: list[int]
    # Random misses are all older than this many days.
    recent_day_count: int
    tasks: list[SampleTask]


SAMPLE_ROUTINES = [
    SampleRoutine(
        "Slow start",
        "morning",
        ALL_WEEKDAYS,
        23,
        [
            SampleTask("Drink a glass of water", time(7, 0)),
            SampleTask("Make the bed", time(7, 10)),
            SampleTask("Stretch", time(7, 35), "07:30", ("Hamstrings", "Shoulders"), has_goal=True),
        ],
    ),
    SampleRoutine(
        "Keep moving",
        "daily",
        ALL_WEEKDAYS,
        7,
        [
            SampleTask(
                "Walk after lunch", time(14, 20), "13:00", has_goal=True, is_missed_on_fridays=True
            ),
            SampleTask("Practise Spanish", time(17, 45)),
            SampleTask("Eat a piece of fruit", time(16, 0)),
        ],
    ),
    SampleRoutine(
        "Wind down",
        "night",
        ALL_WEEKDAYS,
        11,
        [SampleTask("Read 10 pages", time(21, 30), "21:30"), SampleTask("Journal", time(22, 0))],
    ),
    SampleRoutine(
        "Sunday reset",
        "weekly",
        [7],
        28,
        [SampleTask("Do the laundry", time(11, 0)), SampleTask("Plan the week", time(18, 0))],
    ),
]


def build_habit_history(now: datetime, day_count: int, random: Random) -> list[OperationJson]:
    """Build the sample routines with completions on the `day_count` days before `now`."""
    created_at = now - timedelta(days=day_count)
    goal = build_goal(created_at, targetDate=(now + timedelta(days=75)).date())
    operations = [goal]
    for routine_index, sample in enumerate(SAMPLE_ROUTINES):
        routine = build_routine(
            created_at,
            name=sample.name,
            kind=sample.kind,
            weekdays=sample.weekdays,
            sortOrder=routine_index,
        )
        operations.append(routine)
        for task_index, sample_task in enumerate(sample.tasks):
            task = build_task(
                routine,
                created_at,
                title=sample_task.title,
                reminderTime=sample_task.reminder_time,
                goalId=goal["rowId"] if sample_task.has_goal else None,
                sortOrder=task_index,
            )
            operations.append(task)
            operations.extend(
                build_subtask(task, created_at, title=title, sortOrder=index)
                for index, title in enumerate(sample_task.subtask_titles)
            )
            operations.extend(
                build_completion(task, completed_at)
                for completed_at in _draw_timestamps(sample, sample_task, now, day_count, random)
            )
    return operations


def _draw_timestamps(
    routine: SampleRoutine, task: SampleTask, now: datetime, day_count: int, random: Random
) -> list[datetime]:
    timestamps = []
    for age in range(day_count, 0, -1):
        day = now.date() - timedelta(days=age)
        is_missed = (task.is_missed_on_fridays and day.isoweekday() == FRIDAY) or (
            age > routine.recent_day_count and random.random() < 0.2
        )
        if day.isoweekday() in routine.weekdays and not is_missed:
            usual_timestamp = datetime.combine(day, task.usual_time, now.tzinfo)
            timestamps.append(usual_timestamp + timedelta(minutes=random.randrange(10)))
    return timestamps
