"""An exact, two-sided permutation test for a difference of means.

Scores are small integers, so the up to 155 million assignments of 30 logs can be counted by their
sums. `scipy.stats` would have to sample them, and importing it nearly doubles a process's memory.
"""

from collections import Counter
from collections.abc import Sequence
from math import comb


def calculate_p_value(scores_a: Sequence[int], scores_b: Sequence[int]) -> float:
    """Return the share of assignments whose means differ by at least the observed amount."""
    scores = [*scores_a, *scores_b]

    def calculate_statistic(sum_a: int) -> int:
        # |mean A - mean B| times both group sizes: an integer, so that ties compare exactly.
        return abs(sum_a * len(scores) - sum(scores) * len(scores_a))

    observed_statistic = calculate_statistic(sum(scores_a))
    counts_by_sum = _count_subsets_by_sum(scores, len(scores_a))
    extreme_count = sum(
        subset_count
        for sum_a, subset_count in counts_by_sum.items()
        if calculate_statistic(sum_a) >= observed_statistic
    )
    return extreme_count / counts_by_sum.total()


def calculate_min_p_value(size_a: int, size_b: int) -> float:
    """Return the lowest p-value that any scores can reach with these group sizes."""
    # With equal sizes, the mirror image of an assignment is equally extreme.
    return (2 if size_a == size_b else 1) / comb(size_a + size_b, size_a)


def _count_subsets_by_sum(scores: Sequence[int], subset_size: int) -> Counter[int]:
    counts_by_size: list[Counter[int]] = [Counter() for _ in range(subset_size + 1)]
    counts_by_size[0][0] = 1
    for score in scores:
        # Descending, so that each score joins a subset at most once.
        for size in range(subset_size, 0, -1):
            for subset_sum, subset_count in counts_by_size[size - 1].items():
                counts_by_size[size][subset_sum + score] += subset_count
    return counts_by_size[subset_size]
