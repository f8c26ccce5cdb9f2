"""Splits a message into clauses, and decides what each one says about a task."""

from dataclasses import dataclass, replace
from datetime import date
from typing import Literal

from emberday.coach.builtin import vocabulary
from emberday.coach.builtin.dates import extract_date, find_day_part
from emberday.coach.builtin.lexicon import BASE_FORMS
from emberday.coach.builtin.words import Words, trim_request
from emberday.habits.schemas import DisplayGroup

Mood = Literal["question", "negation", "plan", "third_person", "done"]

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
# "I forgot to tick my walk" reports the walk as done.
_FORGOT_TO_MARK = f"(?:i )?forgot to(?= {vocabulary.MARK_VERB})"


@dataclass(frozen=True)
class Statement:
    words: Words
    mood: Mood | None
    day: date | None
    day_part: DisplayGroup | None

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
    statements = _share_exception_date(statements)
    is_command = trim_request(sentence).starts_with(vocabulary.COMPLETE_VERB)
    has_question_clause = any(statement.mood == "question" for statement in statements)
    if is_question and not is_command and not has_question_clause:
        return [replace(statement, mood="question") for statement in statements]
    return statements


def _parse_clause(clause: Words, today: date) -> Statement:
    day, words = extract_date(clause, today)
    words = _remove_past_time_clause(words).remove(_FORGOT_TO_MARK)
    mood = _detect_mood(words)
    # "Read" is its own past form, so only the date shows its tense.
    if mood is None and day and day < today and words.starts_with("read"):
        mood = "done"
    if mood is None and clause.contains(vocabulary.PRESENT_MARKER):
        mood = "plan"
    return Statement(words, mood, day, find_day_part(clause))


def _remove_past_time_clause(words: Words) -> Words:
    """Remove "when I woke up", but keep "when I wake up", which makes the clause a plan."""
    main_clause, _, time_clause = words.partition(vocabulary.TIME_CLAUSE)
    return main_clause if main_clause and _has_past_verb(time_clause) else words


def _detect_mood(words: Words) -> Mood | None:
    request = words.remove_prefix(vocabulary.OPENING)
    if request.starts_with(vocabulary.QUESTION_OPENING):
        return "question"
    # In "mark no sugar as done", "no" belongs to the title.
    if words.remove(f"{vocabulary.MARK_VERB}(?: off)? no").contains(vocabulary.NEGATION):
        return "negation"
    if words.contains(vocabulary.CONDITION) or request.starts_with(vocabulary.IMPERATIVE):
        return "plan"
    # "I want to mark it" is a command, but "I want to complete it" is a plan.
    is_wish_to_mark = trim_request(words).starts_with(vocabulary.MARK_VERB)
    if is_wish_to_mark or request.starts_with(vocabulary.COMPLETE_VERB):
        return "done"
    if words.contains(vocabulary.PLAN_MARKER):
        return "plan"
    subject, predicate = request.extract(f"^(?:my )?{vocabulary.OTHER_PERSON}")
    if subject and _has_past_verb(predicate):
        return "third_person"
    return "done" if _has_past_verb(words.remove(vocabulary.NON_REPORT)) else None


def _has_past_verb(words: Words) -> bool:
    has_marker = words.contains(f"{vocabulary.DONE_MARKER}|{vocabulary.LIGHT_PAST_VERB}")
    return has_marker or any(map(is_past_form, words.values))


def _share_exception_date(statements: list[Statement]) -> list[Statement]:
    """In "did everything but the walk last night", the date belongs to the whole sentence."""
    exception = next((item for item in statements if item.day and item.mood is None), None)
    if exception is None:
        return statements
    return [
        item if item.day else replace(item, day=exception.day, day_part=exception.day_part)
        for item in statements
    ]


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
        shared.append(replace(statement, mood=mood, day=day))
    return shared
