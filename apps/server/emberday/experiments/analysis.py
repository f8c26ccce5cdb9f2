"""Turns an experiment's logs into a verdict."""

from collections.abc import Sequence
from datetime import datetime
from decimal import ROUND_HALF_UP, Decimal

from emberday.experiments.permutation import calculate_min_p_value, calculate_p_value
from emberday.experiments.schemas import (
    DailyScore,
    ExperimentLogRow,
    ExperimentResult,
    ExperimentRow,
    Variant,
    VariantResult,
    Verdict,
    VerdictReason,
)

MAX_WINNER_P_VALUE = 0.05
MAX_LEANING_P_VALUE = 0.25


def analyze_experiment(
    experiment: ExperimentRow, task_title: str, logs: Sequence[ExperimentLogRow], now: datetime
) -> ExperimentResult:
    # An experiment ends after `days` logs, but offline devices can add more.
    logs = sorted(logs, key=lambda log: log.date)[: experiment.days]
    scores_a = [log.score for log in logs if log.variant == "A"]
    scores_b = [log.score for log in logs if log.variant == "B"]
    mean_a, mean_b = _calculate_mean(scores_a), _calculate_mean(scores_b)

    p_value = mean_difference = None
    leading_variant: Variant | None = None
    verdict: Verdict = "too_close"
    reason: VerdictReason = "untried_variant"
    if mean_a is not None and mean_b is not None:
        p_value = calculate_p_value(scores_a, scores_b)
        mean_difference = round(abs(mean_a - mean_b), 1)
        is_finished = experiment.status == "done" or len(logs) == experiment.days
        reason = _choose_reason(p_value, len(scores_a), len(scores_b), is_finished)
        if p_value <= MAX_LEANING_P_VALUE:
            verdict = "winner" if reason == "significant" else "leaning"
            leading_variant = "A" if mean_a > mean_b else "B"

    return ExperimentResult(
        verdict=verdict,
        reason=reason,
        leading_variant=leading_variant,
        p_value=p_value,
        mean_difference=mean_difference,
        task_title=task_title,
        variant_a=VariantResult(
            description=experiment.variant_a, log_count=len(scores_a), mean_score=mean_a
        ),
        variant_b=VariantResult(
            description=experiment.variant_b, log_count=len(scores_b), mean_score=mean_b
        ),
        log_count=len(logs),
        planned_log_count=experiment.days,
        daily_scores=[DailyScore.model_validate(log, from_attributes=True) for log in logs],
        generated_at=now,
    )


def _choose_reason(p_value: float, size_a: int, size_b: int, is_finished: bool) -> VerdictReason:
    # Allowing a winner at every interim check would raise the false positive rate above 5%.
    if not is_finished:
        return "still_running"
    if calculate_min_p_value(size_a, size_b) > MAX_WINNER_P_VALUE:
        return "too_few_logs"
    return "significant" if p_value <= MAX_WINNER_P_VALUE else "not_significant"


def _calculate_mean(scores: Sequence[int]) -> float | None:
    if not scores:
        return None
    mean = Decimal(sum(scores)) / len(scores)
    return float(mean.quantize(Decimal("0.1"), ROUND_HALF_UP))
