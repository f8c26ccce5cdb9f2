"""Switches the coach between the configured engine and fixed behaviours."""

import asyncio
from collections.abc import AsyncGenerator
from typing import Literal
from uuid import uuid4

from fastapi import APIRouter, FastAPI

from emberday.accounts.schemas import CoachPersonality
from emberday.coach.context import CoachContext
from emberday.coach.engine import CoachEngine, CoachEngineError, ReplyPart
from emberday.coach.router import accept_request
from emberday.coach.routines import Recurrence, choose_routine
from emberday.coach.schemas import CreateTaskAction
from emberday.errors import ErrorCode, RateLimitError
from emberday.schemas import ApiModel

CoachMode = Literal["default", "canned", "hang", "fail", "limit"]

CANNED_TITLE = "Drink water"
CANNED_REPLY = "Small steps add up. How about starting the day with **a glass of water**?"


class CoachModeRequest(ApiModel):
    mode: CoachMode


class SwitchableEngine:
    def __init__(self, configured_engine: CoachEngine) -> None:
        self._configured_engine = configured_engine
        self.mode: CoachMode = "default"

    async def stream_reply(self, context: CoachContext, text: str) -> AsyncGenerator[ReplyPart]:
        await self._simulate_outage()
        if self.mode == "canned":
            yield CANNED_REPLY
            choice = choose_routine(context, Recurrence("morning"), CANNED_TITLE)
            yield CreateTaskAction(task_id=uuid4(), title=CANNED_TITLE, **choice._asdict())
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


def create_coach_router(app: FastAPI, engine: SwitchableEngine) -> APIRouter:
    router = APIRouter()

    @router.put("/coach", status_code=204)
    async def set_coach_mode(body: CoachModeRequest) -> None:
        engine.mode = body.mode
        if body.mode == "limit":
            app.dependency_overrides[accept_request] = _refuse_request
        else:
            app.dependency_overrides.pop(accept_request, None)

    return router


async def _refuse_request() -> None:
    raise RateLimitError(ErrorCode.FREE_LIMIT_REACHED, "The dev coach mode is limit.")
