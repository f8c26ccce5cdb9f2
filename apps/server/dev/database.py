"""Creates and drops the databases of the dev entry, tests and benchmarks."""

import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import uuid4

from sqlalchemy import URL, make_url, text
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from emberday.database import create_database_engine, migrate_database

# Without a host, asyncpg follows the PG* variables, then tries the local socket and localhost.
DEFAULT_DATABASE_URL = "postgresql:///emberday_dev"


def get_dev_database_url() -> URL:
    return make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)


@asynccontextmanager
async def open_database(url: URL) -> AsyncIterator[AsyncEngine]:
    """Connect to the database at `url`, after creating it if missing and migrating it."""
    async with _connect_to_cluster(url) as connection:
        statement = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not await connection.scalar(statement, {"name": url.database}):
            await connection.execute(text(f'CREATE DATABASE "{url.database}"'))
    engine = create_database_engine(url)
    try:
        await migrate_database(engine)
        yield engine
    finally:
        await engine.dispose()


@asynccontextmanager
async def open_temporary_database() -> AsyncIterator[AsyncEngine]:
    """Open a new database in the dev database's cluster, and drop it on exit."""
    url = get_dev_database_url().set(database=f"emberday_test_{uuid4().hex}")
    try:
        async with open_database(url) as engine:
            yield engine
    finally:
        async with _connect_to_cluster(url) as connection:
            await connection.execute(text(f'DROP DATABASE IF EXISTS "{url.database}" (FORCE)'))


@asynccontextmanager
async def _connect_to_cluster(url: URL) -> AsyncIterator[AsyncConnection]:
    engine = create_database_engine(url.set(database="postgres"))
    try:
        async with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
            yield connection
    finally:
        await engine.dispose()
