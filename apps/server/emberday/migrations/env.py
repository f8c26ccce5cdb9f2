"""Runs on the connection that `migrate_database` passes, or on `DATABASE_URL` from the CLI."""

import asyncio

from alembic import context
from sqlalchemy import Connection

from emberday.command_database import open_configured_engine
from emberday.models.base import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def run_on_configured_database() -> None:
    async with open_configured_engine() as engine, engine.begin() as connection:
        await connection.run_sync(run_migrations)


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    asyncio.run(run_on_configured_database())
