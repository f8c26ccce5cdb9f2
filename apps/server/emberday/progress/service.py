"""Updates XP, streaks and achievements from the rows that a push changed."""

from datetime import UTC

from emberday.clock import get_week_start
from emberday.habits.schemas import CompletionRow
from emberday.progress.achievements import record_achievement_progress
from emberday.progress.stored_streaks import RecentStatuses, update_streaks
from emberday.progress.xp import calculate_level
from emberday.sync.tables import (
    COMPLETIONS,
    EXPERIMENTS,
    FOCUS_SESSIONS,
    GOALS,
    STREAKS,
    TIME_CAPSULES,
)
from emberday.sync.user_rows import UserRows


async def update_progress(rows: UserRows, recent_statuses: RecentStatuses) -> None:
    _update_totals(rows)
    await update_streaks(rows, recent_statuses)
    _update_achievements(rows)


def _update_totals(rows: UserRows) -> None:
    changes = rows.list_changes(COMPLETIONS)
    if not changes:
        return
    profile = rows.profile
    week_start = get_week_start(rows.now.date())

    def get_weekly_xp(completion: CompletionRow) -> int:
        return completion.xp if completion.completed_at.astimezone(UTC).date() >= week_start else 0

    xp, completion_count = profile.xp, profile.completion_count
    weekly_xp = profile.weekly_xp if profile.weekly_xp_start_date == week_start else 0
    for previous, current in changes:
        xp += current.xp
        weekly_xp += get_weekly_xp(current)
        completion_count += current.is_done
        if previous:
            xp -= previous.xp
            weekly_xp -= get_weekly_xp(previous)
            completion_count -= previous.is_done
    rows.update_profile(
        xp=xp,
        level=calculate_level(xp),
        weekly_xp=weekly_xp,
        weekly_xp_start_date=week_start,
        completion_count=completion_count,
    )


def _update_achievements(rows: UserRows) -> None:
    record_achievement_progress(rows, "completions", rows.profile.completion_count)
    record_achievement_progress(rows, "level", rows.profile.level)
    for _, streak in rows.list_changes(STREAKS):
        record_achievement_progress(rows, "streak", streak.best)
    for _, focus_session in rows.list_changes(FOCUS_SESSIONS):
        record_achievement_progress(rows, "focus", focus_session.completed_cycles)
    if any(change.current.status == "done" for change in rows.list_changes(EXPERIMENTS)):
        record_achievement_progress(rows, "experiments", 1)
    if rows.list_changes(GOALS):
        record_achievement_progress(rows, "goals", 1)
    if rows.list_changes(TIME_CAPSULES):
        record_achievement_progress(rows, "capsules", 1)
