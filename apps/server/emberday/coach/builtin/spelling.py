from collections.abc import Collection

from rapidfuzz import process
from rapidfuzz.distance import OSA

from emberday.coach.builtin.lexicon import REAL_WORDS, SPELLING_TARGETS

_VOWELS = set("aeiou")


def correct_spelling(word: str, targets: Collection[str] = SPELLING_TARGETS) -> str:
    """Return the target of which `word` is a likely typo, or else `word`."""
    if word in targets or word in REAL_WORDS or not word.isalpha():
        return word
    neighbours = process.extract(word, list(targets), scorer=OSA.distance, score_cutoff=1)
    return next((target for target, _, _ in neighbours if _is_likely_typo(word, target)), word)


def _is_likely_typo(word: str, target: str) -> bool:
    """Be stricter with short words, where one edit often gives another word: plank, plant."""
    if word[0] != target[0] or len(word) < 3:
        return False
    differing_letters = set(word) ^ set(target)
    if not differing_letters:
        return True
    if len(word) != len(target):
        return len(target) >= 6 or (len(target) == 5 and word[-1] == target[-1])
    return len(target) >= 7 or (len(target) == 6 and differing_letters <= _VOWELS)
