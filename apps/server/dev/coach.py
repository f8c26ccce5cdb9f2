"""Switches the coach between the configured engine and fixed behaviours."""

import asyncio
from collections.abc import AsyncIterator
from typing import Literal
from uuid import uuid4

from fastapi import APIRouter

from emberday.accounts.schemas import CoachPersonality
from emberday.coach.context import CoachContext
from emberday.coach.engine import CoachEngine, CoachEngineError, ReplyPart
from emberday.coach.schemas import CreateTaskAction, NewRoutine
from emberday.habits.schemas import ALL_WEEKDAYS
from emberday.schemas import ApiModel

CoachMode = Literal["default", "canned", "hang", "fail", "limit"]

CANNED_REPLY = "Small steps add up. How about starting the day with **a glass of water**?"


class CoachModeRequest(ApiModel):
    mode: CoachMode


class SwitchableEngine:
    def __init__(self, configured_engine: CoachEngine) -> None:
        self._configured_engine = configured_engine
        self.mode: CoachMode = "default"

    async def stream_reply(self, context: CoachContext, text: str) -> AsyncIterator[ReplyPart]:
        await self._simulate_outage()
        if self.mode == "canned":
            yield CANNED_REPLY
            yield CreateTaskAction(
                task_id=uuid4(),
                title="Drink water",
                routine_id=uuid4(),
                new_routine=NewRoutine(name="Morning", kind="morning", weekdays=ALL_WEEKDAYS),
            )
            return
        async for part in self._configured_engine.stream_reply(context, text):
            yield part

    async def word_report(self, draft: str, personality: CoachPersonality) -> str:
        await self._simulate_outage()
        if self.mode == "canned":
            return draft
        return await self._configured_engine.word_report(draft, personality)

    async def _simulate_outage(self) -> None:
        if self.mode == "hang":
            await asyncio.Event().wait()
        if self.mode == "fail":
            raise CoachEngineError("The dev coach mode is fail.")


def create_coach_router(engine: SwitchableEngine) -> APIRouter:
    router = APIRouter()

    @router.put("/coach", status_code=204)
    async def set_coach_mode(body: CoachModeRequest) -> None:
        engine.mode = body.mode

    return router
