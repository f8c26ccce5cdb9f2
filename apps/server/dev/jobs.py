from fastapi import APIRouter

from emberday.clock import Clock
from emberday.database import SessionFactory


def create_jobs_router(session_factory: SessionFactory, clock: Clock) -> APIRouter:
    return APIRouter()
