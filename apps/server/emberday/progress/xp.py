"""XP and levels. The app implements the same rules; `test-vectors/` holds both to them."""

from datetime import date

BASE_XP = 10
XP_PER_SUBTASK = 2
MAX_TASK_XP = 20


def calculate_completion_xp(
    *, subtask_count: int, due_date: date, completed_date: date, source: str
) -> int:
    if source == "import" or (completed_date - due_date).days > 1:
        return 0
    return min(MAX_TASK_XP, BASE_XP + XP_PER_SUBTASK * subtask_count)


def calculate_level_threshold(level: int) -> int:
    return 100 * level * (level + 1) // 2


def calculate_level(total_xp: int) -> int:
    level = 0
    while calculate_level_threshold(level + 1) <= total_xp:
        level += 1
    return level
