from datetime import timedelta
from random import Random
from uuid import uuid4

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st
from scipy.stats import permutation_test

from dev.tool_operations import build_experiment
from emberday.coach.drafts import validate_wording
from emberday.experiments.analysis import analyze_experiment
from emberday.experiments.draft import compose_insight_draft
from emberday.experiments.permutation import calculate_p_value
from emberday.experiments.schemas import DailyScore, ExperimentRow
from tests.support.account import NOW, PERSONALITIES

SCORES = st.lists(st.integers(1, 5), min_size=2, max_size=6)
OUTCOMES = [
    ("A4 B3 B2 A5 A4 B3 B3 A4 A4 B3", 10, ("winner", "A", "significant")),
    ("A1 A2 A1 A2 B5 B4 B5 B4", 8, ("winner", "B", "significant")),
    ("A4 A5 A4 A3 B3 B3 B2 B3", 8, ("leaning", "A", "not_significant")),
    ("A5 A5 A5 B1 B1 B1", 6, ("leaning", "A", "too_few_logs")),
    ("A1 A2 A1 A2 B5 B4 B5 B4", 20, ("leaning", "B", "still_running")),
    ("A3 A3 A3 A3 B3 B3 B3 B3", 8, ("too_close", None, "not_significant")),
    ("A3 A4", 8, ("too_close", None, "untried_variant")),
    ("", 8, ("too_close", None, "untried_variant")),
]


def analyze_entries(entries, days):
    payload = build_experiment(uuid4(), NOW, days=days)["payload"]
    logs = [
        DailyScore(date=NOW.date() + timedelta(days=index), variant=variant, score=score)
        for index, (variant, score) in enumerate(entries.split())
    ]
    return analyze_experiment(ExperimentRow(id=uuid4(), createdAt=NOW, **payload), "Run", logs, NOW)


@given(SCORES, SCORES)
def test_p_value_equals_the_exact_test_of_scipy(scores_a, scores_b):
    expected = permutation_test(
        (scores_a, scores_b),
        lambda a, b, axis: abs(a.mean(axis) - b.mean(axis)).round(9),
        n_resamples=np.inf,
        alternative="greater",
    )

    assert calculate_p_value(scores_a, scores_b) == pytest.approx(expected.pvalue)


@pytest.mark.parametrize(("entries", "days", "expected"), OUTCOMES)
def test_verdict_follows_the_evidence(entries, days, expected):
    result = analyze_entries(entries, days)

    assert (result.verdict, result.leading_variant, result.reason) == expected


@pytest.mark.parametrize("personality", PERSONALITIES)
@pytest.mark.parametrize(("entries", "days"), [outcome[:2] for outcome in OUTCOMES])
def test_draft_passes_the_wording_check(entries, days, personality):
    draft = compose_insight_draft(analyze_entries(entries, days), personality)

    assert validate_wording(draft.markdown, draft) == draft.markdown


@pytest.mark.parametrize("days", [7, 14, 30])
def test_at_most_five_percent_of_experiments_without_an_effect_name_a_winner(days):
    random = Random(days)
    experiments = [
        " ".join(f"{'AB'[index % 2]}{random.randint(1, 5)}" for index in range(days))
        for _ in range(500)
    ]

    verdicts = [analyze_entries(entries, days).verdict for entries in experiments]

    assert verdicts.count("winner") / len(verdicts) <= 0.05
