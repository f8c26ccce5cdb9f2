"""Composes the markdown draft of a review's summary. Every figure comes from the stats."""

from typing import Literal

from emberday.accounts.schemas import CoachPersonality
from emberday.coach.drafts import Draft
from emberday.markdown import format_bold, remove_redundant_full_stops
from emberday.reviews.schemas import ReviewPeriod, ReviewRate, ReviewStats
from emberday.wording import WEEKDAY_NAMES, format_count, format_duration, join_items

Assessment = Literal["unstarted", "strong", "mixed", "weak"]
AdviceTopic = Literal["nothing_due", "weakest_task", "open_tasks", "missed_tasks", "nothing_missed"]

MIN_STRONG_RATIO = 0.85
MIN_MIXED_RATIO = 0.5

_OPENINGS: dict[Assessment, dict[CoachPersonality, str]] = {
    "unstarted": {
        "supportive": "It’s all still ahead of you.",
        "balanced": "It’s early days.",
        "tough": "Nothing on the board yet.",
    },
    "strong": {
        "supportive": "A {subject} to be proud of.",
        "balanced": "A strong {subject}.",
        "tough": "A good {subject}. That’s the standard now.",
    },
    "mixed": {
        "supportive": "You kept showing up, and that counts.",
        "balanced": "A steady {subject}, with room to grow.",
        "tough": "A middling {subject}. You can do better.",
    },
    "weak": {
        "supportive": "Some {subject}s are harder than others, and that’s okay.",
        "balanced": "A difficult {subject}.",
        "tough": "A weak {subject}. Turn it around.",
    },
}

_ADVICE: dict[AdviceTopic, dict[CoachPersonality, str]] = {
    "nothing_due": {
        "supportive": "Whenever you’re ready, one small task is all it takes.",
        "balanced": "Reviews fill in once a routine has tasks due.",
        "tough": "No tasks, no results.",
    },
    "weakest_task": {
        "supportive": "Try a smaller version of {task} on busy days. It still counts.",
        "balanced": "Next, tie {task} to something you already do without thinking.",
        "tough": "Give {task} a fixed time and stop negotiating with it.",
    },
    "open_tasks": {
        "supportive": "Pick whichever of today’s tasks feels easiest and go from there.",
        "balanced": "Finish today’s tasks to keep your record clean.",
        "tough": "Today isn’t finished. Go and finish it.",
    },
    "missed_tasks": {
        "supportive": "A gentle reminder might help on the days that slip.",
        "balanced": "Set a reminder, and aim never to miss twice in a row.",
        "tough": "Set a reminder, and never miss twice in a row.",
    },
    "nothing_missed": {
        "supportive": "You didn’t miss a thing. Take a moment to enjoy that.",
        "balanced": "Nothing slipped, so keep the same plan.",
        "tough": "Nothing missed. Now do it again.",
    },
}


def compose_review_draft(
    period: ReviewPeriod, stats: ReviewStats, personality: CoachPersonality
) -> Draft:
    subject = "start" if _is_in_first_half(stats) else period
    opening = _OPENINGS[_assess_period(stats)][personality].format(subject=subject)
    paragraphs: list[list[str | None]] = [
        [
            opening if stats.due_count or stats.open_count else None,
            _describe_rate(period, stats),
            _describe_open_tasks(stats),
            _describe_totals(stats),
        ],
        [_describe_tasks(stats), _describe_weekdays(stats), _describe_goal(stats)],
        [_compose_advice(stats, personality)],
    ]
    markdown = "\n\n".join(
        " ".join(filter(None, sentences)) for sentences in paragraphs if any(sentences)
    )
    required_phrase = None if stats.percent is None else f"{stats.percent}%"
    return Draft(remove_redundant_full_stops(markdown), personality, required_phrase)


def _is_in_first_half(stats: ReviewStats) -> bool:
    elapsed = stats.covered_end_date - stats.chart[0].start_date
    return elapsed < stats.end_date - stats.covered_end_date


def _assess_period(stats: ReviewStats) -> Assessment:
    if stats.due_count == 0:
        return "unstarted"
    ratio = stats.done_count / stats.due_count
    if ratio >= MIN_STRONG_RATIO:
        return "strong"
    return "mixed" if ratio >= MIN_MIXED_RATIO else "weak"


def _describe_rate(period: ReviewPeriod, stats: ReviewStats) -> str | None:
    if stats.due_count:
        subject = "So far you’ve finished" if stats.is_running else "You finished"
        return (
            f"{subject} **{stats.percent}%** of your tasks ({_format_fraction(stats)})"
            f"{_describe_change(period, stats)}."
        )
    if stats.open_count:
        return None
    return f"No tasks were due in this {period}, so there’s no completion rate."


def _describe_open_tasks(stats: ReviewStats) -> str | None:
    if stats.open_count == 0:
        return None
    return f"Today still has {format_count(stats.open_count, 'task')} open."


def _describe_change(period: ReviewPeriod, stats: ReviewStats) -> str:
    point_change = stats.percent_point_change
    if point_change is None:
        return ""
    if point_change == 0:
        return f", level with the {period} before"
    direction = "up" if point_change > 0 else "down"
    return f", {direction} {format_count(abs(point_change), 'point')} on the {period} before"


def _describe_totals(stats: ReviewStats) -> str | None:
    clauses = []
    if stats.xp:
        clauses.append(f"earned {stats.xp:,} XP")
    if stats.perfect_day_count:
        clauses.append(f"had {format_count(stats.perfect_day_count, 'perfect day')}")
    if stats.focus_minutes:
        clauses.append(f"focused for {format_duration(stats.focus_minutes)}")
    return f"You {join_items(clauses)}." if clauses else None


def _describe_tasks(stats: ReviewStats) -> str | None:
    best, weakest = stats.best_task, stats.weakest_task
    if best is None or weakest is None:
        return None
    return (
        f"{format_bold(best.title)} was your most reliable task ({_format_fraction(best)}), "
        f"while {format_bold(weakest.title)} slipped most ({_format_fraction(weakest)})."
    )


def _describe_weekdays(stats: ReviewStats) -> str | None:
    best, weakest = stats.best_weekday, stats.weakest_weekday
    if best is None or weakest is None:
        return None
    return (
        f"{WEEKDAY_NAMES[best.weekday]} was your best day at {best.percent}%, "
        f"and {WEEKDAY_NAMES[weakest.weekday]} your hardest at {weakest.percent}%."
    )


def _describe_goal(stats: ReviewStats) -> str | None:
    goal = max(stats.goals, key=lambda goal: goal.done_count, default=None)
    if goal is None or goal.done_count == 0:
        return None
    return f"You took {format_count(goal.done_count, 'step')} towards {format_bold(goal.title)}."


def _compose_advice(stats: ReviewStats, personality: CoachPersonality) -> str:
    task = stats.weakest_task
    if task and not task.is_deleted:
        return _ADVICE["weakest_task"][personality].format(task=format_bold(task.title))
    if stats.done_count < stats.due_count:
        return _ADVICE["missed_tasks"][personality]
    if stats.open_count:
        return _ADVICE["open_tasks"][personality]
    return _ADVICE["nothing_missed" if stats.due_count else "nothing_due"][personality]


def _format_fraction(rate: ReviewRate) -> str:
    return f"{rate.done_count:,} of {rate.due_count:,}"
