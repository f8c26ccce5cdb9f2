"""Runs an engine under the rules that hold for every engine."""

import time
from collections.abc import AsyncGenerator
from contextlib import aclosing

from emberday.coach.actions import MAX_ACTION_COUNT, describe_action, is_action_valid
from emberday.coach.context import CoachContext
from emberday.coach.engine import CoachEngine, CoachEngineError, ReplyPart, enforce_deadline
from emberday.coach.safety import SELF_HARM_REPLY, mentions_self_harm
from emberday.coach.schemas import CoachAction

DROPPED_ACTION_NOTICE = (
    "I couldn’t prepare every change. Tell me again, with the task’s name as it appears on Today."
)


async def stream_checked_reply(
    engine: CoachEngine, context: CoachContext, text: str, deadline_seconds: float
) -> AsyncGenerator[ReplyPart]:
    """Yield some text and then the valid actions, or raise `CoachEngineError`."""
    if mentions_self_harm(text):
        yield SELF_HARM_REPLY
        return

    has_text = False
    actions: list[CoachAction] = []
    deadline = time.monotonic() + deadline_seconds
    async with aclosing(engine.stream_reply(context, text)) as parts:
        while (part := await _read_part(parts, deadline)) is not None:
            if isinstance(part, str):
                has_text = has_text or bool(part.strip())
                yield part
            elif part not in actions:
                actions.append(part)

    valid_actions = [action for action in actions if is_action_valid(context, action)]
    kept_actions = valid_actions[:MAX_ACTION_COUNT]
    if not has_text:
        if not kept_actions:
            raise CoachEngineError("The reply has no text and no valid action.")
        yield describe_action(context, kept_actions[0])
    if kept_actions != actions:
        yield f"\n\n{DROPPED_ACTION_NOTICE}"
    for action in kept_actions:
        yield action


async def _read_part(parts: AsyncGenerator[ReplyPart], deadline: float) -> ReplyPart | None:
    # A timeout must not span a `yield`, so each read has its own.
    async with enforce_deadline(deadline - time.monotonic()):
        return await anext(parts, None)
