import asyncio

import pytest
from httpx import ASGITransport, AsyncClient
from hypothesis import settings
from sqlalchemy import delete
from typer.testing import CliRunner

from dev.app import create_dev_app
from dev.database import open_temporary_database
from dev.push_sender import RecordingPushSender
from emberday.cli import cli
from emberday.clock import SystemClock
from emberday.database import create_session_factory
from emberday.models.accounts import User
from emberday.models.social import Challenge
from emberday.worker.jobs import Worker
from tests.support.account import NOW, Account
from tests.support.clock import SteppingClock

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
async def engine():
    async with open_temporary_database() as engine:
        yield engine


@pytest.fixture
async def session_factory(engine):
    """Sessions on a migrated database with no rows."""
    async with engine.begin() as connection:
        # Every other table cascades from one of these two.
        await connection.execute(delete(User))
        await connection.execute(delete(Challenge))
    return create_session_factory(engine)


@pytest.fixture(scope="session")
def shared_clock():
    return SteppingClock(NOW)


@pytest.fixture
def clock(shared_clock):
    shared_clock.set_now(NOW)
    return shared_clock


@pytest.fixture(scope="session")
def shared_app(engine, shared_clock):
    """Built once, because building the routes takes longer than most tests."""
    return create_dev_app(create_session_factory(engine), shared_clock)


@pytest.fixture
def app(shared_app, session_factory, clock):
    """The dev app on an empty database. Its services and coach mode are restored afterwards."""
    services = shared_app.state.services
    yield shared_app
    shared_app.state.services = services
    services.coach_engine.mode = "default"
    shared_app.dependency_overrides.clear()


@pytest.fixture
async def client(app):
    async with AsyncClient(transport=ASGITransport(app), base_url="http://localhost") as client:
        yield client


@pytest.fixture
async def account(client):
    return await Account.sign_in(client, "alice")


@pytest.fixture
async def other_account(client):
    return await Account.sign_in(client, "bob")


@pytest.fixture
def run_pass(session_factory, clock):
    async def run_pass_at(now):
        """Run one pass of a new worker, and return the notifications that it sent."""
        clock.set_now(now)
        sender = RecordingPushSender(clock)
        await Worker(session_factory, clock, sender).run_pass()
        return sender.notifications

    return run_pass_at


@pytest.fixture
def database_environment(engine, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", engine.url.render_as_string(hide_password=False))


@pytest.fixture
def system_clock(clock, monkeypatch):
    """Make the production entry and the commands read the test's clock."""
    monkeypatch.setattr(SystemClock, "get_now", clock.get_now)


@pytest.fixture
def invoke_command(database_environment, system_clock):
    async def invoke_in_thread(*arguments):
        # A command starts its own event loop.
        return await asyncio.to_thread(CliRunner().invoke, cli, arguments, catch_exceptions=False)

    return invoke_in_thread
