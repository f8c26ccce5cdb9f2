"""Reports progress for this calendar week or the last one, when a question names either."""

from datetime import timedelta
from typing import NamedTuple

from emberday.clock import get_week_start
from emberday.coach.builtin import statistics, topics
from emberday.coach.builtin.replies import Reply, join_paragraphs, join_sentences, render_reply
from emberday.coach.builtin.reports import report_progress
from emberday.coach.builtin.steps import suggest_improvement, suggest_next_task
from emberday.coach.builtin.words import Words
from emberday.coach.context import CoachContext
from emberday.progress.rates import calculate_rate
from emberday.progress.schedule import RoutineDay


class Week(NamedTuple):
    name: str
    days: list[RoutineDay]


def answer_progress_question(context: CoachContext, words: Words) -> Reply | None:
    if not words.contains(f"{topics.PROGRESS}|{topics.THIS_WEEK}|{topics.LAST_WEEK}"):
        return None
    if not context.tasks:
        return render_reply(context, "general.no_tasks")
    this_week = Week("This week so far", _list_week_days(context, weeks_ago=0))
    last_week = Week("Last week", _list_week_days(context, weeks_ago=1))
    if words.contains(topics.LAST_WEEK) and statistics.has_enough_data(last_week.days):
        return _report_week(context, last_week, this_week)
    if words.contains(topics.THIS_WEEK) and statistics.has_enough_data(this_week.days):
        return _report_week(context, this_week, last_week)
    return report_progress(context)


def _list_week_days(context: CoachContext, weeks_ago: int) -> list[RoutineDay]:
    monday = get_week_start(context.today - timedelta(weeks=weeks_ago))
    return context.history.list_all_days(monday, min(monday + timedelta(days=6), context.today))


def _report_week(context: CoachContext, week: Week, other_week: Week) -> Reply:
    rate = calculate_rate(week.days)
    summary = render_reply(
        context,
        "week.rate",
        week=week.name,
        done_count=rate.done_count,
        due_count=rate.due_count,
        percent=rate.percent,
    )
    other_percent = calculate_rate(other_week.days).percent
    if other_percent is not None:
        comparison = render_reply(
            context, "week.comparison", week=other_week.name, percent=other_percent
        )
        summary = join_sentences(summary, comparison)
    task = statistics.find_most_missed_task(context, week.days)
    if task is None:
        return join_paragraphs(summary, suggest_next_task(context))
    task_rate = calculate_rate(week.days, {task.id})
    weakness = render_reply(context, "week.weakest", task=task, rate=task_rate)
    return join_paragraphs(summary, join_sentences(weakness, suggest_improvement(context, task)))
