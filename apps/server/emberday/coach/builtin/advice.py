"""Advice on weak points, weekdays, routines and single tasks."""

from functools import partial

from emberday.coach.builtin import statistics, topics, vocabulary
from emberday.coach.builtin.clarification import resolve_task
from emberday.coach.builtin.matching import list_mentioned_tasks, match_routines, match_tasks
from emberday.coach.builtin.replies import Reply, join_paragraphs, join_sentences, render_reply
from emberday.coach.builtin.reports import report_little_data
from emberday.coach.builtin.schedules import extract_weekdays
from emberday.coach.builtin.statements import Statement, parse_statements
from emberday.coach.builtin.steps import suggest_improvement, suggest_next_task
from emberday.coach.builtin.times import format_time
from emberday.coach.builtin.words import Words
from emberday.coach.context import CoachContext
from emberday.habits.schemas import ALL_WEEKDAYS, RoutineRow, TaskRow
from emberday.progress.rates import calculate_rate
from emberday.wording import format_weekdays


def advise_on_misses(context: CoachContext) -> Reply:
    if not statistics.has_enough_data(context.past_days):
        return report_little_data(context)
    task = statistics.find_most_missed_task(context, context.past_days)
    if task is None:
        return join_paragraphs(render_reply(context, "missed.none"), suggest_next_task(context))
    rate = context.calculate_task_rate([task])
    summary = render_reply(context, "missed.task", task=task, rate=rate)
    return _advise_on_task(context, task, summary)


def report_strongest_task(context: CoachContext) -> Reply:
    ranking = statistics.rank_tasks(context, context.past_days)
    done_ranking = [(task, rate) for task, rate in ranking if rate.done_count]
    if not done_ranking or not statistics.has_enough_data(context.past_days):
        return report_little_data(context)
    task, rate = done_ranking[-1]
    summary = render_reply(context, "task.strongest", task=task, rate=rate)
    return join_paragraphs(summary, suggest_next_task(context))


def answer_weekday_question(context: CoachContext, words: Words) -> Reply | None:
    weekdays = extract_weekdays(words)[0].weekdays
    if not weekdays and not words.contains(topics.WORST_DAY):
        return None
    if not context.tasks:
        return render_reply(context, "general.no_tasks")
    if not statistics.has_enough_data(context.past_days):
        return report_little_data(context)
    return _advise_on_weekdays(context, weekdays or [_find_worst_weekday(context)])


def answer_routine_question(context: CoachContext, words: Words) -> Reply | None:
    # "Morning!" and "good night" do not name a routine.
    if not words.remove_prefix(topics.PLEASANTRY):
        return None
    for statement in parse_statements(words, context.today):
        subject, _, _ = statement.words.partition("is|are")
        if routines := match_routines(context, statement.name) or match_routines(context, subject):
            return _advise_on_routine(context, routines[0])
    return None


def answer_task_statement(context: CoachContext, words: Words) -> Reply | None:
    """Reply to a question, a negation or a plan about a task. It never proposes a completion."""
    for statement in parse_statements(words, context.today):
        if statement.mood == "done":
            continue
        if match_tasks(context, statement.name):
            return resolve_task(context, statement.name, partial(_discuss_task, context, statement))
        if len(tasks := list_mentioned_tasks(context, statement.name)) == 1:
            return _discuss_task(context, statement, tasks[0])
    return None


def _discuss_task(context: CoachContext, statement: Statement, task: TaskRow) -> Reply:
    day = statement.day or context.today
    if statement.words.contains(vocabulary.STRUGGLE) or not context.is_completable(day):
        return _review_task(context, task)
    if statement.words.contains("tomorrow"):
        key = "task.plan"
    elif status := context.history.statuses.get((task.id, day)):
        key = f"task.{status}"
    elif task not in context.list_undone_tasks(day):
        key = "task.not_due"
    elif statement.mood == "negation":
        key = "task.not_yet" if day == context.today else "task.lapse"
    else:
        key = "task.plan" if statement.mood == "plan" and day == context.today else "task.undone"
    return render_reply(context, key, task=task, day=day)


def _review_task(context: CoachContext, task: TaskRow) -> Reply:
    rate = context.calculate_task_rate([task])
    key = "task.rate" if rate.due_count >= statistics.MIN_PATTERN_DAY_COUNT else "task.new"
    summary = render_reply(context, key, task=task, rate=rate)
    if key == "task.rate" and rate.percent == 100 and task.id in context.usual_times:
        time = format_time(context.usual_times[task.id])
        return join_sentences(summary, render_reply(context, "task.perfect", time=time))
    return _advise_on_task(context, task, summary)


def _advise_on_task(context: CoachContext, task: TaskRow, summary: Reply) -> Reply:
    missed_weekdays = [
        day.date.isoweekday()
        for day in context.past_days
        if day.outcome == "missed" and task in day.undone_tasks
    ]
    is_daily = len(context.routines[task.routine_id].weekdays) > 1
    if is_daily and len(missed_weekdays) > 1 and len(set(missed_weekdays)) == 1:
        weekdays = format_weekdays(missed_weekdays[:1])
        summary = join_sentences(
            summary, render_reply(context, "missed.weekday", weekdays=weekdays)
        )
    return join_paragraphs(summary, suggest_improvement(context, task))


def _advise_on_routine(context: CoachContext, routine: RoutineRow) -> Reply:
    days = context.list_past_days(routine)
    rate = calculate_rate(days)
    if rate.due_count < statistics.MIN_PATTERN_DAY_COUNT:
        return report_little_data(context)
    summary = render_reply(context, "routine.rate", routine=routine, percent=rate.percent)
    task = statistics.find_most_missed_task(context, days)
    if task is None:
        return join_sentences(summary, render_reply(context, "routine.no_misses"))
    weakness = render_reply(
        context, "routine.weakest", task=task, rate=calculate_rate(days, {task.id})
    )
    return _advise_on_task(context, task, join_sentences(summary, weakness))


def _find_worst_weekday(context: CoachContext) -> int:
    percents = {
        weekday: percent
        for weekday in ALL_WEEKDAYS
        if (percent := calculate_rate(context.list_past_days_on([weekday])).percent) is not None
    }
    return min(percents, key=lambda weekday: percents[weekday])


def _advise_on_weekdays(context: CoachContext, weekdays: list[int]) -> Reply:
    name = format_weekdays(weekdays)
    days = context.list_past_days_on(weekdays)
    percent = calculate_rate(days).percent
    if percent is None:
        summary = render_reply(context, "weekday.no_data", weekdays=name)
        return join_paragraphs(summary, suggest_next_task(context))
    summary = render_reply(context, "weekday.rate", weekdays=name, percent=percent)
    other_weekdays = [weekday for weekday in ALL_WEEKDAYS if weekday not in weekdays]
    other_percent = calculate_rate(context.list_past_days_on(other_weekdays)).percent
    if other_percent is not None:
        comparison = render_reply(context, "weekday.comparison", percent=other_percent)
        summary = join_sentences(summary, comparison)
    task = statistics.find_most_missed_task(context, days)
    if task is None:
        praise = render_reply(context, "weekday.no_misses")
        return join_paragraphs(join_sentences(summary, praise), suggest_next_task(context))
    rate = calculate_rate(days, {task.id})
    weakness = render_reply(context, "weekday.task", task=task, rate=rate, weekdays=name)
    return join_paragraphs(join_sentences(summary, weakness), suggest_improvement(context, task))
