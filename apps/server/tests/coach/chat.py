"""Sends coach messages, over HTTP or straight to an engine."""

import json
from dataclasses import replace
from typing import NamedTuple
from uuid import uuid4

from emberday.coach.builtin.engine import BuiltInEngine
from emberday.coach.context import ChatTurn
from emberday.coach.engine import DEADLINE_SECONDS
from emberday.coach.reply import stream_checked_reply


class Event(NamedTuple):
    name: str
    data: dict


class CollectedReply(NamedTuple):
    text: str
    actions: list


async def post_message(account, text="How am I doing?", message_id=None):
    return await account.post("/coach/messages", {"id": message_id or str(uuid4()), "text": text})


async def send_message(account, text="How am I doing?", message_id=None):
    response = (await post_message(account, text, message_id)).raise_for_status()
    blocks = [block.split("\n") for block in response.text.strip().split("\n\n")]
    return [
        Event(name.removeprefix("event: "), json.loads(data.removeprefix("data: ")))
        for name, data in blocks
    ]


async def fetch_remaining_count(account):
    return (await account.get("/coach/allowance")).json()["remainingMessageCount"]


async def collect_reply(engine, context, text, deadline_seconds=DEADLINE_SECONDS):
    parts = [part async for part in stream_checked_reply(engine, context, text, deadline_seconds)]
    return CollectedReply(
        "".join(part for part in parts if isinstance(part, str)),
        [part for part in parts if not isinstance(part, str)],
    )


async def send_turns(context, *texts):
    """Send `texts` to the built-in engine as one conversation, and return the last reply."""
    for text in texts:
        reply = await collect_reply(BuiltInEngine(), context, text)
        turns = [*context.recent_turns, ChatTurn("user", text), ChatTurn("coach", reply.text)]
        context = replace(context, recent_turns=turns)
    return reply
