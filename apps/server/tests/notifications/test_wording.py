import pytest

from emberday.notifications.events import Milestone, NamedStreak, StreakReset, StreakRisk
from emberday.notifications.wording import format_body
from emberday.progress.catalogue import ACHIEVEMENTS
from tests.support.account import PERSONALITIES

STREAK = NamedStreak("Wind down", 7)


@pytest.mark.parametrize(
    "event", [StreakRisk(STREAK), StreakReset(STREAK), Milestone(STREAK, None, [])]
)
def test_each_personality_has_its_own_wording(event):
    bodies = {format_body(event, personality) for personality in PERSONALITIES}

    assert len(bodies) == 3


def test_achievement_that_repeats_the_streak_or_level_is_omitted():
    achievements = [entry for entry in ACHIEVEMENTS if entry.code in ("streak_7", "level_5")]

    assert format_body(Milestone(STREAK, 5, achievements), "balanced") == (
        "Your streak on Wind down reached 7 days. You’re now level 5."
        " Well done. Steady work is paying off."
    )


@pytest.mark.parametrize("personality", PERSONALITIES)
def test_full_stop_of_a_routine_name_is_not_doubled(personality):
    streak = NamedStreak("Wind down.", 7)
    events = [StreakRisk(streak), StreakReset(streak), Milestone(streak, None, [])]

    assert ".." not in " ".join(format_body(event, personality) for event in events)
