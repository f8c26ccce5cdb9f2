"""Composes the markdown draft of an insight. Every figure comes from the result."""

from math import ceil

from emberday.accounts.schemas import CoachPersonality
from emberday.coach.drafts import Draft
from emberday.experiments.schemas import ExperimentResult, VariantResult, VerdictReason
from emberday.markdown import format_bold, remove_redundant_full_stops
from emberday.wording import format_count

MAX_QUOTED_VARIANT_LENGTH = 80

_VERDICT_PHRASES = {"winner": None, "leaning": "leaning", "too_close": "too close to call"}

_ADVICE: dict[VerdictReason, dict[CoachPersonality, str]] = {
    "significant": {
        "supportive": "You found what works for you, so enjoy making it your usual way.",
        "balanced": "Make it your default.",
        "tough": "You have your answer. Switch to it and stay there.",
    },
    "not_significant": {
        "supportive": "That’s worth knowing too: feel free to keep the one you enjoy more.",
        "balanced": "Keep whichever is easier, or test a bigger change next.",
        "tough": "Pick one and get on with it, or test a bolder change.",
    },
    "too_few_logs": {
        "supportive": "It’s a good start, and a longer run would tell you more.",
        "balanced": "Run it again for longer, split evenly between them.",
        "tough": "If you want an answer, run it for longer and split the days evenly.",
    },
    "still_running": {
        "supportive": "Keep going: every day you log makes the picture clearer.",
        "balanced": "Log the remaining days before you decide.",
        "tough": "No early calls. Finish the run.",
    },
    "untried_variant": {
        "supportive": "Give each a try when you’re ready, and we’ll look again.",
        "balanced": "Follow the daily suggestion so each gets a turn.",
        "tough": "It isn’t an experiment until you try both.",
    },
}


def compose_insight_draft(result: ExperimentResult, personality: CoachPersonality) -> Draft:
    findings = [_describe_verdict(result), _describe_means(result), _describe_reason(result)]
    markdown = f"{' '.join(filter(None, findings))}\n\n{_ADVICE[result.reason][personality]}"
    return Draft(
        remove_redundant_full_stops(markdown),
        personality,
        required_phrase=_VERDICT_PHRASES[result.verdict],
    )


def _rank_variants(result: ExperimentResult) -> tuple[VariantResult, VariantResult]:
    if result.leading_variant == "B":
        return result.variant_b, result.variant_a
    return result.variant_a, result.variant_b


def _describe_verdict(result: ExperimentResult) -> str:
    leader, _ = _rank_variants(result)
    match result.verdict:
        case "winner":
            return f"{_format_variant(leader)} is the winner."
        case "leaning":
            return f"It’s leaning towards {_format_variant(leader)}."
        case "too_close":
            return "It’s too close to call."


def _describe_means(result: ExperimentResult) -> str | None:
    if result.mean_difference is None:
        return None
    first, second = _rank_variants(result)
    if result.mean_difference == 0:
        return f"Both averaged {first.mean_score}."
    subject = "It" if result.leading_variant else _format_variant(first)
    return (
        f"{subject} averaged {first.mean_score} against {second.mean_score} for "
        f"{_format_variant(second)}, a gap of {result.mean_difference} points."
    )


def _describe_reason(result: ExperimentResult) -> str:
    if result.p_value is None:
        return "There’s nothing to compare until you’ve logged both ways of doing it."
    if result.reason == "still_running":
        return (
            f"You’ve logged {result.log_count} of {result.planned_log_count} days, "
            "so this could still change."
        )
    if result.reason == "too_few_logs":
        first, second = _rank_variants(result)
        return (
            f"With only {format_count(first.log_count, 'day')} against {second.log_count}, "
            "even a clean sweep could be luck."
        )
    if result.verdict == "too_close":
        return "Your day-to-day ups and downs are enough to explain any difference."
    # Rounded up, so that a p-value just above the threshold never reads as the threshold.
    frequency = "under 1%" if result.p_value < 0.01 else f"about {ceil(100 * result.p_value)}%"
    conclusion = "is unlikely to be" if result.reason == "significant" else "could still be"
    return f"Chance alone gives a gap that big {frequency} of the time, so this {conclusion} luck."


def _format_variant(variant: VariantResult) -> str:
    description = variant.description
    if len(description) > MAX_QUOTED_VARIANT_LENGTH:
        description = f"{description[:MAX_QUOTED_VARIANT_LENGTH].rsplit(maxsplit=1)[0]}…"
    return format_bold(description)
