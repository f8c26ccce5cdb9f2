from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from emberday.database import create_database_engine, create_session_factory
from emberday.settings import DatabaseSettings


@asynccontextmanager
async def open_configured_engine() -> AsyncIterator[AsyncEngine]:
    """Connect an operator command to `DATABASE_URL`, or exit with the reason."""
    engine = create_database_engine(DatabaseSettings.load_or_exit().database_url)
    try:
        await _check_connection(engine)
        yield engine
    finally:
        await engine.dispose()


@asynccontextmanager
async def open_configured_session() -> AsyncIterator[AsyncSession]:
    """Run an operator command in one transaction on `DATABASE_URL`."""
    async with (
        open_configured_engine() as engine,
        create_session_factory(engine).begin() as session,
    ):
        yield session


async def _check_connection(engine: AsyncEngine) -> None:
    try:
        await (await engine.connect()).close()
    except (OSError, DBAPIError) as error:
        raise SystemExit(f"Cannot connect to DATABASE_URL: {error!r}") from None
