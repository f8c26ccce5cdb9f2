import pytest

from emberday.progress.rates import CompletionRate


@pytest.mark.parametrize(
    ("done_count", "due_count", "expected_percent"), [(1, 8, 13), (5, 8, 63), (1, 3, 33)]
)
def test_percent_rounds_half_up(done_count, due_count, expected_percent):
    assert CompletionRate(done_count, due_count).percent == expected_percent
