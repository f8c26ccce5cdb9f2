"""Explains the user's misses by the task, routine or weekday that has most of them."""

from emberday.coach.builtin.advice import advise_on_misses
from emberday.coach.builtin.replies import Reply, join_paragraphs, join_sentences, render_reply
from emberday.coach.builtin.statistics import find_most_missed_task, has_enough_data
from emberday.coach.builtin.steps import suggest_improvement
from emberday.coach.context import CoachContext
from emberday.habits.schemas import ALL_WEEKDAYS, TaskRow
from emberday.progress.rates import calculate_rate
from emberday.wording import format_weekdays

MIN_PATTERN_MISS_COUNT = 2


def explain_misses(context: CoachContext) -> Reply:
    days = context.past_days
    rate = calculate_rate(days)
    task = find_most_missed_task(context, days)
    if task is None or rate.missed_count < MIN_PATTERN_MISS_COUNT or not has_enough_data(days):
        return advise_on_misses(context)
    opening = render_reply(
        context,
        "cause.opening",
        missed_count=rate.missed_count,
        due_count=rate.due_count,
        percent=rate.percent,
    )
    summary = join_sentences(opening, _describe_cause(context, task), _describe_weekday(context))
    return join_paragraphs(summary, suggest_improvement(context, task))


def _describe_cause(context: CoachContext, task: TaskRow) -> Reply:
    missed_count = context.calculate_task_rate([task]).missed_count
    if _is_majority(context, missed_count):
        return render_reply(context, "cause.task", task=task, missed_count=missed_count)
    routine = context.routines[task.routine_id]
    missed_count = calculate_rate(context.list_past_days(routine)).missed_count
    if len(context.routines) > 1 and _is_majority(context, missed_count):
        return render_reply(
            context, "cause.routine", routine=routine, task=task, missed_count=missed_count
        )
    return render_reply(context, "cause.spread", task=task)


def _describe_weekday(context: CoachContext) -> Reply | None:
    for weekday in ALL_WEEKDAYS:
        missed_count = calculate_rate(context.list_past_days_on([weekday])).missed_count
        if _is_majority(context, missed_count):
            name = format_weekdays([weekday])
            return render_reply(context, "cause.weekday", weekdays=name, missed_count=missed_count)
    return None


def _is_majority(context: CoachContext, missed_count: int) -> bool:
    return missed_count > calculate_rate(context.past_days).missed_count / 2
