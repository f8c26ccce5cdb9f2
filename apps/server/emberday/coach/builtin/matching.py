"""Finds the tasks that a phrase names.

A task matches only if its title accounts for every significant word of the phrase, so "walked
the dog" does not match "Walk after lunch".
"""

import re
from functools import lru_cache
from typing import NamedTuple

from emberday.coach.builtin.lexicon import (
    BASE_FORMS,
    FILLER_WORDS,
    GENERIC_WORDS,
    IDIOMS,
    PERIOD_WORDS,
    PREPOSITIONS,
    SYNONYMS,
)
from emberday.coach.builtin.spelling import correct_spelling
from emberday.coach.builtin.vocabulary import DAY_PARTS, NUMBERS
from emberday.coach.builtin.words import Words, parse_words
from emberday.coach.context import CoachContext
from emberday.habits.schemas import RoutineRow, TaskRow


def _stem_word(word: str) -> str:
    stem = re.sub(r"(?<=\w{3})(ing|ion|ed|es|(?<!s)s|e)$", "", BASE_FORMS.get(word, word))
    return re.sub(r"([a-z])\1$", r"\1", stem)


_SYNONYM_STEMS = {_stem_word(word): _stem_word(synonym) for word, synonym in SYNONYMS.items()}
_IDIOM_PATTERN = re.compile(rf"\b(?:{'|'.join(IDIOMS)})\b")
_DAY_PART_WORDS = DAY_PARTS.keys() - PERIOD_WORDS
_GENERIC_STEMS = {_stem_word(word) for word in GENERIC_WORDS}
_WEAK_STEMS = _GENERIC_STEMS | {_stem_word(word) for word in PERIOD_WORDS}


class Terms(NamedTuple):
    stems: frozenset[str]
    numbers: frozenset[str]
    day_parts: frozenset[str]


def match_tasks(context: CoachContext, words: Words) -> list[TaskRow]:
    """Match the whole phrase, or else the phrase without its endings such as "in the park"."""
    end_indexes = [index for index, value in enumerate(words.values) if value in PREPOSITIONS]
    for end_index in [len(words), *reversed(end_indexes)]:
        terms = _collect_terms(words[:end_index])
        if tasks := [task for task in context.tasks.values() if _is_match(terms, task.title)]:
            return _narrow_matches(context, terms, tasks)
    return []


def list_mentioned_tasks(context: CoachContext, words: Words) -> list[TaskRow]:
    """Match without the words before the name or after "is". Too loose for a completion."""
    subject, _, _ = words.partition("(?<!^)(?:is|are|was|feels|keeps|does)")
    stems = {stem for task in context.tasks.values() for stem in _analyze_title(task.title)[1]}
    for index in range(len(subject)):
        if _collect_terms(subject[index : index + 1]).stems & stems:
            return match_tasks(context, subject[index:])
    return []


def list_similar_tasks(context: CoachContext, words: Words) -> list[TaskRow]:
    """Return the tasks that share a key word with the phrase, to offer them in a question."""
    stems = _collect_terms(words).stems
    return [task for task in context.tasks.values() if stems & _analyze_title(task.title)[1]]


def match_routines(context: CoachContext, words: Words) -> list[RoutineRow]:
    """Match a routine's name, or its kind as in "my morning routine"."""
    terms = _collect_terms(words.remove("routines?|tasks|habits|whole|entire|everything"))
    routines = context.routines.values()
    if not terms.stems:
        return [row for row in routines if (row.display_group or row.kind) in terms.day_parts]
    return [
        row for row in routines if terms == _collect_terms(parse_words(row.name).remove("routine"))
    ]


def mentions_title(words: Words, title: str) -> bool:
    phrase, (terms, key_stems) = _collect_terms(words), _analyze_title(title)
    quantities = {number for number in terms.numbers if not number.isdigit()}
    return bool(phrase.stems & key_stems or phrase.numbers & quantities)


def _collect_terms(words: Words) -> Terms:
    text = _IDIOM_PATTERN.sub(lambda match: IDIOMS[match[0]], words.text)
    values = {
        str(NUMBERS.get(value, value))
        for value in text.split()
        if value[0].isalnum() and value not in FILLER_WORDS
    }
    numbers = {value for value in values if value[0].isdigit()}
    day_parts = {value for value in values if value.removesuffix("s") in _DAY_PART_WORDS}
    stems = {_stem_word(value) for value in values - numbers - day_parts}
    return Terms(
        frozenset(_SYNONYM_STEMS.get(stem, stem) for stem in stems),
        frozenset(numbers),
        frozenset(DAY_PARTS[value.removesuffix("s")] for value in day_parts),
    )


@lru_cache(maxsize=4096)
def _analyze_title(title: str) -> tuple[Terms, frozenset[str]]:
    """Return the title's terms, and the key stems of which a phrase must have one."""
    words = parse_words(title, title.casefold().split())
    terms = _collect_terms(words)
    head, _, _ = words.partition("after|before|during|while")
    key_stems = _collect_terms(head).stems - _WEAK_STEMS
    return terms, key_stems or (terms.stems & _GENERIC_STEMS) or terms.stems


def _is_match(phrase: Terms, title: str) -> bool:
    terms, key_stems = _analyze_title(title)
    stems = {correct_spelling(stem, terms.stems) for stem in phrase.stems}
    return (
        bool(stems & key_stems)
        and stems - _GENERIC_STEMS <= terms.stems
        and _are_compatible(phrase.numbers, terms.numbers)
        and _are_compatible(phrase.day_parts, terms.day_parts)
    )


def _are_compatible(first: frozenset[str], second: frozenset[str]) -> bool:
    return not first or not second or not first.isdisjoint(second)


def _narrow_matches(context: CoachContext, phrase: Terms, tasks: list[TaskRow]) -> list[TaskRow]:
    """Prefer the exact title, then the phrase's day part, then a title that has its verb."""
    exact_tasks = [task for task in tasks if _analyze_title(task.title)[0] == phrase]
    day_part_tasks = [
        task for task in tasks if context.routines[task.routine_id].kind in phrase.day_parts
    ]
    verb_tasks = [task for task in tasks if phrase.stems <= _analyze_title(task.title)[0].stems]
    return exact_tasks or day_part_tasks or verb_tasks or tasks
