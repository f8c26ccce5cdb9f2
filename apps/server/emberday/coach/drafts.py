"""Has the coach engine word the draft of a review or an insight, and checks what it returns."""

import logging
import re
from decimal import Decimal
from typing import Annotated, NamedTuple

from pydantic import TypeAdapter, ValidationError

from emberday.accounts.schemas import CoachPersonality
from emberday.coach.engine import CoachEngineError, enforce_deadline
from emberday.errors import ErrorCode, UnavailableError
from emberday.schemas import ApiModel, limit_text
from emberday.services import Services

logger = logging.getLogger(__name__)

MAX_WORDING_LENGTH = 5_000

_WORDING_ADAPTER = TypeAdapter[str](Annotated[str, limit_text(1, MAX_WORDING_LENGTH)])
_FIGURE_PATTERN = re.compile(r"(\d+(?:,\d{3})*(?:\.\d+)?)(%?)")
# "One" and "two" are left out, because prose uses them as pronouns: "the better one of the two".
_NUMBER_BY_WORD = {
    "three": 3, "four": 4, "five": 5, "six": 6, "seven": 7, "eight": 8, "nine": 9, "ten": 10,
    "eleven": 11, "twelve": 12, "thirteen": 13, "fourteen": 14, "fifteen": 15, "sixteen": 16,
    "seventeen": 17, "eighteen": 18, "nineteen": 19, "twenty": 20, "thirty": 30, "forty": 40,
    "fifty": 50, "sixty": 60, "seventy": 70, "eighty": 80, "ninety": 90, "hundred": 100,
    "thousand": 1_000,
}  # fmt: skip


class Draft(NamedTuple):
    markdown: str
    personality: CoachPersonality
    # The conclusion that any wording must keep, such as "91%" or "too close to call".
    required_phrase: str | None


class Figure(NamedTuple):
    value: Decimal
    unit: str


async def word_draft(services: Services, draft: Draft) -> str:
    """Return the engine's wording of `draft`. Call it with no open transaction."""
    try:
        async with enforce_deadline(services.coach_deadline_seconds):
            wording = await services.coach_engine.word_report(draft.markdown, draft.personality)
        return validate_wording(wording, draft)
    except CoachEngineError as error:
        logger.warning("The coach engine failed to word a report: %s", error)
        raise UnavailableError(ErrorCode.COACH_UNAVAILABLE, "The coach engine failed.") from error


def validate_wording(wording: str, draft: Draft) -> str:
    """Return `wording` stripped, or raise `CoachEngineError` if it departs from `draft`."""
    try:
        wording = _WORDING_ADAPTER.validate_python(wording)
    except ValidationError:
        raise CoachEngineError("The wording is empty, too long or invalid text.") from None
    text = _normalize_text(wording)
    if not _extract_figures(text) <= _extract_figures(_normalize_text(draft.markdown)):
        raise CoachEngineError("The wording has a figure that is not in the draft.")
    phrase = draft.required_phrase
    if phrase and not re.search(rf"\b{re.escape(phrase)}", text):
        raise CoachEngineError("The wording omits the draft's required_phrase.")
    return wording


def has_same_figures(first: ApiModel | None, second: ApiModel | None) -> bool:
    """Return whether two snapshots differ at most in `generated_at`, so one wording fits both."""
    if first is None or second is None:
        return False
    return first.model_dump(exclude={"generated_at"}) == second.model_dump(exclude={"generated_at"})


def _normalize_text(markdown: str) -> str:
    text = re.sub(r"[\\*_]", "", markdown).lower()
    return re.sub(r"\s*(%|per ?cent\b)", "%", text)


def _extract_figures(text: str) -> set[Figure]:
    text = re.sub(r"[a-z]+", lambda word: str(_NUMBER_BY_WORD.get(word[0], word[0])), text)
    return {
        Figure(Decimal(digits.replace(",", "")), unit)
        for digits, unit in _FIGURE_PATTERN.findall(text)
    }
