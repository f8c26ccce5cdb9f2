"""Routines with a plausible history, as push operations."""

from datetime import datetime, timedelta
from random import Random

from dev.operations import (
    OperationJson,
    build_completion,
    build_goal,
    build_routine,
    build_subtask,
    build_task,
)
from dev.samples.routines import FRIDAY, SampleRoutine, SampleTask


def build_habit_history(
    routines: list[SampleRoutine], now: datetime, day_count: int, random: Random
) -> list[OperationJson]:
    """Build `routines` with completions on the `day_count` days before `now`."""
    created_at = now - timedelta(days=day_count)
    goal = build_goal(created_at, targetDate=(now + timedelta(days=75)).date())
    operations = [goal]
    for routine_index, sample in enumerate(routines):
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
