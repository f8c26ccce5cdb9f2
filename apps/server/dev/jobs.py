"""Runs the worker's jobs inside the dev server, against the recording push sender."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI

from dev.push_sender import RecordedNotification, RecordingPushSender
from emberday.clock import Clock
from emberday.database import SessionFactory
from emberday.schemas import ApiModel
from emberday.settings import EnvironmentSettings
from emberday.worker.jobs import Worker


class JobSettings(EnvironmentSettings):
    # Off by default, so that a test decides when a pass runs.
    run_worker: bool = False


class NotificationList(ApiModel):
    notifications: list[RecordedNotification]


def create_jobs_router(session_factory: SessionFactory, clock: Clock) -> APIRouter:
    sender = RecordingPushSender(clock)
    worker = Worker(session_factory, clock, sender)

    @asynccontextmanager
    async def run_background_worker(_: FastAPI) -> AsyncIterator[None]:
        stop_event = asyncio.Event()
        task = asyncio.create_task(worker.run_until(stop_event))
        yield
        stop_event.set()
        await task

    settings = JobSettings.load_or_exit()
    router = APIRouter(lifespan=run_background_worker if settings.run_worker else None)

    @router.post("/jobs/run", status_code=204)
    async def run_jobs() -> None:
        await worker.run_pass()

    @router.get("/notifications")
    async def list_notifications() -> NotificationList:
        return NotificationList(notifications=sender.notifications)

    return router
