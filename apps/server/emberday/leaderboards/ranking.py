from collections.abc import Iterable


def rank_scores(scores: Iterable[int]) -> dict[int, int]:
    """Map each score to its competition rank: scores 30, 30 and 10 have ranks 1, 1 and 3."""
    rank_by_score: dict[int, int] = {}
    for rank, score in enumerate(sorted(scores, reverse=True), start=1):
        rank_by_score.setdefault(score, rank)
    return rank_by_score
