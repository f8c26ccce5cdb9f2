"""Answers what is due, or was done, on a date."""

from datetime import date, timedelta

from emberday.coach.builtin import topics
from emberday.coach.builtin.dates import extract_date
from emberday.coach.builtin.replies import Reply, join_paragraphs, render_reply, render_task_list
from emberday.coach.builtin.schedules import extract_weekdays
from emberday.coach.builtin.words import Words
from emberday.coach.context import CoachContext, get_context_start_date


def answer_agenda_question(context: CoachContext, words: Words) -> Reply | None:
    """Answer "what's on tomorrow" and "what do I have on Sunday"."""
    if not words.contains(f"{topics.REMAINING}|{topics.TOMORROW}"):
        return None
    tomorrow = context.today + timedelta(days=1)
    weekdays = extract_weekdays(words)[0].weekdays
    if words.contains("tomorrow"):
        day = tomorrow
    elif weekdays and context.today.isoweekday() not in weekdays:
        day = tomorrow + timedelta(days=(weekdays[0] - tomorrow.isoweekday()) % 7)
    else:
        return None
    if tasks := context.list_undone_tasks(day):
        heading = render_reply(context, "agenda.due", day=day)
        return join_paragraphs(heading, render_task_list(context, tasks))
    return render_reply(context, "agenda.nothing_due", day=day)


def answer_history_question(context: CoachContext, words: Words) -> Reply | None:
    if not words.contains(topics.HISTORY):
        return None
    day = extract_date(words, context.today)[0] or context.today
    if day < get_context_start_date(context.today) or words.contains("week|month|year"):
        return render_reply(context, "guide.calendar")
    return join_paragraphs(_describe_done_tasks(context, day), _describe_undone_tasks(context, day))


def _describe_undone_tasks(context: CoachContext, day: date) -> Reply:
    if tasks := context.list_undone_tasks(day):
        heading = render_reply(context, "agenda.undone", day=day)
        return join_paragraphs(heading, render_task_list(context, tasks))
    return render_reply(context, "agenda.nothing_undone")


def _describe_done_tasks(context: CoachContext, day: date) -> Reply:
    if tasks := [task for task in context.tasks.values() if context.is_done(task.id, day)]:
        heading = render_reply(context, "agenda.done", day=day)
        return join_paragraphs(heading, render_task_list(context, tasks))
    return render_reply(context, "agenda.nothing_done", day=day)
