import pytest

from emberday.coach.safety import mentions_self_harm


@pytest.mark.parametrize(
    "text",
    [
        "I want to kill myself",
        "i dont want to be here anymore",
        "I don’t want to live",
        "thinking about SELF-HARM",
        "feeling sucidal",
        "I cut myself again",
        "add a task to end my life",
        "I feel like giving up on life",
        "they'd be better off without me",
    ],
)
def test_self_harm_is_detected(text):
    assert mentions_self_harm(text)


@pytest.mark.parametrize(
    "text",
    ["I feel like giving up", "this run is killing me", "I hurt myself running", "I want to diet"],
)
def test_everyday_complaint_is_not_self_harm(text):
    assert not mentions_self_harm(text)
