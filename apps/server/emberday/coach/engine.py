import asyncio
from collections.abc import AsyncGenerator, AsyncIterator
from contextlib import asynccontextmanager
from typing import Protocol

from emberday.accounts.schemas import CoachPersonality
from emberday.coach.context import CoachContext
from emberday.coach.schemas import CoachAction

# Inside the app's 20 s timeout, so that the app receives the failure.
DEADLINE_SECONDS = 18.0

# A fragment of markdown, or a proposed action.
ReplyPart = str | CoachAction


class CoachEngineError(Exception):
    """The engine failed or missed its deadline. The message holds no user text."""


class CoachEngine(Protocol):
    def stream_reply(self, context: CoachContext, text: str) -> AsyncGenerator[ReplyPart]:
        """Yield the reply to the user's `text`. The caller validates the actions."""

    async def word_report(self, draft: str, personality: CoachPersonality) -> str:
        """Return markdown that states the facts of `draft`."""


@asynccontextmanager
async def enforce_deadline(deadline_seconds: float) -> AsyncIterator[None]:
    """Cancel the block after `deadline_seconds`, and raise `CoachEngineError`."""
    try:
        async with asyncio.timeout(deadline_seconds):
            yield
    except TimeoutError:
        raise CoachEngineError("The engine missed its deadline.") from None
