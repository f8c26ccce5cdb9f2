"""The rule-based engine, which needs no model."""

import logging
from collections.abc import AsyncGenerator

from emberday.accounts.schemas import CoachPersonality
from emberday.coach.builtin.intents import ANSWER_INTENTS, INTENT_HANDLERS
from emberday.coach.builtin.replies import Reply, join_paragraphs, render_reply
from emberday.coach.builtin.words import Words, parse_words
from emberday.coach.context import CoachContext
from emberday.coach.engine import ReplyPart

logger = logging.getLogger(__name__)

# Parsing runs on the event loop and is quadratic in places, so it reads only this many words.
MAX_WORD_COUNT = 80


class BuiltInEngine:
    async def stream_reply(self, context: CoachContext, text: str) -> AsyncGenerator[ReplyPart]:
        intent, reply = interpret_message(context, text)
        logger.debug("The message has the intent %s.", intent)
        if intent in ANSWER_INTENTS:
            reply = _answer_last_question(context, text) or reply
        for line in reply.text.splitlines(keepends=True):
            yield line
        for action in reply.actions:
            yield action

    async def word_report(self, draft: str, personality: CoachPersonality) -> str:
        return draft


def interpret_message(context: CoachContext, text: str) -> tuple[str, Reply]:
    """Return the name of the intent of `text`, and the reply."""
    words = _parse_message(context, text)
    for intent, handler in INTENT_HANDLERS.items():
        if reply := handler(context, words):
            return intent, reply
    return "unknown", join_paragraphs(
        render_reply(context, "general.unknown"), render_reply(context, "general.examples")
    )


def _answer_last_question(context: CoachContext, text: str) -> Reply | None:
    """The server keeps no dialogue state, so rebuild the question from the previous message."""
    user_texts = [turn.text for turn in context.recent_turns if turn.role == "user"]
    if not user_texts:
        return None
    _, question = interpret_message(context, user_texts[-1])
    if question.answer_handler is None:
        return None
    return question.answer_handler(_parse_message(context, text))


def _parse_message(context: CoachContext, text: str) -> Words:
    titles = " ".join(task.title for task in context.tasks.values())
    return parse_words(text, known_words=set(titles.casefold().split()))[:MAX_WORD_COUNT]
