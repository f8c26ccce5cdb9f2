import asyncio
import logging
import signal

import typer

from emberday.clock import SystemClock
from emberday.command_database import open_configured_engine
from emberday.database import create_session_factory
from emberday.notifications.expo import ExpoSettings, open_expo_sender
from emberday.settings import DatabaseSettings
from emberday.worker.jobs import PASS_INTERVAL_SECONDS, Worker

logger = logging.getLogger(__name__)

commands = typer.Typer()


class WorkerSettings(DatabaseSettings, ExpoSettings):
    """Every setting that a worker process reads."""


@commands.command("worker")
def run_worker() -> None:
    """Send coach notifications, erase deleted accounts and remove expired sessions."""
    logging.basicConfig(level=logging.INFO)
    asyncio.run(_run_until_signal(WorkerSettings.load_or_exit()))


async def _run_until_signal(settings: WorkerSettings) -> None:
    stop_event = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_event.set)
    async with open_configured_engine() as engine, open_expo_sender(settings) as sender:
        logger.info("Worker started with a pass interval of %d s.", PASS_INTERVAL_SECONDS)
        await Worker(create_session_factory(engine), SystemClock(), sender).run_until(stop_event)
