"""The one concrete step that ends a piece of advice."""

from emberday.coach.actions import build_update_action
from emberday.coach.builtin.proposals import get_expected_time
from emberday.coach.builtin.replies import Reply, render_reply
from emberday.coach.builtin.statistics import list_routines_by_streak
from emberday.coach.builtin.times import count_minutes_between
from emberday.coach.context import CoachContext
from emberday.habits.schemas import TaskRow
from emberday.wording import format_count

MIN_REMINDER_GAP_MINUTES = 30


def suggest_improvement(context: CoachContext, task: TaskRow) -> Reply:
    """Propose a reminder at the time when `task` is really done, or suggest a smaller version."""
    usual_time, reminder_time = context.usual_times.get(task.id), task.reminder_time
    if usual_time is None or (
        reminder_time
        and count_minutes_between(usual_time, reminder_time) < MIN_REMINDER_GAP_MINUTES
    ):
        return render_reply(context, "step.shrink", task=task)
    reply = render_reply(context, "step.move_reminder" if reminder_time else "step.add_reminder")
    return reply.add_actions(build_update_action(task, reminder_time=usual_time))


def suggest_next_task(context: CoachContext) -> Reply:
    """Suggest the undone task that is usually done nearest to now."""
    tasks = context.list_undone_tasks(context.today)
    if not tasks:
        return render_reply(context, "step.rest")
    now = f"{context.local_now:%H:%M}"
    task = min(tasks, key=lambda task: count_minutes_between(get_expected_time(context, task), now))
    return render_reply(context, "step.next_task", task=task)


def suggest_streak_step(context: CoachContext) -> Reply:
    """Suggest finishing the unfinished routine that has the longest streak."""
    undone_tasks = context.list_undone_tasks(context.today)
    for routine in list_routines_by_streak(context):
        routine_day = context.get_routine_day(routine, context.today)
        if tasks := [task for task in undone_tasks if task in routine_day.undone_tasks]:
            days = format_count(context.streaks[routine.id].current + 1, "day")
            return render_reply(context, "streak.step", routine=routine, tasks=tasks, days=days)
    return suggest_next_task(context)
