"""Coach contexts built without a database."""

from datetime import timedelta

from dev.samples.routines import FREE_ACCOUNT_ROUTINES, FRIDAY
from emberday.coach.context import CoachContext
from emberday.habits.schemas import GoalRow
from emberday.progress.history import HabitHistory
from tests.support.account import NOW
from tests.support.rows import create_routine_row, create_task_row, get_named_id

TODAY = NOW.date()
YESTERDAY = TODAY - timedelta(days=1)
GOAL = GoalRow(
    id=get_named_id("goal"),
    title="Run a 10K",
    target_date=TODAY + timedelta(days=1),
    archived=False,
    updated_at=NOW,
)


def create_context(routines=(), tasks=(), statuses=(), **fields):
    defaults = {
        "personality": "balanced",
        "local_now": NOW,
        "history": HabitHistory(TODAY, list(routines), list(tasks), statuses=dict(statuses)),
        "goals": [],
        "total_xp": 0,
        "usual_times": {},
        "recent_turns": [],
    }
    return CoachContext(**defaults | fields)


def create_named_task(title, **fields):
    return create_task_row(**{"id": get_named_id(title), "title": title} | fields)


def create_context_with_tasks(*titles, **fields):
    """Return a context with one daily routine whose tasks start today."""
    tasks = [create_named_task(title) for title in titles]
    return create_context([create_routine_row(kind="daily")], tasks, **fields)


def create_sample_context(extra_titles=(), last_done_date=YESTERDAY, **fields):
    """Return the sample routines after 14 days in which only the Friday walks were missed."""
    dates = [TODAY - timedelta(days=age) for age in range(14, 0, -1)]
    routines, tasks, statuses, usual_times = [], [], {}, {}
    for sample in FREE_ACCOUNT_ROUTINES:
        routine = create_routine_row(
            id=get_named_id(sample.name),
            name=sample.name,
            kind=sample.kind,
            weekdays=sample.weekdays,
        )
        routines.append(routine)
        for sample_task in sample.tasks:
            task = create_named_task(
                sample_task.title,
                routineId=routine.id,
                reminderTime=sample_task.reminder_time,
                goalId=GOAL.id if sample_task.has_goal else None,
                startDate=dates[0],
            )
            tasks.append(task)
            usual_times[task.id] = f"{sample_task.usual_time:%H:%M}"
            for day in dates:
                is_missed = sample_task.is_missed_on_fridays and day.isoweekday() == FRIDAY
                if day <= last_done_date and day.isoweekday() in sample.weekdays and not is_missed:
                    statuses[task.id, day] = "done"
    tasks += [
        create_named_task(title, routineId=get_named_id("Keep moving"), startDate=YESTERDAY)
        for title in extra_titles
    ]
    return create_context(
        routines, tasks, statuses, goals=[GOAL], usual_times=usual_times, **fields
    )


def create_context_with_moved_task():
    """Return a context whose only task leaves its previous routine tomorrow."""
    previous_routine = create_routine_row(id=get_named_id("previous"), name="Wind down")
    task = create_task_row(routineHistory=[{"routineId": previous_routine.id, "endDate": TODAY}])
    return create_context([previous_routine, create_routine_row()], [task])
