"""Builds and words the proposals that change a task's schedule."""

from emberday.coach.actions import build_update_action
from emberday.coach.builtin.replies import Reply, render_reply
from emberday.coach.builtin.schedules import Schedule, extract_schedule
from emberday.coach.builtin.times import TYPICAL_TIMES, format_time
from emberday.coach.builtin.vocabulary import DESTINATION_FILLER
from emberday.coach.builtin.words import Words, parse_words, trim_request
from emberday.coach.context import CoachContext
from emberday.coach.routines import RoutineChoice
from emberday.coach.schemas import NewRoutine, TaskAction
from emberday.habits.schemas import RoutineRow, TaskRow
from emberday.wording import format_count, format_weekdays


def parse_destination(context: CoachContext, words: Words) -> Schedule | None:
    """Return the schedule if `words` state one and nothing else."""
    schedule, remainder = extract_schedule(context, parse_words("to") + words)
    other_words = remainder.remove_prefix(DESTINATION_FILLER)
    return schedule if schedule.is_stated and not other_words else None


def ask_destination(context: CoachContext, task: TaskRow) -> Reply:
    def handle_answer(answer: Words) -> Reply | None:
        schedule = parse_destination(context, trim_request(answer))
        return propose_schedule(context, task, schedule) if schedule else None

    return render_reply(context, "edit.ask_destination", task=task).expect_answer(handle_answer)


def propose_schedule(context: CoachContext, task: TaskRow, schedule: Schedule) -> Reply:
    if not schedule.is_stated:
        return ask_destination(context, task)
    if schedule.time and not schedule.time.is_valid:
        return render_reply(context, "clarify.invalid_time")

    choice = RoutineChoice(task.routine_id)
    reference_time = get_expected_time(context, task)
    if schedule.has_routine:
        choice = schedule.resolve_routine(context, task.title)
    if schedule.routine or schedule.recurrence.day_part:
        reference_time = get_typical_time(choice.new_routine or context.routines[choice.routine_id])
    time = schedule.time.resolve_near(reference_time) if schedule.time else task.reminder_time

    action = build_update_action(task, reminder_time=time, **choice._asdict())
    destination = describe_destination(context, action)
    if not action.changed_fields:
        return _describe_unchanged_task(context, task, destination)
    if time and action.changed_fields == ["reminderTime"]:
        reply = render_reply(context, "edit.retime", task=task)
    else:
        reply = render_reply(context, "edit.move", task=task, destination=destination)
    return reply.add_actions(action)


def get_typical_time(routine: RoutineRow | NewRoutine) -> str:
    return TYPICAL_TIMES[routine.display_group or routine.kind]


def get_expected_time(context: CoachContext, task: TaskRow) -> str:
    typical_time = get_typical_time(context.routines[task.routine_id])
    return context.usual_times.get(task.id) or task.reminder_time or typical_time


def describe_destination(context: CoachContext, action: TaskAction) -> str:
    routine = action.new_routine or context.routines[action.routine_id]
    if action.new_routine is None:
        reply = render_reply(context, "destination.existing", routine=routine)
    elif routine.rest_days_per_week:
        days = format_count(len(routine.weekdays) - routine.rest_days_per_week, "day")
        reply = render_reply(context, "destination.new_flexible", days=days)
    elif routine.kind == "weekly":
        weekdays = format_weekdays(routine.weekdays)
        reply = render_reply(context, "destination.new_weekly", weekdays=weekdays)
    else:
        reply = render_reply(context, "destination.new", kind=routine.kind)
    if action.reminder_time is None:
        return reply.text
    return render_reply(context, "destination.reminder", routine=reply.text).text


def _describe_unchanged_task(context: CoachContext, task: TaskRow, destination: str) -> Reply:
    if task.reminder_time is None:
        return render_reply(context, "edit.unchanged", task=task, destination=destination)
    time = format_time(task.reminder_time)
    return render_reply(
        context, "edit.unchanged_reminder", task=task, destination=destination, time=time
    )
