from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy.ext.asyncio import AsyncEngine

from emberday.database import create_database_engine
from emberday.settings import DatabaseSettings


@asynccontextmanager
async def open_configured_engine() -> AsyncIterator[AsyncEngine]:
    """Connect an operator command to `DATABASE_URL`."""
    engine = create_database_engine(DatabaseSettings.load_or_exit().database_url)
    try:
        yield engine
    finally:
        await engine.dispose()
