"""The coach's words for each event, in each personality."""

from collections.abc import Callable
from typing import NamedTuple

from emberday.accounts.schemas import CoachPersonality
from emberday.notifications.events import CoachEvent, Milestone, StreakReset, StreakRisk
from emberday.wording import join_items

MAX_NAMED_ACHIEVEMENT_COUNT = 2


class _Templates(NamedTuple):
    streak_risk: str
    streak_reset: str
    milestone: str


_TEMPLATES: dict[CoachPersonality, _Templates] = {
    "supportive": _Templates(
        streak_risk="There’s still time for {routine} tonight. You’ve got this!",
        streak_reset=(
            "Your {length}-day streak on {routine} ended yesterday, and that’s okay."
            " Every one of those days still counts. Start again with one small task."
        ),
        milestone="{summary} I’m so proud of you. Take a moment to enjoy it!",
    ),
    "balanced": _Templates(
        streak_risk="Finish {routine} before midnight to keep it going.",
        streak_reset=(
            "Your {length}-day streak on {routine} ended yesterday."
            " One miss won’t undo a habit, so aim not to miss twice."
        ),
        milestone="{summary} Well done. Steady work is paying off.",
    ),
    "tough": _Templates(
        streak_risk="{routine} isn’t done, and midnight won’t wait. Do it now.",
        streak_reset=(
            "You missed {routine} yesterday and your {length}-day streak is gone."
            " You built it once. Build it again."
        ),
        milestone="{summary} Earned, not given. Now keep it up.",
    ),
}


def format_title(event: CoachEvent) -> str:
    if isinstance(event, StreakRisk):
        return f"Your {event.streak.length}-day streak is at risk"
    if isinstance(event, StreakReset):
        return "A fresh start"
    if event.streak:
        return f"{event.streak.length}-day streak"
    return f"Level {event.level}" if event.level else "Achievement unlocked"


def format_body(
    event: CoachEvent, personality: CoachPersonality, escape_text: Callable[[str], str] = str
) -> str:
    """`escape_text` is applied to the text that the user wrote."""
    templates = _TEMPLATES[personality]
    if isinstance(event, Milestone):
        return templates.milestone.format(summary=_summarize_milestone(event, escape_text))
    template = templates.streak_risk if isinstance(event, StreakRisk) else templates.streak_reset
    routine_name, length = event.streak
    return template.format(routine=escape_text(routine_name), length=length)


def _summarize_milestone(milestone: Milestone, escape_text: Callable[[str], str]) -> str:
    sentences = []
    stated_targets = {}
    if milestone.streak:
        routine_name, length = milestone.streak
        sentences.append(f"Your streak on {escape_text(routine_name)} reached {length} days.")
        stated_targets["streak"] = length
    if milestone.level:
        sentences.append(f"You’re now level {milestone.level}.")
        stated_targets["level"] = milestone.level
    titles = [
        f"“{achievement.title}”"
        for achievement in milestone.achievements
        if stated_targets.get(achievement.metric) != achievement.target
    ]
    if len(titles) > MAX_NAMED_ACHIEVEMENT_COUNT:
        sentences.append(f"You unlocked {len(milestone.achievements)} achievements.")
    elif titles:
        sentences.append(f"You unlocked {join_items(titles)}.")
    return " ".join(sentences)
