"""A message as normalized words that remember how they were typed."""

import re
from collections.abc import Collection
from dataclasses import dataclass
from typing import NamedTuple, Self

from emberday.coach.builtin.lexicon import EXPANSIONS
from emberday.coach.builtin.spelling import correct_spelling
from emberday.coach.builtin.vocabulary import CLOSING, OPENING, PUNCTUATION, WISH

_TOKEN_PATTERN = re.compile(r"\s*(?:\d+[:.]\d+\w*|[ap]\.m\b\.?|\w+(?:['’]\w+)*|\S)", re.IGNORECASE)
_ELONGATION_PATTERN = re.compile(r"([a-z])\1{2,}")


class Word(NamedTuple):
    value: str
    # As typed, with its leading space. It is empty for the later words of an expansion.
    source: str


@dataclass(frozen=True)
class Words:
    """Every `pattern` is a regular expression that must match whole words of `text`."""

    items: tuple[Word, ...]

    def __len__(self) -> int:
        return len(self.items)

    def __getitem__(self, span: slice) -> Self:
        return type(self)(self.items[span])

    def __add__(self, other: Self) -> Self:
        return type(self)(self.items + other.items)

    @property
    def values(self) -> list[str]:
        return [word.value for word in self.items]

    @property
    def text(self) -> str:
        return " ".join(self.values)

    @property
    def source(self) -> str:
        return " ".join("".join(word.source for word in self.items).split())

    def search(self, pattern: str) -> re.Match[str] | None:
        return re.search(rf"(?<!\S)(?:{pattern})(?!\S)", self.text)

    def contains(self, pattern: str) -> bool:
        return self.search(pattern) is not None

    def starts_with(self, pattern: str) -> bool:
        return self.contains(f"^(?:{pattern})")

    def partition(self, pattern: str) -> tuple[Self, re.Match[str] | None, Self]:
        """Return the words before the first match, the match, and the words after it."""
        match = self.search(pattern)
        if match is None:
            return self, None, self[:0]
        start_index = match.string.count(" ", 0, match.start())
        end_index = start_index + len(match[0].split())
        return self[:start_index], match, self[end_index:]

    def extract(self, pattern: str) -> tuple[re.Match[str] | None, Self]:
        """Return the first match and all other words."""
        before, match, after = self.partition(pattern)
        return match, before + after

    def split(self, pattern: str) -> list[Self]:
        parts = []
        remainder = self
        while remainder:
            part, _, remainder = remainder.partition(pattern)
            parts.append(part)
        return [part for part in parts if part]

    def remove(self, pattern: str) -> Self:
        return sum(self.split(pattern), self[:0])

    def remove_prefix(self, pattern: str) -> Self:
        """Remove every leading match and punctuation mark."""
        item = f"(?:{pattern}|{PUNCTUATION})"
        return self.extract(rf"^{item}(?: {item})*")[1]

    def remove_suffix(self, pattern: str) -> Self:
        """Remove every trailing match and punctuation mark."""
        match, remainder = self.extract(f"(?:{pattern}|{PUNCTUATION})$")
        return remainder.remove_suffix(pattern) if match else self


def parse_words(text: str, known_words: Collection[str] = ()) -> Words:
    """Lower-case `text`, expand contractions, and correct the typos not in `known_words`."""
    words = []
    for source in _TOKEN_PATTERN.findall(f" {text}"):
        token = source.strip().casefold().replace("’", "'")
        token = _ELONGATION_PATTERN.sub(r"\1", token)
        if token not in EXPANSIONS and token != "'":
            token = token.replace("'", "")
        if token not in EXPANSIONS and token not in known_words:
            token = correct_spelling(token)
        first_value, *other_values = EXPANSIONS.get(token, token).split(" ")
        words += [Word(first_value, source), *(Word(value, "") for value in other_values)]
    return Words(tuple(words))


def trim_request(words: Words) -> Words:
    """Remove the polite words around a request."""
    return words.remove_prefix(f"{OPENING}|{WISH}").remove_suffix(CLOSING)
