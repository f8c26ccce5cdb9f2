from functools import partial

import asyncpg
from pydantic_core import from_json, to_json
from sqlalchemy import URL, Connection, ExceptionContext, event, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

SessionFactory = async_sessionmaker[AsyncSession]

POOL_SIZE = 16
CONNECT_TIMEOUT_SECONDS = 10


def create_database_engine(database_url: str | URL) -> AsyncEngine:
    url = make_url(database_url)
    engine = create_async_engine(
        url.set(drivername="postgresql+asyncpg"),
        # asyncpg accepts libpq parameters such as `sslmode` only when it parses the URL itself.
        async_creator=partial(
            asyncpg.connect,
            url.set(drivername="postgresql").render_as_string(hide_password=False),
            timeout=CONNECT_TIMEOUT_SECONDS,
            server_settings={"timezone": "UTC"},
        ),
        pool_size=POOL_SIZE,
        max_overflow=0,
        # Statement parameters hold user text, which must not reach logs through exceptions.
        hide_parameters=True,
        json_serializer=lambda value: to_json(value, by_alias=True).decode(),
        json_deserializer=from_json,
    )
    event.listen(engine.sync_engine, "handle_error", _remove_error_detail)
    return engine


def _remove_error_detail(context: ExceptionContext) -> None:
    """Keep user text out of logs: PostgreSQL's DETAIL quotes the row that broke a constraint."""
    driver_error = context.original_exception.__cause__
    if isinstance(driver_error, asyncpg.PostgresError):
        driver_error.detail = None


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


async def migrate_database(engine: AsyncEngine) -> None:
    async with engine.begin() as connection:
        await connection.run_sync(_upgrade_to_head)


def _upgrade_to_head(connection: Connection) -> None:
    # Imported here, because Alembic takes 7 MB that an API process has no use for.
    from alembic import command
    from alembic.config import Config

    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "emberday:migrations")
    command.upgrade(config, "head")
