"""Replies to a low day and to a request for motivation."""

from emberday.coach.builtin import statistics
from emberday.coach.builtin.replies import Reply, join_paragraphs, join_sentences, render_reply
from emberday.coach.builtin.reports import describe_top_streak
from emberday.coach.builtin.steps import suggest_streak_step
from emberday.coach.context import CoachContext
from emberday.progress.rates import calculate_rate
from emberday.wording import format_count


def encourage_user(context: CoachContext) -> Reply:
    opening = render_reply(context, "discouraged.opening")
    return _build_encouragement(context, opening, _suggest_easiest_task(context))


def motivate_user(context: CoachContext) -> Reply:
    opening = render_reply(context, "motivation.opening")
    return _build_encouragement(context, opening, suggest_streak_step(context))


def _build_encouragement(context: CoachContext, opening: Reply, step: Reply) -> Reply:
    if not context.tasks:
        return join_paragraphs(opening, render_reply(context, "discouraged.first_task"))
    done_count = calculate_rate(context.past_days).done_count + statistics.count_done_today(context)
    evidence = render_reply(context, "discouraged.evidence", tasks=format_count(done_count, "task"))
    summary = join_sentences(
        opening, evidence if done_count else None, describe_top_streak(context)
    )
    return join_paragraphs(summary, step)


def _suggest_easiest_task(context: CoachContext) -> Reply:
    undone_tasks = context.list_undone_tasks(context.today)
    if not undone_tasks:
        return render_reply(context, "step.rest")
    task = max(undone_tasks, key=lambda task: context.calculate_task_rate([task]).done_count)
    return render_reply(context, "discouraged.step", task=task)
