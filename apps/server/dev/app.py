from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.clock import AdjustableClock
from dev.coach import SwitchableEngine, create_coach_router
from dev.jobs import create_jobs_router
from dev.verifiers import DevIdentityVerifier, DevReceiptVerifier
from emberday.app import create_app
from emberday.coach.settings import CoachSettings, create_coach_engine
from emberday.database import SessionFactory
from emberday.schemas import ApiModel, Timestamp
from emberday.services import Services

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


class ClockRequest(ApiModel):
    now: Timestamp | None


def create_dev_app(session_factory: SessionFactory, clock: AdjustableClock) -> FastAPI:
    coach_engine = SwitchableEngine(create_coach_engine(CoachSettings.load_or_exit()))
    app = create_app(
        Services(
            session_factory=session_factory,
            clock=clock,
            identity_verifier=DevIdentityVerifier(),
            receipt_verifier=DevReceiptVerifier(),
            coach_engine=coach_engine,
        )
    )
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    app.include_router(_create_clock_router(clock), prefix="/dev")
    app.include_router(create_jobs_router(session_factory, clock), prefix="/dev")
    app.include_router(create_coach_router(app, coach_engine), prefix="/dev")
    return app


def _create_clock_router(clock: AdjustableClock) -> APIRouter:
    router = APIRouter()

    @router.put("/clock", status_code=204)
    async def set_clock(body: ClockRequest) -> None:
        clock.set_now(body.now)

    return router
