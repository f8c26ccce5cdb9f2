import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from emberday.accounts.router import router as accounts_router
from emberday.billing.router import router as billing_router
from emberday.body_limit import BodyLimitMiddleware
from emberday.cache_control import NoStoreMiddleware
from emberday.capsules.router import router as capsules_router
from emberday.challenges.router import router as challenges_router
from emberday.coach.router import router as coach_router
from emberday.deletion.router import router as deletion_router
from emberday.error_handlers import register_error_handlers
from emberday.errors import ErrorBody
from emberday.experiments.router import router as experiments_router
from emberday.friends.router import router as friends_router
from emberday.health import router as health_router
from emberday.leaderboards.router import router as leaderboards_router
from emberday.legal.router import router as legal_router
from emberday.notifications.router import router as notifications_router
from emberday.progress.router import router as progress_router
from emberday.reports.router import router as reports_router
from emberday.reviews.router import router as reviews_router
from emberday.services import Services
from emberday.sync.router import router as sync_router

# One push can allocate several times Python's default threshold, and frees it all on return.
GC_ALLOCATION_THRESHOLD = 50_000

_ROUTERS = [
    sync_router,
    accounts_router,
    progress_router,
    coach_router,
    notifications_router,
    billing_router,
    friends_router,
    leaderboards_router,
    challenges_router,
    reports_router,
    experiments_router,
    reviews_router,
    capsules_router,
    deletion_router,
    legal_router,
    health_router,
]


def create_app(services: Services) -> FastAPI:
    app = define_api()
    app.state.services = services
    return app


def define_api() -> FastAPI:
    """Return the app without its services, which is enough to generate the OpenAPI file."""
    app = FastAPI(
        title="Emberday",
        version="1.0.0",
        docs_url=None,
        redoc_url=None,
        lifespan=_configure_garbage_collector,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    register_error_handlers(app)
    for router in _ROUTERS:
        app.include_router(router)
    return app


@asynccontextmanager
async def _configure_garbage_collector(_: FastAPI) -> AsyncIterator[None]:
    """Keep collections from scanning modules, schemas and the rows of requests in progress."""
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    yield
