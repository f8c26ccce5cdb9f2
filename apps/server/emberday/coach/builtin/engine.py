from collections.abc import AsyncGenerator

from emberday.accounts.schemas import CoachPersonality
from emberday.coach.context import CoachContext
from emberday.coach.engine import ReplyPart


class BuiltInEngine:
    async def stream_reply(self, context: CoachContext, text: str) -> AsyncGenerator[ReplyPart]:
        yield "I didn’t catch that."

    async def word_report(self, draft: str, personality: CoachPersonality) -> str:
        return draft
