import pytest

from emberday.coach.drafts import Draft, validate_wording
from emberday.coach.engine import CoachEngineError

DRAFT = Draft("You finished **91%** (51 of 56), earned 1,200 XP in 7 days.", "balanced", "91%")


@pytest.mark.parametrize("wording", ["**91**% done.", "91 percent, 1200 XP.", "91% in seven days."])
def test_faithful_wording_is_accepted(wording):
    assert validate_wording(wording, DRAFT) == wording


@pytest.mark.parametrize(
    "wording",
    ["91%, 52 tasks.", "91%, up from 56%.", "91%, three misses.", "51 of 56.", "", "91%\x00"],
)
def test_unfaithful_wording_is_an_engine_failure(wording):
    with pytest.raises(CoachEngineError):
        validate_wording(wording, DRAFT)
