"""The dev entry: `python -m dev`."""

import logging
import signal
from contextlib import AsyncExitStack
from typing import Annotated

import typer
import uvicorn
import uvloop
from asyncpg import PostgresError
from sqlalchemy.exc import DBAPIError

from dev.app import create_dev_app
from dev.clock import AdjustableClock
from dev.database import get_dev_database_url, open_database, open_temporary_database
from dev.samples.accounts import add_sample_accounts
from emberday.database import create_session_factory


def start_dev_server(
    host: Annotated[str, typer.Option(envvar="HOST")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="PORT")] = 8000,
    temporary_database: Annotated[
        bool, typer.Option(help="Use a database dropped on exit.")
    ] = False,
) -> None:
    logging.basicConfig()
    logging.getLogger("emberday").setLevel(logging.INFO)
    # uvicorn raises SIGTERM again after its shutdown, which would skip closing the database.
    signal.signal(signal.SIGTERM, signal.SIG_IGN)
    uvloop.run(_serve_api(host, port, temporary_database))


async def _serve_api(host: str, port: int, temporary_database: bool) -> None:
    url = get_dev_database_url()
    async with AsyncExitStack() as stack:
        try:
            database = open_temporary_database() if temporary_database else open_database(url)
            engine = await stack.enter_async_context(database)
        except (OSError, PostgresError, DBAPIError) as error:
            raise SystemExit(
                f"Cannot use PostgreSQL at {url} ({str(error).splitlines()[0]}). Start it, or set"
                " DATABASE_URL=postgresql://user:password@host:5432/emberday_dev"
            ) from None
        session_factory = create_session_factory(engine)
        clock = AdjustableClock()
        await add_sample_accounts(session_factory, clock.get_now())
        app = create_dev_app(session_factory, clock)
        await uvicorn.Server(uvicorn.Config(app, host, port, access_log=False)).serve()


typer.run(start_dev_server)
