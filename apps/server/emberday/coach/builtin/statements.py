"""Splits a message into clauses, and decides what each one says about a task."""

from dataclasses import dataclass, replace
from datetime import date
from typing import Literal

from emberday.coach.builtin import vocabulary
from emberday.coach.builtin.dates import extract_date
from emberday.coach.builtin.lexicon import BASE_FORMS
from emberday.coach.builtin.words import Words, trim_request

Mood = Literal["question", "negation", "plan", "done"]

_MARKER = "|".join(
    [
        vocabulary.STRUGGLE,
        vocabulary.NEGATION,
        vocabulary.CONDITION,
        vocabulary.PLAN_MARKER,
        vocabulary.DONE_MARKER,
        vocabulary.QUESTION_OPENING,
    ]
)


@dataclass(frozen=True)
class Statement:
    words: Words
    mood: Mood | None
    day: date | None

    @property
    def name(self) -> Words:
        """The words that may name a task."""
        return trim_request(self.words).remove_prefix(vocabulary.COMPLETE_VERB).remove(_MARKER)


def parse_statements(words: Words, today: date) -> list[Statement]:
    statements = []
    while words:
        sentence, terminator, words = words.partition("[.;!?]")
        is_question = terminator is not None and terminator[0] == "?"
        statements += _parse_sentence(sentence, today, is_question)
    return statements


def is_past_form(word: str) -> bool:
    return word in BASE_FORMS or (len(word) > 4 and word.endswith("ed") and word[-3] != "e")


def _parse_sentence(sentence: Words, today: date, is_question: bool) -> list[Statement]:
    statements = []
    for group in sentence.split(vocabulary.CONTRAST_SEPARATOR):
        clauses = group.split(f",|{vocabulary.LIST_SEPARATOR}")
        statements += _share_moods_and_dates([_parse_clause(clause, today) for clause in clauses])
    is_command = trim_request(sentence).starts_with(vocabulary.COMPLETE_VERB)
    has_question_clause = any(statement.mood == "question" for statement in statements)
    if is_question and not is_command and not has_question_clause:
        return [replace(statement, mood="question") for statement in statements]
    return statements


def _parse_clause(clause: Words, today: date) -> Statement:
    day, words = extract_date(clause, today)
    mood = _detect_mood(words)
    # "Read" is its own past form, so only the date shows its tense.
    if mood is None and day and day < today and words.starts_with("read"):
        mood = "done"
    if mood is None and clause.contains(vocabulary.PRESENT_MARKER):
        mood = "plan"
    return Statement(words, mood, day)


def _detect_mood(words: Words) -> Mood | None:
    request = words.remove_prefix(vocabulary.OPENING)
    if request.starts_with(vocabulary.QUESTION_OPENING):
        return "question"
    if words.contains(vocabulary.NEGATION):
        return "negation"
    if words.contains(vocabulary.CONDITION) or request.starts_with(vocabulary.IMPERATIVE):
        return "plan"
    # "I want to mark it" is a command, but "I want to complete it" is a plan.
    is_wish_to_mark = trim_request(words).starts_with(vocabulary.MARK_VERB)
    if is_wish_to_mark or request.starts_with(vocabulary.COMPLETE_VERB):
        return "done"
    if words.contains(vocabulary.PLAN_MARKER):
        return "plan"
    has_marker = words.contains(f"{vocabulary.DONE_MARKER}|{vocabulary.LIGHT_PAST_VERB}")
    return "done" if has_marker or any(map(is_past_form, words.values)) else None


def _share_moods_and_dates(statements: list[Statement]) -> list[Statement]:
    """Complete the items of a list: "did my walk and the journal", "walk and journal done"."""
    mood = next((statement.mood for statement in statements if statement.mood), None)
    day = next((statement.day for statement in statements if statement.day), None)
    shared = []
    for statement in statements:
        # In "I have not walked and stretched", the second verb is still negated.
        is_bare_verb = statement.mood == "done" and not statement.words.contains(
            f"i|{vocabulary.DONE_MARKER}|{vocabulary.COMPLETE_VERB}"
        )
        if statement.mood and not is_bare_verb:
            mood = statement.mood
        day = statement.day or day
        shared.append(Statement(statement.words, mood, day))
    return shared
