"""Answers questions about progress, today, streaks and goals."""

from datetime import timedelta

from emberday.coach.builtin import statistics
from emberday.coach.builtin.matching import mentions_title
from emberday.coach.builtin.replies import (
    Reply,
    join_lines,
    join_paragraphs,
    join_sentences,
    render_reply,
    render_task_list,
)
from emberday.coach.builtin.steps import suggest_improvement, suggest_next_task, suggest_streak_step
from emberday.coach.builtin.vocabulary import QUESTION_OPENING
from emberday.coach.builtin.words import Words
from emberday.coach.context import CoachContext
from emberday.habits.schemas import GoalRow, RoutineRow
from emberday.progress.rates import calculate_rate
from emberday.progress.xp import calculate_level, calculate_level_threshold
from emberday.wording import format_count

HIGH_RATE_PERCENT = 75
MIN_TREND_PERCENT = 5


def report_progress(context: CoachContext) -> Reply:
    if not statistics.has_enough_data(context.past_days):
        return report_little_data(context)
    rate = calculate_rate(context.past_days)
    summary = render_reply(
        context,
        "progress.high" if (rate.percent or 0) >= HIGH_RATE_PERCENT else "progress.low",
        done_count=rate.done_count,
        due_count=rate.due_count,
        percent=rate.percent,
    )
    overview = join_sentences(summary, _describe_trend(context), describe_top_streak(context))
    task = statistics.find_most_missed_task(context, context.past_days)
    if task is None:
        return join_paragraphs(overview, suggest_next_task(context))
    task_rate = context.calculate_task_rate([task])
    weakness = render_reply(context, "missed.task", task=task, rate=task_rate)
    return join_paragraphs(overview, join_sentences(weakness, suggest_improvement(context, task)))


def report_little_data(context: CoachContext) -> Reply:
    done_count = statistics.count_done_today(context)
    today = render_reply(context, "progress.today", tasks=format_count(done_count, "task"))
    summary = join_sentences(
        render_reply(context, "general.little_data"), today if done_count else None
    )
    return join_paragraphs(summary, suggest_next_task(context))


def report_remaining(context: CoachContext) -> Reply:
    tasks = context.list_undone_tasks(context.today)
    done_count = statistics.count_done_today(context)
    if not tasks:
        key = "remaining.all_done" if done_count else "remaining.nothing_due"
        return render_reply(context, key, tasks=format_count(done_count, "task"))
    today = render_reply(context, "progress.today", tasks=format_count(done_count, "task"))
    summary = render_reply(context, "remaining.summary", tasks=format_count(len(tasks), "task"))
    return join_paragraphs(
        join_sentences(today if done_count else None, summary),
        render_task_list(context, tasks),
        suggest_next_task(context),
    )


def report_streaks(context: CoachContext) -> Reply:
    routines = statistics.list_routines_by_streak(context)
    summary = describe_top_streak(context) or render_reply(context, "streak.none")
    lines = [_describe_streak(context, row) for row in routines if context.streaks[row.id].best]
    table = join_lines(*lines) if lines else None
    return join_paragraphs(
        summary, table, _describe_restorable_streak(context), suggest_streak_step(context)
    )


def report_level(context: CoachContext) -> Reply:
    level = calculate_level(context.total_xp)
    summary = render_reply(
        context,
        "level.summary",
        level=level,
        next_level=level + 1,
        total_xp=f"{context.total_xp:,}",
        missing_xp=f"{calculate_level_threshold(level + 1) - context.total_xp:,}",
    )
    overview = join_sentences(summary, render_reply(context, "level.rule"))
    return join_paragraphs(overview, suggest_next_task(context) if context.tasks else None)


def report_goals(context: CoachContext) -> Reply:
    if not context.goals:
        return render_reply(context, "goal.none")
    summaries = [_describe_goal(context, goal) for goal in context.goals]
    goal_ids = {goal.id for goal in context.goals}
    for task, rate in statistics.rank_tasks(context, context.past_days):
        if task.goal_id in goal_ids and rate.missed_count:
            weakness = render_reply(context, "goal.weakest", task=task, rate=rate)
            step = join_sentences(weakness, suggest_improvement(context, task))
            return join_paragraphs(*summaries, step)
    for task in context.list_undone_tasks(context.today):
        if task.goal_id in goal_ids:
            return join_paragraphs(*summaries, render_reply(context, "step.next_task", task=task))
    return join_paragraphs(*summaries)


def answer_named_goal(context: CoachContext, words: Words) -> Reply | None:
    is_named = any(mentions_title(words, goal.title) for goal in context.goals)
    return report_goals(context) if is_named and words.contains(QUESTION_OPENING) else None


def describe_top_streak(context: CoachContext) -> Reply | None:
    for routine in statistics.list_routines_by_streak(context):
        if day_count := context.streaks[routine.id].current:
            days = format_count(day_count, "day")
            return render_reply(context, "streak.top", routine=routine, days=days)
    return None


def _describe_trend(context: CoachContext) -> Reply | None:
    boundary_date = context.today - timedelta(days=7)
    earlier_days = [day for day in context.past_days if day.date < boundary_date]
    recent_days = [day for day in context.past_days if day.date >= boundary_date]
    if not (statistics.has_enough_data(earlier_days) and statistics.has_enough_data(recent_days)):
        return None
    earlier, recent = (calculate_rate(days).percent or 0 for days in (earlier_days, recent_days))
    if abs(recent - earlier) < MIN_TREND_PERCENT:
        return None
    key = "progress.rising" if recent > earlier else "progress.falling"
    return render_reply(context, key, earlier=earlier, recent=recent)


def _describe_streak(context: CoachContext, routine: RoutineRow) -> Reply:
    streak = context.streaks[routine.id]
    key = "streak.line_at_best" if streak.current == streak.best else "streak.line"
    days = format_count(streak.current, "day")
    return render_reply(context, key, routine=routine, days=days, best=streak.best)


def _describe_restorable_streak(context: CoachContext) -> Reply | None:
    for routine in reversed(statistics.list_routines_by_streak(context)):
        if dates := statistics.list_restorable_dates(context, routine):
            return render_reply(context, "streak.restorable", routine=routine, dates=dates)
    return None


def _describe_goal(context: CoachContext, goal: GoalRow) -> Reply:
    tasks = [task for task in context.tasks.values() if task.goal_id == goal.id]
    if not tasks:
        return render_reply(context, "goal.unlinked", goal=goal)
    rate = context.calculate_task_rate(tasks)
    key = "goal.rate" if rate.due_count >= statistics.MIN_PATTERN_DAY_COUNT else "goal.little_data"
    summary = render_reply(context, key, goal=goal, tasks=tasks, rate=rate, percent=rate.percent)
    if goal.target_date is None:
        return summary
    day_count = (goal.target_date - context.today).days
    if day_count == 0:
        return join_sentences(summary, render_reply(context, "goal.due_today"))
    key = "goal.days_left" if day_count > 0 else "goal.overdue"
    days = format_count(abs(day_count), "day")
    return join_sentences(summary, render_reply(context, key, days=days))
