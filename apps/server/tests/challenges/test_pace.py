from datetime import date

import pytest

from emberday.challenges.rules import calculate_pace
from tests.challenges.support import fetch_challenge, request_end


def calculate_january_pace(progress, day):
    return calculate_pace(
        progress=progress,
        target=200,
        start_date=date(2027, 1, 1),
        end_date=date(2027, 1, 31),
        today=date(2027, 1, day),
    )


@pytest.mark.parametrize(
    ("progress", "day", "expected_status"),
    [(0, 1, "on_pace"), (134, 22, "behind"), (135, 22, "on_pace"), (200, 22, "finished")],
)
def test_status_compares_progress_with_the_elapsed_days(progress, day, expected_status):
    assert calculate_january_pace(progress, day).status == expected_status


@pytest.mark.parametrize(
    ("progress", "day", "expected_count"), [(146, 22, 6), (146, 31, 54), (230, 22, 0)]
)
def test_required_per_day_reaches_the_target_by_the_end_date(progress, day, expected_count):
    assert calculate_january_pace(progress, day).required_per_day == expected_count


async def test_pace_starts_on_the_join_date(member, challenge):
    pace = (await fetch_challenge(member, challenge))["ownPace"]

    assert pace == {"status": "on_pace", "daysLeft": 9, "requiredPerDay": 20}


async def test_ended_challenge_has_no_pace(owner, challenge):
    assert (await request_end(owner, challenge)).json()["ownPace"] is None
