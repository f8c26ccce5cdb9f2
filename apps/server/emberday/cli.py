"""The operator's `emberday` command."""

import asyncio

import typer
import uvicorn

from emberday.billing.commands import commands as billing_commands
from emberday.command_database import open_configured_engine
from emberday.database import migrate_database
from emberday.main import ServerSettings
from emberday.reports.commands import commands as report_commands
from emberday.worker.commands import commands as worker_commands

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(worker_commands)
cli.add_typer(billing_commands)
cli.add_typer(report_commands)


@cli.command("migrate")
def run_migrations() -> None:
    """Bring the database schema up to date."""

    async def migrate_configured_database() -> None:
        async with open_configured_engine() as engine:
            await migrate_database(engine)

    asyncio.run(migrate_configured_database())


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000, processes: int = 1) -> None:
    """Serve the HTTP API."""
    # Fail here, because uvicorn restarts a child process that exits.
    ServerSettings.load_or_exit()
    uvicorn.run(
        "emberday.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=processes,
    )
